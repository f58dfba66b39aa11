"""Devices choose ids, so a caller can choose one that means something elsewhere."""

from dataclasses import replace

import pytest

from tests.isolation.entry_cases import reuse_id
from tests.support.entries import (
    create_media_entry,
    create_shift_entry,
    create_task_entry,
    create_team_entry,
    push_task,
)
from tests.support.exports import attach_photo
from tests.support.media import encode_image
from tests.support.runs import prepare_run
from tests.support.sync import (
    apply_entries,
    create_entry,
    pull_documents,
    pull_page,
    push_entries,
    send_push,
)
from tests.support.templates import create_item, create_template
from tests.support.time_entries import create_clock_in


@pytest.fixture
def other_site_admin(tenant):
    return replace(tenant.admin, site_id=tenant.other_site_id)


def test_time_entry_with_the_id_of_a_colleagues_shift_reveals_no_audit_event(tenant):
    shift = create_shift_entry(tenant.colleague.user_id)
    apply_entries(tenant.admin, [shift])

    apply_entries(tenant.worker, [reuse_id(create_clock_in(), shift["docId"])])

    assert pull_documents(tenant.worker, "auditEvents") == []


def test_another_site_cannot_occupy_the_id_of_a_daily_run(tenant, other_site_admin):
    run = prepare_run(tenant.worker, create_template(tenant.admin, [create_item()]))

    push_entries(other_site_admin, [reuse_id(run.create_start(schedule="adhoc"), run.run_id)])

    assert push_entries(tenant.worker, [run.create_start()]) == ["applied"]


def test_entry_id_of_another_organisation_does_not_suppress_an_entry(tenant, other_tenant):
    entry = create_task_entry()
    apply_entries(other_tenant.admin, [create_task_entry() | {"id": entry["id"]}])

    apply_entries(tenant.admin, [entry])

    assert [task["id"] for task in pull_documents(tenant.admin, "tasks")] == [entry["docId"]]


def test_replay_of_a_colleagues_entry_returns_no_document(tenant):
    clock_in = create_clock_in()
    apply_entries(tenant.colleague, [clock_in])

    assert send_push(tenant.worker, [clock_in]).json()["documents"] == {}


def test_replayed_entry_id_returns_no_document_of_another_organisation(tenant, other_tenant):
    entry = create_task_entry()
    apply_entries(tenant.admin, [entry])

    response = send_push(tenant.admin, [reuse_id(entry, push_task(other_tenant.admin))])

    assert response.json()["documents"] == {}


def test_reused_id_of_deleted_media_does_not_serve_its_file(tenant, other_tenant):
    media_id = attach_photo(tenant.worker, "tasks", push_task(tenant.admin), encode_image())
    apply_entries(tenant.worker, [create_entry("media", None, media_id)])
    entry = create_media_entry("tasks", push_task(other_tenant.admin))

    apply_entries(other_tenant.admin, [reuse_id(entry, media_id)])

    assert other_tenant.admin.get(f"/media/{media_id}").status_code == 404


def test_deletion_reaches_no_other_organisation(tenant, other_tenant):
    cursor = pull_page(other_tenant.admin, siteId=None)["cursor"]
    team = create_team_entry([])

    apply_entries(tenant.admin, [team, create_entry("teams", None, team["docId"])])

    assert pull_page(other_tenant.admin, cursor, siteId=None)["deletions"] == []


def test_id_that_is_deleted_and_reused_in_one_batch_has_one_document(tenant):
    team = create_team_entry([])
    apply_entries(tenant.admin, [team])
    deletion = create_entry("teams", None, team["docId"])

    apply_entries(tenant.admin, [deletion, reuse_id(create_team_entry([]), team["docId"])])

    assert len(pull_documents(tenant.admin, "teams")) == 1
