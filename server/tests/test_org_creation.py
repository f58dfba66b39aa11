from uuid import uuid4

import pytest

from tests.support.accounts import create_auth_headers, get_refusal, register_user


@pytest.fixture
def create_org(client):
    headers = create_auth_headers(register_user(client).json())

    def send_request(org_id, name="Harbour Foods"):
        return client.post("/orgs", json={"id": str(org_id), "name": name}, headers=headers)

    return send_request


def test_creator_becomes_the_admin(create_org):
    [membership] = create_org(uuid4()).json()["memberships"]

    assert (membership["orgName"], membership["role"]) == ("Harbour Foods", "admin")


def test_repeated_request_creates_one_org(create_org):
    org_id = uuid4()
    create_org(org_id)

    assert len(create_org(org_id).json()["memberships"]) == 1


def test_memberships_are_sorted_by_org_name(create_org):
    create_org(uuid4(), "Northgate Bakery")

    memberships = create_org(uuid4(), "Harbour Foods").json()["memberships"]

    assert [item["orgName"] for item in memberships] == ["Harbour Foods", "Northgate Bakery"]


@pytest.mark.parametrize("id_attribute", ["org_id", "site_id"])
def test_id_of_another_tenant_is_refused(create_org, tenant, id_attribute):
    assert get_refusal(create_org(getattr(tenant, id_attribute))) == (403, "forbidden")


def test_blank_name_is_refused(create_org):
    assert get_refusal(create_org(uuid4(), " ")) == (422, "invalid_request")


def test_closed_registration_refuses_a_new_org(create_org, settings, monkeypatch):
    monkeypatch.setattr(settings, "registration_open", False)

    assert get_refusal(create_org(uuid4())) == (403, "registration_closed")
