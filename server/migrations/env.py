"""Runs migrations against `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from shiftproof.models.base import Base
from shiftproof.settings import DatabaseSettings


def include_name(name: str | None, kind: str, _parent_names: object) -> bool:
    """Exclude the tables of the Celery broker, which Kombu creates."""
    return not (kind == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=include_name
    )
    with context.begin_transaction():
        context.run_migrations()
