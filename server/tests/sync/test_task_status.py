from datetime import datetime

import pytest

from shiftproof.domain.enums import TaskStatus
from shiftproof.domain.task_status import can_request_status, is_move_allowed, is_task_carried
from tests.support.entries import (
    create_completion_moves,
    create_media_entry,
    create_move,
    create_task_edit,
    get_past_time,
    push_task,
)
from tests.support.notifications import list_kinds
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import apply_entries, pull_documents, push_entries
from tests.support.time_entries import create_location_fix
from tests.support.vectors import load_vectors


@pytest.fixture
def task_id(tenant):
    return push_task(tenant.supervisor, assigneeId=tenant.worker.user_id)


def store_task(tenant, **overrides):
    """Store a task of the worker whose status was set an hour ago."""
    task = RowFactory(tenant.supervisor).create_task(
        assignee_id=tenant.worker.user_id, status_updated_at=get_past_time(hours=1), **overrides
    )
    return store_rows(tenant.supervisor, [task])[0].id


def pull_task(tenant):
    return pull_documents(tenant.supervisor, "tasks")[0]


@pytest.mark.parametrize("actor", ["manager", "assignee", "otherWorker"])
@pytest.mark.parametrize("case", load_vectors("taskStatus"))
def test_next_statuses(case, actor):
    statuses = [
        status
        for status in TaskStatus
        if is_move_allowed(TaskStatus(case["fromStatus"]), status)
        and can_request_status(
            status, is_manager=actor == "manager", is_assignee=actor == "assignee"
        )
    ]

    assert statuses == case[actor]


def test_completion_records_its_author_and_location(tenant, task_id):
    fix = create_location_fix()

    apply_entries(tenant.worker, create_completion_moves(task_id, locationFix=fix))

    task = pull_task(tenant)
    assert (task["completedBy"], task["lat"]) == (str(tenant.worker.user_id), fix["lat"])


def test_move_by_another_worker_is_forbidden(tenant, task_id):
    move = create_move(task_id, "open", "in_progress")

    assert push_entries(tenant.colleague, [move]) == ["forbidden"]


def test_moves_after_a_lost_take_are_superseded(tenant, task_id):
    take = create_task_edit(task_id, {"assigneeId": tenant.colleague.user_id})
    moves = create_completion_moves(task_id, isAssignee=True)

    assert push_entries(tenant.colleague, [take, *moves]) == ["superseded"] * 3


def test_claim_to_be_the_assignee_moves_nothing(tenant, task_id):
    push_entries(tenant.colleague, create_completion_moves(task_id, isAssignee=True))

    assert pull_task(tenant)["status"] == "open"


def test_completion_after_a_lost_take_notifies_the_supervisor(tenant, task_id):
    push_entries(tenant.colleague, create_completion_moves(task_id, isAssignee=True))

    assert list_kinds(tenant.supervisor) == ["completion_lost"]


def test_move_outside_the_table_is_rejected(tenant, task_id):
    move = create_move(task_id, "open", "done")

    assert push_entries(tenant.worker, [move]) == ["invalid_status_transition"]


@pytest.mark.parametrize(
    ("server_status", "from_status", "status", "age_minutes", "expected"),
    [
        ("done", "in_progress", "blocked", 0, "done"),
        ("done", "open", "cancelled", 0, "done"),
        ("cancelled", "in_progress", "done", 0, "cancelled"),
        ("in_progress", "open", "cancelled", 0, "in_progress"),
        ("open", "in_progress", "done", 0, "open"),
        ("open", "open", "cancelled", 90, "cancelled"),
        ("blocked", "in_progress", "done", 90, "done"),
        ("blocked", "open", "in_progress", 90, "blocked"),
        ("blocked", "open", "in_progress", 30, "in_progress"),
        ("in_progress", "in_progress", "blocked", 90, "in_progress"),
    ],
)
def test_concurrent_move(tenant, server_status, from_status, status, age_minutes, expected):
    task_id = store_task(tenant, status=server_status)
    move = create_move(task_id, from_status, status, changedAt=get_past_time(minutes=age_minutes))

    [outcome] = push_entries(tenant.supervisor, [move])

    assert outcome == ("applied" if status == expected else "superseded")
    assert pull_task(tenant)["status"] == expected


def test_done_on_a_blocked_task_is_recorded_through_in_progress(tenant):
    task_id = store_task(tenant, status="blocked")

    apply_entries(tenant.worker, [create_move(task_id, "in_progress", "done")])

    events = sorted(pull_documents(tenant.worker, "auditEvents"), key=lambda e: e["syncVersion"])
    assert [event["after"]["status"] for event in events] == ["in_progress", "done"]


def test_offline_move_does_not_undo_a_reassignment(tenant, task_id):
    moves = create_completion_moves(task_id, changedAt=get_past_time(minutes=5))
    reassignment = create_task_edit(task_id, {"assigneeId": tenant.colleague.user_id})
    apply_entries(tenant.supervisor, [reassignment])

    apply_entries(tenant.worker, moves)

    task = pull_task(tenant)
    assert (task["status"], task["assigneeId"]) == ("done", str(tenant.colleague.user_id))


def test_move_made_after_a_reassignment_is_forbidden(tenant, task_id):
    apply_entries(tenant.supervisor, [create_task_edit(task_id, {"assigneeId": None})])

    move = create_move(task_id, "open", "in_progress")

    assert push_entries(tenant.worker, [move]) == ["forbidden"]


def test_corrective_task_is_not_done_without_a_photo(tenant):
    task_id = store_task(tenant, source="corrective", status="in_progress")

    move = create_move(task_id, "in_progress", "done")

    assert push_entries(tenant.worker, [move]) == ["task_photo_required"]
    assert pull_task(tenant)["status"] == "in_progress"


def test_pending_photo_is_enough_for_a_corrective_task(tenant):
    task_id = store_task(tenant, source="corrective")
    entries = [create_media_entry("tasks", task_id), *create_completion_moves(task_id)]

    assert push_entries(tenant.worker, entries) == ["applied"] * 3


@pytest.mark.parametrize("case", load_vectors("taskCarried"))
def test_is_task_carried(case):
    carried_times = [datetime.fromisoformat(time) for time in case["carriedTimes"]]
    reassigned_at = case["reassignedAt"] and datetime.fromisoformat(case["reassignedAt"])

    assert is_task_carried(carried_times, reassigned_at) is case["expected"]
