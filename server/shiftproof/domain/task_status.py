"""The moves between task statuses, and how a move made offline merges with the server's status."""

from collections.abc import Iterable
from datetime import datetime

from shiftproof.domain.enums import TaskStatus

NEXT_STATUSES: dict[TaskStatus, list[TaskStatus]] = {
    TaskStatus.OPEN: [TaskStatus.IN_PROGRESS, TaskStatus.CANCELLED],
    TaskStatus.IN_PROGRESS: [TaskStatus.BLOCKED, TaskStatus.DONE],
    TaskStatus.BLOCKED: [TaskStatus.IN_PROGRESS],
    TaskStatus.DONE: [],
    TaskStatus.CANCELLED: [],
}
FINAL_STATUSES = (TaskStatus.DONE, TaskStatus.CANCELLED)


def is_move_allowed(from_status: TaskStatus, status: TaskStatus) -> bool:
    return status in NEXT_STATUSES[from_status]


def can_request_status(status: TaskStatus, *, is_manager: bool, is_assignee: bool) -> bool:
    return is_manager or (is_assignee and status is not TaskStatus.CANCELLED)


def merge_status_move(
    current_status: TaskStatus, from_status: TaskStatus, status: TaskStatus, *, is_later: bool
) -> list[TaskStatus] | None:
    """Return the statuses to record for an allowed move, or None if the move loses.

    `current_status` is the server's, and `is_later` says whether the move was made after it.
    """
    if current_status in FINAL_STATUSES:
        return None
    if current_status is TaskStatus.OPEN:
        return [status] if from_status is TaskStatus.OPEN else None
    if status is TaskStatus.CANCELLED:
        return None
    if status is TaskStatus.DONE:
        is_blocked = current_status is TaskStatus.BLOCKED
        return [TaskStatus.IN_PROGRESS, status] if is_blocked else [status]
    if status is current_status:
        return []
    return [status] if is_later else None


def is_task_carried(carried_times: Iterable[datetime], reassigned_at: datetime | None) -> bool:
    """Return whether a handover at one of `carried_times` came after the last reassignment."""
    return any(reassigned_at is None or reassigned_at <= carried_at for carried_at in carried_times)
