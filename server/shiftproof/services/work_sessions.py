"""Queries over a user's work sessions, across sites."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, or_, select
from sqlalchemy.orm import Session, aliased

from shiftproof.domain.enums import TimeEntryType
from shiftproof.models.attendance import TimeEntry
from shiftproof.schemas.attendance import TimeEntryDocument
from shiftproof.services.tenancy import Caller


def lock_work_sessions(session: Session, caller: Caller) -> None:
    """Serialise the caller's clock events until commit: a stream lock covers only one site."""
    lock_key = func.hashtextextended(f"work_sessions:{caller.org_id}:{caller.user_id}", 0)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def list_time_entries_since(session: Session, caller: Caller, since: datetime) -> list[TimeEntry]:
    """Return the entries of the caller's work sessions that are open or end at or after `since`."""
    clock_out = aliased(TimeEntry)
    rows = session.execute(
        select(TimeEntry, clock_out)
        .outerjoin(clock_out, clock_out.clock_in_id == TimeEntry.id)
        .where(
            TimeEntry.org_id == caller.org_id,
            TimeEntry.user_id == caller.user_id,
            TimeEntry.type == TimeEntryType.IN,
            or_(clock_out.id.is_(None), clock_out.device_time >= since),
        )
    )
    return [time_entry for row in rows for time_entry in row if time_entry]


def list_open_clock_ins(session: Session, user_id: UUID) -> Sequence[TimeEntry]:
    """Return the user's clock-ins without a clock-out, in every organisation, newest first."""
    clock_out = aliased(TimeEntry)
    return session.scalars(
        select(TimeEntry)
        .where(
            TimeEntry.user_id == user_id,
            TimeEntry.type == TimeEntryType.IN,
            ~exists().where(clock_out.clock_in_id == TimeEntry.id),
        )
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
