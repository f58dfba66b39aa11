"""The sync protocol's routes."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.routers.dependencies import CallerDependency, ClaimsDependency, SessionDependency
from shiftproof.schemas.sync import PullResponse, PushRequest, PushResponse
from shiftproof.services.tenancy import load_caller
from shiftproof.sync.pull import pull_page
from shiftproof.sync.push import push_entries

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push", response_model=PushResponse)
def push_outbox(
    session: SessionDependency, claims: ClaimsDependency, request: PushRequest
) -> Response:
    if request.user_id != claims.user_id:
        raise ApiError(
            409, ErrorCode.USER_MISMATCH, f"userId {request.user_id} is not the token's user"
        )
    caller = load_caller(session, claims, request.org_id)
    return Response(push_entries(session, caller, request), media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_stream(
    session: SessionDependency,
    caller: CallerDependency,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    since: Annotated[str | None, Query(description="The previous page's cursor.")] = None,
) -> Response:
    return Response(pull_page(session, caller, site_id, since), media_type="application/json")
