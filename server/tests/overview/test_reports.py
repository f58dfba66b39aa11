from dataclasses import replace
from datetime import timedelta

import pytest

from tests.overview.support import (
    CREATED_AT,
    NOW,
    complete_run,
    get_report,
    publish_template,
    request_report,
)
from tests.support.rows import RowFactory, store_rows
from tests.support.runs import prepare_run
from tests.support.statements import count_statements
from tests.support.sync import apply_entries, create_edit_entry
from tests.support.templates import create_item, create_version_entry
from tests.support.tenants import create_site

REPORT_NAMES = ["trends", "failures", "readings"]


@pytest.fixture
def fridge_template(tenant):
    item = create_item(label="Fridge", kind="number", min=0, max=5, unit="°C")
    return publish_template(tenant, [item], siteIds=[tenant.site_id, tenant.other_site_id])


def select_item(template):
    return {"templateId": template.id, "itemId": template.items[0]["id"]}


def get_total(member, *names, **overrides):
    total = get_report(member, "trends", **overrides)["total"]
    return tuple(total[name] for name in names)


def list_daily_values(member, name):
    return [day[name] for day in get_report(member, "trends")["days"]]


def test_completion_counts_missed_days_since_the_template_was_created(tenant):
    complete_run(tenant.worker, publish_template(tenant), True, days_ago=2)

    expected = [None, None, None, 0, 100, 0, None]
    assert list_daily_values(tenant.supervisor, "completionPercent") == expected


def create_dated_edit(collection, doc_id, days_ago, **changes):
    return create_edit_entry(collection, doc_id, NOW - timedelta(days=days_ago), **changes)


def test_restored_site_missed_nothing_while_it_was_archived(tenant):
    publish_template(tenant)
    archiving = create_dated_edit("sites", tenant.site_id, 2, archived=True)
    restoring = create_dated_edit("sites", tenant.site_id, 0, archived=False)
    apply_entries(tenant.admin, [archiving, restoring])

    assert list_daily_values(tenant.supervisor, "missedCount") == [0, 0, 0, 1, 0, 0, 0]


def test_template_edit_does_not_make_an_archived_site_miss_checklists(tenant):
    template = publish_template(tenant)
    entries = [
        create_dated_edit("sites", tenant.site_id, 3, archived=True),
        create_dated_edit("templates", template.id, 2, dueTime="20:00"),
        create_dated_edit("sites", tenant.site_id, 0, archived=False),
    ]
    apply_entries(tenant.admin, entries)

    assert get_total(tenant.supervisor, "missedCount") == (0,)


def archive_site(tenant):
    apply_entries(tenant.admin, [create_dated_edit("sites", tenant.site_id, 0, archived=True)])


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_archiving_a_site_changes_no_report(tenant, fridge_template, name):
    complete_run(tenant.worker, fridge_template, 9, days_ago=1)
    complete_run(tenant.worker, fridge_template, 3)
    expected = get_report(tenant.admin, name, **select_item(fridge_template))

    archive_site(tenant)

    assert get_report(tenant.admin, name, **select_item(fridge_template)) == expected


def test_nothing_falls_due_at_an_archived_site(tenant):
    publish_template(tenant, dueTime="09:00")

    apply_entries(tenant.admin, [create_dated_edit("sites", tenant.site_id, 2, archived=True)])

    assert get_total(tenant.admin, "missedCount", "overdueCount") == (2, 0)


@pytest.mark.parametrize("changes", [{"timezone": "America/New_York"}, {"dayStart": "03:00"}])
def test_clock_change_adds_no_missed_checklist(tenant, changes):
    """The template was created at 03:00 in London, an hour after its first due time."""
    publish_template(tenant, dueTime="02:00")
    expected = list_daily_values(tenant.admin, "missedCount")

    apply_entries(tenant.admin, [create_dated_edit("sites", tenant.site_id, 0, **changes)])

    assert list_daily_values(tenant.admin, "missedCount") == expected


def test_overdue_checklist_lowers_todays_completion(tenant):
    publish_template(tenant, dueTime="09:00")
    complete_run(tenant.worker, publish_template(tenant), True)

    assert list_daily_values(tenant.supervisor, "completionPercent")[-1] == 50


def test_deactivated_template_keeps_its_earlier_missed_days(tenant):
    template = publish_template(tenant)

    apply_entries(tenant.admin, [create_dated_edit("templates", template.id, 1, active=False)])

    assert list_daily_values(tenant.supervisor, "missedCount") == [0, 0, 0, 1, 1, 0, 0]


def test_sites_miss_days_on_their_own_clocks_and_from_their_own_creation(client, tenant):
    site_ids = [
        tenant.site_id,
        create_site(client, tenant.org_id, timezone="Pacific/Auckland", created_at=CREATED_AT),
        create_site(client, tenant.org_id, created_at=NOW - timedelta(days=1)),
    ]
    publish_template(tenant, siteIds=site_ids)

    assert list_daily_values(tenant.admin, "missedCount") == [0, 0, 0, 2, 2, 3, 1]


def test_report_covers_only_the_chosen_sites(tenant, fridge_template):
    complete_run(tenant.worker, fridge_template, 3, days_ago=1)

    site_ids = [str(tenant.other_site_id)]
    assert get_total(tenant.admin, "doneCount", "missedCount", siteIds=site_ids) == (0, 3)


def test_report_covers_only_the_chosen_template(tenant, fridge_template):
    complete_run(tenant.worker, publish_template(tenant), True)

    total = get_total(tenant.supervisor, "missedCount", "passCount", templateId=fridge_template.id)
    assert total == (3, 0)


def test_supervisors_report_omits_other_sites(tenant, fridge_template):
    complete_run(replace(tenant.admin, site_id=tenant.other_site_id), fridge_template, 3)

    assert get_total(tenant.supervisor, "doneCount", "passCount") == (0, 0)


def test_score_omits_items_that_cannot_fail(tenant):
    items = [create_item(), create_item(), create_item(kind="text"), create_item(kind="number")]
    complete_run(tenant.worker, publish_template(tenant, items), True, False, "Fine", 7)

    assert get_total(tenant.supervisor, "passCount", "failCount", "scorePercent") == (1, 1, 50)


def test_score_omits_not_applicable_answers(tenant):
    run = prepare_run(tenant.worker, publish_template(tenant))
    answer = run.create_answer(0, None, notApplicable=True)
    apply_entries(tenant.worker, [run.create_start(), answer, run.create_completion()])

    assert get_total(tenant.supervisor, "scorePercent") == (None,)


def test_item_fails_once_if_any_colleague_fails_it(tenant):
    template = publish_template(tenant)
    complete_run(tenant.worker, template, True)
    late_answer = prepare_run(tenant.colleague, template).create_answer(0, False)
    apply_entries(tenant.colleague, [late_answer])

    assert get_total(tenant.supervisor, "passCount", "failCount") == (0, 1)


def abandon_failed_run(tenant):
    run = prepare_run(tenant.worker, publish_template(tenant))
    entries = [run.create_start(), run.create_answer(0, False), run.create_abandonment()]
    apply_entries(tenant.worker, entries)


def test_abandoned_run_has_no_score(tenant):
    abandon_failed_run(tenant)

    assert get_total(tenant.supervisor, "scorePercent") == (None,)


def test_abandoned_run_counts_its_failure(tenant):
    abandon_failed_run(tenant)

    assert get_report(tenant.supervisor, "failures")["items"][0]["failCount"] == 1


def test_failing_items_are_ranked_by_their_failures(tenant):
    items = [create_item(label=label) for label in ("Door", "Floor", "Lights")]
    template = publish_template(tenant, items)
    complete_run(tenant.worker, template, True, False, True, days_ago=1)
    complete_run(tenant.worker, template, False, False, True)

    ranking = get_report(tenant.supervisor, "failures")["items"]

    assert [(item["label"], item["failCount"], item["checkCount"]) for item in ranking] == [
        ("Floor", 2, 2),
        ("Door", 1, 2),
    ]


def test_failing_item_names_its_latest_failed_run(tenant):
    template = publish_template(tenant)
    runs = [complete_run(tenant.worker, template, age == 0, days_ago=age) for age in (0, 1, 2)]

    [item] = get_report(tenant.supervisor, "failures")["items"]

    assert item["lastFailedRunId"] == str(runs[1].run_id)


def test_fix_times_cover_done_and_open_tasks(tenant):
    factory = RowFactory(tenant.worker, age_days=3)
    run = factory.create_run()
    fields = {"source_run_id": run.id, "due_at": factory.time + timedelta(hours=24)}
    fixed_tasks = [
        factory.create_task(
            status="done", completed_at=factory.time + timedelta(hours=hours), **fields
        )
        for hours in (1, 2, 30)
    ]
    other_tasks = [factory.create_task(status=status, **fields) for status in ("open", "cancelled")]
    store_rows(tenant.worker, [run, *fixed_tasks, *other_tasks])

    assert get_report(tenant.supervisor, "failures")["fixTimes"] == {
        "fixedCount": 3,
        "fixedOnTimeCount": 2,
        "openCount": 1,
        "medianSeconds": 2 * 3600,
        "longestSeconds": 30 * 3600,
    }


def test_readings_of_one_day_are_summarised_across_sites(tenant, fridge_template):
    complete_run(tenant.worker, fridge_template, 2)
    complete_run(replace(tenant.admin, site_id=tenant.other_site_id), fridge_template, 7)

    [day] = get_report(tenant.admin, "readings", **select_item(fridge_template))["days"]

    assert (day["lowest"], day["mean"], day["highest"], day["failCount"]) == (2, 4.5, 7, 1)


@pytest.fixture
def readings_across_versions(tenant, fridge_template):
    """The report of a reading of 6 yesterday, and of another after the limit rose from 5 to 8."""
    complete_run(tenant.worker, fridge_template, 6, days_ago=1)
    version = create_version_entry(fridge_template.id, [fridge_template.items[0] | {"max": 8}])
    apply_entries(tenant.admin, [version])
    complete_run(tenant.worker, replace(fridge_template, version_id=version["docId"]), 6)
    return get_report(tenant.supervisor, "readings", **select_item(fridge_template))


def test_readings_keep_the_limits_of_their_version(readings_across_versions):
    assert [day["limits"]["max"] for day in readings_across_versions["days"]] == [5, 8]


def test_reading_stays_failed_when_its_limit_rises(
    tenant, fridge_template, readings_across_versions
):
    failed_run = prepare_run(tenant.worker, fridge_template, NOW - timedelta(days=1))

    run_ids = [reading["runId"] for reading in readings_across_versions["failedReadings"]]

    assert run_ids == [str(failed_run.run_id)]


@pytest.mark.parametrize(
    ("from_date", "expected_status"),
    [("2026-03-16", 200), ("2026-03-15", 422), ("2026-06-16", 422)],
)
def test_period_spans_1_to_92_days(tenant, from_date, expected_status):
    assert request_report(tenant.admin, "trends", fromDate=from_date).status_code == expected_status


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_worker_is_refused(tenant, fridge_template, name):
    assert request_report(tenant.worker, name, **select_item(fridge_template)).status_code == 403


def test_supervisor_is_refused_a_site_that_is_not_theirs(tenant):
    site_ids = [str(tenant.other_site_id)]

    assert request_report(tenant.supervisor, "trends", siteIds=site_ids).status_code == 403


def test_another_organisations_site_is_refused(tenant, other_tenant):
    site_ids = [str(tenant.site_id)]

    assert request_report(other_tenant.admin, "trends", siteIds=site_ids).status_code == 403


def test_another_organisations_template_is_refused(fridge_template, other_tenant):
    response = request_report(other_tenant.admin, "readings", **select_item(fridge_template))

    assert response.status_code == 403


@pytest.mark.parametrize("name", REPORT_NAMES)
def test_statement_count_does_not_grow_with_runs(app, tenant, fridge_template, name):
    def read_report():
        get_report(tenant.admin, name, **select_item(fridge_template))

    complete_run(tenant.worker, fridge_template, 9)
    expected = count_statements(app, read_report)
    for days_ago in (1, 2, 3):
        complete_run(tenant.worker, fridge_template, 9, days_ago=days_ago)

    assert count_statements(app, read_report) == expected
