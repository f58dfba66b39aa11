"""Applies outbox entries of handovers."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.handovers import Handover
from shiftproof.schemas.handovers import HandoverEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: HandoverEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Handover, apply_entry)
