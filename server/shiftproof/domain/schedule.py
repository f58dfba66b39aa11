"""When a daily checklist is due at a site, and whether it was done."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID

from shiftproof.domain.enums import Schedule
from shiftproof.domain.site_time import get_due_instant, get_site_date


class ScheduleFields(Protocol):
    @property
    def site_ids(self) -> Sequence[UUID]: ...
    @property
    def schedule(self) -> Schedule: ...
    @property
    def due_time(self) -> str | None: ...
    @property
    def weekdays(self) -> Sequence[int]: ...
    @property
    def active(self) -> bool: ...


class SchedulePeriod(ScheduleFields, Protocol):
    @property
    def effective_from(self) -> datetime: ...


class ScheduledTemplate(ScheduleFields, Protocol):
    """A `TemplateDocument` satisfies this. `schedule_history` is oldest first."""

    @property
    def schedule_history(self) -> Sequence[SchedulePeriod]: ...


class ScheduledSite(Protocol):
    @property
    def id(self) -> UUID: ...
    @property
    def timezone(self) -> str: ...
    @property
    def day_start(self) -> str: ...
    @property
    def created_at(self) -> datetime: ...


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


def find_period_before(template: ScheduledTemplate, instant: datetime) -> SchedulePeriod | None:
    periods = [period for period in template.schedule_history if period.effective_from < instant]
    return periods[-1] if periods else None


def was_scheduled_by_due_time(
    template: ScheduledTemplate, site: ScheduledSite, site_date: date, due_at: datetime
) -> bool:
    """A checklist that reached the site only after its due time could not be done on time."""
    period = find_period_before(template, due_at)
    return (
        period is not None and is_scheduled(period, site.id, site_date) and site.created_at < due_at
    )


def find_past_schedule(
    template: ScheduledTemplate, site: ScheduledSite, site_date: date
) -> SchedulePeriod | None:
    """Withdrawing a checklist after its due time does not erase that day's occurrence."""
    day_end = get_due_instant(site_date, None, site.timezone, site.day_start)
    last_period = find_period_before(template, day_end)
    if last_period and is_scheduled(last_period, site.id, site_date):
        return last_period
    for period in template.schedule_history:
        if is_scheduled(period, site.id, site_date):
            due_at = get_due_instant(site_date, period.due_time, site.timezone, site.day_start)
            if find_period_before(template, due_at) is period:
                return period
    return None


def find_occurrence(
    template: ScheduledTemplate,
    site: ScheduledSite,
    site_date: date,
    *,
    is_completed: bool,
    now: datetime,
) -> Occurrence | None:
    """Return None when `template` is not due at `site` on `site_date`.

    An earlier date follows the schedule history; today and later dates follow the current fields.
    """
    has_day_ended = site_date < get_site_date(now, site.timezone, site.day_start)
    fields = find_past_schedule(template, site, site_date) if has_day_ended else template
    if fields is None or not is_scheduled(fields, site.id, site_date):
        return None

    due_at = get_due_instant(site_date, fields.due_time, site.timezone, site.day_start)
    if is_completed:
        state = OccurrenceState.DONE
    elif not has_day_ended:
        state = OccurrenceState.OVERDUE if now >= due_at else OccurrenceState.DUE
    elif was_scheduled_by_due_time(template, site, site_date, due_at):
        state = OccurrenceState.MISSED
    else:
        return None
    return Occurrence(state, fields.due_time, due_at)
