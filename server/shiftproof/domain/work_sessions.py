"""The rules of a work session, which runs from a clock-in to its clock-out."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from shiftproof.domain.enums import TimeEntryType
from shiftproof.models.attendance import Shift, TimeEntry, TimeReview

# A longer work session counts as a missed clock-out.
MAX_WORK_SESSION_DURATION = timedelta(hours=16)
MAX_CORRECTED_DURATION = timedelta(hours=24)
MAX_CLOCK_SKEW = timedelta(minutes=5)
# A clock-in further than this outside a shift's scheduled hours does not belong to it.
MAX_SHIFT_OFFSET = timedelta(hours=4)


@dataclass(frozen=True)
class WorkSession:
    clock_in: TimeEntry
    clock_out: TimeEntry | None
    # Oldest first.
    reviews: Sequence[TimeReview] = ()

    @property
    def correction(self) -> TimeReview | None:
        """The latest correction. A later approval leaves it standing."""
        return next((review for review in reversed(self.reviews) if review.corrected_end), None)

    @property
    def start(self) -> datetime:
        corrected_start = self.correction.corrected_start if self.correction else None
        return corrected_start or self.clock_in.device_time

    @property
    def end(self) -> datetime | None:
        """None while the session is open."""
        if self.correction:
            return self.correction.corrected_end
        return self.clock_out.device_time if self.clock_out else None

    @property
    def is_cancelled(self) -> bool:
        """A correction cancels a mistaken clock-in by making the end equal to the start."""
        return self.correction is not None and self.start == self.end

    @property
    def needs_review(self) -> bool:
        """True for a flag that no reviewer saw, or a clock-out that arrived after a correction."""
        flags = set(self.clock_in.flags)
        if flags and not any(flags.issubset(review.clock_in_flags) for review in self.reviews):
            return True
        clock_out = self.clock_out
        if clock_out is None or any(review.clock_out_id == clock_out.id for review in self.reviews):
            return False
        return bool(clock_out.flags or self.correction)

    def contains_instant(self, instant: datetime) -> bool:
        """An open session contains every later instant. A closed one excludes its end."""
        return self.start <= instant and (self.end is None or instant < self.end)

    def overlaps_period(self, start: datetime, end: datetime) -> bool:
        """An open session is only known to cover its clock-in: its clock-out may arrive late."""
        return self.start < end and start < (self.end or self.start)


def get_work_session_sort_key(work_session: WorkSession) -> tuple[datetime, UUID]:
    """The sort key for earliest first."""
    return work_session.start, work_session.clock_in.id


def pair_time_entries(
    time_entries: Sequence[TimeEntry], reviews: Iterable[TimeReview] = ()
) -> list[WorkSession]:
    clock_outs = {entry.clock_in_id: entry for entry in time_entries if entry.clock_in_id}
    reviews_by_clock_in_id: defaultdict[UUID, list[TimeReview]] = defaultdict(list)
    for review in sorted(reviews, key=lambda review: (review.created_at, review.sync_version)):
        reviews_by_clock_in_id[review.clock_in_id].append(review)
    return [
        WorkSession(entry, clock_outs.get(entry.id), reviews_by_clock_in_id[entry.id])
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
