"""Reads a CSV file, whose delimiter may be a tab, a semicolon or a comma."""

import csv
from io import StringIO

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.schemas.imports import Sheet
from shiftproof.services.spreadsheets.rows import collect_rows

# In order of preference: labels and decimals hold commas, and seldom a tab or a semicolon.
DELIMITERS = ("\t", ";", ",")
# Text never holds this ASCII unit separator, so it reads a file as one column.
NO_DELIMITER = "\x1f"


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
