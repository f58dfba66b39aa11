"""The append-only record of changes."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import AuditAction, Collection
from shiftproof.models.base import JsonObject, SyncedRow, create_member_foreign_key


class AuditEvent(SyncedRow):
    """An event of a site's stream syncs to devices. One with no `site_id` stays on the server."""

    __tablename__ = "audit_events"
    __table_args__ = (create_member_foreign_key("actor_id"), Index(None, "site_id", "sync_version"))
    collection = Collection.AUDIT_EVENTS

    site_id: Mapped[UUID | None]
    actor_id: Mapped[UUID | None]
    action: Mapped[AuditAction]
    doc_collection: Mapped[Collection]
    doc_id: Mapped[UUID] = mapped_column(index=True)
    before: Mapped[JsonObject | None]
    after: Mapped[JsonObject | None]
    device_time: Mapped[datetime]
    server_time: Mapped[datetime]
