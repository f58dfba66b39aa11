from datetime import UTC, datetime, timedelta

import pytest

from shiftproof.models.templates import Template
from tests.support.sync import apply_entries, create_edit_entry, push_entries
from tests.support.templates import create_item, create_template, create_template_entry


@pytest.fixture
def template(tenant):
    return create_template(tenant.admin, [create_item()])


def test_supervisor_creates_templates_only_for_their_own_sites(tenant):
    entries = [
        create_template_entry(tenant.supervisor),
        create_template_entry(tenant.supervisor, siteIds=[tenant.site_id, tenant.other_site_id]),
        create_template_entry(tenant.supervisor, siteIds=[], schedule="adhoc"),
    ]

    assert push_entries(tenant.supervisor, entries) == ["applied", "forbidden", "forbidden"]


def test_worker_cannot_create_a_template(tenant):
    assert push_entries(tenant.worker, [create_template_entry(tenant.worker)]) == ["forbidden"]


def test_supervisor_cannot_take_over_a_shared_template(tenant):
    site_ids = [tenant.site_id, tenant.other_site_id]
    template = create_template(tenant.admin, [create_item()], siteIds=site_ids)
    entry = create_edit_entry("templates", template.id, siteIds=[tenant.site_id])

    assert push_entries(tenant.supervisor, [entry]) == ["forbidden"]


def test_site_of_another_organisation_is_forbidden(tenant, other_tenant, template):
    entry = create_edit_entry("templates", template.id, siteIds=[other_tenant.site_id])

    assert push_entries(tenant.admin, [entry]) == ["forbidden"]


def test_daily_template_needs_a_site(tenant, template):
    entry = create_edit_entry("templates", template.id, siteIds=[])

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]


def test_schedule_edit_appends_a_period(tenant, template, session):
    apply_entries(tenant.admin, [create_edit_entry("templates", template.id, dueTime="09:00")])

    history = session.get(Template, template.id).schedule_history
    assert [period["dueTime"] for period in history] == [None, "09:00"]


def test_rename_appends_no_period(tenant, template, session):
    apply_entries(tenant.admin, [create_edit_entry("templates", template.id, name="Closing")])

    assert len(session.get(Template, template.id).schedule_history) == 1


def test_period_starts_at_the_corrected_device_time(tenant, session):
    now = datetime.now(UTC)
    device_time = now + timedelta(days=365)
    entry = create_template_entry(tenant.admin, updatedAt=device_time - timedelta(days=2))

    apply_entries(tenant.admin, [entry], deviceTime=device_time)

    [period] = session.get(Template, entry["docId"]).schedule_history
    age = now - datetime.fromisoformat(period["effectiveFrom"])
    assert round(age / timedelta(days=1)) == 2


def test_late_edit_keeps_the_periods_in_order(tenant, template, session):
    yesterday = datetime.now(UTC) - timedelta(days=1)
    entry = create_edit_entry("templates", template.id, yesterday, active=False)

    apply_entries(tenant.admin, [entry])

    first, second = session.get(Template, template.id).schedule_history
    assert first["effectiveFrom"] <= second["effectiveFrom"]


def test_clock_correction_to_before_1970_still_applies(tenant):
    entry = create_template_entry(tenant.admin, updatedAt=datetime(1971, 1, 1, tzinfo=UTC))
    device_time = datetime(2199, 1, 1, tzinfo=UTC)

    assert push_entries(tenant.admin, [entry], deviceTime=device_time) == ["applied"]
