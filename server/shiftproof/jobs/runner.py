"""Runs one job in a worker thread."""

import logging
from secrets import token_hex

from sqlalchemy.orm import Session, sessionmaker

from shiftproof.database import is_outage
from shiftproof.jobs.schedule import Job
from shiftproof.logs import current_request_id
from shiftproof.settings import JobSettings

logger = logging.getLogger(__name__)


def run_job(job: Job, session_factory: sessionmaker[Session], settings: JobSettings) -> None:
    """Skip the run if this process is running `job`, so that a slow job occupies one thread.

    A failure is logged here, because Celery's record of it would quote the exception's message.
    """
    if not job.lock.acquire(blocking=False):
        return
    request_id_token = current_request_id.set(token_hex(16))
    extra = {"fields": {"job": job.run.__name__}}
    try:
        with session_factory() as session:
            job.run(session, settings)
    except Exception as error:
        if is_outage(error):
            logger.warning("database unavailable", extra=extra)
        else:
            logger.exception("job failed", extra=extra)
    finally:
        current_request_id.reset(request_id_token)
        job.lock.release()
