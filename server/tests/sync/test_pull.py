from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import select, update

from shiftproof.models.organisation import Membership, Region, Team
from shiftproof.streams import write_stream
from shiftproof.sync import pull
from shiftproof.sync.documents import DOCUMENT_SCHEMAS
from tests.support.rows import RowFactory, list_row_ids, store_rows
from tests.support.statements import count_statements
from tests.support.sync import list_page_ids, pull_documents, pull_page


def store_tasks(member, task_count):
    return store_rows(member, [RowFactory(member).create_task() for _ in range(task_count)])


def list_pages(member, since=None):
    pages = [pull_page(member, since)]
    while pages[-1]["hasMore"]:
        pages.append(pull_page(member, pages[-1]["cursor"]))
    return pages


@pytest.mark.parametrize("model", DOCUMENT_SCHEMAS)
def test_documents_equal_their_pydantic_serialization(tenant, session, model):
    factory = RowFactory(tenant.admin)
    store_rows(tenant.admin, factory.create_site_history())
    fields = {"name": "North", "updated_at": factory.time.replace(microsecond=0)}
    team = factory.create_row(Team, fields, member_ids=[tenant.worker.user_id])
    store_rows(tenant.admin, [factory.create_row(Region, fields), team], is_org_stream=True)
    rows = session.scalars(select(model).where(model.org_id == tenant.org_id))
    schema = DOCUMENT_SCHEMAS[model]
    expected = {str(row.id): schema.model_validate(row).model_dump(mode="json") for row in rows}

    documents = pull_documents(tenant.admin, model.collection)

    assert documents
    assert {document["id"]: document for document in documents} == expected


def test_pull_returns_only_changes_after_the_cursor(tenant):
    store_tasks(tenant.admin, 2)
    cursor = pull_page(tenant.worker)["cursor"]
    new_tasks = store_tasks(tenant.admin, 1)

    assert list_page_ids(pull_page(tenant.worker, cursor)) == list_row_ids(new_tasks)


@pytest.mark.parametrize("is_first_pull", [True, False])
def test_pages_hold_each_document_once(tenant, monkeypatch, is_first_pull):
    monkeypatch.setattr(pull, "MAX_PAGE_DOCUMENT_COUNT", 5)
    since = None if is_first_pull else pull_page(tenant.admin)["cursor"]
    rows = store_rows(tenant.admin, RowFactory(tenant.admin).create_site_history())

    page_ids = [list_page_ids(page) for page in list_pages(tenant.admin, since)]

    assert [len(ids) for ids in page_ids] == [5, 5, 3]
    assert set().union(*page_ids) == list_row_ids(rows)


def test_row_changed_during_a_first_pull_arrives_in_a_later_page(tenant, monkeypatch):
    monkeypatch.setattr(pull, "MAX_PAGE_DOCUMENT_COUNT", 2)
    first_task, *_ = store_tasks(tenant.admin, 3)
    cursor = pull_page(tenant.admin)["cursor"]
    store_rows(tenant.admin, [first_task])

    assert list_page_ids(list_pages(tenant.admin, cursor)[-1]) == {first_task.id}


def test_deleted_row_arrives_as_a_deletion(tenant, session):
    [task] = store_tasks(tenant.admin, 1)
    cursor = pull_page(tenant.worker)["cursor"]
    with write_stream(session, tenant.org_id, tenant.site_id) as writer:
        writer.delete(session.merge(task))
    session.commit()

    deletions = pull_page(tenant.worker, cursor)["deletions"]

    assert deletions == [{"collection": "tasks", "id": str(task.id)}]


def test_rows_of_interleaved_transactions_both_arrive(tenant, session):
    slow_task = RowFactory(tenant.admin).create_task()
    with ThreadPoolExecutor() as executor:
        with write_stream(session, tenant.org_id, tenant.site_id) as writer:
            writer.save(slow_task)
        second_write = executor.submit(store_tasks, tenant.admin, 1)
        first_page = pull_page(tenant.worker)
        session.commit()
    second_page = pull_page(tenant.worker, first_page["cursor"])

    pulled_ids = list_page_ids(first_page) | list_page_ids(second_page)
    assert pulled_ids == list_row_ids([slow_task, *second_write.result()])


def test_changed_access_resets_the_cursor(tenant, session):
    cursor = pull_page(tenant.worker)["cursor"]
    store_tasks(tenant.admin, 1)
    session.execute(
        update(Membership)
        .where(Membership.user_id == tenant.worker.user_id)
        .values(access_version=1)
    )
    session.commit()

    page = pull_page(tenant.worker, cursor)

    assert (page["reset"], page["documents"]) == ("access", {})


def test_cursor_of_another_stream_is_reset(tenant):
    cursor = pull_page(replace(tenant.admin, site_id=tenant.other_site_id))["cursor"]

    assert pull_page(tenant.admin, cursor)["reset"] == "epoch"


@pytest.mark.parametrize("since", ["0", "é", "e30=", "\x00"])
def test_malformed_cursor_is_refused(tenant, since):
    response = tenant.worker.get("/sync/pull", params={"since": since})

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


def test_pull_with_nothing_new_runs_two_statements(app, tenant):
    store_tasks(tenant.admin, 3)
    cursor = pull_page(tenant.worker)["cursor"]

    assert count_statements(app, lambda: pull_page(tenant.worker, cursor)) == 2


@pytest.mark.parametrize("is_first_pull", [True, False])
def test_statement_count_does_not_grow_with_rows(app, tenant, is_first_pull):
    since = None if is_first_pull else pull_page(tenant.worker)["cursor"]
    store_tasks(tenant.admin, 1)
    expected_count = count_statements(app, lambda: pull_page(tenant.worker, since))
    store_tasks(tenant.admin, 50)

    assert count_statements(app, lambda: pull_page(tenant.worker, since)) == expected_count


def test_response_is_compressed(tenant):
    assert tenant.worker.get("/sync/pull").headers["content-encoding"] == "gzip"
