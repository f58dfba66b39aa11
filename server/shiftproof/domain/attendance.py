"""Whether the person planned for a shift came, and on time."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from enum import StrEnum, auto

from shiftproof.domain.work_sessions import MAX_SHIFT_OFFSET, MAX_WORK_SESSION_DURATION, WorkSession
from shiftproof.models.attendance import Shift

LATE_AFTER = timedelta(minutes=5)
ABSENT_AFTER = timedelta(hours=1)


class Punctuality(StrEnum):
    ON_TIME = auto()
    LATE = auto()
    ABSENT = auto()


def is_on_shift(work_session: WorkSession, now: datetime) -> bool:
    return work_session.end is None and now < work_session.start + MAX_WORK_SESSION_DURATION


def get_attendance_end(work_session: WorkSession, now: datetime) -> datetime:
    """A missed clock-out is attendance only at a shift near its clock-in, not at the next one."""
    if work_session.end:
        return work_session.end
    if is_on_shift(work_session, now):
        return work_session.start + MAX_WORK_SESSION_DURATION
    return work_session.start + MAX_SHIFT_OFFSET


def find_first_work_session(
    shift: Shift, work_sessions: Iterable[WorkSession], now: datetime
) -> WorkSession | None:
    """Return the earliest of `work_sessions` that overlaps the scheduled hours of `shift`."""
    overlapping = [
        work_session
        for work_session in work_sessions
        if not work_session.is_cancelled
        and work_session.start < shift.scheduled_end
        and shift.scheduled_start < get_attendance_end(work_session, now)
    ]
    return min(overlapping, key=lambda work_session: work_session.start, default=None)


def get_punctuality(shift: Shift, arrived_at: datetime | None, now: datetime) -> Punctuality:
    absent_from = min(shift.scheduled_start + ABSENT_AFTER, shift.scheduled_end)
    if arrived_at is None and now >= absent_from:
        return Punctuality.ABSENT
    delay = (arrived_at or now) - shift.scheduled_start
    return Punctuality.LATE if delay > LATE_AFTER else Punctuality.ON_TIME
