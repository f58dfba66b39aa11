"""Documents and outbox entries of checklist templates."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from shiftproof.domain.enums import ItemKind, Schedule
from shiftproof.schemas.base import (
    API_CONFIG,
    ApiModel,
    Document,
    Entry,
    IdList,
    Instant,
    Name,
    Paragraph,
    TimeOfDay,
    Title,
)

MAX_ITEM_COUNT = 500

Weekdays = Annotated[
    list[Annotated[int, Field(ge=1, le=7)]],
    Field(min_length=1, max_length=7, description="ISO weekdays: Monday is 1, Sunday is 7."),
]


class TemplateItem(ApiModel):
    """One item of a version. Its index in `items` is its order."""

    id: UUID
    label: Title
    kind: ItemKind
    section: Name | None
    guidance: Paragraph | None
    required: bool
    critical: bool
    safety_critical: bool
    min: float | None
    max: float | None
    unit: Name | None
    expected_code: Paragraph | None


class ScheduleFields(ApiModel):
    site_ids: IdList
    schedule: Schedule
    due_time: TimeOfDay | None
    weekdays: Weekdays
    active: bool


class SchedulePeriod(ScheduleFields):
    """The schedule in force from `effectiveFrom` until the next period."""

    effective_from: Instant


class TemplateDocument(ScheduleFields, Document):
    name: str
    schedule_history: list[SchedulePeriod]
    current_version_id: UUID | None
    version: int
    created_at: Instant
    updated_at: Instant


class TemplateCreate(ScheduleFields):
    action: Literal["create"]
    name: Name
    updated_at: Instant


@with_config(API_CONFIG)
class TemplateChanges(TypedDict, total=False):
    name: Name
    site_ids: IdList
    schedule: Schedule
    due_time: TimeOfDay | None
    weekdays: Weekdays
    active: bool


class TemplateEdit(ApiModel):
    action: Literal["edit"]
    changes: TemplateChanges
    updated_at: Instant


class TemplateEntry(Entry):
    collection: Literal["templates"]
    payload: TemplateCreate | TemplateEdit = Field(discriminator="action")


class TemplateVersionFields(ApiModel):
    template_id: UUID
    name: Name
    items: list[TemplateItem] = Field(min_length=1, max_length=MAX_ITEM_COUNT)
    created_at: Instant


class TemplateVersionDocument(TemplateVersionFields, Document):
    number: int
    created_by: UUID
    overridden: bool = Field(description="True when a concurrent edit was kept instead of it.")


class TemplateVersionCreate(TemplateVersionFields):
    action: Literal["create"]
    base_version_id: UUID | None = Field(
        default=None, description="The version that was edited. The default is the current one."
    )


class TemplateVersionEntry(Entry):
    collection: Literal["templateVersions"]
    payload: TemplateVersionCreate
