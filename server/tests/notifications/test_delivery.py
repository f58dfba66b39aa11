import subprocess
import sys
from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
import time_machine
from sqlalchemy import select

from shiftproof.jobs.assignment_mail import mail_unseen_assignments
from shiftproof.jobs.notifications import deliver_batch, deliver_notifications, purge_notifications
from shiftproof.models.accounts import User
from shiftproof.models.mail import PendingMail
from shiftproof.models.notifications import Notification
from tests.support.entries import create_move, create_task_edit, push_task
from tests.support.notifications import (
    assign_task,
    change_preferences,
    list_notifications,
    send_receipts,
)
from tests.support.sockets import open_socket
from tests.support.sync import apply_entries

# Claims the pending rows, reports that, and then blocks before its commit.
BLOCKED_WORKER_SOURCE = """
import sys
from shiftproof.database import create_session_factory
from shiftproof.jobs.notifications import deliver_batch

class BlockingGateway:
    def send(self, messages):
        print("claimed", flush=True)
        sys.stdin.read()

deliver_batch(create_session_factory(sys.argv[1])(), BlockingGateway())
"""


@pytest.fixture(autouse=True)
def deliver_earlier_notifications(session, settings):
    deliver_notifications(session, settings)
    session.rollback()


def list_pushed_user_ids(session):
    gateway = Mock()
    deliver_batch(session, gateway)
    return [message.user_id for call in gateway.send.call_args_list for message in call.args[0]]


def receive_notification_id(socket):
    while (event := socket.receive_json())["type"] != "notification.created":
        pass
    return event["docId"]


def run_later(job, session, **delay):
    with time_machine.travel(datetime.now(UTC) + timedelta(**delay)):
        job(session, None)


def list_mail_bodies(session, member, minutes=11):
    run_later(mail_unseen_assignments, session, minutes=minutes)
    email = session.get(User, member.user_id).email
    return session.scalars(select(PendingMail.body).filter_by(recipient=email)).all()


def test_socket_receives_only_its_users_notification(session, settings, tenant):
    with open_socket(tenant.worker) as socket:
        push_task(tenant.supervisor, assigneeId=tenant.colleague.user_id)
        deliver_notifications(session, settings)
        assign_task(tenant)
        deliver_notifications(session, settings)

        assert receive_notification_id(socket) == list_notifications(tenant.worker)[0]["id"]


def test_notification_is_pushed_once(session, tenant):
    assign_task(tenant)

    assert list_pushed_user_ids(session) + list_pushed_user_ids(session) == [tenant.worker.user_id]


def test_muted_kind_is_not_pushed(session, tenant):
    change_preferences(tenant.worker, mute=["task_assigned"])
    assign_task(tenant)

    assert list_pushed_user_ids(session) == []


def test_killed_worker_loses_no_notification(session, settings, tenant):
    assign_task(tenant)
    command = [sys.executable, "-c", BLOCKED_WORKER_SOURCE, settings.database_url]
    with subprocess.Popen(command, stdin=subprocess.PIPE, stdout=subprocess.PIPE) as worker:
        assert worker.stdout.readline() == b"claimed\n"
        worker.kill()
    # This lock waits until PostgreSQL has rolled back the killed worker's transaction.
    session.execute(select(Notification.id).with_for_update())

    assert list_pushed_user_ids(session) == [tenant.worker.user_id]


@pytest.mark.parametrize("priority", ["high", "critical"])
def test_unseen_urgent_assignment_is_mailed_once(session, tenant, priority):
    assign_task(tenant, priority=priority, dueAt=datetime.now(UTC))
    run_later(mail_unseen_assignments, session, minutes=11)

    [body] = list_mail_bodies(session, tenant.worker)
    assert "Restock the chiller" in body


def test_assignment_is_not_mailed_before_ten_minutes(session, tenant):
    assign_task(tenant, priority="high")

    assert list_mail_bodies(session, tenant.worker, minutes=9) == []


def test_medium_assignment_is_not_mailed(session, tenant):
    assign_task(tenant, priority="medium")

    assert list_mail_bodies(session, tenant.worker) == []


def test_seen_assignment_is_not_mailed(session, tenant):
    assign_task(tenant, priority="high")
    send_receipts(tenant.worker, seen_ids=[list_notifications(tenant.worker)[0]["id"]])

    assert list_mail_bodies(session, tenant.worker) == []


def test_muted_assignment_is_not_mailed(session, tenant):
    change_preferences(tenant.worker, mute=["task_assigned"])
    assign_task(tenant, priority="high")

    assert list_mail_bodies(session, tenant.worker) == []


def test_started_task_is_not_mailed(session, tenant):
    task_id = assign_task(tenant, priority="high")
    apply_entries(tenant.worker, [create_move(task_id, "open", "in_progress")])

    assert list_mail_bodies(session, tenant.worker) == []


def test_withdrawn_assignment_is_not_mailed(session, tenant):
    task_id = assign_task(tenant, priority="high")
    apply_entries(tenant.supervisor, [create_task_edit(task_id, {"assigneeId": None})])

    assert list_mail_bodies(session, tenant.worker) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (31, 0)])
def test_purge_keeps_thirty_days(session, tenant, age_days, expected_count):
    assign_task(tenant)

    run_later(purge_notifications, session, days=age_days)

    assert len(list_notifications(tenant.worker)) == expected_count
