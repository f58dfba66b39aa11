"""Runs migrations against `DATABASE_URL`."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from shiftproof.models.base import Base
from shiftproof.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
