"""Deletes the auth sessions, codes and counters that can no longer be used."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, or_, select
from sqlalchemy.orm import Session

from shiftproof.models.accounts import AuthSession
from shiftproof.models.credentials import OidcAttempt, PasswordReset, RateLimitCounter
from shiftproof.models.invites import Invite
from shiftproof.services.tokens import TOKEN_LIFETIMES
from shiftproof.settings import Settings

# For this long an old code is answered "expired" and not "wrong", and an invite can be resent.
RESET_RETENTION = timedelta(days=1)
INVITE_RETENTION = timedelta(days=30)


def purge_expired_credentials(session: Session, _settings: Settings) -> None:
    now = datetime.now(UTC)
    session.execute(delete(OidcAttempt).where(OidcAttempt.expires_at < now))
    session.execute(delete(PasswordReset).where(PasswordReset.expires_at < now - RESET_RETENTION))
    session.execute(delete(Invite).where(Invite.expires_at < now - INVITE_RETENTION))
    # Waiting for a counter that a request holds could deadlock with that request.
    expired_keys = (
        select(RateLimitCounter.key_hash)
        .where(RateLimitCounter.expires_at < now)
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash.in_(expired_keys)))
    session.commit()


def purge_ended_auth_sessions(session: Session, _settings: Settings) -> None:
    """The token of a missing auth session gets the same refusal as that of a revoked one."""
    expired_before = datetime.now(UTC) - TOKEN_LIFETIMES["refresh"]
    # Waiting for a row that a password change or an account deletion holds could deadlock with it.
    ended_ids = (
        select(AuthSession.id)
        .where(or_(AuthSession.revoked_at.is_not(None), AuthSession.refreshed_at < expired_before))
        .with_for_update(skip_locked=True)
    )
    session.execute(delete(AuthSession).where(AuthSession.id.in_(ended_ids)))
    session.commit()
