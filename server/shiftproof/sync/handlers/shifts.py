"""Applies outbox entries of planned shifts."""

from collections.abc import Sequence
from datetime import datetime
from typing import cast
from uuid import UUID

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.attendance import Shift
from shiftproof.schemas.attendance import ShiftCreate, ShiftEdit, ShiftEntry
from shiftproof.sync.audited_writes import save_creation, save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit
from shiftproof.sync.shift_notifications import get_assignment, notify_shift_change


def get_requested_user_id(entry: ShiftEntry) -> UUID | None:
    payload = entry.payload
    return payload.user_id if payload.action == "create" else payload.changes.get("user_id")


def preload_rows(context: PushContext, entries: Sequence[ShiftEntry]) -> None:
    context.members.load_members(get_requested_user_id(entry) for entry in entries)


def check_period(scheduled_start: datetime, scheduled_end: datetime) -> None:
    if scheduled_end <= scheduled_start:
        message = f"scheduledEnd {scheduled_end} must be after scheduledStart {scheduled_start}"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)


def create_shift(context: PushContext, entry: ShiftEntry, payload: ShiftCreate) -> EntryOutcome:
    user_id = context.members.resolve_assignee(payload.user_id)
    if context.rows.find(Shift, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    check_period(payload.scheduled_start, payload.scheduled_end)
    fields = payload.model_dump(by_alias=False, exclude={"action", "updated_at"})
    fields["user_id"] = user_id
    shift = Shift(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        site_id=context.writer.stream_id,
        updated_at=context.correct_time(entry, payload.updated_at),
        **fields,
    )
    return save_creation(context, entry, shift, fields)


def edit_shift(context: PushContext, entry: ShiftEntry, payload: ShiftEdit) -> EntryOutcome:
    shift = context.rows.get(Shift, entry.doc_id)
    changes = payload.changes.copy()
    if "user_id" in changes:
        changes["user_id"] = context.members.resolve_assignee(changes["user_id"])
    edit = plan_edit(shift, changes, context.correct_time(entry, payload.updated_at))
    check_period(
        cast(datetime, edit.after.get("scheduled_start", shift.scheduled_start)),
        cast(datetime, edit.after.get("scheduled_end", shift.scheduled_end)),
    )
    return save_edit(context, entry, shift, edit)


def apply_entry(context: PushContext, entry: ShiftEntry) -> EntryOutcome:
    context.caller.require_manager()
    before = get_assignment(context, context.rows.find(Shift, entry.doc_id))
    if entry.payload.action == "create":
        outcome = create_shift(context, entry, entry.payload)
    else:
        outcome = edit_shift(context, entry, entry.payload)
    notify_shift_change(context, context.rows.get(Shift, entry.doc_id), before)
    return outcome


HANDLER = Handler(Shift, apply_entry, preload_rows)
