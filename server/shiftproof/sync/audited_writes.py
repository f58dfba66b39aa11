"""Writes of last-writer-wins documents that also append their audit event."""

from collections.abc import Mapping

from shiftproof.domain.enums import AuditAction, EntryOutcome
from shiftproof.models.attendance import Shift
from shiftproof.models.organisation import Org, Region, Site, Team
from shiftproof.models.templates import Template
from shiftproof.schemas.base import Entry
from shiftproof.sync.context import PushContext
from shiftproof.sync.edits import Edit, apply_edit

AuditedRow = Org | Region | Shift | Site | Team | Template


def save_creation(
    context: PushContext, entry: Entry, row: AuditedRow, fields: Mapping[str, object]
) -> EntryOutcome:
    # Column defaults apply at the flush, and an edit in the same batch comes before that.
    row.field_updated_at = {}
    context.save(row)
    context.record_audit_event(entry, row, AuditAction.CREATED, after=fields)
    return EntryOutcome.APPLIED


def save_edit(context: PushContext, entry: Entry, row: AuditedRow, edit: Edit) -> EntryOutcome:
    if edit.after:
        apply_edit(row, edit)
        context.save(row)
    if edit.after != edit.before:
        context.record_audit_event(entry, row, AuditAction.EDITED, edit.before, edit.after)
    return edit.outcome
