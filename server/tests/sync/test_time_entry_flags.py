"""What the server computes for one time entry."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries
from tests.support.time_entries import (
    create_clock_in,
    create_clock_out,
    create_location_fix,
    create_work_session,
    get_instant,
)


def store_entries(member, entries, **overrides):
    """Push `entries`, and return the document of the last one."""
    apply_entries(member, entries, **overrides)
    documents = {document["id"]: document for document in pull_documents(member, "timeEntries")}
    return documents[entries[-1]["docId"]]


def test_clock_in_records_its_distance_from_the_site(tenant):
    document = store_entries(tenant.worker, [create_clock_in()])

    assert document["distanceM"] == pytest.approx(40, abs=0.01)


def test_clock_in_inside_the_geofence_is_not_flagged(tenant):
    document = store_entries(tenant.worker, [create_clock_in()])

    assert (document["insideFence"], document["flagged"], document["flags"]) == (True, False, [])


def test_clock_in_outside_the_geofence_is_flagged_whatever_the_device_claims(tenant):
    entry = create_clock_in(
        locationFix=create_location_fix(500), reason="Delivery", insideFence=True, flags=[]
    )

    document = store_entries(tenant.worker, [entry])

    assert (document["flagged"], document["flags"]) == (True, ["outside_zone"])


@pytest.mark.parametrize("location_fix", [None, create_location_fix(accuracyM=101)])
def test_clock_in_without_a_usable_fix_is_flagged_and_has_no_coordinates(tenant, location_fix):
    entry = create_clock_in(locationFix=location_fix, reason="No signal indoors")

    document = store_entries(tenant.worker, [entry])

    assert (document["lat"], document["flags"]) == (None, ["no_fix"])


@pytest.mark.parametrize("location_fix", [None, create_location_fix(500)])
def test_clock_in_without_a_required_reason_is_rejected(tenant, location_fix):
    entry = create_clock_in(locationFix=location_fix)

    assert push_entries(tenant.worker, [entry]) == ["clock_reason_required"]


def test_clock_out_without_a_required_reason_is_rejected(tenant):
    clock_in = create_clock_in()
    entries = [clock_in, create_clock_out(clock_in, locationFix=None)]

    assert push_entries(tenant.worker, entries) == ["applied", "clock_reason_required"]


def test_clock_in_inside_an_earlier_geofence_is_flagged_instead_of_rejected(tenant):
    edit = {"action": "edit", "changes": {"radiusM": 25}, "updatedAt": datetime.now(UTC)}
    apply_entries(tenant.admin, [create_entry("sites", edit, tenant.site_id)])

    assert store_entries(tenant.worker, [create_clock_in()])["flags"] == ["outside_zone"]


def test_mock_location_is_flagged(tenant):
    entry = create_clock_in(locationFix=create_location_fix(mocked=True))

    assert store_entries(tenant.worker, [entry])["flags"] == ["mock_location"]


@pytest.mark.parametrize(
    ("skew_minutes", "expected_flags"), [(6, ["clock_skew"]), (-6, ["clock_skew"]), (4, [])]
)
def test_device_clock_more_than_5_minutes_off_is_flagged(tenant, skew_minutes, expected_flags):
    device_time = datetime.now(UTC) + timedelta(minutes=skew_minutes)

    document = store_entries(tenant.worker, [create_clock_in()], deviceTime=device_time)

    assert document["flags"] == expected_flags


def test_entry_in_the_future_is_flagged(tenant):
    entry = create_clock_in(deviceTime=datetime.now(UTC) + timedelta(hours=1))

    assert store_entries(tenant.worker, [entry])["flags"] == ["clock_skew"]


def test_entry_dated_before_the_last_server_contact_is_flagged(tenant):
    entry = create_clock_in(hour=6) | {"lastServerContactAt": get_instant(7).isoformat()}

    assert store_entries(tenant.worker, [entry])["flags"] == ["clock_skew"]


def test_stated_clock_out_is_flagged_only_as_missed(tenant):
    clock_in = create_clock_in()
    clock_out = create_clock_out(clock_in, missed=True, locationFix=None)
    clock_out["lastServerContactAt"] = get_instant(30).isoformat()

    assert store_entries(tenant.worker, [clock_in, clock_out])["flags"] == ["missed_clock_out"]


@pytest.mark.parametrize(("end_hour", "expected_flags"), [(16, []), (16.1, ["missed_clock_out"])])
def test_work_session_longer_than_16_hours_is_flagged(tenant, end_hour, expected_flags):
    assert store_entries(tenant.worker, create_work_session(0, end_hour))["flags"] == expected_flags


def test_late_earlier_work_session_that_overlaps_is_stored_and_flagged(tenant):
    apply_entries(tenant.worker, create_work_session(8, 16))

    assert store_entries(tenant.worker, create_work_session(6, 10))["flags"] == ["overlap"]


def test_late_earlier_work_session_that_ends_in_time_is_not_flagged(tenant):
    apply_entries(tenant.worker, [create_clock_in(8)])

    assert store_entries(tenant.worker, create_work_session(2, 8))["flags"] == []
