"""Prints the record of one run: its facts, then each item with its answers and its fix."""

from collections.abc import Callable

from shiftproof.domain.barcode import MANUAL_SCAN_FORMAT
from shiftproof.domain.enums import ItemKind, ResponseResult
from shiftproof.domain.grading import can_fail
from shiftproof.exports import styles, wording
from shiftproof.exports.document import CONTENT_WIDTH, Cell, Document, Table, Text
from shiftproof.exports.evidence import get_evidence_height, write_evidence
from shiftproof.exports.records import SiteRecords
from shiftproof.exports.run_facts import list_run_facts
from shiftproof.exports.run_record import Answer, Fix, ItemRecord, RunRecord
from shiftproof.models.base import JsonObject
from shiftproof.schemas.runs import RunDocument
from shiftproof.schemas.templates import TemplateItem
from shiftproof.settings import Settings

ITEM_TABLE = Table([60, 58, 16, 44], ["Check", "Answer", "Result", "Recorded by"])


def describe_item(item: TemplateItem) -> Cell:
    importance = "Safety critical" if item.safety_critical else "Critical" if item.critical else ""
    return [
        Text(item.label, styles.STRONG),
        Text(wording.format_requirement(item), styles.CAPTION),
        Text(importance, styles.CAPTION),
    ]


def format_audited_answer(item: TemplateItem, fields: JsonObject | None) -> str:
    values = fields or {}
    result = ResponseResult(values["result"]) if values.get("result") else None
    answer = wording.format_answer(item, values.get("value"), result)
    is_failed_value = result is ResponseResult.FAIL and item.kind is not ItemKind.PASSFAIL
    return f"{answer} (Fail)" if is_failed_value else answer


def describe_answer(records: SiteRecords, answer: Answer) -> Cell:
    response, item = answer.response, answer.item
    cell = [Text(wording.format_answer(item, response.value, response.result))]
    if response.scan_format and response.value:
        is_typed = response.scan_format == MANUAL_SCAN_FORMAT
        cell.append(
            Text("Typed by hand", styles.NOTICE) if is_typed else Text("Scanned", styles.CAPTION)
        )
    if response.note:
        cell += [Text("Note", styles.LABEL), Text(response.note)]
    for change in answer.changes:
        changed_at = records.format_instant(change.device_time)
        before = format_audited_answer(item, change.before)
        cell += [
            Text(f"Changed {changed_at}", styles.NOTICE),
            Text(f"Was: {before}", styles.NOTICE),
        ]
    for removal in answer.media_removals:
        removed_at = records.format_instant(removal.device_time)
        cell.append(Text(f"Image removed {removed_at}", styles.NOTICE))
    return cell


def describe_result(answer: Answer) -> Cell:
    """An item that cannot fail is recorded and not passed, as in the score."""
    result = answer.response.result
    if result is None or (result is ResponseResult.PASS and not can_fail(answer.item)):
        return []
    return [wording.RESULT_LABELS[result]]


def describe_author(records: SiteRecords, run: RunDocument, answer: Answer) -> Cell:
    response = answer.response
    cell = [
        Text(records.get_name(response.user_id)),
        Text(records.format_instant(response.answered_at), styles.CAPTION),
        *wording.describe_sync(response.answered_at, response.server_time),
    ]
    if run.completed_at and response.answered_at > run.completed_at:
        cell.append(Text("Answered after completion", styles.NOTICE))
    return cell


def describe_fix(records: SiteRecords, fix: Fix) -> Cell:
    task = fix.task
    cell = [wording.FIX_STATUS_LABELS[task.status]]
    if task.completed_at:
        completed_at = records.format_instant(task.completed_at)
        cell.append(Text(f"{completed_at} by {records.get_name(task.completed_by)}"))
    else:
        assignee = records.get_name(task.assignee_id)
        cell.append(Text(f"Assigned to {assignee}" if task.assignee_id else "Not assigned"))
    if task.due_at:
        is_late = (task.completed_at or records.read_at) > task.due_at
        due_at = records.format_instant(task.due_at)
        cell.append(
            Text(f"Not done by its due time, {due_at}", styles.NOTICE)
            if is_late
            else Text(f"Due {due_at}", styles.CAPTION)
        )
    if task.lat is not None and task.lng is not None:
        cell.append(Text(f"Marked done at {task.lat:.5f}, {task.lng:.5f}", styles.CAPTION))
    for comment in fix.comments:
        created_at = records.format_instant(comment.created_at)
        author = records.get_name(comment.author_id)
        cell += [Text(f"Comment, {created_at} by {author}", styles.LABEL), Text(comment.body)]
    return cell


def write_fix(document: Document, settings: Settings, records: SiteRecords, fix: Fix) -> None:
    title_width = ITEM_TABLE.widths[0]
    title = [Text("Corrective task", styles.LABEL), Text(fix.task.title)]
    document.write_row(
        [title_width, CONTENT_WIDTH - title_width],
        [title, describe_fix(records, fix)],
        fill=styles.BACKGROUND,
        keep_with_next=get_evidence_height(fix.media),
    )
    write_evidence(document, settings, records, fix.media, styles.BACKGROUND)


def write_item(
    document: Document,
    settings: Settings,
    records: SiteRecords,
    run: RunDocument,
    record: ItemRecord,
) -> None:
    if not record.answers:
        unanswered = Text(
            "Not answered", wording.WARNING if record.item.required else styles.CAPTION
        )
        document.write_row(ITEM_TABLE.widths, [describe_item(record.item), [unanswered], [], []])
    for answer in record.answers:
        cells = [
            describe_item(answer.item),
            describe_answer(records, answer),
            describe_result(answer),
            describe_author(records, run, answer),
        ]
        evidence_height = get_evidence_height(answer.media)
        document.write_row(ITEM_TABLE.widths, cells, keep_with_next=evidence_height)
        write_evidence(document, settings, records, answer.media)
    if record.fix:
        write_fix(document, settings, records, record.fix)
    document.draw_rule(document.y)


def write_run(
    document: Document,
    settings: Settings,
    records: SiteRecords,
    record: RunRecord,
    on_item_written: Callable[[], None] | None = None,
) -> None:
    document.write_facts(list_run_facts(records, record))
    document.ln(5)
    document.start_table(ITEM_TABLE)
    section = None
    for item_record in record.items:
        if item_record.section and item_record.section != section:
            title = [Text(item_record.section, styles.LABEL.with_color(styles.PRIMARY))]
            first_media = item_record.answers[0].media if item_record.answers else []
            document.write_row(
                [CONTENT_WIDTH],
                [title],
                fill=styles.PRIMARY_TINT,
                padding=1,
                keep_with_next=22 + get_evidence_height(first_media),
            )
        section = item_record.section
        write_item(document, settings, records, record.run, item_record)
        if on_item_written:
            on_item_written()
