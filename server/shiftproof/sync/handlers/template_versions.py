"""Applies outbox entries of template versions."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.templates import TemplateVersionEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: TemplateVersionEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(TemplateVersion, apply_entry)
