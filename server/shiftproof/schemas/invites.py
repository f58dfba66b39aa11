"""Requests and responses of invites."""

from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import Role
from shiftproof.schemas.accounts import EmailAddress, Me, OneTimeCode
from shiftproof.schemas.base import ApiModel, IdList, Instant


class InviteRequest(ApiModel):
    id: UUID = Field(description="Chosen by the device, so that a retry sends no second mail.")
    email: EmailAddress
    role: Role
    site_ids: IdList = Field(description="Ignored for an admin, who has every site.")


class InviteResponse(ApiModel):
    id: UUID
    email: str
    role: Role
    site_ids: list[UUID]
    expires_at: Instant


class InviteLookupRequest(ApiModel):
    email: EmailAddress
    code: OneTimeCode


class InviteLookupResponse(ApiModel):
    org_id: UUID
    org_name: str
    role: Role
    has_account: bool


class InviteAcceptanceRequest(ApiModel):
    code: OneTimeCode


class InviteAcceptanceResponse(ApiModel):
    org_id: UUID
    me: Me
