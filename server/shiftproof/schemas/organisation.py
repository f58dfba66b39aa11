"""Documents and outbox entries of organisations, regions, sites, members and teams."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import ConfigDict, Field, with_config
from typing_extensions import TypedDict

from shiftproof.domain.enums import Role
from shiftproof.schemas.base import (
    API_CONFIG,
    ApiModel,
    Document,
    Entry,
    IdList,
    Instant,
    Latitude,
    Longitude,
    Name,
    TimeOfDay,
)

RadiusM = Annotated[int, Field(ge=25, le=1000)]


@with_config(API_CONFIG)
class NameChanges(TypedDict, total=False):
    name: Name


class NameEdit(ApiModel):
    action: Literal["edit"]
    changes: NameChanges
    updated_at: Instant


class OrgDocument(Document):
    name: str
    created_at: Instant
    updated_at: Instant


class OrgEntry(Entry):
    collection: Literal["orgs"]
    payload: NameEdit


class RegionDocument(Document):
    name: str
    updated_at: Instant


class RegionCreate(ApiModel):
    action: Literal["create"]
    name: Name
    updated_at: Instant


class RegionEntry(Entry):
    collection: Literal["regions"]
    payload: Annotated[RegionCreate | NameEdit, Field(discriminator="action")] | None


class SiteFields(ApiModel):
    region_id: UUID | None
    name: Name
    lat: Latitude
    lng: Longitude
    radius_m: RadiusM
    timezone: Name
    day_start: TimeOfDay
    supervisor_id: UUID | None
    archived: bool
    updated_at: Instant


class EarlierClock(ApiModel):
    """A time zone and start of day that applied until `replacedAt`."""

    model_config = ConfigDict(frozen=True)

    timezone: str
    day_start: str
    replaced_at: Instant


class SiteDocument(SiteFields, Document):
    clock_history: list[EarlierClock] = Field(description="Oldest first.")
    created_at: Instant


class SiteCreate(SiteFields):
    action: Literal["create"]


@with_config(API_CONFIG)
class SiteChanges(TypedDict, total=False):
    region_id: UUID | None
    name: Name
    lat: Latitude
    lng: Longitude
    radius_m: RadiusM
    timezone: Name
    day_start: TimeOfDay
    supervisor_id: UUID | None
    archived: bool


class SiteEdit(ApiModel):
    action: Literal["edit"]
    changes: SiteChanges
    updated_at: Instant


class SiteEntry(Entry):
    collection: Literal["sites"]
    payload: SiteCreate | SiteEdit = Field(discriminator="action")


class MemberDocument(Document):
    user_id: UUID
    display_name: str
    role: Role
    site_ids: list[UUID]
    active: bool


class TeamFields(ApiModel):
    name: Name
    member_ids: IdList
    updated_at: Instant


class TeamDocument(TeamFields, Document):
    pass


class TeamCreate(TeamFields):
    action: Literal["create"]


@with_config(API_CONFIG)
class TeamChanges(TypedDict, total=False):
    name: Name
    member_ids: IdList


class TeamEdit(ApiModel):
    action: Literal["edit"]
    changes: TeamChanges
    updated_at: Instant


class TeamEntry(Entry):
    collection: Literal["teams"]
    payload: Annotated[TeamCreate | TeamEdit, Field(discriminator="action")] | None
