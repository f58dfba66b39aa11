"""Starting, refreshing and ending auth sessions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import AuthSession, User
from shiftproof.schemas.accounts import LoginRequest, SignInResponse, TokenPair
from shiftproof.services.passwords import verify_password
from shiftproof.services.profile import describe_user
from shiftproof.services.tenancy import create_revoked_error
from shiftproof.services.tokens import TokenClaims, decode_token, encode_token
from shiftproof.settings import Settings
from shiftproof.streams import notify_access_change


def create_token_pair(settings: Settings, auth_session: AuthSession, generation: int) -> TokenPair:
    subject = (auth_session.user_id, auth_session.id, generation)
    return TokenPair(
        access_token=encode_token(settings, "access", *subject),
        refresh_token=encode_token(settings, "refresh", *subject),
    )


def start_auth_session(session: Session, settings: Settings, user: User) -> SignInResponse:
    now = datetime.now(UTC)
    auth_session = AuthSession(user_id=user.id, created_at=now, refreshed_at=now)
    session.add(auth_session)
    session.commit()
    tokens = create_token_pair(settings, auth_session, generation=0)
    return SignInResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        me=describe_user(session, user),
    )


def authenticate_user(session: Session, settings: Settings, request: LoginRequest) -> User:
    user = session.scalar(select(User).where(User.email == request.email))
    is_valid = verify_password(settings, request.password, user.password_hash if user else None)
    if user is None or not is_valid:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")
    return user


def lock_verified_password(session: Session, user: User) -> None:
    """Lock `user` until commit, and refuse if the password changed after `user` was loaded.

    bcrypt is slow and runs without a lock, so a reset can commit while it checks the old password.
    """
    verified_hash = user.password_hash
    session.refresh(user, with_for_update={"key_share": True})
    if user.password_hash != verified_hash:
        raise ApiError(401, ErrorCode.INVALID_CREDENTIALS, "password changed during the request")


def refresh_auth_session(session: Session, settings: Settings, refresh_token: str) -> TokenPair:
    """Return the next generation of tokens.

    A token stays valid until a newer one is used, so a lost response signs nobody out.
    """
    claims = decode_token(settings, "refresh", refresh_token)
    auth_session = session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None or auth_session.revoked_at is not None:
        raise create_revoked_error(session, claims)
    if claims.generation < auth_session.used_generation:
        raise ApiError(401, ErrorCode.INVALID_TOKEN, "refresh token is superseded")
    auth_session.used_generation = claims.generation
    auth_session.refreshed_at = datetime.now(UTC)
    session.commit()
    return create_token_pair(settings, auth_session, claims.generation + 1)


def end_auth_session(session: Session, claims: TokenClaims) -> None:
    session.execute(
        update(AuthSession)
        .where(AuthSession.id == claims.auth_session_id)
        .values(revoked_at=datetime.now(UTC), push_token=None)
    )
    notify_access_change(session, [claims.user_id])
    session.commit()


def end_other_auth_sessions(
    session: Session, user_id: UUID, kept_auth_session_id: UUID | None
) -> None:
    """The caller commits."""
    session.execute(
        update(AuthSession)
        .filter_by(user_id=user_id, revoked_at=None)
        .where(AuthSession.id.is_distinct_from(kept_auth_session_id))
        .values(revoked_at=datetime.now(UTC), push_token=None)
    )
    notify_access_change(session, [user_id])
