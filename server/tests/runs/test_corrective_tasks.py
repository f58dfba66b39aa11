from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import UUID

from shiftproof.domain.ids import derive_corrective_task_id
from tests.support.entries import create_comment_entry, create_move
from tests.support.notifications import list_kinds
from tests.support.sync import apply_entries, pull_documents, push_entries


def test_failed_critical_item_creates_a_high_priority_task_linked_to_the_run(tenant, run):
    apply_entries(tenant.worker, run.create_completed_run(9.5))

    [task] = pull_documents(tenant.supervisor, "tasks")

    assert (task["title"], task["priority"], task["source"], task["sourceRunId"]) == (
        "Fix: Dairy fridge",
        "high",
        "corrective",
        str(run.run_id),
    )


def test_task_is_assigned_to_the_site_supervisor(tenant, run):
    apply_entries(tenant.worker, run.create_completed_run(9.5))

    [task] = pull_documents(tenant.supervisor, "tasks")

    assert task["assigneeId"] == str(tenant.supervisor.user_id)


def test_task_is_due_24_hours_after_completion(tenant, run):
    apply_entries(tenant.worker, run.create_completed_run(9.5))

    [task] = pull_documents(tenant.supervisor, "tasks")

    due_after = datetime.fromisoformat(task["dueAt"]) - datetime.fromisoformat(task["createdAt"])
    assert due_after == timedelta(hours=24)


def test_passing_run_creates_no_task(tenant, run):
    apply_entries(tenant.worker, run.create_completed_run(4))

    assert pull_documents(tenant.supervisor, "tasks") == []


def test_failure_creates_no_task_before_the_run_ends(tenant, run):
    apply_entries(tenant.worker, [run.create_start(), run.create_answer(0, 9.5)])

    assert pull_documents(tenant.supervisor, "tasks") == []


def test_abandoned_run_creates_the_task(tenant, run):
    entries = [run.create_start(), run.create_answer(0, 9.5), run.create_abandonment()]

    apply_entries(tenant.worker, entries)

    assert len(pull_documents(tenant.supervisor, "tasks")) == 1


def test_replayed_completion_creates_one_task(tenant, run):
    entries = run.create_completed_run(9.5)

    apply_entries(tenant.worker, entries)
    apply_entries(tenant.worker, entries)

    assert len(pull_documents(tenant.supervisor, "tasks")) == 1


def test_concurrent_identical_pushes_create_one_task(tenant, run):
    entries = run.create_completed_run(9.5)

    with ThreadPoolExecutor() as executor:
        list(executor.map(apply_entries, [tenant.worker] * 4, [entries] * 4))

    assert len(pull_documents(tenant.supervisor, "tasks")) == 1


def test_colleague_failure_after_completion_creates_the_task(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))

    apply_entries(
        tenant.colleague, [colleague_run.create_start(), colleague_run.create_answer(0, 8)]
    )

    assert len(pull_documents(tenant.supervisor, "tasks")) == 1


def test_failure_corrected_offline_creates_no_task(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))
    answers = [colleague_run.create_answer(0, 8), colleague_run.create_answer(0, 3)]

    apply_entries(tenant.colleague, answers)

    assert pull_documents(tenant.supervisor, "tasks") == []


def test_failure_whose_correction_is_rejected_creates_the_task(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))
    answers = [colleague_run.create_answer(0, 8), colleague_run.create_answer(0, "three")]

    push_entries(tenant.colleague, answers)

    assert len(pull_documents(tenant.supervisor, "tasks")) == 1


def test_task_of_a_superseded_completion_exists_for_the_next_entry(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(4))
    task_id = derive_corrective_task_id(run.run_id, UUID(run.template.items[0]["id"]))
    entries = [*colleague_run.create_completed_run(8), create_comment_entry(task_id)]

    assert push_entries(tenant.colleague, entries)[-1] == "applied"


def test_failure_corrected_offline_is_not_reported_as_late(tenant, run, colleague_run):
    apply_entries(tenant.worker, run.create_completed_run(9.5))
    [task] = pull_documents(tenant.supervisor, "tasks")
    apply_entries(tenant.supervisor, [create_move(task["id"], "open", "cancelled")])
    answers = [colleague_run.create_answer(0, 8), colleague_run.create_answer(0, 3)]

    apply_entries(tenant.colleague, answers)

    assert "late_failure" not in list_kinds(tenant.supervisor)


def test_repeated_completion_does_not_reopen_a_closed_task(tenant, run):
    apply_entries(tenant.worker, run.create_completed_run(9.5))
    [task] = pull_documents(tenant.supervisor, "tasks")
    apply_entries(tenant.supervisor, [create_move(task["id"], "open", "cancelled")])

    push_entries(tenant.worker, run.create_completed_run(9.5))

    assert [task["status"] for task in pull_documents(tenant.supervisor, "tasks")] == ["cancelled"]
