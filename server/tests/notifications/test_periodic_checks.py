from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest
import time_machine

from shiftproof.domain.ids import derive_daily_run_id
from shiftproof.domain.site_time import get_site_instant
from shiftproof.jobs.missed_clock_outs import flag_missed_clock_outs
from shiftproof.jobs.overdue_checklists import report_overdue_checklists
from tests.support.entries import get_past_time
from tests.support.notifications import list_kinds, list_notifications
from tests.support.rows import RowFactory, store_rows
from tests.support.runs import prepare_run
from tests.support.sync import apply_entries, pull_documents, pull_page
from tests.support.templates import create_item, create_template
from tests.support.time_entries import create_clock_in, create_work_session

SITE_DATE = datetime.now(UTC).date() + timedelta(days=2)


@pytest.fixture
def template(tenant):
    return create_template(tenant.admin, [create_item()], dueTime="09:00")


def check_checklists_at(session, time_of_day):
    with time_machine.travel(get_site_instant(SITE_DATE, time_of_day, "Europe/London")):
        report_overdue_checklists(session, None)


def push_clock_in(member, hours_ago):
    apply_entries(member, [create_clock_in(deviceTime=get_past_time(hours=hours_ago))])


def list_flags(member):
    return [entry["flags"] for entry in pull_documents(member, "timeEntries")]


@pytest.mark.usefixtures("template")
def test_overdue_checklist_notifies_the_supervisor_once(session, tenant):
    check_checklists_at(session, "09:01")
    check_checklists_at(session, "09:02")

    [notification] = list_notifications(tenant.supervisor)
    assert (notification["kind"], notification["subject"]) == (
        "checklist_overdue",
        "Opening checks",
    )


def test_overdue_checklist_refers_to_the_run_of_that_day(session, tenant, template):
    check_checklists_at(session, "09:01")

    [notification] = list_notifications(tenant.supervisor)
    run_id = derive_daily_run_id(UUID(template.id), UUID(notification["siteId"]), SITE_DATE)
    assert notification["docId"] == str(run_id)


@pytest.mark.usefixtures("template")
def test_checklist_is_not_reported_before_its_due_time(session, tenant):
    check_checklists_at(session, "08:59")

    assert list_kinds(tenant.supervisor) == []


def test_completed_checklist_is_not_reported(session, tenant, template):
    run = prepare_run(
        tenant.worker, template, get_site_instant(SITE_DATE, "08:00", "Europe/London")
    )
    store_rows(tenant.worker, [RowFactory(tenant.worker).create_run(id=run.run_id)])

    check_checklists_at(session, "09:01")

    assert list_kinds(tenant.supervisor) == []


def test_flag_of_a_17_hour_session_reaches_the_next_pull(session, settings, tenant):
    push_clock_in(tenant.worker, hours_ago=17)
    cursor = pull_page(tenant.worker)["cursor"]

    flag_missed_clock_outs(session, settings)

    [entry] = pull_page(tenant.worker, cursor)["documents"]["timeEntries"]
    assert (entry["flagged"], entry["flags"]) == (True, ["missed_clock_out"])


def test_missed_clock_out_notifies_the_supervisor_once(session, settings, tenant):
    push_clock_in(tenant.worker, hours_ago=17)

    flag_missed_clock_outs(session, settings)
    flag_missed_clock_outs(session, settings)

    assert list_kinds(tenant.supervisor) == ["entry_to_review"]


def test_15_hour_session_is_not_flagged(session, settings, tenant):
    push_clock_in(tenant.worker, hours_ago=15)

    flag_missed_clock_outs(session, settings)

    assert list_flags(tenant.worker) == [[]]


def test_closed_session_is_not_flagged(session, settings, tenant):
    apply_entries(tenant.worker, create_work_session())

    flag_missed_clock_outs(session, settings)

    assert list_flags(tenant.worker) == [[], []]
