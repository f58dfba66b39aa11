from datetime import timedelta

import pytest
import time_machine

from tests.support.accounts import (
    create_auth_headers,
    create_email_address,
    create_invite_code,
    get_refusal,
    register_user,
    sign_in,
)


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_me(client, tokens):
    return client.get("/me", headers=create_auth_headers(tokens))


def test_new_user_has_no_membership(client):
    assert register_user(client).json()["me"]["memberships"] == []


def test_email_is_trimmed_and_case_insensitive(client):
    email = create_email_address()
    register_user(client, email=f" {email.upper()} ")

    assert sign_in(client, email).json()["me"]["email"] == email


def test_second_registration_of_an_email_is_refused(client, tokens):
    response = register_user(client, email=tokens["me"]["email"].upper())

    assert get_refusal(response) == (409, "email_taken")


@pytest.mark.parametrize(
    "overrides",
    [
        {"email": "maya"},
        {"email": "maya\x00@example.com"},
        {"displayName": "  "},
        {"displayName": "x" * 101},
        {"password": "short"},
        {"password": "é" * 37},
    ],
)
def test_invalid_registration_is_refused(client, overrides):
    assert get_refusal(register_user(client, **overrides)) == (422, "invalid_request")


def test_refusal_does_not_quote_the_password(client):
    assert "hunter2" not in register_user(client, password="hunter2").text


def test_closed_registration_is_refused(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "registration_open", False)

    assert get_refusal(register_user(client)) == (403, "registration_closed")


def test_closed_registration_admits_an_invited_user(client, tenant, settings, monkeypatch):
    monkeypatch.setattr(settings, "registration_open", False)
    email = create_email_address()
    code = create_invite_code(tenant.admin, email)

    assert register_user(client, email=email, inviteCode=code).status_code == 201


def test_auth_options_report_closed_registration(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "registration_open", False)

    assert client.get("/auth/options").json()["registrationOpen"] is False


@pytest.mark.parametrize("password", ["wrong horse", "", "x" * 500, "correct\x00horse"])
def test_wrong_password_is_refused(client, tokens, password):
    response = sign_in(client, tokens["me"]["email"], password=password)

    assert get_refusal(response) == (401, "invalid_credentials")


def test_unknown_email_gets_the_answer_of_a_wrong_password(client, tokens):
    wrong_password = sign_in(client, tokens["me"]["email"], password="wrong horse")

    assert sign_in(client, create_email_address()).json() == wrong_password.json()


def test_access_token_identifies_the_user(client, tokens):
    assert get_me(client, tokens).json() == tokens["me"]


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_refused(client, headers):
    assert get_refusal(client.get("/me", headers=headers)) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_me(client, {"accessToken": tokens["refreshToken"]}).status_code == 401


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert refresh_tokens(client, {"refreshToken": tokens["accessToken"]}).status_code == 401


def test_access_token_expires_after_15_minutes(client, tokens):
    with time_machine.travel(timedelta(minutes=16)):
        assert get_refusal(get_me(client, tokens)) == (401, "invalid_token")


def test_refresh_replaces_an_expired_access_token(client, tokens):
    with time_machine.travel(timedelta(days=1)):
        assert get_me(client, refresh_tokens(client, tokens).json()).status_code == 200


def test_refresh_token_expires_after_90_days(client, tokens):
    with time_machine.travel(timedelta(days=91)):
        assert get_refusal(refresh_tokens(client, tokens)) == (401, "invalid_token")


def test_refresh_can_be_repeated_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    assert refresh_tokens(client, tokens).status_code == 200


def test_refresh_token_is_refused_once_a_newer_generation_is_used(client, tokens):
    refresh_tokens(client, refresh_tokens(client, tokens).json())

    assert get_refusal(refresh_tokens(client, tokens)) == (401, "invalid_token")


@pytest.mark.parametrize("send_request", [get_me, refresh_tokens])
def test_sign_out_revokes_both_tokens(client, tokens, send_request):
    client.post("/auth/logout", headers=create_auth_headers(tokens))

    assert get_refusal(send_request(client, tokens)) == (401, "invalid_token")


def test_sign_out_keeps_other_devices_signed_in(client, tokens):
    other_tokens = sign_in(client, tokens["me"]["email"]).json()

    client.post("/auth/logout", headers=create_auth_headers(tokens))

    assert get_me(client, other_tokens).status_code == 200
