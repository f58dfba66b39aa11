import re
from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, update

from shiftproof.domain.enums import Role
from shiftproof.jobs.credentials import purge_expired_credentials
from shiftproof.models.invites import Invite
from shiftproof.models.mail import PendingMail
from shiftproof.models.organisation import Team
from shiftproof.streams import write_stream
from tests.support.accounts import (
    create_email_address,
    create_invite_code,
    get_refusal,
    list_pending_mail,
    read_invite_code,
    register_user,
    send_invite,
)
from tests.support.statements import count_statements
from tests.support.sync import pull_documents
from tests.support.tenants import create_member


@pytest.fixture
def code(tenant, email):
    return create_invite_code(tenant.admin, email)


@pytest.fixture
def invite_path(tenant, code):
    return f"/invites/{list_invites(tenant.admin)[0]['id']}"


def list_invites(member):
    return member.get("/invites").json()


def list_statuses(member):
    return [invite["status"] for invite in list_invites(member)]


def create_team(session, org_id, member_ids=()):
    team = Team(
        id=uuid4(),
        org_id=org_id,
        name="Bakery",
        member_ids=list(member_ids),
        updated_at=datetime.now(UTC),
    )
    with write_stream(session, org_id, None) as writer:
        writer.save(team)
    session.commit()
    return team.id


def expire_invite(session, email):
    session.execute(update(Invite).filter_by(email=email).values(expires_at=datetime.now(UTC)))
    session.commit()


def test_response_gives_the_outcome_of_each_address(tenant, email):
    member_email = tenant.worker.get("/me").json()["email"]

    response = send_invite(tenant.admin, emails=[email, email.upper(), member_email, "a..b@c.de"])

    assert response.json() == {
        "invitedEmails": [email],
        "memberEmails": [member_email],
        "invalidEmails": ["a..b@c.de"],
    }


def test_each_address_gets_its_own_code(client, tenant):
    emails = [create_email_address() for _ in range(3)]

    send_invite(tenant.admin, emails=emails)

    assert len({read_invite_code(client, email) for email in emails}) == 3


@pytest.mark.parametrize(("email_count", "expected_status"), [(0, 422), (50, 201), (51, 422)])
def test_request_takes_1_to_50_addresses(tenant, email_count, expected_status):
    emails = [create_email_address() for _ in range(email_count)]

    assert send_invite(tenant.admin, emails=emails).status_code == expected_status


def test_statement_count_does_not_grow_with_addresses(app, tenant):
    def count_invite_statements(email_count):
        emails = [create_email_address() for _ in range(email_count)]
        return count_statements(app, lambda: send_invite(tenant.admin, emails=emails))

    assert count_invite_statements(20) == count_invite_statements(1)


def test_new_member_joins_the_chosen_team(client, session, tenant, email):
    team_id = create_team(session, tenant.org_id)
    code = create_invite_code(tenant.supervisor, email, teamIds=[team_id])

    user_id = register_user(client, email=email, inviteCode=code).json()["me"]["id"]

    assert [team["memberIds"] for team in pull_documents(tenant.admin, "teams")] == [[user_id]]


def test_deleted_team_does_not_block_joining(client, session, tenant, email):
    team_id = create_team(session, tenant.org_id)
    code = create_invite_code(tenant.admin, email, teamIds=[team_id])
    session.execute(delete(Team).filter_by(id=team_id))
    session.commit()

    assert register_user(client, email=email, inviteCode=code).status_code == 201


def test_team_of_another_org_is_refused(session, tenant, other_tenant):
    response = send_invite(tenant.admin, teamIds=[create_team(session, other_tenant.org_id)])

    assert get_refusal(response) == (403, "forbidden")


def test_supervisor_cannot_choose_a_team_of_another_site(client, session, tenant):
    member = create_member(client, tenant.org_id, [tenant.other_site_id], Role.WORKER)
    team_id = create_team(session, tenant.org_id, [member.user_id])

    assert get_refusal(send_invite(tenant.supervisor, teamIds=[team_id])) == (403, "forbidden")


def test_new_invite_replaces_the_open_one(client, tenant, email, code):
    send_invite(tenant.admin, email)

    response = register_user(client, email=email, inviteCode=code)

    assert get_refusal(response) == (410, "invite_revoked")


def test_link_keeps_the_code_in_its_fragment(client, email, code):
    link = urlsplit(re.search(r"https://\S+", list_pending_mail(client, email)[0].body)[0])

    assert (link.netloc, link.path, link.query) == ("shifts.example.com", "/join", "")
    assert dict(parse_qsl(link.fragment)) == {"code": code, "email": email}


def test_mail_has_no_link_without_a_public_url(client, tenant, email, settings, monkeypatch):
    monkeypatch.setattr(settings, "public_url", None)

    send_invite(tenant.admin, email)

    assert "/join" not in list_pending_mail(client, email)[0].body


def test_worker_cannot_list_invites(tenant):
    assert get_refusal(tenant.worker.get("/invites")) == (403, "forbidden")


def test_supervisor_lists_only_workers_of_their_sites(tenant, other_tenant, email):
    send_invite(tenant.admin, email)
    send_invite(tenant.admin, role="supervisor")
    send_invite(tenant.admin, siteIds=[])
    send_invite(tenant.admin, siteIds=[tenant.site_id, tenant.other_site_id])
    send_invite(other_tenant.admin)

    assert [invite["email"] for invite in list_invites(tenant.supervisor)] == [email]


def test_accepted_invite_leaves_the_list(client, tenant, email, code):
    register_user(client, email=email, inviteCode=code)

    assert list_invites(tenant.admin) == []


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(
    ("mail_change", "expected_status"),
    [
        (update(PendingMail).values(attempt_count=0), "queued"),
        (update(PendingMail).values(attempt_count=1), "retrying"),
        (delete(PendingMail), "sent"),
    ],
)
def test_status_follows_the_mail(session, tenant, email, mail_change, expected_status):
    session.execute(mail_change.filter_by(recipient=email))
    session.commit()

    assert list_statuses(tenant.admin) == [expected_status]


@pytest.mark.usefixtures("code")
def test_expired_invite_stays_listed(session, tenant, email):
    expire_invite(session, email)

    assert list_statuses(tenant.admin) == ["expired"]


def test_resending_renews_an_expired_invite(client, session, tenant, email, invite_path):
    expire_invite(session, email)

    tenant.admin.post(f"{invite_path}/resend")

    new_code = read_invite_code(client, email)
    assert register_user(client, email=email, inviteCode=new_code).status_code == 201


def test_resending_ends_the_earlier_code(client, tenant, email, code, invite_path):
    tenant.admin.post(f"{invite_path}/resend")

    assert register_user(client, email=email, inviteCode=code).status_code == 404


def test_resending_is_rate_limited(tenant, invite_path):
    statuses = [tenant.admin.post(f"{invite_path}/resend").status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_revoked_code_is_refused(client, tenant, email, code, invite_path):
    tenant.supervisor.request("DELETE", invite_path)

    response = register_user(client, email=email, inviteCode=code)

    assert get_refusal(response) == (410, "invite_revoked")


def test_revoking_cancels_the_unsent_mail(client, tenant, email, invite_path):
    tenant.admin.request("DELETE", invite_path)

    assert list_pending_mail(client, email) == []


def test_revoking_an_accepted_invite_is_refused(client, tenant, email, code, invite_path):
    register_user(client, email=email, inviteCode=code)

    assert get_refusal(tenant.admin.request("DELETE", invite_path)) == (409, "already_member")


@pytest.mark.parametrize(("method", "suffix"), [("DELETE", ""), ("POST", "/resend")])
def test_only_its_managers_change_an_invite(tenant, other_tenant, method, suffix):
    send_invite(tenant.admin, role="supervisor")
    path = f"/invites/{list_invites(tenant.admin)[0]['id']}{suffix}"

    members = [tenant.worker, tenant.supervisor, other_tenant.admin]

    assert [member.request(method, path).status_code for member in members] == [403] * 3


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(36, 1), (38, 0)])
def test_invite_is_purged_30_days_after_it_expires(
    session, settings, tenant, elapsed_days, expected_count
):
    with time_machine.travel(timedelta(days=elapsed_days)):
        purge_expired_credentials(session, settings)

    assert len(list_invites(tenant.admin)) == expected_count
