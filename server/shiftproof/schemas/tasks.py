"""Documents and outbox entries of tasks and comments."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, with_config
from typing_extensions import TypedDict

from shiftproof.domain.enums import TaskPriority, TaskSource, TaskStatus
from shiftproof.schemas.base import (
    API_CONFIG,
    ApiModel,
    Entry,
    Instant,
    LocationFix,
    OptionalParagraph,
    Paragraph,
    SiteStreamDocument,
    Title,
)


class TaskDocument(SiteStreamDocument):
    title: str
    description: str
    source: TaskSource
    source_run_id: UUID | None
    source_item_id: UUID | None
    status: TaskStatus
    status_updated_at: Instant
    priority: TaskPriority
    assignee_id: UUID | None
    created_by: UUID
    created_at: Instant
    due_at: Instant | None
    completed_at: Instant | None
    completed_by: UUID | None
    lat: float | None
    lng: float | None
    updated_at: Instant


class TaskCreate(ApiModel):
    action: Literal["create"]
    title: Title
    description: OptionalParagraph
    source: Literal["manual", "handover"]
    priority: TaskPriority
    assignee_id: UUID | None
    due_at: Instant | None
    created_at: Instant


@with_config(API_CONFIG)
class TaskChanges(TypedDict, total=False):
    title: Title
    description: OptionalParagraph
    priority: TaskPriority
    assignee_id: UUID | None
    due_at: Instant | None


class TaskEdit(ApiModel):
    action: Literal["edit"]
    changes: TaskChanges
    updated_at: Instant


class TaskStatusChange(ApiModel):
    action: Literal["changeStatus"]
    from_status: TaskStatus
    status: TaskStatus
    changed_at: Instant
    is_assignee: bool = Field(
        default=False,
        description="True when the device showed the caller as the assignee. If the server "
        "disagrees, the move has lost a conflict and is superseded instead of forbidden.",
    )
    location_fix: LocationFix | None


class TaskEntry(Entry):
    collection: Literal["tasks"]
    payload: Annotated[TaskCreate | TaskEdit | TaskStatusChange, Field(discriminator="action")]


class CommentFields(ApiModel):
    task_id: UUID
    body: Paragraph
    created_at: Instant


class CommentDocument(CommentFields, SiteStreamDocument):
    author_id: UUID


class CommentCreate(CommentFields):
    action: Literal["create"]


class CommentEntry(Entry):
    collection: Literal["comments"]
    payload: CommentCreate
