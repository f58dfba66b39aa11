from uuid import uuid4

import pytest

from shiftproof.domain.enums import Role
from shiftproof.sync.history.handovers import PAGE_SIZE
from tests.support.rows import RowFactory, store_rows
from tests.support.tenants import create_member


def store_handover(member, age_days):
    factory = RowFactory(member, age_days)
    clock_in = factory.create_clock_in()
    clock_out = factory.create_clock_out(clock_in)
    incident = factory.create_incident()
    handover = factory.create_handover(clock_out)
    handover.incident_ids = [incident.id]
    row_ids = {"handovers": str(handover.id), "incidents": str(incident.id)}
    children = [factory.create_acknowledgement(handover), factory.create_media(incident)]
    store_rows(member, [clock_in, clock_out, incident, handover, *children])
    return row_ids


@pytest.fixture
def old_ids(tenant):
    return store_handover(tenant.worker, age_days=40)


def request_page(member, collection, **overrides):
    return member.get(f"/{collection}", params={"siteId": str(member.site_id)} | overrides)


def test_handover_record_holds_its_incidents_and_acknowledgements(tenant, old_ids):
    documents = tenant.worker.get(f"/handovers/{old_ids['handovers']}").json()["documents"]

    assert set(documents) == {"handovers", "incidents", "acknowledgements"}


def test_handover_record_holds_the_failed_checks_of_its_period(tenant, old_ids):
    old_factory, recent_factory = RowFactory(tenant.worker, 40), RowFactory(tenant.worker, 5)
    run = old_factory.create_run()
    response = old_factory.create_response(run)
    expected_id = str(response.id)
    recent_run = recent_factory.create_run()
    store_rows(
        tenant.worker, [run, response, recent_run, recent_factory.create_response(recent_run)]
    )

    documents = tenant.worker.get(f"/handovers/{old_ids['handovers']}").json()["documents"]

    assert [row["id"] for row in documents["responses"]] == [expected_id]


def test_handover_record_holds_an_earlier_unresolved_incident(tenant, old_ids):
    earlier, later = (RowFactory(tenant.worker, age).create_incident() for age in (50, 5))
    expected_ids = {old_ids["incidents"], str(earlier.id)}
    store_rows(tenant.worker, [earlier, later])

    documents = tenant.worker.get(f"/handovers/{old_ids['handovers']}").json()["documents"]

    assert {row["id"] for row in documents["incidents"]} == expected_ids


def test_incident_record_holds_its_photos(tenant, old_ids):
    documents = tenant.worker.get(f"/incidents/{old_ids['incidents']}").json()["documents"]

    assert set(documents) == {"incidents", "media"}


def test_last_page_holds_the_oldest_row(tenant, old_ids):
    factory = RowFactory(tenant.worker, age_days=35)
    store_rows(tenant.worker, [factory.create_incident() for _ in range(PAGE_SIZE)])
    offset = request_page(tenant.worker, "incidents").json()["nextOffset"]

    page = request_page(tenant.worker, "incidents", offset=offset).json()

    assert [row["id"] for row in page["documents"]["incidents"]] == [old_ids["incidents"]]


def test_last_page_has_no_next_offset(tenant, old_ids):
    assert request_page(tenant.worker, "incidents").json()["nextOffset"] is None


@pytest.mark.parametrize("collection", ["handovers", "incidents"])
class TestEachCollection:
    def test_page_omits_rows_inside_the_sync_window(self, tenant, old_ids, collection):
        store_handover(tenant.worker, age_days=29)

        rows = request_page(tenant.worker, collection).json()["documents"][collection]

        assert [row["id"] for row in rows] == [old_ids[collection]]

    def test_negative_offset_is_refused(self, tenant, collection):
        assert request_page(tenant.worker, collection, offset=-1).status_code == 422

    def test_page_of_another_organisation_is_forbidden(self, tenant, other_tenant, collection):
        response = request_page(other_tenant.admin, collection, siteId=str(tenant.site_id))

        assert response.status_code == 403

    def test_record_of_another_organisation_is_forbidden(self, other_tenant, old_ids, collection):
        assert other_tenant.admin.get(f"/{collection}/{old_ids[collection]}").status_code == 403

    def test_record_of_another_site_is_forbidden(self, client, tenant, old_ids, collection):
        outsider = create_member(client, tenant.org_id, [tenant.other_site_id], Role.SUPERVISOR)

        assert outsider.get(f"/{collection}/{old_ids[collection]}").status_code == 403

    def test_unknown_record_is_not_found(self, tenant, collection):
        assert tenant.worker.get(f"/{collection}/{uuid4()}").status_code == 404
