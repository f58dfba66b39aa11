"""The Celery application.

Run `celery --app shiftproof.jobs.celery_app worker` any number of times, and `beat` once.
"""

from typing import Any

from celery import Celery
from celery.signals import setup_logging

from shiftproof.database import create_session_factory
from shiftproof.jobs.broker import create_broker_tables, get_broker_options
from shiftproof.jobs.runner import run_job
from shiftproof.jobs.schedule import Job, list_jobs
from shiftproof.logs import configure_logging
from shiftproof.settings import JobSettings

# A worker that was stopped discards the polls that were queued meanwhile.
MESSAGE_LIFETIME_SECONDS = 60

settings = JobSettings()
configure_logging(settings.log_level)
session_factory = create_session_factory(settings.database_url)
jobs = list_jobs(settings)

app = Celery("shiftproof")
app.conf.update(
    **get_broker_options(settings),
    # An outage of any length is waited out.
    broker_connection_max_retries=None,
    # The in-memory scheduler needs no state file.
    beat_scheduler="shiftproof.jobs.broker:ReconnectingScheduler",
    task_ignore_result=True,
    # Affects no job here. Without it, Celery warns at every attempt to reconnect.
    worker_cancel_long_running_tasks_on_connection_loss=True,
    worker_enable_remote_control=False,
    # Forked processes would share the connections that this module opens.
    worker_pool="threads",
    # A job occupies at most one thread, so no backlog can delay another job.
    worker_concurrency=len(jobs),
)


@setup_logging.connect
def keep_logging_configuration(**_arguments: Any) -> None:
    """Celery replaces the root handler unless this signal has a receiver."""


def register_job(job: Job) -> None:
    @app.task(name=job.run.__name__)
    def run_task() -> None:
        run_job(job, session_factory, settings)

    app.add_periodic_task(
        job.interval_seconds, run_task.s(), name=run_task.name, expires=MESSAGE_LIFETIME_SECONDS
    )


for scheduled_job in jobs:
    register_job(scheduled_job)

if settings.celery_broker_url is None:
    with session_factory() as setup_session:
        create_broker_tables(setup_session, app)
