"""Gives each request an id, and logs one line when it ends."""

import logging
import re
from secrets import token_hex
from time import perf_counter

from starlette.datastructures import Headers
from starlette.responses import PlainTextResponse
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from shiftproof.logs import current_request_id

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")
# Probes and every phone's reachability check call these, so only a failure is logged.
PROBE_PATHS = {"/health", "/ready"}

logger = logging.getLogger(__name__)


def choose_request_id(scope: Scope) -> str:
    proxy_request_id = Headers(scope=scope).get("x-request-id", "")
    return proxy_request_id if REQUEST_ID_PATTERN.fullmatch(proxy_request_id) else token_hex(16)


def log_request(scope: Scope, status: int, duration_seconds: float) -> None:
    if status < 400 and scope["path"] in PROBE_PATHS:
        return
    fields = {
        "method": scope["method"],
        "path": scope["path"],
        "status": status,
        "durationMs": round(duration_seconds * 1000, 1),
    }
    level = logging.ERROR if status >= 500 else logging.INFO
    logger.log(level, "request", extra={"fields": fields})


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            # Not reset: the request has its own task, in which Uvicorn logs an exception later.
            current_request_id.set(request_id := choose_request_id(scope))
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = perf_counter()
        status: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                header = (b"x-request-id", request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            # Starlette's own 500 is sent from outside every middleware, so it would have no id.
            if status is None:
                response = PlainTextResponse("Internal Server Error", 500)
                await response(scope, receive, send_with_request_id)
            raise
        finally:
            log_request(scope, status or 500, perf_counter() - started_at)
