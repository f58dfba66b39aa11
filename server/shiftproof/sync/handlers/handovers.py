"""Applies outbox entries of handovers, which are never edited."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from shiftproof.domain.enums import EntryOutcome, NotificationKind
from shiftproof.domain.work_sessions import MAX_CLOCK_SKEW, MAX_WORK_SESSION_DURATION
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.attendance import TimeEntry
from shiftproof.models.base import SiteRow
from shiftproof.models.handovers import Handover, Incident
from shiftproof.models.tasks import Task
from shiftproof.notifications import Audience
from shiftproof.schemas.handovers import HandoverEntry
from shiftproof.sync.context import Handler, PushContext


def preload_rows(context: PushContext, entries: Sequence[HandoverEntry]) -> None:
    payloads = [entry.payload for entry in entries]
    rows = context.rows
    rows.load(Task, [task_id for payload in payloads for task_id in payload.carried_task_ids])
    rows.load(Incident, [row_id for payload in payloads for row_id in payload.incident_ids])
    rows.load(TimeEntry, [payload.from_time_entry_id for payload in payloads])
    rows.load(TimeEntry, [time_entry.clock_in_id for time_entry in rows.list_loaded(TimeEntry)])


def get_clock_in(context: PushContext, clock_out_id: UUID) -> TimeEntry:
    clock_out = context.rows.get(TimeEntry, clock_out_id)
    if clock_out.user_id != context.caller.user_id:
        raise ForbiddenError(f"fromTimeEntryId {clock_out_id} belongs to another user")
    if clock_out.clock_in_id is None:
        message = f"fromTimeEntryId {clock_out_id} is not a clock-out"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    return context.rows.get(TimeEntry, clock_out.clock_in_id)


def list_existing_ids(
    context: PushContext, model: type[SiteRow], row_ids: list[UUID]
) -> list[UUID]:
    """Omit ids with no row, so that a discarded task or incident does not cost the note."""
    return [row_id for row_id in dict.fromkeys(row_ids) if context.rows.find(model, row_id)]


def apply_entry(context: PushContext, entry: HandoverEntry) -> EntryOutcome:
    payload = entry.payload
    clock_in = get_clock_in(context, payload.from_time_entry_id)
    if context.rows.find(Handover, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    written_at = context.correct_time(entry, payload.created_at)
    # A handover dated in the future would stay the latest, and outrank every later reassignment.
    is_in_future = payload.created_at > context.server_time + MAX_CLOCK_SKEW
    created_at = written_at if is_in_future else payload.created_at
    duration = max(payload.created_at - clock_in.device_time, timedelta())
    period_start = clock_in.device_time
    if period_start > created_at:
        period_start = created_at - min(duration, MAX_WORK_SESSION_DURATION)
    handover = Handover(
        id=entry.doc_id,
        org_id=clock_in.org_id,
        site_id=clock_in.site_id,
        from_user_id=clock_in.user_id,
        from_time_entry_id=payload.from_time_entry_id,
        period_start=period_start,
        note=payload.note,
        carried_task_ids=list_existing_ids(context, Task, payload.carried_task_ids),
        incident_ids=list_existing_ids(context, Incident, payload.incident_ids),
        created_at=created_at,
        acknowledged_by=[],
    )
    context.save(handover)
    context.writer.publish("handover.created", entry.doc_id)
    context.notify(
        NotificationKind.HANDOVER_WAITING, handover, [Audience.INCOMING_SHIFT], written_at
    )
    return EntryOutcome.APPLIED


HANDLER = Handler(Handover, apply_entry, preload_rows)
