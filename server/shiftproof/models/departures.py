"""Work that remains after a member loses a site, or a user's data falls due for deletion."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.models.base import Base, create_tenant_foreign_key


class PendingUnassignment(Base):
    """A site whose open tasks and future shifts may still name a user who has lost it."""

    __tablename__ = "pending_unassignments"
    __table_args__ = (create_tenant_foreign_key("site_id", "sites"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    org_id: Mapped[UUID]
    site_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime]


class PendingDeletion(Base):
    """Holds a closed account's name and email address until no record contains them."""

    __tablename__ = "pending_deletions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    display_name: Mapped[str]
    email: Mapped[str | None]
    # The value of `TimeEntry.former_member_key` for this user's entries.
    former_member_key: Mapped[UUID] = mapped_column(default=uuid4)
    next_attempt_at: Mapped[datetime]
