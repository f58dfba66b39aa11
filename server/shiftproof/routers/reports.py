"""Routes of the reports. They use POST because hundreds of site ids do not fit in a URL."""

from datetime import UTC, datetime

from fastapi import APIRouter

from shiftproof.routers.dependencies import CallerDependency, SessionDependency
from shiftproof.schemas.reports import (
    FailuresResponse,
    ReadingsRequest,
    ReadingsResponse,
    ReportRequest,
    TrendsResponse,
)
from shiftproof.services.reports.failures import read_failures
from shiftproof.services.reports.readings import read_readings
from shiftproof.services.reports.trends import read_trends

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("/trends")
def get_trends_report(
    session: SessionDependency, caller: CallerDependency, request: ReportRequest
) -> TrendsResponse:
    """Return completion and score for each of up to 92 days."""
    return read_trends(session, caller, request, datetime.now(UTC))


@router.post("/failures")
def get_failures_report(
    session: SessionDependency, caller: CallerDependency, request: ReportRequest
) -> FailuresResponse:
    """Return the 20 items that fail most, and the time that fixes take."""
    return read_failures(session, caller, request)


@router.post("/readings")
def get_readings_report(
    session: SessionDependency, caller: CallerDependency, request: ReadingsRequest
) -> ReadingsResponse:
    """Return a number item's readings by day, and the latest 20 outside their limits."""
    return read_readings(session, caller, request)
