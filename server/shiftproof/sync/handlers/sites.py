"""Applies outbox entries of sites."""

from collections.abc import Sequence
from functools import cache
from typing import cast
from uuid import UUID
from zoneinfo import available_timezones

from sqlalchemy import select

from shiftproof.domain.clock_history import record_clock_change
from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.organisation import Org, Region, Site
from shiftproof.models.streams import Stream, Tombstone
from shiftproof.schemas.organisation import (
    EarlierClock,
    SiteChanges,
    SiteCreate,
    SiteEdit,
    SiteEntry,
)
from shiftproof.sync.audited_writes import save_creation, save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit
from shiftproof.sync.schedule_periods import record_archive_change


@cache
def list_time_zones() -> set[str]:
    # These two files of the time zone database name no location, and devices reject them.
    return available_timezones() - {"Factory", "localtime"}


def get_requested_fields(payload: SiteCreate | SiteEdit) -> SiteChanges:
    if isinstance(payload, SiteEdit):
        return payload.changes.copy()
    return cast(SiteChanges, payload.model_dump(by_alias=False, exclude={"action", "updated_at"}))


def load_deleted_region_ids(context: PushContext, region_ids: list[UUID]) -> None:
    """Add to `context.deleted_ids` those of `region_ids` that an earlier push deleted."""
    query = select(Tombstone.doc_id).where(
        Tombstone.stream_id == context.writer.stream_id, Tombstone.doc_id.in_(region_ids)
    )
    context.deleted_ids.update(context.writer.session.scalars(query))


def is_region_deleted(context: PushContext, region_id: UUID) -> bool:
    return context.rows.find(Region, region_id) is None and region_id in context.deleted_ids


def resolve_supervisor(context: PushContext, site_id: UUID, supervisor_id: UUID) -> UUID | None:
    """Return None for a person who left the organisation while the device was offline."""
    supervisor = context.members.find_active_member(supervisor_id)
    if supervisor is None:
        return None
    if not (supervisor.is_manager and supervisor.can_access_site(site_id)):
        raise ApiError(
            422,
            ErrorCode.INVALID_ENTRY,
            f"supervisor_id {supervisor_id} must be an admin or a supervisor of site {site_id}",
        )
    return supervisor_id


def validate_fields(context: PushContext, entry: SiteEntry) -> SiteChanges:
    """Return the fields to store, or raise `ApiError`."""
    fields = get_requested_fields(entry.payload)
    if (time_zone := fields.get("timezone")) and time_zone not in list_time_zones():
        raise ApiError(
            422, ErrorCode.INVALID_ENTRY, f"timezone must be an IANA zone, got {time_zone!r}"
        )
    if supervisor_id := fields.get("supervisor_id"):
        fields["supervisor_id"] = resolve_supervisor(context, entry.doc_id, supervisor_id)
    if region_id := fields.get("region_id"):
        if is_region_deleted(context, region_id):
            # The region was deleted while the device was offline. The rest of the entry stands.
            fields["region_id"] = None
        else:
            context.rows.get(Region, region_id)
    return fields


def create_site(context: PushContext, entry: SiteEntry) -> EntryOutcome:
    context.caller.require_admin()
    if context.rows.find(Site, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    # Every stream has the id of a site or of an organisation.
    if context.rows.find(Org, entry.doc_id):
        raise ForbiddenError(f"site id {entry.doc_id} is already a stream id")
    fields = validate_fields(context, entry)
    org_id = context.caller.org_id
    created_at = context.correct_time(entry, entry.payload.updated_at)
    site = Site(
        id=entry.doc_id,
        org_id=org_id,
        clock_history=[],
        created_at=created_at,
        updated_at=created_at,
        **fields,
    )
    context.writer.session.add(Stream(id=site.id, org_id=org_id))
    return save_creation(context, entry, site, fields)


def edit_site(context: PushContext, entry: SiteEntry) -> EntryOutcome:
    context.caller.require_manager()
    context.caller.require_sites([entry.doc_id])
    site = context.rows.get(Site, entry.doc_id)
    changes = validate_fields(context, entry)
    if "archived" in changes:
        context.caller.require_admin()
    updated_at = context.correct_time(entry, entry.payload.updated_at)
    was_archived = site.archived
    # An offline edit applies from its arrival: the hours before that may already be paid.
    previous_clock = EarlierClock(
        timezone=site.timezone, day_start=site.day_start, replaced_at=context.server_time
    )
    outcome = save_edit(context, entry, site, plan_edit(site, changes, updated_at))
    record_clock_change(site, previous_clock)
    if site.archived != was_archived:
        record_archive_change(context, site, updated_at)
    return outcome


def apply_entry(context: PushContext, entry: SiteEntry) -> EntryOutcome:
    if isinstance(entry.payload, SiteCreate):
        return create_site(context, entry)
    return edit_site(context, entry)


def preload_rows(context: PushContext, entries: Sequence[SiteEntry]) -> None:
    requests = [get_requested_fields(entry.payload) for entry in entries]
    context.rows.load(Org, [entry.doc_id for entry in entries])
    if region_ids := [region_id for fields in requests if (region_id := fields.get("region_id"))]:
        context.rows.load(Region, region_ids)
        load_deleted_region_ids(context, region_ids)
    context.members.load_members(fields.get("supervisor_id") for fields in requests)


HANDLER = Handler(Site, apply_entry, preload_rows)
