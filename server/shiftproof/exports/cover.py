"""The cover of an inspection pack, with its summary figures."""

from collections.abc import Sequence
from dataclasses import dataclass

from shiftproof.domain.enums import RunStatus, TaskStatus, UploadState
from shiftproof.domain.run_results import RunScore
from shiftproof.domain.schedule import OccurrenceState
from shiftproof.exports import styles, wording
from shiftproof.exports.document import CONTENT_WIDTH, MARGIN, Cell, Document, Text
from shiftproof.exports.front_matter import describe_origin, write_reading_notes, write_title_band
from shiftproof.exports.pack_days import DayEntry
from shiftproof.exports.records import SiteRecords
from shiftproof.models.organisation import Site

FIGURE_COLUMN_COUNT = 4
FIGURE_GAP = 3
FIGURE_HEIGHT = 20
FIGURE_WIDTH = (CONTENT_WIDTH - FIGURE_GAP * (FIGURE_COLUMN_COUNT - 1)) / FIGURE_COLUMN_COUNT


@dataclass(frozen=True)
class Figure:
    value: str
    label: str
    color: str = styles.PRIMARY


def create_problem_figure(count: int, label: str, color: str = styles.WARNING) -> Figure:
    return Figure(f"{count:,}", label, color if count else styles.MUTED)


def list_figures(records: SiteRecords, entries: Sequence[DayEntry]) -> list[Figure]:
    runs = records.runs
    states = [entry.occurrence.state for entry in entries if entry.occurrence]
    # As in the completion report, a checklist counts once it is done or past its due time.
    due_count = len(states) - states.count(OccurrenceState.DUE)
    statuses = [record.run.status for record in runs]
    scores = [record.score for record in runs]
    completed_scores = [record.score for record in runs if record.run.completed_at]
    total_score = RunScore(
        pass_count=sum(score.pass_count for score in completed_scores),
        fail_count=sum(score.fail_count for score in completed_scores),
        not_applicable_count=0,
    )
    fix_statuses = [fix.task.status for record in runs for fix in record.fixes]
    upload_states = [media.upload_state for record in runs for media in record.media]
    return [
        Figure(f"{states.count(OccurrenceState.DONE):,} of {due_count:,}", "Due checklists done"),
        create_problem_figure(states.count(OccurrenceState.MISSED), "Missed", styles.DANGER),
        create_problem_figure(sum(entry.is_completed_late for entry in entries), "Completed late"),
        create_problem_figure(statuses.count(RunStatus.ABANDONED), "Abandoned", styles.DANGER),
        Figure(wording.format_percent(total_score.percent), "Score of completed"),
        create_problem_figure(
            sum(score.fail_count for score in scores), "Failed checks", styles.DANGER
        ),
        Figure(
            f"{fix_statuses.count(TaskStatus.DONE):,} of {len(fix_statuses):,}",
            "Corrective tasks done",
        ),
        create_problem_figure(
            sum(record.changed_answer_count for record in runs), "Changed answers"
        ),
        Figure(f"{len(runs):,}", "Records in this pack"),
        create_problem_figure(sum(record.has_late_sync for record in runs), "Records synced late"),
        Figure(f"{len(upload_states):,}", "Photos and signatures"),
        create_problem_figure(
            len(upload_states) - upload_states.count(UploadState.UPLOADED),
            "Images not uploaded yet",
        ),
    ]


def write_figures(document: Document, figures: Sequence[Figure]) -> None:
    for start_index in range(0, len(figures), FIGURE_COLUMN_COUNT):
        document.ensure_space(FIGURE_HEIGHT)
        y = document.y
        for index, figure in enumerate(figures[start_index : start_index + FIGURE_COLUMN_COUNT]):
            x = MARGIN + index * (FIGURE_WIDTH + FIGURE_GAP)
            document.fill_rectangle(styles.BACKGROUND, x, y, FIGURE_WIDTH, FIGURE_HEIGHT)
            document.fill_rectangle(figure.color, x, y, 1, FIGURE_HEIGHT)
            value = Text(figure.value, styles.Style(15, figure.color, is_bold=True))
            document.draw_lines([value, Text(figure.label, styles.CAPTION)], x + 4, y + 4)
        document.set_y(y + FIGURE_HEIGHT + FIGURE_GAP)


def describe_clocks(site: Site) -> Cell:
    cell = [Text(f"{site.timezone}, with days that start at {site.day_start}")]
    for clock in reversed(site.earlier_clocks):
        replaced_at = wording.format_instant(clock.replaced_at, clock.timezone)
        description = f"{clock.timezone}, with days that started at {clock.day_start}"
        cell.append(Text(f"Until {replaced_at}: {description}", styles.CAPTION))
    return cell


def write_cover(
    document: Document, records: SiteRecords, period: str, entries: Sequence[DayEntry]
) -> None:
    site = records.site
    document.start_page()
    document.start_section("Summary")
    title = Text(site.name, styles.DISPLAY)
    write_title_band(document, "Inspection pack", title, [records.org_name, period])
    document.write_facts(
        [
            ("Site zone", [Text(f"{site.radius_m:,} m around {site.lat:.5f}, {site.lng:.5f}")]),
            ("Time zone", describe_clocks(site)),
            describe_origin(records),
        ]
    )
    document.write_heading("Summary")
    write_figures(document, list_figures(records, entries))
    write_reading_notes(document)
