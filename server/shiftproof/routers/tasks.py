"""Reads one task by id, for a link or a notification that names no organisation."""

from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.audit import AuditEvent
from shiftproof.models.handovers import Handover
from shiftproof.models.media import Media
from shiftproof.models.tasks import Comment, Task
from shiftproof.routers.dependencies import ClaimsDependency, SessionDependency
from shiftproof.schemas.sync import DocumentSet
from shiftproof.schemas.task_record import TaskRecordResponse
from shiftproof.schemas.tasks import TaskDocument
from shiftproof.services.tenancy import Caller, load_callers
from shiftproof.sync.documents import encode_response, read_documents

router = APIRouter(prefix="/tasks", tags=["tasks"])


def load_task(session: Session, callers: dict[UUID, Caller], task_id: UUID) -> tuple[Task, Caller]:
    task = session.get(Task, task_id)
    if task is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"task {task_id} does not exist")
    if task.org_id not in callers:
        raise ForbiddenError(f"task {task_id} belongs to another organisation")
    return task, callers[task.org_id]


@router.get("/{task_id}", response_model=TaskDocument)
def get_task(session: SessionDependency, claims: ClaimsDependency, task_id: UUID) -> Response:
    task, caller = load_task(session, load_callers(session, claims), task_id)
    documents = read_documents(session, caller, task.site_id, {Task: [task_id]})
    return Response(documents[Task.collection], media_type="application/json")


@router.get("/{task_id}/record", response_model=TaskRecordResponse)
def get_task_record(
    session: SessionDependency, claims: ClaimsDependency, task_id: UUID
) -> Response:
    task, caller = load_task(session, load_callers(session, claims), task_id)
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
    content = encode_response(TaskRecordResponse(documents=DocumentSet()), documents)
    return Response(content, media_type="application/json")
