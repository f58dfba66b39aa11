"""Flags the work sessions that have been open too long, also when the phone is off."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import NotificationKind, TimeEntryFlag
from shiftproof.domain.work_sessions import MAX_WORK_SESSION_DURATION
from shiftproof.models.attendance import TimeEntry
from shiftproof.models.conditions import create_open_clock_in_condition
from shiftproof.notifications import Audience, NotificationEvent
from shiftproof.settings import JobSettings
from shiftproof.streams import StreamWriter, write_stream

# Bounds the search. Earlier runs have checked the clock-ins that arrived before this.
CLOCK_IN_LOOKBACK = timedelta(days=14)


def create_missed_condition(now: datetime) -> ColumnElement[bool]:
    return and_(
        TimeEntry.server_time > now - CLOCK_IN_LOOKBACK,
        TimeEntry.device_time < now - MAX_WORK_SESSION_DURATION,
        ~TimeEntry.flags.contains([TimeEntryFlag.MISSED_CLOCK_OUT.value]),
        create_open_clock_in_condition(),
    )


def flag_clock_in(writer: StreamWriter, clock_in: TimeEntry) -> None:
    clock_in.flags = [*clock_in.flags, TimeEntryFlag.MISSED_CLOCK_OUT]
    clock_in.flagged = True
    clock_in.needs_review = True
    writer.save(clock_in)
    writer.notify(
        NotificationEvent(
            NotificationKind.ENTRY_TO_REVIEW,
            clock_in.id,
            [Audience.SUPERVISORS],
            actor_id=clock_in.user_id,
            occurred_at=clock_in.device_time + MAX_WORK_SESSION_DURATION,
        )
    )


def flag_missed_clock_outs(session: Session, _settings: JobSettings) -> None:
    is_missed = create_missed_condition(datetime.now(UTC))
    sites = select(TimeEntry.org_id, TimeEntry.site_id).where(is_missed).distinct()
    for org_id, site_id in session.execute(sites).all():
        with write_stream(session, org_id, site_id) as writer:
            # Read again under the lock: a clock-out may have arrived since.
            clock_ins = select(TimeEntry).where(TimeEntry.site_id == site_id, is_missed)
            for clock_in in session.scalars(clock_ins).all():
                flag_clock_in(writer, clock_in)
        session.commit()
