from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from shiftproof.domain.enums import Role
from shiftproof.jobs.unassignments import unassign_departed_members
from shiftproof.models.audit import AuditEvent
from shiftproof.models.organisation import Site
from shiftproof.routers.ws import CLOSE_MEMBERSHIP_ENDED
from tests.support.accounts import (
    create_email_address,
    create_invite_code,
    get_refusal,
    register_user,
    send_invite,
)
from tests.support.entries import (
    create_completion_moves,
    create_shift_entry,
    create_team_entry,
    push_task,
)
from tests.support.members import pull_member, remove_member, run_job, update_member
from tests.support.sockets import open_socket, receive_close_code
from tests.support.sync import apply_entries, pull_documents, pull_page
from tests.support.tenants import create_member
from tests.support.time_entries import create_work_session


@pytest.fixture
def second_admin(client, tenant):
    return create_member(client, tenant.org_id, [tenant.site_id], Role.ADMIN)


def push_shift(tenant, start_hours):
    start = datetime.now(UTC) + timedelta(hours=start_hours)
    period = {"scheduledStart": start, "scheduledEnd": start + timedelta(hours=8)}
    apply_entries(tenant.admin, [create_shift_entry(tenant.worker.user_id, **period)])


def remove_worker(tenant):
    assert remove_member(tenant.admin, tenant.worker).status_code == 204


def move_worker(tenant):
    response = update_member(tenant.admin, tenant.worker, site_ids=[tenant.other_site_id])
    assert response.status_code == 204


def test_role_change_resets_the_members_cursor(tenant):
    cursor = pull_page(tenant.worker)["cursor"]

    update_member(tenant.admin, tenant.worker, "supervisor")

    assert pull_page(tenant.worker, cursor)["reset"] == "access"


def test_role_change_is_audited(tenant, session):
    update_member(tenant.admin, tenant.worker, "supervisor")

    event = session.scalars(select(AuditEvent).filter_by(actor_id=tenant.admin.user_id)).one()
    assert (event.before["role"], event.after["role"]) == ("worker", "supervisor")


def test_unchanged_access_resets_no_cursor(tenant):
    cursor = pull_page(tenant.worker)["cursor"]

    update_member(tenant.admin, tenant.worker)

    assert pull_page(tenant.worker, cursor)["reset"] is None


def test_worker_needs_a_site(tenant):
    response = update_member(tenant.admin, tenant.worker, site_ids=[])

    assert get_refusal(response) == (422, "invalid_request")


def test_site_of_another_organisation_is_refused(tenant, other_tenant):
    response = update_member(tenant.admin, tenant.worker, site_ids=[other_tenant.site_id])

    assert response.status_code == 403


def test_member_of_another_organisation_is_refused(tenant, other_tenant):
    assert remove_member(tenant.admin, other_tenant.worker).status_code == 403


def test_supervisor_takes_a_shared_worker_off_their_own_site(client, tenant):
    site_ids = [tenant.site_id, tenant.other_site_id]
    worker = create_member(client, tenant.org_id, site_ids, Role.WORKER)

    update_member(tenant.supervisor, worker, site_ids=[tenant.other_site_id])

    assert pull_member(tenant.admin, worker.user_id)["siteIds"] == [str(tenant.other_site_id)]


@pytest.mark.parametrize("send_request", [update_member, remove_member])
def test_last_admin_stays(tenant, send_request):
    assert get_refusal(send_request(tenant.admin, tenant.admin)) == (409, "last_admin")


def test_admin_awaiting_deletion_does_not_count_as_the_remaining_one(tenant, second_admin):
    second_admin.post("/me/deletion")

    assert get_refusal(remove_member(tenant.admin, tenant.admin)) == (409, "last_admin")


@pytest.mark.parametrize(
    "send_departure",
    [
        pytest.param(lambda admin, _other: update_member(admin, admin), id="demote_self"),
        pytest.param(remove_member, id="remove_other"),
        pytest.param(lambda admin, _other: admin.post("/me/deletion"), id="request_deletion"),
    ],
)
def test_one_of_two_concurrent_admin_departures_succeeds(tenant, second_admin, send_departure):
    admins = [tenant.admin, second_admin]

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(send_departure, admins, reversed(admins)))

    assert sorted(response.is_success for response in responses) == [False, True]


def test_removed_member_is_refused_on_http(tenant):
    remove_worker(tenant)

    assert get_refusal(tenant.worker.get("/sync/pull")) == (403, "forbidden")


def test_removed_members_socket_closes(tenant):
    with open_socket(tenant.worker) as socket:
        remove_worker(tenant)

        assert receive_close_code(socket) == CLOSE_MEMBERSHIP_ENDED


def test_repeated_removal_succeeds(tenant):
    remove_worker(tenant)

    assert remove_member(tenant.admin, tenant.worker).status_code == 204


@pytest.mark.parametrize("send_request", [update_member, remove_member])
def test_former_supervisors_invite_stops_working(client, tenant, send_request):
    email = create_email_address()
    code = create_invite_code(tenant.supervisor, email)

    send_request(tenant.admin, tenant.supervisor)

    assert register_user(client, email=email, inviteCode=code).is_client_error


@pytest.mark.parametrize("send_request", [update_member, remove_member])
def test_former_supervisor_is_cleared_from_the_site(tenant, session, send_request):
    send_request(tenant.admin, tenant.supervisor)

    assert session.get(Site, tenant.site_id).supervisor_id is None


def test_removed_member_leaves_their_teams(tenant):
    member_ids = [tenant.worker.user_id, tenant.colleague.user_id]
    apply_entries(tenant.admin, [create_team_entry(member_ids)])

    remove_worker(tenant)

    assert pull_documents(tenant.admin, "teams")[0]["memberIds"] == [str(tenant.colleague.user_id)]


def test_removed_members_records_stay(tenant):
    apply_entries(tenant.worker, create_work_session())
    time_entries = pull_documents(tenant.admin, "timeEntries")

    remove_worker(tenant)

    assert pull_documents(tenant.admin, "timeEntries") == time_entries


@pytest.mark.parametrize("lose_site", [remove_worker, move_worker])
def test_only_open_tasks_are_unassigned(client, tenant, lose_site):
    push_task(tenant.admin, assigneeId=tenant.worker.user_id)
    done_task_id = push_task(tenant.admin, assigneeId=tenant.worker.user_id)
    apply_entries(tenant.worker, create_completion_moves(done_task_id))

    lose_site(tenant)
    run_job(client, unassign_departed_members)

    tasks = pull_documents(tenant.admin, "tasks")
    assignees = {task["status"]: task["assigneeId"] for task in tasks}
    assert assignees == {"open": None, "done": str(tenant.worker.user_id)}


@pytest.mark.parametrize("lose_site", [remove_worker, move_worker])
def test_only_future_shifts_are_unassigned(client, tenant, lose_site):
    push_shift(tenant, start_hours=-24)
    push_shift(tenant, start_hours=24)

    lose_site(tenant)
    run_job(client, unassign_departed_members)

    shifts = sorted(pull_documents(tenant.admin, "shifts"), key=lambda row: row["scheduledStart"])
    assert [shift["userId"] for shift in shifts] == [str(tenant.worker.user_id), None]


def test_member_who_regains_the_site_keeps_their_task(client, tenant):
    push_task(tenant.admin, assigneeId=tenant.worker.user_id)
    move_worker(tenant)

    update_member(tenant.admin, tenant.worker)
    run_job(client, unassign_departed_members)

    assert pull_documents(tenant.admin, "tasks")[0]["assigneeId"] == str(tenant.worker.user_id)


def test_demoted_admin_loses_an_invite_that_names_no_site(client, tenant):
    admin = create_member(client, tenant.org_id, [tenant.site_id], Role.ADMIN)
    assert send_invite(admin, siteIds=[]).is_success

    update_member(tenant.admin, admin, "supervisor")

    assert tenant.admin.get("/invites").json() == []


def test_supervisor_who_loses_a_site_loses_only_its_invites(client, tenant, email):
    site_ids = [tenant.site_id, tenant.other_site_id]
    supervisor = create_member(client, tenant.org_id, site_ids, Role.SUPERVISOR)
    send_invite(supervisor, email)
    send_invite(supervisor, siteIds=site_ids)

    update_member(tenant.admin, supervisor, "supervisor")

    assert [invite["email"] for invite in tenant.admin.get("/invites").json()] == [email]
