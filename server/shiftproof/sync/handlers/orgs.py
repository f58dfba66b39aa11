"""Applies outbox entries of orgs."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.models.organisation import Org
from shiftproof.schemas.organisation import OrgEntry
from shiftproof.sync.audited_writes import save_edit
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.edits import plan_edit


def apply_entry(context: PushContext, entry: OrgEntry) -> EntryOutcome:
    context.caller.require_admin()
    org = context.rows.get(Org, entry.doc_id)
    updated_at = context.correct_time(entry, entry.payload.updated_at)
    return save_edit(context, entry, org, plan_edit(org, entry.payload.changes, updated_at))


HANDLER = Handler(Org, apply_entry)
