"""The periodic jobs.

A broker can lose a message, so a message carries no work: a service writes a pending row, and a
job here polls for it. Every job is safe to run twice and on several workers at once.
"""

from collections.abc import Callable
from dataclasses import dataclass, field
from threading import Lock

from sqlalchemy.orm import Session

from shiftproof.jobs.assignment_mail import mail_unseen_assignments
from shiftproof.jobs.broker import purge_broker_messages
from shiftproof.jobs.credentials import purge_ended_auth_sessions, purge_expired_credentials
from shiftproof.jobs.deletions import delete_due_accounts
from shiftproof.jobs.inspection_packs import build_queued_packs, purge_expired_packs
from shiftproof.jobs.mail import send_pending_mail
from shiftproof.jobs.media_files import purge_removed_media_files
from shiftproof.jobs.missed_clock_outs import flag_missed_clock_outs
from shiftproof.jobs.notifications import deliver_notifications, purge_notifications
from shiftproof.jobs.overdue_checklists import report_overdue_checklists
from shiftproof.jobs.unassignments import unassign_departed_members
from shiftproof.settings import JobSettings


@dataclass(frozen=True)
class Job:
    run: Callable[[Session, JobSettings], None]
    interval_seconds: float
    # Held while this process runs the job.
    lock: Lock = field(default_factory=Lock)


def list_jobs(settings: JobSettings) -> list[Job]:
    return [
        Job(send_pending_mail, settings.job_poll_interval_seconds),
        Job(purge_broker_messages, 60),
        Job(purge_expired_credentials, 300),
        Job(purge_ended_auth_sessions, 3600),
        Job(build_queued_packs, settings.job_poll_interval_seconds),
        Job(purge_expired_packs, 600),
        Job(deliver_notifications, settings.job_poll_interval_seconds),
        Job(mail_unseen_assignments, 30),
        Job(report_overdue_checklists, 60),
        Job(flag_missed_clock_outs, settings.missed_clock_out_interval_seconds),
        Job(delete_due_accounts, 60),
        Job(unassign_departed_members, settings.job_poll_interval_seconds),
        Job(purge_notifications, 3600),
        Job(purge_removed_media_files, 3600),
    ]
