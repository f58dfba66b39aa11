"""Applies outbox entries of shifts."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.attendance import Shift
from shiftproof.schemas.attendance import ShiftEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: ShiftEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Shift, apply_entry)
