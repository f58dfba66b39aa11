"""Keeps a site's past on the time zone and start of day that it had then."""

from datetime import date, datetime

from shiftproof.domain.site_time import get_due_instant
from shiftproof.models.organisation import Site
from shiftproof.schemas.organisation import EarlierClock


def get_time_zone_at(site: Site, instant: datetime) -> str:
    for clock in site.earlier_clocks:
        if instant < clock.replaced_at:
            return clock.timezone
    return site.timezone


def get_site_due_instant(site: Site, site_date: date, due_time: str | None) -> datetime:
    """A change of clock moves no due time that had passed, and moves none into the past."""
    due_at = get_due_instant(site_date, due_time, site.timezone, site.day_start)
    for clock in reversed(site.earlier_clocks):
        earlier_due_at = get_due_instant(site_date, due_time, clock.timezone, clock.day_start)
        if min(earlier_due_at, due_at) <= clock.replaced_at:
            due_at = earlier_due_at
    return due_at


def record_clock_change(site: Site, previous_clock: EarlierClock) -> None:
    """Append `previous_clock` to the history, unless `site` still has that clock."""
    if (site.timezone, site.day_start) != (previous_clock.timezone, previous_clock.day_start):
        site.clock_history = [*site.clock_history, previous_clock.model_dump(mode="json")]
