from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from shiftproof.jobs.missed_clock_outs import flag_missed_clock_outs
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import apply_entries, list_page_ids, pull_documents, pull_page, push_entries
from tests.support.time_entries import create_clock_in, create_clock_out, create_work_session
from tests.support.time_reviews import (
    create_approval,
    create_correction,
    get_review_queue,
    push_flagged_clock_in,
)


@pytest.fixture
def clock_in(tenant):
    return push_flagged_clock_in(tenant.worker)


def run_missed_clock_out_job(client):
    with client.app.state.session_factory() as session:
        flag_missed_clock_outs(session, client.app.state.settings)


def count_unreviewed(tenant):
    return get_review_queue(tenant.supervisor)["workSessionCount"]


def test_worker_cannot_review(tenant, clock_in):
    assert push_entries(tenant.colleague, [create_approval(clock_in)]) == ["forbidden"]


def test_supervisor_cannot_review_own_time(tenant):
    correction = create_correction(push_flagged_clock_in(tenant.supervisor))

    assert push_entries(tenant.supervisor, [correction]) == ["own_time_review"]


def test_admin_can_review_own_time(tenant):
    correction = create_correction(push_flagged_clock_in(tenant.admin))

    assert push_entries(tenant.admin, [correction]) == ["applied"]


def test_other_organisation_cannot_review(other_tenant, clock_in):
    assert push_entries(other_tenant.admin, [create_approval(clock_in)]) == ["forbidden"]


def test_supervisor_cannot_review_time_of_another_site(tenant):
    clock_in = push_flagged_clock_in(replace(tenant.admin, site_id=tenant.other_site_id))

    assert push_entries(tenant.supervisor, [create_approval(clock_in)]) == ["forbidden"]


def test_review_cannot_name_the_clock_out_of_another_session(tenant, clock_in):
    other_session = create_work_session()
    apply_entries(tenant.colleague, other_session)
    approval = create_approval(clock_in, clockOutId=other_session[1]["docId"])

    assert push_entries(tenant.supervisor, [approval]) == ["invalid_entry"]


@pytest.mark.parametrize(("start_hour", "end_hour"), [(6, 5), (6, 31), (100, 108)])
def test_reversed_long_or_future_correction_is_rejected(tenant, clock_in, start_hour, end_hour):
    correction = create_correction(clock_in, start_hour, end_hour)

    assert push_entries(tenant.supervisor, [correction]) == ["invalid_correction"]


def test_correction_needs_a_reason(tenant, clock_in):
    correction = create_correction(clock_in, reason=" ")

    assert push_entries(tenant.supervisor, [correction]) == ["invalid_entry"]


@pytest.mark.parametrize(("reader", "count"), [("worker", 1), ("admin", 1), ("colleague", 0)])
def test_only_its_worker_and_managers_read_a_review(tenant, clock_in, reader, count):
    apply_entries(tenant.supervisor, [create_correction(clock_in)])

    assert len(pull_documents(getattr(tenant, reader), "timeReviews")) == count


def test_correction_leaves_the_time_entry_unchanged(tenant, clock_in):
    expected_entries = pull_documents(tenant.worker, "timeEntries")

    apply_entries(tenant.supervisor, [create_correction(clock_in, 7, 15)])

    assert pull_documents(tenant.worker, "timeEntries") == expected_entries


def test_correction_is_audited(tenant, clock_in):
    apply_entries(tenant.supervisor, [create_correction(clock_in)])

    [event] = pull_documents(tenant.worker, "auditEvents")
    assert (event["action"], event["actorId"]) == ("corrected", str(tenant.supervisor.user_id))
    assert event["before"]["end"] is None
    assert event["after"]["end"].endswith("T14:00:00.000Z")


def test_correction_closes_the_session_in_me(tenant, clock_in):
    apply_entries(tenant.supervisor, [create_correction(clock_in)])

    assert tenant.worker.get("/me").json()["memberships"][0]["openClockIn"] is None


@pytest.mark.parametrize(("hour", "outcome"), [(13, "already_clocked_in"), (15, "applied")])
def test_clock_in_is_checked_against_the_corrected_end(tenant, clock_in, hour, outcome):
    apply_entries(tenant.supervisor, [create_correction(clock_in, 6, 14)])

    assert push_entries(tenant.worker, [create_clock_in(hour)]) == [outcome]


def test_corrected_session_is_not_flagged_as_missed(client, tenant, clock_in):
    apply_entries(tenant.supervisor, [create_correction(clock_in)])

    run_missed_clock_out_job(client)

    assert count_unreviewed(tenant) == 0


def test_approval_covers_a_later_clock_out_without_flags(tenant, clock_in):
    apply_entries(tenant.supervisor, [create_approval(clock_in)])

    apply_entries(tenant.worker, [create_clock_out(clock_in)])

    assert count_unreviewed(tenant) == 0


def test_flagged_clock_out_after_an_approval_needs_review(tenant, clock_in):
    apply_entries(tenant.supervisor, [create_approval(clock_in)])

    apply_entries(tenant.worker, [create_clock_out(clock_in, missed=True)])

    assert count_unreviewed(tenant) == 1


def test_flag_that_an_offline_reviewer_did_not_see_needs_review(client, tenant, clock_in):
    run_missed_clock_out_job(client)

    apply_entries(tenant.supervisor, [create_approval(clock_in, clockInFlags=["outside_zone"])])

    assert count_unreviewed(tenant) == 1


def test_clock_out_after_a_correction_needs_review(tenant, clock_in):
    apply_entries(tenant.supervisor, [create_correction(clock_in, 6, 14)])

    apply_entries(tenant.worker, [create_clock_out(clock_in, 15)])

    assert count_unreviewed(tenant) == 1


def test_missed_clock_out_without_an_end_cannot_be_approved(client, tenant, clock_in):
    run_missed_clock_out_job(client)
    approval = create_approval(clock_in, clockInFlags=["outside_zone", "missed_clock_out"])

    assert push_entries(tenant.supervisor, [approval]) == ["correction_required"]


def store_old_corrected_session(tenant):
    factory = RowFactory(tenant.worker, age_days=40)
    clock_in = factory.create_clock_in()
    times = {"corrected_start": factory.time, "corrected_end": factory.time + timedelta(hours=8)}
    return store_rows(tenant.worker, [clock_in, factory.create_time_review(clock_in, **times)])


def test_session_closed_by_a_correction_leaves_the_window(tenant):
    store_old_corrected_session(tenant)

    assert list_page_ids(pull_page(tenant.worker)) == set()


def test_new_review_of_an_old_session_arrives_with_its_record(tenant):
    clock_in, correction = store_old_corrected_session(tenant)
    cursor = pull_page(tenant.worker)["cursor"]
    approval = create_approval({"docId": clock_in.id})

    apply_entries(tenant.supervisor, [approval])

    expected_ids = {clock_in.id, correction.id, UUID(approval["docId"])}
    assert list_page_ids(pull_page(tenant.worker, cursor)) >= expected_ids
