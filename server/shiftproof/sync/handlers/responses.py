"""Applies outbox entries of checklist answers."""

from collections.abc import Sequence

from shiftproof.domain.enums import AuditAction, EntryOutcome
from shiftproof.domain.grading import grade_answer, is_valid_value
from shiftproof.domain.ids import derive_response_id
from shiftproof.domain.run_results import GradedAnswer, is_critical_failure
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.runs import ResponseEntry
from shiftproof.schemas.templates import TemplateItem
from shiftproof.sync.context import Handler, PushContext
from shiftproof.sync.corrective_tasks import defer_failure_handling, preload_corrective_tasks


def preload_rows(context: PushContext, entries: Sequence[ResponseEntry]) -> None:
    context.rows.load(Run, [entry.payload.run_id for entry in entries])
    context.rows.load(TemplateVersion, [entry.payload.template_version_id for entry in entries])
    preload_corrective_tasks(context, [entry.payload.run_id for entry in entries])


def get_answered_item(context: PushContext, entry: ResponseEntry, run: Run) -> TemplateItem:
    """Return the item as the entry's author saw it, after checking that the answer fits it."""
    answer = entry.payload
    version = context.rows.get(TemplateVersion, answer.template_version_id)
    item = version.items_by_id.get(answer.item_id)
    if item is None or version.template_id != run.template_id:
        problem = f"itemId {answer.item_id} is not an item of run {run.id}"
    elif entry.doc_id != derive_response_id(run.id, item.id, context.caller.user_id):
        problem = f"docId {entry.doc_id} is not derived from runId, itemId and the caller"
    elif not is_valid_value(item, answer.value):
        problem = f"value of type {type(answer.value).__name__} does not fit kind {item.kind}"
    else:
        return item
    raise ApiError(422, ErrorCode.INVALID_ENTRY, problem)


def is_outdated(context: PushContext, entry: ResponseEntry, response: ItemResponse) -> bool:
    """Return whether the same user gave a later answer on another device.

    A stored answer from this batch, or from before the device's last contact, precedes the entry
    whatever the device's clock says.
    """
    last_contact_at = entry.last_server_contact_at
    precedes_entry = response.server_time == context.server_time or (
        last_contact_at is not None and response.server_time <= last_contact_at
    )
    return not precedes_entry and entry.payload.answered_at < response.answered_at


def describe_answer(response: ItemResponse) -> dict[str, object]:
    return {"value": response.value, "result": response.result}


def apply_entry(context: PushContext, entry: ResponseEntry) -> EntryOutcome:
    answer = entry.payload
    run = context.rows.get(Run, answer.run_id)
    item = get_answered_item(context, entry, run)
    response = context.rows.find(ItemResponse, entry.doc_id)
    if response is None:
        response = ItemResponse(
            id=entry.doc_id,
            org_id=run.org_id,
            site_id=run.site_id,
            run_id=run.id,
            item_id=item.id,
            user_id=context.caller.user_id,
            media_ids=[],
        )
    elif is_outdated(context, entry, response):
        return EntryOutcome.SUPERSEDED

    before = describe_answer(response)
    response.template_version_id = answer.template_version_id
    response.value = answer.value
    response.result = grade_answer(
        item, answer.value, not_applicable=answer.not_applicable, scan_format=answer.scan_format
    )
    response.note = answer.note
    response.scan_format = answer.scan_format
    response.answered_at = answer.answered_at
    response.server_time = context.server_time
    context.save(response)

    after = describe_answer(response)
    if before["result"] is not None and before != after:
        context.record_audit_event(entry, response, AuditAction.ANSWER_CHANGED, before, after)
    if is_critical_failure(GradedAnswer(item, response.result, response.note)):
        defer_failure_handling(context, entry, response, item, has_changed=before != after)
    return EntryOutcome.APPLIED


HANDLER = Handler(ItemResponse, apply_entry, preload_rows)
