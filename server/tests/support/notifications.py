"""Reads notifications as a device would, and builds the entries that cause them."""

from datetime import UTC, datetime, timedelta

from tests.support.entries import create_shift_entry, push_task


def list_notifications(member):
    response = member.get("/notifications")
    assert response.status_code == 200, response.text
    return response.json()["notifications"]


def list_kinds(member):
    """Newest first."""
    return [notification["kind"] for notification in list_notifications(member)]


def assign_task(tenant, **overrides):
    return push_task(tenant.supervisor, assigneeId=tenant.worker.user_id, **overrides)


def change_preferences(member, mute=(), unmute=()):
    return member.post("/notifications/preferences", json={"mute": mute, "unmute": unmute})


def send_receipts(member, seen_ids=(), read_ids=()):
    return member.post("/notifications/receipts", json={"seenIds": seen_ids, "readIds": read_ids})


def plan_shift(member, start_offset=timedelta(days=1)):
    start = datetime.now(UTC) + start_offset
    end = start + timedelta(hours=8)
    return create_shift_entry(member.user_id, scheduledStart=start, scheduledEnd=end)
