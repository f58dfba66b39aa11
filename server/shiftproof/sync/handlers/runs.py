"""Applies outbox entries of checklist runs. Colleagues' entries for one run merge."""

from collections.abc import Sequence
from uuid import UUID

from shiftproof.domain.enums import (
    AuditAction,
    EntryOutcome,
    ItemKind,
    ResponseResult,
    RunStatus,
    Schedule,
)
from shiftproof.domain.geofence import evaluate_geofence
from shiftproof.domain.ids import derive_daily_run_id, is_derived_id
from shiftproof.domain.run_results import GradedAnswer, list_completion_problems
from shiftproof.domain.site_time import get_site_date
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.base import LocationFix
from shiftproof.schemas.runs import RunAbandonment, RunCompletion, RunEntry, RunStart
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.corrective_tasks import create_corrective_tasks, preload_corrective_tasks

# The site's zone or start of day may have changed while the device was offline.
MAX_DATE_DIFFERENCE_DAYS = 1


def preload_rows(context: PushContext, entries: Sequence[RunEntry]) -> None:
    ended_run_ids = [
        entry.doc_id for entry in entries if entry.payload.action in ("complete", "abandon")
    ]
    context.rows.load_by(ItemResponse, ItemResponse.run_id, ended_run_ids)
    preload_corrective_tasks(context, ended_run_ids)
    version_ids = [
        entry.payload.template_version_id
        for entry in entries
        if isinstance(entry.payload, RunStart | RunCompletion)
    ]
    for run_id in ended_run_ids:
        responses = context.rows.list_by(ItemResponse, ItemResponse.run_id, run_id)
        version_ids += [response.template_version_id for response in responses]
    context.rows.load(TemplateVersion, version_ids)


def list_graded_answers(context: PushContext, run: Run) -> list[GradedAnswer]:
    answers = []
    for response in context.rows.list_by(ItemResponse, ItemResponse.run_id, run.id):
        version = context.rows.get(TemplateVersion, response.template_version_id)
        item = version.items_by_id[response.item_id]
        lacks_evidence = (
            item.kind in (ItemKind.PHOTO, ItemKind.SIGNATURE)
            and response.result is ResponseResult.PASS
            and not response.media_ids
        )
        answers.append(
            GradedAnswer(item, None if lacks_evidence else response.result, response.note)
        )
    return answers


def get_run_version(context: PushContext, run: Run, version_id: UUID) -> TemplateVersion:
    version = context.rows.get(TemplateVersion, version_id)
    if version.template_id != run.template_id:
        message = f"templateVersionId {version_id} is not a version of template {run.template_id}"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    return version


def set_location(context: PushContext, run: Run, location_fix: LocationFix | None) -> None:
    if location_fix is None:
        return
    geofence = evaluate_geofence(context.get_site(), location_fix)
    run.located_by = context.caller.user_id
    run.lat, run.lng, run.accuracy_m = location_fix.lat, location_fix.lng, location_fix.accuracy_m
    run.distance_m, run.inside_fence = geofence.distance_m, geofence.inside_fence


def set_status(
    context: PushContext, entry: RunEntry, run: Run, status: RunStatus, reason: str | None = None
) -> None:
    after = {"status": status, "abandon_reason": reason}
    context.record_audit_event(
        entry, run, AuditAction.STATUS_CHANGED, {"status": run.status}, after
    )
    run.status = status
    run.ended_by = None if status is RunStatus.IN_PROGRESS else context.caller.user_id
    run.abandoned_at = None
    run.abandon_reason = reason
    run.server_time = context.server_time


def create_run(context: PushContext, run_id: UUID, start: RunStart) -> Run:
    site = context.get_site()
    version = context.rows.get(TemplateVersion, start.template_version_id)
    start_date = get_site_date(start.started_at, site.timezone, site.day_start)
    if abs((start.for_date - start_date).days) > MAX_DATE_DIFFERENCE_DAYS:
        message = f"forDate {start.for_date} is not the date of startedAt, {start_date}"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    if start.schedule is Schedule.DAILY:
        is_valid_id = run_id == derive_daily_run_id(version.template_id, site.id, start.for_date)
    else:
        # Any derived id may be that of a daily run that another site has not started yet.
        is_valid_id = not is_derived_id(run_id)
    if not is_valid_id:
        message = "docId must be derived from template, site and date only if schedule is daily"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    run = Run(
        id=run_id,
        org_id=site.org_id,
        site_id=site.id,
        template_id=version.template_id,
        template_version_id=version.id,
        template_version=version.number,
        schedule=start.schedule,
        for_date=start.for_date,
        user_id=context.caller.user_id,
        status=RunStatus.IN_PROGRESS,
        started_at=start.started_at,
        server_time=context.server_time,
    )
    set_location(context, run, start.location_fix)
    return run


def start_run(context: PushContext, entry: RunEntry, start: RunStart) -> EntryOutcome:
    run = context.rows.find(Run, entry.doc_id)
    if run is None:
        context.save(create_run(context, entry.doc_id, start))
        return EntryOutcome.APPLIED

    get_run_version(context, run, start.template_version_id)
    if start.started_at < run.started_at:
        run.started_at, run.user_id = start.started_at, context.caller.user_id
    if run.schedule is Schedule.DAILY and run.status is RunStatus.ABANDONED:
        set_status(context, entry, run, RunStatus.IN_PROGRESS)
    context.save(run)
    return EntryOutcome.APPLIED


def locate_run(context: PushContext, entry: RunEntry, location_fix: LocationFix) -> EntryOutcome:
    run = context.rows.get(Run, entry.doc_id)
    if run.located_by is None:
        set_location(context, run, location_fix)
        context.save(run)
    return EntryOutcome.APPLIED


def complete_run(context: PushContext, entry: RunEntry, completion: RunCompletion) -> EntryOutcome:
    run = context.rows.get(Run, entry.doc_id)
    version = get_run_version(context, run, completion.template_version_id)
    if run.status is RunStatus.COMPLETED:
        return EntryOutcome.SUPERSEDED
    answers = list_graded_answers(context, run)
    if problems := list_completion_problems(version.items_by_id.values(), answers):
        message = f"item {problems[0].item_id} blocks completion: {problems[0].kind}"
        raise ApiError(422, ErrorCode.REQUIRED_ITEM_UNANSWERED, message)

    set_status(context, entry, run, RunStatus.COMPLETED)
    set_location(context, run, completion.location_fix)
    run.completed_at = completion.completed_at
    run.template_version_id, run.template_version = version.id, version.number
    context.save(run)
    create_corrective_tasks(context, entry, run, answers, completion.completed_at)
    return EntryOutcome.APPLIED


def abandon_run(context: PushContext, entry: RunEntry, abandonment: RunAbandonment) -> EntryOutcome:
    run = context.rows.get(Run, entry.doc_id)
    if run.status is not RunStatus.IN_PROGRESS:
        return EntryOutcome.SUPERSEDED
    answers = list_graded_answers(context, run)

    set_status(context, entry, run, RunStatus.ABANDONED, abandonment.reason)
    run.abandoned_at = abandonment.abandoned_at
    context.save(run)
    create_corrective_tasks(context, entry, run, answers, abandonment.abandoned_at)
    return EntryOutcome.APPLIED


def apply_entry(context: PushContext, entry: RunEntry) -> EntryOutcome:
    if entry.payload.action == "start":
        return start_run(context, entry, entry.payload)
    if entry.payload.action == "locate":
        return locate_run(context, entry, entry.payload.location_fix)
    # The author's device created its corrective tasks here, and later entries may name them.
    context.run_deferred_actions(entry.doc_id)
    if entry.payload.action == "complete":
        return complete_run(context, entry, entry.payload)
    return abandon_run(context, entry, entry.payload)


HANDLER = Handler(Run, apply_entry, preload_rows)
