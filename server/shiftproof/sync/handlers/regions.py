"""Applies outbox entries of regions."""

from shiftproof.domain.enums import AuditAction, EntryOutcome
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.organisation import Region, Site
from shiftproof.schemas.organisation import RegionCreate, RegionEntry
from shiftproof.sync.audited_writes import save_creation, save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit


def create_region(context: PushContext, entry: RegionEntry, payload: RegionCreate) -> EntryOutcome:
    region = Region(
        id=entry.doc_id,
        org_id=context.caller.org_id,
        name=payload.name,
        updated_at=context.correct_time(entry, payload.updated_at),
    )
    return save_creation(context, entry, region, {"name": payload.name})


def delete_region(context: PushContext, entry: RegionEntry, region: Region) -> EntryOutcome:
    sites = context.rows.list_by(Site, Site.org_id, context.caller.org_id)
    if any(site.region_id == region.id for site in sites):
        raise ApiError(409, ErrorCode.REGION_IN_USE, f"region_id {region.id} still has sites")
    context.record_audit_event(entry, region, AuditAction.DELETED, before={"name": region.name})
    context.delete(region)
    return EntryOutcome.APPLIED


def apply_entry(context: PushContext, entry: RegionEntry) -> EntryOutcome:
    context.caller.require_admin()
    region = context.rows.find(Region, entry.doc_id)
    payload = entry.payload
    if payload is None:
        return delete_region(context, entry, region) if region else EntryOutcome.APPLIED
    if isinstance(payload, RegionCreate):
        return EntryOutcome.SUPERSEDED if region else create_region(context, entry, payload)
    if region is None:
        # A deletion wins over a concurrent rename.
        return EntryOutcome.SUPERSEDED
    updated_at = context.correct_time(entry, payload.updated_at)
    return save_edit(context, entry, region, plan_edit(region, payload.changes, updated_at))


HANDLER = Handler(Region, apply_entry)
