"""Applies outbox entries of acknowledgements: one per handover and user."""

from collections.abc import Sequence

from shiftproof.domain.enums import EntryOutcome
from shiftproof.domain.ids import derive_acknowledgement_id
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.handovers import Acknowledgement, Handover
from shiftproof.schemas.handovers import AcknowledgementEntry
from shiftproof.sync.context import Handler, PushContext


def preload_rows(context: PushContext, entries: Sequence[AcknowledgementEntry]) -> None:
    context.rows.load(Handover, [entry.payload.handover_id for entry in entries])


def apply_entry(context: PushContext, entry: AcknowledgementEntry) -> EntryOutcome:
    user_id = context.caller.user_id
    handover = context.rows.get(Handover, entry.payload.handover_id)
    if entry.doc_id != derive_acknowledgement_id(handover.id, user_id):
        message = f"docId {entry.doc_id} is not derived from handoverId and the caller"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    if context.rows.find(Acknowledgement, entry.doc_id):
        return EntryOutcome.SUPERSEDED
    context.save(
        Acknowledgement(
            id=entry.doc_id,
            org_id=handover.org_id,
            site_id=handover.site_id,
            handover_id=handover.id,
            user_id=user_id,
            created_at=entry.payload.created_at,
        )
    )
    handover.acknowledged_by = [*handover.acknowledged_by, user_id]
    context.save(handover)
    return EntryOutcome.APPLIED


HANDLER = Handler(Acknowledgement, apply_entry, preload_rows)
