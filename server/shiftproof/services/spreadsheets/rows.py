"""The rows of a sheet in either format, and their limits."""

from collections.abc import Iterable, Sequence

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.schemas.imports import SheetRow

MAX_ROW_COUNT = 1000
MAX_COLUMN_COUNT = 50
# Excel's last row. Formatted blank rows can reach it.
MAX_ROW_NUMBER = 1_048_576
Cell = str | float


def create_size_error(message: str) -> ApiError:
    return ApiError(413, ErrorCode.IMPORT_TOO_LARGE, message)


def collect_rows(records: Iterable[Sequence[Cell]]) -> list[SheetRow]:
    """Number `records`, and drop blank ones and trailing blank cells."""
    rows = []
    for number, record in enumerate(records, start=1):
        cells = [cell.strip() if isinstance(cell, str) else cell for cell in record]
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            rows.append(SheetRow(number=number, cells=cells))
        if len(rows) > MAX_ROW_COUNT or number > MAX_ROW_NUMBER:
            raise create_size_error(f"a sheet must have at most {MAX_ROW_COUNT} rows")
        if len(cells) > MAX_COLUMN_COUNT:
            raise create_size_error(f"row {number} has more than {MAX_COLUMN_COUNT} columns")
    return rows
