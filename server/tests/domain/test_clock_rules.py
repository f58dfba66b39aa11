"""The geofence, site time and work session rules, against the tables that the app also runs."""

from datetime import date, datetime, timedelta

import pytest

from shiftproof.domain.geofence import evaluate_geofence
from shiftproof.domain.site_time import get_due_instant, get_site_date, get_site_instant
from shiftproof.domain.work_sessions import find_nearest_shift
from shiftproof.models.attendance import Shift
from shiftproof.models.organisation import Site
from shiftproof.schemas.base import LocationFix
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("case", load_vectors("geofence"))
def test_evaluate_geofence(case):
    site = Site(lat=case["site"]["lat"], lng=case["site"]["lng"], radius_m=case["site"]["radiusM"])

    result = evaluate_geofence(site, LocationFix(**case["locationFix"], mocked=False))

    assert result.distance_m == pytest.approx(case["expected"]["distanceM"], abs=0.005)
    assert result.inside_fence == case["expected"]["insideFence"]


@pytest.mark.parametrize("case", load_vectors("site-date"))
def test_get_site_date(case):
    instant = datetime.fromisoformat(case["instant"])

    site_date = get_site_date(instant, case["timeZone"], case["dayStart"])

    assert site_date.isoformat() == case["expected"]


@pytest.mark.parametrize("case", load_vectors("due-instant"))
def test_get_due_instant(case):
    site_date = date.fromisoformat(case["date"])

    instant = get_due_instant(site_date, case["dueTime"], case["timeZone"], case["dayStart"])

    assert instant == datetime.fromisoformat(case["expected"])


@pytest.mark.parametrize("case", load_vectors("elapsed-time"))
def test_duration_is_elapsed_time(case):
    start, end = (
        get_site_instant(date.fromisoformat(value["date"]), value["time"], case["timeZone"])
        for value in (case["start"], case["end"])
    )

    assert end - start == timedelta(minutes=case["expectedMinutes"])


@pytest.mark.parametrize("case", load_vectors("nearest-shift"))
def test_find_nearest_shift(case):
    shifts = [
        Shift(
            scheduled_start=datetime.fromisoformat(hours["scheduledStart"]),
            scheduled_end=datetime.fromisoformat(hours["scheduledEnd"]),
        )
        for hours in case["shifts"]
    ]

    shift = find_nearest_shift(shifts, datetime.fromisoformat(case["clockInTime"]))

    assert (shifts.index(shift) if shift else None) == case["expectedIndex"]
