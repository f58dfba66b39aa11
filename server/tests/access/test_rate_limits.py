from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from shiftproof.jobs.credentials import purge_expired_credentials
from shiftproof.main import create_app
from shiftproof.models.credentials import RateLimitCounter
from tests.support.accounts import (
    PASSWORD,
    create_auth_headers,
    create_email_address,
    get_refusal,
    register_user,
    send_invite,
    sign_in,
)

FAILURE_LIMIT = 10
WRONG_CODE = "AAAAA-AAAAA"


def connect_from_new_address(app):
    return TestClient(app, client=(uuid4().hex, 0))


def fail_sign_in(client, email, attempt_count=FAILURE_LIMIT):
    return [sign_in(client, email, password="wrong horse") for _ in range(attempt_count)]


@pytest.fixture
def limited_client(app, settings, monkeypatch):
    """A client at an address of its own, whose `rate_limit_per_address` is 3."""
    monkeypatch.setattr(settings, "rate_limit_per_address", 3)
    return connect_from_new_address(app)


@pytest.mark.usefixtures("tokens")
def test_sign_in_is_refused_after_10_failures(client, email):
    fail_sign_in(client, email)

    assert get_refusal(sign_in(client, email)) == (429, "rate_limited")


def test_refusal_says_when_to_retry(client, email):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        fail_sign_in(client, email)
        clock.shift(60)

        assert sign_in(client, email).headers["Retry-After"] == "240"


@pytest.mark.usefixtures("tokens")
def test_refused_attempts_do_not_extend_the_wait(client, email):
    with time_machine.travel(datetime.now(UTC), tick=False) as clock:
        fail_sign_in(client, email)
        clock.shift(timedelta(minutes=4))
        fail_sign_in(client, email)
        clock.shift(timedelta(minutes=1))

        assert sign_in(client, email).status_code == 200


def test_limit_holds_across_api_instances(client, settings, email):
    fail_sign_in(client, email)

    assert sign_in(TestClient(create_app(settings)), email).status_code == 429


def test_parallel_attempts_cannot_overrun_the_limit(client, email):
    with ThreadPoolExecutor(8) as executor:
        statuses = list(executor.map(lambda _: sign_in(client, email).status_code, range(16)))

    assert statuses.count(401) == FAILURE_LIMIT


@pytest.mark.usefixtures("tokens")
def test_one_address_cannot_lock_an_account_for_another(app, client, email):
    fail_sign_in(connect_from_new_address(app), email, attempt_count=60)

    assert sign_in(client, email).status_code == 200


def test_failures_from_many_addresses_add_up(app, client, email):
    for _ in range(5):
        fail_sign_in(connect_from_new_address(app), email)

    assert sign_in(client, email).status_code == 429


@pytest.mark.usefixtures("tokens")
def test_locked_account_does_not_lock_a_colleague(client, email):
    fail_sign_in(client, create_email_address())

    assert sign_in(client, email).status_code == 200


def test_successful_sign_ins_are_not_counted(tokens, limited_client):
    responses = [sign_in(limited_client, tokens["me"]["email"]) for _ in range(FAILURE_LIMIT + 1)]

    assert {response.status_code for response in responses} == {200}


def test_address_is_limited_across_accounts(limited_client):
    statuses = [sign_in(limited_client, create_email_address()).status_code for _ in range(4)]

    assert statuses == [401, 401, 401, 429]


def test_registration_is_limited_per_address(limited_client):
    assert [register_user(limited_client).status_code for _ in range(4)] == [201, 201, 201, 429]


def test_reset_mail_is_limited_per_recipient(client, email):
    responses = [client.post("/auth/password/forgot", json={"email": email}) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


def test_invited_addresses_are_limited_per_inviter(tenant, settings, monkeypatch):
    monkeypatch.setattr(settings, "rate_limit_invites_per_user", 2)
    send_invite(tenant.admin, emails=[create_email_address(), create_email_address()])

    assert get_refusal(send_invite(tenant.admin)) == (429, "rate_limited")


@pytest.mark.parametrize(
    "path",
    ["/invites/lookup", "/invites/accept", "/auth/login", "/auth/register", "/auth/password/reset"],
)
def test_wrong_codes_are_limited(client, email, tokens, path):
    request = {
        "displayName": "Maya Osei",
        "email": email,
        "password": PASSWORD,
        "code": WRONG_CODE,
        "inviteCode": WRONG_CODE,
    }

    statuses = [
        client.post(path, json=request, headers=create_auth_headers(tokens)).status_code
        for _ in range(FAILURE_LIMIT + 1)
    ]

    assert statuses == [404] * FAILURE_LIMIT + [429]


def test_purge_deletes_expired_counters(client, session, settings, email):
    fail_sign_in(client, email, attempt_count=1)

    with time_machine.travel(timedelta(minutes=6)):
        purge_expired_credentials(session, settings)
        is_expired = RateLimitCounter.expires_at < datetime.now(UTC)

    assert session.scalar(select(func.count()).where(is_expired)) == 0


def test_purge_keeps_a_running_limit(client, session, settings, email):
    fail_sign_in(client, email)

    purge_expired_credentials(session, settings)

    assert sign_in(client, email).status_code == 429
