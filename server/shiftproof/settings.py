"""Server configuration, read from environment variables."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url


class DatabaseSettings(BaseSettings):
    """The settings that migrations need."""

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
    cors_origins: list[str] = []
    bcrypt_rounds: int = Field(default=12, ge=4, le=20)


class JobSettings(Settings):
    """The settings of the Celery worker and beat."""

    # None selects the PostgreSQL broker, in the database of `database_url`.
    celery_broker_url: str | None = None
    job_poll_interval_seconds: float = Field(default=5, gt=0)
    mail_from: str = Field(pattern="@")
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
