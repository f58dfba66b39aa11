"""How an export words dates, answers and states."""

from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from shiftproof.domain.enums import ItemKind, ResponseResult, RunStatus, TaskStatus
from shiftproof.domain.grading import AnswerValue
from shiftproof.domain.work_sessions import MAX_CLOCK_SKEW
from shiftproof.exports import styles
from shiftproof.exports.document import Text
from shiftproof.exports.run_record import is_late_sync
from shiftproof.schemas.templates import TemplateItem

SUCCESS = styles.STRONG.with_color(styles.SUCCESS)
WARNING = styles.STRONG.with_color(styles.WARNING)
DANGER = styles.STRONG.with_color(styles.DANGER)
NEUTRAL = styles.STRONG.with_color(styles.MUTED)

RESULT_LABELS = {
    ResponseResult.PASS: Text("Pass", SUCCESS),
    ResponseResult.FAIL: Text("Fail", DANGER),
    ResponseResult.NA: Text("N/A", NEUTRAL),
}
RUN_STATUS_LABELS = {
    RunStatus.COMPLETED: Text("Completed", SUCCESS),
    RunStatus.ABANDONED: Text("Abandoned", DANGER),
    RunStatus.IN_PROGRESS: Text("Not finished", WARNING),
}
FIX_STATUS_LABELS = {
    TaskStatus.OPEN: Text("Not fixed: open", DANGER),
    TaskStatus.IN_PROGRESS: Text("Not fixed: in progress", WARNING),
    TaskStatus.BLOCKED: Text("Not fixed: blocked", DANGER),
    TaskStatus.CANCELLED: Text("Not fixed: cancelled", NEUTRAL),
    TaskStatus.DONE: Text("Fixed", SUCCESS),
}


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_date(day: date) -> str:
    return f"{day:%a} {day.day} {day:%b %Y}"


def format_period(from_date: date, to_date: date) -> str:
    if from_date == to_date:
        return format_date(from_date)
    return f"{format_date(from_date)} to {format_date(to_date)}"


def format_instant(instant: datetime, time_zone: str) -> str:
    """The zone's abbreviation tells apart the two hours that daylight saving repeats."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time.day} {local_time:%b %Y, %H:%M %Z}"


def format_duration(duration: timedelta) -> str:
    hours, minutes = divmod(max(0, duration // timedelta(minutes=1)), 60)
    if hours >= 48:
        return format_count(hours // 24, "day")
    return f"{hours} h {minutes} min" if hours else f"{minutes} min"


def format_percent(percent: int | None) -> str:
    return "None" if percent is None else f"{percent}%"


def format_number(value: float) -> str:
    return str(value).removesuffix(".0")


def append_unit(text: str, item: TemplateItem) -> str:
    return f"{text} {item.unit}" if item.unit else text


def format_requirement(item: TemplateItem) -> str:
    """Return what an answer is graded against, or an empty string."""
    if item.kind is ItemKind.SCAN and item.expected_code:
        return f"Expected code: {item.expected_code}"
    if item.min is not None and item.max is not None:
        return append_unit(f"Limits: {format_number(item.min)} to {format_number(item.max)}", item)
    if item.min is not None:
        return append_unit(f"Limit: at least {format_number(item.min)}", item)
    if item.max is not None:
        return append_unit(f"Limit: at most {format_number(item.max)}", item)
    return ""


def format_answer(item: TemplateItem, value: AnswerValue, result: ResponseResult | None) -> str:
    if result is None:
        return "Not answered"
    if result is ResponseResult.NA or item.kind is ItemKind.PASSFAIL:
        return RESULT_LABELS[result].content
    if item.kind is ItemKind.PHOTO:
        return "Photo taken"
    if item.kind is ItemKind.SIGNATURE:
        return "Signed"
    if isinstance(value, int | float):
        return append_unit(format_number(value), item)
    return value or "Removed"


def describe_sync(device_time: datetime, server_time: datetime) -> list[Text]:
    """Return a notice when the server's time is far from the device's."""
    if is_late_sync(device_time, server_time):
        return [Text(f"Synced {format_duration(server_time - device_time)} later", styles.NOTICE)]
    if device_time - server_time > MAX_CLOCK_SKEW:
        lead = format_duration(device_time - server_time)
        return [Text(f"Phone clock {lead} ahead", styles.NOTICE)]
    return []
