"""Uploads and downloads of the file that belongs to a media record."""

from hashlib import sha256
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import UploadState
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.media import Media
from shiftproof.schemas.media import MediaUploadResponse
from shiftproof.services import media_files
from shiftproof.services.tenancy import Caller
from shiftproof.settings import Settings
from shiftproof.streams import write_stream
from shiftproof.sync.lookups import load_row
from shiftproof.sync.visibility import create_read_filter, create_read_parameters


def load_readable_media(session: Session, caller: Caller, media_id: UUID) -> Media:
    media = load_row(session, Media, media_id)
    is_readable = exists().where(Media.id == media_id, create_read_filter(Media, caller.is_manager))
    if media.org_id != caller.org_id or not session.scalar(
        select(is_readable), create_read_parameters(caller, media.site_id)
    ):
        raise ForbiddenError(f"media {media_id} is not readable by the caller")
    return media


def upload_file(
    session: Session, settings: Settings, caller: Caller, media_id: UUID, content: bytes
) -> MediaUploadResponse:
    """Store the file and mark its record uploaded. A repeated upload changes nothing."""
    media = load_readable_media(session, caller, media_id)
    if media.author_id != caller.user_id:
        raise ForbiddenError(f"media {media_id} belongs to another user")
    media_files.validate_image(content)
    digest = sha256(content).hexdigest()
    if media.sha256 not in (None, digest):
        raise media_files.create_conflict_error(media)
    media_files.store_file(settings, media, content)

    remote_url = f"/media/{media.id}?orgId={media.org_id}"
    with write_stream(session, media.org_id, media.site_id) as writer:
        # The record may have changed while the file was written, which holds no stream lock.
        media = load_readable_media(session, caller, media_id)
        if media.upload_state is not UploadState.UPLOADED:
            media.upload_state = UploadState.UPLOADED
            media.remote_url = remote_url
            media.sha256 = digest
            writer.save(media)
    session.commit()
    return MediaUploadResponse(id=media_id, remote_url=remote_url)


def read_file(session: Session, settings: Settings, caller: Caller, media_id: UUID) -> bytes:
    media = load_readable_media(session, caller, media_id)
    path = media_files.get_media_path(settings, media)
    if media.upload_state is not UploadState.UPLOADED or not path.exists():
        raise ApiError(404, ErrorCode.NOT_FOUND, f"media {media_id} has no file")
    return path.read_bytes()
