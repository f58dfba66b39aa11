"""The WebSocket that tells devices when to pull."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from fastapi.websockets import WebSocketState

from shiftproof.database import OPERATIONAL_ERRORS
from shiftproof.errors import ApiError
from shiftproof.routers.dependencies import SettingsDependency, reserve_database_connection
from shiftproof.schemas.sync import RealtimeEvent
from shiftproof.services.tenancy import Caller, load_callers
from shiftproof.services.tokens import TokenClaims, decode_token
from shiftproof.sync.event_hub import EventHub, Signal, Subscription

CLOSE_INVALID_TOKEN = 4401
CLOSE_MEMBERSHIP_ENDED = 4403
LISTENER_TIMEOUT_SECONDS = 5


@asynccontextmanager
async def run_event_hub(app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    hub = EventHub(app.state.settings.database_url)
    listener = asyncio.create_task(hub.run_listener())
    yield {"event_hub": hub}
    listener.cancel()
    with suppress(asyncio.CancelledError):
        await listener


router = APIRouter(lifespan=run_event_hub)


async def read_callers(socket: WebSocket, claims: TokenClaims) -> dict[UUID, Caller]:
    def query_callers() -> dict[UUID, Caller]:
        with socket.app.state.session_factory() as session:
            return load_callers(session, claims)

    async with reserve_database_connection(socket):
        return await run_in_threadpool(query_callers)


async def watch_disconnect(socket: WebSocket, subscription: Subscription) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
    subscription.queue.put_nowait(Signal.CLIENT_DISCONNECTED)


async def forward_events(
    socket: WebSocket, hub: EventHub, subscription: Subscription, claims: TokenClaims
) -> int:
    """Send the subscription's events until the socket must close, and return the close code."""
    while True:
        message = await subscription.queue.get()
        if message is Signal.CLIENT_DISCONNECTED:
            raise WebSocketDisconnect
        if message is Signal.LISTENER_LOST:
            return status.WS_1013_TRY_AGAIN_LATER
        if message is Signal.ACCESS_CHANGED:
            callers = await read_callers(socket, claims)
            if subscription.callers.keys() - callers.keys():
                return CLOSE_MEMBERSHIP_ENDED
            for org_id in callers.keys() - subscription.callers.keys():
                subscription.queue.put_nowait(
                    RealtimeEvent(type="sync.changed", org_id=org_id, site_id=None, doc_id=None)
                )
            hub.set_callers(subscription, callers)
        elif subscription.can_read(message):
            await socket.send_text(message.model_dump_json())


async def serve_socket(socket: WebSocket, claims: TokenClaims) -> int:
    """Accept the socket only once it is subscribed, so a pull made on open misses nothing."""
    hub: EventHub = socket.state.event_hub
    try:
        await asyncio.wait_for(hub.is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
    except TimeoutError:
        return status.WS_1013_TRY_AGAIN_LATER
    subscription = hub.subscribe(claims.user_id)
    try:
        hub.set_callers(subscription, await read_callers(socket, claims))
        await socket.accept()
        watcher = asyncio.create_task(watch_disconnect(socket, subscription))
        try:
            async with asyncio.timeout((claims.expires_at - datetime.now(UTC)).total_seconds()):
                return await forward_events(socket, hub, subscription, claims)
        finally:
            watcher.cancel()
    finally:
        hub.unsubscribe(subscription)


@router.websocket("/ws")
async def open_socket(socket: WebSocket, settings: SettingsDependency, token: str = "") -> None:
    with suppress(WebSocketDisconnect):
        try:
            close_code = await serve_socket(socket, decode_token(settings, "access", token))
        except (ApiError, TimeoutError):
            close_code = CLOSE_INVALID_TOKEN
        except OPERATIONAL_ERRORS:
            close_code = status.WS_1013_TRY_AGAIN_LATER
        # A client sees a close code only on a socket that was accepted.
        if socket.application_state is WebSocketState.CONNECTING:
            await socket.accept()
        await socket.close(close_code)
