"""Tells people how a change to the shift plan affects them."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from shiftproof.domain.enums import NotificationKind
from shiftproof.models.attendance import Shift
from shiftproof.notifications import NotificationEvent
from shiftproof.sync.context import PushContext


@dataclass(frozen=True)
class ShiftAssignment:
    user_id: UUID
    start: datetime
    end: datetime


def get_assignment(context: PushContext, shift: Shift | None) -> ShiftAssignment | None:
    """Return None for a shift that nobody is expected to work, or that has ended."""
    if shift is None or shift.user_id is None or shift.cancelled:
        return None
    if shift.scheduled_end <= context.server_time:
        return None
    return ShiftAssignment(shift.user_id, shift.scheduled_start, shift.scheduled_end)


def notify_assignee(
    context: PushContext, kind: NotificationKind, shift: Shift, assignment: ShiftAssignment
) -> None:
    context.writer.notify(
        NotificationEvent(
            kind,
            shift.id,
            [assignment.user_id],
            actor_id=context.caller.user_id,
            occurred_at=context.server_time,
            shift_start=assignment.start,
            shift_end=assignment.end,
        )
    )


def notify_shift_change(context: PushContext, shift: Shift, before: ShiftAssignment | None) -> None:
    after = get_assignment(context, shift)
    if before and after and before.user_id == after.user_id:
        if before != after:
            notify_assignee(context, NotificationKind.SHIFT_CHANGED, shift, after)
        return
    if before:
        notify_assignee(context, NotificationKind.SHIFT_CANCELLED, shift, before)
    if after:
        notify_assignee(context, NotificationKind.SHIFT_ADDED, shift, after)
