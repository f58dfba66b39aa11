"""Inserts many rows as one JSON parameter per table.

The ORM's flush converts and sends every value separately, which costs several times as much.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from functools import cache, lru_cache
from typing import Any

import orjson
from sqlalchemy import TextClause, text
from sqlalchemy.orm import Session

from shiftproof.models.base import Base

ColumnValues = Mapping[str, object]


def create_insert_sql(table_name: str) -> str:
    """Return SQL that reads a JSON array from parameter `table_name`. A missing key is NULL."""
    records = f"json_populate_recordset(NULL::{table_name}, CAST(:{table_name} AS json))"
    return f"INSERT INTO {table_name} SELECT * FROM {records}"


@lru_cache(maxsize=256)
def create_combined_insert(table_names: frozenset[str]) -> TextClause:
    inserts = [f"new_{name} AS ({create_insert_sql(name)})" for name in sorted(table_names)]
    return text(f"WITH {', '.join(inserts)} SELECT")


def encode_records(records: Sequence[ColumnValues]) -> str:
    return orjson.dumps(records).decode()


def insert_records(
    session: Session, model: type[Base], records: Sequence[ColumnValues], conflict_clause: str = ""
) -> None:
    """Insert `records`, keyed by column name. Column defaults do not apply."""
    if records:
        statement = text(f"{create_insert_sql(model.__tablename__)} {conflict_clause}")
        session.execute(statement, {model.__tablename__: encode_records(records)})


@cache
def get_column_defaults(model: type[Base]) -> dict[str, Any]:
    """Map every column's name to its `ColumnDefault`, or to None."""
    return {column.key: column.default for column in model.__table__.columns}


def create_record(row: Base) -> ColumnValues:
    # Reading the instance's dictionary skips the ORM's attribute instrumentation.
    values = vars(row)
    record = {}
    for name, default in get_column_defaults(type(row)).items():
        if name in values:
            record[name] = values[name]
        elif default is not None:
            record[name] = default.arg(None) if default.is_callable else default.arg
    return record


def insert_rows(session: Session, rows: Iterable[Base]) -> None:
    """Insert `rows` in one statement. They stay outside the session."""
    records_by_table: defaultdict[str, list[ColumnValues]] = defaultdict(list)
    for row in rows:
        records_by_table[row.__tablename__].append(create_record(row))
    if records_by_table:
        parameters = {name: encode_records(records) for name, records in records_by_table.items()}
        session.execute(create_combined_insert(frozenset(records_by_table)), parameters)
