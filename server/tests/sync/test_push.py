import json
from datetime import UTC, datetime

import pytest

from shiftproof.routers.body_limit import MAX_BODY_BYTES
from tests.support.entries import (
    create_comment_entry,
    create_completion_moves,
    create_incident_entry,
    create_media_entry,
    create_shift_entry,
    create_task_edit,
    create_task_entry,
    create_team_entry,
    push_task,
)
from tests.support.runs import prepare_run
from tests.support.statements import count_statements
from tests.support.sync import (
    apply_entries,
    create_entry,
    pull_documents,
    pull_page,
    push_entries,
    send_push,
)
from tests.support.templates import create_item, create_template


@pytest.fixture
def failed_run_entries(tenant):
    template = create_template(tenant.admin, [create_item(critical=True)])
    return prepare_run(tenant.worker, template).create_completed_run(False)


def send_raw_entries(member, raw_entries):
    """Push entries that only a hand-written JSON body can carry."""
    body = {
        "userId": str(member.user_id),
        "orgId": str(member.org_id),
        "siteId": str(member.site_id),
        "deviceTime": datetime.now(UTC).isoformat(),
        "entries": raw_entries,
    }
    headers = {"Authorization": f"Bearer {member.access_token}", "Content-Type": "application/json"}
    return member.client.post("/sync/push", content=json.dumps(body), headers=headers)


def create_mixed_entries(tenant, task_count):
    changes = [{"title": "Renamed"}, {"priority": "low"}, {"assigneeId": tenant.worker.user_id}]
    entries = []
    for index in range(task_count):
        task_id = push_task(tenant.supervisor)
        incident = create_incident_entry()
        entries += [
            create_task_entry(assigneeId=tenant.colleague.user_id if index % 2 else None),
            create_task_edit(task_id, changes[index % len(changes)]),
            create_comment_entry(task_id),
            *create_completion_moves(task_id),
            create_shift_entry(tenant.worker.user_id if index % 2 else None),
            incident,
            create_media_entry("incidents", incident["docId"]),
        ]
    return entries


def test_invalid_entry_is_rejected_without_failing_the_request(tenant):
    entry = create_entry("regions", {"action": "create"})

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]


@pytest.mark.parametrize(
    "raw_entry",
    [
        None,
        "text",
        {},
        {"id": "\ud800"},
        {"id": ["\ud800"], "collection": "\ud800"},
        create_task_entry() | {"collection": "auditEvents"},
        create_task_entry() | {"op": "delete"},
        create_task_entry(dueAt="0001-01-01T00:00:00+14:00"),
        create_team_entry([]),
    ],
    ids=range(9),
)
def test_malformed_entry_does_not_block_later_entries(tenant, raw_entry):
    results = send_raw_entries(tenant.admin, [raw_entry, create_task_entry()]).json()["results"]

    assert [result["outcome"] for result in results] == ["rejected", "applied"]


def test_null_character_is_removed_from_text(tenant):
    push_task(tenant.supervisor, title="Fri\x00dge")

    assert pull_documents(tenant.worker, "tasks")[0]["title"] == "Fridge"


def test_text_with_half_a_surrogate_pair_is_stored(tenant):
    entry = create_task_entry()
    entry["payload"]["title"] = "Cold \ud83e"

    send_raw_entries(tenant.admin, [entry])

    assert pull_documents(tenant.worker, "tasks")[0]["title"] == "Cold ?"


def test_push_for_another_user_is_refused(tenant):
    response = send_push(tenant.admin, [create_task_entry()], userId=tenant.worker.user_id)

    assert response.json()["code"] == "user_mismatch"


def test_push_for_another_user_applies_nothing(tenant):
    send_push(tenant.admin, [create_task_entry()], userId=tenant.worker.user_id)

    assert pull_documents(tenant.admin, "tasks") == []


def test_batch_over_the_entry_limit_is_refused(tenant):
    assert send_push(tenant.admin, [create_task_entry()] * 201).status_code == 422


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_over_the_size_limit_is_refused(tenant, is_chunked):
    body = bytes(MAX_BODY_BYTES + 1)

    response = tenant.admin.post("/sync/push", content=iter([body]) if is_chunked else body)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_response_holds_the_stored_document_also_on_a_replay(tenant):
    entries = [create_task_entry()]

    document_sets = [send_push(tenant.admin, entries).json()["documents"] for _ in range(2)]

    assert document_sets == [{"tasks": pull_documents(tenant.admin, "tasks")}] * 2


@pytest.mark.parametrize("title", ["Forbidden", ""])
def test_response_holds_the_stored_document_of_a_rejected_entry(tenant, title):
    edit = create_task_edit(push_task(tenant.admin), {"title": title})

    documents = send_push(tenant.worker, [edit]).json()["documents"]

    assert documents == {"tasks": pull_documents(tenant.worker, "tasks")}


def test_replay_changes_nothing(tenant):
    entries = create_mixed_entries(tenant, 1)
    apply_entries(tenant.supervisor, entries)
    cursor = pull_page(tenant.supervisor)["cursor"]

    apply_entries(tenant.supervisor, entries)

    assert pull_page(tenant.supervisor, cursor)["cursor"] == cursor


def test_replay_after_the_corrective_task_is_done_leaves_it_done(tenant, failed_run_entries):
    apply_entries(tenant.worker, failed_run_entries)
    task_id = pull_documents(tenant.supervisor, "tasks")[0]["id"]
    photo = create_media_entry("tasks", task_id)
    apply_entries(tenant.supervisor, [photo, *create_completion_moves(task_id)])

    apply_entries(tenant.worker, failed_run_entries)

    assert [task["status"] for task in pull_documents(tenant.worker, "tasks")] == ["done"]


def test_statement_count_does_not_grow_with_entries(app, tenant):
    def count_push_statements(task_count):
        entries = create_mixed_entries(tenant, task_count)
        return count_statements(app, lambda: apply_entries(tenant.supervisor, entries))

    assert count_push_statements(24) == count_push_statements(3)
