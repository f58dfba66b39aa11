"""Builds outbox entries of time entries."""

from datetime import UTC, datetime, timedelta

from tests.support.sync import create_entry
from tests.support.tenants import SITE_LAT, SITE_LNG

METRES_PER_DEGREE_OF_LATITUDE = 111_195.08
BASE_TIME = datetime.now(UTC).replace(hour=0, minute=0, second=0, microsecond=0) - timedelta(days=3)


def get_instant(hour):
    """Return the instant `hour` hours after a recent midnight."""
    return BASE_TIME + timedelta(hours=hour)


def create_location_fix(distance_m=40, **overrides):
    lat = SITE_LAT + distance_m / METRES_PER_DEGREE_OF_LATITUDE
    return {"lat": lat, "lng": SITE_LNG, "accuracyM": 10, "mocked": False} | overrides


def create_clock_event(hour):
    return {"deviceTime": get_instant(hour), "locationFix": create_location_fix(), "reason": None}


def create_clock_in(hour=6, **overrides):
    return create_entry("timeEntries", create_clock_event(hour) | {"action": "clockIn"} | overrides)


def create_clock_out(clock_in, hour=14, **overrides):
    fields = {"action": "clockOut", "clockInId": clock_in["docId"], "missed": False}
    return create_entry("timeEntries", create_clock_event(hour) | fields | overrides)


def create_work_session(start_hour=6, end_hour=14):
    clock_in = create_clock_in(start_hour)
    return [clock_in, create_clock_out(clock_in, end_hour)]
