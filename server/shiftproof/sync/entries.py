"""Validates the raw entries of a push, each by itself."""

from collections import defaultdict
from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.base import SyncedRow
from shiftproof.schemas.sync import (
    EntryError,
    EntryResult,
    EntryTarget,
    PushEntry,
)
from shiftproof.sync.registry import Handlers
from shiftproof.validation import describe_validation_errors

ENTRY_ADAPTER: TypeAdapter[PushEntry] = TypeAdapter(PushEntry)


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
