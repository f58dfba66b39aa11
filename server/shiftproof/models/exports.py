"""Inspection packs: the pending work of the worker, and then the record of its file."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import PackStatus
from shiftproof.models.base import Base, create_member_foreign_key, create_tenant_foreign_key


class InspectionPack(Base):
    __tablename__ = "inspection_packs"
    __table_args__ = (
        create_tenant_foreign_key("site_id", "sites"),
        create_member_foreign_key("requested_by"),
        Index(None, "org_id", "requested_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    site_id: Mapped[UUID]
    from_date: Mapped[date]
    to_date: Mapped[date]
    requested_by: Mapped[UUID]
    requested_at: Mapped[datetime]
    status: Mapped[PackStatus]
    progress_percent: Mapped[int]
    attempt_count: Mapped[int]
    # When a worker may claim the pack. The worker that builds it keeps this in the future, so a
    # killed worker's pack is claimed again. Null once the pack is ready or has failed.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    page_count: Mapped[int | None]
    size_bytes: Mapped[int | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
