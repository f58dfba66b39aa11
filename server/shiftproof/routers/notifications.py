"""The signed-in user's notifications, across organisations."""

from fastapi import APIRouter, Depends

from shiftproof.routers.dependencies import (
    ClaimsDependency,
    SessionDependency,
    UserDependency,
    get_user,
)
from shiftproof.schemas.notifications import (
    MutedNotifications,
    NotificationList,
    NotificationReceipts,
    PreferenceChanges,
    PushTokenRequest,
)
from shiftproof.services.notifications import (
    list_muted_kinds,
    list_user_notifications,
    store_preferences,
    store_receipts,
)
from shiftproof.services.push_tokens import store_push_token

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
def list_notifications(session: SessionDependency, user: UserDependency) -> NotificationList:
    return NotificationList(
        notifications=list_user_notifications(session, user.id),
        muted_kinds=list_muted_kinds(session, user.id),
    )


@router.post("/receipts", status_code=204)
def mark_notifications(
    session: SessionDependency, user: UserDependency, receipts: NotificationReceipts
) -> None:
    store_receipts(session, user.id, receipts)


@router.post("/preferences")
def change_notification_preferences(
    session: SessionDependency, user: UserDependency, changes: PreferenceChanges
) -> MutedNotifications:
    store_preferences(session, user.id, changes)
    return MutedNotifications(muted_kinds=list_muted_kinds(session, user.id))


@router.put("/push-token", status_code=204, dependencies=[Depends(get_user)])
def register_push_token(
    session: SessionDependency, claims: ClaimsDependency, request: PushTokenRequest
) -> None:
    store_push_token(session, claims.auth_session_id, request.token)
