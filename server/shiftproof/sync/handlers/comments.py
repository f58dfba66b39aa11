"""Applies outbox entries of task comments, which are never edited."""

from collections.abc import Sequence

from shiftproof.domain.enums import EntryOutcome, NotificationKind
from shiftproof.models.tasks import Comment, Task
from shiftproof.schemas.tasks import CommentEntry
from shiftproof.sync.context import Handler, PushContext


def preload_rows(context: PushContext, entries: Sequence[CommentEntry]) -> None:
    context.rows.load(Task, [entry.payload.task_id for entry in entries])


def apply_entry(context: PushContext, entry: CommentEntry) -> EntryOutcome:
    task = context.rows.get(Task, entry.payload.task_id)
    if context.rows.find(Comment, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    context.save(
        Comment(
            id=entry.doc_id,
            org_id=task.org_id,
            site_id=task.site_id,
            task_id=task.id,
            author_id=context.caller.user_id,
            body=entry.payload.body,
            created_at=entry.payload.created_at,
        )
    )
    context.writer.publish("task.updated", task.id)
    commented_at = context.correct_time(entry, entry.payload.created_at)
    recipients = [task.assignee_id, task.created_by]
    context.notify(NotificationKind.TASK_COMMENTED, task, recipients, commented_at)
    return EntryOutcome.APPLIED


HANDLER = Handler(Comment, apply_entry, preload_rows)
