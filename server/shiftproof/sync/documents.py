"""Reads documents as JSON that PostgreSQL builds, with no Python object per row."""

from collections.abc import Iterable, Mapping, Sequence
from functools import lru_cache
from typing import Any
from uuid import UUID

import orjson
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Select,
    Subquery,
    Text,
    Uuid,
    any_,
    bindparam,
    cast,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from shiftproof.models.attendance import Shift, TimeEntry, TimeReview
from shiftproof.models.audit import AuditEvent
from shiftproof.models.base import SyncedRow
from shiftproof.models.handovers import Acknowledgement, Handover, Incident
from shiftproof.models.media import Media
from shiftproof.models.organisation import Membership, Org, Region, Site, Team
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Comment, Task
from shiftproof.models.templates import Template, TemplateVersion
from shiftproof.schemas.attendance import ShiftDocument, TimeEntryDocument, TimeReviewDocument
from shiftproof.schemas.audit import AuditEventDocument
from shiftproof.schemas.base import ApiModel, Document
from shiftproof.schemas.handovers import AcknowledgementDocument, HandoverDocument, IncidentDocument
from shiftproof.schemas.media import MediaDocument
from shiftproof.schemas.organisation import (
    MemberDocument,
    OrgDocument,
    RegionDocument,
    SiteDocument,
    TeamDocument,
)
from shiftproof.schemas.runs import ResponseDocument, RunDocument
from shiftproof.schemas.tasks import CommentDocument, TaskDocument
from shiftproof.schemas.templates import TemplateDocument, TemplateVersionDocument
from shiftproof.services.tenancy import Caller
from shiftproof.sync.visibility import (
    create_read_filter,
    create_read_parameters,
    get_readable_column,
)

DocumentSchemas = dict[type[SyncedRow], type[Document]]
# Collection name to its documents, as JSON objects joined by commas.
EncodedDocuments = dict[str, str]
# Selects `collection`, `documents`, `last_version` and `document_count`.
DocumentGroups = Select[str, str, int, int]

ORG_STREAM_SCHEMAS: DocumentSchemas = {
    Org: OrgDocument,
    Region: RegionDocument,
    Site: SiteDocument,
    Membership: MemberDocument,
    Team: TeamDocument,
    Template: TemplateDocument,
    TemplateVersion: TemplateVersionDocument,
}
SITE_STREAM_SCHEMAS: DocumentSchemas = {
    Shift: ShiftDocument,
    TimeEntry: TimeEntryDocument,
    TimeReview: TimeReviewDocument,
    Run: RunDocument,
    ItemResponse: ResponseDocument,
    Task: TaskDocument,
    Comment: CommentDocument,
    Incident: IncidentDocument,
    Handover: HandoverDocument,
    Acknowledgement: AcknowledgementDocument,
    Media: MediaDocument,
    AuditEvent: AuditEventDocument,
}
DOCUMENT_SCHEMAS = ORG_STREAM_SCHEMAS | SITE_STREAM_SCHEMAS

# The output of JavaScript's `toISOString`. Every connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'


def create_document_column(
    model: type[SyncedRow], name: str, is_manager: bool
) -> ColumnElement[Any]:
    column = get_readable_column(model, name, is_manager)
    if isinstance(column.type, DateTime):
        column = func.to_char(column, INSTANT_FORMAT)
    return column.label(to_camel(name))


def select_documents(
    model: type[SyncedRow], is_manager: bool, *conditions: ColumnElement[bool]
) -> Select[str, int, str]:
    """Select `collection`, `sync_version` and `document` of the readable rows that match."""
    field_names = DOCUMENT_SCHEMAS[model].model_fields
    rows = (
        select(*(create_document_column(model, name, is_manager) for name in field_names))
        .where(create_read_filter(model, is_manager), *conditions)
        .subquery()
    )
    return select(
        literal(model.collection.value).label("collection"),
        rows.c.syncVersion.label("sync_version"),
        cast(func.row_to_json(rows.table_valued()), Text).label("document"),
    )


def group_documents(documents: Subquery) -> DocumentGroups:
    """Reduce the output of `select_documents` to one row per collection."""
    return select(
        documents.c.collection,
        func.string_agg(documents.c.document, ",").label("documents"),
        func.max(documents.c.sync_version).label("last_version"),
        func.count().label("document_count"),
    ).group_by(documents.c.collection)


@lru_cache(maxsize=128)
def select_documents_by_id(models: frozenset[type[SyncedRow]], is_manager: bool) -> DocumentGroups:
    branches = [
        select_documents(
            model, is_manager, model.id == any_(bindparam(model.__name__, type_=ARRAY(Uuid)))
        )
        for model in models
    ]
    return group_documents(union_all(*branches).subquery())


def read_documents(
    session: Session,
    caller: Caller,
    site_id: UUID | None,
    doc_ids: Mapping[type[SyncedRow], Iterable[UUID]],
) -> EncodedDocuments:
    """Return the documents of one stream that `doc_ids` names and `caller` may read."""
    if not doc_ids:
        return {}
    id_parameters = {model.__name__: list(ids) for model, ids in doc_ids.items()}
    rows = session.execute(
        select_documents_by_id(frozenset(doc_ids), caller.is_manager),
        create_read_parameters(caller, site_id) | id_parameters,
    )
    return {row.collection: row.documents for row in rows}


def merge_documents(document_sets: Sequence[EncodedDocuments]) -> EncodedDocuments:
    collections = {collection for documents in document_sets for collection in documents}
    return {
        collection: ",".join(
            documents[collection] for documents in document_sets if collection in documents
        )
        for collection in collections
    }


def encode_response(
    response: ApiModel, documents: EncodedDocuments, **encoded_fields: orjson.Fragment
) -> bytes:
    """Serialize `response` with `documents` and `encoded_fields` in place of those fields."""
    arrays = {name: orjson.Fragment(f"[{objects}]") for name, objects in documents.items()}
    return orjson.dumps(response.model_dump(mode="json") | {"documents": arrays} | encoded_fields)
