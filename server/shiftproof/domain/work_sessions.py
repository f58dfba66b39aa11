"""The rules of a work session, which runs from a clock-in to its clock-out."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from shiftproof.domain.enums import TimeEntryType
from shiftproof.models.attendance import Shift, TimeEntry

# A longer work session counts as a missed clock-out.
MAX_WORK_SESSION_DURATION = timedelta(hours=16)
MAX_CLOCK_SKEW = timedelta(minutes=5)
# A clock-in further than this outside a shift's scheduled hours does not belong to it.
MAX_SHIFT_OFFSET = timedelta(hours=4)


@dataclass(frozen=True)
class WorkSession:
    clock_in: TimeEntry
    clock_out: TimeEntry | None

    def contains_instant(self, instant: datetime) -> bool:
        """An open session contains every later instant. A closed one excludes its end."""
        if instant < self.clock_in.device_time:
            return False
        return self.clock_out is None or instant < self.clock_out.device_time

    def overlaps_period(self, start: datetime, end: datetime) -> bool:
        """An open session is only known to cover its clock-in: its clock-out may arrive late."""
        last_entry = self.clock_out or self.clock_in
        return self.clock_in.device_time < end and start < last_entry.device_time


def pair_time_entries(time_entries: Sequence[TimeEntry]) -> list[WorkSession]:
    clock_outs = {entry.clock_in_id: entry for entry in time_entries if entry.clock_in_id}
    return [
        WorkSession(entry, clock_outs.get(entry.id))
        for entry in time_entries
        if entry.type is TimeEntryType.IN
    ]


def find_nearest_shift(shifts: Iterable[Shift], clock_in_time: datetime) -> Shift | None:
    """Return the shift whose start is nearest, or the earlier of two that are equally near."""
    candidates = [
        shift
        for shift in shifts
        if shift.scheduled_start - MAX_SHIFT_OFFSET <= clock_in_time
        and clock_in_time <= shift.scheduled_end + MAX_SHIFT_OFFSET
    ]
    return min(
        candidates,
        key=lambda shift: (abs(shift.scheduled_start - clock_in_time), shift.scheduled_start),
        default=None,
    )
