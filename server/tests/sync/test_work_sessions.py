"""How time entries pair into work sessions, across sites and devices."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from uuid import uuid4

import pytest
from sqlalchemy import update

from shiftproof.models.attendance import Shift
from shiftproof.models.organisation import Membership
from shiftproof.streams import write_stream
from tests.support.statements import count_statements
from tests.support.sync import apply_entries, pull_documents, push_entries
from tests.support.time_entries import (
    create_clock_in,
    create_clock_out,
    create_work_session,
    get_instant,
)


@pytest.fixture
def admin_at_other_site(tenant):
    return replace(tenant.admin, site_id=tenant.other_site_id)


def create_shift(session, member, start_hour, end_hour, cancelled=False):
    shift = Shift(
        id=uuid4(),
        org_id=member.org_id,
        site_id=member.site_id,
        user_id=member.user_id,
        scheduled_start=get_instant(start_hour),
        scheduled_end=get_instant(end_hour),
        cancelled=cancelled,
        updated_at=get_instant(0),
    )
    with write_stream(session, member.org_id, member.site_id) as writer:
        writer.save(shift)
    session.commit()
    return str(shift.id)


def list_shift_ids(member):
    return [document["shiftId"] for document in pull_documents(member, "timeEntries")]


def move_member(session, member, site_id):
    query = update(Membership).where(Membership.user_id == member.user_id)
    session.execute(query.values(site_ids=[site_id]))
    session.commit()
    return replace(member, site_id=site_id)


def get_open_clock_in(member):
    return member.get("/me").json()["memberships"][0]["openClockIn"]


def test_second_clock_in_is_rejected(tenant):
    entries = [create_clock_in(6), create_clock_in(7)]

    assert push_entries(tenant.worker, entries) == ["applied", "already_clocked_in"]


def test_clock_in_during_an_open_session_at_another_site_is_rejected(tenant, admin_at_other_site):
    apply_entries(tenant.admin, [create_clock_in(6)])

    assert push_entries(admin_at_other_site, [create_clock_in(7)]) == ["already_clocked_in"]


def test_simultaneous_clock_ins_at_two_sites_store_one(tenant, admin_at_other_site):
    with ThreadPoolExecutor() as executor:
        futures = [
            executor.submit(push_entries, member, [create_clock_in()])
            for member in (tenant.admin, admin_at_other_site)
        ]

    assert sorted(future.result()[0] for future in futures) == ["already_clocked_in", "applied"]


@pytest.mark.parametrize(("hour", "expected"), [(13, "already_clocked_in"), (14, "applied")])
def test_closed_session_rejects_a_clock_in_until_its_end(tenant, hour, expected):
    apply_entries(tenant.worker, create_work_session(6, 14))

    assert push_entries(tenant.worker, [create_clock_in(hour)]) == [expected]


def test_colleagues_session_does_not_block_a_clock_in(tenant):
    apply_entries(tenant.colleague, [create_clock_in(6)])

    assert push_entries(tenant.worker, [create_clock_in(7)]) == ["applied"]


def test_open_session_at_a_lost_site_does_not_block_a_clock_in(tenant, session):
    apply_entries(tenant.worker, [create_clock_in(6)])
    moved_worker = move_member(session, tenant.worker, tenant.other_site_id)

    assert push_entries(moved_worker, [create_clock_in(7)]) == ["applied"]


def test_second_clock_out_is_rejected(tenant):
    clock_in, clock_out = create_work_session(6, 14)
    apply_entries(tenant.worker, [clock_in, clock_out])

    assert push_entries(tenant.worker, [create_clock_out(clock_in, 15)]) == ["already_clocked_out"]


def test_clock_out_before_its_clock_in_is_rejected(tenant):
    outcomes = push_entries(tenant.worker, create_work_session(6, 5))

    assert outcomes == ["applied", "clock_out_before_clock_in"]


def test_clock_out_of_an_unknown_clock_in_is_rejected(tenant):
    clock_out = create_clock_out(create_clock_in())

    assert push_entries(tenant.worker, [clock_out]) == ["missing_reference"]


def test_clock_out_that_names_a_clock_out_is_rejected(tenant):
    clock_in, clock_out = create_work_session()
    apply_entries(tenant.worker, [clock_in, clock_out])

    assert push_entries(tenant.worker, [create_clock_out(clock_out, 15)]) == ["invalid_entry"]


def test_clock_out_of_a_colleagues_session_is_forbidden(tenant):
    clock_in, clock_out = create_work_session()
    apply_entries(tenant.colleague, [clock_in])

    assert push_entries(tenant.worker, [clock_out]) == ["forbidden"]


def test_clock_out_at_another_site_is_forbidden(tenant, admin_at_other_site):
    clock_in, clock_out = create_work_session()
    apply_entries(tenant.admin, [clock_in])

    assert push_entries(admin_at_other_site, [clock_out]) == ["forbidden"]


def test_time_entry_is_never_edited(tenant):
    clock_in = create_clock_in(6)
    apply_entries(tenant.worker, [clock_in])
    documents = pull_documents(tenant.worker, "timeEntries")

    push_entries(tenant.worker, [create_clock_in(5) | {"docId": clock_in["docId"]}])

    assert pull_documents(tenant.worker, "timeEntries") == documents


def test_overnight_session_keeps_both_entries_on_the_first_shift(tenant, session):
    night_shift_id = create_shift(session, tenant.worker, 18.5, 31)
    create_shift(session, tenant.worker, 33, 41)

    apply_entries(tenant.worker, create_work_session(18.5, 31 + 10 / 60))

    assert list_shift_ids(tenant.worker) == [night_shift_id, night_shift_id]


def test_clock_in_does_not_belong_to_a_cancelled_shift(tenant, session):
    create_shift(session, tenant.worker, 6, 14, cancelled=True)

    apply_entries(tenant.worker, [create_clock_in(6)])

    assert list_shift_ids(tenant.worker) == [None]


def test_clock_in_does_not_belong_to_a_colleagues_shift(tenant, session):
    create_shift(session, tenant.colleague, 6, 14)

    apply_entries(tenant.worker, [create_clock_in(6)])

    assert list_shift_ids(tenant.worker) == [None]


def test_statement_count_does_not_grow_with_the_batch(app, tenant):
    def count_push_statements(member, session_count):
        entries = [
            entry for hour in range(session_count) for entry in create_work_session(hour, hour + 1)
        ]
        return count_statements(app, lambda: apply_entries(member, entries))

    assert count_push_statements(tenant.worker, 40) == count_push_statements(tenant.colleague, 2)


def test_me_reports_the_open_clock_in(tenant):
    clock_in = create_clock_in()
    apply_entries(tenant.worker, [clock_in])

    assert get_open_clock_in(tenant.worker)["id"] == clock_in["docId"]


def test_me_reports_no_clock_in_after_its_clock_out(tenant):
    apply_entries(tenant.worker, create_work_session())

    assert get_open_clock_in(tenant.worker) is None


def test_me_reports_no_clock_in_at_a_lost_site(tenant, session):
    apply_entries(tenant.worker, [create_clock_in()])

    assert get_open_clock_in(move_member(session, tenant.worker, tenant.other_site_id)) is None
