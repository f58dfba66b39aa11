"""The response of the review queue route."""

from uuid import UUID

from shiftproof.domain.enums import TaskStatus
from shiftproof.schemas.base import ApiModel, Instant
from shiftproof.schemas.handovers import IncidentDocument
from shiftproof.schemas.timesheets import WorkSessionRecord


class CorrectiveTaskState(ApiModel):
    id: UUID
    status: TaskStatus
    assignee_id: UUID | None
    due_at: Instant | None


class FailedCheck(ApiModel):
    run_id: UUID
    item_id: UUID
    site_id: UUID
    checklist_name: str
    item_label: str
    answered_at: Instant
    task: CorrectiveTaskState | None


class ReviewQueueResponse(ApiModel):
    """Each list is limited in length. Its count is not."""

    work_sessions: list[WorkSessionRecord]
    work_session_count: int
    failed_checks: list[FailedCheck]
    failed_check_count: int
    incidents: list[IncidentDocument]
    incident_count: int
