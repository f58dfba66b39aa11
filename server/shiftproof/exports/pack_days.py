"""What was due and what was done on each day of an inspection pack."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from shiftproof.domain.enums import RunStatus, Schedule
from shiftproof.domain.periods import list_dates
from shiftproof.domain.schedule import Occurrence, find_occurrence
from shiftproof.exports.records import SiteRecords
from shiftproof.exports.run_record import RunRecord
from shiftproof.schemas.templates import TemplateDocument


@dataclass(frozen=True)
class DayEntry:
    """A checklist that was due, a run, or both."""

    name: str
    occurrence: Occurrence | None
    record: RunRecord | None

    @property
    def is_completed_late(self) -> bool:
        completed_at = self.record.run.completed_at if self.record else None
        return bool(completed_at and self.occurrence and completed_at > self.occurrence.due_at)


def list_day_entries(
    records: SiteRecords, templates: Sequence[TemplateDocument], day: date, runs: list[RunRecord]
) -> list[DayEntry]:
    """Return the checklists that were due, by due time, and then the other runs."""
    daily_runs = {
        record.run.template_id: record for record in runs if record.run.schedule is Schedule.DAILY
    }
    entries = []
    for template in templates:
        record = daily_runs.get(template.id)
        is_completed = record is not None and record.run.status is RunStatus.COMPLETED
        occurrence = find_occurrence(
            template, records.site, day, is_completed=is_completed, now=records.read_at
        )
        if occurrence:
            entries.append(DayEntry(record.name if record else template.name, occurrence, record))
    entries.sort(key=lambda entry: (entry.occurrence and entry.occurrence.due_at, entry.name))
    due_run_ids = {entry.record.run.id for entry in entries if entry.record}
    other_runs = [record for record in runs if record.run.id not in due_run_ids]
    return entries + [DayEntry(record.name, None, record) for record in other_runs]


def list_days(
    records: SiteRecords, templates: Sequence[TemplateDocument], from_date: date, to_date: date
) -> dict[date, list[DayEntry]]:
    runs_by_date = defaultdict(list)
    for record in records.runs:
        runs_by_date[record.run.for_date].append(record)
    days = list_dates(from_date, to_date)
    return {day: list_day_entries(records, templates, day, runs_by_date[day]) for day in days}
