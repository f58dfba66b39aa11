from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from shiftproof.domain.enums import Role
from tests.support.entries import create_media_entry
from tests.support.runs import prepare_run
from tests.support.statements import count_statements
from tests.support.sync import apply_entries
from tests.support.templates import create_item, create_template
from tests.support.tenants import SITE_LAT, SITE_LNG, create_member

FIRST_NOON = datetime(2026, 3, 2, 12, tzinfo=UTC)
LOCATION_FIX = {"lat": SITE_LAT, "lng": SITE_LNG, "accuracyM": 10, "mocked": False}


@pytest.fixture
def template(tenant):
    return create_template(tenant.admin, [create_item(critical=True), create_item()])


@pytest.fixture
def failed_run(tenant, template):
    """A completed run whose critical answer was changed from pass to fail, with a photo."""
    run = prepare_run(tenant.worker, template, FIRST_NOON)
    entries = [
        run.create_start(),
        run.create_answer(0, True),
        run.create_answer(0, False),
        run.create_answer(1, True),
        create_media_entry("responses", run.get_response_id(0), capturedAt=FIRST_NOON),
        run.create_completion(locationFix=LOCATION_FIX),
    ]
    apply_entries(tenant.worker, entries)
    return run


def complete_runs(member, template, day_offsets):
    for day_offset in day_offsets:
        run = prepare_run(member, template, FIRST_NOON + timedelta(days=day_offset))
        apply_entries(member, run.create_completed_run(True, True))


def request_history(member, **overrides):
    params = {"siteId": str(member.site_id), "fromDate": "2026-03-02", "toDate": "2026-03-11"}
    return member.get("/runs", params=params | overrides)


def request_record(member, run):
    return member.get(f"/runs/{run.run_id}")


def test_history_includes_both_dates_and_nothing_beyond(tenant, template):
    complete_runs(tenant.worker, template, [-1, 0, 9, 10])

    runs = request_history(tenant.supervisor).json()["documents"]["runs"]

    assert sorted(run["forDate"] for run in runs) == ["2026-03-02", "2026-03-11"]


def test_history_holds_each_answers_result(tenant, failed_run):
    results = request_history(tenant.supervisor).json()["results"]

    assert sorted(answer["result"] for answer in results) == ["fail", "pass"]


def test_history_holds_the_template_version(tenant, template, failed_run):
    versions = request_history(tenant.supervisor).json()["documents"]["templateVersions"]

    assert [version["id"] for version in versions] == [template.version_id]


def test_history_omits_another_sites_runs(tenant, failed_run):
    history = request_history(tenant.admin, siteId=str(tenant.other_site_id)).json()

    assert history == {"documents": {}, "results": []}


@pytest.mark.parametrize("to_date", ["2026-03-01", "2026-04-02", "9999-12-31", "soon"])
def test_history_refuses_an_invalid_period(tenant, to_date):
    response = request_history(tenant.worker, toDate=to_date)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


def test_history_of_a_site_that_is_not_the_callers_is_forbidden(tenant):
    assert request_history(tenant.worker, siteId=str(tenant.other_site_id)).status_code == 403


def test_history_of_another_organisations_site_is_forbidden(tenant, other_tenant):
    assert request_history(other_tenant.admin, siteId=str(tenant.site_id)).status_code == 403


def test_history_statement_count_does_not_grow_with_runs(client, tenant, template):
    complete_runs(tenant.worker, template, [0])
    count_for_one_run = count_statements(client.app, lambda: request_history(tenant.worker))

    complete_runs(tenant.worker, template, range(1, 6))

    assert count_statements(client.app, lambda: request_history(tenant.worker)) == count_for_one_run


def test_record_holds_the_run_and_its_children(tenant, template, failed_run):
    complete_runs(tenant.worker, template, [1])

    documents = request_record(tenant.supervisor, failed_run).json()["documents"]

    counts = {name: len(documents[name]) for name in documents if name != "auditEvents"}
    assert counts == {"runs": 1, "responses": 2, "media": 1, "tasks": 1, "templateVersions": 1}


def test_record_holds_the_earlier_value_of_a_changed_answer(tenant, failed_run):
    events = request_record(tenant.supervisor, failed_run).json()["documents"]["auditEvents"]

    earlier_answers = [event["before"] for event in events if event["action"] == "answer_changed"]
    assert earlier_answers == [{"value": True, "result": "pass"}]


def test_record_shows_the_location_to_a_supervisor(tenant, failed_run):
    documents = request_record(tenant.supervisor, failed_run).json()["documents"]

    assert documents["runs"][0]["lat"] == SITE_LAT


def test_record_withholds_the_location_from_a_colleague(tenant, failed_run):
    documents = request_record(tenant.colleague, failed_run).json()["documents"]

    assert documents["runs"][0]["lat"] is None


def test_record_of_another_organisation_is_forbidden(other_tenant, failed_run):
    assert request_record(other_tenant.admin, failed_run).status_code == 403


def test_record_of_a_site_that_is_not_the_callers_is_forbidden(client, tenant, failed_run):
    outsider = create_member(client, tenant.org_id, [tenant.other_site_id], Role.SUPERVISOR)

    assert request_record(outsider, failed_run).status_code == 403


def test_record_of_an_unknown_run_is_not_found(tenant):
    assert tenant.worker.get(f"/runs/{uuid4()}").status_code == 404
