from collections import Counter
from dataclasses import replace
from datetime import timedelta

import pytest

from tests.overview.support import (
    CREATED_AT,
    NOW,
    complete_run,
    get_figures,
    get_sites,
    publish_template,
)
from tests.support.rows import RowFactory, store_rows
from tests.support.statements import count_statements
from tests.support.tenants import create_site


def create_factory(member, minutes_ago):
    return RowFactory(member, age_days=minutes_ago / (24 * 60))


def store_shift(member, minutes_ago, **overrides):
    store_rows(member, [create_factory(member, minutes_ago).create_shift(**overrides)])


def store_clock_in(member, minutes_ago):
    return store_rows(member, [create_factory(member, minutes_ago).create_clock_in()])[0]


def store_every_figure(member):
    factory = RowFactory(member)
    store_rows(member, [factory.create_task(source="corrective"), factory.create_incident()])
    store_shift(member, 600)
    store_shift(member, 30)
    store_clock_in(member, 10)


def test_site_without_records_has_no_figures(tenant):
    assert get_figures(tenant.supervisor) == {}


@pytest.mark.parametrize(
    ("minutes_ago", "expected"),
    [(-30, {}), (5, {}), (6, {"late": 1}), (59, {"late": 1}), (60, {"absent": 1})],
)
def test_person_who_has_not_clocked_in_becomes_late_then_absent(tenant, minutes_ago, expected):
    store_shift(tenant.worker, minutes_ago)

    assert get_figures(tenant.supervisor) == expected


def test_early_clock_in_is_on_shift_and_not_late(tenant):
    store_shift(tenant.worker, 120)
    store_clock_in(tenant.worker, 130)

    assert get_figures(tenant.supervisor) == {"onShift": 1}


def test_late_clock_in_is_on_shift_and_late(tenant):
    store_shift(tenant.worker, 120)
    store_clock_in(tenant.worker, 20)

    assert get_figures(tenant.supervisor) == {"onShift": 1, "late": 1}


def test_correction_decides_punctuality_and_ends_the_session(tenant):
    store_shift(tenant.worker, 120)
    clock_in = store_clock_in(tenant.worker, 20)
    correction = RowFactory(tenant.supervisor).create_time_review(
        clock_in, corrected_start=NOW - timedelta(hours=2), corrected_end=NOW
    )
    store_rows(tenant.supervisor, [correction])

    assert get_figures(tenant.supervisor) == {}


def test_cancelled_shift_is_not_an_absence(tenant):
    store_shift(tenant.worker, 120, cancelled=True)

    assert get_figures(tenant.supervisor) == {}


def test_shift_that_ended_yesterday_is_not_counted(tenant):
    store_shift(tenant.worker, 24 * 60)

    assert get_figures(tenant.supervisor) == {}


def test_missed_clock_out_is_not_on_shift(tenant):
    store_clock_in(tenant.worker, 17 * 60)

    assert get_figures(tenant.supervisor) == {}


def test_missed_clock_out_does_not_hide_an_absence_from_the_next_shift(tenant):
    store_clock_in(tenant.worker, 17 * 60)
    store_shift(tenant.worker, 120)

    assert get_figures(tenant.supervisor) == {"absent": 1}


def test_clock_in_that_a_correction_cancelled_is_not_attendance(tenant):
    store_shift(tenant.worker, 120)
    clock_in = store_clock_in(tenant.worker, 118)
    times = {"corrected_start": clock_in.device_time, "corrected_end": clock_in.device_time}
    store_rows(tenant.worker, [RowFactory(tenant.supervisor).create_time_review(clock_in, **times)])

    assert get_figures(tenant.supervisor) == {"absent": 1}


def test_checklists_are_counted_by_state(tenant):
    done = publish_template(tenant, dueTime="09:00")
    complete_run(tenant.worker, done, True, days_ago=1)
    complete_run(tenant.worker, done, True)
    publish_template(tenant, dueTime="12:30")
    publish_template(tenant, dueTime="13:30")

    assert get_figures(tenant.supervisor) == {"done": 1, "overdue": 1, "due": 1, "missed": 2}


def test_next_due_time_is_the_earliest_one_ahead(tenant):
    for due_time in ("21:00", "09:00", "15:00"):
        publish_template(tenant, dueTime=due_time)

    assert get_sites(tenant.supervisor)[str(tenant.site_id)]["nextDueTime"] == "15:00"


@pytest.mark.parametrize(
    ("timezone", "day_start", "expected"),
    [
        ("Europe/London", "00:00", {"overdue": 1}),
        ("America/New_York", "00:00", {"due": 1}),
        ("Pacific/Auckland", "00:00", {"missed": 1}),
        ("Pacific/Auckland", "04:00", {"overdue": 1}),
    ],
)
def test_monday_checklist_follows_the_sites_clock(client, tenant, timezone, day_start, expected):
    site_id = create_site(
        client, tenant.org_id, timezone=timezone, day_start=day_start, created_at=CREATED_AT
    )
    publish_template(tenant, siteIds=[site_id], dueTime="09:00", weekdays=[1])

    assert get_figures(tenant.admin, site_id) == expected


def test_only_open_corrective_tasks_and_unresolved_incidents_count(tenant):
    factory = RowFactory(tenant.worker)
    rows = [
        factory.create_task(source="corrective", status="blocked"),
        factory.create_task(source="corrective", status="done"),
        factory.create_task(source="manual"),
        factory.create_incident(),
        factory.create_incident(resolved=True),
    ]
    store_rows(tenant.worker, rows)

    assert get_figures(tenant.supervisor) == {"correctiveTasks": 1, "incidents": 1}


def test_records_add_up_to_the_figures(tenant):
    publish_template(tenant)
    store_every_figure(tenant.worker)

    records = tenant.supervisor.get("/overview/records").json()["records"]

    assert Counter(record["figure"] for record in records) == get_figures(tenant.supervisor)


def test_records_are_filtered_by_site_and_figure(tenant):
    store_every_figure(tenant.worker)
    store_every_figure(replace(tenant.admin, site_id=tenant.other_site_id))

    params = {"siteId": str(tenant.site_id), "figure": "late"}
    records = tenant.admin.get("/overview/records", params=params).json()["records"]

    assert [record["userId"] for record in records] == [str(tenant.worker.user_id)]


def test_supervisor_sees_only_their_sites(tenant):
    assert set(get_sites(tenant.supervisor)) == {str(tenant.site_id)}


def test_admin_sees_every_open_site_of_their_organisation(client, tenant, other_tenant):
    create_site(client, tenant.org_id, archived=True)

    assert set(get_sites(tenant.admin)) == {str(tenant.site_id), str(tenant.other_site_id)}


@pytest.mark.parametrize("path", ["/overview", "/overview/records"])
def test_worker_is_refused(tenant, path):
    assert tenant.worker.get(path).status_code == 403


def test_records_of_another_organisations_site_are_refused(tenant, other_tenant):
    params = {"siteId": str(other_tenant.site_id)}

    assert tenant.admin.get("/overview/records", params=params).status_code == 403


@pytest.mark.parametrize("path", ["/overview", "/overview/records"])
def test_statement_count_does_not_grow_with_sites(app, client, tenant, path):
    publish_template(tenant)
    store_every_figure(tenant.worker)
    expected = count_statements(app, lambda: tenant.admin.get(path))
    for _ in range(3):
        site_id = create_site(client, tenant.org_id)
        publish_template(tenant, siteIds=[site_id])
        store_every_figure(replace(tenant.admin, site_id=site_id))

    assert count_statements(app, lambda: tenant.admin.get(path)) == expected
