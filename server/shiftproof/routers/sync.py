"""The sync protocol's routes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.routers.dependencies import CallerDependency, ClaimsDependency, SessionDependency
from shiftproof.schemas.sync import PullResponse, PushRequest, PushResponse
from shiftproof.services.tenancy import load_caller
from shiftproof.sync.pull import pull_documents
from shiftproof.sync.push import push_entries

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_outbox(
    session: SessionDependency, claims: ClaimsDependency, request: PushRequest
) -> PushResponse:
    if request.user_id != claims.user_id:
        raise ApiError(
            409, ErrorCode.USER_MISMATCH, f"userId {request.user_id} is not the token's user"
        )
    return push_entries(session, load_caller(session, claims, request.org_id), request)


@router.get("/pull")
def pull_stream(
    session: SessionDependency,
    caller: CallerDependency,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
) -> PullResponse:
    return pull_documents(session, caller, site_id)
