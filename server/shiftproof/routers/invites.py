"""Invite routes. A signed-out user accepts by sending the code with registration or sign-in."""

from uuid import UUID

from fastapi import APIRouter

from shiftproof.routers.dependencies import (
    CallerDependency,
    RateLimiterDependency,
    SessionDependency,
    SettingsDependency,
    UserDependency,
)
from shiftproof.schemas.invites import (
    InviteAcceptanceRequest,
    InviteAcceptanceResponse,
    InviteLookupRequest,
    InviteLookupResponse,
    InviteRequest,
    InviteResponse,
    InviteSummary,
)
from shiftproof.services import invite_management, invites
from shiftproof.services.profile import describe_user

router = APIRouter(prefix="/invites", tags=["invites"])


@router.post("", status_code=201)
def create_invites(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    caller: CallerDependency,
    request: InviteRequest,
) -> InviteResponse:
    limiter.count_invites(caller.user_id, len(request.emails))
    return invite_management.create_invites(session, settings, caller, request)


@router.get("")
def list_invites(session: SessionDependency, caller: CallerDependency) -> list[InviteSummary]:
    return invite_management.list_invites(session, caller)


@router.post("/{invite_id}/resend", status_code=204)
def resend_invite(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    caller: CallerDependency,
    invite_id: UUID,
) -> None:
    limiter.count_mail("invite_mail", f"{caller.user_id}:{invite_id}")
    invite_management.resend_invite(session, settings, caller, invite_id)


@router.delete("/{invite_id}", status_code=204)
def revoke_invite(session: SessionDependency, caller: CallerDependency, invite_id: UUID) -> None:
    invite_management.revoke_invite(session, caller, invite_id)


@router.post("/lookup")
def look_up_invite(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: InviteLookupRequest,
) -> InviteLookupResponse:
    invites.check_invite_code(limiter, request.email, request.code)
    return invites.look_up_invite(session, settings, request)


@router.post("/accept")
def accept_invite(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    user: UserDependency,
    request: InviteAcceptanceRequest,
) -> InviteAcceptanceResponse:
    invites.check_invite_code(limiter, user.email, request.code)
    invite = invites.accept_invite(session, settings, user, request.code)
    session.commit()
    return InviteAcceptanceResponse(org_id=invite.org_id, me=describe_user(session, user))
