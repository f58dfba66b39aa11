"""Requests and responses of member management and of the user's own profile."""

from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import Role
from shiftproof.schemas.base import ApiModel, IdList, Instant, Name


class MemberAccess(ApiModel):
    role: Role
    site_ids: IdList = Field(description="Ignored for an admin, who has every site.")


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
