"""Tests of real processes. One PostgreSQL cluster serves them, with a database per deployment."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from tests.support.database import migrate_database
from tests.system.deployment import Deployment
from tests.system.postgres import PostgresCluster


@pytest.fixture(scope="session")
def postgres():
    # Only the current user can enter pytest's temporary directory, and the cluster's may differ.
    with TemporaryDirectory(prefix="shiftproof-postgres-") as directory:
        cluster = PostgresCluster(Path(directory))
        cluster.initialize()
        try:
            cluster.start()
            yield cluster
        finally:
            cluster.stop()


@pytest.fixture(scope="module")
def deployment(postgres, tmp_path_factory):
    with Deployment(postgres, tmp_path_factory.mktemp("deployment")) as migrated_deployment:
        migrate_database(migrated_deployment.settings.database_url)
        yield migrated_deployment
