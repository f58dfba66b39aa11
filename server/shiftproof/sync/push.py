"""Applies a batch of outbox entries in one transaction. Business rules are in the handlers."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import bindparam, inspect, select
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from shiftproof.bulk_inserts import insert_records
from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.base import SyncedRow
from shiftproof.models.streams import AppliedEntry, Stream
from shiftproof.schemas.sync import (
    DocumentSet,
    EntryError,
    EntryResult,
    EntryTarget,
    PushEntry,
    PushRequest,
    PushResponse,
)
from shiftproof.services.tenancy import Caller
from shiftproof.streams import write_stream
from shiftproof.sync.cache import RowCache, match_ids
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.cursor import decode_cursor
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.registry import ORG_STREAM_HANDLERS, SITE_STREAM_HANDLERS
from shiftproof.validation import describe_validation_errors

Handlers = dict[str, Handler[Any]]

ENTRY_ADAPTER: TypeAdapter[PushEntry] = TypeAdapter(PushEntry)
SELECT_OUTCOMES = select(AppliedEntry.entry_id, AppliedEntry.outcome).where(
    AppliedEntry.stream_id == bindparam("stream_id"), match_ids(AppliedEntry.entry_id)
)


def create_rejection(entry_id: object, error: ApiError) -> EntryResult:
    return EntryResult(
        entry_id=None if entry_id is None else str(entry_id).encode(errors="replace").decode(),
        outcome=EntryOutcome.REJECTED,
        error=EntryError(status=error.status, code=error.code, message=error.message),
    )


def parse_entry(raw_entry: object, handlers: Handlers) -> PushEntry | EntryResult:
    """Return the validated entry, or its rejection."""
    try:
        entry = ENTRY_ADAPTER.validate_python(raw_entry)
    except ValidationError as error:
        problem = describe_validation_errors(error.errors())
    else:
        if entry.collection not in handlers:
            problem = f"collection {entry.collection} does not belong to this stream"
        elif (entry.op == "delete") != (entry.payload is None):
            problem = "payload must be null if and only if op is delete"
        else:
            return entry
    entry_id = raw_entry.get("id") if isinstance(raw_entry, dict) else None
    return create_rejection(entry_id, ApiError(422, ErrorCode.INVALID_ENTRY, problem))


def load_outcomes(context: PushContext, entries: list[PushEntry]) -> dict[UUID, EntryOutcome]:
    """Return the recorded outcome of each of `entries` that an earlier push processed."""
    parameters = {"stream_id": context.writer.stream_id, "ids": [entry.id for entry in entries]}
    rows = context.writer.session.execute(SELECT_OUTCOMES, parameters)
    return {row.entry_id: row.outcome for row in rows}


def store_outcomes(context: PushContext, outcomes: dict[UUID, EntryOutcome]) -> None:
    shared_values = {
        "stream_id": context.writer.stream_id,
        "org_id": context.caller.org_id,
        "applied_at": context.server_time,
    }
    records = [
        {"entry_id": entry_id, "outcome": outcome, **shared_values}
        for entry_id, outcome in outcomes.items()
    ]
    insert_records(context.writer.session, AppliedEntry, records)


def preload_rows(context: PushContext, entries: list[PushEntry], handlers: Handlers) -> None:
    entries_by_collection: defaultdict[str, list[PushEntry]] = defaultdict(list)
    for entry in entries:
        entries_by_collection[entry.collection].append(entry)
    context.rows.load_documents(
        {
            handlers[collection].model: [entry.doc_id for entry in group]
            for collection, group in entries_by_collection.items()
        }
    )
    for collection, group in entries_by_collection.items():
        if preload := handlers[collection].preload:
            preload(context, group)


def apply_entries(
    context: PushContext, parsed_entries: list[PushEntry | EntryResult], handlers: Handlers
) -> list[EntryResult]:
    entries = [entry for entry in parsed_entries if not isinstance(entry, EntryResult)]
    earlier_outcomes = load_outcomes(context, entries)
    preload_rows(
        context, [entry for entry in entries if entry.id not in earlier_outcomes], handlers
    )

    new_outcomes: dict[UUID, EntryOutcome] = {}
    creation_errors: dict[UUID, ApiError] = {}
    results: list[EntryResult] = []
    for entry in parsed_entries:
        if isinstance(entry, EntryResult):
            results.append(entry)
            continue
        outcome = earlier_outcomes.get(entry.id) or new_outcomes.get(entry.id)
        if outcome is None:
            try:
                # A retry of a rejected creation must not follow its document's deletion.
                if entry.op == "delete" and entry.doc_id in creation_errors:
                    raise creation_errors[entry.doc_id]
                outcome = handlers[entry.collection].apply(context, entry)
            except ApiError as error:
                if entry.payload and entry.payload.action == "create":
                    creation_errors[entry.doc_id] = error
                results.append(create_rejection(entry.id, error))
                continue
            new_outcomes[entry.id] = outcome
        results.append(EntryResult(entry_id=str(entry.id), outcome=outcome, error=None))
    for doc_id in list(context.deferred_actions):
        context.run_deferred_actions(doc_id)
    store_outcomes(context, new_outcomes)
    return results


def align_updated_columns(session: Session) -> None:
    """Make every changed row of a table update the same columns.

    SQLAlchemy batches only consecutive updates that set the same columns, so mixed edits would
    otherwise take one statement per row.
    """
    changed_rows = list(session.dirty)
    column_names: defaultdict[type, set[str]] = defaultdict(set)
    for row in changed_rows:
        column_names[type(row)] |= set(inspect(row).attrs.keys()) - inspect(row).unmodified
    for row in changed_rows:
        for column_name in column_names[type(row)]:
            flag_modified(row, column_name)


def list_doc_ids(
    raw_entries: Sequence[object], handlers: Handlers
) -> dict[type[SyncedRow], set[UUID]]:
    """Return the documents that the entries name, including entries with an invalid payload."""
    doc_ids: defaultdict[type[SyncedRow], set[UUID]] = defaultdict(set)
    for raw_entry in raw_entries:
        # `parse_entry` has already rejected an entry whose target is invalid.
        with suppress(ValidationError):
            target = EntryTarget.model_validate(raw_entry)
            if target.collection in handlers:
                doc_ids[handlers[target.collection].model].add(target.doc_id)
    return doc_ids


def has_missed_restore(request: PushRequest, stream: Stream) -> bool:
    try:
        return request.cursor is not None and decode_cursor(request.cursor).predates_restore(stream)
    except ApiError:
        # An invalid cursor is no reason to refuse the entries. The next pull replaces it.
        return False


def push_entries(session: Session, caller: Caller, request: PushRequest) -> bytes:
    """Apply the request's entries, commit, and return a `PushResponse` as JSON."""
    # The skew is measured before the stream lock, whose wait is not a clock error.
    server_time = datetime.now(UTC)
    if request.site_id:
        caller.require_sites([request.site_id])
    stream_handlers = SITE_STREAM_HANDLERS if request.site_id else ORG_STREAM_HANDLERS
    handlers: Handlers = {handler.model.collection: handler for handler in stream_handlers}
    parsed_entries = [parse_entry(raw_entry, handlers) for raw_entry in request.entries]

    with write_stream(session, caller.org_id, request.site_id, inserts_in_bulk=True) as writer:
        # The entries that the backup missed must be resent before these.
        if has_missed_restore(request, writer.stream):
            response = PushResponse(
                results=[], documents=DocumentSet(), reset="epoch", server_time=server_time
            )
            return encode_response(response, {})
        context = PushContext(
            caller=caller,
            writer=writer,
            rows=RowCache(session, caller.org_id, request.site_id),
            server_time=server_time,
            clock_skew=server_time - request.device_time,
        )
        results = apply_entries(context, parsed_entries, handlers)
        align_updated_columns(session)
    doc_ids = list_doc_ids(request.entries, handlers)
    documents = read_documents(session, caller, request.site_id, doc_ids)
    session.commit()
    response = PushResponse(results=results, documents=DocumentSet(), server_time=server_time)
    return encode_response(response, documents)
