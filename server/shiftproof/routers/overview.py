"""Routes of the overview across a manager's sites."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shiftproof.routers.dependencies import CallerDependency, SessionDependency
from shiftproof.schemas.overview import Figure, OverviewRecordsResponse, OverviewResponse
from shiftproof.services.overview.summary import read_overview, read_overview_records

router = APIRouter(prefix="/overview", tags=["overview"])


@router.get("")
def get_overview(session: SessionDependency, caller: CallerDependency) -> OverviewResponse:
    """Return the figures of each of the caller's sites, on that site's current date."""
    return read_overview(session, caller, datetime.now(UTC))


@router.get("/records")
def list_overview_records(
    session: SessionDependency,
    caller: CallerDependency,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    figure: Figure | None = None,
) -> OverviewRecordsResponse:
    """List up to 1,000 records behind one figure or all, at one site or all."""
    return read_overview_records(session, caller, site_id, figure, datetime.now(UTC))
