from uuid import uuid4

import pytest

from shiftproof.exports import limits
from tests.support.exports import (
    attach_photo,
    build_pack,
    download_pack,
    list_packs,
    request_pack,
)
from tests.support.sync import apply_entries


def test_repeated_request_queues_one_pack(tenant):
    pack_id = str(uuid4())

    request_pack(tenant.supervisor, id=pack_id)
    request_pack(tenant.supervisor, id=pack_id)

    assert [pack["status"] for pack in list_packs(tenant.supervisor)] == ["queued"]


def test_period_of_92_days_is_accepted(tenant):
    assert request_pack(tenant.admin, toDate="2026-06-01").status_code == 202


@pytest.mark.parametrize(
    "period",
    [
        {"toDate": "2026-06-02"},
        {"toDate": "2026-03-01"},
        {"fromDate": "2199-01-01", "toDate": "2199-01-02"},
    ],
    ids=["93 days", "reversed", "future"],
)
def test_invalid_period_is_refused(tenant, period):
    assert request_pack(tenant.admin, **period).json()["code"] == "invalid_pack_period"


def test_period_with_too_many_photos_is_refused(monkeypatch, tenant, run):
    monkeypatch.setattr(limits, "MAX_PHOTO_COUNT", 0)
    apply_entries(run.member, [run.create_start(), run.create_answer(0, 3)])
    attach_photo(run.member, "responses", run.get_response_id(0))

    assert request_pack(tenant.admin).json()["code"] == "export_too_large"


def test_fourth_unfinished_pack_is_refused(tenant):
    for _ in range(3):
        request_pack(tenant.admin)

    assert request_pack(tenant.admin).json()["code"] == "pack_queue_full"


def test_queued_pack_has_no_file(tenant):
    pack_id = request_pack(tenant.admin).json()["id"]

    assert download_pack(tenant.admin, pack_id).status_code == 404


def test_worker_cannot_request_a_pack(tenant):
    assert request_pack(tenant.worker).status_code == 403


def test_worker_cannot_list_packs(tenant):
    assert tenant.worker.get("/inspection-packs").status_code == 403


def test_worker_cannot_download_a_pack(tenant):
    assert download_pack(tenant.worker, build_pack(tenant.admin)).status_code == 403


def test_supervisor_cannot_request_another_sites_pack(tenant):
    assert request_pack(tenant.supervisor, siteId=str(tenant.other_site_id)).status_code == 403


def test_supervisor_cannot_download_another_sites_pack(tenant):
    pack_id = build_pack(tenant.admin, siteId=str(tenant.other_site_id))

    assert download_pack(tenant.supervisor, pack_id).status_code == 403


def test_supervisor_lists_only_their_sites_packs(tenant):
    pack_id = request_pack(tenant.admin).json()["id"]
    request_pack(tenant.admin, siteId=str(tenant.other_site_id))

    assert [pack["id"] for pack in list_packs(tenant.supervisor)] == [pack_id]


def test_other_organisation_cannot_request_a_pack(tenant, other_tenant):
    assert request_pack(other_tenant.admin, siteId=str(tenant.site_id)).status_code == 403


def test_other_organisation_cannot_download_a_pack(tenant, other_tenant):
    assert download_pack(other_tenant.admin, build_pack(tenant.admin)).status_code == 403


def test_other_organisation_cannot_reuse_a_pack_id(tenant, other_tenant):
    pack_id = request_pack(tenant.admin).json()["id"]

    assert request_pack(other_tenant.admin, id=pack_id).status_code == 403


def test_other_organisation_lists_no_pack(tenant, other_tenant):
    request_pack(tenant.admin)

    assert list_packs(other_tenant.admin) == []
