import pytest

from tests.support.entries import (
    create_completion_moves,
    create_incident_entry,
    create_media_entry,
    get_past_time,
    push_task,
)
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import apply_entries, create_entry, pull_documents, push_entries


def store_response(member, **run_overrides):
    factory = RowFactory(member)
    run = factory.create_run(**run_overrides)
    return store_rows(member, [run, factory.create_response(run)])[1].id


def attach_photo(member, parent_collection, parent_id):
    entry = create_media_entry(parent_collection, parent_id)
    apply_entries(member, [entry])
    return entry["docId"]


@pytest.fixture
def response_id(tenant):
    return store_response(tenant.worker, status="in_progress", completed_at=None)


def test_photo_is_listed_on_its_response(tenant, response_id):
    media_id = attach_photo(tenant.worker, "responses", response_id)

    assert pull_documents(tenant.supervisor, "responses")[0]["mediaIds"] == [media_id]


def test_removed_photo_leaves_its_response(tenant, response_id):
    media_id = attach_photo(tenant.worker, "responses", response_id)

    apply_entries(tenant.worker, [create_entry("media", None, media_id)])

    assert pull_documents(tenant.supervisor, "responses")[0]["mediaIds"] == []


def test_photo_added_and_removed_in_one_batch_is_not_stored(tenant, response_id):
    entry = create_media_entry("responses", response_id)

    apply_entries(tenant.worker, [entry, create_entry("media", None, entry["docId"])])

    assert pull_documents(tenant.worker, "media") == []


def test_retry_of_a_rejected_photo_does_not_bring_it_back_after_its_removal(tenant):
    incident = create_incident_entry()
    photo = create_media_entry("incidents", incident["docId"])
    entries = [photo, create_entry("media", None, photo["docId"])]
    push_entries(tenant.worker, entries)

    apply_entries(tenant.worker, [incident, *entries])

    assert pull_documents(tenant.worker, "media") == []


def test_photo_on_a_colleagues_response_is_forbidden(tenant, response_id):
    entry = create_media_entry("responses", response_id)

    assert push_entries(tenant.colleague, [entry]) == ["forbidden"]


def test_photo_on_a_colleagues_incident_is_forbidden(tenant):
    incident = create_incident_entry()
    apply_entries(tenant.worker, [incident])

    entry = create_media_entry("incidents", incident["docId"])

    assert push_entries(tenant.colleague, [entry]) == ["forbidden"]


def test_removing_a_colleagues_photo_is_forbidden(tenant, response_id):
    removal = create_entry("media", None, attach_photo(tenant.worker, "responses", response_id))

    assert push_entries(tenant.colleague, [removal]) == ["forbidden"]


def test_signature_on_a_task_is_rejected(tenant):
    entry = create_media_entry("tasks", push_task(tenant.supervisor), kind="signature")

    assert push_entries(tenant.worker, [entry]) == ["invalid_entry"]


def test_sixth_photo_of_one_author_is_rejected(tenant, response_id):
    entries = [create_media_entry("responses", response_id) for _ in range(6)]

    assert push_entries(tenant.worker, entries) == ["applied"] * 5 + ["media_limit_reached"]


def test_photos_from_two_offline_devices_all_stay(tenant):
    task_id = push_task(tenant.supervisor)

    for member in (tenant.worker, tenant.colleague):
        apply_entries(member, [create_media_entry("tasks", task_id) for _ in range(4)])

    assert len(pull_documents(tenant.supervisor, "media")) == 8


def test_evidence_of_a_completed_run_cannot_be_removed(tenant):
    media_id = attach_photo(tenant.worker, "responses", store_response(tenant.worker))

    removal = create_entry("media", None, media_id)

    assert push_entries(tenant.worker, [removal]) == ["evidence_locked"]


def test_evidence_of_a_done_task_cannot_be_removed(tenant):
    task_id = push_task(tenant.supervisor)
    media_id = attach_photo(tenant.worker, "tasks", task_id)
    apply_entries(tenant.supervisor, create_completion_moves(task_id))

    removal = create_entry("media", None, media_id)

    assert push_entries(tenant.worker, [removal]) == ["evidence_locked"]


def test_removal_made_offline_before_the_completion_applies(tenant):
    media_id = attach_photo(tenant.worker, "responses", store_response(tenant.worker))

    removal = create_entry("media", None, media_id, createdAt=get_past_time(minutes=10))

    assert push_entries(tenant.worker, [removal]) == ["applied"]
