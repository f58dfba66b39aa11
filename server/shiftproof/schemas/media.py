"""Documents, outbox entries and the upload response of photos and signatures."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import MediaKind, MediaParent, UploadState
from shiftproof.schemas.base import ApiModel, Entry, Instant, SiteStreamDocument

MAX_SIDE_PX = 1600


class MediaFields(ApiModel):
    kind: MediaKind
    parent_collection: MediaParent
    parent_id: UUID
    width: int = Field(ge=1, le=MAX_SIDE_PX)
    height: int = Field(ge=1, le=MAX_SIDE_PX)
    captured_at: Instant


class MediaDocument(MediaFields, SiteStreamDocument):
    author_id: UUID
    upload_state: UploadState
    remote_url: str | None = Field(description="Relative to the server URL. Needs a bearer token.")
    sha256: str | None


class MediaCreate(MediaFields):
    action: Literal["create"]


class MediaUploadDiscard(ApiModel):
    """The author has given up the upload. The record stays, to show that a file is missing."""

    action: Literal["discardUpload"]


class MediaEntry(Entry):
    collection: Literal["media"]
    payload: Annotated[MediaCreate | MediaUploadDiscard, Field(discriminator="action")] | None


class MediaUploadResponse(ApiModel):
    id: UUID
    remote_url: str
