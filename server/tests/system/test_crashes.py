"""Kills the API, the worker and PostgreSQL in turn, under load, on the PostgreSQL broker."""

import json
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass

import pytest
from websockets import ConnectionClosed

from tests.support.accounts import create_email_address, get_refusal, send_invite
from tests.support.exports import download_pack, list_packs, read_pdf, request_pack
from tests.support.notifications import assign_task
from tests.support.sync import pull_documents
from tests.support.tenants import Tenant, create_tenant
from tests.system.deployment import open_socket, receive_event
from tests.system.load import Load, download_file
from tests.system.processes import wait_until


@pytest.fixture(scope="module")
def api(deployment):
    deployment.start_celery("worker", "worker")
    deployment.start_celery("beat", "beat")
    return deployment.start_api()


@pytest.fixture(scope="module")
def client(api):
    api.wait_until_ready()
    return api.client


@contextmanager
def stall_pack(deployment, tenant):
    """Hold the worker inside the rendering of a pack, which reads the templates."""
    with deployment.lock_table("templates"):
        request_pack(tenant.admin).raise_for_status()
        wait_until(lambda: list_packs(tenant.admin)[0]["status"] == "running", "the pack runs")
        yield


@contextmanager
def stall_mail(deployment, tenant, recipient):
    """Hold the worker inside an SMTP transaction."""
    with deployment.inbox.stall():
        send_invite(tenant.admin, recipient).raise_for_status()
        wait_until(lambda: recipient in deployment.inbox.stalled_recipients, "the mail is sent")
        yield


@contextmanager
def stall_broker(deployment):
    """Hold the worker and beat inside a statement, where a lost connection is hardest on them."""
    with deployment.lock_table("kombu_message"):
        wait_until(
            lambda: deployment.count_blocked_statements("kombu_message") >= 2,
            "the worker and beat are blocked",
        )
        yield


def wait_for_new_poll(deployment):
    """Wait until beat has published another message and the worker has consumed it."""
    statement = "SELECT last_value FROM message_id_sequence"
    [last_id] = deployment.execute(statement)
    wait_until(lambda: deployment.execute(statement)[0] > last_id + 1, "beat publishes")
    deployment.wait_until_empty(f"kombu_message WHERE visible AND id <= {last_id + 1}")


def skip_retry_delays(deployment):
    """Stand for the passing of a pack's lease and of a mail's backoff, which are minutes long."""
    deployment.execute("UPDATE inspection_packs SET next_attempt_at = now() WHERE status='running'")
    deployment.execute("UPDATE pending_mail SET next_attempt_at = now()")


@dataclass
class Crash:
    tenant: Tenant
    load: Load
    mail_recipient: str


@pytest.fixture(scope="module", params=["api", "worker", "postgres"])
def crash(request, postgres, deployment, client):
    """Kill a process during pushes, uploads, a pack and a mail, and start only that one again."""
    process = postgres if request.param == "postgres" else deployment.processes[request.param]
    tenant = create_tenant(client)
    mail_recipient = create_email_address()
    with ExitStack() as stalls:
        stalls.enter_context(stall_pack(deployment, tenant))
        stalls.enter_context(stall_mail(deployment, tenant, mail_recipient))
        with Load(tenant) as load:
            load.wait_for_uploads(6)
            if process is postgres:
                stalls.enter_context(stall_broker(deployment))
            process.kill()
            process.start()
            stalls.close()
            load.wait_for_uploads(6)
    skip_retry_delays(deployment)
    return Crash(tenant, load, mail_recipient)


def test_acknowledged_writes_are_stored(crash):
    stored_ids = {task["id"] for task in pull_documents(crash.tenant.admin, "tasks")}

    assert stored_ids >= set(crash.load.acknowledged_task_ids)


def test_acknowledged_files_are_stored(crash):
    files = crash.load.acknowledged_files

    assert {media_id: download_file(crash.tenant.admin, media_id) for media_id in files} == files


def test_every_process_runs_again(deployment, crash):
    wait_for_new_poll(deployment)

    assert all(process.is_running() for process in deployment.processes.values())


def test_every_assignment_is_notified(deployment, crash):
    deployment.wait_until_empty("notifications WHERE delivered_at IS NULL")

    [notified_ids] = deployment.execute("SELECT array_agg(doc_id::text) FROM notifications")

    assert set(notified_ids) >= set(crash.load.acknowledged_task_ids)


def test_interrupted_mail_arrives_once(deployment, crash):
    deployment.wait_until_empty("pending_mail")

    assert deployment.inbox.recipients.count(crash.mail_recipient) == 1


def test_interrupted_pack_is_built(deployment, crash):
    deployment.wait_until_empty("inspection_packs WHERE status IN ('queued', 'running')")

    [pack] = list_packs(crash.tenant.admin)

    assert len(read_pdf(download_pack(crash.tenant.admin, pack["id"])).pages) == pack["pageCount"]


def test_new_socket_receives_a_notification(crash, tenant):
    with open_socket(tenant.worker) as socket:
        assign_task(tenant)

        assert receive_event(socket, "notification.created")["siteId"] == str(tenant.site_id)


def test_long_pack_does_not_delay_mail(deployment, tenant):
    recipient = create_email_address()

    with stall_pack(deployment, tenant):
        send_invite(tenant.admin, recipient).raise_for_status()
        deployment.wait_until_empty("pending_mail")

    assert recipient in deployment.inbox.recipients


def test_long_pack_and_slow_mail_do_not_delay_notifications(deployment, tenant):
    with (
        stall_pack(deployment, tenant),
        stall_mail(deployment, tenant, create_email_address()),
        open_socket(tenant.worker) as socket,
    ):
        assign_task(tenant)

        assert receive_event(socket, "notification.created")["siteId"] == str(tenant.site_id)


@pytest.fixture(scope="class")
def outage(postgres, api, client):
    """Yield a member, and the socket that they had open when PostgreSQL was killed."""
    member = create_tenant(client).worker
    with open_socket(member) as socket:
        postgres.kill()
        yield member, socket
    postgres.start()
    api.wait_until_ready()


class TestDatabaseOutage:
    def test_request_gets_503(self, outage):
        member, _socket = outage

        assert get_refusal(member.get("/sync/pull")) == (503, "service_unavailable")

    def test_api_is_not_ready(self, outage, client):
        assert get_refusal(client.get("/ready")) == (503, "service_unavailable")

    def test_api_is_healthy(self, outage, client):
        assert client.get("/health").status_code == 204

    def test_socket_is_told_to_try_again(self, outage):
        _member, socket = outage

        with pytest.raises(ConnectionClosed, match="1013"):
            receive_event(socket, "task.assigned")


@pytest.mark.parametrize("name", ["api", "worker", "beat"])
def test_every_log_line_is_json(deployment, client, name):
    lines = deployment.processes[name].read_log().splitlines()

    assert lines
    assert all(json.loads(line)["message"] for line in lines)


@pytest.mark.parametrize("parameter", ["token=", "orgId="])
def test_log_has_no_query_string(api, tenant, parameter):
    with open_socket(tenant.worker):
        request_id = tenant.worker.get("/sync/pull").headers["X-Request-ID"]
    wait_until(lambda: request_id in api.read_log(), "the request is logged")

    assert parameter not in api.read_log()
