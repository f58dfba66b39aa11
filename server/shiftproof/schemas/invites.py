"""Requests and responses of invites."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import Role
from shiftproof.schemas.accounts import EmailAddress, Me, OneTimeCode
from shiftproof.schemas.base import ApiModel, IdList, Instant

MAX_INVITE_COUNT = 50

InviteStatus = Literal["queued", "retrying", "sent", "expired"]


class InviteRequest(ApiModel):
    id: UUID = Field(description="Chosen by the device, so that a retry sends no second mail.")
    emails: list[Annotated[str, Field(max_length=320)]] = Field(
        min_length=1, max_length=MAX_INVITE_COUNT
    )
    role: Role
    site_ids: IdList = Field(description="Ignored for an admin, who has every site.")
    team_ids: IdList = []


class InviteResponse(ApiModel):
    """The outcome for each address. Only `invitedEmails` get a mail."""

    invited_emails: list[str]
    member_emails: list[str]
    invalid_emails: list[str]


class InviteSummary(ApiModel):
    id: UUID
    email: str
    role: Role
    site_ids: list[UUID]
    team_ids: list[UUID]
    created_by: UUID
    expires_at: Instant
    status: InviteStatus = Field(description="`sent` means that the SMTP server took the mail.")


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
