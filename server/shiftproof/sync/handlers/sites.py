"""Applies outbox entries of sites."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Site
from shiftproof.models.streams import Stream
from shiftproof.schemas.organisation import SiteEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: SiteEntry) -> EntryOutcome:
    context.caller.require_admin()
    if entry.payload.action != "create" or context.rows.find(Site, entry.doc_id):
        raise ForbiddenError(f"site {entry.doc_id} already exists")
    org_id = context.caller.org_id
    fields = entry.payload.model_dump(by_alias=False, exclude={"action"})
    context.save(
        Site(id=entry.doc_id, org_id=org_id, created_at=entry.payload.updated_at, **fields)
    )
    context.writer.session.add(Stream(id=entry.doc_id, org_id=org_id))
    return EntryOutcome.APPLIED


HANDLER = Handler(Site, apply_entry)
