from datetime import timedelta

import pytest

from tests.support.sync import apply_entries, pull_documents, push_entries


@pytest.fixture(autouse=True)
def started_run(tenant, run):
    apply_entries(tenant.worker, [run.create_start()])


def pull_response(tenant):
    [response] = pull_documents(tenant.supervisor, "responses")
    return response


def test_server_grades_the_answer(tenant, run):
    apply_entries(tenant.worker, [run.create_answer(0, 5.9)])

    assert pull_response(tenant)["result"] == "fail"


@pytest.mark.parametrize("value", ["5.9", True])
def test_value_of_another_kind_is_rejected(tenant, run, value):
    assert push_entries(tenant.worker, [run.create_answer(0, value)]) == ["invalid_entry"]


def test_answer_under_a_colleagues_id_is_rejected(tenant, colleague_run):
    assert push_entries(tenant.worker, [colleague_run.create_answer(0, 4)]) == ["invalid_entry"]


def test_null_character_is_removed_from_a_note(tenant, run):
    apply_entries(tenant.worker, [run.create_answer(0, 4, note="Door\x00 open")])

    assert pull_response(tenant)["note"] == "Door open"


def test_changed_answer_is_audited(tenant, run):
    apply_entries(tenant.worker, [run.create_answer(0, 9), run.create_answer(0, 4)])

    [event] = pull_documents(tenant.supervisor, "auditEvents")

    assert (event["before"], event["after"]) == (
        {"value": 9, "result": "fail"},
        {"value": 4, "result": "pass"},
    )


def test_stored_number_beyond_64_bits_can_be_corrected(tenant, run):
    apply_entries(tenant.worker, [run.create_answer(0, 1e20)])

    assert push_entries(tenant.worker, [run.create_answer(0, 4)]) == ["applied"]


def test_older_answer_from_a_second_phone_is_superseded(tenant, run):
    apply_entries(tenant.worker, [run.create_answer(0, 9)])
    older_answer = run.create_answer(0, 4, answeredAt=run.instant - timedelta(hours=1))

    assert push_entries(tenant.worker, [older_answer]) == ["superseded"]


def test_later_answer_stands_after_the_device_clock_is_set_back(tenant, run):
    later_answer = run.create_answer(0, 7, answeredAt=run.instant - timedelta(hours=1))

    apply_entries(tenant.worker, [run.create_answer(0, 4), later_answer])

    assert pull_response(tenant)["value"] == 7
