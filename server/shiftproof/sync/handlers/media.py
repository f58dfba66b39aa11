"""Applies outbox entries of media."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.media import Media
from shiftproof.schemas.media import MediaEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: MediaEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Media, apply_entry)
