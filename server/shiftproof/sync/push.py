"""The transaction of a push: locks the stream, applies the batch and reads its documents."""

from collections import defaultdict
from datetime import UTC, datetime

from sqlalchemy import inspect
from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from shiftproof.errors import ApiError
from shiftproof.models.streams import Stream
from shiftproof.schemas.sync import (
    DocumentSet,
    PushRequest,
    PushResponse,
)
from shiftproof.services.tenancy import Caller
from shiftproof.streams import write_stream
from shiftproof.sync.batch import apply_entries
from shiftproof.sync.cache import RowCache
from shiftproof.sync.context import PushContext
from shiftproof.sync.cursor import decode_cursor
from shiftproof.sync.documents import encode_response, read_documents
from shiftproof.sync.entries import list_doc_ids, parse_entry
from shiftproof.sync.members import MemberCache
from shiftproof.sync.registry import ORG_STREAM_HANDLERS, SITE_STREAM_HANDLERS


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
    handlers = SITE_STREAM_HANDLERS if request.site_id else ORG_STREAM_HANDLERS
    parsed_entries = [parse_entry(raw_entry, handlers) for raw_entry in request.entries]

    with write_stream(session, caller.org_id, request.site_id, inserts_in_bulk=True) as writer:
        # The entries that the backup missed must be resent before these.
        if has_missed_restore(request, writer.stream):
            response = PushResponse(
                results=[], documents=DocumentSet(), reset="epoch", server_time=server_time
            )
            return encode_response(response, {})
        rows = RowCache(session, caller.org_id, request.site_id)
        context = PushContext(
            caller=caller,
            writer=writer,
            rows=rows,
            members=MemberCache(rows, writer.stream_id),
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
