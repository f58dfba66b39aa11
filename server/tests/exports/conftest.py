from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import delete

from shiftproof.models.exports import InspectionPack
from tests.support.exports import NOON
from tests.support.runs import prepare_run
from tests.support.templates import create_item, create_template
from tests.support.tenants import create_site


@pytest.fixture(autouse=True)
def delete_earlier_packs(session):
    session.execute(delete(InspectionPack))
    session.commit()


@pytest.fixture
def items():
    return [
        create_item(label="Dairy fridge", kind="number", min=0, max=5, unit="°C", critical=True),
        create_item(label="Floor is dry", required=False),
    ]


@pytest.fixture
def run(tenant, items):
    """The worker's entries for a run at `NOON`. None has been pushed."""
    return prepare_run(tenant.worker, create_template(tenant.admin, items), NOON)


@pytest.fixture
def old_site_admin(client, tenant):
    """The admin, at a site that existed before `NOON`."""
    site_id = create_site(client, tenant.org_id, created_at=NOON - timedelta(days=9))
    return replace(tenant.admin, site_id=site_id)


@pytest.fixture
def due_run(old_site_admin, items):
    """The admin's entries for a checklist that has been due at 13:00 since before `NOON`."""
    template = create_template(
        old_site_admin, items, dueTime="13:00", updatedAt=NOON - timedelta(days=9)
    )
    return prepare_run(old_site_admin, template, NOON)
