"""Requests PDF exports, and reads their text."""

from datetime import UTC, datetime
from io import BytesIO
from uuid import uuid4

from pypdf import PdfReader

from shiftproof.jobs.inspection_packs import build_queued_packs
from shiftproof.jobs.runner import run_job
from shiftproof.jobs.schedule import Job
from tests.support.entries import create_media_entry
from tests.support.media import upload_file
from tests.support.sync import apply_entries

NOON = datetime(2026, 3, 2, 12, tzinfo=UTC)
PACK_JOB = Job(build_queued_packs, interval_seconds=5)


def attach_photo(member, parent_collection, parent_id, content=None):
    """Return the media id. With no `content`, the file is not uploaded."""
    entry = create_media_entry(parent_collection, parent_id)
    apply_entries(member, [entry])
    if content:
        upload_file(member, entry["docId"], content).raise_for_status()
    return entry["docId"]


def read_pdf(response):
    return PdfReader(BytesIO(response.raise_for_status().content))


def read_text(response):
    """Return the text of every page, with each run of white space as one space."""
    text = " ".join(page.extract_text() for page in read_pdf(response).pages)
    # pypdf returns a U+0000 before each character of the CJK font, which has CFF outlines.
    return " ".join(text.replace("\x00", "").split())


def request_run_pdf(member, run):
    return member.get(f"/runs/{run.run_id}/pdf")


def request_pack(member, **overrides):
    body = {
        "id": str(uuid4()),
        "siteId": str(member.site_id),
        "fromDate": "2026-03-02",
        "toDate": "2026-03-04",
    }
    return member.post("/inspection-packs", json=body | overrides)


def run_pack_job(client):
    run_job(PACK_JOB, client.app.state.session_factory, client.app.state.settings)


def build_pack(member, **overrides):
    """Return the id of a pack that the job has processed."""
    pack_id = request_pack(member, **overrides).raise_for_status().json()["id"]
    run_pack_job(member.client)
    return pack_id


def download_pack(member, pack_id):
    return member.get(f"/inspection-packs/{pack_id}/pdf")


def list_packs(member):
    return member.get("/inspection-packs").raise_for_status().json()
