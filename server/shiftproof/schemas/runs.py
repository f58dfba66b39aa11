"""Documents and outbox entries of checklist runs and their answers."""

from typing import Literal
from uuid import UUID

from pydantic import Field, StrictBool, StrictFloat

from shiftproof.domain.enums import ResponseResult, RunStatus, Schedule
from shiftproof.schemas.base import (
    ApiModel,
    Entry,
    Instant,
    LocationFix,
    Name,
    OptionalParagraph,
    Paragraph,
    SiteDate,
    SiteStreamDocument,
)


class RunDocument(SiteStreamDocument):
    template_id: UUID
    template_version_id: UUID
    template_version: int
    schedule: Schedule
    for_date: SiteDate
    user_id: UUID = Field(description="Who started the run.")
    status: RunStatus
    started_at: Instant
    completed_at: Instant | None
    abandoned_at: Instant | None
    abandon_reason: str | None
    ended_by: UUID | None = Field(description="Who completed or abandoned the run.")
    server_time: Instant = Field(description="When the server received the current status.")
    located_by: UUID | None = Field(description="Whose device supplied the location.")
    lat: float | None
    lng: float | None
    accuracy_m: float | None
    distance_m: float | None
    inside_fence: bool | None


class RunStart(ApiModel):
    """Starts a run, joins a colleague's, or resumes an abandoned daily run."""

    action: Literal["start"]
    template_version_id: UUID
    schedule: Schedule
    for_date: SiteDate
    started_at: Instant
    location_fix: LocationFix | None


class RunCompletion(ApiModel):
    action: Literal["complete"]
    template_version_id: UUID
    completed_at: Instant
    location_fix: LocationFix | None


class RunAbandonment(ApiModel):
    action: Literal["abandon"]
    abandoned_at: Instant
    reason: Paragraph


class RunLocation(ApiModel):
    """The first fix after the start, which a device rarely has at the moment of starting."""

    action: Literal["locate"]
    location_fix: LocationFix


class RunEntry(Entry):
    collection: Literal["runs"]
    payload: RunStart | RunLocation | RunCompletion | RunAbandonment = Field(discriminator="action")


class ResponseFields(ApiModel):
    run_id: UUID
    item_id: UUID
    template_version_id: UUID
    value: StrictBool | StrictFloat | OptionalParagraph | None = Field(
        description="A boolean for passfail, a number for number, a string for text and scan, "
        "and true for photo and signature once their media is attached. Null is unanswered."
    )
    note: Paragraph | None
    scan_format: Name | None = Field(
        description="The symbology of a scanned value, or `manual` for one typed by hand."
    )
    answered_at: Instant


class ResponseDocument(ResponseFields, SiteStreamDocument):
    user_id: UUID
    result: ResponseResult | None = Field(description="Null while the item is unanswered.")
    media_ids: list[UUID]
    server_time: Instant


class ResponseAnswer(ResponseFields):
    action: Literal["answer"]
    not_applicable: bool


class ResponseEntry(Entry):
    collection: Literal["responses"]
    payload: ResponseAnswer
