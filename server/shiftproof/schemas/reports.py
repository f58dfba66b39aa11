"""Requests and responses of the reports."""

from uuid import UUID

from pydantic import Field

from shiftproof.schemas.base import ApiModel, IdList, Instant, SiteDate


class ReportRequest(ApiModel):
    site_ids: IdList = Field(description="Empty for all of the caller's sites.")
    template_id: UUID | None = Field(description="Null for all templates.")
    from_date: SiteDate
    to_date: SiteDate


class ReadingsRequest(ReportRequest):
    template_id: UUID
    item_id: UUID


class TrendFigures(ApiModel):
    done_count: int
    missed_count: int
    overdue_count: int
    completion_percent: int | None = Field(description="Omits checklists that are not due yet.")
    pass_count: int
    fail_count: int
    score_percent: int | None = Field(description="Covers completed runs.")


class TrendDay(TrendFigures):
    date: SiteDate


class TrendsResponse(ApiModel):
    total: TrendFigures
    days: list[TrendDay]


class FailingItem(ApiModel):
    template_id: UUID
    item_id: UUID
    template_name: str
    label: str
    critical: bool
    fail_count: int
    check_count: int
    last_failed_run_id: UUID


class FixTimes(ApiModel):
    """The corrective tasks of the period's runs. Cancelled ones are omitted."""

    fixed_count: int
    fixed_on_time_count: int
    open_count: int
    median_seconds: float | None
    longest_seconds: float | None


class FailuresResponse(ApiModel):
    items: list[FailingItem] = Field(description="Most failures first.")
    fix_times: FixTimes


class ReadingLimits(ApiModel):
    min: float | None
    max: float | None
    unit: str | None


class ReadingDay(ApiModel):
    """The readings of one date under one template version."""

    date: SiteDate
    limits: ReadingLimits
    reading_count: int
    fail_count: int
    lowest: float
    mean: float
    highest: float


class FailedReading(ApiModel):
    id: UUID
    run_id: UUID
    site_id: UUID
    answered_at: Instant
    value: float
    limits: ReadingLimits


class ReadingsResponse(ApiModel):
    days: list[ReadingDay]
    failed_readings: list[FailedReading] = Field(description="The latest ones, newest first.")
