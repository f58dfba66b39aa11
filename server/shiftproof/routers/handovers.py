"""Routes that read handovers and incidents online."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from shiftproof.models.handovers import Handover, Incident
from shiftproof.routers.dependencies import CallerDependency, ClaimsDependency, SessionDependency
from shiftproof.schemas.handover_history import (
    HandoverRecordResponse,
    HistoryPageResponse,
    IncidentRecordResponse,
)
from shiftproof.sync.history.handovers import (
    read_handover_record,
    read_history_page,
    read_incident_record,
)

router = APIRouter(tags=["handovers"])

SiteId = Annotated[UUID, Query(alias="siteId")]
Offset = Annotated[int, Query(ge=0, le=1_000_000)]


@router.get("/handovers", response_model=HistoryPageResponse)
def list_older_handovers(
    session: SessionDependency, caller: CallerDependency, site_id: SiteId, offset: Offset = 0
) -> Response:
    """List a site's handovers that are more than 30 days old."""
    content = read_history_page(session, caller, Handover, site_id, offset)
    return Response(content, media_type="application/json")


@router.get("/handovers/{handover_id}", response_model=HandoverRecordResponse)
def get_handover_record(
    session: SessionDependency, claims: ClaimsDependency, handover_id: UUID
) -> Response:
    content = read_handover_record(session, claims, handover_id)
    return Response(content, media_type="application/json")


@router.get("/incidents", response_model=HistoryPageResponse)
def list_older_incidents(
    session: SessionDependency, caller: CallerDependency, site_id: SiteId, offset: Offset = 0
) -> Response:
    """List a site's incidents that were reported more than 30 days ago."""
    content = read_history_page(session, caller, Incident, site_id, offset)
    return Response(content, media_type="application/json")


@router.get("/incidents/{incident_id}", response_model=IncidentRecordResponse)
def get_incident_record(
    session: SessionDependency, claims: ClaimsDependency, incident_id: UUID
) -> Response:
    content = read_incident_record(session, claims, incident_id)
    return Response(content, media_type="application/json")
