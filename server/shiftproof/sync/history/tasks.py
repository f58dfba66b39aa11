"""Reads a task that a device does not hold, through the pull's read filters."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ForbiddenError
from shiftproof.models.audit import AuditEvent
from shiftproof.models.handovers import Handover
from shiftproof.models.media import Media
from shiftproof.models.tasks import Comment, Task
from shiftproof.schemas.sync import DocumentSet
from shiftproof.schemas.task_record import TaskRecordResponse
from shiftproof.services.tenancy import Caller, load_callers
from shiftproof.services.tokens import TokenClaims
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.lookups import load_row


def load_task(session: Session, claims: TokenClaims, task_id: UUID) -> tuple[Task, Caller]:
    """Return the task, and the caller's membership of its organisation."""
    callers = load_callers(session, claims)
    task = load_row(session, Task, task_id)
    if task.org_id not in callers:
        raise ForbiddenError(f"task {task_id} belongs to another organisation")
    return task, callers[task.org_id]


def read_task(session: Session, claims: TokenClaims, task_id: UUID) -> str:
    """Return a `TaskDocument` as JSON."""
    task, caller = load_task(session, claims, task_id)
    return read_documents(session, caller, task.site_id, {Task: [task_id]})[Task.collection]


def read_task_record(session: Session, claims: TokenClaims, task_id: UUID) -> bytes:
    """Return a `TaskRecordResponse` as JSON."""
    task, caller = load_task(session, claims, task_id)
    handover_ids = select(Handover.id).where(
        Handover.site_id == task.site_id, Handover.carried_task_ids.contains([task_id])
    )
    documents = read_documents(
        session,
        caller,
        task.site_id,
        {
            Task: [task_id],
            Comment: session.scalars(select(Comment.id).where(Comment.task_id == task_id)),
            Media: session.scalars(select(Media.id).where(Media.parent_id == task_id)),
            AuditEvent: session.scalars(select(AuditEvent.id).where(AuditEvent.doc_id == task_id)),
            Handover: session.scalars(handover_ids),
        },
    )
    return encode_response(TaskRecordResponse(documents=DocumentSet()), documents)
