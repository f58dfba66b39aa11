"""Reads one task by id, for a link or a notification that names no organisation."""

from uuid import UUID

from fastapi import APIRouter, Response

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.tasks import Task
from shiftproof.routers.dependencies import ClaimsDependency, SessionDependency
from shiftproof.schemas.tasks import TaskDocument
from shiftproof.services.tenancy import load_callers
from shiftproof.sync.documents import read_documents

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("/{task_id}", response_model=TaskDocument)
def get_task(session: SessionDependency, claims: ClaimsDependency, task_id: UUID) -> Response:
    callers = load_callers(session, claims)
    task = session.get(Task, task_id)
    if task is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"task {task_id} does not exist")
    if task.org_id not in callers:
        raise ForbiddenError(f"task {task_id} belongs to another organisation")
    documents = read_documents(session, callers[task.org_id], task.site_id, {Task: [task_id]})
    return Response(documents[Task.collection], media_type="application/json")
