from dataclasses import replace
from uuid import UUID

import pytest

from shiftproof.models.templates import TemplateVersion
from shiftproof.services import review_queue
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import apply_entries
from tests.support.tenants import create_site
from tests.support.time_entries import create_work_session
from tests.support.time_reviews import get_review_queue, push_flagged_clock_in


def store_failed_check(member, age_days, task_status=None, answer_count=1):
    factory = RowFactory(member, age_days)
    run = factory.create_run()
    with member.client.app.state.session_factory() as session:
        item_id = UUID(session.get(TemplateVersion, run.template_version_id).items[0]["id"])
    rows = [run, *(factory.create_response(run, item_id=item_id) for _ in range(answer_count))]
    if task_status:
        source = {"source": "corrective", "source_run_id": run.id, "source_item_id": item_id}
        rows.append(factory.create_task(status=task_status, **source))
    store_rows(member, rows)


def test_flagged_entry_is_listed_with_cause_distance_and_reason(tenant):
    push_flagged_clock_in(tenant.worker)
    apply_entries(tenant.colleague, create_work_session())

    [record] = get_review_queue(tenant.supervisor)["workSessions"]

    assert record["clockIn"]["flags"] == ["outside_zone"]
    assert record["clockIn"]["distanceM"] == pytest.approx(500, abs=1)
    assert record["clockIn"]["reason"] == "Delivery"


def test_unreviewed_session_stays_after_30_days(tenant):
    factory = RowFactory(tenant.worker, age_days=90)
    clock_in = factory.create_clock_in()
    store_rows(tenant.worker, [clock_in, factory.create_clock_out(clock_in)])

    assert get_review_queue(tenant.supervisor)["workSessionCount"] == 1


@pytest.mark.parametrize(("role", "expected_count"), [("admin", 2), ("supervisor", 1)])
def test_queue_covers_exactly_the_callers_sites(tenant, other_tenant, role, expected_count):
    push_flagged_clock_in(replace(tenant.admin, site_id=tenant.other_site_id))
    push_flagged_clock_in(tenant.worker)
    push_flagged_clock_in(other_tenant.worker)

    assert get_review_queue(getattr(tenant, role))["workSessionCount"] == expected_count


def test_shortened_list_keeps_its_full_count(tenant, monkeypatch):
    monkeypatch.setattr(review_queue, "MAX_LIST_LENGTH", 1)
    push_flagged_clock_in(tenant.worker)
    push_flagged_clock_in(tenant.colleague)

    queue = get_review_queue(tenant.supervisor)

    assert (len(queue["workSessions"]), queue["workSessionCount"]) == (1, 2)


def test_check_that_two_answers_failed_is_listed_once_with_its_task(tenant):
    store_failed_check(tenant.worker, age_days=1, task_status="blocked", answer_count=2)

    [check] = get_review_queue(tenant.supervisor)["failedChecks"]

    assert (check["itemLabel"], check["task"]["status"]) == ("Fridge", "blocked")


@pytest.mark.parametrize(
    ("age_days", "task_status", "expected_count"),
    [(1, None, 1), (1, "done", 1), (40, "open", 1), (40, "done", 0), (40, None, 0)],
)
def test_failed_check_stays_while_recent_or_unfixed(tenant, age_days, task_status, expected_count):
    store_failed_check(tenant.worker, age_days, task_status)

    assert get_review_queue(tenant.supervisor)["failedCheckCount"] == expected_count


def test_unresolved_incidents_are_listed_most_severe_first(tenant):
    factory = RowFactory(tenant.worker)
    incidents = [factory.create_incident(severity=severity) for severity in ("low", "high")]
    store_rows(tenant.worker, [*incidents, factory.create_incident(resolved=True)])

    listed_incidents = get_review_queue(tenant.supervisor)["incidents"]

    assert [incident["severity"] for incident in listed_incidents] == ["high", "low"]


def store_one_of_each(member):
    push_flagged_clock_in(member)
    store_failed_check(member, age_days=1)
    store_rows(member, [RowFactory(member).create_incident()])


def test_overview_counts_every_list_of_the_queue(tenant):
    store_one_of_each(tenant.worker)

    assert tenant.supervisor.get("/overview").json()["reviewCount"] == 3


@pytest.fixture
def archived_site_admin(client, tenant):
    return replace(tenant.admin, site_id=create_site(client, tenant.org_id, archived=True))


def test_archived_site_keeps_only_its_time_in_the_queue(archived_site_admin):
    store_one_of_each(archived_site_admin)

    queue = get_review_queue(archived_site_admin)

    counts = [queue[name] for name in ("workSessionCount", "failedCheckCount", "incidentCount")]
    assert counts == [1, 0, 0]


def test_overview_counts_only_the_time_of_an_archived_site(archived_site_admin):
    store_one_of_each(archived_site_admin)

    assert archived_site_admin.get("/overview").json()["reviewCount"] == 1
