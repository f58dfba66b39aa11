"""The dependencies that routes share."""

from collections.abc import Iterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.services.rate_limits import RateLimiter
from shiftproof.services.tenancy import Caller, load_caller, load_user
from shiftproof.services.tokens import TokenClaims, decode_token
from shiftproof.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


def open_session(connection: HTTPConnection) -> Iterator[Session]:
    """Yield a session that rolls back unless the route or its service commits."""
    with connection.app.state.session_factory() as session:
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
