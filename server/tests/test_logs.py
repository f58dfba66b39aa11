import json
import logging
import re
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from pydantic import ValidationError

from shiftproof.jobs.runner import run_job
from shiftproof.jobs.schedule import Job
from shiftproof.logs import JsonFormatter
from shiftproof.settings import Settings

REQUEST_LOGGER_NAME = "shiftproof.routers.request_log"
SECRET = "correct horse"


@pytest.fixture
def read_lines(caplog):
    caplog.set_level(logging.INFO, REQUEST_LOGGER_NAME)
    with patch.object(caplog.handler, "formatter", JsonFormatter()):
        yield lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_well_formed_request_id_is_returned(client):
    response = client.get("/health", headers={"X-Request-ID": "proxy-request-1"})

    assert response.headers["X-Request-ID"] == "proxy-request-1"


@pytest.mark.parametrize("request_id", ["", "short", "a" * 65, 'quote"and space'])
def test_malformed_request_id_is_replaced(client, request_id):
    response = client.get("/health", headers={"X-Request-ID": request_id})

    assert re.fullmatch("[0-9a-f]{32}", response.headers["X-Request-ID"])


def test_request_is_logged_with_its_id_and_without_its_query(client, read_lines):
    response = client.get("/sync/pull?since=cursor")

    [line] = read_lines()
    expected = {"requestId": response.headers["X-Request-ID"], "path": "/sync/pull", "status": 401}
    assert line.items() >= expected.items()


def test_successful_probe_is_not_logged(client, read_lines):
    client.get("/health")

    assert read_lines() == []


def test_unexpected_failure_has_a_request_id(app):
    with patch("shiftproof.routers.health.is_database_migrated", side_effect=KeyError):
        response = TestClient(app, raise_server_exceptions=False).get("/ready")

    assert (response.status_code, len(response.headers["X-Request-ID"])) == (500, 32)


def fail_with_secret(_session, _settings):
    raise ValueError(SECRET)


def test_failed_job_is_logged_with_its_name_and_error_type(app, settings, read_lines):
    run_job(Job(fail_with_secret, 1), app.state.session_factory, settings)

    [line] = read_lines()
    assert (line["job"], line["errors"][0]["type"]) == ("fail_with_secret", "builtins.ValueError")


def test_error_message_is_not_logged(app, settings, read_lines):
    run_job(Job(fail_with_secret, 1), app.state.session_factory, settings)

    [line] = read_lines()
    assert SECRET not in json.dumps(line)


def test_invalid_setting_is_not_quoted(settings):
    with pytest.raises(ValidationError) as failure:
        Settings(**settings.model_dump() | {"jwt_secret": SECRET})

    assert SECRET not in str(failure.value)
