"""Checklist templates and their immutable versions."""

from datetime import datetime
from functools import cached_property
from uuid import UUID

from sqlalchemy import Integer, UniqueConstraint
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, Schedule
from shiftproof.models.base import (
    Editable,
    JsonObject,
    SyncedRow,
    create_member_foreign_key,
    create_org_stream_constraints,
    create_tenant_foreign_key,
)
from shiftproof.schemas.templates import TemplateItem


class Template(SyncedRow, Editable):
    __tablename__ = "templates"
    __table_args__ = (*create_org_stream_constraints(), UniqueConstraint("org_id", "id"))
    collection = Collection.TEMPLATES

    name: Mapped[str]
    site_ids: Mapped[list[UUID]]
    schedule: Mapped[Schedule]
    due_time: Mapped[str | None]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    active: Mapped[bool]
    # `SchedulePeriod` objects as camelCase JSON, oldest first.
    schedule_history: Mapped[list[JsonObject]]
    current_version_id: Mapped[UUID | None]
    version: Mapped[int]
    created_at: Mapped[datetime]


class TemplateVersion(SyncedRow):
    __tablename__ = "template_versions"
    __table_args__ = (
        *create_org_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        UniqueConstraint("template_id", "number"),
        create_tenant_foreign_key("template_id", "templates"),
        create_member_foreign_key("created_by"),
    )
    collection = Collection.TEMPLATE_VERSIONS

    template_id: Mapped[UUID]
    number: Mapped[int]
    name: Mapped[str]
    # `TemplateItem` objects as camelCase JSON, in display order.
    items: Mapped[list[JsonObject]]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    # The version that the author edited. None for the first.
    base_version_id: Mapped[UUID | None]
    # True when the current version is neither this one nor based on it, directly or indirectly.
    overridden: Mapped[bool] = mapped_column(default=False, server_default="false")

    @cached_property
    def items_by_id(self) -> dict[UUID, TemplateItem]:
        """The parsed items, in display order. A version's items never change, so this is cached."""
        return {item.id: item for item in map(TemplateItem.model_validate, self.items)}
