from datetime import UTC, datetime, timedelta

import pytest

from shiftproof.domain.enums import Role
from tests.support.entries import (
    create_comment_entry,
    create_completion_moves,
    create_handover_entry,
    create_incident_entry,
    create_move,
    create_task_edit,
    create_task_entry,
    get_past_time,
    push_task,
)
from tests.support.notifications import assign_task, list_kinds, list_notifications, plan_shift
from tests.support.runs import prepare_run
from tests.support.statements import count_statements
from tests.support.sync import (
    apply_entries,
    create_edit_entry,
    pull_documents,
    push_entries,
)
from tests.support.templates import create_item, create_template
from tests.support.tenants import create_member
from tests.support.time_entries import create_clock_in, create_clock_out


@pytest.fixture
def template(tenant):
    return create_template(tenant.admin, [create_item(critical=True)])


def edit_shift(tenant, changes):
    shift = plan_shift(tenant.worker)
    apply_entries(tenant.supervisor, [shift])
    apply_entries(tenant.supervisor, [create_edit_entry("shifts", shift["docId"], **changes)])


def push_handover(member):
    clock_in = create_clock_in(deviceTime=get_past_time(hours=8))
    clock_out = create_clock_out(clock_in, deviceTime=datetime.now(UTC))
    apply_entries(member, [clock_in, clock_out, create_handover_entry(clock_out)])


def create_flagged_clock_in():
    return create_clock_in(deviceTime=datetime.now(UTC), locationFix=None, reason="No signal")


def test_assignment_names_the_task_the_actor_and_the_site(tenant):
    task_id = assign_task(tenant)

    [notification] = list_notifications(tenant.worker)
    fields = [notification[name] for name in ("kind", "docId", "subject", "actorName", "siteName")]
    assert fields == [
        "task_assigned",
        task_id,
        "Restock the chiller",
        "Test Supervisor",
        "Canal Street",
    ]


def test_reassignment_notifies_the_new_assignee(tenant):
    edit = create_task_edit(assign_task(tenant), {"assigneeId": tenant.colleague.user_id})

    apply_entries(tenant.supervisor, [edit])

    assert list_kinds(tenant.colleague) == ["task_assigned"]


def test_own_action_notifies_nobody(tenant):
    push_task(tenant.supervisor, assigneeId=tenant.supervisor.user_id)

    assert list_kinds(tenant.supervisor) == []


def test_replayed_entry_notifies_once(tenant):
    entry = create_task_entry(assigneeId=tenant.worker.user_id)

    push_entries(tenant.supervisor, [entry])
    push_entries(tenant.supervisor, [entry])

    assert list_kinds(tenant.worker) == ["task_assigned"]


def test_assignment_that_syncs_late_notifies_the_assignee(tenant):
    assign_task(tenant, createdAt=get_past_time(days=2))

    assert list_kinds(tenant.worker) == ["task_assigned"]


def test_comment_that_syncs_late_notifies_nobody(tenant):
    entry = create_comment_entry(assign_task(tenant))
    entry["payload"]["createdAt"] = get_past_time(days=2).isoformat()

    apply_entries(tenant.colleague, [entry])

    assert list_kinds(tenant.supervisor) == []


def test_comment_notifies_the_assignee_and_the_creator(tenant):
    apply_entries(tenant.colleague, [create_comment_entry(assign_task(tenant))])

    assert list_kinds(tenant.worker)[0] == list_kinds(tenant.supervisor)[0] == "task_commented"


def test_lost_completion_notifies_its_author_and_the_supervisor(tenant):
    task_id = assign_task(tenant)
    apply_entries(tenant.admin, [create_move(task_id, "open", "cancelled")])

    push_entries(tenant.worker, create_completion_moves(task_id))

    assert list_kinds(tenant.worker)[0] == list_kinds(tenant.supervisor)[0] == "completion_lost"


def test_corrective_task_notifies_the_supervisor(tenant, template):
    apply_entries(tenant.worker, prepare_run(tenant.worker, template).create_completed_run(False))

    assert list_kinds(tenant.supervisor) == ["corrective_task_created"]


def test_late_failure_of_a_closed_task_notifies_the_supervisor(tenant, template):
    apply_entries(tenant.worker, prepare_run(tenant.worker, template).create_completed_run(False))
    [task] = pull_documents(tenant.supervisor, "tasks")
    apply_entries(tenant.supervisor, [create_move(task["id"], "open", "cancelled")])

    late_answer = prepare_run(tenant.colleague, template).create_answer(0, False)
    apply_entries(tenant.colleague, [late_answer])

    assert list_kinds(tenant.supervisor) == ["late_failure", "corrective_task_created"]


def test_week_of_shifts_is_one_notification(tenant):
    shifts = [plan_shift(tenant.worker, timedelta(days=day)) for day in range(1, 8)]

    apply_entries(tenant.supervisor, shifts)

    [notification] = list_notifications(tenant.worker)
    assert (notification["kind"], notification["itemCount"]) == ("shift_added", 7)


def test_past_shift_notifies_nobody(tenant):
    apply_entries(tenant.supervisor, [plan_shift(tenant.worker, timedelta(days=-1))])

    assert list_kinds(tenant.worker) == []


@pytest.mark.parametrize(
    ("changes", "expected_kind"),
    [
        ({"scheduledEnd": datetime.now(UTC) + timedelta(hours=30)}, "shift_changed"),
        ({"cancelled": True}, "shift_cancelled"),
        ({"userId": None}, "shift_cancelled"),
    ],
)
def test_shift_edit_notifies_its_worker(tenant, changes, expected_kind):
    edit_shift(tenant, changes)

    assert list_kinds(tenant.worker) == [expected_kind, "shift_added"]


def test_reassigned_shift_is_added_for_its_new_worker(tenant):
    edit_shift(tenant, {"userId": tenant.colleague.user_id})

    assert list_kinds(tenant.colleague) == ["shift_added"]


def test_worker_who_loses_a_shift_is_told_their_own_hours(tenant):
    later_end = datetime.now(UTC) + timedelta(hours=40)

    edit_shift(tenant, {"userId": tenant.colleague.user_id, "scheduledEnd": later_end})

    cancellation = list_notifications(tenant.worker)[0]
    start, end = (datetime.fromisoformat(cancellation[key]) for key in ("shiftStart", "shiftEnd"))
    assert end - start == timedelta(hours=8)


def test_handover_notifies_the_next_shift(tenant):
    apply_entries(tenant.supervisor, [plan_shift(tenant.colleague, timedelta(hours=1))])

    push_handover(tenant.worker)

    assert list_kinds(tenant.colleague)[0] == "handover_waiting"


def test_handover_notifies_those_on_shift(tenant):
    apply_entries(tenant.colleague, [create_clock_in(deviceTime=get_past_time(hours=1))])

    push_handover(tenant.worker)

    assert list_kinds(tenant.colleague) == ["handover_waiting"]


def test_handover_notifies_nobody_off_shift(tenant):
    push_handover(tenant.worker)

    assert list_kinds(tenant.supervisor) == []


def test_serious_incident_notifies_the_sites_supervisor(tenant):
    apply_entries(tenant.worker, [create_incident_entry()])

    assert list_kinds(tenant.supervisor) == ["serious_incident"]


def test_serious_incident_notifies_nobody_else(client, tenant):
    other_supervisor = create_member(client, tenant.org_id, [tenant.other_site_id], Role.SUPERVISOR)

    apply_entries(tenant.worker, [create_incident_entry()])

    assert list_kinds(other_supervisor) == list_kinds(tenant.colleague) == []


def test_minor_incident_notifies_nobody(tenant):
    entry = create_incident_entry()
    entry["payload"]["severity"] = "medium"

    apply_entries(tenant.worker, [entry])

    assert list_kinds(tenant.supervisor) == []


def test_serious_incident_that_syncs_late_awaits_its_alert(tenant):
    entry = create_incident_entry()
    entry["payload"]["createdAt"] = get_past_time(days=2).isoformat()

    apply_entries(tenant.worker, [entry])

    assert [item["isSeen"] for item in list_notifications(tenant.supervisor)] == [False]


def test_flagged_entry_notifies_the_supervisor(tenant):
    apply_entries(tenant.worker, [create_flagged_clock_in()])

    assert list_kinds(tenant.supervisor) == ["entry_to_review"]


def test_only_supervisors_flagged_entry_notifies_the_admin(tenant):
    apply_entries(tenant.supervisor, [create_flagged_clock_in()])

    assert (list_kinds(tenant.supervisor), list_kinds(tenant.admin)) == ([], ["entry_to_review"])


def test_statement_count_does_not_grow_with_notifications(app, tenant):
    def count_push_statements(task_count):
        entries = [create_task_entry(assigneeId=tenant.worker.user_id) for _ in range(task_count)]
        return count_statements(app, lambda: apply_entries(tenant.supervisor, entries))

    assert count_push_statements(30) == count_push_statements(2)
