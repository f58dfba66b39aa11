import logging
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from shiftproof.services import tokens
from shiftproof.sync.event_hub import LISTENER_NAME
from tests.support.entries import create_handover_entry, create_move, push_task
from tests.support.members import update_membership
from tests.support.sockets import open_socket, receive_close_code
from tests.support.sync import apply_entries
from tests.support.time_entries import create_work_session

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = :name"
).bindparams(name=LISTENER_NAME)


def receive_site_event(socket):
    """Skip events of the org stream, which set-up may still be delivering."""
    while (event := socket.receive_json())["siteId"] is None:
        pass
    return event


def test_assignment_reaches_the_sites_members(tenant):
    with open_socket(tenant.worker) as socket:
        task_id = push_task(tenant.supervisor, assigneeId=tenant.worker.user_id)

        assert receive_site_event(socket) == {
            "type": "task.assigned",
            "orgId": str(tenant.org_id),
            "siteId": str(tenant.site_id),
            "docId": task_id,
        }


def test_status_move_sends_task_updated_then_sync_changed(tenant):
    with open_socket(tenant.worker) as socket:
        task_id = push_task(tenant.supervisor)
        apply_entries(tenant.supervisor, [create_move(task_id, "open", "in_progress")])

        event_types = [receive_site_event(socket)["type"] for _ in range(4)]

    assert event_types[2:] == ["task.updated", "sync.changed"]


def test_handover_sends_handover_created(tenant):
    clock_in, clock_out = create_work_session()
    with open_socket(tenant.colleague) as socket:
        apply_entries(tenant.worker, [clock_in, clock_out, create_handover_entry(clock_out)])

        assert receive_site_event(socket)["type"] == "handover.created"


def test_events_of_other_sites_and_organisations_are_withheld(tenant, other_tenant):
    with open_socket(tenant.worker) as socket:
        push_task(other_tenant.admin)
        push_task(replace(tenant.admin, site_id=tenant.other_site_id))
        task_id = push_task(tenant.admin)

        assert receive_site_event(socket)["docId"] == task_id


def test_socket_follows_a_change_of_sites(tenant, session):
    with open_socket(tenant.worker) as socket:
        update_membership(session, tenant.worker, site_ids=[tenant.other_site_id])
        push_task(tenant.admin)
        task_id = push_task(replace(tenant.admin, site_id=tenant.other_site_id))

        assert receive_site_event(socket)["docId"] == task_id


def test_socket_picks_up_a_new_membership(tenant):
    org_id = str(uuid4())
    with open_socket(tenant.worker) as socket:
        tenant.worker.post("/orgs", json={"id": org_id, "name": "Second"})

        while (event := socket.receive_json())["orgId"] != org_id:
            pass

    assert event["type"] == "sync.changed"


@pytest.mark.parametrize("access_token", ["", "not-a-token"])
def test_invalid_token_closes_with_4401(tenant, access_token):
    with open_socket(replace(tenant.worker, access_token=access_token)) as socket:
        assert receive_close_code(socket) == 4401


def test_token_expiry_closes_with_4401(settings, tenant, monkeypatch):
    claims = tokens.decode_token(settings, "access", tenant.worker.access_token)
    monkeypatch.setitem(tokens.TOKEN_LIFETIMES, "access", timedelta(seconds=2))
    access_token = tokens.encode_token(
        settings, "access", claims.user_id, claims.auth_session_id, 0
    )

    with open_socket(replace(tenant.worker, access_token=access_token)) as socket:
        assert receive_close_code(socket) == 4401


def test_sign_out_closes_with_4401(tenant):
    with open_socket(tenant.worker) as socket:
        tenant.worker.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_ended_membership_closes_with_4403(tenant, session):
    with open_socket(tenant.worker) as socket:
        update_membership(session, tenant.worker, active=False)

        assert receive_close_code(socket) == 4403


def test_lost_listener_closes_with_1013(tenant, session):
    with open_socket(tenant.worker) as socket:
        session.execute(TERMINATE_LISTENER)

        assert receive_close_code(socket) == 1013


def test_events_resume_after_a_lost_listener(tenant, session):
    with open_socket(tenant.worker) as socket:
        session.execute(TERMINATE_LISTENER)
        receive_close_code(socket)

    with open_socket(tenant.worker) as socket:
        task_id = push_task(tenant.admin)

        assert receive_site_event(socket)["docId"] == task_id


@pytest.mark.parametrize("logger_name", ["uvicorn.access", "uvicorn.error"])
def test_token_is_redacted_from_the_log(client, caplog, logger_name):
    logging.getLogger(logger_name).warning("WebSocket %s %d", "/ws?token=abc.def&x=1", 101)

    assert caplog.messages == ["WebSocket /ws?[redacted] 101"]
