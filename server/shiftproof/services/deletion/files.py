"""A deleted user's files: signatures are removed, and photos pass to the former member."""

from contextlib import suppress
from shutil import rmtree
from uuid import UUID

from sqlalchemy import select

from shiftproof.domain.enums import MediaKind
from shiftproof.domain.ids import derive_former_member_id
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse
from shiftproof.services.media_files import (
    fsync_parent_directories,
    get_author_directory,
    get_media_path,
)
from shiftproof.settings import Settings
from shiftproof.streams import StreamWriter


def list_media(writer: StreamWriter, user_id: UUID, kind: MediaKind) -> list[Media]:
    query = select(Media).filter_by(site_id=writer.stream_id, author_id=user_id, kind=kind)
    return list(writer.session.scalars(query))


def delete_signatures(writer: StreamWriter, user_id: UUID) -> None:
    """The tombstones make colleagues' devices remove their cached files."""
    signatures = list_media(writer, user_id, MediaKind.SIGNATURE)
    signature_ids = {signature.id for signature in signatures}
    responses = select(ItemResponse).where(
        ItemResponse.site_id == writer.stream_id,
        ItemResponse.media_ids.overlap(list(signature_ids)),
    )
    for response in writer.session.scalars(responses).all():
        response.media_ids = [
            media_id for media_id in response.media_ids if media_id not in signature_ids
        ]
        writer.save(response)
    for signature in signatures:
        writer.delete(signature)


def link_photos(writer: StreamWriter, settings: Settings, user_id: UUID) -> None:
    """Give each photo its new path too, so it is readable whether or not the caller commits."""
    former_member_id = derive_former_member_id(writer.org_id)
    directory = get_author_directory(settings, writer.org_id, former_member_id) / MediaKind.PHOTO
    paths = [
        get_media_path(settings, photo) for photo in list_media(writer, user_id, MediaKind.PHOTO)
    ]
    if stored_paths := [path for path in paths if path.exists()]:
        directory.mkdir(parents=True, exist_ok=True)
        for path in stored_paths:
            with suppress(FileExistsError):
                (directory / path.name).hardlink_to(path)
        fsync_parent_directories(settings, directory / stored_paths[0].name)


def remove_author_files(settings: Settings, org_id: UUID, user_id: UUID) -> None:
    """This also removes the files whose records were replaced or deleted earlier."""
    with suppress(FileNotFoundError):
        rmtree(get_author_directory(settings, org_id, user_id))
