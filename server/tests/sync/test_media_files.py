from dataclasses import replace
from hashlib import sha256
from uuid import uuid4

import pytest

from shiftproof.domain.enums import Role
from shiftproof.jobs.media_files import purge_removed_media_files
from tests.support.entries import create_media_entry, push_task
from tests.support.media import encode_image, upload_file
from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries
from tests.support.tenants import create_member


@pytest.fixture
def media_id(tenant):
    entry = create_media_entry("tasks", push_task(tenant.supervisor))
    apply_entries(tenant.worker, [entry])
    return entry["docId"]


@pytest.mark.parametrize(("image_format", "content_type"), [("JPEG", "jpeg"), ("PNG", "png")])
def test_uploaded_file_is_served_at_its_remote_url(
    client, tenant, media_id, image_format, content_type
):
    content = encode_image(image_format, (1600, 1200))
    remote_url = upload_file(tenant.worker, media_id, content).json()["remoteUrl"]

    response = client.get(
        remote_url, headers={"Authorization": f"Bearer {tenant.supervisor.access_token}"}
    )

    assert response.headers["content-type"] == f"image/{content_type}"
    assert response.content == content


def test_upload_records_its_state_and_digest(tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())

    [media] = pull_documents(tenant.supervisor, "media")

    assert media["uploadState"] == "uploaded"
    assert media["sha256"] == sha256(encode_image()).hexdigest()


def test_upload_leaves_one_file_under_its_author(settings, tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())

    directory = settings.media_directory / f"{tenant.org_id}/{tenant.worker.user_id}/photo"

    assert [path.name for path in directory.iterdir()] == [media_id]


def test_repeated_upload_changes_nothing(tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())
    expected = pull_documents(tenant.worker, "media")

    upload_file(tenant.worker, media_id, encode_image()).raise_for_status()

    assert pull_documents(tenant.worker, "media") == expected


def test_upload_of_other_content_is_refused(tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())

    assert upload_file(tenant.worker, media_id, encode_image("PNG")).status_code == 409


def test_stored_file_is_never_replaced(tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())

    upload_file(tenant.worker, media_id, encode_image("PNG"))

    assert tenant.worker.get(f"/media/{media_id}").content == encode_image()


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("GIF"), encode_image()[:-40], encode_image(size=(10, 1601))],
    ids=["empty", "text", "gif", "truncated", "oversized"],
)
def test_invalid_image_is_refused(tenant, media_id, content):
    assert upload_file(tenant.worker, media_id, content).json()["code"] == "invalid_media_file"


def test_file_over_one_megabyte_is_refused(tenant, media_id):
    content = encode_image() + bytes(1024 * 1024)

    assert upload_file(tenant.worker, media_id, content).status_code == 413


def test_upload_without_a_record_is_refused(tenant):
    assert upload_file(tenant.worker, str(uuid4()), encode_image()).status_code == 404


def test_only_the_author_uploads(tenant, media_id):
    assert upload_file(tenant.admin, media_id, encode_image()).status_code == 403


def test_pending_media_has_no_file(tenant, media_id):
    assert tenant.worker.get(f"/media/{media_id}").status_code == 404


def test_file_is_forbidden_outside_its_site(client, tenant, other_tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())
    outsiders = [
        other_tenant.admin,
        replace(other_tenant.admin, org_id=tenant.org_id),
        create_member(client, tenant.org_id, [tenant.other_site_id], Role.SUPERVISOR),
    ]

    assert {member.get(f"/media/{media_id}").status_code for member in outsiders} == {403}


def create_discard_entry(media_id):
    return create_entry("media", {"action": "discardUpload"}, media_id)


def test_discarded_upload_is_marked_failed(tenant, media_id):
    apply_entries(tenant.worker, [create_discard_entry(media_id)])

    assert pull_documents(tenant.supervisor, "media")[0]["uploadState"] == "failed"


def test_discard_does_not_affect_a_file_that_arrived(tenant, media_id):
    upload_file(tenant.worker, media_id, encode_image())

    push_entries(tenant.worker, [create_discard_entry(media_id)])

    assert pull_documents(tenant.supervisor, "media")[0]["uploadState"] == "uploaded"


def test_discarding_a_colleagues_upload_is_forbidden(tenant, media_id):
    assert push_entries(tenant.colleague, [create_discard_entry(media_id)]) == ["forbidden"]


def test_purge_deletes_only_the_file_of_a_removed_record(session, settings, tenant, media_id):
    removed = create_media_entry("tasks", push_task(tenant.supervisor))
    apply_entries(tenant.worker, [removed])
    upload_file(tenant.worker, media_id, encode_image())
    upload_file(tenant.worker, removed["docId"], encode_image())
    apply_entries(tenant.worker, [create_entry("media", None, removed["docId"])])

    purge_removed_media_files(session, settings)

    paths = (settings.media_directory / str(tenant.org_id)).glob("*/photo/*")
    assert [path.name for path in paths] == [media_id]
