from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from shiftproof.models.accounts import User
from shiftproof.services import auth_sessions, password_changes
from tests.support.accounts import (
    PASSWORD,
    create_auth_headers,
    create_email_address,
    create_invite_code,
    get_refusal,
    list_pending_mail,
    read_reset_code,
    register_user,
    sign_in,
)

NEW_PASSWORD = "a brand new password"


def request_code(client, email):
    return client.post("/auth/password/forgot", json={"email": email})


def reset_password(client, email, code, **overrides):
    request = {"email": email, "code": code, "password": NEW_PASSWORD}
    return client.post("/auth/password/reset", json=request | overrides)


def change_password(client, tokens, current_password=PASSWORD):
    request = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/password/change", json=request, headers=create_auth_headers(tokens))


def is_signed_in(client, tokens):
    return client.get("/me", headers=create_auth_headers(tokens)).is_success


@pytest.fixture
def code(client, email, tokens):
    request_code(client, email)
    return read_reset_code(client, email)


@pytest.mark.usefixtures("tokens")
def test_unknown_email_gets_the_answer_of_a_known_one(client, email):
    responses = [request_code(client, address) for address in (email, create_email_address())]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2


def test_unknown_email_gets_no_mail(client, email):
    request_code(client, email)

    assert list_pending_mail(client, email) == []


def test_reset_sets_the_new_password(client, email, code):
    reset_password(client, email, code)

    assert sign_in(client, email, password=NEW_PASSWORD).status_code == 200


def test_reset_ends_the_old_password(client, email, code):
    reset_password(client, email, code)

    assert sign_in(client, email).status_code == 401


def test_code_ignores_case(client, email, code):
    assert reset_password(client, email, code.lower()).status_code == 200


def test_reset_leaves_only_its_own_auth_session(client, email, tokens, code):
    new_tokens = reset_password(client, email, code).json()

    assert (is_signed_in(client, tokens), is_signed_in(client, new_tokens)) == (False, True)


def test_reset_verifies_the_email(client, session, email, code):
    reset_password(client, email, code)

    assert session.scalar(select(User.email_verified).filter_by(email=email)) is True


def test_reset_accepts_an_invite(client, tenant, email, code):
    invite_code = create_invite_code(tenant.admin, email)

    response = reset_password(client, email, code, inviteCode=invite_code)

    assert len(response.json()["me"]["memberships"]) == 1


def test_code_works_only_for_its_email(client, code):
    other_email = register_user(client).json()["me"]["email"]

    assert get_refusal(reset_password(client, other_email, code)) == (404, "reset_code_invalid")


def test_code_expires_after_30_minutes(client, email, code):
    with time_machine.travel(timedelta(minutes=30, seconds=1)):
        assert get_refusal(reset_password(client, email, code)) == (410, "reset_code_expired")


def test_code_works_once_even_in_parallel(client, email, code):
    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda _: reset_password(client, email, code), range(3))

    assert sorted(response.status_code for response in responses) == [200, 410, 410]


def test_later_request_leaves_the_code_usable(client, email, code):
    request_code(client, email)

    assert reset_password(client, email, code).status_code == 200


def test_reset_refuses_an_overlong_password(client, email, code):
    assert reset_password(client, email, code, password="é" * 37).status_code == 422


def test_overlong_password_leaves_the_code_usable(client, email, code):
    reset_password(client, email, code, password="é" * 37)

    assert reset_password(client, email, code).status_code == 200


def test_change_replaces_the_password(client, email, tokens):
    change_password(client, tokens)

    assert sign_in(client, email, password=NEW_PASSWORD).status_code == 200


@pytest.mark.parametrize("current_password", ["", "wrong horse", "x" * 100])
def test_change_needs_the_current_password(client, tokens, current_password):
    assert get_refusal(change_password(client, tokens, current_password)) == (403, "wrong_password")


def test_change_ends_only_the_other_auth_sessions(client, email, tokens):
    other_tokens = sign_in(client, email).json()

    change_password(client, tokens)

    assert (is_signed_in(client, tokens), is_signed_in(client, other_tokens)) == (True, False)


def test_change_spends_a_reset_code(client, email, tokens, code):
    change_password(client, tokens)

    assert get_refusal(reset_password(client, email, code)) == (410, "reset_code_used")


def reset_during_password_check(monkeypatch, module, client, email, code):
    def verify_password(*_arguments):
        assert reset_password(client, email, code, password="the owner's password").is_success
        return True

    monkeypatch.setattr(module, "verify_password", verify_password)


def test_sign_in_that_overlaps_a_reset_is_refused(client, email, code, monkeypatch):
    reset_during_password_check(monkeypatch, auth_sessions, client, email, code)

    assert sign_in(client, email).status_code == 401


def test_change_that_overlaps_a_reset_is_refused(client, email, tokens, code, monkeypatch):
    reset_during_password_check(monkeypatch, password_changes, client, email, code)

    assert change_password(client, tokens).status_code == 401


def test_reset_cancels_the_deletion_of_an_unverified_account(client, email, tokens, code):
    client.post("/me/deletion", headers=create_auth_headers(tokens))

    me = reset_password(client, email, code).json()["me"]

    assert me["deletionRequestedAt"] is None


def test_owner_is_told_of_the_cancelled_deletion(client, email, tokens, code):
    client.post("/me/deletion", headers=create_auth_headers(tokens))

    reset_password(client, email, code)

    assert "cancelled that request" in list_pending_mail(client, email)[-1].body


def test_reset_keeps_the_deletion_of_a_verified_account(client, tenant, email, tokens, code):
    invite = {"code": create_invite_code(tenant.admin, email)}
    client.post("/invites/accept", json=invite, headers=create_auth_headers(tokens))
    client.post("/me/deletion", headers=create_auth_headers(tokens))

    me = reset_password(client, email, code).json()["me"]

    assert me["deletionRequestedAt"] is not None
