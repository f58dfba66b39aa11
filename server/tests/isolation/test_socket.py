from dataclasses import replace

import pytest

from tests.support.entries import push_region, push_task
from tests.support.sockets import open_socket, receive_close_code


def receive_events_until(socket, doc_id):
    events = [socket.receive_json()]
    while events[-1]["docId"] != doc_id:
        events.append(socket.receive_json())
    return events


def test_anonymous_socket_is_closed(owner):
    with open_socket(replace(owner.admin, access_token="")) as socket:
        assert receive_close_code(socket) == 4401


def test_member_of_the_site_receives_its_events(owner, worker_records):
    with open_socket(owner.colleague) as socket:
        task_id = worker_records.push_task()

        events = receive_events_until(socket, task_id)

    assert events[-1]["siteId"] == str(owner.site_id)


@pytest.mark.parametrize(
    "name", ["foreign admin", "other site's supervisor", "other site's worker"]
)
def test_outsider_receives_no_event_of_the_site(name, owner, worker_records, outsider_records):
    outsider = outsider_records[name]
    with open_socket(outsider.member) as socket:
        worker_records.push_comment()
        worker_records.push_handover()
        # Events arrive in commit order, so this one follows any that leaked.
        last_task_id = push_task(outsider.admin)

        events = receive_events_until(socket, last_task_id)

    assert str(owner.site_id) not in {event["siteId"] for event in events}


def test_foreign_admin_receives_no_event_of_the_org_stream(owner, outsiders):
    foreign_admin = outsiders["foreign admin"]
    with open_socket(foreign_admin) as socket:
        push_region(owner.admin)
        last_task_id = push_task(foreign_admin)

        events = receive_events_until(socket, last_task_id)

    assert {event["orgId"] for event in events} == {str(foreign_admin.org_id)}
