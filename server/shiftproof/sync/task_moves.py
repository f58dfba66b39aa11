"""Applies a move between task statuses."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from shiftproof.domain.enums import (
    AuditAction,
    EntryOutcome,
    NotificationKind,
    TaskSource,
    TaskStatus,
)
from shiftproof.domain.task_status import can_request_status, is_move_allowed, merge_status_move
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.audit import AuditEvent
from shiftproof.models.media import Media
from shiftproof.models.tasks import Task
from shiftproof.notifications import Audience
from shiftproof.schemas.tasks import TaskEntry, TaskStatusChange
from shiftproof.sync.context import PushContext

# A corrected time includes its request's latency, which is at most the device's timeout.
MAX_CORRECTION_ERROR = timedelta(seconds=20)


def preload_moves(context: PushContext, task_ids: Sequence[UUID]) -> None:
    context.rows.load_by(Media, Media.parent_id, task_ids)
    if not context.caller.is_manager:
        context.rows.load_by(AuditEvent, AuditEvent.doc_id, task_ids)


def was_assignee(context: PushContext, entry: TaskEntry, task: Task, moved_at: datetime) -> bool:
    """Return whether the caller is the assignee, or was at the device's last server contact."""
    if task.assignee_id == context.caller.user_id:
        return True
    known_at = min(entry.last_server_contact_at or moved_at, moved_at)
    return any(
        event.action is AuditAction.REASSIGNED
        and event.before == {"assigneeId": str(context.caller.user_id)}
        and event.server_time > known_at
        for event in context.rows.list_by(AuditEvent, AuditEvent.doc_id, task.id)
    )


def check_photo_evidence(context: PushContext, task: Task) -> None:
    if task.source is not TaskSource.CORRECTIVE:
        return
    media = context.rows.list_by(Media, Media.parent_id, task.id)
    if not any(row.parent_collection.value == task.collection for row in media):
        message = f"corrective task {task.id} needs a photo before status done"
        raise ApiError(422, ErrorCode.TASK_PHOTO_REQUIRED, message)


def record_completion(context: PushContext, task: Task, move: TaskStatusChange) -> None:
    task.completed_at = move.changed_at
    task.completed_by = context.caller.user_id
    if move.location_fix:
        task.lat, task.lng = move.location_fix.lat, move.location_fix.lng


def supersede_move(context: PushContext, task: Task, move: TaskStatusChange) -> EntryOutcome:
    if move.status is TaskStatus.DONE and task.completed_by != context.caller.user_id:
        recipients = (context.caller.user_id, Audience.SUPERVISORS)
        context.notify(NotificationKind.COMPLETION_LOST, task, recipients)
    return EntryOutcome.SUPERSEDED


def move_task(context: PushContext, entry: TaskEntry, move: TaskStatusChange) -> EntryOutcome:
    task = context.rows.get(Task, entry.doc_id)
    moved_at = context.correct_time(entry, move.changed_at)
    is_manager = context.caller.is_manager
    is_assignee = not is_manager and was_assignee(context, entry, task, moved_at)
    if not can_request_status(
        move.status, is_manager=is_manager, is_assignee=is_assignee or move.is_assignee
    ):
        raise ForbiddenError(f"the caller may not move task {task.id} to status {move.status}")
    if not is_move_allowed(move.from_status, move.status):
        message = f"status cannot move from {move.from_status} to {move.status}"
        raise ApiError(422, ErrorCode.INVALID_STATUS_TRANSITION, message)
    if not (is_manager or is_assignee):
        # Only the device considered the caller the assignee, for example after a superseded take.
        return supersede_move(context, task, move)

    tolerance = MAX_CORRECTION_ERROR if move.from_status is task.status else timedelta()
    is_later = moved_at + tolerance >= task.status_updated_at
    statuses = merge_status_move(task.status, move.from_status, move.status, is_later=is_later)
    if statuses is None:
        return supersede_move(context, task, move)
    if move.status is TaskStatus.DONE:
        check_photo_evidence(context, task)
        record_completion(context, task, move)

    for status in statuses:
        context.record_audit_event(
            entry, task, AuditAction.STATUS_CHANGED, {"status": task.status}, {"status": status}
        )
        task.status = status
    task.status_updated_at = max(task.status_updated_at, moved_at)
    task.updated_at = max(task.updated_at, moved_at)
    context.save(task)
    context.writer.publish("task.updated", task.id)
    return EntryOutcome.APPLIED
