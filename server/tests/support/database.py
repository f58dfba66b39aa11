"""A migrated database on the PostgreSQL server of `DATABASE_URL`, dropped after use."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, make_url, text

from shiftproof.settings import DatabaseSettings


def create_alembic_config(database_url):
    config = Config(Path(__file__).parents[2] / "alembic.ini")
    config.attributes["database_url"] = database_url
    return config


def migrate_database(database_url, revision="head"):
    command.upgrade(create_alembic_config(database_url), revision)


@contextmanager
def create_temporary_database(revision="head", *, synchronous_commit="on"):
    """With `synchronous_commit` "off", a commit does not wait for the disk."""
    server_url = make_url(DatabaseSettings(database_url=os.environ["DATABASE_URL"]).database_url)
    database_name = f"shiftproof_test_{uuid4().hex}"
    test_url = server_url.set(database=database_name).render_as_string(hide_password=False)
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(
            text(f"ALTER DATABASE {database_name} SET synchronous_commit = {synchronous_commit}")
        )
    try:
        migrate_database(test_url, revision)
        yield test_url
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))
