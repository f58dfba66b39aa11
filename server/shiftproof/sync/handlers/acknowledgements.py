"""Applies outbox entries of acknowledgements."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.handovers import Acknowledgement
from shiftproof.schemas.handovers import AcknowledgementEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: AcknowledgementEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Acknowledgement, apply_entry)
