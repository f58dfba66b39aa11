"""Reads the visible sheets of an XLSX file, in bounded memory."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from io import BytesIO
from math import isfinite
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from openpyxl import load_workbook
from openpyxl.cell import Cell as WorksheetCell
from openpyxl.cell import MergedCell
from openpyxl.worksheet.worksheet import Worksheet

from shiftproof.schemas.imports import Sheet
from shiftproof.services.spreadsheets.rows import Cell, collect_rows, create_size_error

MAX_UNZIPPED_BYTES = 10_000_000
# These cover all sheets. A few bytes can stand for thousands of blank cells, or repeat a long text.
MAX_CELL_COUNT = 2_000_000
MAX_CHARACTER_COUNT = 10_000_000
ZERO_PADDED_FORMAT = re.compile(r"0{2,}")
SHEET_DATA_TAG = re.compile(rb"<(\w+:)?sheetData\b")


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
