"""Reads handovers and incidents that a device does not hold, through the pull's read filters."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult
from shiftproof.models.handovers import Acknowledgement, Handover, Incident
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.handover_history import (
    HandoverRecordResponse,
    HistoryPageResponse,
    IncidentRecordResponse,
)
from shiftproof.schemas.sync import DocumentSet
from shiftproof.services.tenancy import Caller, load_caller
from shiftproof.services.tokens import TokenClaims
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.lookups import load_row, require_site
from shiftproof.sync.window import WINDOW_LENGTH

PAGE_SIZE = 50
# A site's date differs from the UTC date by its time zone and by the hour at which its day starts.
SITE_DATE_MARGIN = timedelta(days=2)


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


def list_period_run_ids(session: Session, handover: Handover) -> list[UUID]:
    """Return the runs of the period's dates, and any other run with a failure in the period."""
    site_run_ids = select(Run.id).where(Run.site_id == handover.site_id)
    dated_run_ids = site_run_ids.where(
        Run.for_date >= handover.period_start.date() - SITE_DATE_MARGIN,
        Run.for_date <= handover.created_at.date() + SITE_DATE_MARGIN,
    )
    failed_run_ids = site_run_ids.join(ItemResponse, ItemResponse.run_id == Run.id).where(
        ItemResponse.result == ResponseResult.FAIL,
        ItemResponse.answered_at.between(handover.period_start, handover.created_at),
    )
    return list(session.scalars(union(dated_run_ids, failed_run_ids)))


def read_handover_record(session: Session, claims: TokenClaims, handover_id: UUID) -> bytes:
    """Return a `HandoverRecordResponse` as JSON."""
    handover = load_row(session, Handover, handover_id)
    caller = load_caller(session, claims, handover.org_id)
    run_ids = list_period_run_ids(session, handover)
    response_ids = select(ItemResponse.id).where(ItemResponse.run_id.in_(run_ids))
    version_ids = union(
        select(Run.template_version_id).where(Run.id.in_(run_ids)),
        select(ItemResponse.template_version_id).where(ItemResponse.run_id.in_(run_ids)),
    )
    unresolved_ids = select(Incident.id).where(
        Incident.site_id == handover.site_id,
        ~Incident.resolved,
        Incident.created_at <= handover.created_at,
    )
    acknowledgement_ids = select(Acknowledgement.id).where(
        Acknowledgement.handover_id == handover_id
    )
    documents = read_documents(
        session,
        caller,
        handover.site_id,
        {
            Handover: [handover_id],
            Acknowledgement: session.scalars(acknowledgement_ids),
            Task: handover.carried_task_ids,
            Incident: {*handover.incident_ids, *session.scalars(unresolved_ids)},
            Run: run_ids,
            ItemResponse: session.scalars(response_ids),
            TemplateVersion: session.scalars(version_ids),
        },
    )
    return encode_response(HandoverRecordResponse(documents=DocumentSet()), documents)


def read_incident_record(session: Session, claims: TokenClaims, incident_id: UUID) -> bytes:
    """Return an `IncidentRecordResponse` as JSON."""
    incident = load_row(session, Incident, incident_id)
    media_ids = select(Media.id).where(Media.parent_id == incident_id)
    documents = read_documents(
        session,
        load_caller(session, claims, incident.org_id),
        incident.site_id,
        {Incident: [incident_id], Media: session.scalars(media_ids)},
    )
    return encode_response(IncidentRecordResponse(documents=DocumentSet()), documents)
