"""Registration, sign-in and token routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import (
    ClaimsDependency,
    RateLimiterDependency,
    SessionDependency,
    SettingsDependency,
)
from shiftproof.schemas.accounts import (
    AuthOptions,
    LoginRequest,
    RefreshRequest,
    RegistrationRequest,
    SignInResponse,
    TokenPair,
)
from shiftproof.services import auth_sessions, invites
from shiftproof.services.passwords import hash_password
from shiftproof.services.users import create_user, require_open_registration

router = APIRouter(prefix="/auth", tags=["auth"])


@router.get("/options")
async def get_auth_options(settings: SettingsDependency) -> AuthOptions:
    return AuthOptions(
        registration_open=settings.registration_open,
        sso_provider_name=settings.oidc_provider_name if settings.oidc_issuer else None,
    )


@router.post("/register", status_code=201)
def register_user(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: RegistrationRequest,
) -> SignInResponse:
    if request.invite_code is None:
        require_open_registration(settings)
    limiter.count_request("registration")
    invites.check_invite_code(limiter, request.email, request.invite_code)
    password_hash = hash_password(settings, request.password)
    user = create_user(session, request.email, request.display_name, password_hash)
    return invites.join_and_sign_in(session, settings, user, request.invite_code)


@router.post("/login")
def sign_in(
    session: SessionDependency,
    settings: SettingsDependency,
    limiter: RateLimiterDependency,
    request: LoginRequest,
) -> SignInResponse:
    with limiter.limit_failures("password", request.email):
        user = auth_sessions.authenticate_user(session, settings, request)
    invites.check_invite_code(limiter, request.email, request.invite_code)
    auth_sessions.lock_verified_password(session, user)
    return invites.join_and_sign_in(session, settings, user, request.invite_code)


@router.post("/refresh")
def refresh_tokens(
    session: SessionDependency, settings: SettingsDependency, request: RefreshRequest
) -> TokenPair:
    return auth_sessions.refresh_auth_session(session, settings, request.refresh_token)


@router.post("/logout", status_code=204)
def sign_out(session: SessionDependency, claims: ClaimsDependency) -> None:
    auth_sessions.end_auth_session(session, claims)
