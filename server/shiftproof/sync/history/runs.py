"""Reads runs that a device does not hold, through the same read filters as a pull."""

from collections.abc import Sequence
from datetime import date
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, cast, func, select
from sqlalchemy.orm import Session

from shiftproof.domain.periods import validate_period
from shiftproof.models.audit import AuditEvent
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.run_history import AnswerResult, RunHistoryResponse, RunRecordResponse
from shiftproof.schemas.sync import DocumentSet
from shiftproof.services.tenancy import Caller
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.lookups import require_site

MAX_HISTORY_DAY_COUNT = 31


def read_results(
    session: Session, run_filters: Sequence[ColumnElement[bool]]
) -> tuple[str, Sequence[UUID]]:
    """Return the runs' `AnswerResult`s as a JSON array, and their template version ids."""
    columns = [
        getattr(ItemResponse, name).label(to_camel(name)) for name in AnswerResult.model_fields
    ]
    results = (
        select(*columns).join(Run, Run.id == ItemResponse.run_id).where(*run_filters).subquery()
    )
    results_json, version_ids = session.execute(
        select(
            cast(func.array_to_json(func.array_agg(results.table_valued())), Text),
            func.array_agg(results.c.templateVersionId.distinct()),
        )
    ).one()
    return results_json or "[]", version_ids or []


def read_run_history(
    session: Session, caller: Caller, site_id: UUID, from_date: date, to_date: date
) -> bytes:
    """Return a `RunHistoryResponse` as JSON. Both dates are included."""
    validate_period(from_date, to_date, MAX_HISTORY_DAY_COUNT)
    require_site(session, caller, site_id)

    run_filters = (Run.site_id == site_id, Run.for_date.between(from_date, to_date))
    runs = session.execute(select(Run.id, Run.template_version_id).where(*run_filters)).all()
    results_json, answered_version_ids = read_results(session, run_filters)
    version_ids = {*answered_version_ids, *(run.template_version_id for run in runs)}
    documents = read_documents(
        session, caller, site_id, {Run: [run.id for run in runs], TemplateVersion: version_ids}
    )
    response = RunHistoryResponse(documents=DocumentSet(), results=[])
    return encode_response(response, documents, results=orjson.Fragment(results_json))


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
