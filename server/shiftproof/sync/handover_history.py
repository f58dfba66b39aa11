"""Reads handovers and incidents that a device does not hold, through the pull's read filters."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.handovers import Acknowledgement, Handover, Incident
from shiftproof.models.media import Media
from shiftproof.models.tasks import Task
from shiftproof.schemas.handover_history import (
    HandoverRecordResponse,
    HistoryPageResponse,
    IncidentRecordResponse,
)
from shiftproof.schemas.sync import DocumentSet
from shiftproof.services.tenancy import Caller, load_caller
from shiftproof.services.tokens import TokenClaims
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.run_history import require_site
from shiftproof.sync.window import WINDOW_LENGTH

PAGE_SIZE = 50


def read_history_page(
    session: Session,
    caller: Caller,
    model: type[Handover] | type[Incident],
    site_id: UUID,
    offset: int,
) -> bytes:
    """Return a `HistoryPageResponse` of rows created before the sync window, newest first.

    Rows that leave the window shift the offsets, so a later page may repeat a row.
    """
    require_site(session, caller, site_id)
    row_ids = session.scalars(
        select(model.id)
        .where(model.site_id == site_id, model.created_at < datetime.now(UTC) - WINDOW_LENGTH)
        .order_by(model.created_at.desc(), model.id)
        .offset(offset)
        .limit(PAGE_SIZE + 1)
    ).all()
    documents = read_documents(session, caller, site_id, {model: row_ids[:PAGE_SIZE]})
    next_offset = offset + PAGE_SIZE if len(row_ids) > PAGE_SIZE else None
    response = HistoryPageResponse(documents=DocumentSet(), next_offset=next_offset)
    return encode_response(response, documents)


def read_handover_record(session: Session, claims: TokenClaims, handover_id: UUID) -> bytes:
    """Return a `HandoverRecordResponse` as JSON."""
    handover = session.get(Handover, handover_id)
    if handover is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"handover_id {handover_id} does not exist")
    acknowledgement_ids = select(Acknowledgement.id).where(
        Acknowledgement.handover_id == handover_id
    )
    documents = read_documents(
        session,
        load_caller(session, claims, handover.org_id),
        handover.site_id,
        {
            Handover: [handover_id],
            Acknowledgement: session.scalars(acknowledgement_ids),
            Task: handover.carried_task_ids,
            Incident: handover.incident_ids,
        },
    )
    return encode_response(HandoverRecordResponse(documents=DocumentSet()), documents)


def read_incident_record(session: Session, claims: TokenClaims, incident_id: UUID) -> bytes:
    """Return an `IncidentRecordResponse` as JSON."""
    incident = session.get(Incident, incident_id)
    if incident is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"incident_id {incident_id} does not exist")
    media_ids = select(Media.id).where(Media.parent_id == incident_id)
    documents = read_documents(
        session,
        load_caller(session, claims, incident.org_id),
        incident.site_id,
        {Incident: [incident_id], Media: session.scalars(media_ids)},
    )
    return encode_response(IncidentRecordResponse(documents=DocumentSet()), documents)
