"""Applies validated entries in order, each at most once. Business rules are in the handlers."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import bindparam, select

from shiftproof.bulk_inserts import insert_records
from shiftproof.domain.enums import EntryOutcome
from shiftproof.errors import ApiError
from shiftproof.models.streams import AppliedEntry
from shiftproof.schemas.sync import (
    EntryResult,
    PushEntry,
)
from shiftproof.sync.cache import match_ids
from shiftproof.sync.context import PushContext
from shiftproof.sync.entries import create_rejection
from shiftproof.sync.registry import Handlers

SELECT_OUTCOMES = select(AppliedEntry.entry_id, AppliedEntry.outcome).where(
    AppliedEntry.stream_id == bindparam("stream_id"), match_ids(AppliedEntry.entry_id)
)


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
