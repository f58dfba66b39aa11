"""The base model and the field types that schemas share."""

from datetime import UTC, date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from shiftproof.errors import ErrorCode

API_CONFIG = ConfigDict(
    alias_generator=to_camel,
    validate_by_name=True,
    serialize_by_alias=True,
    from_attributes=True,
    allow_inf_nan=False,
)


class ApiModel(BaseModel):
    model_config = API_CONFIG


def remove_unstorable_characters(value: object) -> object:
    """PostgreSQL stores neither U+0000 nor a lone surrogate, which a truncated emoji leaves."""
    if not isinstance(value, str):
        return value
    return value.replace("\x00", "").encode(errors="replace").decode()


def convert_to_utc(instant: datetime) -> datetime:
    return instant.astimezone(UTC)


def format_instant(instant: datetime) -> str:
    """Match JavaScript's `toISOString`: devices compare these strings in SQLite."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


MAX_NAME_LENGTH = 100
MAX_TITLE_LENGTH = 200
MAX_PARAGRAPH_LENGTH = 2000
MIN_INSTANT = datetime(1970, 1, 1, tzinfo=UTC)

UNSTORABLE_CHARACTER_FILTER = BeforeValidator(remove_unstorable_characters)

Instant = Annotated[
    AwareDatetime,
    Field(ge=MIN_INSTANT, lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(convert_to_utc),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
SiteDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
IdList = Annotated[list[UUID], Field(max_length=1000)]

Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH),
    UNSTORABLE_CHARACTER_FILTER,
]
Title = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TITLE_LENGTH),
    UNSTORABLE_CHARACTER_FILTER,
]
Paragraph = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PARAGRAPH_LENGTH),
    UNSTORABLE_CHARACTER_FILTER,
]
OptionalParagraph = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_PARAGRAPH_LENGTH),
    UNSTORABLE_CHARACTER_FILTER,
]


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class LocationFix(ApiModel):
    lat: Latitude
    lng: Longitude
    accuracy_m: float = Field(ge=0, le=1_000_000)
    mocked: bool


class Document(ApiModel):
    id: UUID
    org_id: UUID
    sync_version: int


class SiteStreamDocument(Document):
    site_id: UUID


class Entry(ApiModel):
    """The fields of every outbox entry. A subclass adds `collection` and `payload`."""

    id: UUID
    doc_id: UUID
    op: Literal["upsert", "delete"]
    created_at: Instant
    last_server_contact_at: Instant | None = Field(
        description="The server's time at the device's last contact before it wrote this entry."
    )
