"""Signing and verification of access and refresh tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import UUID

import jwt

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.settings import Settings

TokenType = Literal["access", "refresh"]

ALGORITHM = "HS256"
TOKEN_LIFETIMES: dict[TokenType, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}


@dataclass(frozen=True)
class TokenClaims:
    user_id: UUID
    auth_session_id: UUID
    generation: int
    expires_at: datetime


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def encode_token(
    settings: Settings, token_type: TokenType, user_id: UUID, auth_session_id: UUID, generation: int
) -> str:
    claims = {
        "aud": token_type,
        "sub": str(user_id),
        "sid": str(auth_session_id),
        "gen": generation,
        "exp": datetime.now(UTC) + TOKEN_LIFETIMES[token_type],
    }
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise ApiError(
            401, ErrorCode.INVALID_TOKEN, f"{token_type} token is invalid or expired"
        ) from error
    return TokenClaims(
        user_id=UUID(claims["sub"]),
        auth_session_id=UUID(claims["sid"]),
        generation=claims["gen"],
        expires_at=datetime.fromtimestamp(claims["exp"], UTC),
    )
