"""The figures of the overview, and the records that they count."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import IncidentSeverity, TaskPriority, TaskStatus
from shiftproof.schemas.attendance import ShiftDocument
from shiftproof.schemas.base import ApiModel, Instant
from shiftproof.schemas.timesheets import WorkSessionRecord

AttendanceFigure = Literal["onShift", "late", "absent"]
ChecklistFigure = Literal["done", "due", "overdue", "missed"]
Figure = Literal[AttendanceFigure, ChecklistFigure, "correctiveTasks", "incidents"]


class OverviewFigures(ApiModel):
    on_shift: int
    late: int
    absent: int
    done: int
    due: int
    overdue: int
    missed: int = Field(description="Counts the site's previous date.")
    corrective_tasks: int
    incidents: int


class SiteOverview(ApiModel):
    id: UUID
    name: str
    region_id: UUID | None
    figures: OverviewFigures
    next_due_time: str | None


class OverviewResponse(ApiModel):
    sites: list[SiteOverview]
    review_count: int = Field(description="The sum of the counts of the review queue.")


class SiteRecord(ApiModel):
    id: UUID
    site_id: UUID


class AttendanceRecord(SiteRecord):
    """`id` is the clock-in's for `onShift`, and otherwise the shift's."""

    type: Literal["attendance"]
    figure: AttendanceFigure
    user_id: UUID
    shift: ShiftDocument | None
    work_session: WorkSessionRecord | None


class ChecklistRecord(SiteRecord):
    """`id` is the one that the run has, or will have once it is started."""

    type: Literal["checklist"]
    figure: ChecklistFigure
    name: str
    due_time: str | None
    due_at: Instant
    is_started: bool
    completed_at: Instant | None
    completed_by: UUID | None


class CorrectiveTaskRecord(SiteRecord):
    type: Literal["task"]
    figure: Literal["correctiveTasks"]
    title: str
    status: TaskStatus
    status_updated_at: Instant
    created_at: Instant
    priority: TaskPriority
    due_at: Instant | None


class OpenIncidentRecord(SiteRecord):
    type: Literal["incident"]
    figure: Literal["incidents"]
    description: str
    severity: IncidentSeverity
    created_at: Instant


OverviewRecord = Annotated[
    AttendanceRecord | ChecklistRecord | CorrectiveTaskRecord | OpenIncidentRecord,
    Field(discriminator="type"),
]


class OverviewRecordsResponse(ApiModel):
    records: list[OverviewRecord]
    is_truncated: bool
