"""Two APIs and two workers on a Redis broker, with one database and one media directory."""

import json
import shutil
from contextlib import suppress
from dataclasses import replace

import pytest
import redis
from celery import Celery

from tests.support.accounts import create_email_address, send_invite, sign_in
from tests.support.exports import attach_photo
from tests.support.loopback import LOOPBACK_ADDRESS, find_free_port
from tests.support.notifications import assign_task
from tests.system.deployment import open_socket, receive_event
from tests.system.load import download_file, encode_random_photo
from tests.system.processes import TIMEOUT_SECONDS, Process, wait_until

MESSAGE_COUNT = 20


@pytest.fixture(scope="module")
def broker(deployment):
    assert shutil.which("redis-server"), "redis-server was not found: install Redis"
    port = find_free_port()
    command = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", port, "--save", ""]
    server = Process(command, deployment.directory / "redis.log", cwd=deployment.directory)
    deployment.start_process(server)

    def is_answering():
        with suppress(redis.ConnectionError), redis.Redis(LOOPBACK_ADDRESS, port) as connection:
            return connection.ping()
        return False

    server.wait_until(is_answering, "Redis answers")
    deployment.environment["CELERY_BROKER_URL"] = f"redis://{LOOPBACK_ADDRESS}:{port}/0"
    return server


@pytest.fixture(scope="module")
def apis(deployment, broker):
    workers = [
        deployment.start_celery(name, "worker", "--hostname", name)
        for name in ("first_worker", "second_worker")
    ]
    deployment.start_celery("beat", "beat")
    apis = [deployment.start_api(name) for name in ("first_api", "second_api")]
    for api in apis:
        api.wait_until_ready()
    for worker in workers:
        worker.wait_until(lambda worker=worker: " ready." in worker.read_log(), "a worker is ready")
    return apis


@pytest.fixture(scope="module")
def client(apis):
    """The tenant's members use the first API."""
    return apis[0].client


@pytest.fixture
def remote_worker(apis, tenant):
    """The tenant's worker, on the second API."""
    return replace(tenant.worker, client=apis[1].client)


def test_write_on_one_api_reaches_a_socket_on_the_other(tenant, remote_worker):
    with open_socket(remote_worker) as socket:
        task_id = assign_task(tenant)

        assert receive_event(socket, "task.assigned")["docId"] == task_id


def test_file_uploaded_to_one_api_downloads_from_the_other(tenant, remote_worker):
    content = encode_random_photo()

    media_id = attach_photo(tenant.supervisor, "tasks", assign_task(tenant), content)

    assert download_file(remote_worker, media_id) == content


def test_each_mail_is_sent_once(deployment, tenant):
    recipients = [create_email_address() for _ in range(MESSAGE_COUNT)]

    send_invite(tenant.admin, emails=recipients).raise_for_status()
    deployment.wait_until_empty("pending_mail")

    assert [deployment.inbox.recipients.count(email) for email in recipients] == [1] * MESSAGE_COUNT


def test_other_worker_takes_the_next_mail_while_one_is_being_sent(deployment, tenant):
    recipients = [create_email_address(), create_email_address()]
    inbox = deployment.inbox
    celery = Celery(broker=deployment.environment["CELERY_BROKER_URL"], set_as_current=False)

    with celery, inbox.stall():
        send_invite(tenant.admin, emails=recipients).raise_for_status()
        # Redis alternates between the workers, so beat's polls for mail can all reach the same one.
        for _ in range(MESSAGE_COUNT):
            celery.send_task("send_pending_mail")
        wait_until(lambda: len(inbox.stalled_recipients) >= 2, "both workers are sending")

    assert sorted(inbox.stalled_recipients[:2]) == sorted(recipients)


def test_each_notification_is_sent_once(deployment, tenant, remote_worker):
    notification_ids = []
    with open_socket(remote_worker) as socket:
        for _ in range(MESSAGE_COUNT):
            assign_task(tenant)
        deployment.wait_until_empty("notifications WHERE delivered_at IS NULL")
        # Events arrive in commit order, so this task's event follows every delivery above.
        last_task_id = assign_task(tenant)
        while (event := json.loads(socket.recv(TIMEOUT_SECONDS)))["docId"] != last_task_id:
            if event["type"] == "notification.created":
                notification_ids.append(event["docId"])

    assert len(notification_ids) == len(set(notification_ids)) == MESSAGE_COUNT


def test_rate_limit_counts_the_attempts_on_both_apis(deployment, apis):
    email = create_email_address()
    limit = deployment.settings.rate_limit_failures_per_account

    responses = [sign_in(apis[index % 2].client, email) for index in range(limit + 2)]

    assert [response.status_code for response in responses] == [401] * limit + [429] * 2


def test_workers_use_no_broker_tables(deployment, apis):
    assert deployment.execute("SELECT to_regclass('kombu_message')") == (None,)
