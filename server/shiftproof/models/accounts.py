"""Logins, which exist outside any organisation."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.models.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    display_name: Mapped[str]
    password_hash: Mapped[str | None]
    deletion_requested_at: Mapped[datetime | None]
    # A deleted user keeps an empty row, so that their devices learn why they are signed out.
    deleted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class AuthSession(Base):
    """One sign-in on one device."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # The newest refresh token generation that was used. Older generations are refused.
    used_generation: Mapped[int] = mapped_column(default=0)
    # The device's installation token. Null until it registers, and once the session is revoked.
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime]
    # When the newest refresh token was issued. The row is purged once that token has expired.
    refreshed_at: Mapped[datetime] = mapped_column(server_default=func.now())
    revoked_at: Mapped[datetime | None]
