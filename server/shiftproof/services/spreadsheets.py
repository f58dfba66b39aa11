"""Reads CSV and XLSX files into rows of cells. The app decides what the columns mean."""

import csv
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from io import BytesIO, StringIO
from math import isfinite
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, is_zipfile

from openpyxl import load_workbook
from openpyxl.cell import Cell as WorksheetCell
from openpyxl.cell import MergedCell
from openpyxl.worksheet.worksheet import Worksheet

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.schemas.imports import Sheet, SheetRow

MAX_FILE_BYTES = 1_000_000
MAX_UNZIPPED_BYTES = 10_000_000
MAX_ROW_COUNT = 1000
MAX_COLUMN_COUNT = 50
# Excel's last row. Formatted blank rows can reach it.
MAX_ROW_NUMBER = 1_048_576
# These cover all sheets. A few bytes can stand for thousands of blank cells, or repeat a long text.
MAX_CELL_COUNT = 2_000_000
MAX_CHARACTER_COUNT = 10_000_000

# In order of preference: labels and decimals hold commas, and seldom a tab or a semicolon.
DELIMITERS = ("\t", ";", ",")
# Text never holds this ASCII unit separator, so it reads a file as one column.
NO_DELIMITER = "\x1f"
ZERO_PADDED_FORMAT = re.compile(r"0{2,}")
SHEET_DATA_TAG = re.compile(rb"<(\w+:)?sheetData\b")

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


def parse_csv(text: str, delimiter: str) -> tuple[list[list[str]], int | None]:
    """Return the records before the first malformed one, and that one's row number."""
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    records: list[list[str]] = []
    try:
        records.extend(reader)
    except csv.Error:
        return records, len(records) + 1
    return records, None


def count_split_records(text: str, delimiter: str) -> int:
    """Return how many records `delimiter` splits, or 0 if it leaves most of them whole."""
    records = [record for record in parse_csv(text, delimiter)[0] if any(record)]
    split_count = sum(len(record) > 1 for record in records)
    return split_count if 2 * split_count >= len(records) else 0


def read_csv(content: bytes) -> Sheet:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise ApiError(422, ErrorCode.IMPORT_NOT_UTF8, "file is not UTF-8 text") from error
    split_counts = {NO_DELIMITER: 0} | {
        candidate: count_split_records(text, candidate)
        for candidate in DELIMITERS
        if candidate in text
    }
    delimiter = max(split_counts, key=lambda candidate: split_counts[candidate])
    records, malformed_row_number = parse_csv(text, delimiter)
    return Sheet(
        name="",
        rows=collect_rows(records),
        malformed_row_number=malformed_row_number,
        uncalculated_row_number=None,
    )


def convert_cell(cell: WorksheetCell | MergedCell) -> Cell:
    """Return a plain number as a number, and anything else as the text that the sheet shows."""
    value = cell.value
    if isinstance(value, bool) or not isinstance(value, int | float) or not isfinite(value):
        return "" if value is None else str(value)
    number_format = cell.number_format
    if "%" in number_format:
        return f"{value * 100:g}%"
    if ZERO_PADDED_FORMAT.fullmatch(number_format):
        return f"{value:0{len(number_format)}.0f}"
    return float(value)


@dataclass
class RowConverter:
    """Converts the rows of one workbook, and refuses it once their total size passes a limit."""

    cell_count: int = 0
    character_count: int = 0

    def convert_row(self, row: Sequence[WorksheetCell | MergedCell]) -> list[Cell]:
        self.cell_count += max(len(row), 1)
        # A formatted blank cell in the last column makes a row 16,384 cells long.
        filled_indexes = [index for index, cell in enumerate(row) if cell.value is not None]
        cells = [convert_cell(cell) for cell in row[: max(filled_indexes, default=-1) + 1]]
        self.character_count += sum(len(cell) for cell in cells if isinstance(cell, str))
        if self.cell_count > MAX_CELL_COUNT:
            raise create_size_error(f"a workbook must span at most {MAX_CELL_COUNT} cells")
        if self.character_count > MAX_CHARACTER_COUNT:
            raise create_size_error(
                f"a workbook must have at most {MAX_CHARACTER_COUNT} characters"
            )
        return cells


def prepare_part(name: str, content: bytes) -> bytes:
    """Spare openpyxl from parsing megabytes of XML before a limit can apply."""
    # defusedxml refuses an entity in any encoding, but only after it has read all of its text.
    if name.endswith(".xml") and b"<!ENTITY" in content:
        raise ValueError(f"{name} must declare no XML entity")
    if "worksheets/" in name:
        # On loading, openpyxl parses a sheet up to its dimension, or all of one that has none.
        return SHEET_DATA_TAG.sub(rb'<\1dimension ref="A1"/>\g<0>', content, count=1)
    return content


def decompress_archive(content: bytes) -> BytesIO:
    """Return the archive without compression.

    openpyxl reads members whole, and `zipfile` then inflates them past their declared size.
    """
    output = BytesIO()
    with ZipFile(BytesIO(content)) as archive, ZipFile(output, "w", ZIP_STORED) as stored_archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNZIPPED_BYTES:
            raise create_size_error(f"file must unzip to at most {MAX_UNZIPPED_BYTES} bytes")
        for member in archive.infolist():
            # `zipfile` bounds the output of no other method.
            if member.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
                raise ValueError(f"compress_type must be deflate, got {member.compress_type}")
            with archive.open(member) as member_file:
                part = prepare_part(member.filename, member_file.read(member.file_size))
            stored_archive.writestr(member.filename, part)
    return output


def find_uncalculated_row_number(
    value_sheet: Worksheet, formula_sheet: Worksheet, formula_converter: RowConverter
) -> int | None:
    rows = zip(value_sheet.iter_rows(), formula_sheet.iter_rows(), strict=True)
    for number, (value_cells, formula_cells) in enumerate(rows, start=1):
        # openpyxl expands a shared formula in every cell, so formulas have the size limits too.
        formula_converter.convert_row(formula_cells)
        for value_cell, formula_cell in zip(value_cells, formula_cells, strict=True):
            # A stored result of "" also reads as None, and has the type "str".
            has_result = value_cell.value is not None or value_cell.data_type == "str"
            if formula_cell.data_type == "f" and not has_result:
                return number
    return None


def read_xlsx(content: bytes) -> list[Sheet]:
    archive = decompress_archive(content)
    # openpyxl refuses XML entities because defusedxml is installed.
    # It reads either the formulas or their stored results.
    values = load_workbook(archive, read_only=True, data_only=True)
    formulas = load_workbook(BytesIO(archive.getvalue()), read_only=True)
    value_converter, formula_converter = RowConverter(), RowConverter()
    sheets = []
    for value_sheet, formula_sheet in zip(values.worksheets, formulas.worksheets, strict=True):
        if value_sheet.sheet_state == "visible":
            # Some programs write a wrong size, which would cut the sheet short.
            value_sheet.reset_dimensions()
            formula_sheet.reset_dimensions()
            sheet = Sheet(
                name=value_sheet.title,
                rows=collect_rows(map(value_converter.convert_row, value_sheet.iter_rows())),
                malformed_row_number=None,
                uncalculated_row_number=find_uncalculated_row_number(
                    value_sheet, formula_sheet, formula_converter
                ),
            )
            sheets.append(sheet)
    return sheets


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
