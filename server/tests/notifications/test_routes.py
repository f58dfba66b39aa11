import pytest

from tests.support.members import update_membership
from tests.support.notifications import (
    assign_task,
    change_preferences,
    list_notifications,
    send_receipts,
)


@pytest.fixture
def notification_id(tenant):
    assign_task(tenant)
    return list_notifications(tenant.worker)[0]["id"]


def get_receipt_state(member):
    [notification] = list_notifications(member)
    return notification["isSeen"], notification["isRead"]


def test_seen_notification_stays_unread(tenant, notification_id):
    send_receipts(tenant.worker, seen_ids=[notification_id])

    assert get_receipt_state(tenant.worker) == (True, False)


def test_read_notification_is_also_seen(tenant, notification_id):
    send_receipts(tenant.worker, read_ids=[notification_id])

    assert get_receipt_state(tenant.worker) == (True, True)


def test_receipt_of_another_user_changes_nothing(tenant, notification_id):
    send_receipts(tenant.colleague, read_ids=[notification_id])

    assert get_receipt_state(tenant.worker) == (False, False)


@pytest.mark.parametrize("changes", [{"site_ids": []}, {"active": False}])
def test_losing_the_site_hides_its_notifications(session, tenant, changes):
    assign_task(tenant)

    update_membership(session, tenant.worker, **changes)

    assert list_notifications(tenant.worker) == []


def test_preference_change_leaves_other_kinds(tenant):
    change_preferences(tenant.worker, mute=["task_assigned", "task_due"])

    change_preferences(tenant.worker, unmute=["task_assigned"])

    assert tenant.worker.get("/notifications").json()["mutedKinds"] == ["task_due"]


def test_unknown_kind_is_refused(tenant):
    assert change_preferences(tenant.worker, mute=["weather"]).status_code == 422
