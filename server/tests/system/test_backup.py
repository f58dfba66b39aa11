"""Runs the backup and restore commands of docs/deployment.md, as they are written there."""

import re
from dataclasses import dataclass, replace

import pytest

from tests.support.entries import push_task
from tests.support.sync import pull_documents, pull_page
from tests.support.tenants import MemberClient, create_tenant
from tests.system.deployment import SERVER_DIRECTORY, Deployment
from tests.system.load import Load, download_file


def read_documented_script(heading):
    page = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    return re.search(rf"^## {heading}$.*?^```sh$(.*?)^```$", page, re.DOTALL | re.MULTILINE)[1]


@dataclass
class Restore:
    """`admin` uses the restored server. The rest was acknowledged before the backup began."""

    admin: MemberClient
    task_ids: set[str]
    files: dict[str, bytes]
    cursor: str


@pytest.fixture(scope="module")
def restore(postgres, deployment, tmp_path_factory):
    """Back up under load, and restore into an empty database and media directory."""
    backup_directory = str(tmp_path_factory.mktemp("backups") / "latest")
    deployment.environment["BACKUP_DIRECTORY"] = backup_directory
    api = deployment.start_api()
    api.wait_until_ready()
    tenant = create_tenant(api.client)
    with Load(tenant) as load:
        load.wait_for_uploads(6)
        task_ids, files = set(load.acknowledged_task_ids), dict(load.acknowledged_files)
        cursor = pull_page(tenant.admin)["cursor"]
        deployment.run_script(read_documented_script("Backup"))
    api.kill()

    with Deployment(postgres, tmp_path_factory.mktemp("restored")) as restored:
        restored.environment["BACKUP_DIRECTORY"] = backup_directory
        restored.environment["JWT_SECRET"] = deployment.environment["JWT_SECRET"]
        restored.run_script(read_documented_script("Restore"))
        restored_api = restored.start_api()
        restored_api.wait_until_ready()
        yield Restore(replace(tenant.admin, client=restored_api.client), task_ids, files, cursor)


def test_writes_are_restored(restore):
    assert {task["id"] for task in pull_documents(restore.admin, "tasks")} >= restore.task_ids


def test_files_are_restored(restore):
    files = {media_id: download_file(restore.admin, media_id) for media_id in restore.files}

    assert files == restore.files


def test_every_record_that_is_marked_uploaded_has_its_file(restore):
    records = pull_documents(restore.admin, "media")

    statuses = {
        restore.admin.get(f"/media/{record['id']}").status_code
        for record in records
        if record["uploadState"] == "uploaded"
    }

    assert statuses == {200}


def test_device_is_told_of_the_restore(restore):
    assert pull_page(restore.admin, since=restore.cursor)["reset"] == "epoch"


def test_restored_server_accepts_writes(restore):
    task_id = push_task(restore.admin)

    assert restore.admin.get(f"/tasks/{task_id}").status_code == 200
