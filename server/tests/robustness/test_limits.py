"""Input past a limit is refused by a server under a memory cap, which then still answers."""

from dataclasses import replace

import pytest

from tests.robustness.api_process import run_api_process
from tests.robustness.oversized_files import create_xlsx
from tests.robustness.oversized_requests import OVERSIZED_REQUESTS, parse_refusal


@pytest.fixture(scope="module")
def http_client(settings, tmp_path_factory):
    with run_api_process(settings, tmp_path_factory.mktemp("api") / "output.log") as api_client:
        yield api_client


@pytest.fixture
def admin(http_client, tenant):
    """The admin as a client of the capped process, which must still serve them after the test."""
    member = replace(tenant.admin, client=http_client)
    yield member
    assert member.get("/me").status_code == 200


@pytest.mark.parametrize("oversized", OVERSIZED_REQUESTS, ids=lambda oversized: oversized.name)
def test_oversized_request_is_refused(oversized, admin):
    response = admin.client.send(oversized.build(admin))

    assert parse_refusal(response) == oversized.expected_refusal
    # The import reports any exception of the parser as an unreadable file.
    assert "MemoryError" not in response.text


def test_workbook_within_the_limits_is_read(admin):
    content = create_xlsx('<row><c t="s"><v>0</v></c></row>', shared_text="Label")

    response = admin.post("/imports/workbook", files={"file": ("items", content)})

    assert response.json()["sheets"][0]["rows"] == [{"number": 1, "cells": ["Label"]}]
