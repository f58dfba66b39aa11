"""The tests run at `NOW`, in an organisation that was created at `CREATED_AT`."""

import pytest
import time_machine

from shiftproof.models.organisation import Site
from tests.overview.support import CREATED_AT, NOW


@pytest.fixture(autouse=True)
def fixed_time():
    with time_machine.travel(NOW, tick=False):
        yield


@pytest.fixture
def tenant(fixed_time, tenant, session):
    for site_id in (tenant.site_id, tenant.other_site_id):
        session.get(Site, site_id).created_at = CREATED_AT
    session.commit()
    return tenant
