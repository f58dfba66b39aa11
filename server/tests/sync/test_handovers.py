from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

import pytest

from shiftproof.domain.ids import derive_acknowledgement_id
from tests.support.entries import (
    create_handover_entry,
    create_incident_entry,
    create_move,
    create_resolution,
    create_task_edit,
    push_task,
)
from tests.support.notifications import list_kinds
from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries
from tests.support.time_entries import create_work_session


@pytest.fixture
def clock_out(tenant):
    work_session = create_work_session()
    apply_entries(tenant.worker, work_session)
    return work_session[1]


@pytest.fixture
def handover_id(tenant, clock_out):
    entry = create_handover_entry(clock_out)
    apply_entries(tenant.worker, [entry])
    return UUID(entry["docId"])


@pytest.fixture
def incident_id(tenant):
    entry = create_incident_entry()
    apply_entries(tenant.worker, [entry])
    return entry["docId"]


def create_acknowledgement(handover_id, user_id):
    payload = {"action": "create", "handoverId": handover_id, "createdAt": datetime.now(UTC)}
    return create_entry(
        "acknowledgements", payload, derive_acknowledgement_id(handover_id, user_id)
    )


def create_claim(member, task_id):
    return create_task_edit(task_id, {"assigneeId": member.user_id})


def test_handover_period_starts_at_its_authors_clock_in(tenant, handover_id):
    [handover] = pull_documents(tenant.colleague, "handovers")

    clock_in_time = min(row["deviceTime"] for row in pull_documents(tenant.worker, "timeEntries"))
    assert handover["periodStart"] == clock_in_time


def test_handover_from_a_colleagues_clock_out_is_forbidden(tenant, clock_out):
    assert push_entries(tenant.colleague, [create_handover_entry(clock_out)]) == ["forbidden"]


def test_handover_omits_a_carried_task_that_does_not_exist(tenant, clock_out):
    task_id = push_task(tenant.supervisor)

    apply_entries(
        tenant.worker, [create_handover_entry(clock_out, carriedTaskIds=[uuid4(), task_id])]
    )

    assert pull_documents(tenant.worker, "handovers")[0]["carriedTaskIds"] == [task_id]


def test_handover_that_carries_another_organisations_task_is_forbidden(
    tenant, other_tenant, clock_out
):
    entry = create_handover_entry(clock_out, carriedTaskIds=[push_task(other_tenant.admin)])

    assert push_entries(tenant.worker, [entry]) == ["forbidden"]


def test_carried_task_is_taken_once(tenant, clock_out):
    task_id = push_task(tenant.supervisor, assigneeId=tenant.worker.user_id)
    apply_entries(tenant.worker, [create_handover_entry(clock_out, carriedTaskIds=[task_id])])

    outcomes = [
        push_entries(member, [create_claim(member, task_id)])
        for member in (tenant.colleague, tenant.worker)
    ]

    assert outcomes == [["applied"], ["superseded"]]


def test_handover_dated_in_the_future_does_not_outrank_a_later_reassignment(tenant, clock_out):
    task_id = push_task(tenant.supervisor)
    created_at = datetime.now(UTC) + timedelta(days=365)
    entry = create_handover_entry(clock_out, carriedTaskIds=[task_id], createdAt=created_at)
    apply_entries(tenant.worker, [entry])
    apply_entries(tenant.supervisor, [create_claim(tenant.supervisor, task_id)])

    outcomes = push_entries(tenant.colleague, [create_claim(tenant.colleague, task_id)])

    assert outcomes == ["superseded"]


def test_worker_cannot_take_a_finished_task(tenant):
    task_id = push_task(tenant.supervisor)
    apply_entries(tenant.supervisor, [create_move(task_id, "open", "cancelled")])

    assert push_entries(tenant.worker, [create_claim(tenant.worker, task_id)]) == ["superseded"]


def test_late_reassignment_of_a_finished_task_notifies_nobody(tenant):
    task_id = push_task(tenant.supervisor)
    apply_entries(tenant.supervisor, [create_move(task_id, "open", "cancelled")])

    apply_entries(tenant.admin, [create_claim(tenant.worker, task_id)])

    assert list_kinds(tenant.worker) == []


def test_acknowledgements_from_two_devices_list_the_user_once(tenant, handover_id):
    user_id = tenant.colleague.user_id

    push_entries(tenant.colleague, [create_acknowledgement(handover_id, user_id) for _ in range(2)])

    assert pull_documents(tenant.worker, "handovers")[0]["acknowledgedBy"] == [str(user_id)]


def test_acknowledgement_under_another_users_id_is_rejected(tenant, handover_id):
    entry = create_acknowledgement(handover_id, tenant.supervisor.user_id)

    assert push_entries(tenant.colleague, [entry]) == ["invalid_entry"]


def test_worker_cannot_resolve_an_incident(tenant, incident_id):
    assert push_entries(tenant.worker, [create_resolution(incident_id)]) == ["forbidden"]


def test_first_resolution_of_an_incident_stands(tenant, incident_id):
    apply_entries(tenant.supervisor, [create_resolution(incident_id, "First")])

    push_entries(tenant.admin, [create_resolution(incident_id, "Second")])

    assert pull_documents(tenant.worker, "incidents")[0]["resolutionNote"] == "First"
