from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from psycopg.errors import AdminShutdown, ProgramLimitExceeded
from sqlalchemy import exc

from shiftproof.database import is_outage
from shiftproof.main import create_app

GET_MIGRATION_HEADS = "shiftproof.services.readiness.get_migration_heads"
UNAVAILABLE_BODY = {"code": "service_unavailable", "message": "service unavailable"}


def test_migrated_database_is_ready(client):
    assert client.get("/ready").status_code == 204


def test_database_behind_the_migration_head_is_not_ready(client):
    with patch(GET_MIGRATION_HEADS, return_value={"newer"}):
        response = client.get("/ready")

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_BODY)


def test_missing_database_is_not_ready(settings):
    database_url = f"{settings.database_url}_missing"
    client = TestClient(create_app(settings.model_copy(update={"database_url": database_url})))

    response = client.get("/ready")

    assert (response.status_code, response.json()) == (503, UNAVAILABLE_BODY)


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (AdminShutdown(), True),
        (exc.OperationalError("", None, AdminShutdown()), True),
        (exc.TimeoutError(), True),
        (exc.OperationalError("", None, ProgramLimitExceeded()), False),
        (ValueError(), False),
    ],
)
def test_outage_is_told_from_a_failed_statement(error, expected):
    assert is_outage(error) is expected
