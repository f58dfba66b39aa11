"""Single sign-on routes."""

from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import RedirectResponse

from shiftproof.routers.dependencies import (
    RateLimiterDependency,
    SessionDependency,
    SettingsDependency,
)
from shiftproof.schemas.accounts import (
    OidcCallback,
    OidcStartRequest,
    OidcStartResponse,
    OidcTokenRequest,
    SignInResponse,
)
from shiftproof.services import invites, single_sign_on

router = APIRouter(prefix="/auth/oidc", tags=["auth"])


@router.post("/start")
def start_single_sign_on(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: OidcStartRequest,
) -> OidcStartResponse:
    limiter.count_request("oidc")
    url = single_sign_on.start_attempt(session, settings, request)
    return OidcStartResponse(authorization_url=url)


@router.get("/callback", status_code=303, response_class=RedirectResponse)
def receive_provider_callback(
    session: SessionDependency,
    settings: SettingsDependency,
    callback: Annotated[OidcCallback, Query()],
) -> RedirectResponse:
    url = single_sign_on.handle_callback(session, settings, callback)
    return RedirectResponse(url, status_code=303, headers={"Cache-Control": "no-store"})


@router.post("/token")
def finish_single_sign_on(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: OidcTokenRequest,
) -> SignInResponse:
    identity = single_sign_on.redeem_code(session, settings, request)
    invites.check_invite_code(limiter, identity.email, request.invite_code)
    has_invite = request.invite_code is not None
    user = single_sign_on.link_user(session, settings, identity, has_invite)
    return invites.join_and_sign_in(session, settings, user, request.invite_code)
