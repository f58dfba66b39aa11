"""Last-writer-wins edits from devices whose clocks are wrong."""

from datetime import UTC, datetime, timedelta

from tests.support.sync import create_entry, pull_documents, push_entries


def rename_site(member, name, clock_offset=timedelta()):
    device_time = datetime.now(UTC) + clock_offset
    payload = {"action": "edit", "changes": {"name": name}, "updatedAt": device_time}
    push_entries(member, [create_entry("sites", payload, member.site_id)], deviceTime=device_time)


def get_site_name(member):
    names = {site["id"]: site["name"] for site in pull_documents(member, "sites")}
    return names[str(member.site_id)]


def test_later_edit_wins_over_one_from_a_device_one_year_fast(tenant):
    rename_site(tenant.admin, "Fast device", timedelta(days=365))

    rename_site(tenant.supervisor, "Later edit")

    assert get_site_name(tenant.admin) == "Later edit"


def test_edit_from_a_device_one_hour_slow_wins_over_what_it_pulled(tenant):
    rename_site(tenant.supervisor, "Earlier edit")

    rename_site(tenant.admin, "Slow device", timedelta(hours=-1))

    assert get_site_name(tenant.admin) == "Slow device"
