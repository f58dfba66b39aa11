"""Applies outbox entries of responses."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.runs import ItemResponse
from shiftproof.schemas.runs import ResponseEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: ResponseEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(ItemResponse, apply_entry)
