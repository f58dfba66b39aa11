"""Applies outbox entries of time entries. Distance, flags and the shift are computed here."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from shiftproof.domain.enums import EntryOutcome, NotificationKind, TimeEntryFlag, TimeEntryType
from shiftproof.domain.geofence import MAX_FIX_ACCURACY_M, evaluate_geofence
from shiftproof.domain.work_sessions import (
    MAX_CLOCK_SKEW,
    MAX_SHIFT_OFFSET,
    MAX_WORK_SESSION_DURATION,
    WorkSession,
    find_nearest_shift,
    pair_time_entries,
)
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.attendance import Shift, TimeEntry, TimeReview
from shiftproof.notifications import Audience
from shiftproof.schemas.attendance import ClockIn, ClockOut, TimeEntryEntry
from shiftproof.schemas.base import LocationFix
from shiftproof.services.work_sessions import list_own_sessions_since, lock_work_sessions
from shiftproof.sync.context import Handler, PushContext

GEOFENCE_ATTRIBUTES = {"lat", "lng", "radius_m"}


def preload_shifts(context: PushContext, start: datetime, end: datetime) -> None:
    context.rows.load_where(
        Shift,
        Shift.site_id == context.writer.site_id,
        Shift.user_id == context.caller.user_id,
        Shift.scheduled_start <= end + MAX_SHIFT_OFFSET,
        Shift.scheduled_end >= start - MAX_SHIFT_OFFSET,
    )


def preload_rows(context: PushContext, entries: Sequence[TimeEntryEntry]) -> None:
    session = context.writer.session
    lock_work_sessions(session, context.caller)

    payloads = [entry.payload for entry in entries]
    device_times = [payload.device_time for payload in payloads]
    clock_in_ids = [payload.clock_in_id for payload in payloads if isinstance(payload, ClockOut)]
    context.rows.load(TimeEntry, clock_in_ids)
    context.rows.load_by(TimeReview, TimeReview.clock_in_id, clock_in_ids)
    loaded_times = [time_entry.device_time for time_entry in list_own_time_entries(context)]
    for work_session in list_own_sessions_since(
        session, context.caller, since=min(device_times + loaded_times)
    ):
        for row in (work_session.clock_in, work_session.clock_out, *work_session.reviews):
            if row:
                context.rows.add(row)
    preload_shifts(context, min(device_times), max(device_times))


def list_own_time_entries(context: PushContext) -> list[TimeEntry]:
    return [
        time_entry
        for time_entry in context.rows.list_loaded(TimeEntry)
        if time_entry.user_id == context.caller.user_id
        and time_entry.org_id == context.caller.org_id
    ]


def list_work_sessions(context: PushContext) -> list[WorkSession]:
    """Omit a session left open at a site that the caller has lost, since they cannot close it."""
    reviews = context.rows.list_loaded(TimeReview)
    return [
        work_session
        for work_session in pair_time_entries(list_own_time_entries(context), reviews)
        if work_session.end or context.caller.can_access_site(work_session.clock_in.site_id)
    ]


def find_shift_id(context: PushContext, clock_in_time: datetime) -> UUID | None:
    own_shifts = [
        shift
        for shift in context.rows.list_loaded(Shift)
        if shift.user_id == context.caller.user_id
        and shift.site_id == context.writer.site_id
        and not shift.cancelled
    ]
    shift = find_nearest_shift(own_shifts, clock_in_time)
    return shift.id if shift else None


def has_clock_skew(context: PushContext, entry: TimeEntryEntry) -> bool:
    """Also detect a clock that was wrong offline, and was corrected before the push."""
    payload = entry.payload
    is_stated_time = isinstance(payload, ClockOut) and payload.missed
    recorded_at = entry.created_at if is_stated_time else payload.device_time
    last_contact_at = entry.last_server_contact_at or recorded_at
    return (
        abs(context.clock_skew) > MAX_CLOCK_SKEW
        or payload.device_time - context.server_time > MAX_CLOCK_SKEW
        or last_contact_at - recorded_at > MAX_CLOCK_SKEW
    )


def create_time_entry(context: PushContext, entry: TimeEntryEntry) -> TimeEntry:
    """Return an unsaved row without a location."""
    return TimeEntry(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        site_id=context.writer.site_id,
        user_id=context.caller.user_id,
        type=TimeEntryType.IN if isinstance(entry.payload, ClockIn) else TimeEntryType.OUT,
        device_time=entry.payload.device_time,
        server_time=context.server_time,
        inside_fence=False,
        needs_review=False,
        reason=entry.payload.reason,
        flags=[TimeEntryFlag.CLOCK_SKEW] if has_clock_skew(context, entry) else [],
    )


def require_reason(time_entry: TimeEntry, flag: TimeEntryFlag) -> None:
    if time_entry.reason is None:
        raise ApiError(422, ErrorCode.CLOCK_REASON_REQUIRED, f"reason is required for flag {flag}")


def record_location(
    context: PushContext, time_entry: TimeEntry, location_fix: LocationFix | None
) -> None:
    if location_fix is None or location_fix.accuracy_m > MAX_FIX_ACCURACY_M:
        require_reason(time_entry, TimeEntryFlag.NO_FIX)
        time_entry.flags.append(TimeEntryFlag.NO_FIX)
        return

    site = context.get_site()
    geofence = evaluate_geofence(site, location_fix)
    time_entry.lat = location_fix.lat
    time_entry.lng = location_fix.lng
    time_entry.accuracy_m = location_fix.accuracy_m
    time_entry.distance_m = geofence.distance_m
    time_entry.inside_fence = geofence.inside_fence
    if not geofence.inside_fence:
        # An offline device may have been inside an earlier geofence, and so asked for no reason.
        if GEOFENCE_ATTRIBUTES.isdisjoint(site.field_updated_at):
            require_reason(time_entry, TimeEntryFlag.OUTSIDE_ZONE)
        time_entry.flags.append(TimeEntryFlag.OUTSIDE_ZONE)
    if location_fix.mocked:
        time_entry.flags.append(TimeEntryFlag.MOCK_LOCATION)


def complete_clock_in(context: PushContext, time_entry: TimeEntry, payload: ClockIn) -> None:
    for work_session in list_work_sessions(context):
        if work_session.contains_instant(payload.device_time):
            raise ApiError(
                409,
                ErrorCode.ALREADY_CLOCKED_IN,
                f"device_time is inside the work session of clock-in {work_session.clock_in.id}",
            )
    record_location(context, time_entry, payload.location_fix)
    time_entry.shift_id = find_shift_id(context, payload.device_time)
    time_entry.needs_review = WorkSession(time_entry, None).needs_review


def get_open_clock_in(context: PushContext, clock_in_id: UUID) -> TimeEntry:
    clock_in = context.rows.get(TimeEntry, clock_in_id)
    if clock_in.user_id != context.caller.user_id:
        raise ForbiddenError(f"clock_in_id {clock_in_id} belongs to another user")
    if clock_in.type is not TimeEntryType.IN:
        raise ApiError(422, ErrorCode.INVALID_ENTRY, f"clock_in_id {clock_in_id} is a clock-out")
    if any(other.clock_in_id == clock_in_id for other in list_own_time_entries(context)):
        raise ApiError(
            409, ErrorCode.ALREADY_CLOCKED_OUT, f"clock_in_id {clock_in_id} has a clock-out"
        )
    return clock_in


def complete_clock_out(context: PushContext, time_entry: TimeEntry, payload: ClockOut) -> None:
    clock_in = get_open_clock_in(context, payload.clock_in_id)
    start, end = clock_in.device_time, payload.device_time
    if end < start:
        raise ApiError(
            422,
            ErrorCode.CLOCK_OUT_BEFORE_CLOCK_IN,
            f"device_time must be at or after {start.isoformat()}, got {end.isoformat()}",
        )
    time_entry.clock_in_id = clock_in.id
    time_entry.shift_id = clock_in.shift_id

    # The position at which a time is stated afterwards says nothing about that time.
    if not payload.missed:
        record_location(context, time_entry, payload.location_fix)
    if payload.missed or end - start > MAX_WORK_SESSION_DURATION:
        time_entry.flags.append(TimeEntryFlag.MISSED_CLOCK_OUT)
    if any(
        other.clock_in.id != clock_in.id and other.overlaps_period(start, end)
        for other in list_work_sessions(context)
    ):
        time_entry.flags.append(TimeEntryFlag.OVERLAP)
    reviews = context.rows.list_by(TimeReview, TimeReview.clock_in_id, clock_in.id)
    [work_session] = pair_time_entries([clock_in, time_entry], reviews)
    clock_in.needs_review = work_session.needs_review


def apply_entry(context: PushContext, entry: TimeEntryEntry) -> EntryOutcome:
    if stored_entry := context.rows.find(TimeEntry, entry.doc_id):
        if stored_entry.user_id != context.caller.user_id:
            raise ForbiddenError(f"time entry {entry.doc_id} belongs to another user")
        # Time entries are never edited.
        return EntryOutcome.SUPERSEDED

    time_entry = create_time_entry(context, entry)
    if isinstance(entry.payload, ClockIn):
        complete_clock_in(context, time_entry, entry.payload)
    else:
        complete_clock_out(context, time_entry, entry.payload)
    time_entry.flagged = bool(time_entry.flags)
    context.save(time_entry)
    if time_entry.flagged:
        recorded_at = context.correct_time(entry, time_entry.device_time)
        context.notify(
            NotificationKind.ENTRY_TO_REVIEW, time_entry, [Audience.SUPERVISORS], recorded_at
        )
    return EntryOutcome.APPLIED


HANDLER = Handler(TimeEntry, apply_entry, preload_rows)
