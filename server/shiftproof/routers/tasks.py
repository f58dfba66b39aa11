"""Reads one task by id, for a link or a notification that names no organisation."""

from uuid import UUID

from fastapi import APIRouter, Response

from shiftproof.routers.dependencies import ClaimsDependency, SessionDependency
from shiftproof.schemas.task_record import TaskRecordResponse
from shiftproof.schemas.tasks import TaskDocument
from shiftproof.sync.history.tasks import read_task, read_task_record

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("/{task_id}", response_model=TaskDocument)
def get_task(session: SessionDependency, claims: ClaimsDependency, task_id: UUID) -> Response:
    return Response(read_task(session, claims, task_id), media_type="application/json")


@router.get("/{task_id}/record", response_model=TaskRecordResponse)
def get_task_record(
    session: SessionDependency, claims: ClaimsDependency, task_id: UUID
) -> Response:
    return Response(read_task_record(session, claims, task_id), media_type="application/json")
