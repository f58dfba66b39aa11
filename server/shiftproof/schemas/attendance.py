"""Documents and outbox entries of shifts, time entries and time reviews."""

from typing import Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from shiftproof.domain.enums import TimeEntryFlag, TimeEntryType
from shiftproof.schemas.base import (
    API_CONFIG,
    ApiModel,
    Entry,
    Instant,
    LocationFix,
    Paragraph,
    SiteStreamDocument,
)


class ShiftFields(ApiModel):
    user_id: UUID | None
    scheduled_start: Instant
    scheduled_end: Instant
    cancelled: bool
    updated_at: Instant


class ShiftDocument(ShiftFields, SiteStreamDocument):
    pass


class ShiftCreate(ShiftFields):
    action: Literal["create"]


@with_config(API_CONFIG)
class ShiftChanges(TypedDict, total=False):
    user_id: UUID | None
    scheduled_start: Instant
    scheduled_end: Instant
    cancelled: bool


class ShiftEdit(ApiModel):
    action: Literal["edit"]
    changes: ShiftChanges
    updated_at: Instant


class ShiftEntry(Entry):
    collection: Literal["shifts"]
    payload: ShiftCreate | ShiftEdit = Field(discriminator="action")


class TimeEntryDocument(SiteStreamDocument):
    user_id: UUID
    shift_id: UUID | None
    type: TimeEntryType
    clock_in_id: UUID | None
    device_time: Instant
    server_time: Instant
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    inside_fence: bool
    reason: str | None
    flagged: bool
    flags: list[TimeEntryFlag]


class ClockEvent(ApiModel):
    device_time: Instant
    location_fix: LocationFix | None
    reason: Paragraph | None


class ClockIn(ClockEvent):
    action: Literal["clockIn"]


class ClockOut(ClockEvent):
    action: Literal["clockOut"]
    clock_in_id: UUID
    missed: bool = Field(description="True when the user stated deviceTime afterwards.")


class TimeEntryEntry(Entry):
    collection: Literal["timeEntries"]
    payload: ClockIn | ClockOut = Field(discriminator="action")


class TimeReviewDocument(SiteStreamDocument):
    user_id: UUID
    reviewer_id: UUID
    clock_in_id: UUID
    clock_in_flags: list[TimeEntryFlag]
    clock_out_id: UUID | None
    corrected_start: Instant | None
    corrected_end: Instant | None
    reason: str | None
    created_at: Instant


class TimeReviewFields(ApiModel):
    clock_in_id: UUID
    clock_in_flags: list[TimeEntryFlag] = Field(
        max_length=len(TimeEntryFlag), description="The clock-in's flags that the reviewer saw."
    )
    clock_out_id: UUID | None = Field(description="The clock-out that the reviewer saw.")
    created_at: Instant


class TimeApproval(TimeReviewFields):
    action: Literal["approve"]
    reason: Paragraph | None


class TimeCorrection(TimeReviewFields):
    action: Literal["correct"]
    corrected_start: Instant
    corrected_end: Instant
    reason: Paragraph


class TimeReviewEntry(Entry):
    collection: Literal["timeReviews"]
    payload: TimeApproval | TimeCorrection = Field(discriminator="action")
