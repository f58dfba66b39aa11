"""Conversions between instants and a site's wall clock."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

MIDNIGHT = "00:00"


def get_site_instant(site_date: date, time_of_day: str, time_zone: str) -> datetime:
    """Return the first instant at which the wall clock shows `time_of_day`, or later.

    A time that daylight saving repeats resolves to its first occurrence, and a skipped one to the
    end of the gap.
    """
    zone = ZoneInfo(time_zone)
    wall_clock = datetime.combine(site_date, time.fromisoformat(time_of_day))
    instant = min(wall_clock.replace(tzinfo=zone, fold=fold).astimezone(UTC) for fold in (0, 1))
    while instant.astimezone(zone).replace(tzinfo=None) < wall_clock:
        instant += timedelta(minutes=1)
    return instant


def get_site_date(instant: datetime, time_zone: str, day_start: str = MIDNIGHT) -> date:
    """Return the site's date. Before `day_start`, the previous date still runs."""
    calendar_date = instant.astimezone(ZoneInfo(time_zone)).date()
    if day_start != MIDNIGHT and instant < get_site_instant(calendar_date, day_start, time_zone):
        return calendar_date - timedelta(days=1)
    return calendar_date


def get_due_instant(
    site_date: date, due_time: str | None, time_zone: str, day_start: str = MIDNIGHT
) -> datetime:
    """Return when a checklist is due. With no `due_time`, that is the end of the site's day."""
    time_of_day = due_time or day_start
    due_date = site_date + timedelta(days=1) if time_of_day <= day_start else site_date
    return get_site_instant(due_date, time_of_day, time_zone)
