"""Photo and signature records. The files are in the media directory."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, MediaKind, MediaParent, UploadState
from shiftproof.models.base import (
    SiteRow,
    create_member_foreign_key,
    create_site_stream_constraints,
)


class Media(SiteRow):
    __tablename__ = "media"
    __table_args__ = (*create_site_stream_constraints(), create_member_foreign_key("author_id"))
    collection = Collection.MEDIA

    kind: Mapped[MediaKind]
    parent_collection: Mapped[MediaParent]
    parent_id: Mapped[UUID] = mapped_column(index=True)
    author_id: Mapped[UUID]
    width: Mapped[int]
    height: Mapped[int]
    captured_at: Mapped[datetime]
    upload_state: Mapped[UploadState]
    remote_url: Mapped[str | None]
    sha256: Mapped[str | None]
