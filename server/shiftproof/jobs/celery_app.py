"""The Celery application.

Run `celery --app shiftproof.jobs.celery_app worker` any number of times, and `beat` once.
"""

from celery import Celery

from shiftproof.database import create_session_factory
from shiftproof.jobs.broker import create_broker_tables
from shiftproof.jobs.schedule import Job, list_jobs
from shiftproof.settings import JobSettings

# A worker that was stopped discards the polls that were queued meanwhile.
MESSAGE_LIFETIME_SECONDS = 60

settings = JobSettings()
session_factory = create_session_factory(settings.database_url)

app = Celery("shiftproof", broker=settings.celery_broker_url or f"sqla+{settings.database_url}")
app.conf.update(
    # The in-memory scheduler needs no state file.
    beat_scheduler="celery.beat:Scheduler",
    task_ignore_result=True,
    worker_enable_remote_control=False,
    # Forked processes would share the connections that this module opens.
    worker_pool="threads",
    # An inspection pack occupies one thread, so the default of one per core is too few on one core.
    worker_concurrency=4,
)


def register_job(job: Job) -> None:
    @app.task(name=job.run.__name__)
    def run_job() -> None:
        with session_factory() as session:
            job.run(session, settings)

    app.add_periodic_task(
        job.interval_seconds, run_job.s(), name=run_job.name, expires=MESSAGE_LIFETIME_SECONDS
    )


for scheduled_job in list_jobs(settings):
    register_job(scheduled_job)

if settings.celery_broker_url is None:
    with session_factory() as setup_session:
        create_broker_tables(setup_session, app)
