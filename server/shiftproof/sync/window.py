"""Which records of a site a device holds.

A record is a root row (a shift, clock-in, run, task, incident or handover) with its descendants.
A device receives and prunes whole records.
"""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    CTE,
    BigInteger,
    ColumnElement,
    CompoundSelect,
    Date,
    DateTime,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    or_,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY

from shiftproof.domain.enums import RunStatus, TimeEntryType
from shiftproof.domain.task_status import FINAL_STATUSES
from shiftproof.models.attendance import Shift, TimeEntry, TimeReview
from shiftproof.models.audit import AuditEvent
from shiftproof.models.base import SyncedRow
from shiftproof.models.handovers import Acknowledgement, Handover, Incident
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Comment, Task
from shiftproof.services.work_sessions import create_unended_condition
from shiftproof.sync.visibility import create_stream_filter

WINDOW_LENGTH = timedelta(days=30)
# Covers a device that prunes by site-local date, and so up to a day early.
PRUNING_MARGIN = timedelta(days=1)

WINDOW_START = bindparam("window_start", type_=DateTime(timezone=True))
SINCE_VERSION = bindparam("since_version", type_=BigInteger)
UNTIL_VERSION = bindparam("until_version", type_=BigInteger)

# The id of the row that each row depends on. A root depends on itself.
PARENT_IDS: dict[type[SyncedRow], Any] = {
    Shift: Shift.id,
    TimeEntry: TimeEntry.id,
    TimeReview: TimeReview.clock_in_id,
    Run: Run.id,
    ItemResponse: ItemResponse.run_id,
    Task: Task.id,
    Comment: Comment.task_id,
    Incident: Incident.id,
    Handover: Handover.id,
    Acknowledgement: Acknowledgement.handover_id,
    Media: Media.parent_id,
    AuditEvent: AuditEvent.doc_id,
}


def create_version_filter(sync_version: Any) -> ColumnElement[bool]:
    return and_(sync_version > SINCE_VERSION, sync_version <= UNTIL_VERSION)


def create_id_filter(column: Any, ids: CTE) -> ColumnElement[bool]:
    """Test `column` against `ids` as an array, which PostgreSQL looks up in the column's index."""
    id_array = func.array(select(ids.c.id).scalar_subquery(), type_=ARRAY(Uuid))
    id_filter: ColumnElement[bool] = column == any_(id_array)
    return id_filter


def select_ids(model: type[SyncedRow], *conditions: ColumnElement[bool]) -> Select[Any]:
    return select(model.id).where(create_stream_filter(model), *conditions)


def select_current_root_ids() -> CompoundSelect[Any]:
    """Select the roots that are open, upcoming, or dated at or after `window_start`."""
    is_task_current = or_(
        Task.status.not_in(FINAL_STATUSES), Task.status_updated_at >= WINDOW_START
    )
    return union_all(
        select_ids(Shift, Shift.scheduled_end >= WINDOW_START),
        select_ids(
            TimeEntry,
            TimeEntry.type == TimeEntryType.IN,
            or_(TimeEntry.device_time >= WINDOW_START, create_unended_condition(WINDOW_START)),
        ),
        select_ids(
            Run,
            or_(
                Run.status == RunStatus.IN_PROGRESS,
                Run.for_date >= cast(WINDOW_START, Date),
                func.greatest(Run.completed_at, Run.abandoned_at) >= WINDOW_START,
            ),
        ),
        select_ids(Task, is_task_current),
        select(Task.source_run_id).where(
            create_stream_filter(Task), is_task_current, Task.source_run_id.is_not(None)
        ),
        select_ids(
            Incident,
            or_(
                ~Incident.resolved,
                func.greatest(Incident.created_at, Incident.resolved_at) >= WINDOW_START,
            ),
        ),
        select_ids(Handover, Handover.created_at >= WINDOW_START),
    )


def select_changed_old_root_ids() -> CompoundSelect[Any]:
    """Select the roots that began before `window_start`, of records changed in the version range.

    A device may have pruned such a record or never received it, so it needs every row again.
    """
    references: list[tuple[type[SyncedRow], Any]] = [
        *PARENT_IDS.items(),
        (TimeEntry, TimeEntry.clock_in_id),
        (Task, Task.source_run_id),
    ]
    parent_ids = union_all(
        *(
            select(column.label("id")).where(
                create_stream_filter(model), create_version_filter(model.sync_version)
            )
            for model, column in references
        )
    ).cte("parent_ids")
    root_ids = union_all(
        select(parent_ids.c.id),
        select(ItemResponse.run_id).where(create_id_filter(ItemResponse.id, parent_ids)),
        select(TimeEntry.clock_in_id).where(create_id_filter(TimeEntry.id, parent_ids)),
    ).cte("root_ids")
    start_times: dict[type[SyncedRow], Any] = {
        Shift: Shift.scheduled_start,
        TimeEntry: TimeEntry.device_time,
        Run: Run.for_date,
        Task: func.least(Task.created_at, Task.status_updated_at),
        Incident: Incident.created_at,
        Handover: Handover.created_at,
    }
    return union_all(
        *(
            select(model.id).where(create_id_filter(model.id, root_ids), start_time < WINDOW_START)
            for model, start_time in start_times.items()
        )
    )


def select_parent_ids(root_ids: CTE) -> CTE:
    """Select every id that `PARENT_IDS` holds for the records of `root_ids`."""
    return union_all(
        select(root_ids.c.id),
        select(ItemResponse.id).where(create_id_filter(ItemResponse.run_id, root_ids)),
        select(TimeEntry.id).where(create_id_filter(TimeEntry.clock_in_id, root_ids)),
    ).cte("parent_ids")
