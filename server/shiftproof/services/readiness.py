"""Compares the database's schema with this code's migrations."""

from functools import cache
from pathlib import Path

from alembic.script import ScriptDirectory
from sqlalchemy import text
from sqlalchemy.orm import Session, sessionmaker

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"


@cache
def get_migration_heads() -> frozenset[str]:
    return frozenset(ScriptDirectory(MIGRATIONS_DIRECTORY).get_heads())


def is_database_migrated(session_factory: sessionmaker[Session]) -> bool:
    with session_factory() as session:
        revisions = session.scalars(text("SELECT version_num FROM alembic_version"))
        return set(revisions) == get_migration_heads()
