"""When a daily checklist is due at a site, and whether it was done."""

from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from shiftproof.domain.clock_history import get_site_due_instant
from shiftproof.domain.enums import Schedule
from shiftproof.domain.site_time import get_site_date
from shiftproof.models.organisation import Site
from shiftproof.schemas.templates import ScheduleFields, SchedulePeriod, TemplateDocument


class OccurrenceState(StrEnum):
    DUE = "due"
    OVERDUE = "overdue"
    DONE = "done"
    MISSED = "missed"


@dataclass(frozen=True)
class Occurrence:
    """A daily checklist at one site on one date. With no `due_time` it is due at the day's end."""

    state: OccurrenceState
    due_time: str | None
    due_at: datetime


def is_scheduled(fields: ScheduleFields, site_id: UUID, site_date: date) -> bool:
    return (
        fields.active
        and fields.schedule == Schedule.DAILY
        and site_id in fields.site_ids
        and site_date.isoweekday() in fields.weekdays
    )


def find_period_before(template: TemplateDocument, instant: datetime) -> SchedulePeriod | None:
    periods = [period for period in template.schedule_history if period.effective_from < instant]
    return periods[-1] if periods else None


def was_scheduled_by_due_time(
    template: TemplateDocument, site: Site, site_date: date, due_at: datetime
) -> bool:
    """A checklist that reached the site only after its due time could not be done on time."""
    period = find_period_before(template, due_at)
    return (
        period is not None and is_scheduled(period, site.id, site_date) and site.created_at < due_at
    )


def find_past_schedule(
    template: TemplateDocument, site: Site, site_date: date, is_completed: bool
) -> SchedulePeriod | None:
    """Withdrawing a checklist after its completion or its due time keeps that day's occurrence."""
    day_end = get_site_due_instant(site, site_date, None)
    periods = [period for period in template.schedule_history if period.effective_from < day_end]
    for period in reversed(periods):
        if not is_scheduled(period, site.id, site_date):
            continue
        if is_completed or period is periods[-1]:
            return period
        due_at = get_site_due_instant(site, site_date, period.due_time)
        if find_period_before(template, due_at) is period:
            return period
    return None


def find_occurrence(
    template: TemplateDocument,
    site: Site,
    site_date: date,
    *,
    is_completed: bool,
    now: datetime,
) -> Occurrence | None:
    """Return None when `template` is not due at `site` on `site_date`.

    Today and later dates follow the current fields. An earlier date follows the histories, and so
    does any date of an archived site, which only the schedule history omits.
    """
    has_day_ended = site_date < get_site_date(now, site.timezone, site.day_start)
    is_past = has_day_ended or site.archived
    fields = find_past_schedule(template, site, site_date, is_completed) if is_past else template
    if fields is None or not is_scheduled(fields, site.id, site_date):
        return None

    due_at = get_site_due_instant(site, site_date, fields.due_time)
    if is_completed:
        state = OccurrenceState.DONE
    elif not has_day_ended:
        state = OccurrenceState.OVERDUE if now >= due_at else OccurrenceState.DUE
    elif was_scheduled_by_due_time(template, site, site_date, due_at):
        state = OccurrenceState.MISSED
    else:
        return None
    return Occurrence(state, fields.due_time, due_at)
