from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from shiftproof.models.audit import AuditEvent
from shiftproof.models.organisation import Org, Region, Site
from shiftproof.models.streams import Stream
from tests.support.entries import create_site_entry, push_region
from tests.support.statements import count_statements
from tests.support.sync import apply_entries, create_edit_entry, create_entry, push_entries


def test_new_site_gets_a_stream(tenant, session):
    entry = create_site_entry()

    apply_entries(tenant.admin, [entry])

    assert session.get(Stream, entry["docId"]).org_id == tenant.org_id


def test_site_is_created_and_edited_in_one_batch(tenant, session):
    entry = create_site_entry()

    apply_entries(tenant.admin, [entry, create_edit_entry("sites", entry["docId"], radiusM=50)])

    assert session.get(Site, entry["docId"]).radius_m == 50


def test_supervisor_cannot_create_a_site(tenant):
    assert push_entries(tenant.supervisor, [create_site_entry()]) == ["forbidden"]


def test_site_id_that_is_already_a_stream_id_is_forbidden(tenant, other_tenant):
    stream_ids = [tenant.org_id, other_tenant.org_id, other_tenant.site_id]
    entries = [create_site_entry(stream_id) for stream_id in stream_ids]

    assert push_entries(tenant.admin, entries) == ["forbidden"] * 3


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "GMT+01:00", "Europe", "Factory"])
def test_unknown_time_zone_is_rejected(tenant, time_zone):
    assert push_entries(tenant.admin, [create_site_entry(timezone=time_zone)]) == ["invalid_entry"]


def test_time_zone_alias_is_accepted(tenant):
    assert push_entries(tenant.admin, [create_site_entry(timezone="Asia/Calcutta")]) == ["applied"]


def test_references_to_another_organisation_are_forbidden(tenant, other_tenant):
    entries = [
        create_site_entry(regionId=push_region(other_tenant.admin)),
        create_site_entry(supervisorId=other_tenant.admin.user_id),
    ]

    assert push_entries(tenant.admin, entries) == ["forbidden"] * 2


def test_unknown_region_is_rejected(tenant):
    entry = create_site_entry(regionId=uuid4())

    assert push_entries(tenant.admin, [entry]) == ["missing_reference"]


def test_site_in_a_region_deleted_meanwhile_is_stored_without_one(tenant, session):
    region_id = push_region(tenant.admin)
    apply_entries(tenant.admin, [create_entry("regions", None, region_id)])
    entry = create_site_entry(regionId=region_id)

    apply_entries(tenant.admin, [entry])

    assert session.get(Site, entry["docId"]).region_id is None


def test_site_in_a_region_deleted_in_the_same_batch_is_stored_without_one(tenant, session):
    region_id = push_region(tenant.admin)
    entry = create_site_entry(regionId=region_id)

    apply_entries(tenant.admin, [create_entry("regions", None, region_id), entry])

    assert session.get(Site, entry["docId"]).region_id is None


def test_statement_count_does_not_grow_with_sites_in_a_deleted_region(app, tenant):
    region_id = push_region(tenant.admin)
    apply_entries(tenant.admin, [create_entry("regions", None, region_id)])

    def count_push_statements(site_count):
        entries = [create_site_entry(regionId=region_id) for _ in range(site_count)]
        return count_statements(app, lambda: apply_entries(tenant.admin, entries))

    assert count_push_statements(8) == count_push_statements(2)


def test_worker_cannot_be_a_sites_supervisor(tenant):
    entry = create_edit_entry("sites", tenant.site_id, supervisorId=tenant.worker.user_id)

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]


def test_supervisor_edits_only_their_own_sites(tenant):
    entries = [
        create_edit_entry("sites", site_id, radiusM=50)
        for site_id in (tenant.site_id, tenant.other_site_id)
    ]

    assert push_entries(tenant.supervisor, entries) == ["applied", "forbidden"]


def test_supervisor_cannot_archive_a_site(tenant):
    entry = create_edit_entry("sites", tenant.site_id, archived=True)

    assert push_entries(tenant.supervisor, [entry]) == ["forbidden"]


def test_worker_cannot_edit_their_site(tenant):
    entry = create_edit_entry("sites", tenant.site_id, radiusM=1000)

    assert push_entries(tenant.worker, [entry]) == ["forbidden"]


def test_older_edit_loses_only_the_fields_edited_since(tenant, session):
    apply_entries(tenant.admin, [create_edit_entry("sites", tenant.site_id, name="Newer")])
    yesterday = datetime.now(UTC) - timedelta(days=1)
    entry = create_edit_entry("sites", tenant.site_id, yesterday, name="Older", radiusM=50)

    assert push_entries(tenant.supervisor, [entry]) == ["superseded"]
    site = session.get(Site, tenant.site_id)
    assert (site.name, site.radius_m) == ("Newer", 50)


def test_site_edit_is_audited(tenant, session):
    apply_entries(tenant.admin, [create_edit_entry("sites", tenant.site_id, radiusM=50)])

    event = session.scalars(select(AuditEvent).where(AuditEvent.doc_id == tenant.site_id)).one()
    assert (event.before, event.after) == ({"radiusM": 100}, {"radiusM": 50})


def test_region_with_a_site_cannot_be_deleted(tenant):
    region_id = push_region(tenant.admin)
    entries = [create_site_entry(regionId=region_id), create_entry("regions", None, region_id)]

    assert push_entries(tenant.admin, entries) == ["applied", "region_in_use"]


def test_region_is_deleted_after_its_site_leaves_in_the_same_batch(tenant, session):
    region_id = push_region(tenant.admin)
    apply_entries(tenant.admin, [create_edit_entry("sites", tenant.site_id, regionId=region_id)])
    entries = [
        create_edit_entry("sites", tenant.site_id, regionId=None),
        create_entry("regions", None, region_id),
    ]

    apply_entries(tenant.admin, entries)

    assert session.get(Region, region_id) is None


@pytest.mark.parametrize(("role", "expected"), [("supervisor", "forbidden"), ("admin", "applied")])
def test_only_an_admin_renames_a_region(tenant, role, expected):
    entry = create_edit_entry("regions", push_region(tenant.admin), name="South")

    assert push_entries(getattr(tenant, role), [entry]) == [expected]


def test_admin_renames_the_organisation(tenant, session):
    apply_entries(tenant.admin, [create_edit_entry("orgs", tenant.org_id, name="Quay Foods")])

    assert session.get(Org, tenant.org_id).name == "Quay Foods"


def test_supervisor_cannot_rename_the_organisation(tenant):
    entry = create_edit_entry("orgs", tenant.org_id, name="Quay Foods")

    assert push_entries(tenant.supervisor, [entry]) == ["forbidden"]
