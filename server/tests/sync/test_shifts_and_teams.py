from datetime import UTC, datetime

import pytest

from shiftproof.domain.enums import Role
from tests.support.entries import create_shift_entry, create_team_entry, get_past_time
from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries
from tests.support.tenants import create_member


@pytest.fixture
def other_site_user_id(client, tenant):
    return create_member(client, tenant.org_id, [tenant.other_site_id], Role.WORKER).user_id


def create_edit(creation, changes):
    payload = {"action": "edit", "changes": changes, "updatedAt": datetime.now(UTC)}
    return create_entry(creation["collection"], payload, creation["docId"])


def test_supervisor_cancels_a_shift(tenant):
    shift = create_shift_entry(tenant.worker.user_id)

    apply_entries(tenant.supervisor, [shift, create_edit(shift, {"cancelled": True})])

    assert pull_documents(tenant.worker, "shifts")[0]["cancelled"] is True


def test_worker_cannot_plan_a_shift(tenant):
    assert push_entries(tenant.worker, [create_shift_entry(tenant.worker.user_id)]) == ["forbidden"]


def test_shift_cannot_end_before_it_starts(tenant):
    shift = create_shift_entry(None)
    edit = create_edit(shift, {"scheduledEnd": get_past_time(hours=1)})

    assert push_entries(tenant.supervisor, [shift, edit]) == ["applied", "invalid_entry"]


def test_shift_for_a_member_of_another_site_is_rejected(tenant, other_site_user_id):
    entry = create_shift_entry(other_site_user_id)

    assert push_entries(tenant.admin, [entry]) == ["assignee_unavailable"]


def test_team_lists_each_member_once(tenant):
    team = create_team_entry([])
    edit = create_edit(team, {"memberIds": [tenant.worker.user_id] * 2})

    apply_entries(tenant.supervisor, [team, edit])

    assert pull_documents(tenant.worker, "teams")[0]["memberIds"] == [str(tenant.worker.user_id)]


def test_worker_cannot_create_a_team(tenant):
    assert push_entries(tenant.worker, [create_team_entry([])]) == ["forbidden"]


def test_supervisor_cannot_delete_a_team_that_spans_another_site(tenant, other_site_user_id):
    team = create_team_entry([tenant.worker.user_id, other_site_user_id])
    apply_entries(tenant.admin, [team])

    deletion = create_entry("teams", None, team["docId"])

    assert push_entries(tenant.supervisor, [deletion]) == ["forbidden"]


def test_deletion_wins_over_a_concurrent_edit(tenant):
    team = create_team_entry([])
    apply_entries(tenant.admin, [team, create_entry("teams", None, team["docId"])])

    assert push_entries(tenant.supervisor, [create_edit(team, {"name": "Deli"})]) == ["superseded"]
