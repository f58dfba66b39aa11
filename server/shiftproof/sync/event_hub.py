"""Fans PostgreSQL notifications out to the sockets of one API process."""

import asyncio
import logging
from dataclasses import dataclass, field
from enum import Enum, auto
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from shiftproof.schemas.notifications import UserEvent
from shiftproof.schemas.sync import RealtimeEvent
from shiftproof.services.tenancy import Caller
from shiftproof.streams import ACCESS_CHANNEL, EVENT_CHANNEL, USER_EVENT_CHANNEL

RECONNECT_DELAY_S = 1
LISTENER_NAME = "shiftproof-listener"

logger = logging.getLogger(__name__)


class Signal(Enum):
    ACCESS_CHANGED = auto()
    LISTENER_LOST = auto()
    CLIENT_DISCONNECTED = auto()


@dataclass(eq=False)
class Subscription:
    """One socket. Signals and events share a queue, so access changes before any later event."""

    user_id: UUID
    callers: dict[UUID, Caller] = field(default_factory=dict)
    queue: asyncio.Queue[RealtimeEvent | Signal] = field(default_factory=asyncio.Queue)

    def can_read(self, event: RealtimeEvent) -> bool:
        caller = self.callers.get(event.org_id)
        if caller is None:
            return False
        return event.site_id is None or caller.can_access_site(event.site_id)


SubscriptionIndex = dict[UUID, set[Subscription]]


def remove_from_index(index: SubscriptionIndex, key: UUID, subscription: Subscription) -> None:
    index[key].remove(subscription)
    if not index[key]:
        del index[key]


class EventHub:
    def __init__(self, database_url: str) -> None:
        libpq_url = make_url(database_url).set(drivername="postgresql")
        self.connection_string = libpq_url.render_as_string(hide_password=False)
        self.is_listening = asyncio.Event()
        self.subscriptions_by_user: SubscriptionIndex = {}
        self.subscriptions_by_org: SubscriptionIndex = {}

    def subscribe(self, user_id: UUID) -> Subscription:
        subscription = Subscription(user_id)
        self.subscriptions_by_user.setdefault(user_id, set()).add(subscription)
        return subscription

    def set_callers(self, subscription: Subscription, callers: dict[UUID, Caller]) -> None:
        for org_id in subscription.callers:
            remove_from_index(self.subscriptions_by_org, org_id, subscription)
        subscription.callers = callers
        for org_id in callers:
            self.subscriptions_by_org.setdefault(org_id, set()).add(subscription)

    def unsubscribe(self, subscription: Subscription) -> None:
        self.set_callers(subscription, {})
        remove_from_index(self.subscriptions_by_user, subscription.user_id, subscription)

    def dispatch_notification(self, notification: psycopg.Notify) -> None:
        if notification.channel == ACCESS_CHANNEL:
            for subscription in self.subscriptions_by_user.get(UUID(notification.payload), ()):
                subscription.queue.put_nowait(Signal.ACCESS_CHANGED)
            return
        if notification.channel == USER_EVENT_CHANNEL:
            user_event = UserEvent.model_validate_json(notification.payload)
            for subscription in self.subscriptions_by_user.get(user_event.user_id, ()):
                subscription.queue.put_nowait(user_event.event)
            return
        event = RealtimeEvent.model_validate_json(notification.payload)
        for subscription in self.subscriptions_by_org.get(event.org_id, ()):
            subscription.queue.put_nowait(event)

    async def receive_notifications(self) -> None:
        # The connection is otherwise idle, so only keepalives detect a peer that has gone.
        async with await psycopg.AsyncConnection.connect(
            self.connection_string,
            autocommit=True,
            application_name=LISTENER_NAME,
            connect_timeout=10,
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            for channel in (ACCESS_CHANNEL, EVENT_CHANNEL, USER_EVENT_CHANNEL):
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            self.is_listening.set()
            async for notification in connection.notifies():
                self.dispatch_notification(notification)

    async def run_listener(self) -> None:
        """Listen until cancelled. A failure loses events, so every socket is told to close."""
        while True:
            try:
                await self.receive_notifications()
            except (psycopg.Error, ValueError) as error:
                logger.warning("listener failed, retrying in %s s: %s", RECONNECT_DELAY_S, error)
            self.is_listening.clear()
            for subscriptions in self.subscriptions_by_user.values():
                for subscription in subscriptions:
                    subscription.queue.put_nowait(Signal.LISTENER_LOST)
            await asyncio.sleep(RECONNECT_DELAY_S)
