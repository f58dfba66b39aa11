"""Requests and responses of the user's own profile and its deletion."""

from uuid import UUID

from pydantic import Field

from shiftproof.schemas.base import ApiModel, Instant, Name


class ProfileChanges(ApiModel):
    display_name: Name


class BlockingOrg(ApiModel):
    id: UUID
    name: str


class DeletionStatus(ApiModel):
    due_at: Instant | None = Field(description="Null unless deletion was requested.")
    blocking_orgs: list[BlockingOrg] = Field(
        description="The organisations whose other members would be left without an admin."
    )
