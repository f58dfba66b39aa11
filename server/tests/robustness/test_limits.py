"""Input past a limit is refused by a server under a memory cap, which then still answers."""

import json
from dataclasses import replace
from uuid import uuid4

import pytest

from shiftproof.routers.body_limit import MAX_BODY_BYTES
from shiftproof.schemas.sync import MAX_PUSH_ENTRY_COUNT
from shiftproof.schemas.templates import MAX_ITEM_COUNT
from tests.robustness import oversized_files
from tests.robustness.api_process import run_api_process
from tests.robustness.oversized_files import create_image, create_xlsx
from tests.support.accounts import get_refusal
from tests.support.entries import create_task_entry, create_team_entry, push_task
from tests.support.exports import attach_photo
from tests.support.sync import push_entries, send_push
from tests.support.templates import create_item, create_version_entry

JSON_HEADERS = {"Content-Type": "application/json"}
TOO_LARGE = (413, "payload_too_large")
INVALID_REQUEST = (422, "invalid_request")
INVALID_IMAGE = (422, "invalid_media_file")
IMPORT_TOO_LARGE = (413, "import_too_large")
IMPORT_UNREADABLE = (422, "import_unreadable")

BODIES = {
    "over the limit": (lambda: b" " * (MAX_BODY_BYTES + 1), TOO_LARGE),
    "chunked, over the limit": (lambda: (b" " * 2**20 for _ in range(32)), TOO_LARGE),
    "deeply nested": (lambda: b"[" * 1_000_000, (400, "invalid_request")),
    "millions of objects": (lambda: b"[" + b"{}," * 2_700_000 + b"{}]", INVALID_REQUEST),
    "number of a million digits": (lambda: b"1" * 1_000_000, (400, "invalid_request")),
    "long email address": (lambda: json.dumps({"email": "a" * 8_000_000}), INVALID_REQUEST),
    "lone surrogate": (
        lambda: json.dumps({"email": "a@example.com", "password": "\ud83d"}),
        INVALID_REQUEST,
    ),
}
ENTRIES = {
    "long title": lambda: create_task_entry(title="a" * 8_000_000),
    "too many ids": lambda: create_team_entry([uuid4() for _ in range(1001)]),
    "millions of invalid ids": lambda: create_team_entry([0] * 3_000_000),
    "too many items": lambda: create_version_entry(uuid4(), [create_item()] * (MAX_ITEM_COUNT + 1)),
    "millions of invalid items": lambda: create_version_entry(uuid4(), [{}] * 2_000_000),
}
IMAGES = {
    "over 1 MB": (lambda: bytes(2**20 + 1), TOO_LARGE),
    "PNG of 80 megapixels": (lambda: create_image("PNG", 9000), INVALID_IMAGE),
    "PNG of 4 exapixels": (lambda: create_image("PNG", 2**31 - 1), INVALID_IMAGE),
    "JPEG of 4 gigapixels": (lambda: create_image("JPEG", 65_000), INVALID_IMAGE),
}
SPREADSHEETS = {
    "over 1 MB": (lambda: b"a" * 1_000_001, IMPORT_TOO_LARGE),
    "too many rows": (lambda: b"a\n" * 1001, IMPORT_TOO_LARGE),
    "too many columns": (lambda: b"a," * 400_000, IMPORT_TOO_LARGE),
    "over 10 MB unzipped": (lambda: create_xlsx(" " * 10_000_000), IMPORT_TOO_LARGE),
    "repeated string": (oversized_files.create_repeated_string_xlsx, IMPORT_TOO_LARGE),
    "wide blank rows": (oversized_files.create_wide_blank_xlsx, IMPORT_TOO_LARGE),
    "XML entity": (oversized_files.create_entity_xlsx, IMPORT_UNREADABLE),
    "understated size": (oversized_files.create_understated_zip, IMPORT_UNREADABLE),
    "bzip2": (oversized_files.create_bzip2_xlsx, IMPORT_UNREADABLE),
}


@pytest.fixture(scope="module")
def http_client(settings, tmp_path_factory):
    with run_api_process(settings, tmp_path_factory.mktemp("api") / "output.log") as api_client:
        yield api_client


@pytest.fixture(autouse=True)
def admin(http_client, tenant):
    """The admin as a client of the capped process, which must still serve them after the test."""
    member = replace(tenant.admin, client=http_client)
    yield member
    assert member.get("/me").status_code == 200


@pytest.mark.parametrize("name", BODIES)
def test_oversized_body_is_refused(name, http_client):
    create_body, expected_refusal = BODIES[name]

    response = http_client.post("/auth/login", content=create_body(), headers=JSON_HEADERS)

    assert get_refusal(response) == expected_refusal


def test_oversized_batch_is_refused(admin):
    entries = [create_task_entry()] * (MAX_PUSH_ENTRY_COUNT + 1)

    assert get_refusal(send_push(admin, entries)) == INVALID_REQUEST


@pytest.mark.parametrize("name", ENTRIES)
def test_oversized_entry_is_rejected(name, admin):
    assert push_entries(admin, [ENTRIES[name]()]) == ["invalid_entry"]


@pytest.mark.parametrize("name", IMAGES)
def test_oversized_image_is_refused(name, admin):
    create_content, expected_refusal = IMAGES[name]
    fields = {"id": attach_photo(admin, "tasks", push_task(admin)), "orgId": str(admin.org_id)}

    response = admin.post("/media", data=fields, files={"file": ("photo", create_content())})

    assert get_refusal(response) == expected_refusal


@pytest.mark.parametrize("name", SPREADSHEETS)
def test_oversized_spreadsheet_is_refused(name, admin):
    create_content, expected_refusal = SPREADSHEETS[name]

    response = admin.post("/imports/workbook", files={"file": ("items", create_content())})

    assert get_refusal(response) == expected_refusal
    # The import reports any exception of the parser as an unreadable file.
    assert "MemoryError" not in response.text


def test_workbook_within_the_limits_is_read(admin):
    content = create_xlsx('<row><c t="s"><v>0</v></c></row>', shared_text="Label")

    response = admin.post("/imports/workbook", files={"file": ("items", content)})

    assert response.json()["sheets"][0]["rows"] == [{"number": 1, "cells": ["Label"]}]
