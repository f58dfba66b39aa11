from dataclasses import replace

import pytest

from tests.support.entries import (
    create_comment_entry,
    create_media_entry,
    create_move,
    create_shift_entry,
    create_task_edit,
    create_task_entry,
    create_team_entry,
    push_task,
)
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import pull_page, push_entries, send_push

ENTRIES_NAMING_A_TASK = {
    "creation": lambda task_id: create_task_entry() | {"docId": task_id},
    "edit": lambda task_id: create_task_edit(task_id, {"title": "Mine"}),
    "move": lambda task_id: create_move(task_id, "open", "cancelled"),
    "comment": create_comment_entry,
    "photo": lambda task_id: create_media_entry("tasks", task_id),
}
ENTRIES_NAMING_A_USER = {
    "task": lambda user_id: create_task_entry(assigneeId=user_id),
    "shift": create_shift_entry,
    "team": lambda user_id: create_team_entry([user_id]),
}


@pytest.fixture(params=["foreign org", "foreign site in own org", "site of other members"])
def outsider(request, tenant, other_tenant):
    """A member whose requests address a stream that is not theirs."""
    return {
        "foreign org": replace(
            tenant.admin, org_id=other_tenant.org_id, site_id=other_tenant.site_id
        ),
        "foreign site in own org": replace(tenant.admin, site_id=other_tenant.site_id),
        "site of other members": replace(tenant.supervisor, site_id=tenant.other_site_id),
    }[request.param]


def test_pull_of_another_stream_is_forbidden(outsider):
    assert outsider.get("/sync/pull", params={"siteId": str(outsider.site_id)}).status_code == 403


def test_push_to_another_stream_is_forbidden(outsider):
    assert send_push(outsider, [create_task_entry()]).status_code == 403


def test_pull_holds_no_row_of_another_site_or_organisation(tenant, other_tenant):
    for member in (other_tenant.admin, replace(tenant.admin, site_id=tenant.other_site_id)):
        store_rows(member, RowFactory(member).create_site_history())

    assert pull_page(tenant.admin)["documents"] == {}


def test_org_stream_holds_one_organisation(tenant, other_tenant):
    documents = pull_page(tenant.admin, siteId=None)["documents"]

    org_ids = {document["orgId"] for group in documents.values() for document in group}
    assert org_ids == {str(tenant.org_id)}


@pytest.mark.parametrize("entry_name", ENTRIES_NAMING_A_TASK)
@pytest.mark.parametrize("is_same_org", [False, True])
def test_entry_that_names_another_streams_task_is_forbidden_and_reveals_nothing(
    tenant, other_tenant, entry_name, is_same_org
):
    owner = (
        replace(tenant.admin, site_id=tenant.other_site_id) if is_same_org else other_tenant.admin
    )
    entry = ENTRIES_NAMING_A_TASK[entry_name](push_task(owner))

    response = send_push(tenant.supervisor, [entry]).json()

    assert (response["results"][0]["error"]["status"], response["documents"]) == (403, {})


@pytest.mark.parametrize("entry_name", ENTRIES_NAMING_A_USER)
def test_entry_that_names_another_organisations_user_is_forbidden(tenant, other_tenant, entry_name):
    entry = ENTRIES_NAMING_A_USER[entry_name](other_tenant.worker.user_id)

    assert push_entries(tenant.admin, [entry]) == ["forbidden"]


def test_task_of_another_organisation_is_forbidden_by_id(tenant, other_tenant):
    assert tenant.admin.get(f"/tasks/{push_task(other_tenant.admin)}").status_code == 403


def test_task_of_another_site_is_forbidden_by_id(tenant):
    task_id = push_task(replace(tenant.admin, site_id=tenant.other_site_id))

    assert tenant.worker.get(f"/tasks/{task_id}").status_code == 403
