from dataclasses import replace

import pytest

from shiftproof.domain.enums import Collection, Role
from tests.isolation.checks import assert_no_change
from tests.isolation.entry_cases import ORG_CASES, READ_ONLY_COLLECTIONS, SITE_CASES
from tests.support.site_records import MARKER, create_site_records
from tests.support.sync import (
    create_edit_entry,
    push_entries,
    send_push,
)

ALL_CASES = SITE_CASES | ORG_CASES


@pytest.fixture(scope="module")
def admin_records(owner):
    return create_site_records(owner, Role.ADMIN, owner.site_id)


@pytest.fixture(scope="module")
def supervisor_records(owner):
    return create_site_records(owner, Role.SUPERVISOR, owner.site_id)


def push_as_outsider(caller, entry):
    """Return the status of the request or of its entry, and fail if the response leaks."""
    response = send_push(caller, [entry])
    assert MARKER not in response.text
    if response.is_error:
        return response.status_code
    for document in response.json()["documents"].get(entry["collection"], []):
        assert document.get("siteId", document["orgId"]) in (
            str(caller.site_id),
            str(caller.org_id),
        )
    [result] = response.json()["results"]
    return result["error"]["status"] if result["error"] else result["outcome"]


def test_every_collection_has_a_case():
    collections = {name.split()[0] for name in ALL_CASES}

    assert collections | set(READ_ONLY_COLLECTIONS) == set(Collection)


@pytest.mark.parametrize("collection", READ_ONLY_COLLECTIONS)
def test_collection_that_the_server_writes_takes_no_entry(collection, owner):
    entry = create_edit_entry(collection, owner.worker.user_id, role="admin")

    assert push_entries(owner.admin, [entry]) == ["invalid_entry"]


@pytest.mark.parametrize("name", ALL_CASES)
def test_stream_takes_an_entry_only_from_the_rightful_caller(name, owner, admin_records, outsiders):
    entry = ALL_CASES[name](admin_records, admin_records)
    expected = {
        "anonymous": 401,
        "foreign admin with the owner's orgId": 403,
        "other site's worker": 403,
    }

    with assert_no_change(owner.admin):
        statuses = {
            caller: push_as_outsider(replace(outsiders[caller], site_id=owner.site_id), entry)
            for caller in expected
        }

    assert statuses == expected
    assert push_entries(admin_records.member, [entry]) in (["applied"], ["superseded"])


@pytest.mark.parametrize("name", SITE_CASES)
def test_id_of_another_site_is_refused(name, owner, supervisor_records, outsider_records):
    entries = {
        caller: SITE_CASES[name](own, supervisor_records)
        for caller, own in outsider_records.items()
    }

    with assert_no_change(owner.admin):
        statuses = {
            caller: push_as_outsider(outsider_records[caller].member, entry)
            for caller, entry in entries.items()
        }

    assert statuses == dict.fromkeys(outsider_records, 403)


@pytest.mark.parametrize("name", ORG_CASES)
def test_id_of_another_organisation_is_refused(name, owner, supervisor_records, outsider_records):
    own = outsider_records["foreign admin"]
    entry = ORG_CASES[name](own, supervisor_records)

    with assert_no_change(owner.admin):
        assert push_as_outsider(own.member, entry) == 403
