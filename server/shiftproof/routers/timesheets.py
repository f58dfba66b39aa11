"""Routes that read hours and the review queue. Reviews themselves are written by a push."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from shiftproof.routers.dependencies import CallerDependency, SessionDependency
from shiftproof.schemas.base import SiteDate
from shiftproof.schemas.review_queue import ReviewQueueResponse
from shiftproof.schemas.timesheets import PersonHoursResponse, TimesheetResponse
from shiftproof.services.review_queue import read_review_queue
from shiftproof.services.timesheet_csv import encode_timesheet_csv
from shiftproof.services.timesheets import (
    TimesheetFilter,
    describe_person_hours,
    describe_timesheet,
    load_timesheet,
)

router = APIRouter(tags=["timesheets"])

OptionalSiteId = Annotated[UUID | None, Query(alias="siteId")]


def get_timesheet_filter(
    from_date: Annotated[SiteDate, Query(alias="fromDate")],
    to_date: Annotated[SiteDate, Query(alias="toDate")],
    site_id: OptionalSiteId = None,
) -> TimesheetFilter:
    return TimesheetFilter(from_date, to_date, site_id)


FilterDependency = Annotated[TimesheetFilter, Depends(get_timesheet_filter)]


@router.get("/timesheets")
def get_timesheet(
    session: SessionDependency, caller: CallerDependency, timesheet_filter: FilterDependency
) -> TimesheetResponse:
    """Return each person's total for a period of up to 35 days, both dates included."""
    return describe_timesheet(load_timesheet(session, caller, timesheet_filter))


@router.get(
    "/timesheets/csv", response_class=Response, responses={200: {"content": {"text/csv": {}}}}
)
def get_timesheet_csv(
    session: SessionDependency, caller: CallerDependency, timesheet_filter: FilterDependency
) -> Response:
    """Return the timesheet with one row per work session."""
    content = encode_timesheet_csv(load_timesheet(session, caller, timesheet_filter))
    return Response(content, media_type="text/csv")


@router.get("/timesheets/people/{user_id}")
def get_person_hours(
    session: SessionDependency,
    caller: CallerDependency,
    timesheet_filter: FilterDependency,
    user_id: UUID,
) -> PersonHoursResponse:
    """Return one person's work sessions. A worker may read only their own."""
    timesheet = load_timesheet(session, caller, timesheet_filter, user_id)
    return describe_person_hours(timesheet, user_id)


@router.get("/review-queue")
def get_review_queue(
    session: SessionDependency, caller: CallerDependency, site_id: OptionalSiteId = None
) -> ReviewQueueResponse:
    """Return what waits for review at one of the caller's sites, or at all of them."""
    return read_review_queue(session, caller, site_id, datetime.now(UTC))
