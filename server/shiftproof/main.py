"""The API. Start it with `uvicorn --factory shiftproof.main:create_app`."""

import asyncio
import gc

from fastapi import APIRouter, FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware

from shiftproof.database import MAX_CONNECTION_COUNT, create_session_factory
from shiftproof.log_redaction import install_query_redaction
from shiftproof.logs import configure_logging, redirect_uvicorn_logs
from shiftproof.routers import (
    auth,
    exports,
    handovers,
    health,
    imports,
    invite_page,
    invites,
    me,
    media,
    members,
    notifications,
    oidc,
    orgs,
    overview,
    passwords,
    reports,
    runs,
    sync,
    tasks,
    timesheets,
    ws,
)
from shiftproof.routers.body_limit import BodyLimitMiddleware
from shiftproof.routers.error_handlers import register_error_handlers
from shiftproof.routers.request_log import RequestLogMiddleware
from shiftproof.schemas.base import ErrorResponse
from shiftproof.settings import Settings

ROUTERS: list[APIRouter] = [
    auth.router,
    handovers.router,
    health.router,
    imports.router,
    invite_page.router,
    invites.router,
    oidc.router,
    passwords.router,
    me.router,
    members.router,
    orgs.router,
    overview.router,
    reports.router,
    runs.router,
    exports.router,
    sync.router,
    media.router,
    tasks.router,
    timesheets.router,
    ws.router,
    notifications.router,
]


def create_api() -> FastAPI:
    """Return the routes without any configuration, which is all that the OpenAPI export needs."""
    api = FastAPI(
        title="Shiftproof",
        version="0.1.0",
        docs=None,
        separate_input_output_schemas=False,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused."}},
    )
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings | None = None) -> FastAPI:
    """Without `settings`, read the environment and take over the process's logging."""
    if settings is None:
        settings = Settings()
        configure_logging(settings.log_level)
        redirect_uvicorn_logs()
    install_query_redaction()
    app = create_api()
    app.state.settings = settings
    app.state.session_factory = create_session_factory(settings.database_url)
    app.state.connection_semaphore = asyncio.Semaphore(MAX_CONNECTION_COUNT)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    app.add_middleware(RequestLogMiddleware)
    # Otherwise each full collection traverses every module, model and schema during a request.
    gc.freeze()
    return app
