"""Applies outbox entries of templates."""

from collections.abc import Sequence
from uuid import UUID

from shiftproof.domain.enums import EntryOutcome, Schedule
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.organisation import Site
from shiftproof.models.templates import Template
from shiftproof.schemas.templates import (
    ScheduleFields,
    TemplateCreate,
    TemplateEdit,
    TemplateEntry,
)
from shiftproof.services.tenancy import Caller
from shiftproof.sync.audited_writes import save_creation, save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit
from shiftproof.sync.schedule_periods import append_schedule_period


def require_template_access(caller: Caller, site_ids: Sequence[UUID]) -> None:
    """A supervisor needs every site of the template. One without sites is the admins' alone."""
    caller.require_manager()
    caller.require_sites(site_ids)
    if not site_ids:
        caller.require_admin()


def check_schedule(context: PushContext, schedule: ScheduleFields) -> None:
    require_template_access(context.caller, schedule.site_ids)
    for site_id in schedule.site_ids:
        context.rows.get(Site, site_id)
    if schedule.schedule is Schedule.DAILY and not schedule.site_ids:
        raise ApiError(
            422, ErrorCode.INVALID_ENTRY, "site_ids must not be empty when schedule is daily"
        )


def create_template(
    context: PushContext, entry: TemplateEntry, payload: TemplateCreate
) -> EntryOutcome:
    schedule = ScheduleFields.model_validate(dict(payload))
    check_schedule(context, schedule)
    if context.rows.find(Template, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    created_at = context.correct_time(entry, payload.updated_at)
    fields = {"name": payload.name, **dict(schedule)}
    template = Template(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        schedule_history=[],
        version=0,
        created_at=created_at,
        updated_at=created_at,
        **fields,
    )
    append_schedule_period(context, template, schedule, created_at)
    return save_creation(context, entry, template, fields)


def edit_template(
    context: PushContext, entry: TemplateEntry, payload: TemplateEdit
) -> EntryOutcome:
    template = context.rows.get(Template, entry.doc_id)
    require_template_access(context.caller, template.site_ids)
    edit = plan_edit(template, payload.changes, context.correct_time(entry, payload.updated_at))
    old_schedule = ScheduleFields.model_validate(template)
    new_schedule = ScheduleFields.model_validate(dict(old_schedule) | edit.after)
    if new_schedule != old_schedule:
        check_schedule(context, new_schedule)
        append_schedule_period(context, template, new_schedule, edit.updated_at)
    return save_edit(context, entry, template, edit)


def apply_entry(context: PushContext, entry: TemplateEntry) -> EntryOutcome:
    if isinstance(entry.payload, TemplateCreate):
        return create_template(context, entry, entry.payload)
    return edit_template(context, entry, entry.payload)


def preload_rows(context: PushContext, entries: Sequence[TemplateEntry]) -> None:
    context.rows.load_by(Site, Site.org_id, [context.caller.org_id])


HANDLER = Handler(Template, apply_entry, preload_rows)
