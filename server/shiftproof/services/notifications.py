"""A user's notifications, receipts and preferences."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, delete, exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, aliased

from shiftproof.domain.enums import NotificationKind, Role
from shiftproof.models.conditions import create_site_access_condition
from shiftproof.models.handovers import Incident
from shiftproof.models.notifications import MutedKind, Notification
from shiftproof.models.organisation import Membership, Site
from shiftproof.models.tasks import Task
from shiftproof.models.templates import Template
from shiftproof.schemas.notifications import (
    InboxEntry,
    NotificationReceipts,
    PreferenceChanges,
)

MAX_LISTED_COUNT = 100
MAX_SUBJECT_LENGTH = 200


def select_readable_notifications(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Select from the notifications that their recipient may still read, joined to `Site`."""
    return (
        select(*columns)
        .select_from(Notification)
        .join(Site, Site.id == Notification.site_id)
        .join(Membership, create_site_access_condition())
        .where(
            Membership.user_id == Notification.user_id,
            # A demoted supervisor may no longer learn whose time entries were flagged.
            or_(
                Notification.kind != NotificationKind.ENTRY_TO_REVIEW,
                Membership.role != Role.WORKER,
            ),
        )
    )


def create_unmuted_condition() -> ColumnElement[bool]:
    return ~exists().where(
        MutedKind.user_id == Notification.user_id, MutedKind.kind == Notification.kind
    )


def list_user_notifications(session: Session, user_id: UUID) -> list[InboxEntry]:
    """Return the newest notifications, from every organisation."""
    actor = aliased(Membership)
    subject = func.coalesce(Task.title, Template.name, Incident.description)
    # An overdue checklist is named by its template, and opens that day's run.
    opened_doc_id = func.coalesce(Notification.occurrence_id, Notification.doc_id)
    query = select_readable_notifications(
        Notification.id,
        Notification.org_id,
        Notification.site_id,
        Notification.kind,
        opened_doc_id.label("doc_id"),
        Notification.item_count,
        Notification.created_at,
        Notification.seen_at.is_not(None).label("is_seen"),
        Notification.read_at.is_not(None).label("is_read"),
        Site.name.label("site_name"),
        Site.timezone,
        actor.display_name.label("actor_name"),
        func.left(subject, MAX_SUBJECT_LENGTH).label("subject"),
        Notification.shift_start,
        Notification.shift_end,
    )
    # Devices choose ids, so a record of another stream may have the same one.
    for model in (Task, Incident):
        query = query.outerjoin(
            model, and_(model.id == Notification.doc_id, model.site_id == Site.id)
        )
    rows = session.execute(
        query.outerjoin(
            Template, and_(Template.id == Notification.doc_id, Template.org_id == Site.org_id)
        )
        .outerjoin(actor, and_(actor.user_id == Notification.actor_id, actor.org_id == Site.org_id))
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc(), Notification.id)
        .limit(MAX_LISTED_COUNT)
    )
    return [InboxEntry.model_validate(dict(row)) for row in rows.mappings()]


def store_receipts(session: Session, user_id: UUID, receipts: NotificationReceipts) -> None:
    """Ids that are purged or belong to another user are ignored."""
    now = datetime.now(UTC)
    for column, notification_ids in (
        (Notification.seen_at, receipts.seen_ids + receipts.read_ids),
        (Notification.read_at, receipts.read_ids),
    ):
        session.execute(
            update(Notification)
            .where(Notification.user_id == user_id, Notification.id.in_(notification_ids))
            .where(column.is_(None))
            .values({column: now})
        )
    session.commit()


def list_muted_kinds(session: Session, user_id: UUID) -> list[NotificationKind]:
    query = select(MutedKind.kind).where(MutedKind.user_id == user_id).order_by(MutedKind.kind)
    return list(session.scalars(query))


def store_preferences(session: Session, user_id: UUID, changes: PreferenceChanges) -> None:
    if changes.mute:
        rows = [{"user_id": user_id, "kind": kind} for kind in changes.mute]
        session.execute(insert(MutedKind).values(rows).on_conflict_do_nothing())
    session.execute(
        delete(MutedKind).where(MutedKind.user_id == user_id, MutedKind.kind.in_(changes.unmute))
    )
    session.commit()
