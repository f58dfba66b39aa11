"""Mails the urgent assignments that no device has shown."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import TaskPriority, TaskStatus
from shiftproof.jobs.pending_rows import claim_rows
from shiftproof.models.accounts import User
from shiftproof.models.notifications import Notification
from shiftproof.models.organisation import Site
from shiftproof.models.tasks import Task
from shiftproof.services.mail import queue_mail
from shiftproof.services.notifications import (
    create_unmuted_condition,
    select_readable_notifications,
)
from shiftproof.settings import JobSettings

MAIL_LIFETIME = timedelta(hours=24)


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
        select_readable_notifications(Task, Site, User.email)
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
