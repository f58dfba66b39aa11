"""Deletes the files of removed media records."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Collection
from shiftproof.models.media import Media
from shiftproof.models.streams import Tombstone
from shiftproof.settings import Settings


def purge_removed_media_files(session: Session, settings: Settings) -> None:
    """A file needs a tombstone to be deleted, so an empty or restored database erases nothing."""
    removed_records = select(Tombstone.org_id, Tombstone.doc_id).where(
        Tombstone.collection == Collection.MEDIA, ~exists().where(Media.id == Tombstone.doc_id)
    )
    file_names_by_org: defaultdict[UUID, set[str]] = defaultdict(set)
    for org_id, media_id in session.execute(removed_records):
        file_names_by_org[org_id].add(str(media_id))
    session.commit()

    for org_id, file_names in file_names_by_org.items():
        for path in (settings.media_directory / str(org_id)).glob("*/*/*"):
            if path.name in file_names:
                path.unlink(missing_ok=True)
