"""Requests and responses of inspection packs."""

from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import PackStatus
from shiftproof.schemas.base import ApiModel, Instant, SiteDate


class PackRequest(ApiModel):
    id: UUID = Field(description="Made by the client. Repeating it creates no second pack.")
    site_id: UUID
    from_date: SiteDate
    to_date: SiteDate = Field(description="Included, and no later than the site's current date.")


class PackResponse(PackRequest):
    requested_by: UUID
    requested_at: Instant
    status: PackStatus
    progress_percent: int
    page_count: int | None
    size_bytes: int | None
    expires_at: Instant
