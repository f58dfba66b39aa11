"""Applies outbox entries of photo and signature records. The files arrive by `POST /media`."""

from collections.abc import Sequence
from datetime import datetime

from shiftproof.domain.enums import (
    AuditAction,
    EntryOutcome,
    MediaKind,
    MediaParent,
    TaskStatus,
    UploadState,
)
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.handovers import Incident
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.schemas.media import MediaCreate, MediaEntry
from shiftproof.sync.context import Handler, PushContext

Parent = ItemResponse | Task | Incident

PARENT_MODELS: dict[MediaParent, type[Parent]] = {
    MediaParent.RESPONSES: ItemResponse,
    MediaParent.TASKS: Task,
    MediaParent.INCIDENTS: Incident,
}
# The limit is per author, so that photos from two offline devices all stay.
MAX_MEDIA_COUNT = 5


def preload_rows(context: PushContext, entries: Sequence[MediaEntry]) -> None:
    rows = context.rows
    references: list[Media | MediaCreate] = [
        entry.payload for entry in entries if isinstance(entry.payload, MediaCreate)
    ]
    references += rows.list_loaded(Media)
    for collection, model in PARENT_MODELS.items():
        rows.load(
            model, [ref.parent_id for ref in references if ref.parent_collection is collection]
        )
    rows.load_by(Media, Media.parent_id, [reference.parent_id for reference in references])
    if any(entry.payload is None for entry in entries):
        rows.load(Run, [response.run_id for response in rows.list_loaded(ItemResponse)])


def get_parent(context: PushContext, media: Media | MediaCreate) -> Parent:
    return context.rows.get(PARENT_MODELS[media.parent_collection], media.parent_id)


def check_attachment(context: PushContext, parent: Parent, payload: MediaCreate) -> None:
    user_id = context.caller.user_id
    if isinstance(parent, ItemResponse) and parent.user_id != user_id:
        raise ForbiddenError(f"response {parent.id} belongs to another user")
    if isinstance(parent, Incident) and parent.reporter_id != user_id:
        raise ForbiddenError(f"incident {parent.id} was reported by another user")
    if payload.kind is MediaKind.SIGNATURE and not isinstance(parent, ItemResponse):
        message = f"a signature's parentCollection must be responses, got {parent.collection}"
        raise ApiError(422, ErrorCode.INVALID_ENTRY, message)
    siblings = context.rows.list_by(Media, Media.parent_id, parent.id)
    media_count = sum(row.author_id == user_id and row.kind is payload.kind for row in siblings)
    if media_count >= MAX_MEDIA_COUNT:
        message = f"parentId {parent.id} already has {media_count} files of the caller"
        raise ApiError(422, ErrorCode.MEDIA_LIMIT_REACHED, message)


def create_media(context: PushContext, entry: MediaEntry, payload: MediaCreate) -> EntryOutcome:
    parent = get_parent(context, payload)
    check_attachment(context, parent, payload)
    context.save(
        Media(
            id=entry.doc_id,
            org_id=parent.org_id,
            site_id=parent.site_id,
            author_id=context.caller.user_id,
            upload_state=UploadState.PENDING,
            **payload.model_dump(by_alias=False, exclude={"action"}),
        )
    )
    if not isinstance(parent, Task):
        parent.media_ids = [*parent.media_ids, entry.doc_id]
        context.save(parent)
    return EntryOutcome.APPLIED


def find_lock_time(context: PushContext, parent: Parent) -> datetime | None:
    """Return when the parent's media became evidence of finished work, if it has."""
    if isinstance(parent, ItemResponse):
        run = context.rows.get(Run, parent.run_id)
        return min(run.completed_at, run.server_time) if run.completed_at else None
    if isinstance(parent, Task):
        return parent.status_updated_at if parent.status is TaskStatus.DONE else None
    return None


def check_author(context: PushContext, media: Media) -> None:
    if media.author_id != context.caller.user_id:
        raise ForbiddenError(f"media {media.id} belongs to another user")


def discard_upload(context: PushContext, media: Media) -> EntryOutcome:
    check_author(context, media)
    if media.upload_state is UploadState.PENDING:
        media.upload_state = UploadState.FAILED
        context.save(media)
    return EntryOutcome.APPLIED


def delete_media(context: PushContext, entry: MediaEntry, media: Media) -> EntryOutcome:
    check_author(context, media)
    parent = get_parent(context, media)
    if locked_at := find_lock_time(context, parent):
        if context.correct_time(entry, entry.created_at) >= locked_at:
            message = f"media {media.id} is evidence of work finished at {locked_at}"
            raise ApiError(409, ErrorCode.EVIDENCE_LOCKED, message)
        before = {"media_id": media.id, "sha256": media.sha256}
        context.record_audit_event(entry, parent, AuditAction.EDITED, before, {"media_id": None})
    context.delete(media)
    if not isinstance(parent, Task):
        parent.media_ids = [media_id for media_id in parent.media_ids if media_id != media.id]
        context.save(parent)
    return EntryOutcome.APPLIED


def apply_entry(context: PushContext, entry: MediaEntry) -> EntryOutcome:
    media = context.rows.find(Media, entry.doc_id)
    if entry.payload is None:
        return delete_media(context, entry, media) if media else EntryOutcome.APPLIED
    if entry.payload.action == "discardUpload":
        return discard_upload(context, media) if media else EntryOutcome.APPLIED
    return EntryOutcome.SUPERSEDED if media else create_media(context, entry, entry.payload)


HANDLER = Handler(Media, apply_entry, preload_rows)
