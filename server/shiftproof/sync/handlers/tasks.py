"""Applies outbox entries of tasks."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.tasks import Task
from shiftproof.schemas.tasks import TaskEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: TaskEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Task, apply_entry)
