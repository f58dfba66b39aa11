"""A request past each limit of the API, for the tests and for the benchmark."""

import json
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from shiftproof.routers.body_limit import MAX_BODY_BYTES
from shiftproof.schemas.sync import MAX_PUSH_ENTRY_COUNT
from shiftproof.schemas.templates import MAX_ITEM_COUNT
from tests.robustness import oversized_files
from tests.robustness.oversized_files import create_image, create_xlsx
from tests.support.entries import create_task_entry, create_team_entry, push_task
from tests.support.exports import attach_photo
from tests.support.sync import ORG_STREAM_COLLECTIONS
from tests.support.templates import create_item, create_version_entry

TOO_LARGE = (413, "payload_too_large")
MALFORMED_JSON = (400, "invalid_request")
INVALID_REQUEST = (422, "invalid_request")
# A push succeeds, and rejects the entry in its results.
INVALID_ENTRY = (200, "invalid_entry")
INVALID_IMAGE = (422, "invalid_media_file")
IMPORT_TOO_LARGE = (413, "import_too_large")
IMPORT_UNREADABLE = (422, "import_unreadable")


@dataclass(frozen=True)
class OversizedRequest:
    name: str
    build_request: Callable
    create_content: Callable
    expected_refusal: tuple[int, str]

    def build(self, admin):
        """Return the request, encoded for `admin.client.send`."""
        return self.build_request(admin, self.create_content())


def parse_refusal(response):
    """Return the status, and the error code of the response or of a push's only entry."""
    body = response.json()
    error = body["results"][0]["error"] if response.is_success else body
    return response.status_code, error["code"]


def build_post(admin, path, **options):
    headers = {"Authorization": f"Bearer {admin.access_token}"}
    params = {"orgId": str(admin.org_id)}
    return admin.client.build_request("POST", path, headers=headers, params=params, **options)


def build_login(admin, content):
    headers = {"Content-Type": "application/json"}
    return admin.client.build_request("POST", "/auth/login", headers=headers, content=content)


def build_push(admin, entries):
    body = {
        "userId": str(admin.user_id),
        "orgId": str(admin.org_id),
        "siteId": None
        if entries[0]["collection"] in ORG_STREAM_COLLECTIONS
        else str(admin.site_id),
        "deviceTime": datetime.now(UTC).isoformat(),
        "entries": entries,
    }
    return build_post(admin, "/sync/push", json=body)


def build_entry_push(admin, entry):
    return build_push(admin, [entry])


def build_upload(admin, content):
    fields = {"id": attach_photo(admin, "tasks", push_task(admin)), "orgId": str(admin.org_id)}
    return build_post(admin, "/media", data=fields, files={"file": ("photo", content)})


def build_import(admin, content):
    return build_post(admin, "/imports/workbook", files={"file": ("items", content)})


BODIES = {
    "over the limit": (lambda: b" " * (MAX_BODY_BYTES + 1), TOO_LARGE),
    "chunked, over the limit": (lambda: (b" " * 2**20 for _ in range(32)), TOO_LARGE),
    "deeply nested": (lambda: b"[" * 1_000_000, MALFORMED_JSON),
    "millions of objects": (lambda: b"[" + b"{}," * 2_700_000 + b"{}]", INVALID_REQUEST),
    "number of a million digits": (lambda: b"1" * 1_000_000, MALFORMED_JSON),
    "long email address": (
        lambda: json.dumps({"email": "a" * 8_000_000 + "@example.com", "password": "a"}),
        INVALID_REQUEST,
    ),
    "lone surrogate": (
        lambda: json.dumps({"email": "a@example.com", "password": "\ud83d"}),
        INVALID_REQUEST,
    ),
}
BATCHES = {
    "too many entries": (
        lambda: [create_task_entry()] * (MAX_PUSH_ENTRY_COUNT + 1),
        INVALID_REQUEST,
    ),
}
ENTRIES = {
    "long title": (lambda: create_task_entry(title="a" * 8_000_000), INVALID_ENTRY),
    "too many ids": (lambda: create_team_entry([uuid4() for _ in range(1001)]), INVALID_ENTRY),
    "millions of invalid ids": (lambda: create_team_entry([0] * 3_000_000), INVALID_ENTRY),
    "too many items": (
        lambda: create_version_entry(uuid4(), [create_item()] * (MAX_ITEM_COUNT + 1)),
        INVALID_ENTRY,
    ),
    "millions of invalid items": (
        lambda: create_version_entry(uuid4(), [{}] * 2_000_000),
        INVALID_ENTRY,
    ),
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
    "half a million rows": (lambda: b"a\n" * 500_000, IMPORT_TOO_LARGE),
    "too many columns": (lambda: b"a," * 400_000, IMPORT_TOO_LARGE),
    "over 10 MB unzipped": (lambda: create_xlsx(" " * 10_000_000), IMPORT_TOO_LARGE),
    "repeated string": (oversized_files.create_repeated_string_xlsx, IMPORT_TOO_LARGE),
    "wide blank rows": (oversized_files.create_wide_blank_xlsx, IMPORT_TOO_LARGE),
    "XML entity": (oversized_files.create_entity_xlsx, IMPORT_UNREADABLE),
    "understated size": (oversized_files.create_understated_zip, IMPORT_UNREADABLE),
    "bzip2": (oversized_files.create_bzip2_xlsx, IMPORT_UNREADABLE),
}

OVERSIZED_REQUESTS = [
    OversizedRequest(f"{kind}: {name}", build_request, create_content, expected_refusal)
    for kind, build_request, contents in [
        ("body", build_login, BODIES),
        ("batch", build_push, BATCHES),
        ("entry", build_entry_push, ENTRIES),
        ("image", build_upload, IMAGES),
        ("spreadsheet", build_import, SPREADSHEETS),
    ]
    for name, (create_content, expected_refusal) in contents.items()
]
