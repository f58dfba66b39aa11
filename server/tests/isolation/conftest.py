"""Two organisations per test module. The first site of `owner` holds the protected records."""

from dataclasses import replace

import pytest

from shiftproof.domain.enums import Role
from tests.support.site_records import create_site_records, populate_site
from tests.support.tenants import create_tenant


@pytest.fixture(scope="module")
def owner(client):
    return create_tenant(client)


@pytest.fixture(scope="module")
def worker_records(owner):
    return create_site_records(owner, Role.WORKER, owner.site_id)


@pytest.fixture(scope="module")
def record_ids(worker_records):
    return populate_site(worker_records)


@pytest.fixture(scope="module")
def outsider_records(client, owner):
    """The signed-in users who have no access to the first site, each at a site of their own."""
    foreign_tenant = create_tenant(client)
    memberships = {
        "foreign admin": (foreign_tenant, Role.ADMIN, foreign_tenant.site_id),
        "other site's supervisor": (owner, Role.SUPERVISOR, owner.other_site_id),
        "other site's worker": (owner, Role.WORKER, owner.other_site_id),
    }
    return {
        name: create_site_records(*membership, text="Unmarked")
        for name, membership in memberships.items()
    }


@pytest.fixture(scope="module")
def outsiders(owner, outsider_records):
    members = {name: records.member for name, records in outsider_records.items()}
    return members | {
        "foreign admin with the owner's orgId": replace(
            members["foreign admin"], org_id=owner.org_id
        ),
        "anonymous": replace(owner.admin, access_token=None),
    }
