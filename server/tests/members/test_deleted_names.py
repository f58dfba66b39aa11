"""Which mentions in colleagues' text a deletion replaces."""

from datetime import UTC, datetime

import pytest
import time_machine

from shiftproof.jobs.deletions import RESEND_DELAY, delete_due_accounts
from shiftproof.rotate_epoch import rotate_epochs
from tests.support.entries import push_task
from tests.support.members import (
    delete_account,
    expire_deletion_delay,
    find_tables_containing,
    rename_user,
    run_job,
)
from tests.support.sync import pull_documents


def pull_task_title(tenant):
    [task] = pull_documents(tenant.admin, "tasks")
    return task["title"]


def test_no_table_holds_an_earlier_name(tenant, session):
    rename_user(tenant.worker, "Ines Quartey")
    push_task(tenant.admin, title="Call Ines Quartey")
    rename_user(tenant.worker, "Ines Lund")

    delete_account(tenant.worker)

    assert find_tables_containing(session, "Quartey", tenant.org_id) == []


def test_no_table_holds_a_single_word_name_that_nobody_typed(tenant, session):
    rename_user(tenant.worker, "Quartey")

    delete_account(tenant.worker)

    assert find_tables_containing(session, "Quartey", tenant.org_id) == []


@pytest.mark.parametrize("name", ["May", "A B", "山田太郎", "Test Colleague", "Canal Street"])
def test_name_that_can_mean_something_else_stays_in_typed_text(tenant, name):
    rename_user(tenant.worker, name)
    push_task(tenant.admin, title=f"Order for {name}")

    delete_account(tenant.worker)

    assert pull_task_title(tenant) == f"Order for {name}"


def test_work_resent_after_a_restore_is_redacted(client, tenant, database_url):
    expire_deletion_delay(tenant.worker)
    rotate_epochs(database_url)
    run_job(client, delete_due_accounts)
    push_task(tenant.admin, title="Call Test Worker", assigneeId=tenant.worker.user_id)

    with time_machine.travel(datetime.now(UTC) + RESEND_DELAY):
        run_job(client, delete_due_accounts)

    assert pull_task_title(tenant) == "Call Former member"
