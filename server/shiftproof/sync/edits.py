"""Last-writer-wins merging, field by field."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime

from shiftproof.domain.enums import EntryOutcome
from shiftproof.models.base import Editable


@dataclass(frozen=True)
class Edit:
    """The part of a requested edit that wins, keyed by attribute name."""

    before: dict[str, object]
    after: dict[str, object]
    updated_at: datetime
    # SUPERSEDED if a later edit had given any requested field another value.
    outcome: EntryOutcome


def plan_edit(row: Editable, changes: Mapping[str, object], updated_at: datetime) -> Edit:
    """Decide which of `changes` win, without changing `row`. `updated_at` is on server time."""
    after: dict[str, object] = {}
    outcome = EntryOutcome.APPLIED
    for name, value in changes.items():
        last_edited_at = row.field_updated_at.get(name)
        if last_edited_at is None or datetime.fromisoformat(last_edited_at) <= updated_at:
            after[name] = value
        elif getattr(row, name) != value:
            outcome = EntryOutcome.SUPERSEDED
    before = {name: getattr(row, name) for name in after}
    return Edit(before, after, updated_at, outcome)


def apply_edit(row: Editable, edit: Edit) -> None:
    for name, value in edit.after.items():
        setattr(row, name, value)
    edit_times = dict.fromkeys(edit.after, edit.updated_at.isoformat())
    row.field_updated_at = {**row.field_updated_at, **edit_times}
    row.updated_at = max(row.updated_at, edit.updated_at)
