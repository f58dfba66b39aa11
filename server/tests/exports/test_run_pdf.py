from dataclasses import replace
from datetime import UTC, datetime, timedelta
from hashlib import sha256
from io import BytesIO
from uuid import UUID, uuid4

import pytest
from PIL import Image

from shiftproof.domain.enums import Role
from shiftproof.domain.ids import derive_corrective_task_id
from shiftproof.exports import evidence
from shiftproof.models.media import Media
from shiftproof.models.runs import Run
from shiftproof.services.media_files import get_media_path
from tests.support.entries import create_completion_moves
from tests.support.exports import attach_photo, read_pdf, read_text, request_run_pdf
from tests.support.media import encode_image
from tests.support.sync import apply_entries, create_entry
from tests.support.tenants import SITE_LAT, SITE_LNG, create_member

LOCATION_FIX = {"lat": SITE_LAT + 0.00012, "lng": SITE_LNG, "accuracyM": 10, "mocked": False}


def export_text(run, *entries):
    apply_entries(run.member, [run.create_start(), *entries])
    return read_text(request_run_pdf(run.member, run))


@pytest.fixture
def response_id(run):
    apply_entries(run.member, [run.create_start(), run.create_answer(0, 3)])
    return run.get_response_id(0)


def test_answer_is_printed_as_one_row(run):
    expected = "Dairy fridge 9.5 °C Fail Test Worker Limits: 0 to 5 °C 2 Mar 2026, 12:00 GMT"

    assert expected in export_text(run, run.create_answer(0, 9.5))


def test_colleagues_answers_are_all_printed(tenant, run):
    colleague_run = replace(run, member=tenant.colleague)
    apply_entries(tenant.colleague, [run.create_start(), colleague_run.create_answer(0, 9.5)])

    text = export_text(run, run.create_answer(0, 3))

    assert "9.5 °C Fail Test Colleague" in text
    assert "3 °C Pass Test Worker" in text


def test_changed_answer_shows_its_earlier_value(run):
    text = export_text(run, run.create_answer(0, 9.5), run.create_answer(0, 3))

    assert "Was: 9.5 °C (Fail)" in text


def test_late_sync_is_marked(run):
    assert "days later" in export_text(run, run.create_answer(0, 3))


def test_prompt_sync_is_not_marked(run):
    run = replace(run, instant=datetime.now(UTC))

    assert "Synced" not in export_text(run, run.create_answer(0, 3))


def test_abandoned_run_shows_its_reason(run):
    text = export_text(run, run.create_abandonment())

    assert "Abandoned 2 Mar 2026, 12:00 GMT by Test Worker Power cut" in text


def test_resumed_run_keeps_its_abandonment(run):
    assert "Power cut" in export_text(run, run.create_abandonment(), run.create_start())


def test_photo_is_printed(run, response_id):
    attach_photo(run.member, "responses", response_id, encode_image())

    assert len(read_pdf(request_run_pdf(run.member, run)).pages[0].images) == 1


def test_photo_has_its_digest(run, response_id):
    attach_photo(run.member, "responses", response_id, encode_image())

    assert sha256(encode_image()).hexdigest() in export_text(run).replace(" ", "")


def test_pending_photo_is_marked(run, response_id):
    attach_photo(run.member, "responses", response_id)

    assert "Not uploaded from the phone yet" in export_text(run)


def test_photo_removal_that_arrives_after_completion_is_marked(run, response_id):
    media_id = attach_photo(run.member, "responses", response_id)
    removal = create_entry("media", None, media_id, op="delete")
    completion = run.create_completion(completedAt=datetime.now(UTC) + timedelta(minutes=1))

    assert "Image removed" in export_text(run, completion, removal)


def test_altered_photo_file_is_marked(session, settings, run, response_id):
    media_id = attach_photo(run.member, "responses", response_id, encode_image())
    get_media_path(settings, session.get(Media, UUID(media_id))).write_bytes(b"altered")

    assert "does not match" in export_text(run)


def test_missing_photo_file_is_marked(session, settings, run, response_id):
    media_id = attach_photo(run.member, "responses", response_id, encode_image())
    get_media_path(settings, session.get(Media, UUID(media_id))).unlink()

    assert "No longer on the server" in export_text(run)


def test_failure_shows_its_open_task(run):
    text = export_text(run, run.create_answer(0, 9.5), run.create_completion())

    assert "Not fixed: open" in text


@pytest.fixture
def fixed_run(tenant, run, items):
    apply_entries(run.member, run.create_completed_run(9.5))
    task_id = derive_corrective_task_id(run.run_id, UUID(items[0]["id"]))
    attach_photo(tenant.supervisor, "tasks", task_id, encode_image())
    apply_entries(tenant.supervisor, create_completion_moves(task_id))
    return run


def test_failure_shows_its_fix(fixed_run):
    assert "Corrective task Fixed" in export_text(fixed_run)


def test_fix_shows_its_photo(fixed_run):
    assert "Photo by Test Supervisor" in export_text(fixed_run)


@pytest.mark.parametrize(
    ("reader_name", "expected"), [("worker", True), ("supervisor", True), ("colleague", False)]
)
def test_coordinates_are_printed_for_their_owner_and_managers(tenant, run, reader_name, expected):
    apply_entries(run.member, [run.create_start(locationFix=LOCATION_FIX)])

    text = read_text(request_run_pdf(getattr(tenant, reader_name), run))

    assert ("51.50012" in text) is expected


@pytest.mark.parametrize(
    "note",
    ["**bold** <b>x</b> [a](b) {nb} (\\) %s", "Ελένη", "Дмитрий", "Nguyễn", "王芳", "김민준"],
)
def test_note_is_printed_literally(run, note):
    assert note in export_text(run, run.create_answer(0, 3, note=note))


@pytest.mark.parametrize("note", ["محمد", "נועה", "प्रिया", "সুমন", "முருகன்", "రాము", "สมชาย", "សុខា"])
def test_shaped_script_is_covered_by_a_font(run, note):
    assert "[U+" not in export_text(run, run.create_answer(0, 3, note=note))


def test_fonts_of_shaped_and_unshaped_text_have_different_names(run):
    apply_entries(run.member, [run.create_start(), run.create_answer(0, 3, note="محمد")])

    fonts = read_pdf(request_run_pdf(run.member, run)).pages[0]["/Resources"]["/Font"]

    assert len({font["/BaseFont"] for font in fonts.values()}) == len(fonts) == 3


def test_uncovered_character_is_printed_as_its_code_point(run):
    assert "Ice [U+1F9CA]" in export_text(run, run.create_answer(0, 3, note="Ice 🧊\x07\ufe0f"))


def test_note_longer_than_a_page_is_printed_in_full(run):
    text = export_text(run, run.create_answer(0, 3, note="drip\n" * 300))

    assert text.count("drip") == 300


def test_other_organisation_is_forbidden(other_tenant, run, response_id):
    assert request_run_pdf(other_tenant.admin, run).status_code == 403


def test_other_site_is_forbidden(client, tenant, run, response_id):
    outsider = create_member(client, tenant.org_id, [tenant.other_site_id], Role.SUPERVISOR)

    assert request_run_pdf(outsider, run).status_code == 403


def test_unknown_run_is_not_found(tenant):
    assert tenant.worker.get(f"/runs/{uuid4()}/pdf").status_code == 404


def test_photos_share_the_budget_of_a_document(run, response_id, monkeypatch):
    monkeypatch.setattr(evidence, "PHOTO_BUDGET_BYTES", 60_000)
    for _ in range(2):
        photo = BytesIO()
        Image.effect_noise((800, 600), 60).save(photo, "JPEG")
        attach_photo(run.member, "responses", response_id, photo.getvalue())

    pages = read_pdf(request_run_pdf(run.member, run)).pages

    images = [image for page in pages for image in page["/Resources"].get("/XObject", {}).values()]
    assert [len(image.get_object().get_data()) <= 30_000 for image in images] == [True, True]


def test_cleared_location_is_not_described_as_hidden_from_a_supervisor(tenant, run, session):
    apply_entries(run.member, [run.create_start()])
    session.get(Run, run.run_id).located_by = run.member.user_id
    session.commit()

    text = read_text(request_run_pdf(tenant.supervisor, run))

    assert "Location Deleted with a former member's data" in text
