"""Short-lived rows behind signing in. `shiftproof.jobs.credentials` deletes the old ones."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.models.base import Base


class PasswordReset(Base):
    __tablename__ = "password_resets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]


class OidcAttempt(Base):
    """One single sign-on in progress. Any API process can serve each of its steps."""

    __tablename__ = "oidc_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Cleared by the provider's callback, which is therefore accepted once.
    state_hash: Mapped[str | None] = mapped_column(unique=True)
    nonce: Mapped[str]
    provider_verifier: Mapped[str]
    app_challenge: Mapped[str]
    return_url: Mapped[str]
    expires_at: Mapped[datetime]
    # Set once the provider has confirmed the identity.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    email: Mapped[str] = mapped_column(default="")
    display_name: Mapped[str] = mapped_column(default="")


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # A keyed digest, so that the table holds no email or network address.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
