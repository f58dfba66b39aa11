"""What one shift passes to the next: handovers, acknowledgements and incidents."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, IncidentSeverity
from shiftproof.models.base import (
    SiteRow,
    create_member_foreign_key,
    create_site_stream_constraints,
    create_tenant_foreign_key,
)


class Incident(SiteRow):
    __tablename__ = "incidents"
    __table_args__ = (
        *create_site_stream_constraints(),
        create_member_foreign_key("reporter_id"),
        create_member_foreign_key("resolved_by"),
        Index(None, "site_id", "resolved"),
    )
    collection = Collection.INCIDENTS

    reporter_id: Mapped[UUID]
    severity: Mapped[IncidentSeverity]
    description: Mapped[str]
    media_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]
    resolved: Mapped[bool]
    resolved_by: Mapped[UUID | None]
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]


class Handover(SiteRow):
    __tablename__ = "handovers"
    __table_args__ = (
        *create_site_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_member_foreign_key("from_user_id"),
        create_tenant_foreign_key("from_time_entry_id", "time_entries"),
        Index(None, "site_id", "created_at"),
    )
    collection = Collection.HANDOVERS

    from_user_id: Mapped[UUID]
    from_time_entry_id: Mapped[UUID]
    # The author's clock-in time. Colleagues cannot read the author's time entries.
    period_start: Mapped[datetime]
    note: Mapped[str]
    carried_task_ids: Mapped[list[UUID]]
    incident_ids: Mapped[list[UUID]]
    created_at: Mapped[datetime]
    acknowledged_by: Mapped[list[UUID]]


class Acknowledgement(SiteRow):
    __tablename__ = "acknowledgements"
    __table_args__ = (
        *create_site_stream_constraints(),
        create_tenant_foreign_key("handover_id", "handovers"),
        create_member_foreign_key("user_id"),
    )
    collection = Collection.ACKNOWLEDGEMENTS

    handover_id: Mapped[UUID] = mapped_column(index=True)
    user_id: Mapped[UUID]
    created_at: Mapped[datetime]
