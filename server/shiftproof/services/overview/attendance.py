"""Who is on shift, late or absent."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.attendance import (
    Punctuality,
    find_first_work_session,
    get_punctuality,
    is_on_shift,
)
from shiftproof.domain.site_time import get_site_date, get_site_instant
from shiftproof.domain.work_sessions import MAX_CLOCK_SKEW, MAX_WORK_SESSION_DURATION, WorkSession
from shiftproof.models.attendance import Shift
from shiftproof.models.organisation import Site
from shiftproof.schemas.overview import AttendanceFigure, AttendanceRecord
from shiftproof.services.work_sessions import list_work_sessions

# Bounds the index scan: a site's day, plus a shift of up to a day that runs into it.
SHIFT_LOOKBACK = timedelta(hours=49)


@dataclass(frozen=True)
class Attendance:
    figure: AttendanceFigure
    id: UUID
    site_id: UUID
    user_id: UUID
    shift: Shift | None
    work_session: WorkSession | None


def get_day_start(site: Site, now: datetime) -> datetime:
    site_date = get_site_date(now, site.timezone, site.day_start)
    return get_site_instant(site_date, site.day_start, site.timezone)


def load_started_shifts(session: Session, sites: Sequence[Site], now: datetime) -> list[Shift]:
    """Return the shifts that began on their site's current date, or earlier and still run."""
    day_starts = {site.id: get_day_start(site, now) for site in sites}
    shifts = session.scalars(
        select(Shift)
        .where(
            Shift.site_id.in_(day_starts),
            Shift.scheduled_start.between(now - SHIFT_LOOKBACK, now),
            Shift.scheduled_end > min(day_starts.values(), default=now),
            ~Shift.cancelled,
        )
        .order_by(Shift.scheduled_start, Shift.id)
    )
    return [
        shift
        for shift in shifts
        if shift.scheduled_start >= day_starts[shift.site_id] or shift.scheduled_end > now
    ]


def list_attendance(session: Session, sites: Sequence[Site], now: datetime) -> list[Attendance]:
    shifts = load_started_shifts(session, sites, now)
    earliest_start = min((shift.scheduled_start for shift in shifts), default=now)
    work_sessions = list_work_sessions(
        session,
        [site.id for site in sites],
        earliest_start - MAX_WORK_SESSION_DURATION,
        now + MAX_CLOCK_SKEW,
    )
    entries = []
    sessions_by_site_and_user: defaultdict[tuple[UUID, UUID], list[WorkSession]] = defaultdict(list)
    for work_session in work_sessions:
        site_id, user_id = work_session.clock_in.site_id, work_session.clock_in.user_id
        sessions_by_site_and_user[site_id, user_id].append(work_session)
        if is_on_shift(work_session, now):
            clock_in_id = work_session.clock_in.id
            entries.append(Attendance("onShift", clock_in_id, site_id, user_id, None, work_session))

    for shift in shifts:
        if shift.user_id is None:
            continue
        own_sessions = sessions_by_site_and_user[shift.site_id, shift.user_id]
        arrival = find_first_work_session(shift, own_sessions, now)
        punctuality = get_punctuality(shift, arrival.start if arrival else None, now)
        if punctuality is not Punctuality.ON_TIME:
            figure: AttendanceFigure = "late" if punctuality is Punctuality.LATE else "absent"
            entries.append(
                Attendance(figure, shift.id, shift.site_id, shift.user_id, shift, arrival)
            )
    return entries


def list_attendance_records(
    session: Session, sites: Sequence[Site], now: datetime
) -> list[AttendanceRecord]:
    return [
        AttendanceRecord(
            type="attendance",
            figure=entry.figure,
            id=entry.id,
            site_id=entry.site_id,
            user_id=entry.user_id,
            shift=entry.shift,
            work_session=entry.work_session,
        )
        for entry in list_attendance(session, sites, now)
    ]
