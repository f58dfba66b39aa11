from dataclasses import replace
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from shiftproof.domain.enums import Role
from shiftproof.jobs.deletions import delete_due_accounts
from shiftproof.services.deletion.requests import MAX_DELETION_DELAY
from tests.support.accounts import get_refusal
from tests.support.members import (
    delete_account,
    expire_deletion_delay,
    pull_member,
    rename_user,
    run_job,
)
from tests.support.tenants import create_member, create_org


def test_new_name_reaches_every_organisation(tenant):
    org_id = uuid4()
    tenant.worker.post("/orgs", json={"id": str(org_id), "name": "Lantern Coffee"})

    rename_user(tenant.worker, " Maya Lund ")

    readers = [tenant.admin, replace(tenant.worker, org_id=org_id)]
    names = [pull_member(reader, tenant.worker.user_id)["displayName"] for reader in readers]
    assert names == ["Maya Lund", "Maya Lund"]


def test_blank_name_is_refused(tenant):
    assert get_refusal(rename_user(tenant.worker, "  ")) == (422, "invalid_request")


def test_deletion_falls_due_after_14_days(tenant):
    tenant.worker.post("/me/deletion")

    due_at = datetime.fromisoformat(tenant.worker.get("/me/deletion").json()["dueAt"])

    assert timedelta(days=13, hours=23) < due_at - datetime.now(UTC) <= timedelta(days=14)


def test_account_works_until_deletion_is_due(client, tenant):
    tenant.worker.post("/me/deletion")

    run_job(client, delete_due_accounts)

    assert tenant.worker.get("/me").status_code == 200


def test_cancelled_request_deletes_nothing(client, tenant):
    expire_deletion_delay(tenant.worker)

    tenant.worker.request("DELETE", "/me/deletion")
    run_job(client, delete_due_accounts)

    assert tenant.worker.get("/me").json()["deletionRequestedAt"] is None


def test_last_admin_of_other_members_cannot_request_deletion(tenant):
    assert get_refusal(tenant.admin.post("/me/deletion")) == (409, "last_admin")


def test_status_names_the_organisation_that_needs_another_admin(tenant):
    blocking_orgs = tenant.admin.get("/me/deletion").json()["blockingOrgs"]

    assert blocking_orgs == [{"id": str(tenant.org_id), "name": "Harbour Foods"}]


def test_only_member_can_request_deletion(client):
    admin = create_member(client, create_org(client), [uuid4()], Role.ADMIN)

    assert admin.post("/me/deletion").json()["deletionRequestedAt"] is not None


def test_deletion_waits_while_the_user_has_become_the_last_admin(tenant):
    delete_account(tenant.admin)

    assert tenant.admin.get("/me").status_code == 200


def test_last_admin_is_deleted_within_30_days(tenant):
    delete_account(tenant.admin, MAX_DELETION_DELAY)

    assert get_refusal(tenant.admin.get("/me")) == (401, "account_deleted")


def test_supervisor_succeeds_a_deleted_last_admin(tenant):
    delete_account(tenant.admin, MAX_DELETION_DELAY)

    members = [tenant.supervisor, tenant.worker]
    roles = [member.get("/me").json()["memberships"][0]["role"] for member in members]
    assert roles == ["admin", "worker"]


def test_nobody_is_promoted_while_another_admin_remains(client, tenant):
    create_member(client, tenant.org_id, [tenant.site_id], Role.ADMIN)

    delete_account(tenant.admin)

    assert tenant.supervisor.get("/me").json()["memberships"][0]["role"] == "supervisor"
