"""Maintenance of the PostgreSQL broker's tables, which Kombu creates and owns."""

from typing import Any

from celery import Celery
from sqlalchemy import func, select, text
from sqlalchemy.orm import Session

from shiftproof.settings import JobSettings

BROKER_SETUP_LOCK_NAME = "shiftproof.broker_setup"


def create_broker_tables(session: Session, celery: Celery) -> None:
    """Kombu creates them on first use, which fails when two processes start together."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtext(BROKER_SETUP_LOCK_NAME))))
    with celery.connection_for_write() as connection:
        channel: Any = connection.default_channel
        channel.queue_declare(celery.conf.task_default_queue)
        # Closing a channel leaves its transaction open.
        channel.session.close()
    session.commit()


def purge_broker_messages(session: Session, settings: JobSettings) -> None:
    """Kombu marks a consumed message invisible and never deletes it."""
    if settings.celery_broker_url is None:
        session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
        session.commit()
