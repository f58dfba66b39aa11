"""Validation and storage of the files in the media directory."""

import os
from io import BytesIO
from pathlib import Path
from tempfile import NamedTemporaryFile
from uuid import UUID

from PIL import Image

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.media import Media
from shiftproof.schemas.media import MAX_SIDE_PX, MediaDocument
from shiftproof.settings import Settings

MAX_FILE_BYTES = 1024 * 1024
IMAGE_FORMATS = ["JPEG", "PNG"]
PNG_SIGNATURE = b"\x89PNG"


def get_author_directory(settings: Settings, org_id: UUID, author_id: UUID) -> Path:
    return settings.media_directory / str(org_id) / str(author_id)


def get_media_path(settings: Settings, media: Media | MediaDocument) -> Path:
    directory = get_author_directory(settings, media.org_id, media.author_id)
    return directory / media.kind / str(media.id)


def get_content_type(content: bytes) -> str:
    """`content` must have passed `validate_image`."""
    return "image/png" if content.startswith(PNG_SIGNATURE) else "image/jpeg"


def validate_image(content: bytes) -> None:
    if len(content) > MAX_FILE_BYTES:
        message = f"file must be at most {MAX_FILE_BYTES} bytes"
        raise ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message)
    try:
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            # The size comes from the header, so an oversized image is never decoded.
            if max(image.size) > MAX_SIDE_PX:
                message = f"file must be at most {MAX_SIDE_PX} px a side, got {image.size}"
                raise ApiError(422, ErrorCode.INVALID_MEDIA_FILE, message)
            image.load()
    except (OSError, SyntaxError, ValueError, Image.DecompressionBombError) as error:
        message = "file must be a complete JPEG or PNG image"
        raise ApiError(422, ErrorCode.INVALID_MEDIA_FILE, message) from error


def fsync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def fsync_parent_directories(settings: Settings, path: Path) -> None:
    for relative_directory in path.relative_to(settings.media_directory).parents:
        fsync_directory(settings.media_directory / relative_directory)


def create_conflict_error(media: Media) -> ApiError:
    message = f"media {media.id} already has a file with other content"
    return ApiError(409, ErrorCode.MEDIA_ALREADY_UPLOADED, message)


def store_file(settings: Settings, media: Media, content: bytes) -> None:
    """Write the file atomically and durably. A stored file with other content raises 409."""
    path = get_media_path(settings, media)
    path.parent.mkdir(parents=True, exist_ok=True)
    with NamedTemporaryFile(dir=path.parent, prefix=".") as temporary_file:
        temporary_file.write(content)
        temporary_file.flush()
        os.fsync(temporary_file.fileno())
        try:
            # Unlike a rename, a link never replaces an existing file.
            path.hardlink_to(temporary_file.name)
        except FileExistsError as error:
            if path.read_bytes() != content:
                raise create_conflict_error(media) from error
    fsync_parent_directories(settings, path)
