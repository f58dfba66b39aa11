"""Documents and outbox entries of shifts and time entries."""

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
