"""Renders the PDF of one run, and the inspection pack of a site."""

from collections.abc import Callable
from dataclasses import dataclass

from sqlalchemy.orm import Session

from shiftproof.exports import styles, wording
from shiftproof.exports.cover import write_cover
from shiftproof.exports.document import Document, Text, open_document
from shiftproof.exports.front_matter import describe_origin, write_reading_notes, write_title_band
from shiftproof.exports.limits import require_exportable_size
from shiftproof.exports.pack_days import list_days
from shiftproof.exports.pack_tables import RecordLinks, write_day_table, write_failure_table
from shiftproof.exports.records import SiteRecords, create_period_condition, load_site_records
from shiftproof.exports.run_section import write_run
from shiftproof.models.exports import InspectionPack
from shiftproof.models.runs import Run
from shiftproof.services.managed_sites import load_published_templates
from shiftproof.services.tenancy import Caller
from shiftproof.settings import Settings

# The progress after the summary pages, and after the records. Encoding the file is the rest.
SUMMARY_PERCENT = 5
RECORDS_PERCENT = 95


@dataclass(frozen=True)
class RenderedPdf:
    content: bytearray
    page_count: int


def encode_document(document: Document, title: str) -> RenderedPdf:
    document.set_title(title)
    return RenderedPdf(document.output(), document.pages_count)


def render_run(session: Session, settings: Settings, caller: Caller, run: Run) -> RenderedPdf:
    caller.require_sites([run.site_id])
    require_exportable_size(session, Run.id == run.id)
    records = load_site_records(session, caller, run.site_id, Run.id == run.id)
    [record] = records.runs
    day = wording.format_date(run.for_date)
    title = f"Checklist record  ·  {day}  ·  {records.site.name}"
    with open_document(title) as document:
        document.start_page(f"Continued: {record.name}")
        subtitles = [f"{records.org_name}  ·  {records.site.name}", day]
        write_title_band(document, "Checklist record", Text(record.name, styles.TITLE), subtitles)
        document.write_facts([describe_origin(records)])
        write_run(document, settings, records, record)
        write_reading_notes(document)
        return encode_document(document, title)


def write_records(
    document: Document,
    settings: Settings,
    records: SiteRecords,
    links: RecordLinks,
    report_progress: Callable[[int], None],
) -> None:
    item_count = sum(len(record.items) for record in records.runs)
    written_count = 0
    reported_percent = SUMMARY_PERCENT

    def count_item() -> None:
        nonlocal written_count, reported_percent
        written_count += 1
        percent = (
            SUMMARY_PERCENT + (RECORDS_PERCENT - SUMMARY_PERCENT) * written_count // item_count
        )
        if percent > reported_percent:
            reported_percent = percent
            report_progress(percent)

    for record in records.runs:
        link = links[record.run.id]
        label = f"Record {link.content}  ·  {wording.format_date(record.run.for_date)}"
        document.start_page(f"{label}  ·  Continued: {record.name}")
        document.start_section(f"{label}  ·  {record.name}")
        document.set_link(link.link_id, page=document.page)
        document.write_text(Text(label, styles.STRONG.with_color(styles.PRIMARY)))
        document.write_text(Text(record.name, styles.TITLE))
        document.ln(2)
        write_run(document, settings, records, record, count_item)


def render_pack(
    session: Session,
    settings: Settings,
    caller: Caller,
    pack: InspectionPack,
    report_progress: Callable[[int], None],
) -> RenderedPdf:
    """`report_progress` receives a rising percentage. It may raise to stop the rendering."""
    run_condition = create_period_condition(pack.site_id, pack.from_date, pack.to_date)
    records = load_site_records(session, caller, pack.site_id, run_condition)
    templates = load_published_templates(session, caller.org_id)
    days = list_days(records, templates, pack.from_date, pack.to_date)
    period = wording.format_period(pack.from_date, pack.to_date)
    title = f"Inspection pack  ·  {period}  ·  {records.site.name}"
    with open_document(title) as document:
        write_cover(document, records, period, [entry for day in days.values() for entry in day])
        link_style = styles.STRONG.with_color(styles.PRIMARY)
        links = {
            record.run.id: Text(str(number), link_style, document.add_link())
            for number, record in enumerate(records.runs, start=1)
        }
        write_day_table(document, days, links)
        write_failure_table(document, records, links)
        report_progress(SUMMARY_PERCENT)
        write_records(document, settings, records, links, report_progress)
        return encode_document(document, title)
