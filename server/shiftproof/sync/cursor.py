"""The pull cursor, which is opaque to devices."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from pydantic import BaseModel, Field

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.streams import Stream
from shiftproof.schemas.base import Instant


class FirstPull(BaseModel):
    """Fixed at the first page, so that every page applies the same window."""

    window_start: Instant
    last_version: int = Field(ge=0, lt=2**63)


class Cursor(BaseModel):
    epoch: UUID
    access_version: int
    # The device has every readable change up to this `sync_version`.
    version: int = Field(ge=0)
    first_pull: FirstPull | None

    def predates_restore(self, stream: Stream) -> bool:
        return self.epoch != stream.epoch or self.version > stream.version


def encode_cursor(cursor: Cursor) -> str:
    return urlsafe_b64encode(cursor.model_dump_json().encode()).decode()


def decode_cursor(since: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(since))
    except ValueError as error:
        raise ApiError(400, ErrorCode.INVALID_CURSOR, "since is not a pull cursor") from error
