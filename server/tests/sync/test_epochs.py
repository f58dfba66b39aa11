import pytest

from shiftproof.rotate_epoch import rotate_epochs
from tests.support.entries import create_task_entry
from tests.support.sync import pull_documents, pull_page, push_entries, send_push


@pytest.fixture
def outdated_cursor(database_url, tenant):
    cursor = pull_page(tenant.supervisor)["cursor"]
    rotate_epochs(database_url)
    return cursor


def test_pull_after_a_restore_is_reset(tenant, outdated_cursor):
    assert pull_page(tenant.supervisor, outdated_cursor)["reset"] == "epoch"


def test_push_after_a_restore_is_reset(tenant, outdated_cursor):
    response = send_push(tenant.supervisor, [create_task_entry()], cursor=outdated_cursor)

    assert response.json()["reset"] == "epoch"


def test_push_that_is_reset_stores_nothing(tenant, outdated_cursor):
    send_push(tenant.supervisor, [create_task_entry()], cursor=outdated_cursor)

    assert pull_documents(tenant.supervisor, "tasks") == []


def test_push_with_an_invalid_cursor_is_applied(tenant):
    assert push_entries(tenant.supervisor, [create_task_entry()], cursor="!") == ["applied"]
