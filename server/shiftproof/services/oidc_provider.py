"""The requests to the OpenID Connect provider."""

import logging
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import cache

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.base_client import (
    BaseApp,
    FrameworkIntegration,
    OAuth2Mixin,
    OpenIDMixin,
)
from authlib.integrations.httpx_client import OAuth2Client
from authlib.oidc.discovery import get_well_known_url
from joserfc.errors import JoseError
from pydantic import TypeAdapter

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.schemas.accounts import EmailAddress
from shiftproof.schemas.base import MAX_NAME_LENGTH, Name
from shiftproof.settings import Settings

CALLBACK_PATH = "/auth/oidc/callback"
PROVIDER_TIMEOUT_SECONDS = 8
# Authlib raises the last three when the provider's metadata or a response is malformed.
PROVIDER_ERRORS = (
    httpx2.HTTPError,
    AuthlibBaseError,
    JoseError,
    RuntimeError,
    KeyError,
    ValueError,
)

logger = logging.getLogger(__name__)


class OidcClient(OAuth2Mixin[httpx2.Response], OpenIDMixin, BaseApp[httpx2.Response]):
    """Authlib's Starlette client is asynchronous and keeps its state in a cookie."""

    client_cls = OAuth2Client


@dataclass(frozen=True)
class Authorization:
    url: str
    state: str
    nonce: str
    code_verifier: str


@dataclass(frozen=True)
class Identity:
    email: str
    display_name: str


@cache
def get_ssl_context() -> ssl.SSLContext:
    """Authlib creates a client for each request, and each would load the CA certificates again."""
    return httpx2.create_ssl_context()


@contextmanager
def connect_provider(settings: Settings) -> Iterator[OidcClient]:
    if settings.oidc_issuer is None:
        raise ApiError(404, ErrorCode.SSO_FAILED, "oidc_issuer is not set")
    client_secret = settings.oidc_client_secret
    try:
        yield OidcClient(
            FrameworkIntegration("oidc"),
            client_id=settings.oidc_client_id,
            client_secret=client_secret.get_secret_value() if client_secret else None,
            server_metadata_url=get_well_known_url(settings.oidc_issuer, external=True),
            client_kwargs={
                "scope": "openid email profile",
                "redirect_uri": f"{settings.public_url}{CALLBACK_PATH}",
                "code_challenge_method": "S256",
                "timeout": PROVIDER_TIMEOUT_SECONDS,
                "verify": get_ssl_context(),
            },
        )
    except PROVIDER_ERRORS as error:
        # An error's text can quote a code or a token, so only its type is logged.
        logger.warning("OIDC request failed with %s", type(error).__name__)
        raise ApiError(424, ErrorCode.SSO_FAILED, "the OIDC provider's request failed") from error


def create_authorization(settings: Settings) -> Authorization:
    with connect_provider(settings) as client:
        # Phones are shared, so the provider must not reuse the last person's browser session.
        return Authorization(**client.create_authorization_url(prompt="login"))


def fetch_identity(settings: Settings, code: str, code_verifier: str, nonce: str) -> Identity:
    with connect_provider(settings) as client:
        token = client.fetch_access_token(
            grant_type="authorization_code", code=code, code_verifier=code_verifier
        )
        claims = client.parse_id_token(token, nonce=nonce)
        if claims is None:
            raise ValueError("token response has no id_token")
        if "email_verified" not in claims and "userinfo_endpoint" in client.server_metadata:
            claims = client.userinfo(token={**token, "userinfo": claims})
        if claims.get("email_verified") not in (True, "true") or not claims.get("email"):
            raise ApiError(403, ErrorCode.SSO_EMAIL_UNVERIFIED, "email_verified is not true")
        email: str = TypeAdapter(EmailAddress).validate_python(claims["email"])
        name = str(claims.get("name") or "").strip() or email.partition("@")[0]
        return Identity(email, TypeAdapter(Name).validate_python(name[:MAX_NAME_LENGTH]))
