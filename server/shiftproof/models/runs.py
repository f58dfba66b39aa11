"""Checklist runs and their answers."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, ResponseResult, RunStatus, Schedule
from shiftproof.models.base import (
    SiteRow,
    create_member_foreign_key,
    create_site_stream_constraints,
    create_tenant_foreign_key,
)


class Run(SiteRow):
    __tablename__ = "runs"
    __table_args__ = (
        *create_site_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("template_id", "templates"),
        create_tenant_foreign_key("template_version_id", "template_versions"),
        create_member_foreign_key("user_id"),
        create_member_foreign_key("ended_by"),
        create_member_foreign_key("located_by"),
        Index(None, "site_id", "for_date"),
    )
    collection = Collection.RUNS

    template_id: Mapped[UUID]
    template_version_id: Mapped[UUID]
    template_version: Mapped[int]
    schedule: Mapped[Schedule]
    for_date: Mapped[date]
    user_id: Mapped[UUID]
    status: Mapped[RunStatus]
    started_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]
    abandoned_at: Mapped[datetime | None]
    abandon_reason: Mapped[str | None]
    ended_by: Mapped[UUID | None]
    server_time: Mapped[datetime]
    located_by: Mapped[UUID | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    distance_m: Mapped[float | None]
    inside_fence: Mapped[bool | None]


class ItemResponse(SiteRow):
    __tablename__ = "responses"
    __table_args__ = (
        *create_site_stream_constraints(),
        create_tenant_foreign_key("run_id", "runs"),
        create_tenant_foreign_key("template_version_id", "template_versions"),
        create_member_foreign_key("user_id"),
    )
    collection = Collection.RESPONSES

    run_id: Mapped[UUID] = mapped_column(index=True)
    item_id: Mapped[UUID]
    template_version_id: Mapped[UUID]
    user_id: Mapped[UUID]
    value: Mapped[bool | float | str | None] = mapped_column(JSONB(none_as_null=True))
    result: Mapped[ResponseResult | None]
    note: Mapped[str | None]
    scan_format: Mapped[str | None]
    media_ids: Mapped[list[UUID]]
    answered_at: Mapped[datetime]
    server_time: Mapped[datetime]
