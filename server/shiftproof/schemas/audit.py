"""The audit event document."""

from typing import Any
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import AuditAction, Collection
from shiftproof.schemas.base import Instant, SiteStreamDocument


class AuditEventDocument(SiteStreamDocument):
    actor_id: UUID | None = Field(description="Null for a change that a server job made.")
    action: AuditAction
    doc_collection: Collection
    doc_id: UUID
    before: dict[str, Any] | None = Field(description="Earlier values, by document field name.")
    after: dict[str, Any] | None
    device_time: Instant
    server_time: Instant
