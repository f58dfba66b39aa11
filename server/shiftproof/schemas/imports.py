"""The cells of an uploaded spreadsheet."""

from pydantic import Field

from shiftproof.schemas.base import ApiModel


class SheetRow(ApiModel):
    number: int = Field(description="The row number that a spreadsheet program shows.")
    cells: list[str | float] = Field(description="Only XLSX stores a number as a number.")


class Sheet(ApiModel):
    name: str
    rows: list[SheetRow] = Field(description="The rows that are not blank.")
    malformed_row_number: int | None = Field(
        description="The CSV row at which a stray quotation mark ended the reading."
    )
    uncalculated_row_number: int | None = Field(
        description="The first XLSX row with a formula whose result the file does not store."
    )


class Workbook(ApiModel):
    sheets: list[Sheet]
