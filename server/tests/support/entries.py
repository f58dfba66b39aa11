"""Outbox entries of tasks, handovers, shifts, teams and media. Overrides are camelCase."""

from datetime import UTC, datetime, timedelta

from tests.support.sync import apply_entries, create_entry


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)


def create_task_entry(**overrides):
    payload = {
        "action": "create",
        "title": "Restock the chiller",
        "description": "",
        "source": "manual",
        "priority": "medium",
        "assigneeId": None,
        "dueAt": None,
        "createdAt": get_past_time(hours=3),
    }
    return create_entry("tasks", payload | overrides)


def push_task(member, **overrides):
    """Create a task and return its id."""
    entry = create_task_entry(**overrides)
    apply_entries(member, [entry])
    return entry["docId"]


def create_task_edit(task_id, changes, updated_at=None, **entry_overrides):
    payload = {"action": "edit", "changes": changes, "updatedAt": updated_at or datetime.now(UTC)}
    return create_entry("tasks", payload, task_id, **entry_overrides)


def create_move(task_id, from_status, status, **overrides):
    payload = {
        "action": "changeStatus",
        "fromStatus": from_status,
        "status": status,
        "changedAt": datetime.now(UTC),
        "locationFix": None,
    }
    return create_entry("tasks", payload | overrides, task_id)


def create_completion_moves(task_id, **overrides):
    return [
        create_move(task_id, "open", "in_progress", **overrides),
        create_move(task_id, "in_progress", "done", **overrides),
    ]


def create_comment_entry(task_id, body="On it"):
    payload = {"action": "create", "taskId": task_id, "body": body, "createdAt": datetime.now(UTC)}
    return create_entry("comments", payload)


def create_incident_entry():
    payload = {"severity": "high", "description": "Spill", "createdAt": datetime.now(UTC)}
    return create_entry("incidents", {"action": "create", **payload})


def create_media_entry(parent_collection, parent_id, **overrides):
    payload = {
        "action": "create",
        "kind": "photo",
        "parentCollection": parent_collection,
        "parentId": parent_id,
        "width": 8,
        "height": 6,
        "capturedAt": datetime.now(UTC),
    }
    return create_entry("media", payload | overrides)


def create_handover_entry(clock_out, **overrides):
    payload = {
        "action": "create",
        "fromTimeEntryId": clock_out["docId"],
        "note": "Nothing to report",
        "carriedTaskIds": [],
        "incidentIds": [],
        "createdAt": datetime.now(UTC),
    }
    return create_entry("handovers", payload | overrides)


def create_shift_entry(user_id, **overrides):
    payload = {
        "action": "create",
        "userId": user_id,
        "scheduledStart": datetime.now(UTC),
        "scheduledEnd": datetime.now(UTC) + timedelta(hours=8),
        "cancelled": False,
        "updatedAt": datetime.now(UTC),
    }
    return create_entry("shifts", payload | overrides)


def create_team_entry(member_ids):
    payload = {"name": "Bakery", "memberIds": member_ids, "updatedAt": datetime.now(UTC)}
    return create_entry("teams", {"action": "create", **payload})


def create_site_entry(doc_id=None, **overrides):
    payload = {
        "action": "create",
        "name": "High Street",
        "regionId": None,
        "lat": 51.5,
        "lng": -0.12,
        "radiusM": 100,
        "timezone": "Europe/London",
        "dayStart": "00:00",
        "supervisorId": None,
        "archived": False,
        "updatedAt": datetime.now(UTC),
    }
    return create_entry("sites", payload | overrides, doc_id)


def create_region_entry():
    payload = {"action": "create", "name": "North", "updatedAt": datetime.now(UTC)}
    return create_entry("regions", payload)


def push_region(admin):
    """Create a region and return its id."""
    entry = create_region_entry()
    apply_entries(admin, [entry])
    return entry["docId"]


def create_resolution(incident_id, note="Mopped"):
    payload = {"action": "resolve", "note": note, "resolvedAt": datetime.now(UTC)}
    return create_entry("incidents", payload, incident_id)
