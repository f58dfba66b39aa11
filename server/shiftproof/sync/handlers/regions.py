"""Applies outbox entries of regions."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Region
from shiftproof.schemas.organisation import RegionEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: RegionEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Region, apply_entry)
