"""The purge of auth sessions and reset codes."""

from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from shiftproof.jobs.credentials import purge_ended_auth_sessions, purge_expired_credentials
from shiftproof.models.accounts import AuthSession
from shiftproof.models.credentials import PasswordReset
from tests.support.accounts import create_auth_headers, get_refusal, register_user


def count_user_rows(session, model, tokens):
    return session.scalar(select(func.count()).where(model.user_id == tokens["me"]["id"]))


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_revoked_auth_session_is_purged(client, session, settings, tokens):
    client.post("/auth/logout", headers=create_auth_headers(tokens))

    purge_ended_auth_sessions(session, settings)

    assert count_user_rows(session, AuthSession, tokens) == 0


def test_token_of_a_purged_auth_session_is_refused(client, session, settings, tokens):
    client.post("/auth/logout", headers=create_auth_headers(tokens))

    purge_ended_auth_sessions(session, settings)

    assert get_refusal(refresh_tokens(client, tokens)) == (401, "invalid_token")


@pytest.mark.parametrize(("idle_day_count", "expected_count"), [(89, 1), (91, 0)])
def test_idle_auth_session_is_purged_after_90_days(
    client, session, settings, idle_day_count, expected_count
):
    with time_machine.travel(timedelta(days=-idle_day_count)):
        tokens = register_user(client).json()

    purge_ended_auth_sessions(session, settings)

    assert count_user_rows(session, AuthSession, tokens) == expected_count


def test_refresh_keeps_an_old_auth_session(client, session, settings):
    with time_machine.travel(timedelta(days=-100)):
        tokens = register_user(client).json()
    with time_machine.travel(timedelta(days=-50)):
        tokens = refresh_tokens(client, tokens).json()

    purge_ended_auth_sessions(session, settings)

    assert refresh_tokens(client, tokens).status_code == 200


@pytest.mark.parametrize(("age_hours", "expected_count"), [(24, 1), (25, 0)])
def test_reset_code_is_purged_a_day_after_it_expires(
    client, session, settings, tokens, age_hours, expected_count
):
    with time_machine.travel(timedelta(hours=-age_hours)):
        client.post("/auth/password/forgot", json={"email": tokens["me"]["email"]})

    purge_expired_credentials(session, settings)

    assert count_user_rows(session, PasswordReset, tokens) == expected_count
