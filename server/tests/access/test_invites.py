from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select, update

from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership
from tests.support.accounts import (
    create_auth_headers,
    create_invite_code,
    get_refusal,
    list_pending_mail,
    register_user,
    send_invite,
    sign_in,
)
from tests.support.sync import pull_documents


@pytest.fixture
def code(tenant, email):
    return create_invite_code(tenant.admin, email)


def accept_invite(client, tokens, code):
    return client.post("/invites/accept", json={"code": code}, headers=create_auth_headers(tokens))


def look_up_invite(client, email, code):
    return client.post("/invites/lookup", json={"email": email, "code": code})


def list_access(response):
    memberships = response.json()["me"]["memberships"]
    return [(membership["role"], membership["siteIds"]) for membership in memberships]


def remove_member(session, tokens):
    session.execute(update(Membership).filter_by(user_id=tokens["me"]["id"]).values(active=False))
    session.commit()


@pytest.mark.parametrize(
    ("inviter", "role", "expected_status"),
    [
        ("worker", "worker", 403),
        ("supervisor", "worker", 201),
        ("supervisor", "supervisor", 403),
        ("supervisor", "admin", 403),
        ("admin", "worker", 201),
        ("admin", "supervisor", 201),
        ("admin", "admin", 201),
    ],
)
def test_role_decides_who_may_be_invited(tenant, inviter, role, expected_status):
    assert send_invite(getattr(tenant, inviter), role=role).status_code == expected_status


def test_supervisor_cannot_invite_to_another_site(tenant):
    response = send_invite(tenant.supervisor, siteIds=[tenant.site_id, tenant.other_site_id])

    assert get_refusal(response) == (403, "forbidden")


def test_supervisor_must_name_a_site(tenant):
    assert get_refusal(send_invite(tenant.supervisor, siteIds=[])) == (403, "forbidden")


def test_site_of_another_org_is_refused(tenant, other_tenant):
    response = send_invite(tenant.admin, siteIds=[other_tenant.site_id])

    assert get_refusal(response) == (403, "forbidden")


def test_request_id_of_another_org_makes_a_separate_invite(client, tenant, other_tenant, email):
    invite = {"id": uuid4(), "email": email}
    send_invite(other_tenant.admin, **invite)

    send_invite(tenant.admin, **invite)

    assert len(list_pending_mail(client, email)) == 2


def test_member_cannot_be_invited_again(client, tenant):
    worker_email = tenant.worker.get("/me").json()["email"]

    send_invite(tenant.admin, email=worker_email)

    assert list_pending_mail(client, worker_email) == []


def test_repeated_request_queues_one_mail(client, tenant, email):
    invite = {"id": uuid4(), "email": email}
    send_invite(tenant.admin, **invite)

    send_invite(tenant.admin, **invite).raise_for_status()

    assert len(list_pending_mail(client, email)) == 1


def test_lookup_describes_the_invite(client, tenant, email, code):
    assert look_up_invite(client, email, code).json() == {
        "orgId": str(tenant.org_id),
        "orgName": "Harbour Foods",
        "role": "worker",
        "hasAccount": False,
    }


@pytest.mark.usefixtures("tokens")
def test_lookup_reports_an_existing_account(client, email, code):
    assert look_up_invite(client, email, code).json()["hasAccount"] is True


def test_new_user_joins_by_registering(client, tenant, email, code):
    response = register_user(client, email=email, inviteCode=code)

    assert list_access(response) == [("worker", [str(tenant.site_id)])]


@pytest.mark.usefixtures("tokens")
def test_existing_user_joins_by_signing_in(client, tenant, email, code):
    response = sign_in(client, email, inviteCode=code)

    assert list_access(response) == [("worker", [str(tenant.site_id)])]


def test_signed_in_user_joins_by_accepting(client, tenant, tokens, code):
    assert list_access(accept_invite(client, tokens, code)) == [("worker", [str(tenant.site_id)])]


def test_invited_admin_has_no_site_list(client, tenant, email, tokens):
    code = create_invite_code(tenant.admin, email, role="admin")

    assert list_access(accept_invite(client, tokens, code)) == [("admin", [])]


def test_colleagues_pull_the_new_member(client, tenant, tokens, code):
    accept_invite(client, tokens, code)

    members = pull_documents(tenant.worker, "members")

    assert tokens["me"]["id"] in [member["userId"] for member in members]


def test_accepting_verifies_the_email(client, session, email, tokens, code):
    accept_invite(client, tokens, code)

    assert session.scalar(select(User.email_verified).filter_by(email=email)) is True


def test_code_ignores_case_and_spaces(client, tokens, code):
    typed_code = f" {code.lower().replace('-', ' ')}\n"

    assert accept_invite(client, tokens, typed_code).status_code == 200


def test_code_works_only_for_its_email(client, code):
    other_tokens = register_user(client).json()

    assert get_refusal(accept_invite(client, other_tokens, code)) == (404, "invite_invalid")


@pytest.mark.usefixtures("code")
@pytest.mark.parametrize("wrong_code", ["AAAAA-AAAAA", " ", "\x00", "🙂"])
def test_wrong_code_is_refused(client, email, wrong_code):
    assert get_refusal(look_up_invite(client, email, wrong_code)) == (404, "invite_invalid")


def test_registration_with_a_wrong_code_creates_no_account(client, email):
    register_user(client, email=email, inviteCode="AAAAA-AAAAA")

    assert sign_in(client, email).status_code == 401


@pytest.mark.usefixtures("tokens")
def test_wrong_password_leaves_the_code_usable(client, email, code):
    sign_in(client, email, password="wrong horse", inviteCode=code)

    assert look_up_invite(client, email, code).status_code == 200


def test_code_expires_after_7_days(client, email, code):
    with time_machine.travel(timedelta(days=7, seconds=1)):
        response = register_user(client, email=email, inviteCode=code)

    assert get_refusal(response) == (410, "invite_expired")


def test_lookup_reports_a_used_code(client, email, tokens, code):
    accept_invite(client, tokens, code)

    assert get_refusal(look_up_invite(client, email, code)) == (410, "invite_used")


def test_concurrent_acceptances_create_one_membership(client, tokens, code):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: accept_invite(client, tokens, code), range(4)))

    assert [len(list_access(response)) for response in responses] == [1, 1, 1, 1]


def test_second_invite_does_not_change_a_member(client, tenant, email, tokens, code):
    admin_code = create_invite_code(tenant.admin, email, role="admin")
    accept_invite(client, tokens, admin_code)

    assert list_access(accept_invite(client, tokens, code)) == [("admin", [])]


def test_removed_member_cannot_reuse_the_code(client, session, tokens, code):
    accept_invite(client, tokens, code)
    remove_member(session, tokens)

    assert get_refusal(accept_invite(client, tokens, code)) == (410, "invite_used")


def test_removed_member_cannot_return_with_an_earlier_invite(
    client, session, tenant, email, tokens
):
    unused_code = create_invite_code(tenant.admin, email, role="admin")
    code = create_invite_code(tenant.supervisor, email)
    accept_invite(client, tokens, code)
    remove_member(session, tokens)

    assert get_refusal(accept_invite(client, tokens, unused_code)) == (410, "invite_used")


def test_removed_member_returns_with_a_new_invite(client, session, tenant, email, tokens, code):
    accept_invite(client, tokens, code)
    remove_member(session, tokens)
    new_code = create_invite_code(tenant.admin, email, role="admin")

    assert list_access(accept_invite(client, tokens, new_code)) == [("admin", [])]
