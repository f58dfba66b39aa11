"""Reads runs that a device does not hold, through the same read filters as a pull."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.audit import AuditEvent
from shiftproof.models.media import Media
from shiftproof.models.organisation import Site
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.run_history import AnswerResult, RunHistoryResponse, RunRecordResponse
from shiftproof.schemas.sync import DocumentSet
from shiftproof.services.tenancy import Caller
from shiftproof.sync.documents import encode_response, read_documents

MAX_HISTORY_DAY_COUNT = 31


def require_site(session: Session, caller: Caller, site_id: UUID) -> None:
    caller.require_sites([site_id])
    if session.scalar(select(Site.org_id).where(Site.id == site_id)) != caller.org_id:
        raise ForbiddenError(f"site_id {site_id} is not in org_id {caller.org_id}")


def read_run_history(
    session: Session, caller: Caller, site_id: UUID, from_date: date, to_date: date
) -> bytes:
    """Return a `RunHistoryResponse` as JSON. Both dates are included."""
    day_count = (to_date - from_date).days + 1
    if not 1 <= day_count <= MAX_HISTORY_DAY_COUNT:
        message = f"fromDate to toDate must span 1 to {MAX_HISTORY_DAY_COUNT} days, got {day_count}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    require_site(session, caller, site_id)

    run_filters = (Run.site_id == site_id, Run.for_date.between(from_date, to_date))
    runs = session.execute(select(Run.id, Run.template_version_id).where(*run_filters)).all()
    results = session.execute(
        select(
            ItemResponse.run_id,
            ItemResponse.item_id,
            ItemResponse.template_version_id,
            ItemResponse.result,
        )
        .join(Run, Run.id == ItemResponse.run_id)
        .where(*run_filters)
    ).all()
    version_ids = {run.template_version_id for run in runs}
    version_ids |= {result.template_version_id for result in results}
    documents = read_documents(
        session, caller, site_id, {Run: [run.id for run in runs], TemplateVersion: version_ids}
    )
    response = RunHistoryResponse(
        documents=DocumentSet(), results=[AnswerResult.model_validate(row) for row in results]
    )
    return encode_response(response, documents)


def load_run(session: Session, run_id: UUID) -> Run:
    run = session.get(Run, run_id)
    if run is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"run_id {run_id} does not exist")
    return run


def read_run_record(session: Session, caller: Caller, run: Run) -> bytes:
    """Return a `RunRecordResponse` as JSON."""
    responses = session.execute(
        select(ItemResponse.id, ItemResponse.template_version_id).where(
            ItemResponse.run_id == run.id
        )
    ).all()
    response_ids = [response.id for response in responses]
    version_ids = {response.template_version_id for response in responses}
    documents = read_documents(
        session,
        caller,
        run.site_id,
        {
            Run: [run.id],
            ItemResponse: response_ids,
            TemplateVersion: {run.template_version_id, *version_ids},
            Media: session.scalars(select(Media.id).where(Media.parent_id.in_(response_ids))),
            Task: session.scalars(select(Task.id).where(Task.source_run_id == run.id)),
            AuditEvent: session.scalars(
                select(AuditEvent.id).where(AuditEvent.doc_id.in_([run.id, *response_ids]))
            ),
        },
    )
    return encode_response(RunRecordResponse(documents=DocumentSet()), documents)
