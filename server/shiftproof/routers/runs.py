"""Routes that read checklist runs online."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from shiftproof.models.runs import Run
from shiftproof.routers.dependencies import CallerDependency, ClaimsDependency, SessionDependency
from shiftproof.schemas.base import SiteDate
from shiftproof.schemas.run_history import RunHistoryResponse, RunRecordResponse
from shiftproof.services.tenancy import load_caller
from shiftproof.sync.history.runs import read_run_history, read_run_record
from shiftproof.sync.lookups import load_row

router = APIRouter(prefix="/runs", tags=["runs"])


@router.get("", response_model=RunHistoryResponse)
def list_run_history(
    session: SessionDependency,
    caller: CallerDependency,
    site_id: Annotated[UUID, Query(alias="siteId")],
    from_date: Annotated[SiteDate, Query(alias="fromDate")],
    to_date: Annotated[SiteDate, Query(alias="toDate")],
) -> Response:
    """List a site's runs for a period of up to 31 days, both dates included."""
    content = read_run_history(session, caller, site_id, from_date, to_date)
    return Response(content, media_type="application/json")


@router.get("/{run_id}", response_model=RunRecordResponse)
def get_run_record(session: SessionDependency, claims: ClaimsDependency, run_id: UUID) -> Response:
    """Return a run of any site that the user may read, in any of their organisations."""
    run = load_row(session, Run, run_id)
    caller = load_caller(session, claims, run.org_id)
    return Response(read_run_record(session, caller, run), media_type="application/json")
