"""Invitations to join an organisation."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Role
from shiftproof.models.base import Base, create_member_foreign_key, create_org_foreign_key


class Invite(Base):
    __tablename__ = "invites"
    __table_args__ = (
        create_org_foreign_key(),
        create_member_foreign_key("created_by"),
        Index(None, "org_id", "created_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    email: Mapped[str]
    role: Mapped[Role]
    site_ids: Mapped[list[UUID]]
    team_ids: Mapped[list[UUID]]
    code_hash: Mapped[str] = mapped_column(index=True)
    # The latest mail. Its row in pending_mail exists until it is sent.
    mail_id: Mapped[UUID]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    accepted_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    accepted_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
