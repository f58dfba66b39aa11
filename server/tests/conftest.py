"""Fixtures: a migrated database per test process, and an API on it.

Tests isolate themselves by creating their own organisations, so no table is emptied between them.
"""

import os
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import NullPool, create_engine, make_url, text

from shiftproof.main import create_app
from shiftproof.settings import DatabaseSettings, Settings
from tests.support.tenants import create_tenant


@pytest.fixture(scope="session")
def database_url():
    server_url = make_url(DatabaseSettings(database_url=os.environ["DATABASE_URL"]).database_url)
    database_name = f"shiftproof_test_{uuid4().hex}"
    test_url = server_url.set(database=database_name).render_as_string(hide_password=False)
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    try:
        config = Config(Path(__file__).parent.parent / "alembic.ini")
        config.attributes["database_url"] = test_url
        command.upgrade(config, "head")
        yield test_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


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
