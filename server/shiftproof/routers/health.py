"""Routes for probes and for the app's reachability check."""

import asyncio
import logging

from fastapi import APIRouter, Request, Response
from sqlalchemy.exc import SQLAlchemyError

from shiftproof.routers.error_handlers import create_unavailable_response
from shiftproof.services.readiness import is_database_migrated

READINESS_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)
router = APIRouter(tags=["health"])


@router.head("/health", status_code=204, include_in_schema=False)
@router.get("/health", status_code=204)
async def check_health() -> None:
    """Answer while the process is running."""


@router.get("/ready", status_code=204, include_in_schema=False)
async def check_readiness(request: Request) -> Response:
    """Answer 204 when the database responds and is at the migration head, and otherwise 503."""
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_SECONDS):
            # Unlike the routes' thread pool, asyncio's lets the timeout abandon a blocked call.
            if await asyncio.to_thread(is_database_migrated, request.app.state.session_factory):
                return Response(status_code=204)
        logger.warning("not ready: the database is not at the migration head")
    except (SQLAlchemyError, TimeoutError) as error:
        logger.warning("not ready: reading alembic_version failed with %s", type(error).__name__)
    return create_unavailable_response()
