"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Literal, Self

from pydantic import Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

    # A validation error is printed at start-up, and its input holds secrets.
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class Settings(DatabaseSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    # When false, an account needs an invite and nobody can create an organisation.
    registration_open: bool = True
    # There is no debug level, at which libraries log headers and message bodies.
    log_level: Literal["info", "warning", "error"] = "info"
    cors_origins: list[str] = []
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)
    # The address at which phones reach this server. Without it, an invite mail has no link.
    public_url: str | None = Field(default=None, pattern=r"^https?://[^\s?#]+$")

    # Single sign-on is offered when oidc_issuer is set.
    oidc_issuer: str | None = Field(default=None, pattern=r"^https?://")
    oidc_client_id: str | None = None
    oidc_client_secret: SecretStr | None = None
    oidc_provider_name: str = "single sign-on"
    oidc_return_urls: list[str] = Field(default=["shiftproof://sso"], min_length=1)

    # Each is a count per 5 minutes.
    rate_limit_failures_per_account: int = Field(default=10, ge=1)
    rate_limit_mails_per_recipient: int = Field(default=3, ge=1)
    rate_limit_invites_per_user: int = Field(default=500, ge=1)
    rate_limit_per_address: int = Field(default=500, ge=1)

    @field_validator("public_url")
    @classmethod
    def remove_trailing_slash(cls, public_url: str | None) -> str | None:
        return public_url and public_url.rstrip("/")

    @model_validator(mode="after")
    def require_oidc_settings(self) -> Self:
        if self.oidc_issuer and not (self.oidc_client_id and self.public_url):
            raise ValueError("oidc_issuer needs oidc_client_id and public_url")
        return self


class JobSettings(Settings):
    """The settings of the Celery worker and beat."""

    # None selects the PostgreSQL broker, in the database of `database_url`.
    celery_broker_url: str | None = None
    job_poll_interval_seconds: float = Field(default=5, gt=0)
    missed_clock_out_interval_seconds: float = Field(default=60, gt=0)
    mail_from: str = Field(pattern="@")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
