"""Password change and reset routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import (
    ClaimsDependency,
    RateLimiterDependency,
    SessionDependency,
    SettingsDependency,
    UserDependency,
)
from shiftproof.schemas.accounts import (
    Me,
    PasswordChangeRequest,
    PasswordResetRequest,
    ResetCodeRequest,
    SignInResponse,
)
from shiftproof.services import auth_sessions, invites, password_changes
from shiftproof.services.profile import describe_user

router = APIRouter(prefix="/auth/password", tags=["auth"])


@router.post("/forgot", status_code=204)
def request_reset_code(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: ResetCodeRequest,
) -> None:
    """The response is the same whether or not the address has an account."""
    limiter.count_request("reset_request")
    limiter.count_mail("reset_mail", request.email)
    password_changes.request_password_reset(session, settings, request.email)


@router.post("/reset")
def reset_password(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: PasswordResetRequest,
) -> SignInResponse:
    with limiter.limit_failures("reset_code", request.email):
        reset = password_changes.load_password_reset(session, settings, request.email, request.code)
    invites.check_invite_code(limiter, request.email, request.invite_code)
    user = password_changes.reset_password(session, settings, reset, request.password)
    return invites.join_and_sign_in(session, settings, user, request.invite_code)


@router.post("/change")
def change_password(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    claims: ClaimsDependency,
    user: UserDependency,
    request: PasswordChangeRequest,
) -> Me:
    with limiter.limit_failures("password", user.email):
        password_changes.require_current_password(settings, user, request.current_password)
    auth_sessions.lock_verified_password(session, user)
    password_changes.replace_password(
        session, settings, user, request.new_password, claims.auth_session_id
    )
    session.commit()
    return describe_user(session, user)
