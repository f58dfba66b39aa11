"""Applies outbox entries of incidents."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.handovers import Incident
from shiftproof.schemas.handovers import IncidentEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: IncidentEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Incident, apply_entry)
