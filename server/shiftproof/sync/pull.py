"""Reads the documents of one stream that changed after a cursor, one page at a time."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from shiftproof.errors import ForbiddenError
from shiftproof.models.streams import Stream
from shiftproof.schemas.sync import Deletion, DocumentSet, PullResponse
from shiftproof.services.tenancy import Caller
from shiftproof.sync.cursor import Cursor, FirstPull, decode_cursor, encode_cursor
from shiftproof.sync.documents import (
    DocumentGroups,
    EncodedDocuments,
    encode_response,
    merge_documents,
)
from shiftproof.sync.pull_statements import (
    CHANGED_OLD_ROOT_IDS,
    DELETIONS,
    select_changes,
    select_current_records,
    select_unchanged_rows,
)
from shiftproof.sync.visibility import create_read_parameters
from shiftproof.sync.window import PRUNING_MARGIN, WINDOW_LENGTH

MAX_PAGE_DOCUMENT_COUNT = 5000

DELETIONS_ADAPTER = TypeAdapter(list[Deletion])


@dataclass(frozen=True)
class Page:
    cursor: Cursor
    documents: EncodedDocuments = field(default_factory=dict)
    deletions: list[Deletion] = field(default_factory=list)


@dataclass(frozen=True)
class StreamReader:
    session: Session
    caller: Caller
    stream: Stream
    parameters: dict[str, object]
    window_start: datetime

    @property
    def is_site_stream(self) -> bool:
        return self.stream.id != self.stream.org_id

    def create_first_cursor(self) -> Cursor:
        first_pull = FirstPull(window_start=self.window_start, last_version=self.stream.version)
        return Cursor(
            epoch=self.stream.epoch,
            access_version=self.caller.access_version,
            version=0,
            first_pull=first_pull if self.is_site_stream else None,
        )

    def find_reset_reason(self, cursor: Cursor) -> Literal["access", "epoch"] | None:
        if cursor.predates_restore(self.stream):
            return "epoch"
        if cursor.access_version != self.caller.access_version:
            return "access"
        return None

    def read_range(
        self, statement: DocumentGroups, since_version: int, until_version: int, **values: object
    ) -> tuple[EncodedDocuments, int]:
        """Return a page of the version range, and the version up to which it is complete."""
        page_parameters = {
            "since_version": since_version,
            "until_version": until_version,
            "page_size": MAX_PAGE_DOCUMENT_COUNT,
        }
        rows = self.session.execute(statement, self.parameters | page_parameters | values).all()
        is_full = sum(row.document_count for row in rows) == MAX_PAGE_DOCUMENT_COUNT
        last_version = max(row.last_version for row in rows) if is_full else until_version
        return {row.collection: row.documents for row in rows}, last_version

    def read_old_records(self, since_version: int, until_version: int) -> EncodedDocuments:
        """Return the other rows of each old record that changed in the version range."""
        parameters = self.parameters | {
            "since_version": since_version,
            "until_version": until_version,
            "window_start": self.window_start + PRUNING_MARGIN,
        }
        root_ids = list(self.session.scalars(CHANGED_OLD_ROOT_IDS, parameters))
        if not root_ids:
            return {}
        rows = self.session.execute(
            select_unchanged_rows(self.caller.is_manager), parameters | {"root_ids": root_ids}
        )
        return {row.collection: row.documents for row in rows}

    def read_window(self, cursor: Cursor, first_pull: FirstPull) -> Page:
        documents, version = self.read_range(
            select_current_records(self.caller.is_manager),
            cursor.version,
            first_pull.last_version,
            window_start=first_pull.window_start,
        )
        remainder = first_pull if version < first_pull.last_version else None
        return Page(
            cursor.model_copy(update={"version": version, "first_pull": remainder}), documents
        )

    def read_changes(self, cursor: Cursor) -> Page:
        if cursor.version == self.stream.version:
            return Page(cursor)
        statement = select_changes(self.is_site_stream, self.caller.is_manager)
        documents, version = self.read_range(statement, cursor.version, self.stream.version)
        deletions = DELETIONS_ADAPTER.validate_json(f"[{documents.pop(DELETIONS, '')}]")
        if self.is_site_stream and documents:
            documents = merge_documents([self.read_old_records(cursor.version, version), documents])
        return Page(cursor.model_copy(update={"version": version}), documents, deletions)


def pull_page(session: Session, caller: Caller, site_id: UUID | None, since: str | None) -> bytes:
    """Return a `PullResponse` as JSON."""
    server_time = datetime.now(UTC)
    parameters = create_read_parameters(caller, site_id)
    stream = session.get(Stream, site_id or caller.org_id)
    if stream is None or stream.org_id != caller.org_id:
        raise ForbiddenError(f"site_id {site_id} is not a site of org_id {caller.org_id}")
    reader = StreamReader(session, caller, stream, parameters, server_time - WINDOW_LENGTH)

    cursor = decode_cursor(since) if since else reader.create_first_cursor()
    reset = reader.find_reset_reason(cursor)
    if reset:
        page = Page(reader.create_first_cursor())
    elif cursor.first_pull:
        page = reader.read_window(cursor, cursor.first_pull)
    else:
        page = reader.read_changes(cursor)

    response = PullResponse(
        documents=DocumentSet(),
        deletions=page.deletions,
        cursor=encode_cursor(page.cursor),
        has_more=page.cursor.version < stream.version,
        reset=reset,
        server_time=server_time,
    )
    return encode_response(response, page.documents)
