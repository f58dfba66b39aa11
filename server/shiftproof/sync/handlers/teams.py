"""Applies outbox entries of teams."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Team
from shiftproof.schemas.organisation import TeamEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: TeamEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Team, apply_entry)
