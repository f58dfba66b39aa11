"""Applies outbox entries of approvals and corrections of time, which are never edited."""

from collections.abc import Sequence

from shiftproof.domain.enums import AuditAction, EntryOutcome, TimeEntryFlag, TimeEntryType
from shiftproof.domain.work_sessions import (
    MAX_CLOCK_SKEW,
    MAX_CORRECTED_DURATION,
    WorkSession,
    pair_time_entries,
)
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.attendance import TimeEntry, TimeReview
from shiftproof.schemas.attendance import TimeCorrection, TimeReviewEntry, TimeReviewFields
from shiftproof.sync.context import Handler, PushContext


def preload_rows(context: PushContext, entries: Sequence[TimeReviewEntry]) -> None:
    clock_in_ids = [entry.payload.clock_in_id for entry in entries]
    context.rows.load(TimeEntry, clock_in_ids)
    context.rows.load_by(TimeEntry, TimeEntry.clock_in_id, clock_in_ids)
    context.rows.load_by(TimeReview, TimeReview.clock_in_id, clock_in_ids)


def get_work_session(context: PushContext, payload: TimeReviewFields) -> WorkSession:
    clock_in = context.rows.get(TimeEntry, payload.clock_in_id)
    if clock_in.type is not TimeEntryType.IN:
        raise ApiError(422, ErrorCode.INVALID_ENTRY, f"clock_in_id {clock_in.id} is a clock-out")
    clock_outs = context.rows.list_by(TimeEntry, TimeEntry.clock_in_id, clock_in.id)
    if payload.clock_out_id and context.rows.get(TimeEntry, payload.clock_out_id) not in clock_outs:
        message = f"clock_out_id {payload.clock_out_id} does not close clock_in_id {clock_in.id}"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    reviews = context.rows.list_by(TimeReview, TimeReview.clock_in_id, clock_in.id)
    return pair_time_entries([clock_in, *clock_outs], reviews)[0]


def check_correction(context: PushContext, correction: TimeCorrection) -> None:
    start, end = correction.corrected_start, correction.corrected_end
    latest_end = min(start + MAX_CORRECTED_DURATION, context.server_time + MAX_CLOCK_SKEW)
    if not start <= end <= latest_end:
        raise ApiError(
            422,
            ErrorCode.INVALID_CORRECTION,
            f"corrected_end must be between {start.isoformat()} and {latest_end.isoformat()}, "
            f"got {end.isoformat()}",
        )


def check_approval(work_session: WorkSession, seen_flags: list[str]) -> None:
    """An approval would take such a session out of the queue with its hours still uncounted."""
    if work_session.end is None and TimeEntryFlag.MISSED_CLOCK_OUT in seen_flags:
        raise ApiError(
            409,
            ErrorCode.CORRECTION_REQUIRED,
            f"clock_in_id {work_session.clock_in.id} has a missed clock-out and no end",
        )


def apply_entry(context: PushContext, entry: TimeReviewEntry) -> EntryOutcome:
    caller, payload = context.caller, entry.payload
    caller.require_manager()
    work_session = get_work_session(context, payload)
    clock_in = work_session.clock_in
    if clock_in.user_id == caller.user_id and not caller.is_admin:
        message = f"clock_in_id {clock_in.id} is the caller's own, and role is {caller.role}"
        raise ApiError(403, ErrorCode.OWN_TIME_REVIEW, message)
    if context.rows.find(TimeReview, entry.doc_id):
        return EntryOutcome.SUPERSEDED

    review = TimeReview(
        id=entry.doc_id,
        org_id=clock_in.org_id,
        site_id=clock_in.site_id,
        user_id=clock_in.user_id,
        reviewer_id=caller.user_id,
        clock_in_id=clock_in.id,
        clock_in_flags=[flag for flag in clock_in.flags if flag in payload.clock_in_flags],
        clock_out_id=payload.clock_out_id,
        reason=payload.reason,
        created_at=context.correct_time(entry, payload.created_at),
    )
    before = {"start": work_session.start, "end": work_session.end}
    if isinstance(payload, TimeCorrection):
        check_correction(context, payload)
        review.corrected_start = payload.corrected_start
        review.corrected_end = payload.corrected_end
        after = {"start": payload.corrected_start, "end": payload.corrected_end}
        context.record_audit_event(entry, clock_in, AuditAction.CORRECTED, before, after)
    else:
        check_approval(work_session, review.clock_in_flags)
        context.record_audit_event(entry, clock_in, AuditAction.APPROVED, before, before)
    context.save(review)
    clock_in.needs_review = get_work_session(context, payload).needs_review
    return EntryOutcome.APPLIED


HANDLER = Handler(TimeReview, apply_entry, preload_rows)
