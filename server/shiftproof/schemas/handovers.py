"""Documents and outbox entries of incidents, handovers and acknowledgements."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import IncidentSeverity
from shiftproof.schemas.base import ApiModel, Entry, IdList, Instant, Paragraph, SiteStreamDocument


class IncidentFields(ApiModel):
    severity: IncidentSeverity
    description: Paragraph
    created_at: Instant


class IncidentDocument(IncidentFields, SiteStreamDocument):
    reporter_id: UUID
    media_ids: list[UUID]
    resolved: bool
    resolved_by: UUID | None
    resolved_at: Instant | None
    resolution_note: str | None


class IncidentCreate(IncidentFields):
    action: Literal["create"]


class IncidentResolution(ApiModel):
    action: Literal["resolve"]
    note: Paragraph | None
    resolved_at: Instant


class IncidentEntry(Entry):
    collection: Literal["incidents"]
    payload: IncidentCreate | IncidentResolution = Field(discriminator="action")


class HandoverFields(ApiModel):
    from_time_entry_id: UUID
    note: Paragraph
    carried_task_ids: IdList
    incident_ids: IdList
    created_at: Instant


class HandoverDocument(HandoverFields, SiteStreamDocument):
    from_user_id: UUID
    period_start: Instant = Field(description="When the author's work session began.")
    acknowledged_by: list[UUID]


class HandoverCreate(HandoverFields):
    action: Literal["create"]


class HandoverEntry(Entry):
    collection: Literal["handovers"]
    payload: HandoverCreate


class AcknowledgementFields(ApiModel):
    handover_id: UUID
    created_at: Instant


class AcknowledgementDocument(AcknowledgementFields, SiteStreamDocument):
    user_id: UUID


class AcknowledgementCreate(AcknowledgementFields):
    action: Literal["create"]


class AcknowledgementEntry(Entry):
    collection: Literal["acknowledgements"]
    payload: AcknowledgementCreate
