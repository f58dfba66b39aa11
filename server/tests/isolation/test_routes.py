from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from shiftproof.domain.enums import Role
from tests.isolation.checks import assert_no_change, list_leaks
from tests.isolation.route_cases import (
    ACCOUNT_CASES,
    CREDENTIAL_CASES,
    LIST_CASES,
    ORG_CASES,
    PUBLIC_CASES,
    SITE_CASES,
    SOCKET_ROUTES,
)
from tests.support.accounts import (
    create_email_address,
    create_invite_code,
    read_reset_code,
    register_user,
)
from tests.support.site_records import push_invite
from tests.support.tenants import create_member

FOREIGN_ADMINS = ["foreign admin", "foreign admin with the owner's orgId"]
OTHER_SITE_MEMBERS = ["other site's supervisor", "other site's worker"]
OUTSIDERS = FOREIGN_ADMINS + OTHER_SITE_MEMBERS
TOKEN_CASES = SITE_CASES + ORG_CASES + LIST_CASES + ACCOUNT_CASES


def get_route(value):
    return getattr(value, "route", None)


@pytest.fixture(scope="module")
def values(owner, record_ids):
    """The record ids, with records that the rightful caller may delete or change."""
    return record_ids | {
        "spare_invite_id": push_invite(owner.admin, create_email_address())[0],
        "spare_user_id": owner.colleague.user_id,
        "own_worker_id": owner.worker.user_id,
    }


@pytest.fixture
def rightful_caller(case, owner, worker_records):
    return worker_records.member if case.is_workers else owner.admin


@pytest.fixture
def send_as(owner, values, record_ids, outsiders):
    """Return a function that returns a case's status by caller, and fails on a leak or a change."""

    def send(case, names, callers=outsiders, **overrides):
        with assert_no_change(owner.admin):
            responses = {name: case.send(callers[name], values | overrides) for name in names}
        for name, response in responses.items():
            leaks = set(list_leaks(response, record_ids))
            if name in OTHER_SITE_MEMBERS and response.is_error:
                # A refusal may name the site, which the org stream lists to every member.
                leaks.discard(record_ids["site_id"])
            assert not leaks, name
        return {name: response.status_code for name, response in responses.items()}

    return send


def test_every_route_has_a_case(app):
    routes = {
        f"{method} {route.path or route.original_route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
    }
    cases = TOKEN_CASES + CREDENTIAL_CASES + [case for case, _ in PUBLIC_CASES]

    assert routes == {case.route for case in cases} | set(SOCKET_ROUTES)


@pytest.mark.parametrize("case", TOKEN_CASES, ids=get_route)
def test_anonymous_caller_is_refused(case, send_as):
    assert send_as(case, ["anonymous"]) == {"anonymous": 401}


@pytest.mark.parametrize("case", SITE_CASES, ids=get_route)
def test_record_of_another_site_is_refused(case, send_as):
    assert send_as(case, OUTSIDERS) == dict.fromkeys(OUTSIDERS, 403)


@pytest.mark.parametrize("case", ORG_CASES, ids=get_route)
def test_record_of_another_organisation_is_refused(client, case, outsiders, send_as):
    admin = outsiders["foreign admin"]
    own_worker = create_member(client, admin.org_id, [admin.site_id], Role.WORKER)

    statuses = send_as(case, FOREIGN_ADMINS, own_worker_id=own_worker.user_id)

    assert statuses == dict.fromkeys(FOREIGN_ADMINS, 403)


@pytest.mark.parametrize("case", SITE_CASES + ORG_CASES, ids=get_route)
def test_rightful_caller_succeeds(case, rightful_caller, values):
    response = case.send(rightful_caller, values)

    assert response.is_success, response.text


@pytest.mark.parametrize("case", LIST_CASES, ids=get_route)
def test_list_omits_the_records_of_another_site(case, send_as):
    assert set(send_as(case, OUTSIDERS).values()) <= {200, 403}


@pytest.mark.parametrize("case", LIST_CASES, ids=get_route)
def test_list_holds_the_records_for_the_rightful_caller(case, rightful_caller, values, record_ids):
    response = case.send(rightful_caller, values).raise_for_status()

    assert list_leaks(response, record_ids) != []


@pytest.mark.parametrize("case", ACCOUNT_CASES, ids=get_route)
def test_account_route_touches_no_other_account(case, owner, other_tenant, send_as):
    caller = replace(other_tenant.worker, org_id=owner.org_id)

    assert send_as(case, ["stranger"], {"stranger": caller})["stranger"] in (200, 204)


@pytest.mark.parametrize(("case", "expected_status"), PUBLIC_CASES, ids=get_route)
def test_public_route_reveals_nothing(case, expected_status, send_as):
    assert send_as(case, ["anonymous"]) == {"anonymous": expected_status}


def create_account(owner):
    """Return a new user whom the owner has invited, with their addresses and secrets."""
    client = owner.admin.client
    addresses = {"email": create_email_address(), "unregistered_email": create_email_address()}
    password = uuid4().hex
    tokens = register_user(client, email=addresses["email"], password=password).json()
    client.post("/auth/password/forgot", json={"email": addresses["email"]})
    secrets = {
        "password": password,
        "refresh_token": tokens["refreshToken"],
        "reset_code": read_reset_code(client, addresses["email"]),
        "invite_code": create_invite_code(owner.admin, addresses["email"]),
        "registration_code": create_invite_code(owner.admin, addresses["unregistered_email"]),
    }
    return replace(owner.admin, access_token=tokens["accessToken"]), addresses, secrets


@pytest.mark.parametrize("case", CREDENTIAL_CASES, ids=get_route)
def test_own_secret_is_accepted(case, owner):
    caller, addresses, secrets = create_account(owner)

    assert case.send(caller, addresses | secrets).is_success


@pytest.mark.parametrize("case", CREDENTIAL_CASES, ids=get_route)
def test_secret_of_another_account_or_purpose_is_refused(case, owner, send_as):
    caller, addresses, _ = create_account(owner)
    _, _, other_secrets = create_account(owner)
    other_secrets["refresh_token"] = caller.access_token

    statuses = send_as(case, ["invitee"], {"invitee": caller}, **addresses, **other_secrets)

    assert statuses["invitee"] in (400, 401, 403, 404)
