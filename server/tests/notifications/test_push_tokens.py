from dataclasses import replace
from datetime import UTC, datetime
from unittest.mock import Mock
from uuid import uuid4

import pytest

from shiftproof.jobs.notifications import deliver_batch, deliver_notifications
from shiftproof.models.accounts import AuthSession
from shiftproof.services.tokens import encode_token
from tests.support.notifications import assign_task


@pytest.fixture
def second_phone(session, settings, tenant):
    """The worker, with another auth session."""
    auth_session = AuthSession(user_id=tenant.worker.user_id, created_at=datetime.now(UTC))
    session.add(auth_session)
    session.commit()
    access_token = encode_token(settings, "access", auth_session.user_id, auth_session.id, 0)
    return replace(tenant.worker, access_token=access_token)


@pytest.fixture
def push_to_worker(session, settings, tenant):
    """Return a function that notifies the worker, and returns the tokens that the gateway gets."""

    def list_pushed_tokens():
        deliver_notifications(session, settings)
        assign_task(tenant)
        gateway = Mock()
        deliver_batch(session, gateway)
        [message] = gateway.send.call_args.args[0]
        return sorted(message.push_tokens)

    return list_pushed_tokens


def send_token(member, token):
    return member.request("PUT", "/notifications/push-token", json={"token": token})


def register_token(member):
    token = uuid4().hex
    send_token(member, token).raise_for_status()
    return token


def test_each_phone_of_a_user_keeps_its_token(tenant, second_phone, push_to_worker):
    tokens = [register_token(tenant.worker), register_token(second_phone)]

    assert push_to_worker() == sorted(tokens)


def test_new_token_replaces_that_phones_earlier_one(tenant, push_to_worker):
    register_token(tenant.worker)

    token = register_token(tenant.worker)

    assert push_to_worker() == [token]


def test_token_moves_to_the_latest_user_of_a_phone(tenant, push_to_worker):
    token = register_token(tenant.worker)

    send_token(tenant.colleague, token)

    assert push_to_worker() == []


def test_sign_out_drops_only_that_phones_token(tenant, second_phone, push_to_worker):
    token = register_token(tenant.worker)
    register_token(second_phone)

    second_phone.post("/auth/logout")

    assert push_to_worker() == [token]


def test_password_change_drops_only_the_other_phones_tokens(tenant, second_phone, push_to_worker):
    token = register_token(tenant.worker)
    register_token(second_phone)

    request = {"currentPassword": "", "newPassword": "a first password"}
    tenant.worker.post("/auth/password/change", json=request)

    assert push_to_worker() == [token]


def test_signed_out_phone_cannot_register(tenant):
    tenant.worker.post("/auth/logout")

    assert send_token(tenant.worker, uuid4().hex).status_code == 401


@pytest.mark.parametrize("token", ["", "a\x00b", "a" * 513])
def test_malformed_token_is_refused(tenant, token):
    assert send_token(tenant.worker, token).status_code == 422
