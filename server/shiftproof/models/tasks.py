"""Tasks and their comments."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, TaskPriority, TaskSource, TaskStatus
from shiftproof.models.base import (
    Editable,
    SiteRow,
    create_member_foreign_key,
    create_site_stream_constraints,
    create_tenant_foreign_key,
)


class Task(SiteRow, Editable):
    __tablename__ = "tasks"
    __table_args__ = (
        *create_site_stream_constraints(),
        UniqueConstraint("org_id", "id"),
        create_tenant_foreign_key("source_run_id", "runs"),
        create_member_foreign_key("assignee_id"),
        create_member_foreign_key("created_by"),
        create_member_foreign_key("completed_by"),
        Index(None, "site_id", "status"),
    )
    collection = Collection.TASKS

    title: Mapped[str]
    description: Mapped[str]
    source: Mapped[TaskSource]
    source_run_id: Mapped[UUID | None] = mapped_column(index=True)
    source_item_id: Mapped[UUID | None]
    status: Mapped[TaskStatus]
    status_updated_at: Mapped[datetime]
    priority: Mapped[TaskPriority]
    assignee_id: Mapped[UUID | None]
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    due_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    completed_by: Mapped[UUID | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class Comment(SiteRow):
    __tablename__ = "comments"
    __table_args__ = (
        *create_site_stream_constraints(),
        create_tenant_foreign_key("task_id", "tasks"),
        create_member_foreign_key("author_id"),
    )
    collection = Collection.COMMENTS

    task_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID]
    body: Mapped[str]
    created_at: Mapped[datetime]
