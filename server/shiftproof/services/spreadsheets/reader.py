"""Chooses the format of an uploaded file, and refuses one that has no readable sheet."""

from io import BytesIO
from zipfile import is_zipfile

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.schemas.imports import Sheet
from shiftproof.services.spreadsheets.csv_files import read_csv
from shiftproof.services.spreadsheets.rows import create_size_error
from shiftproof.services.spreadsheets.xlsx_files import read_xlsx

MAX_FILE_BYTES = 1_000_000


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the sheets that have content."""
    if len(content) > MAX_FILE_BYTES:
        raise create_size_error(f"file must be at most {MAX_FILE_BYTES} bytes")
    try:
        sheets = read_xlsx(content) if is_zipfile(BytesIO(content)) else [read_csv(content)]
    except ApiError:
        raise
    # openpyxl has no error type of its own: a damaged file raises whatever its parsers raise.
    except Exception as error:
        message = f"file is not a readable XLSX workbook: {type(error).__name__}"
        raise ApiError(422, ErrorCode.IMPORT_UNREADABLE, message) from error
    sheets = [
        sheet
        for sheet in sheets
        if sheet.rows or sheet.malformed_row_number or sheet.uncalculated_row_number
    ]
    if not sheets:
        raise ApiError(422, ErrorCode.IMPORT_EMPTY, "file has no rows")
    return sheets
