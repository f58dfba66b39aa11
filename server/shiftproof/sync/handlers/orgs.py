"""Applies outbox entries of orgs."""

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Org
from shiftproof.schemas.organisation import OrgEntry
from shiftproof.sync.context import Handler, PushContext


def apply_entry(context: PushContext, entry: OrgEntry) -> EntryOutcome:
    raise ForbiddenError(f"collection {entry.collection} accepts no writes")


HANDLER = Handler(Org, apply_entry)
