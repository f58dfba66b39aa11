import pytest

from tests.support.rows import RowFactory, list_row_ids, store_rows
from tests.support.sync import (
    create_entry,
    list_page_ids,
    pull_documents,
    pull_page,
    send_push,
)


@pytest.fixture
def factory(tenant):
    return RowFactory(tenant.worker)


@pytest.fixture
def attendance_rows(tenant, factory):
    rows = [factory.create_shift(), factory.create_clock_in()]
    return store_rows(tenant.worker, rows + [factory.create_audit_event(row) for row in rows])


@pytest.mark.parametrize("reader", ["supervisor", "admin"])
def test_attendance_is_read_by_managers(tenant, attendance_rows, reader):
    assert list_page_ids(pull_page(getattr(tenant, reader))) == list_row_ids(attendance_rows)


def test_attendance_is_read_by_its_owner_without_the_shifts_audit_events(tenant, attendance_rows):
    shift, clock_in, _, clock_in_event = attendance_rows

    page = pull_page(tenant.worker)

    assert list_page_ids(page) == list_row_ids([shift, clock_in, clock_in_event])


def test_attendance_is_hidden_from_a_colleague(tenant, attendance_rows):
    assert pull_page(tenant.colleague)["documents"] == {}


def test_push_response_omits_a_colleagues_time_entry(tenant, attendance_rows):
    entry = create_entry("timeEntries", {}, attendance_rows[1].id)

    assert send_push(tenant.colleague, [entry]).json()["documents"] == {}


def test_shift_that_moves_to_a_colleague_is_deleted_for_the_worker(tenant, factory):
    [shift] = store_rows(tenant.worker, [factory.create_shift()])
    cursor = pull_page(tenant.worker)["cursor"]
    shift.user_id = tenant.colleague.user_id
    store_rows(tenant.worker, [shift])

    deletions = pull_page(tenant.worker, cursor)["deletions"]

    assert deletions == [{"collection": "shifts", "id": str(shift.id)}]


@pytest.mark.parametrize("collection", ["runs", "tasks"])
@pytest.mark.parametrize(
    ("reader", "expected"),
    [("worker", (51.5, -0.12)), ("supervisor", (51.5, -0.12)), ("colleague", (None, None))],
)
def test_coordinates_are_read_by_their_owner_and_managers_only(
    tenant, factory, collection, reader, expected
):
    task = factory.create_task(completed_by=tenant.worker.user_id, lat=51.5, lng=-0.12)
    store_rows(tenant.worker, [factory.create_run(), task])

    [document] = pull_documents(getattr(tenant, reader), collection)

    assert (document["lat"], document["lng"]) == expected


def test_audit_event_has_no_coordinates_for_a_worker(tenant, factory):
    task = factory.create_task()
    event = factory.create_audit_event(task, after={"status": "done", "lat": 51.5, "lng": -0.12})
    store_rows(tenant.worker, [task, event])

    assert pull_documents(tenant.colleague, "auditEvents")[0]["after"] == {"status": "done"}


def test_audit_events_of_the_org_stream_do_not_sync(tenant, factory):
    event = factory.create_audit_event(factory.store_template_version(), site_id=None)
    store_rows(tenant.admin, [event], is_org_stream=True)

    pages = [pull_page(tenant.admin, siteId=None), pull_page(tenant.admin)]

    assert not any("auditEvents" in page["documents"] for page in pages)
