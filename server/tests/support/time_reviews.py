"""Builds outbox entries of time reviews, and reads the routes that show their result."""

from datetime import UTC, datetime

from tests.support.sync import apply_entries, create_entry
from tests.support.time_entries import create_clock_in, create_location_fix, get_instant


def push_flagged_clock_in(member, hour=6):
    clock_in = create_clock_in(hour, locationFix=create_location_fix(500), reason="Delivery")
    apply_entries(member, [clock_in])
    return clock_in


def create_approval(clock_in, **overrides):
    payload = {
        "action": "approve",
        "clockInId": clock_in["docId"],
        "clockInFlags": ["outside_zone"],
        "clockOutId": None,
        "reason": None,
        "createdAt": datetime.now(UTC),
    }
    return create_entry("timeReviews", payload | overrides)


def create_correction(clock_in, start_hour=6, end_hour=14, **overrides):
    fields = {
        "action": "correct",
        "correctedStart": get_instant(start_hour),
        "correctedEnd": get_instant(end_hour),
        "reason": "Confirmed by phone",
    }
    return create_approval(clock_in, **(fields | overrides))


def get_review_queue(member, **params):
    response = member.get("/review-queue", params=params)
    assert response.status_code == 200, response.text
    return response.json()
