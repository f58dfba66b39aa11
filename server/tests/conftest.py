"""Fixtures: a migrated database per test process, and an API on it.

Tests isolate themselves by creating their own organisations, so no table is emptied between them.
"""

from uuid import uuid4

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from shiftproof.main import create_app
from shiftproof.settings import JobSettings, Settings
from tests.support.accounts import create_email_address
from tests.support.database import create_temporary_database
from tests.support.loopback import LOOPBACK_ADDRESS, find_free_port
from tests.support.mail import Inbox
from tests.support.tenants import create_tenant


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(synchronous_commit="off") as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        jwt_secret=uuid4().hex,
        media_directory=tmp_path_factory.mktemp("media"),
        bcrypt_rounds=4,
        public_url="https://shifts.example.com",
        # Every test client has the same address.
        rate_limit_per_address=1_000_000,
    )


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings)


@pytest.fixture(scope="session")
def client(app):
    """An anonymous HTTP client."""
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def session(app):
    with app.state.session_factory() as database_session:
        yield database_session


@pytest.fixture
def tenant(client):
    return create_tenant(client)


@pytest.fixture
def other_tenant(client):
    return create_tenant(client)


@pytest.fixture
def email():
    return create_email_address()


@pytest.fixture
def job_settings(settings):
    return JobSettings(
        **settings.model_dump(),
        celery_broker_url=None,
        mail_from="Shiftproof <shiftproof@example.com>",
        smtp_host=LOOPBACK_ADDRESS,
        smtp_port=find_free_port(),
        smtp_security="none",
    )


@pytest.fixture
def inbox(job_settings):
    handler = Inbox()
    controller = Controller(handler, hostname=LOOPBACK_ADDRESS, port=job_settings.smtp_port)
    controller.start()
    yield handler
    controller.stop()
