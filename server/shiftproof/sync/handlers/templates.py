"""Applies outbox entries of templates."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.templates import Template
from shiftproof.schemas.templates import TemplateEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: TemplateEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Template, apply_entry)
