"""The broker's configuration and recovery, and the tables that Kombu owns in PostgreSQL."""

from typing import Any

from celery import Celery
from celery.beat import Scheduler, SchedulingError
from kombu.transport.sqlalchemy import Transport
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError, PendingRollbackError
from sqlalchemy.orm import Session

from shiftproof.database import CONNECTION_TIMEOUTS, acquire_transaction_lock
from shiftproof.settings import JobSettings

BROKER_SETUP_LOCK_NAME = "shiftproof.broker_setup"


class PostgresTransport(Transport):
    """Kombu commits after a failed read, and the resulting error would stop the worker."""

    # The stubs declare the tuple with the type of its one default member.
    connection_errors = (OperationalError, PendingRollbackError)  # type: ignore[assignment]


class ReconnectingScheduler(Scheduler):
    """After a publish exhausts its retries, Celery's scheduler keeps the dead channel for ever."""

    def apply_async(self, *arguments: Any, **options: Any) -> Any:
        try:
            return super().apply_async(*arguments, **options)
        except SchedulingError:
            # The next tick opens a new connection.
            self.close()
            raise


def get_broker_options(settings: JobSettings) -> dict[str, Any]:
    if settings.celery_broker_url:
        return {"broker_url": settings.celery_broker_url}
    # Kombu would take the part of the scheme before a "+" for the transport's name.
    broker_url = make_url(settings.database_url).set(drivername="postgresql")
    return {
        "broker_url": broker_url.render_as_string(hide_password=False),
        "broker_transport": f"{__name__}:{PostgresTransport.__name__}",
        "broker_transport_options": {"pool_pre_ping": True, "connect_args": CONNECTION_TIMEOUTS},
    }


def create_broker_tables(session: Session, celery: Celery) -> None:
    """Kombu creates them on first use, which fails when two processes start together."""
    acquire_transaction_lock(session, BROKER_SETUP_LOCK_NAME)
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
