"""An organisation, its sites and its people."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, Role
from shiftproof.models.base import (
    Editable,
    JsonObject,
    SyncedRow,
    create_member_foreign_key,
    create_org_stream_constraints,
    create_tenant_foreign_key,
)
from shiftproof.schemas.organisation import EarlierClock


class Org(SyncedRow, Editable):
    """`org_id` equals `id`, so the tenant filter applies to this table as to any other."""

    __tablename__ = "orgs"
    __table_args__ = (UniqueConstraint("org_id"),)
    collection = Collection.ORGS

    name: Mapped[str]
    created_at: Mapped[datetime]


class Region(SyncedRow, Editable):
    __tablename__ = "regions"
    __table_args__ = (*create_org_stream_constraints(), UniqueConstraint("org_id", "id"))
    collection = Collection.REGIONS

    name: Mapped[str]


class Site(SyncedRow, Editable):
    __tablename__ = "sites"
    __table_args__ = (
        *create_org_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("region_id", "regions"),
        create_member_foreign_key("supervisor_id"),
    )
    collection = Collection.SITES

    region_id: Mapped[UUID | None]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    timezone: Mapped[str]
    day_start: Mapped[str]
    # `EarlierClock` objects as camelCase JSON, oldest first.
    clock_history: Mapped[list[JsonObject]] = mapped_column(default=list, server_default="[]")
    supervisor_id: Mapped[UUID | None]
    archived: Mapped[bool]
    created_at: Mapped[datetime]

    @property
    def earlier_clocks(self) -> list[EarlierClock]:
        return [EarlierClock.model_validate(clock) for clock in self.clock_history]


class Membership(SyncedRow):
    """A removed member keeps the row, inactive, so that their records keep their author."""

    __tablename__ = "memberships"
    __table_args__ = (*create_org_stream_constraints(), UniqueConstraint("org_id", "user_id"))
    collection = Collection.MEMBERS

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    site_ids: Mapped[list[UUID]]
    active: Mapped[bool]
    # Incremented when role, site_ids or active changes. A cursor with another value is reset.
    access_version: Mapped[int] = mapped_column(default=0)


class Team(SyncedRow, Editable):
    __tablename__ = "teams"
    __table_args__ = create_org_stream_constraints()
    collection = Collection.TEAMS

    name: Mapped[str]
    # User ids. A membership's teamIds are derived from this column.
    member_ids: Mapped[list[UUID]]
