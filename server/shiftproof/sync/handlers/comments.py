"""Applies outbox entries of comments."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.tasks import Comment
from shiftproof.schemas.tasks import CommentEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: CommentEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Comment, apply_entry)
