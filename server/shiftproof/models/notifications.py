"""Notifications, and the kinds that each user has muted."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import NotificationKind
from shiftproof.models.base import Base, create_tenant_foreign_key


class Notification(Base):
    """Holds no text. Names and titles are joined when it is read."""

    __tablename__ = "notifications"
    __table_args__ = (
        create_tenant_foreign_key("site_id", "sites"),
        UniqueConstraint("occurrence_id", "user_id"),
        Index(None, "user_id", "created_at"),
        Index("ix_notifications_undelivered", "id", postgresql_where=text("delivered_at IS NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    site_id: Mapped[UUID]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    kind: Mapped[NotificationKind]
    # The record that the notification is about, or the last of `item_count` records.
    doc_id: Mapped[UUID]
    item_count: Mapped[int]
    # The hours that the recipient had or got. The shift may since have become a colleague's.
    shift_start: Mapped[datetime | None]
    shift_end: Mapped[datetime | None]
    occurrence_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
    delivered_at: Mapped[datetime | None]
    # When a device showed it, as an alert or in the list.
    seen_at: Mapped[datetime | None]
    read_at: Mapped[datetime | None]
    # When to decide on the email fallback. None once that is decided, or if it does not apply.
    mail_due_at: Mapped[datetime | None] = mapped_column(index=True)


class MutedKind(Base):
    """A notification of this kind is still listed, but causes no alert and no mail."""

    __tablename__ = "muted_notification_kinds"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
