"""The dependencies that routes share."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.concurrency import contextmanager_in_threadpool
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import exc
from sqlalchemy.orm import Session

from shiftproof.database import POOL_TIMEOUT_SECONDS
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.services.rate_limits import RateLimiter
from shiftproof.services.tenancy import Caller, load_caller, load_user
from shiftproof.services.tokens import TokenClaims, decode_token
from shiftproof.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


@asynccontextmanager
async def reserve_database_connection(connection: HTTPConnection) -> AsyncIterator[None]:
    """Wait for the pool on the event loop.

    A request keeps its database connection between its calls to the thread pool. If threads waited
    for connections, a burst would occupy every thread and deadlock the requests that hold one.
    """
    semaphore: asyncio.Semaphore = connection.app.state.connection_semaphore
    try:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError as error:
        raise exc.TimeoutError(f"no database connection in {POOL_TIMEOUT_SECONDS} s") from error
    try:
        yield
    finally:
        semaphore.release()


async def open_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Yield a session that rolls back unless the route or its service commits."""
    async with (
        reserve_database_connection(connection),
        contextmanager_in_threadpool(connection.app.state.session_factory()) as session,
    ):
        yield session


SettingsDependency = Annotated[Settings, Depends(get_settings)]
SessionDependency = Annotated[Session, Depends(open_session, scope="function")]
BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_claims(settings: SettingsDependency, credentials: BearerCredentials) -> TokenClaims:
    if credentials is None:
        raise ApiError(401, ErrorCode.INVALID_TOKEN, "Authorization header has no bearer token")
    return decode_token(settings, "access", credentials.credentials)


ClaimsDependency = Annotated[TokenClaims, Depends(get_claims)]


def get_user(session: SessionDependency, claims: ClaimsDependency) -> User:
    return load_user(session, claims)


def get_caller(
    session: SessionDependency,
    claims: ClaimsDependency,
    org_id: Annotated[UUID, Query(alias="orgId")],
) -> Caller:
    return load_caller(session, claims, org_id)


UserDependency = Annotated[User, Depends(get_user)]
CallerDependency = Annotated[Caller, Depends(get_caller)]


async def get_rate_limiter(
    connection: HTTPConnection, session: SessionDependency, settings: SettingsDependency
) -> RateLimiter:
    """Uvicorn replaces the address with X-Forwarded-For when the peer is a trusted proxy."""
    return RateLimiter(session, settings, connection.client.host if connection.client else "")


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
