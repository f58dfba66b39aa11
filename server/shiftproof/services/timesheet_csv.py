"""The payroll export: one row per work session."""

import csv
import io
import re
from datetime import datetime
from zoneinfo import ZoneInfo

from shiftproof.domain.enums import TimeEntryFlag
from shiftproof.services.timesheets import Timesheet, TimesheetLine

COLUMN_NAMES = [
    *("Person", "Person ID", "Date", "Site", "Start", "End", "Minutes", "Hours"),
    *("Overlap minutes", "Status", "Flags", "Clocked in", "Clocked out", "Reviewed by", "Reason"),
]
FLAG_LABELS: dict[str, str] = {
    TimeEntryFlag.OUTSIDE_ZONE: "Outside the zone",
    TimeEntryFlag.NO_FIX: "No location",
    TimeEntryFlag.MOCK_LOCATION: "Mock location",
    TimeEntryFlag.CLOCK_SKEW: "Phone clock wrong",
    TimeEntryFlag.MISSED_CLOCK_OUT: "Missed clock-out",
    TimeEntryFlag.OVERLAP: "Overlap",
}
# Where a spreadsheet would see a formula begin. One that splits on semicolons or tabs also starts
# a cell after those, and after a line break.
FORMULA_START = re.compile(r'(?:^|(?<=[;\t\r\n]))(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')


def escape_formulas(text: str) -> str:
    return FORMULA_START.sub("'", text)


def format_site_time(instant: datetime | None, time_zone: str) -> str:
    """Include the UTC offset, which explains a night on which the clocks change."""
    if instant is None:
        return ""
    return instant.astimezone(ZoneInfo(time_zone)).isoformat(sep=" ", timespec="minutes")


def describe_status(line: TimesheetLine) -> str:
    if line.work_session.end is None:
        return "Open, not counted"
    if line.work_session.needs_review:
        return "Needs review"
    if line.work_session.correction:
        return "Corrected"
    return "Approved" if line.work_session.reviews else "Recorded"


def create_row(timesheet: Timesheet, line: TimesheetLine) -> list[str]:
    work_session, time_zone = line.work_session, line.time_zone
    clock_in, clock_out = work_session.clock_in, work_session.clock_out
    flags = dict.fromkeys([*clock_in.flags, *(clock_out.flags if clock_out else [])])
    review = work_session.correction or next(reversed(work_session.reviews), None)
    return [
        timesheet.display_names[clock_in.user_id],
        str(clock_in.user_id),
        line.site_date.isoformat(),
        line.site.name,
        format_site_time(work_session.start, time_zone),
        format_site_time(work_session.end, time_zone),
        str(line.counted_time.worked_minutes),
        f"{line.counted_time.worked_minutes / 60:.2f}",
        str(line.counted_time.overlap_minutes),
        describe_status(line),
        ", ".join(FLAG_LABELS[flag] for flag in flags),
        format_site_time(clock_in.device_time, time_zone),
        format_site_time(clock_out.device_time if clock_out else None, time_zone),
        timesheet.display_names[review.reviewer_id] if review else "",
        (review.reason or "") if review else "",
    ]


def encode_timesheet_csv(timesheet: Timesheet) -> bytes:
    """Start with a byte order mark, without which Excel does not read the file as UTF-8."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(COLUMN_NAMES)
    for lines in timesheet.lines_by_user_id.values():
        writer.writerows(map(escape_formulas, create_row(timesheet, line)) for line in lines)
    return output.getvalue().encode("utf-8-sig")
