"""Upgrades one database through every revision, with rows in all of its tables at each."""

from contextlib import contextmanager
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime
from uuid import UUID, uuid4

import pytest
from alembic import command
from alembic.script import ScriptDirectory
from fastapi.testclient import TestClient
from sqlalchemy import MetaData, NullPool, create_engine, select

from shiftproof.domain.enums import Collection
from shiftproof.main import create_app
from tests.support.database import create_alembic_config, create_temporary_database
from tests.support.rows import RowFactory, store_rows
from tests.support.sync import apply_entries, create_entry, pull_documents
from tests.support.tenants import MemberClient, create_tenant

PLACEHOLDERS = {
    UUID: uuid4(),
    str: "text",
    bytes: b"bytes",
    int: 1,
    bool: True,
    datetime: datetime.now(UTC),
    date: datetime.now(UTC).date(),
    list: [],
    dict: {},
}


@dataclass
class Upgrade:
    source_admin: MemberClient
    upgraded_admin: MemberClient
    # By table name, with the columns of the revision that created the table.
    inserted_rows: dict[str, list[dict]]
    upgraded_rows: dict[str, list[dict]]


@contextmanager
def open_client(settings, database_url):
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    with TestClient(app) as client:
        yield client


@contextmanager
def open_tables(database_url):
    """Yield a transaction, and the tables as the database defines them, parents first."""
    with create_engine(database_url, poolclass=NullPool).begin() as connection:
        metadata = MetaData()
        metadata.reflect(connection)
        tables = [table for table in metadata.sorted_tables if table.name != "alembic_version"]
        yield connection, tables


def read_rows(database_url):
    with open_tables(database_url) as (connection, tables):
        return {
            table.name: [dict(row) for row in connection.execute(select(table)).mappings()]
            for table in tables
        }


def store_every_collection(client):
    admin = create_tenant(client).admin
    store_rows(admin, RowFactory(admin).create_site_history())
    fields = {"action": "create", "name": "North", "updatedAt": datetime.now(UTC)}
    team = create_entry("teams", fields | {"memberIds": [admin.user_id]})
    apply_entries(admin, [create_entry("regions", fields), team])
    return admin


def create_placeholder(connection, column):
    for foreign_key in column.foreign_keys:
        return connection.scalar(select(foreign_key.column).limit(1))
    return PLACEHOLDERS[column.type.python_type]


def fill_new_tables(database_url, source_rows, inserted_rows):
    """Copy each new table's rows from the source, or give it one row of placeholders."""
    with open_tables(database_url) as (connection, tables):
        for table in tables:
            if table.name in inserted_rows:
                continue
            rows = [
                {name: row[name] for name in row.keys() & table.columns.keys()}
                for row in source_rows[table.name]
            ] or [{column.name: create_placeholder(connection, column) for column in table.columns}]
            connection.execute(table.insert(), rows)
            inserted_rows[table.name] = rows


def list_revisions(config):
    return [script.revision for script in ScriptDirectory.from_config(config).walk_revisions()][
        ::-1
    ]


@pytest.fixture(scope="module")
def upgrade(settings):
    with (
        create_temporary_database() as source_url,
        create_temporary_database("base") as database_url,
        open_client(settings, source_url) as source_client,
    ):
        admin = store_every_collection(source_client)
        source_rows = read_rows(source_url)
        config = create_alembic_config(database_url)
        inserted_rows = {}
        for revision in list_revisions(config):
            command.upgrade(config, revision)
            fill_new_tables(database_url, source_rows, inserted_rows)
        with open_client(settings, database_url) as client:
            upgraded_admin = replace(admin, client=client)
            yield Upgrade(admin, upgraded_admin, inserted_rows, read_rows(database_url))


def test_upgrade_keeps_every_row(upgrade):
    for table_name, rows in upgrade.inserted_rows.items():
        upgraded_rows = [
            {name: row[name] for name in rows[0]} for row in upgrade.upgraded_rows[table_name]
        ]
        assert len(upgraded_rows) == len(rows), table_name
        assert all(row in upgraded_rows for row in rows), table_name


@pytest.mark.parametrize("collection", Collection)
def test_upgraded_documents_can_be_pulled(upgrade, collection):
    documents = pull_documents(upgrade.upgraded_admin, collection)

    assert documents
    assert documents == pull_documents(upgrade.source_admin, collection)
