import csv
import io
from dataclasses import replace
from datetime import date, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from shiftproof.domain.enums import Role
from shiftproof.domain.site_time import get_site_instant
from shiftproof.services.timesheet_csv import escape_formulas
from tests.support.entries import get_past_time
from tests.support.rows import RowFactory, store_rows
from tests.support.statements import record_statements
from tests.support.sync import apply_entries, create_edit_entry
from tests.support.tenants import create_member
from tests.support.time_reviews import create_approval, create_correction
from tests.support.vectors import load_vectors

PERIOD = {"fromDate": "2026-06-01", "toDate": "2026-06-07"}


def parse_instant(text):
    """`text` is a day of June 2026 and a time in London, such as `01T09:00`."""
    return datetime.fromisoformat(f"2026-06-{text}+01:00")


def store_instants(member, start, end, **overrides):
    factory = RowFactory(member)
    fields = {"flagged": False, "flags": []} | overrides
    rows = [factory.create_clock_in(device_time=start, **fields)]
    if end:
        rows.append(
            factory.create_clock_in(type="out", clock_in_id=rows[0].id, device_time=end, **fields)
        )
    store_rows(member, rows)
    return {"docId": rows[0].id}


def store_session(member, start="01T09:00", end="01T17:00", **overrides):
    return store_instants(member, parse_instant(start), end and parse_instant(end), **overrides)


def create_timed_correction(clock_in, start, end, **overrides):
    times = {"correctedStart": parse_instant(start), "correctedEnd": parse_instant(end)}
    return create_correction(clock_in, **times, **overrides)


def list_totals(member, **params):
    response = member.get("/timesheets", params=PERIOD | params)
    assert response.status_code == 200, response.text
    return response.json()["people"]


def list_minutes(member, **params):
    return [total["workedMinutes"] for total in list_totals(member, **params)]


def request_hours(reader, person):
    return reader.get(f"/timesheets/people/{person.user_id}", params=PERIOD)


def list_csv_rows(member):
    content = member.get("/timesheets/csv", params=PERIOD).content
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


@pytest.mark.parametrize("vector", load_vectors("elapsed-time"))
def test_hours_are_elapsed_time(tenant, vector):
    start, end = (
        get_site_instant(date.fromisoformat(point["date"]), point["time"], vector["timeZone"])
        for point in (vector["start"], vector["end"])
    )
    store_instants(tenant.worker, start, end)
    day = vector["start"]["date"]

    assert list_minutes(tenant.admin, fromDate=day, toDate=day) == [vector["expectedMinutes"]]


def test_session_counts_on_the_site_date_of_its_clock_in(tenant):
    store_session(tenant.worker, "01T00:30", "01T01:30")
    store_session(tenant.worker, "07T23:00", "08T07:00")
    store_session(tenant.colleague, "08T00:30", "08T07:00")

    assert list_minutes(tenant.supervisor) == [60 + 480]


def change_time_zone(tenant, time_zone, updated_at=None):
    entry = create_edit_entry("sites", tenant.site_id, updated_at, timezone=time_zone)
    apply_entries(tenant.admin, [entry])


def test_time_zone_changes_leave_the_payroll_export_unchanged(tenant):
    store_session(tenant.worker, "01T00:30", "01T08:30")
    expected = list_csv_rows(tenant.admin)

    change_time_zone(tenant, "America/New_York")
    change_time_zone(tenant, "Asia/Tokyo")

    assert list_csv_rows(tenant.admin) == expected


def test_offline_time_zone_change_moves_no_session_before_its_arrival(tenant):
    store_session(tenant.worker, "01T00:30", "01T08:30")

    change_time_zone(tenant, "America/New_York", updated_at=parse_instant("01T00:00"))

    assert list_minutes(tenant.admin) == [480]


def test_session_after_a_time_zone_change_uses_the_new_zone(tenant):
    with time_machine.travel(parse_instant("01T00:00")):
        change_time_zone(tenant, "America/New_York")

    store_session(tenant.worker, "03T00:30", "03T08:30")

    assert list_csv_rows(tenant.admin)[0]["Date"] == "2026-06-02"


def test_overlap_counts_once(tenant):
    store_session(tenant.worker, "01T09:00", "01T17:00")
    store_session(tenant.worker, "01T10:00", "01T11:00")
    store_session(tenant.worker, "01T16:00", "01T18:00")

    assert list_minutes(tenant.supervisor) == [540]


def test_overlap_with_another_site_counts_at_the_earlier_one(tenant):
    store_session(replace(tenant.worker, site_id=tenant.other_site_id), "01T08:00", "01T10:00")
    store_session(tenant.worker, "01T09:00", "01T17:00")

    assert list_minutes(tenant.supervisor) == [420]


def test_overlap_with_the_previous_period_counts_there(tenant):
    store_session(tenant.worker, "01T09:00", "05T10:00")
    store_session(tenant.worker, "05T09:00", "05T17:00")

    assert list_minutes(tenant.supervisor, fromDate="2026-06-05") == [420]


def test_former_members_overlap_only_themselves(tenant):
    first_key, second_key = uuid4(), uuid4()
    store_session(tenant.worker, "01T09:00", "01T17:00", former_member_key=first_key)
    store_session(tenant.worker, "01T16:00", "01T18:00", former_member_key=first_key)
    store_session(tenant.worker, "01T09:00", "01T17:00", former_member_key=second_key)

    assert list_minutes(tenant.supervisor) == [540 + 480]


def test_open_session_is_marked_and_not_counted(tenant):
    store_session(tenant.worker, end=None)

    [total] = list_totals(tenant.supervisor)

    assert (total["workedMinutes"], total["openCount"]) == (0, 1)


def test_latest_correction_stands_whatever_the_order_of_arrival(tenant):
    clock_in = store_session(tenant.worker, end=None)
    later = create_timed_correction(clock_in, "01T09:00", "01T12:00")
    earlier = create_timed_correction(
        clock_in, "01T09:00", "01T15:00", createdAt=get_past_time(hours=1)
    )
    apply_entries(tenant.supervisor, [later, earlier, create_approval(clock_in)])

    assert list_minutes(tenant.supervisor) == [180]


@pytest.mark.parametrize(("day", "expected_minutes"), [("2026-06-02", [480]), ("2026-06-20", [])])
def test_correction_moves_a_session_to_its_corrected_date(tenant, day, expected_minutes):
    clock_in = store_session(tenant.worker, "20T09:00", "20T17:00")

    apply_entries(tenant.supervisor, [create_timed_correction(clock_in, "02T09:00", "02T17:00")])

    assert list_minutes(tenant.supervisor, fromDate=day, toDate=day) == expected_minutes


def test_clock_in_that_a_correction_cancelled_is_not_a_day_worked(tenant):
    clock_in = store_session(tenant.worker, end=None)
    apply_entries(tenant.supervisor, [create_timed_correction(clock_in, "01T09:00", "01T09:00")])

    assert list_totals(tenant.supervisor)[0]["dayCount"] == 0


def test_worker_reads_own_hours_also_at_a_lost_site(tenant):
    store_session(replace(tenant.worker, site_id=tenant.other_site_id))
    store_session(tenant.colleague)

    assert request_hours(tenant.worker, tenant.worker).json()["total"]["workedMinutes"] == 480


def test_worker_cannot_read_a_colleagues_hours(tenant):
    assert request_hours(tenant.worker, tenant.colleague).status_code == 403


def test_supervisor_does_not_read_sessions_of_another_site(tenant):
    store_session(replace(tenant.worker, site_id=tenant.other_site_id))

    assert request_hours(tenant.supervisor, tenant.worker).json()["workSessions"] == []


def test_hours_of_another_organisations_member_are_forbidden(tenant, other_tenant):
    assert request_hours(other_tenant.admin, tenant.worker).status_code == 403


@pytest.mark.parametrize("path", ["/timesheets", "/timesheets/csv", "/review-queue"])
class TestManagerRoutes:
    def test_worker_is_forbidden(self, tenant, path):
        assert tenant.worker.get(path, params=PERIOD).status_code == 403

    def test_site_of_other_supervisors_is_forbidden(self, tenant, path):
        params = PERIOD | {"siteId": str(tenant.other_site_id)}

        assert tenant.supervisor.get(path, params=params).status_code == 403

    def test_site_of_another_organisation_is_forbidden(self, tenant, other_tenant, path):
        params = PERIOD | {"siteId": str(tenant.site_id)}

        assert other_tenant.admin.get(path, params=params).status_code == 403

    def test_statement_count_does_not_grow_with_rows(self, client, tenant, path):
        store_session(tenant.worker, flagged=True, flags=["no_fix"])
        with record_statements(client.app) as expected_statements:
            tenant.admin.get(path, params=PERIOD)
        for day in range(2, 6):
            store_session(tenant.colleague, f"0{day}T09:00", None, flagged=True, flags=["no_fix"])

        with record_statements(client.app) as statements:
            tenant.admin.get(path, params=PERIOD)

        assert len(statements) == len(expected_statements)


@pytest.mark.parametrize(("day_count", "status"), [(0, 422), (35, 200), (36, 422)])
def test_period_spans_1_to_35_days(tenant, day_count, status):
    to_date = date(2026, 6, 1) + timedelta(days=day_count - 1)

    response = tenant.admin.get("/timesheets", params=PERIOD | {"toDate": to_date.isoformat()})

    assert response.status_code == status


def test_csv_row_shows_the_correction_beside_the_recorded_times(tenant):
    clock_in = store_session(tenant.worker, end=None, flagged=True, flags=["outside_zone"])
    apply_entries(tenant.supervisor, [create_timed_correction(clock_in, "01T09:15", "01T17:00")])

    assert list_csv_rows(tenant.supervisor) == [
        {
            "Person": "Test Worker",
            "Person ID": str(tenant.worker.user_id),
            "Date": "2026-06-01",
            "Site": "Canal Street",
            "Start": "2026-06-01 09:15+01:00",
            "End": "2026-06-01 17:00+01:00",
            "Minutes": "465",
            "Hours": "7.75",
            "Overlap minutes": "0",
            "Status": "Corrected",
            "Flags": "Outside the zone",
            "Clocked in": "2026-06-01 09:00+01:00",
            "Clocked out": "",
            "Reviewed by": "Test Supervisor",
            "Reason": "Confirmed by phone",
        }
    ]


@pytest.mark.parametrize(
    ("name", "expected_cell"), [('李娜, "Zoë" مريم', '李娜, "Zoë" مريم'), ("=1+1", "'=1+1")]
)
def test_csv_keeps_a_name_as_text(client, tenant, name, expected_cell):
    store_session(create_member(client, tenant.org_id, [tenant.site_id], Role.WORKER, name))

    assert list_csv_rows(tenant.admin)[0]["Person"] == expected_cell


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("+44 20", "'+44 20"),
        ("-1", "'-1"),
        ("@SUM(A1)", "'@SUM(A1)"),
        (" =1", "' =1"),
        ("late;=1", "late;'=1"),
        ("late\n=1", "late\n'=1"),
        ("Anne-Marie", "Anne-Marie"),
    ],
)
def test_formulas_are_escaped(text, expected_text):
    assert escape_formulas(text) == expected_text
