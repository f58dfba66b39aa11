import logging
from datetime import timedelta

import pytest
import time_machine
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi.testclient import TestClient
from joserfc.jwk import ECKey
from pydantic import ValidationError

from shiftproof.main import create_app
from shiftproof.settings import Settings
from tests.support.accounts import (
    create_auth_headers,
    create_invite_code,
    get_refusal,
    register_user,
    sign_in,
)
from tests.support.oidc_provider import parse_query, run_provider

VERIFIER = "v" * 43
FAILURE_URL = "shiftproof://sso?error=sso_failed"


@pytest.fixture(autouse=True)
def provider(settings, monkeypatch):
    with run_provider() as running_provider:
        monkeypatch.setattr(settings, "oidc_issuer", running_provider.issuer)
        monkeypatch.setattr(settings, "oidc_client_id", "shiftproof")
        yield running_provider


def start_attempt(client, return_url="shiftproof://sso"):
    request = {"codeChallenge": create_s256_code_challenge(VERIFIER), "returnUrl": return_url}
    return client.post("/auth/oidc/start", json=request)


def send_callback(client, parameters):
    response = client.get("/auth/oidc/callback", params=parameters, follow_redirects=False)
    return response.headers["Location"]


def exchange_code(client, code, **overrides):
    request = {"code": code, "codeVerifier": VERIFIER}
    return client.post("/auth/oidc/token", json=request | overrides)


@pytest.fixture
def authorize(client, provider, email):
    def get_callback_parameters(**claims):
        url = start_attempt(client).json()["authorizationUrl"]
        return provider.authorize(url, **({"email": email, "name": "Maya Osei"} | claims))

    return get_callback_parameters


@pytest.fixture
def create_code(client, authorize):
    return lambda **claims: parse_query(send_callback(client, authorize(**claims)))["code"]


def test_options_name_the_provider(client):
    assert client.get("/auth/options").json()["ssoProviderName"] == "single sign-on"


def test_server_without_a_provider_refuses_to_start(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "oidc_issuer", None)

    assert get_refusal(start_attempt(client)) == (404, "sso_failed")


def test_provider_needs_the_public_url(settings):
    with pytest.raises(ValidationError, match="public_url"):
        Settings(**settings.model_dump() | {"public_url": None})


def test_new_user_gets_an_account_without_a_password(client, create_code, email):
    me = exchange_code(client, create_code()).json()["me"]

    assert (me["email"], me["displayName"], me["hasPassword"]) == (email, "Maya Osei", False)


def test_new_user_sets_a_first_password(client, create_code, email):
    headers = create_auth_headers(exchange_code(client, create_code()).json())
    request = {"currentPassword": "", "newPassword": "a first password"}

    client.post("/auth/password/change", json=request, headers=headers)

    assert sign_in(client, email, password="a first password").status_code == 200


def test_email_links_whatever_its_case(client, create_code, email, tokens):
    response = exchange_code(client, create_code(email=email.upper()))

    assert response.json()["me"]["id"] == tokens["me"]["id"]


@pytest.mark.usefixtures("tokens")
def test_linking_drops_the_password_of_an_unverified_account(client, create_code, email):
    exchange_code(client, create_code())

    assert sign_in(client, email).status_code == 401


def test_linking_ends_the_auth_sessions_of_an_unverified_account(client, create_code, tokens):
    exchange_code(client, create_code())

    assert client.get("/me", headers=create_auth_headers(tokens)).status_code == 401


def test_linking_cancels_the_deletion_of_an_unverified_account(client, create_code, tokens):
    client.post("/me/deletion", headers=create_auth_headers(tokens))

    me = exchange_code(client, create_code()).json()["me"]

    assert me["deletionRequestedAt"] is None


def test_linking_keeps_the_password_of_a_verified_account(client, tenant, create_code, email):
    register_user(client, email=email, inviteCode=create_invite_code(tenant.admin, email))

    exchange_code(client, create_code())

    assert sign_in(client, email).status_code == 200


def test_closed_registration_refuses_a_new_user(client, create_code, settings, monkeypatch):
    monkeypatch.setattr(settings, "registration_open", False)

    assert get_refusal(exchange_code(client, create_code())) == (403, "registration_closed")


def test_closed_registration_admits_an_invited_user(
    client, tenant, create_code, email, settings, monkeypatch
):
    monkeypatch.setattr(settings, "registration_open", False)
    invite_code = create_invite_code(tenant.admin, email)

    response = exchange_code(client, create_code(), inviteCode=invite_code)

    assert len(response.json()["me"]["memberships"]) == 1


@pytest.mark.parametrize("claims", [{"email_verified": False}, {"email": None}])
def test_unverified_email_is_refused(client, authorize, claims):
    url = send_callback(client, authorize(**claims))

    assert url == "shiftproof://sso?error=sso_email_unverified"


@pytest.mark.parametrize(
    "claims",
    [
        {"nonce": "another"},
        {"aud": "another"},
        {"iss": "https://another.example.com"},
        {"exp": 1},
        {"signing_key": ECKey.generate_key("P-256")},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_invalid_id_token_is_refused(client, authorize, claims):
    assert send_callback(client, authorize(**claims)) == FAILURE_URL


def test_unknown_state_is_refused(client, authorize):
    assert send_callback(client, authorize() | {"state": "another"}) == FAILURE_URL


def test_callback_works_once(client, authorize):
    parameters = authorize()
    send_callback(client, parameters)

    assert send_callback(client, parameters) == FAILURE_URL


def test_cancelling_at_the_provider_is_reported(client, authorize):
    url = send_callback(client, {"state": authorize()["state"], "error": "access_denied"})

    assert url == "shiftproof://sso?error=sso_cancelled"


def test_unavailable_provider_is_reported(client, provider):
    provider.is_available = False

    assert get_refusal(start_attempt(client)) == (424, "sso_failed")


def test_unlisted_return_url_is_refused(client):
    assert get_refusal(start_attempt(client, "shiftproof://sso.example")) == (400, "sso_failed")


def test_code_needs_the_verifier(client, create_code):
    response = exchange_code(client, create_code(), codeVerifier="x" * 43)

    assert get_refusal(response) == (400, "sso_failed")


def test_code_works_once(client, create_code):
    code = create_code()
    exchange_code(client, code)

    assert get_refusal(exchange_code(client, code)) == (400, "sso_failed")


def test_code_expires_after_2_minutes(client, create_code):
    code = create_code()

    with time_machine.travel(timedelta(minutes=2, seconds=1)):
        assert get_refusal(exchange_code(client, code)) == (400, "sso_failed")


def test_another_api_instance_can_serve_the_callback(client, settings, authorize):
    url = send_callback(TestClient(create_app(settings)), authorize())

    assert exchange_code(client, parse_query(url)["code"]).status_code == 200


@pytest.mark.usefixtures("client")
def test_callback_secrets_are_redacted_from_the_access_log(caplog):
    logging.getLogger("uvicorn.access").warning("GET %s", "/auth/oidc/callback?code=a&state=b")

    assert caplog.messages == ["GET /auth/oidc/callback?[redacted]"]
