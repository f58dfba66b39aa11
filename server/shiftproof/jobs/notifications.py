"""Delivers notifications, and purges the old ones."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from shiftproof.models.notifications import Notification
from shiftproof.services.notifications import (
    create_unmuted_condition,
    select_readable_notifications,
)
from shiftproof.services.push_gateway import PushGateway, PushMessage, SocketGateway
from shiftproof.services.push_tokens import load_push_tokens
from shiftproof.settings import JobSettings

DELIVERY_BATCH_SIZE = 500
NOTIFICATION_RETENTION = timedelta(days=30)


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
        select_readable_notifications(Notification).where(is_claimed, create_unmuted_condition())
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


def purge_notifications(session: Session, _settings: JobSettings) -> None:
    cutoff = datetime.now(UTC) - NOTIFICATION_RETENTION
    session.execute(delete(Notification).where(Notification.created_at < cutoff))
    session.commit()
