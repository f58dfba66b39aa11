"""Delivers notifications, mails the urgent assignments that nobody saw, and purges old rows."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shiftproof.domain.enums import TaskPriority, TaskStatus
from shiftproof.jobs.pending_rows import claim_rows
from shiftproof.models.accounts import User
from shiftproof.models.notifications import Notification
from shiftproof.models.organisation import Site
from shiftproof.models.tasks import Task
from shiftproof.services.mail import queue_mail
from shiftproof.services.notifications import create_unmuted_condition, select_readable
from shiftproof.services.push_gateway import PushGateway, PushMessage, SocketGateway
from shiftproof.services.push_tokens import load_push_tokens
from shiftproof.settings import JobSettings

DELIVERY_BATCH_SIZE = 500
MAIL_LIFETIME = timedelta(hours=24)
RETENTION = timedelta(days=30)


def deliver_batch(session: Session, gateway: PushGateway) -> int:
    """Return the number of rows claimed. They stay pending unless the commit is reached."""
    notification_ids = session.scalars(
        select(Notification.id)
        .where(Notification.delivered_at.is_(None))
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    if not notification_ids:
        return 0
    is_claimed = Notification.id.in_(notification_ids)
    notifications = session.scalars(
        select_readable(Notification).where(is_claimed, create_unmuted_condition())
    ).all()
    push_tokens = load_push_tokens(session, {row.user_id for row in notifications})
    gateway.send(
        [
            PushMessage(row.id, row.user_id, push_tokens[row.user_id], row.org_id, row.site_id)
            for row in notifications
        ]
    )
    session.execute(update(Notification).where(is_claimed).values(delivered_at=datetime.now(UTC)))
    session.commit()
    return len(notification_ids)


def deliver_notifications(session: Session, _settings: JobSettings) -> None:
    while deliver_batch(session, SocketGateway(session)) == DELIVERY_BATCH_SIZE:
        pass


def compose_assignment_body(task: Task, site: Site) -> str:
    lines = [f"A {task.priority} priority task at {site.name} is assigned to you:", "", task.title]
    if task.due_at:
        lines.append(f"Due {task.due_at.astimezone(ZoneInfo(site.timezone)):%a %d %b at %H:%M}")
    lines += [
        "",
        "Open Shiftproof to see it. You are getting this email because your phone has not",
        "shown the notification. You can switch these off under Profile, Notifications.",
    ]
    return "\n".join(lines)


def queue_assignment_mail(session: Session, notification: Notification, now: datetime) -> None:
    """Queue the mail if the task is urgent, not started, and still the recipient's."""
    row = session.execute(
        select_readable(Task, Site, User.email)
        .join(Task, Task.id == Notification.doc_id)
        .join(User, User.id == Notification.user_id)
        .where(
            Notification.id == notification.id,
            Notification.seen_at.is_(None),
            create_unmuted_condition(),
            Task.assignee_id == User.id,
            Task.status == TaskStatus.OPEN,
            Task.priority.in_([TaskPriority.HIGH, TaskPriority.CRITICAL]),
            User.email.is_not(None),
        )
    ).one_or_none()
    if row:
        task, site, email = row
        queue_mail(
            session,
            recipient=email,
            subject=f"A {task.priority} priority task is waiting for you in Shiftproof",
            body=compose_assignment_body(task, site),
            expires_at=now + MAIL_LIFETIME,
        )


def mail_unseen_assignments(session: Session, _settings: JobSettings) -> None:
    now = datetime.now(UTC)
    for notification in claim_rows(
        session, select(Notification).where(Notification.mail_due_at <= now)
    ):
        queue_assignment_mail(session, notification, now)
        notification.mail_due_at = None


def purge_notifications(session: Session, _settings: JobSettings) -> None:
    cutoff = datetime.now(UTC) - RETENTION
    session.execute(delete(Notification).where(Notification.created_at < cutoff))
    session.commit()
