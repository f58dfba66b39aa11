"""Bodies of the notification routes."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import NotificationKind
from shiftproof.schemas.base import ApiModel, IdList, Instant
from shiftproof.schemas.sync import RealtimeEvent

KindList = Annotated[list[NotificationKind], Field(max_length=len(NotificationKind))]


class InboxEntry(ApiModel):
    id: UUID
    org_id: UUID
    site_id: UUID
    site_name: str
    timezone: str
    kind: NotificationKind
    doc_id: UUID
    item_count: int
    actor_name: str | None
    subject: str | None = Field(
        description="The task's title, the checklist's name or the incident's description."
    )
    shift_start: Instant | None
    shift_end: Instant | None
    created_at: Instant
    is_seen: bool
    is_read: bool


class MutedNotifications(ApiModel):
    muted_kinds: list[NotificationKind]


class NotificationList(MutedNotifications):
    notifications: list[InboxEntry]


class NotificationReceipts(ApiModel):
    seen_ids: IdList
    read_ids: IdList


class PreferenceChanges(ApiModel):
    mute: KindList
    unmute: KindList


class PushTokenRequest(ApiModel):
    token: str = Field(pattern=r"^[!-~]+$", max_length=512)


class UserEvent(ApiModel):
    """A socket event that only `user_id` receives."""

    user_id: UUID
    event: RealtimeEvent
