"""The responses of the timesheet routes."""

from datetime import date
from uuid import UUID

from pydantic import Field

from shiftproof.schemas.attendance import TimeEntryDocument, TimeReviewDocument
from shiftproof.schemas.base import ApiModel, Instant


class WorkSessionRecord(ApiModel):
    clock_in: TimeEntryDocument
    clock_out: TimeEntryDocument | None
    reviews: list[TimeReviewDocument] = Field(description="Oldest first.")
    start: Instant = Field(description="After the latest correction.")
    end: Instant | None = Field(description="After the latest correction. Null while open.")
    needs_review: bool


class TimesheetSession(WorkSessionRecord):
    site_date: date
    worked_minutes: int = Field(description="0 while open. It excludes overlapMinutes.")
    overlap_minutes: int


class PersonTotal(ApiModel):
    user_id: UUID
    worked_minutes: int
    day_count: int
    open_count: int
    corrected_count: int
    needs_review_count: int


class TimesheetResponse(ApiModel):
    people: list[PersonTotal] = Field(description="By name.")


class PersonHoursResponse(ApiModel):
    total: PersonTotal
    work_sessions: list[TimesheetSession] = Field(description="Earliest first.")
