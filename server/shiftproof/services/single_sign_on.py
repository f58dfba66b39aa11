"""Single sign-on: start, the provider's callback, and the app's exchange of its one-time code."""

import secrets
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.credentials import OidcAttempt
from shiftproof.schemas.accounts import OidcCallback, OidcStartRequest, OidcTokenRequest
from shiftproof.services.auth_sessions import end_other_auth_sessions
from shiftproof.services.oidc_provider import Identity, create_authorization, fetch_identity
from shiftproof.services.one_time_codes import hash_secret
from shiftproof.services.users import claim_account, create_user, require_open_registration
from shiftproof.settings import Settings

ATTEMPT_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=2)


def start_attempt(session: Session, settings: Settings, request: OidcStartRequest) -> str:
    """Return the provider's URL, for the app to open in the system browser."""
    if request.return_url not in settings.oidc_return_urls:
        raise ApiError(400, ErrorCode.SSO_FAILED, "return_url is not in oidc_return_urls")
    authorization = create_authorization(settings)
    session.add(
        OidcAttempt(
            state_hash=hash_secret(settings, authorization.state),
            nonce=authorization.nonce,
            provider_verifier=authorization.code_verifier,
            app_challenge=request.code_challenge,
            return_url=request.return_url,
            expires_at=datetime.now(UTC) + ATTEMPT_LIFETIME,
        )
    )
    session.commit()
    return authorization.url


def issue_code(
    session: Session, settings: Settings, attempt: OidcAttempt, callback: OidcCallback
) -> str:
    if callback.error == "access_denied":
        raise ApiError(400, ErrorCode.SSO_CANCELLED, "the provider answered access_denied")
    if callback.code is None or attempt.expires_at <= datetime.now(UTC):
        raise ApiError(400, ErrorCode.SSO_FAILED, f"attempt {attempt.id} failed or has expired")
    identity = fetch_identity(settings, callback.code, attempt.provider_verifier, attempt.nonce)
    code = secrets.token_urlsafe(32)
    attempt.code_hash = hash_secret(settings, code)
    attempt.email = identity.email
    attempt.display_name = identity.display_name
    attempt.expires_at = datetime.now(UTC) + CODE_LIFETIME
    session.commit()
    return code


def handle_callback(session: Session, settings: Settings, callback: OidcCallback) -> str:
    """Return the URL that takes the browser back to the app, with a `code` or an `error`."""
    attempt = session.scalar(
        update(OidcAttempt)
        .filter_by(state_hash=hash_secret(settings, callback.state))
        .values(state_hash=None)
        .returning(OidcAttempt)
    )
    session.commit()
    if attempt is None:
        return f"{settings.oidc_return_urls[0]}?error={ErrorCode.SSO_FAILED}"
    try:
        parameters = {"code": issue_code(session, settings, attempt, callback)}
    except ApiError as error:
        parameters = {"error": error.code}
    return f"{attempt.return_url}?{urlencode(parameters)}"


def redeem_code(session: Session, settings: Settings, request: OidcTokenRequest) -> Identity:
    attempt = session.scalar(
        delete(OidcAttempt)
        .where(
            OidcAttempt.code_hash == hash_secret(settings, request.code),
            OidcAttempt.app_challenge == create_s256_code_challenge(request.code_verifier),
            OidcAttempt.expires_at > datetime.now(UTC),
        )
        .returning(OidcAttempt)
    )
    if attempt is None:
        raise ApiError(400, ErrorCode.SSO_FAILED, "no attempt matches code and code_verifier")
    identity = Identity(attempt.email, attempt.display_name)
    session.commit()
    return identity


def link_user(session: Session, settings: Settings, identity: Identity, has_invite: bool) -> User:
    """Return the account of the verified email, creating it if allowed. The caller commits."""
    user = session.scalar(
        select(User).where(User.email == identity.email).with_for_update(key_share=True)
    )
    if user is None:
        if not has_invite:
            require_open_registration(settings)
        user = create_user(session, identity.email, identity.display_name, password_hash=None)
    elif not user.email_verified:
        # Anyone could have registered this address before its owner did.
        user.password_hash = None
        end_other_auth_sessions(session, user.id, kept_auth_session_id=None)
    claim_account(session, user)
    session.flush()
    return user
