"""The rows that one push reads and writes, loaded in bulk."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from functools import cache, lru_cache
from typing import Any, TypeVar, cast
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    Select,
    Uuid,
    any_,
    bindparam,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute, Session

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.base import SiteRow, SyncedRow

RowT = TypeVar("RowT", bound=SyncedRow)


def match_ids(
    column: InstrumentedAttribute[Any], parameter_name: str = "ids"
) -> ColumnElement[bool]:
    """Bind the ids as one array. Unlike IN, the SQL is then the same for any number of ids."""
    return column == any_(bindparam(parameter_name, type_=ARRAY(Uuid)))


@cache
def select_rows(model: type[SyncedRow]) -> Select[SyncedRow]:
    return select(model).where(match_ids(model.id))


@cache
def select_org_rows(model: type[SyncedRow], column_name: str) -> Select[SyncedRow]:
    column = getattr(model, column_name)
    return select(model).where(model.org_id == bindparam("org_id"), match_ids(column))


@lru_cache(maxsize=128)
def select_stored_ids(models: frozenset[type[SyncedRow]]) -> CompoundSelect[UUID]:
    return union_all(
        *(select(model.id).where(match_ids(model.id, model.__name__)) for model in models)
    )


class RowCache:
    """Holds stored rows and the batch's unflushed ones.

    A lookup that was not preloaded runs its own query: correct, but one statement per row.
    """

    def __init__(self, session: Session, org_id: UUID, site_id: UUID | None) -> None:
        self.session = session
        self.org_id = org_id
        self.site_id = site_id
        # None marks an id that is known to have no row.
        self.rows: defaultdict[type[SyncedRow], dict[UUID, SyncedRow | None]] = defaultdict(dict)
        # Model, then column name, then column value, to the rows that have that value.
        self.groups: defaultdict[type[SyncedRow], dict[str, dict[UUID, list[SyncedRow]]]] = (
            defaultdict(dict)
        )

    def load(self, model: type[SyncedRow], row_ids: Iterable[UUID | None]) -> None:
        rows = self.rows[model]
        missing_ids = {row_id for row_id in row_ids if row_id and row_id not in rows}
        if not missing_ids:
            return
        rows.update(dict.fromkeys(missing_ids))
        for row in self.session.scalars(select_rows(model), {"ids": list(missing_ids)}):
            rows[row.id] = row

    def load_documents(self, doc_ids: Mapping[type[SyncedRow], list[UUID]]) -> None:
        """Load like `load`, but skip the query of each model whose documents are all new."""
        if not doc_ids:
            return
        parameters = {model.__name__: row_ids for model, row_ids in doc_ids.items()}
        stored_ids = set(self.session.scalars(select_stored_ids(frozenset(doc_ids)), parameters))
        for model, row_ids in doc_ids.items():
            self.load(model, stored_ids.intersection(row_ids))
            self.rows[model] = dict.fromkeys(row_ids) | self.rows[model]

    def load_by(
        self,
        model: type[SyncedRow],
        column: InstrumentedAttribute[Any],
        values: Iterable[UUID | None],
    ) -> None:
        """Load the organisation's rows whose immutable `column` is one of `values`."""
        groups = self.groups[model].setdefault(column.key, {})
        missing_values = {value for value in values if value and value not in groups}
        if not missing_values:
            return
        rows = self.rows[model]
        parameters = {"org_id": self.org_id, "ids": list(missing_values)}
        for stored_row in self.session.scalars(select_org_rows(model, column.key), parameters):
            rows.setdefault(stored_row.id, stored_row)
        groups.update({value: [] for value in missing_values})
        for row in rows.values():
            if row and row.org_id == self.org_id and getattr(row, column.key) in missing_values:
                groups[getattr(row, column.key)].append(row)

    def load_where(self, model: type[SyncedRow], *conditions: ColumnElement[bool]) -> None:
        """Load the organisation's rows that match `conditions`, for `list_loaded`."""
        query = select(model).where(model.org_id == self.org_id, *conditions)
        for row in self.session.scalars(query):
            self.rows[model].setdefault(row.id, row)

    def find(self, model: type[RowT], row_id: UUID) -> RowT | None:
        """Return the row or None. A row of another organisation or site raises 403."""
        if row_id not in self.rows[model]:
            self.load(model, [row_id])
        row = self.rows[model][row_id]
        if row is None:
            return None
        if row.org_id != self.org_id or (isinstance(row, SiteRow) and row.site_id != self.site_id):
            raise ForbiddenError(f"{model.collection} id {row_id} belongs to another stream")
        return cast(RowT, row)

    def get(self, model: type[RowT], row_id: UUID) -> RowT:
        row = self.find(model, row_id)
        if row is None:
            raise ApiError(
                404, ErrorCode.MISSING_REFERENCE, f"{model.collection} id {row_id} does not exist"
            )
        return row

    def list_by(
        self, model: type[RowT], column: InstrumentedAttribute[Any], value: UUID
    ) -> list[RowT]:
        """Return the organisation's rows whose immutable `column` equals `value`."""
        self.load_by(model, column, [value])
        return cast(list[RowT], list(self.groups[model][column.key][value]))

    def list_loaded(self, model: type[RowT]) -> list[RowT]:
        """Return the cached rows without a query. They may belong to any organisation or site."""
        return cast(list[RowT], [row for row in self.rows[model].values() if row])

    def add(self, row: SyncedRow) -> None:
        model = type(row)
        if self.rows[model].get(row.id) is row:
            return
        self.rows[model][row.id] = row
        for group in self.list_groups(row):
            group.append(row)

    def remove(self, row: SyncedRow) -> None:
        self.rows[type(row)][row.id] = None
        for group in self.list_groups(row):
            group.remove(row)

    def list_groups(self, row: SyncedRow) -> list[list[SyncedRow]]:
        return [
            groups[getattr(row, column_name)]
            for column_name, groups in self.groups[type(row)].items()
            if getattr(row, column_name) in groups
        ]
