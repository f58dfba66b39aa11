"""The interface through which notifications reach devices."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy.orm import Session

from shiftproof.schemas.notifications import UserEvent
from shiftproof.schemas.sync import RealtimeEvent
from shiftproof.streams import USER_EVENT_CHANNEL, notify_listeners


@dataclass(frozen=True)
class PushMessage:
    """Carries ids only. The device then calls `GET /notifications`."""

    notification_id: UUID
    user_id: UUID
    # One for each of the user's signed-in devices that has registered.
    push_tokens: Sequence[str]
    org_id: UUID
    site_id: UUID


class PushGateway(Protocol):
    def send(self, messages: Sequence[PushMessage]) -> None:
        """Raise to have all of `messages` sent again. Devices ignore duplicates."""


@dataclass(frozen=True)
class SocketGateway:
    """Sends to each open socket of the user, registered or not, when `session` commits."""

    session: Session

    def send(self, messages: Sequence[PushMessage]) -> None:
        payloads = [
            UserEvent(
                user_id=message.user_id,
                event=RealtimeEvent(
                    type="notification.created",
                    org_id=message.org_id,
                    site_id=message.site_id,
                    doc_id=message.notification_id,
                ),
            ).model_dump_json()
            for message in messages
        ]
        notify_listeners(self.session, USER_EVENT_CHANNEL, payloads)
