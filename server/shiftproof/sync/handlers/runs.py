"""Applies outbox entries of runs."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.runs import Run
from shiftproof.schemas.runs import RunEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: RunEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Run, apply_entry)
