"""Queries over work sessions. Corrections count wherever a start or an end is read."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    CompoundSelect,
    DateTime,
    Row,
    Select,
    bindparam,
    func,
    select,
    union,
)
from sqlalchemy.orm import Session, aliased

from shiftproof.database import acquire_transaction_lock
from shiftproof.domain.enums import TimeEntryType
from shiftproof.domain.work_sessions import (
    WorkSession,
    get_work_session_sort_key,
    pair_time_entries,
)
from shiftproof.models.attendance import TimeEntry, TimeReview
from shiftproof.models.conditions import create_open_clock_in_condition
from shiftproof.schemas.attendance import TimeEntryDocument
from shiftproof.services.tenancy import Caller

SiteIds = Sequence[UUID] | Select[Any]
ClockInIds = Sequence[UUID] | Select[Any] | CompoundSelect[Any]


def create_unended_condition(since: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match clock-ins that are open, or have a clock-out or a corrected end at or after `since`."""
    clock_out = aliased(TimeEntry)
    last_clock_out = select(func.max(clock_out.device_time)).where(
        clock_out.clock_in_id == TimeEntry.id
    )
    last_corrected_end = select(func.max(TimeReview.corrected_end)).where(
        TimeReview.clock_in_id == TimeEntry.id
    )
    last_end = func.greatest(
        last_clock_out.correlate(TimeEntry).scalar_subquery(),
        last_corrected_end.correlate(TimeEntry).scalar_subquery(),
    )
    return func.coalesce(last_end, since) >= since


def select_session_rows(clock_in_ids: ClockInIds) -> Select[TimeEntry, TimeEntry, TimeReview]:
    clock_out = aliased(TimeEntry)
    return (
        select(TimeEntry, clock_out, TimeReview)
        .outerjoin(clock_out, clock_out.clock_in_id == TimeEntry.id)
        .outerjoin(TimeReview, TimeReview.clock_in_id == TimeEntry.id)
        .where(TimeEntry.id.in_(clock_in_ids))
    )


def pair_session_rows(rows: Sequence[Row[TimeEntry, TimeEntry, TimeReview]]) -> list[WorkSession]:
    time_entries = {entry for row in rows for entry in row[:2] if entry}
    reviews = {review for _, _, review in rows if review}
    return sorted(pair_time_entries(list(time_entries), reviews), key=get_work_session_sort_key)


def load_work_sessions(session: Session, clock_in_ids: ClockInIds) -> list[WorkSession]:
    """Return the work sessions of `clock_in_ids` with their reviews, earliest first."""
    return pair_session_rows(session.execute(select_session_rows(clock_in_ids)).all())


def list_work_sessions(
    session: Session,
    site_ids: SiteIds,
    start: datetime,
    end: datetime,
    user_ids: Sequence[UUID] | None = None,
) -> list[WorkSession]:
    """Return the sessions that start in [`start`, `end`), or start earlier and end after `start`.

    The caller checks `site_ids`. A session that starts earlier and is still open is omitted.
    """
    clock_out = aliased(TimeEntry)
    entry_ids = select(TimeEntry.id)
    corrected_ids = select(TimeReview.clock_in_id)
    if user_ids is not None:
        entry_ids = entry_ids.where(TimeEntry.user_id.in_(user_ids))
        corrected_ids = corrected_ids.where(TimeReview.user_id.in_(user_ids))
    candidate_ids = union(
        entry_ids.where(
            TimeEntry.site_id.in_(site_ids),
            TimeEntry.type == TimeEntryType.IN,
            TimeEntry.device_time.between(start, end),
        ),
        entry_ids.join(clock_out, clock_out.clock_in_id == TimeEntry.id).where(
            clock_out.site_id.in_(site_ids),
            clock_out.device_time > start,
            TimeEntry.device_time < start,
        ),
        corrected_ids.where(
            TimeReview.site_id.in_(site_ids),
            TimeReview.corrected_end >= start,
            TimeReview.corrected_start < end,
        ),
    )
    return [
        work_session
        for work_session in load_work_sessions(session, candidate_ids)
        if work_session.start == start or work_session.overlaps_period(start, end)
    ]


def lock_work_sessions(session: Session, caller: Caller) -> None:
    """Serialise the caller's clock events until commit: a stream lock covers only one site."""
    acquire_transaction_lock(session, f"work_sessions:{caller.org_id}:{caller.user_id}")


@cache
def select_own_session_rows() -> Select[TimeEntry, TimeEntry, TimeReview]:
    """Built once, because its aliases take longer to construct than the query takes to run."""
    clock_in_ids = select(TimeEntry.id).where(
        TimeEntry.org_id == bindparam("org_id"),
        TimeEntry.user_id == bindparam("user_id"),
        TimeEntry.type == TimeEntryType.IN,
        create_unended_condition(bindparam("since", type_=DateTime(timezone=True))),
    )
    return select_session_rows(clock_in_ids.correlate(None))


def list_own_sessions_since(session: Session, caller: Caller, since: datetime) -> list[WorkSession]:
    """Return the caller's work sessions that are open or end at or after `since`."""
    parameters = {"org_id": caller.org_id, "user_id": caller.user_id, "since": since}
    return pair_session_rows(session.execute(select_own_session_rows(), parameters).all())


def list_open_clock_ins(session: Session, user_id: UUID) -> Sequence[TimeEntry]:
    """Return the clock-ins of the user's open sessions, in every organisation, newest first."""
    return session.scalars(
        select(TimeEntry)
        .where(TimeEntry.user_id == user_id, create_open_clock_in_condition())
        .order_by(TimeEntry.device_time.desc())
    ).all()


def find_open_clock_in(
    caller: Caller, open_clock_ins: Sequence[TimeEntry]
) -> TimeEntryDocument | None:
    """Return the first of `open_clock_ins` that the caller is able to clock out of."""
    for clock_in in open_clock_ins:
        if clock_in.org_id == caller.org_id and caller.can_access_site(clock_in.site_id):
            return TimeEntryDocument.model_validate(clock_in)
    return None
