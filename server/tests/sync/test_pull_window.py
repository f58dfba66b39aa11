import pytest

from tests.support.rows import RowFactory, list_row_ids, store_rows
from tests.support.sync import list_page_ids, pull_page


@pytest.fixture
def old_rows(tenant):
    return RowFactory(tenant.admin, age_days=32)


@pytest.fixture
def new_rows(tenant):
    return RowFactory(tenant.admin)


def create_run_record(factory):
    run = factory.create_run()
    response = factory.create_response(run)
    return [run, response, factory.create_media(response), factory.create_audit_event(response)]


def test_first_pull_holds_closed_records_of_the_last_30_days(tenant):
    rows = store_rows(tenant.admin, RowFactory(tenant.admin, age_days=29).create_site_history())

    assert list_page_ids(pull_page(tenant.admin)) == list_row_ids(rows)


def test_first_pull_omits_older_closed_records(tenant, old_rows):
    store_rows(tenant.admin, old_rows.create_site_history())

    assert pull_page(tenant.admin)["documents"] == {}


def test_first_pull_holds_old_open_records_with_their_children(tenant, old_rows):
    task = old_rows.create_task(status="blocked")
    incident = old_rows.create_incident()
    children = [old_rows.create_comment(task), old_rows.create_media(incident)]
    rows = store_rows(tenant.admin, [task, incident, old_rows.create_clock_in(), *children])

    assert list_page_ids(pull_page(tenant.admin)) == list_row_ids(rows)


def test_first_pull_holds_the_source_run_of_an_open_corrective_task(tenant, old_rows):
    run, *children = create_run_record(old_rows)
    task = old_rows.create_task(source="corrective", source_run_id=run.id)
    rows = store_rows(tenant.admin, [run, *children, task])

    assert list_page_ids(pull_page(tenant.admin)) == list_row_ids(rows)


def test_new_comment_on_an_old_task_brings_the_whole_record(tenant, old_rows, new_rows):
    task = old_rows.create_task(status="done")
    rows = store_rows(tenant.admin, [task, old_rows.create_comment(task)])
    cursor = pull_page(tenant.admin)["cursor"]
    rows += store_rows(tenant.admin, [new_rows.create_comment(task)])

    assert list_page_ids(pull_page(tenant.admin, cursor)) == list_row_ids(rows)


def test_changed_photo_of_an_old_run_brings_the_whole_record(tenant, old_rows):
    rows = store_rows(tenant.admin, create_run_record(old_rows))
    cursor = pull_page(tenant.admin)["cursor"]
    store_rows(tenant.admin, [rows[2]])

    assert list_page_ids(pull_page(tenant.admin, cursor)) == list_row_ids(rows)


def test_new_corrective_task_brings_its_old_source_run(tenant, old_rows, new_rows):
    rows = store_rows(tenant.admin, create_run_record(old_rows))
    cursor = pull_page(tenant.admin)["cursor"]
    rows += store_rows(tenant.admin, [new_rows.create_task(source_run_id=rows[0].id)])

    assert list_page_ids(pull_page(tenant.admin, cursor)) == list_row_ids(rows)


def test_new_comment_on_a_recent_task_arrives_alone(tenant, new_rows):
    [task] = store_rows(tenant.admin, [new_rows.create_task()])
    cursor = pull_page(tenant.admin)["cursor"]
    [comment] = store_rows(tenant.admin, [new_rows.create_comment(task)])

    assert list_page_ids(pull_page(tenant.admin, cursor)) == {comment.id}
