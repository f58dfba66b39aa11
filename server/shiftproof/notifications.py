"""Turns the events of one transaction into notification rows, in a fixed number of statements.

Inside `write_stream`, call `StreamWriter.notify` instead of `store_notifications`.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from enum import Enum, auto
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import (
    CompoundSelect,
    DateTime,
    Select,
    bindparam,
    or_,
    select,
    union,
)
from sqlalchemy.orm import Session

from shiftproof.bulk_inserts import insert_records
from shiftproof.domain.enums import NotificationKind, Role
from shiftproof.domain.work_sessions import MAX_SHIFT_OFFSET, MAX_WORK_SESSION_DURATION
from shiftproof.models.attendance import Shift, TimeEntry
from shiftproof.models.conditions import (
    create_open_clock_in_condition,
    create_site_access_condition,
)
from shiftproof.models.notifications import Notification
from shiftproof.models.organisation import Membership, Site

MAX_ALERT_AGE = timedelta(hours=24)
MAIL_DELAY = timedelta(minutes=10)

# An event older than MAX_ALERT_AGE is dropped, except these, which ask their recipient to act.
KINDS_KEPT_WHEN_LATE = {
    NotificationKind.TASK_ASSIGNED,
    NotificationKind.CORRECTIVE_TASK_CREATED,
    NotificationKind.SERIOUS_INCIDENT,
}
# One transaction gives a recipient one notification of each of these, however many records changed.
GROUPED_KINDS = {
    NotificationKind.SHIFT_ADDED,
    NotificationKind.SHIFT_CHANGED,
    NotificationKind.SHIFT_CANCELLED,
    NotificationKind.ENTRY_TO_REVIEW,
}
ASSIGNMENT_KINDS = {NotificationKind.TASK_ASSIGNED, NotificationKind.CORRECTIVE_TASK_CREATED}


class Audience(Enum):
    # The site's supervisors, or the admins when it has none but the actor.
    SUPERVISORS = auto()
    # Those who are clocked in at the site, or whose shift there is running or starts soon.
    INCOMING_SHIFT = auto()


@dataclass(frozen=True)
class NotificationEvent:
    kind: NotificationKind
    doc_id: UUID
    # User ids and audiences. None is skipped, so an optional assignee needs no check.
    recipients: Sequence[UUID | Audience | None]
    actor_id: UUID | None
    # On the server's clock.
    occurred_at: datetime
    # A user receives one notification for this id, however often the event is reported.
    occurrence_id: UUID | None = None
    shift_start: datetime | None = None
    shift_end: datetime | None = None


@dataclass(frozen=True)
class SiteMembers:
    """The user ids of those who have access to a site."""

    all_ids: set[UUID]
    supervisor_ids: set[UUID]
    admin_ids: set[UUID]
    incoming_ids: set[UUID]


@cache
def select_site_members() -> Select[UUID, Role, bool, bool]:
    site_id = bindparam("site_id", type_=Site.id.type)
    now = bindparam("now", type_=DateTime(timezone=True))
    incoming_ids: CompoundSelect[UUID | None] = union(
        select(TimeEntry.user_id).where(
            TimeEntry.site_id == site_id,
            TimeEntry.device_time > now - MAX_WORK_SESSION_DURATION,
            create_open_clock_in_condition(),
        ),
        select(Shift.user_id).where(
            Shift.site_id == site_id,
            Shift.scheduled_start.between(now - timedelta(days=1), now + MAX_SHIFT_OFFSET),
            Shift.scheduled_end > now,
            ~Shift.cancelled,
        ),
    )
    is_supervisor = or_(
        Membership.role == Role.SUPERVISOR, Membership.user_id == Site.supervisor_id
    )
    return (
        select(
            Membership.user_id,
            Membership.role,
            is_supervisor.label("is_supervisor"),
            Membership.user_id.in_(incoming_ids).label("is_incoming"),
        )
        .select_from(Membership)
        .join(Site, create_site_access_condition())
        .where(Site.id == site_id)
    )


def load_site_members(session: Session, site_id: UUID, now: datetime) -> SiteMembers:
    rows = session.execute(select_site_members(), {"site_id": site_id, "now": now}).all()
    return SiteMembers(
        all_ids={row.user_id for row in rows},
        supervisor_ids={row.user_id for row in rows if row.is_supervisor},
        admin_ids={row.user_id for row in rows if row.role is Role.ADMIN},
        incoming_ids={row.user_id for row in rows if row.is_incoming},
    )


def resolve_recipients(event: NotificationEvent, members: SiteMembers) -> set[UUID]:
    user_ids = {recipient for recipient in event.recipients if isinstance(recipient, UUID)}
    if Audience.SUPERVISORS in event.recipients:
        user_ids |= (members.supervisor_ids - {event.actor_id}) or members.admin_ids
    if Audience.INCOMING_SHIFT in event.recipients:
        user_ids |= members.incoming_ids
    # Losing a conflict is news to the author, unlike any other result of their own action.
    if event.kind is not NotificationKind.COMPLETION_LOST:
        user_ids -= {event.actor_id}
    return user_ids & members.all_ids


def is_late(event: NotificationEvent, now: datetime) -> bool:
    return now - event.occurred_at > MAX_ALERT_AGE


def describe_group(group: list[NotificationEvent], now: datetime) -> dict[str, object]:
    """Return the columns of the notification that stands for the events of `group`."""
    event = group[-1]
    has_one_actor = all(other.actor_id == event.actor_id for other in group)
    return {
        "id": uuid4(),
        "kind": event.kind,
        "doc_id": event.doc_id,
        "item_count": len({other.doc_id for other in group}),
        "shift_start": event.shift_start,
        "shift_end": event.shift_end,
        "actor_id": event.actor_id if has_one_actor else None,
        "occurrence_id": event.occurrence_id,
        "created_at": now,
        "mail_due_at": now + MAIL_DELAY if event.kind in ASSIGNMENT_KINDS else None,
    }


def store_notifications(
    session: Session, org_id: UUID, site_id: UUID, events: Sequence[NotificationEvent]
) -> None:
    """Add the notifications of one site's `events` to the caller's transaction."""
    now = datetime.now(UTC)
    events = [
        event for event in events if event.kind in KINDS_KEPT_WHEN_LATE or not is_late(event, now)
    ]
    if not events:
        return
    members = load_site_members(session, site_id, now)
    groups: dict[tuple[UUID, NotificationKind, UUID | None], list[NotificationEvent]] = {}
    for event in events:
        doc_id = None if event.kind in GROUPED_KINDS else event.doc_id
        for user_id in resolve_recipients(event, members):
            groups.setdefault((user_id, event.kind, doc_id), []).append(event)
    rows = [
        {"org_id": org_id, "site_id": site_id, "user_id": user_id, **describe_group(group, now)}
        for (user_id, _, _), group in groups.items()
    ]
    insert_records(session, Notification, rows, "ON CONFLICT DO NOTHING")
