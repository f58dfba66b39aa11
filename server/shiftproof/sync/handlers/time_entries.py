"""Applies outbox entries of time entries."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.attendance import TimeEntry
from shiftproof.schemas.attendance import TimeEntryEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: TimeEntryEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(TimeEntry, apply_entry)
