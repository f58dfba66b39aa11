"""How work sessions add up to hours."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from shiftproof.domain.work_sessions import WorkSession, get_work_session_sort_key

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class CountedTime:
    worked_minutes: int
    # The part of the session that an earlier session of the same person already counts.
    overlap_minutes: int


def truncate_to_minute(instant: datetime) -> datetime:
    return instant.replace(second=0, microsecond=0)


def calculate_counted_times(work_sessions: Iterable[WorkSession]) -> dict[UUID, CountedTime]:
    """Return the elapsed time of each session by clock-in id.

    Seconds are dropped from both ends, so that the times on a timesheet add up to its totals.
    """
    counted_until: dict[UUID, datetime] = {}
    counted_times = {}
    for work_session in sorted(work_sessions, key=get_work_session_sort_key):
        clock_in = work_session.clock_in
        if work_session.end is None:
            counted_times[clock_in.id] = CountedTime(0, 0)
            continue
        start, end = truncate_to_minute(work_session.start), truncate_to_minute(work_session.end)
        # Former members share one `user_id`, and their sessions do not overlap one another.
        person_key = clock_in.former_member_key or clock_in.user_id
        uncounted_from = max(start, counted_until.get(person_key, start))
        overlap_end = min(uncounted_from, end)
        counted_times[clock_in.id] = CountedTime(
            worked_minutes=(end - overlap_end) // MINUTE,
            overlap_minutes=(overlap_end - start) // MINUTE,
        )
        counted_until[person_key] = max(uncounted_from, end)
    return counted_times
