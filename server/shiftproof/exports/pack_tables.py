"""The tables that lead from the cover of an inspection pack to its records."""

from collections.abc import Mapping
from datetime import date
from uuid import UUID

from shiftproof.domain.enums import ResponseResult, RunStatus, UploadState
from shiftproof.domain.schedule import OccurrenceState
from shiftproof.exports import styles, wording
from shiftproof.exports.document import Cell, Document, Table, Text
from shiftproof.exports.pack_days import DayEntry
from shiftproof.exports.records import SiteRecords
from shiftproof.exports.run_record import ItemRecord, RunRecord

# Run id to its record's number, as a link.
RecordLinks = Mapping[UUID, Text]

DAY_TABLE = Table(
    [32, 46, 32, 16, 36, 16], ["Day", "Checklist", "Status", "Score", "Remarks", "Record"]
)
FAILURE_TABLE = Table([32, 58, 26, 46, 16], ["Day", "Check", "Answer", "Fix", "Record"])

OCCURRENCE_LABELS = {
    OccurrenceState.MISSED: Text("Missed", wording.DANGER),
    OccurrenceState.OVERDUE: Text("Overdue", wording.WARNING),
    OccurrenceState.DUE: Text("Not due yet", wording.NEUTRAL),
}


def describe_status(entry: DayEntry) -> Cell:
    if entry.is_completed_late:
        return [Text("Completed late", wording.WARNING)]
    cell = []
    if entry.occurrence and entry.occurrence.state in OCCURRENCE_LABELS:
        cell.append(OCCURRENCE_LABELS[entry.occurrence.state])
    if entry.record:
        label = wording.RUN_STATUS_LABELS[entry.record.run.status]
        cell.append(Text(label.content, styles.CAPTION) if cell else label)
    return cell


def describe_checklist(entry: DayEntry) -> Cell:
    if entry.occurrence is None:
        timing = "Extra check"
    else:
        timing = f"Due {entry.occurrence.due_time or 'by the end of the day'}"
    return [Text(entry.name), Text(timing, styles.CAPTION)]


def list_remarks(record: RunRecord) -> Cell:
    remarks = []
    if fail_count := record.score.fail_count:
        failures = wording.format_count(fail_count, "failed check")
        remarks.append(Text(failures, styles.CAPTION.with_color(styles.DANGER)))
    if changed_count := record.changed_answer_count:
        remarks.append(Text(wording.format_count(changed_count, "changed answer"), styles.NOTICE))
    if pending_count := sum(
        media.upload_state is not UploadState.UPLOADED for media in record.media
    ):
        images = wording.format_count(pending_count, "image")
        remarks.append(Text(f"{images} not uploaded", styles.NOTICE))
    if record.has_late_sync:
        remarks.append(Text("Synced late", styles.NOTICE))
    return remarks


def describe_entry(entry: DayEntry, links: RecordLinks) -> list[Cell]:
    cells = [describe_checklist(entry), describe_status(entry)]
    if entry.record is None:
        return [*cells, [], [], []]
    percent = entry.record.score.percent if entry.record.run.completed_at else None
    score = [] if percent is None else [Text(wording.format_percent(percent))]
    return [*cells, score, list_remarks(entry.record), [links[entry.record.run.id]]]


def write_day_table(
    document: Document, days: Mapping[date, list[DayEntry]], links: RecordLinks
) -> None:
    document.start_page("Day by day, continued")
    document.start_section("Day by day")
    document.write_text(Text("Day by day", styles.TITLE))
    document.ln(3)
    document.start_table(DAY_TABLE)
    for day, entries in days.items():
        empty_row: list[Cell] = [[Text("Nothing due", styles.CAPTION)], [], [], [], []]
        rows = [describe_entry(entry, links) for entry in entries] or [empty_row]
        for index, cells in enumerate(rows):
            # Later rows repeat the date, because a page may begin with one.
            day_label = Text(wording.format_date(day), styles.CAPTION if index else styles.STRONG)
            document.write_row(DAY_TABLE.widths, [[day_label], *cells], padding=1.2)
        document.draw_rule(document.y)


def summarize_fix(records: SiteRecords, record: RunRecord, item_record: ItemRecord) -> Cell:
    if item_record.fix is None:
        is_pending = item_record.item.critical and record.run.status is RunStatus.IN_PROGRESS
        reason = "checklist not finished" if is_pending else "not a critical check"
        return [Text(f"No task: {reason}", styles.CAPTION)]
    task = item_record.fix.task
    cell = [wording.FIX_STATUS_LABELS[task.status]]
    if task.completed_at:
        completed_at = records.format_instant(task.completed_at)
        cell += [
            Text(completed_at, styles.CAPTION),
            Text(records.get_name(task.completed_by), styles.CAPTION),
        ]
    return cell


def summarize_failure(item_record: ItemRecord) -> Cell:
    failures = [
        Text(wording.format_answer(answer.item, answer.response.value, ResponseResult.FAIL))
        for answer in item_record.answers
        if answer.response.result is ResponseResult.FAIL
    ]
    return failures or [Text("Changed after it failed", styles.NOTICE)]


def write_failure_table(document: Document, records: SiteRecords, links: RecordLinks) -> None:
    failures = [
        (record, item_record)
        for record in records.runs
        for item_record in record.items
        if item_record.result is ResponseResult.FAIL or item_record.fix
    ]
    if not failures:
        return
    title = "Failed checks and their fixes"
    document.start_page(f"{title}, continued")
    document.start_section(title)
    document.write_text(Text(title, styles.TITLE))
    document.ln(3)
    document.start_table(FAILURE_TABLE)
    for record, item_record in failures:
        cells = [
            [Text(wording.format_date(record.run.for_date))],
            [Text(item_record.item.label, styles.STRONG), Text(record.name, styles.CAPTION)],
            summarize_failure(item_record),
            summarize_fix(records, record, item_record),
            [links[record.run.id]],
        ]
        document.write_row(FAILURE_TABLE.widths, cells)
        document.draw_rule(document.y)
