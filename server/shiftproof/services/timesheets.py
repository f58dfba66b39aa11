"""Hours per person and day, for a period."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.clock_history import get_time_zone_at
from shiftproof.domain.periods import validate_period
from shiftproof.domain.site_time import MIDNIGHT, get_site_date, get_site_instant
from shiftproof.domain.timesheets import CountedTime, calculate_counted_times
from shiftproof.domain.work_sessions import WorkSession
from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Membership, Site
from shiftproof.schemas.timesheets import (
    PersonHoursResponse,
    PersonTotal,
    TimesheetResponse,
    TimesheetSession,
    WorkSessionRecord,
)
from shiftproof.services.tenancy import Caller
from shiftproof.services.work_sessions import list_work_sessions

MAX_PERIOD_DAY_COUNT = 35


@dataclass(frozen=True)
class TimesheetFilter:
    from_date: date
    to_date: date
    # None selects every site at which the caller may read the hours.
    site_id: UUID | None


@dataclass(frozen=True)
class TimesheetLine:
    work_session: WorkSession
    site: Site
    # The site's time zone at the clock-in.
    time_zone: str
    site_date: date
    counted_time: CountedTime


@dataclass(frozen=True)
class Timesheet:
    # By the person's name, each with their lines earliest first.
    lines_by_user_id: dict[UUID, list[TimesheetLine]]
    display_names: dict[UUID, str]


def filter_readable_sites(
    caller: Caller, org_sites: Sequence[Site], site_id: UUID | None, user_id: UUID | None
) -> dict[UUID, Site]:
    """Members read their own hours also at a site that they have since lost."""
    is_own = user_id == caller.user_id
    if not is_own:
        caller.require_manager()
    sites = {site.id: site for site in org_sites if is_own or caller.can_access_site(site.id)}
    if site_id is None:
        return sites
    if site_id not in sites:
        raise ForbiddenError(f"site_id {site_id} is not one of the caller's sites")
    return {site_id: sites[site_id]}


def load_timesheet(
    session: Session, caller: Caller, timesheet_filter: TimesheetFilter, user_id: UUID | None = None
) -> Timesheet:
    from_date, to_date = timesheet_filter.from_date, timesheet_filter.to_date
    validate_period(from_date, to_date, MAX_PERIOD_DAY_COUNT)
    org_sites = session.scalars(select(Site).where(Site.org_id == caller.org_id)).all()
    sites = filter_readable_sites(caller, org_sites, timesheet_filter.site_id, user_id)
    members = session.scalars(select(Membership).where(Membership.org_id == caller.org_id)).all()
    display_names = {member.user_id: member.display_name for member in members}
    if user_id and user_id not in display_names:
        raise ForbiddenError(f"user_id {user_id} is not in org_id {caller.org_id}")

    # A day's margin on each side covers every time zone.
    start = get_site_instant(from_date - timedelta(days=1), MIDNIGHT, "UTC")
    end = get_site_instant(to_date + timedelta(days=2), MIDNIGHT, "UTC")
    work_sessions = list_work_sessions(
        session, list(sites), start, end, [user_id] if user_id else None
    )
    # Overlaps with other sites count too, so that the sites' timesheets add up to the whole.
    other_site_ids = [site.id for site in org_sites if site.id not in sites]
    user_ids = list({work_session.clock_in.user_id for work_session in work_sessions})
    other_sessions = list_work_sessions(session, other_site_ids, start, end, user_ids)
    counted_times = calculate_counted_times([*work_sessions, *other_sessions])

    lines: defaultdict[UUID, list[TimesheetLine]] = defaultdict(list)
    for work_session in work_sessions:
        clock_in = work_session.clock_in
        site = sites[clock_in.site_id]
        time_zone = get_time_zone_at(site, clock_in.device_time)
        site_date = get_site_date(work_session.start, time_zone)
        if from_date <= site_date <= to_date:
            lines[clock_in.user_id].append(
                TimesheetLine(work_session, site, time_zone, site_date, counted_times[clock_in.id])
            )
    sorted_ids = sorted(lines, key=lambda line_user_id: display_names[line_user_id].casefold())
    return Timesheet({sorted_id: lines[sorted_id] for sorted_id in sorted_ids}, display_names)


def calculate_total(user_id: UUID, lines: Sequence[TimesheetLine]) -> PersonTotal:
    return PersonTotal(
        user_id=user_id,
        worked_minutes=sum(line.counted_time.worked_minutes for line in lines),
        day_count=len({line.site_date for line in lines if not line.work_session.is_cancelled}),
        open_count=sum(line.work_session.end is None for line in lines),
        corrected_count=sum(line.work_session.correction is not None for line in lines),
        needs_review_count=sum(line.work_session.needs_review for line in lines),
    )


def describe_line(line: TimesheetLine) -> TimesheetSession:
    return TimesheetSession(
        **dict(WorkSessionRecord.model_validate(line.work_session)),
        site_date=line.site_date,
        worked_minutes=line.counted_time.worked_minutes,
        overlap_minutes=line.counted_time.overlap_minutes,
    )


def describe_timesheet(timesheet: Timesheet) -> TimesheetResponse:
    return TimesheetResponse(
        people=[
            calculate_total(user_id, lines) for user_id, lines in timesheet.lines_by_user_id.items()
        ]
    )


def describe_person_hours(timesheet: Timesheet, user_id: UUID) -> PersonHoursResponse:
    lines = timesheet.lines_by_user_id.get(user_id, [])
    return PersonHoursResponse(
        total=calculate_total(user_id, lines), work_sessions=[describe_line(line) for line in lines]
    )
