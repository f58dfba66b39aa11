"""Applies outbox entries of tasks. Status moves are in `task_moves.py`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from shiftproof.domain.enums import (
    AuditAction,
    EntryOutcome,
    NotificationKind,
    TaskSource,
    TaskStatus,
)
from shiftproof.domain.ids import is_derived_id
from shiftproof.domain.task_status import FINAL_STATUSES, is_task_carried
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.handovers import Handover
from shiftproof.models.tasks import Task
from shiftproof.schemas.tasks import TaskCreate, TaskEdit, TaskEntry
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import Edit, apply_edit, plan_edit
from shiftproof.sync.task_moves import move_task, preload_moves


def get_requested_assignee_id(entry: TaskEntry) -> UUID | None:
    if entry.payload.action == "create":
        return entry.payload.assignee_id
    return entry.payload.changes.get("assignee_id") if entry.payload.action == "edit" else None


def preload_rows(context: PushContext, entries: Sequence[TaskEntry]) -> None:
    context.members.load_members(get_requested_assignee_id(entry) for entry in entries)
    moved_ids = [entry.doc_id for entry in entries if entry.payload.action == "changeStatus"]
    preload_moves(context, moved_ids)
    edited_ids = [entry.doc_id for entry in entries if entry.payload.action == "edit"]
    if edited_ids and not context.caller.is_manager:
        context.rows.load_where(
            Handover,
            Handover.site_id == context.writer.stream_id,
            Handover.carried_task_ids.overlap(edited_ids),
        )


def create_task(context: PushContext, entry: TaskEntry, payload: TaskCreate) -> EntryOutcome:
    caller = context.caller
    if payload.source != "handover" or payload.assignee_id not in (None, caller.user_id):
        caller.require_manager()
    if context.rows.find(Task, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    if is_derived_id(entry.doc_id):
        message = f"docId {entry.doc_id} is a UUIDv5, which is reserved for corrective tasks"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    # If the assignee left the site while the device was offline, the task stands unassigned.
    is_assigned = payload.assignee_id is not None and context.members.can_be_assigned(
        payload.assignee_id
    )
    updated_at = context.correct_time(entry, payload.created_at)
    task = Task(
        id=entry.doc_id,
        org_id=caller.org_id,
        site_id=context.writer.stream_id,
        title=payload.title,
        description=payload.description,
        source=TaskSource(payload.source),
        status=TaskStatus.OPEN,
        status_updated_at=updated_at,
        priority=payload.priority,
        assignee_id=payload.assignee_id if is_assigned else None,
        created_by=caller.user_id,
        created_at=payload.created_at,
        due_at=payload.due_at,
        updated_at=updated_at,
        field_updated_at={},
    )
    context.save(task)
    context.writer.publish("task.assigned" if is_assigned else "task.updated", task.id)
    context.notify(NotificationKind.TASK_ASSIGNED, task, [task.assignee_id], updated_at)
    return EntryOutcome.APPLIED


def is_carried(context: PushContext, task: Task) -> bool:
    """Return whether a handover has carried `task` over since it was last reassigned."""
    reassigned_at = task.field_updated_at.get("assignee_id")
    carried_times = [
        handover.created_at
        for handover in context.rows.list_loaded(Handover)
        if task.id in handover.carried_task_ids
    ]
    return is_task_carried(
        carried_times, datetime.fromisoformat(reassigned_at) if reassigned_at else None
    )


def can_take_task(context: PushContext, task: Task) -> bool:
    if task.status in FINAL_STATUSES:
        return False
    return task.assignee_id in (None, context.caller.user_id) or is_carried(context, task)


def record_edit(context: PushContext, entry: TaskEntry, task: Task, edit: Edit) -> None:
    before = {name: value for name, value in edit.before.items() if value != edit.after[name]}
    after = {name: edit.after[name] for name in before}
    is_reassigned = "assignee_id" in before
    if is_reassigned:
        context.record_audit_event(
            entry,
            task,
            AuditAction.REASSIGNED,
            {"assignee_id": before.pop("assignee_id")},
            {"assignee_id": after.pop("assignee_id")},
        )
    if is_reassigned and task.status not in FINAL_STATUSES:
        context.notify(NotificationKind.TASK_ASSIGNED, task, [task.assignee_id], edit.updated_at)
    if after:
        context.record_audit_event(entry, task, AuditAction.EDITED, before, after)
    is_assigned = is_reassigned and task.assignee_id is not None
    context.writer.publish("task.assigned" if is_assigned else "task.updated", task.id)


def edit_task(context: PushContext, entry: TaskEntry, payload: TaskEdit) -> EntryOutcome:
    task = context.rows.get(Task, entry.doc_id)
    if not context.caller.is_manager:
        if payload.changes != {"assignee_id": context.caller.user_id}:
            raise ForbiddenError("a worker's changes must only set assigneeId to the caller")
        if not can_take_task(context, task):
            return EntryOutcome.SUPERSEDED
    changes = payload.changes.copy()
    if "assignee_id" in changes:
        changes["assignee_id"] = context.members.resolve_assignee(changes["assignee_id"])
    edit = plan_edit(task, changes, context.correct_time(entry, payload.updated_at))
    if edit.after:
        apply_edit(task, edit)
        context.save(task)
        record_edit(context, entry, task, edit)
    return edit.outcome


def apply_entry(context: PushContext, entry: TaskEntry) -> EntryOutcome:
    if entry.payload.action == "create":
        return create_task(context, entry, entry.payload)
    if entry.payload.action == "edit":
        return edit_task(context, entry, entry.payload)
    return move_task(context, entry, entry.payload)


HANDLER = Handler(Task, apply_entry, preload_rows)
