"""Takes open tasks and future shifts from members who have lost their site."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import AuditAction
from shiftproof.domain.task_status import FINAL_STATUSES
from shiftproof.jobs.pending_rows import claim_rows
from shiftproof.models.attendance import Shift
from shiftproof.models.departures import PendingUnassignment
from shiftproof.models.tasks import Task
from shiftproof.services.audit import save_audited_changes
from shiftproof.services.tenancy import find_membership, has_site_access
from shiftproof.settings import JobSettings
from shiftproof.streams import StreamWriter, write_stream


def unassign_work(writer: StreamWriter, user_id: UUID, since: datetime) -> None:
    """Unassign the site's unfinished tasks, and its shifts that start after `since`."""
    tasks = select(Task).where(
        Task.site_id == writer.stream_id,
        Task.assignee_id == user_id,
        Task.status.not_in(FINAL_STATUSES),
    )
    for task in writer.session.scalars(tasks).all():
        save_audited_changes(writer, task, {"assignee_id": None}, None, AuditAction.REASSIGNED)
        writer.publish("task.updated", task.id)
    shifts = select(Shift).where(
        Shift.site_id == writer.stream_id,
        Shift.user_id == user_id,
        Shift.scheduled_start > since,
        ~Shift.cancelled,
    )
    for shift in writer.session.scalars(shifts).all():
        save_audited_changes(writer, shift, {"user_id": None}, None)


def unassign_departed_members(session: Session, _settings: JobSettings) -> None:
    for pending in claim_rows(session, select(PendingUnassignment)):
        with write_stream(session, pending.org_id, pending.site_id) as writer:
            membership = find_membership(session, pending.org_id, pending.user_id)
            # A member who has regained the site keeps their work.
            if membership and not has_site_access(membership, pending.site_id):
                unassign_work(writer, pending.user_id, pending.created_at)
        session.delete(pending)
