from dataclasses import replace
from datetime import timedelta

import time_machine

from tests.support.exports import (
    NOON,
    attach_photo,
    build_pack,
    download_pack,
    read_text,
    request_pack,
    run_pack_job,
)
from tests.support.statements import record_statements
from tests.support.sync import apply_entries, create_edit_entry
from tests.support.templates import create_template_entry


def export_text(member, **overrides):
    return read_text(download_pack(member, build_pack(member, **overrides)))


def count_read_statements(app, member):
    """The statements on the pack's own row report progress, at most once per percent."""
    request_pack(member)
    with record_statements(app) as statements:
        run_pack_job(member.client)
    return len([statement for statement in statements if "inspection_packs" not in statement])


def test_cover_counts_done_and_missed_checklists(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    assert "1 of 3 Due checklists done 2 Missed" in export_text(due_run.member)


def test_cover_does_not_count_a_checklist_that_is_not_due_yet(due_run):
    with time_machine.travel(NOON + timedelta(days=2), tick=False):
        assert "0 of 2 Due checklists done" in export_text(due_run.member)


def test_missed_day_is_listed(due_run):
    assert "Tue 3 Mar 2026 Opening checks Missed" in export_text(due_run.member)


def test_abandoned_run_counts_as_missed(due_run):
    apply_entries(due_run.member, [due_run.create_start(), due_run.create_abandonment()])

    assert "3 Missed 0 Completed late 1 Abandoned" in export_text(due_run.member)


def test_completion_after_the_due_time_is_late(due_run):
    late_run = replace(due_run, instant=NOON + timedelta(hours=2))
    apply_entries(due_run.member, late_run.create_completed_run(3))

    assert "Mon 2 Mar 2026 Opening checks Completed late" in export_text(due_run.member)


def edit_site(member, **changes):
    apply_entries(member, [create_edit_entry("sites", member.site_id, **changes)])


def test_archived_site_keeps_its_figures(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    edit_site(due_run.member, archived=True)

    assert "1 of 3 Due checklists done 2 Missed" in export_text(due_run.member)


def test_time_zone_change_makes_no_completion_late(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    edit_site(due_run.member, timezone="Asia/Tokyo")

    assert "0 Completed late" in export_text(due_run.member)


def test_record_keeps_its_times_after_a_time_zone_change(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    edit_site(due_run.member, timezone="Asia/Tokyo")

    assert "Completed 2 Mar 2026, 12:00 GMT" in export_text(due_run.member)


def test_cover_names_the_earlier_time_zone(due_run):
    edit_site(due_run.member, timezone="Asia/Tokyo")

    assert "Europe/London, with days that started at 00:00" in export_text(due_run.member)


def test_template_without_a_version_is_not_missed(old_site_admin):
    entry = create_template_entry(old_site_admin, updatedAt=NOON - timedelta(days=9))
    apply_entries(old_site_admin, [entry])

    assert "0 Missed" in export_text(old_site_admin)


def test_failure_is_listed_with_the_state_of_its_fix(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(9.5))

    assert "Dairy fridge 9.5 °C Not fixed: open 1" in export_text(due_run.member)


def test_cover_counts_pending_photos(due_run):
    apply_entries(due_run.member, [due_run.create_start(), due_run.create_answer(0, 3)])
    attach_photo(due_run.member, "responses", due_run.get_response_id(0))

    assert "1 Images not uploaded yet" in export_text(due_run.member)


def test_run_outside_the_period_is_left_out(due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    assert "Dairy fridge" not in export_text(due_run.member, fromDate="2026-03-03")


def test_run_of_another_site_is_left_out(tenant, due_run):
    apply_entries(due_run.member, due_run.create_completed_run(3))

    assert "Dairy fridge" not in export_text(tenant.supervisor)


def test_read_statements_do_not_grow_with_runs(app, due_run):
    apply_entries(due_run.member, due_run.create_completed_run(9.5))
    expected = count_read_statements(app, due_run.member)
    for day_offset in (1, 2):
        run = replace(due_run, instant=NOON + timedelta(days=day_offset))
        apply_entries(run.member, run.create_completed_run(9.5))

    assert count_read_statements(app, due_run.member) == expected
