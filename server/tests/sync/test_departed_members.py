"""Entries written offline that name someone who has since left the organisation."""

import pytest

from tests.support.entries import (
    create_shift_entry,
    create_task_edit,
    create_team_entry,
    push_task,
)
from tests.support.members import delete_account, remove_member
from tests.support.sync import apply_entries, create_edit_entry, pull_documents


@pytest.fixture(params=["removed", "deleted"])
def departed_id(request, tenant):
    if request.param == "removed":
        remove_member(tenant.admin, tenant.supervisor)
    else:
        delete_account(tenant.supervisor)
    return tenant.supervisor.user_id


def test_new_task_is_stored_unassigned(tenant, departed_id):
    push_task(tenant.admin, assigneeId=departed_id)

    assert pull_documents(tenant.admin, "tasks")[0]["assigneeId"] is None


def test_task_edit_keeps_its_other_fields(tenant, departed_id):
    task_id = push_task(tenant.admin, assigneeId=tenant.worker.user_id)
    edit = create_task_edit(task_id, {"title": "Renamed", "assigneeId": departed_id})

    apply_entries(tenant.admin, [edit])

    [task] = pull_documents(tenant.admin, "tasks")
    assert (task["title"], task["assigneeId"]) == ("Renamed", None)


def test_new_shift_is_stored_unassigned(tenant, departed_id):
    apply_entries(tenant.admin, [create_shift_entry(departed_id)])

    assert pull_documents(tenant.admin, "shifts")[0]["userId"] is None


def test_reassigned_shift_is_unassigned(tenant, departed_id):
    shift = create_shift_entry(tenant.worker.user_id)
    edit = create_edit_entry("shifts", shift["docId"], userId=departed_id)

    apply_entries(tenant.admin, [shift, edit])

    assert pull_documents(tenant.admin, "shifts")[0]["userId"] is None


def test_team_keeps_its_other_members(tenant, departed_id):
    apply_entries(tenant.admin, [create_team_entry([departed_id, tenant.worker.user_id])])

    assert pull_documents(tenant.admin, "teams")[0]["memberIds"] == [str(tenant.worker.user_id)]


def test_site_edit_keeps_its_other_fields(tenant, departed_id):
    edit = create_edit_entry("sites", tenant.site_id, name="Renamed", supervisorId=departed_id)

    apply_entries(tenant.admin, [edit])

    [site] = [site for site in pull_documents(tenant.admin, "sites") if site["name"] == "Renamed"]
    assert site["supervisorId"] is None
