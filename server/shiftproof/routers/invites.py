"""Invite routes. A signed-out user accepts by sending the code with registration or sign-in."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import (
    CallerDependency,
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
)
from shiftproof.services import invites
from shiftproof.services.users import describe_user

router = APIRouter(prefix="/invites", tags=["invites"])


@router.post("", status_code=201)
def create_invite(
    session: SessionDependency,
    settings: SettingsDependency,
    caller: CallerDependency,
    request: InviteRequest,
) -> InviteResponse:
    return InviteResponse.model_validate(invites.create_invite(session, settings, caller, request))


@router.post("/lookup")
def look_up_invite(
    session: SessionDependency, settings: SettingsDependency, request: InviteLookupRequest
) -> InviteLookupResponse:
    return invites.look_up_invite(session, settings, request)


@router.post("/accept")
def accept_invite(
    session: SessionDependency,
    settings: SettingsDependency,
    user: UserDependency,
    request: InviteAcceptanceRequest,
) -> InviteAcceptanceResponse:
    invite = invites.accept_invite(session, settings, user, request.code)
    session.commit()
    return InviteAcceptanceResponse(org_id=invite.org_id, me=describe_user(session, user))
