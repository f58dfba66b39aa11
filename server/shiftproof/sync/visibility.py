"""The read filter of each collection: which rows a member reads, and which of their fields.

The expressions take their values from `create_read_parameters`, so a statement is built once.
"""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    exists,
    literal,
    or_,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

from shiftproof.domain.enums import Collection
from shiftproof.models.attendance import Shift, TimeEntry, TimeReview
from shiftproof.models.audit import AuditEvent
from shiftproof.models.base import SiteRow, SyncedRow
from shiftproof.models.runs import Run
from shiftproof.models.tasks import Task
from shiftproof.services.tenancy import Caller

ORG_ID = bindparam("org_id", type_=Uuid)
STREAM_ID = bindparam("stream_id", type_=Uuid)
READER_ID = bindparam("reader_id", type_=Uuid)

LOCATION_COLUMNS = {"lat", "lng", "accuracy_m", "distance_m", "inside_fence"}
LOCATION_KEYS = ["lat", "lng", "accuracyM", "distanceM", "insideFence", "locationFix"]
# The column that names the person whose position the row's location columns hold.
LOCATION_OWNERS: dict[type[SyncedRow], Any] = {Run: Run.located_by, Task: Task.completed_by}
SHARED_AUDIT_COLLECTIONS = [
    Collection.RUNS,
    Collection.RESPONSES,
    Collection.TASKS,
    Collection.INCIDENTS,
    Collection.HANDOVERS,
]


def create_read_parameters(caller: Caller, site_id: UUID | None) -> dict[str, object]:
    """Return the filters' bind values. A `site_id` that is not the caller's raises 403."""
    if site_id:
        caller.require_sites([site_id])
    return {
        "org_id": caller.org_id,
        "stream_id": site_id or caller.org_id,
        "reader_id": caller.user_id,
    }


def create_stream_filter(model: type[SyncedRow]) -> ColumnElement[bool]:
    if issubclass(model, SiteRow | AuditEvent):
        return and_(model.org_id == ORG_ID, model.site_id == STREAM_ID)
    return model.org_id == ORG_ID


def create_own_time_audit_filter() -> ColumnElement[bool]:
    """Devices choose ids, so a row of another collection may have the same `doc_id`.

    This works because a time entry's owner never changes. A shift's does, so it has no such filter.
    """
    return and_(
        AuditEvent.doc_collection == TimeEntry.collection,
        exists().where(TimeEntry.id == AuditEvent.doc_id, TimeEntry.user_id == READER_ID),
    )


def create_worker_filter(model: type[SyncedRow]) -> ColumnElement[bool]:
    if issubclass(model, Shift | TimeEntry | TimeReview):
        return model.user_id == READER_ID
    if model is AuditEvent:
        return or_(
            AuditEvent.doc_collection.in_(SHARED_AUDIT_COLLECTIONS),
            create_own_time_audit_filter(),
        )
    return true()


def create_read_filter(model: type[SyncedRow], is_manager: bool) -> ColumnElement[bool]:
    if is_manager:
        return create_stream_filter(model)
    return and_(create_stream_filter(model), create_worker_filter(model))


def get_readable_column(model: type[SyncedRow], name: str, is_manager: bool) -> ColumnElement[Any]:
    """Return column `name`, without a colleague's location if the reader is a worker."""
    column: ColumnElement[Any] = model.__table__.c[name]
    if is_manager:
        return column
    if model in LOCATION_OWNERS and name in LOCATION_COLUMNS:
        return case((LOCATION_OWNERS[model] == READER_ID, column))
    if model is AuditEvent and name in ("before", "after"):
        return column.op("-", return_type=JSONB)(literal(LOCATION_KEYS, ARRAY(Text)))
    return column
