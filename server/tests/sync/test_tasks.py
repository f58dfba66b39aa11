from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from shiftproof.domain.enums import Role
from shiftproof.domain.ids import derive_corrective_task_id
from tests.support.entries import (
    create_comment_entry,
    create_completion_moves,
    create_task_edit,
    create_task_entry,
    get_past_time,
    push_task,
)
from tests.support.sync import apply_entries, pull_documents, push_entries
from tests.support.tenants import create_member


@pytest.fixture
def task_id(tenant):
    return push_task(tenant.supervisor)


@pytest.fixture
def other_site_user_id(client, tenant):
    return create_member(client, tenant.org_id, [tenant.other_site_id], Role.WORKER).user_id


def pull_task(tenant):
    return pull_documents(tenant.supervisor, "tasks")[0]


@pytest.mark.parametrize(("source", "expected"), [("manual", "forbidden"), ("handover", "applied")])
def test_worker_creates_tasks_only_at_handover(tenant, source, expected):
    assert push_entries(tenant.worker, [create_task_entry(source=source)]) == [expected]


def test_task_cannot_use_a_corrective_tasks_id(tenant):
    entry = create_task_entry() | {"docId": str(derive_corrective_task_id(uuid4(), uuid4()))}

    assert push_entries(tenant.supervisor, [entry]) == ["invalid_entry"]


def test_new_task_for_a_member_of_another_site_is_unassigned(tenant, other_site_user_id):
    push_task(tenant.supervisor, assigneeId=other_site_user_id)

    assert pull_task(tenant)["assigneeId"] is None


def test_reassignment_to_a_member_of_another_site_is_rejected(tenant, task_id, other_site_user_id):
    edit = create_task_edit(task_id, {"assigneeId": other_site_user_id})

    assert push_entries(tenant.supervisor, [edit]) == ["assignee_unavailable"]


def test_worker_takes_an_unassigned_task(tenant, task_id):
    apply_entries(tenant.worker, [create_task_edit(task_id, {"assigneeId": tenant.worker.user_id})])

    assert pull_task(tenant)["assigneeId"] == str(tenant.worker.user_id)


def test_worker_cannot_take_a_colleagues_task(tenant):
    task_id = push_task(tenant.supervisor, assigneeId=tenant.colleague.user_id)

    edit = create_task_edit(task_id, {"assigneeId": tenant.worker.user_id})

    assert push_entries(tenant.worker, [edit]) == ["superseded"]


def test_worker_cannot_edit_other_fields(tenant, task_id):
    edit = create_task_edit(task_id, {"assigneeId": tenant.worker.user_id, "priority": "low"})

    assert push_entries(tenant.worker, [edit]) == ["forbidden"]


def test_reassignment_is_audited(tenant, task_id):
    apply_entries(tenant.admin, [create_task_edit(task_id, {"assigneeId": tenant.worker.user_id})])

    [event] = pull_documents(tenant.worker, "auditEvents")

    assert (event["action"], event["before"], event["after"]) == (
        "reassigned",
        {"assigneeId": None},
        {"assigneeId": str(tenant.worker.user_id)},
    )


def test_older_edit_keeps_only_the_fields_that_no_later_edit_set(tenant, task_id):
    apply_entries(tenant.admin, [create_task_edit(task_id, {"title": "Later"})])
    changes = {"title": "Earlier", "priority": "low"}

    push_entries(tenant.supervisor, [create_task_edit(task_id, changes, get_past_time(hours=1))])

    task = pull_task(tenant)
    assert (task["title"], task["priority"]) == ("Later", "low")


def test_edit_does_not_undo_a_status(tenant, task_id):
    apply_entries(tenant.admin, create_completion_moves(task_id))

    apply_entries(tenant.supervisor, [create_task_edit(task_id, {"title": "Renamed"})])

    assert pull_task(tenant)["status"] == "done"


def test_later_edit_stands_over_an_edit_from_a_fast_clock(tenant, task_id):
    fast_time = datetime.now(UTC) + timedelta(days=365)
    fast_edit = create_task_edit(task_id, {"title": "Fast"}, fast_time)
    apply_entries(tenant.admin, [fast_edit], deviceTime=fast_time)

    apply_entries(tenant.supervisor, [create_task_edit(task_id, {"title": "Later"})])

    assert pull_task(tenant)["title"] == "Later"


def test_future_edit_from_a_clock_since_corrected_dates_from_the_last_contact(tenant, task_id):
    apply_entries(tenant.supervisor, [create_task_edit(task_id, {"title": "Later"})])
    fast_edit = create_task_edit(
        task_id,
        {"title": "Fast"},
        datetime.now(UTC) + timedelta(days=365),
        lastServerContactAt=get_past_time(hours=1),
    )

    assert push_entries(tenant.admin, [fast_edit]) == ["superseded"]


@pytest.mark.parametrize("skew_at_push_hours", [1, 0], ids=["still slow", "since corrected"])
def test_edit_from_a_slow_clock_stands_over_what_it_pulled(tenant, task_id, skew_at_push_hours):
    apply_entries(tenant.admin, [create_task_edit(task_id, {"title": "Pulled"})])
    slow_edit = create_task_edit(
        task_id, {"title": "Slow"}, get_past_time(hours=1), lastServerContactAt=datetime.now(UTC)
    )

    push_entries(tenant.supervisor, [slow_edit], deviceTime=get_past_time(hours=skew_at_push_hours))

    assert pull_task(tenant)["title"] == "Slow"


def test_comment_takes_its_author_from_the_token(tenant, task_id):
    entry = create_comment_entry(task_id)
    entry["payload"]["authorId"] = str(tenant.admin.user_id)

    apply_entries(tenant.worker, [entry])

    assert pull_documents(tenant.admin, "comments")[0]["authorId"] == str(tenant.worker.user_id)


def test_comment_on_a_missing_task_is_rejected(tenant):
    assert push_entries(tenant.worker, [create_comment_entry(uuid4())]) == ["missing_reference"]


def test_task_by_id_equals_its_pulled_document(tenant, task_id):
    apply_entries(tenant.admin, create_completion_moves(task_id))

    assert [tenant.worker.get(f"/tasks/{task_id}").json()] == pull_documents(tenant.worker, "tasks")


def test_unknown_task_id_is_not_found(tenant):
    assert tenant.worker.get(f"/tasks/{uuid4()}").status_code == 404


def test_task_record_holds_only_that_tasks_comments(tenant, task_id):
    apply_entries(tenant.admin, [create_comment_entry(task_id, "Ours")])
    apply_entries(tenant.admin, [create_comment_entry(push_task(tenant.admin), "Other")])

    documents = tenant.worker.get(f"/tasks/{task_id}/record").json()["documents"]

    assert [comment["body"] for comment in documents["comments"]] == ["Ours"]


def test_task_record_holds_only_that_tasks_audit_events(tenant, task_id):
    apply_entries(tenant.admin, create_completion_moves(task_id))
    apply_entries(tenant.admin, create_completion_moves(push_task(tenant.admin)))

    documents = tenant.worker.get(f"/tasks/{task_id}/record").json()["documents"]

    assert [event["docId"] for event in documents["auditEvents"]] == [task_id] * 2


def test_task_record_of_another_organisation_is_forbidden(other_tenant, task_id):
    assert other_tenant.admin.get(f"/tasks/{task_id}/record").status_code == 403


def test_task_record_of_another_site_is_forbidden(client, tenant, task_id):
    worker = create_member(client, tenant.org_id, [tenant.other_site_id], Role.WORKER)

    assert worker.get(f"/tasks/{task_id}/record").status_code == 403
