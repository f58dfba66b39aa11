"""Planned shifts, recorded clock events, and reviews of those."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, TimeEntryType
from shiftproof.models.base import (
    Editable,
    SiteRow,
    create_member_foreign_key,
    create_site_stream_constraints,
    create_tenant_foreign_key,
)


class Shift(SiteRow, Editable):
    __tablename__ = "shifts"
    __table_args__ = (
        *create_site_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_member_foreign_key("user_id"),
        Index(None, "site_id", "scheduled_start"),
    )
    collection = Collection.SHIFTS

    user_id: Mapped[UUID | None]
    scheduled_start: Mapped[datetime]
    scheduled_end: Mapped[datetime]
    cancelled: Mapped[bool]


class TimeEntry(SiteRow):
    __tablename__ = "time_entries"
    __table_args__ = (
        *create_site_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_member_foreign_key("user_id"),
        create_tenant_foreign_key("shift_id", "shifts"),
        create_tenant_foreign_key("clock_in_id", "time_entries"),
        Index(None, "user_id", "device_time"),
        Index(None, "site_id", "device_time"),
        Index(None, "server_time"),
        Index("ix_time_entries_needs_review", "site_id", postgresql_where="needs_review"),
    )
    collection = Collection.TIME_ENTRIES

    user_id: Mapped[UUID]
    shift_id: Mapped[UUID | None]
    type: Mapped[TimeEntryType]
    clock_in_id: Mapped[UUID | None] = mapped_column(index=True)
    device_time: Mapped[datetime]
    server_time: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[float | None]
    inside_fence: Mapped[bool]
    reason: Mapped[str | None]
    flagged: Mapped[bool]
    # `WorkSession.needs_review`, stored on the clock-in so that the queue reads no reviewed rows.
    # It is not synced.
    needs_review: Mapped[bool] = mapped_column(default=False, server_default="false")
    # Random, and set when the author's data is deleted. Former members share one `user_id`, and
    # overlapping work sessions are counted once only if they also share this key.
    former_member_key: Mapped[UUID | None]
    # `TimeEntryFlag` values.
    flags: Mapped[list[str]] = mapped_column(ARRAY(Text))


class TimeReview(SiteRow):
    """An approval of a work session or, if it has a start and an end, a correction."""

    __tablename__ = "time_reviews"
    __table_args__ = (
        *create_site_stream_constraints(),
        create_member_foreign_key("user_id"),
        create_member_foreign_key("reviewer_id"),
        create_tenant_foreign_key("clock_in_id", "time_entries"),
        create_tenant_foreign_key("clock_out_id", "time_entries"),
        Index(None, "site_id", "corrected_end"),
    )
    collection = Collection.TIME_REVIEWS

    # The person whose time was reviewed.
    user_id: Mapped[UUID]
    reviewer_id: Mapped[UUID]
    clock_in_id: Mapped[UUID] = mapped_column(index=True)
    # What the reviewer saw. A clock-in can gain a flag later; a clock-out cannot.
    clock_in_flags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    clock_out_id: Mapped[UUID | None] = mapped_column(index=True)
    corrected_start: Mapped[datetime | None]
    corrected_end: Mapped[datetime | None]
    reason: Mapped[str | None]
    # On the server's clock. The latest correction of a work session stands.
    created_at: Mapped[datetime]
