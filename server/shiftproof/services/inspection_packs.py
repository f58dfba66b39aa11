"""The rows and files of inspection packs."""

import shutil
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import PackStatus
from shiftproof.domain.periods import validate_period
from shiftproof.domain.site_time import get_site_date
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.exports import InspectionPack
from shiftproof.models.organisation import Site
from shiftproof.schemas.exports import PackRequest
from shiftproof.services.tenancy import Caller
from shiftproof.settings import Settings

MAX_DAY_COUNT = 92
MAX_UNFINISHED_PACK_COUNT = 3
MAX_LISTED_PACK_COUNT = 30
PACK_LIFETIME = timedelta(hours=48)


def get_export_directory(settings: Settings, org_id: UUID) -> Path:
    return settings.media_directory / str(org_id) / "exports"


def get_pack_path(settings: Settings, pack: InspectionPack) -> Path:
    return get_export_directory(settings, pack.org_id) / f"{pack.id}.pdf"


def validate_pack_period(site: Site, request: PackRequest) -> None:
    validate_period(
        request.from_date, request.to_date, MAX_DAY_COUNT, ErrorCode.INVALID_PACK_PERIOD
    )
    today = get_site_date(datetime.now(UTC), site.timezone, site.day_start)
    if request.to_date > today:
        message = f"toDate must be {today} or earlier, got {request.to_date}"
        raise ApiError(422, ErrorCode.INVALID_PACK_PERIOD, message)


def require_queue_capacity(session: Session, caller: Caller, pack_id: UUID) -> None:
    unfinished_count = session.execute(
        select(func.count()).where(
            InspectionPack.org_id == caller.org_id,
            InspectionPack.requested_by == caller.user_id,
            InspectionPack.next_attempt_at.is_not(None),
            InspectionPack.id != pack_id,
        )
    ).scalar_one()
    if unfinished_count >= MAX_UNFINISHED_PACK_COUNT:
        message = f"user_id {caller.user_id} already has {unfinished_count} unfinished packs"
        raise ApiError(409, ErrorCode.PACK_QUEUE_FULL, message)


def load_pack(session: Session, caller: Caller, pack_id: UUID) -> InspectionPack:
    caller.require_manager()
    pack = session.get(InspectionPack, pack_id)
    if pack is not None and not (
        pack.org_id == caller.org_id and caller.can_access_site(pack.site_id)
    ):
        raise ForbiddenError(f"pack {pack_id} is not of one of the caller's sites")
    if pack is None or pack.expires_at <= datetime.now(UTC):
        raise ApiError(404, ErrorCode.PACK_EXPIRED, f"pack {pack_id} does not exist or has expired")
    return pack


def queue_pack(session: Session, caller: Caller, request: PackRequest) -> InspectionPack:
    require_queue_capacity(session, caller, request.id)
    now = datetime.now(UTC)
    session.execute(
        insert(InspectionPack)
        .values(
            **request.model_dump(by_alias=False),
            org_id=caller.org_id,
            requested_by=caller.user_id,
            requested_at=now,
            status=PackStatus.QUEUED,
            progress_percent=0,
            attempt_count=0,
            next_attempt_at=now,
            expires_at=now + PACK_LIFETIME,
        )
        .on_conflict_do_nothing()
    )
    session.commit()
    return load_pack(session, caller, request.id)


def requeue_pack(session: Session, caller: Caller, pack_id: UUID) -> InspectionPack:
    """Queue a failed pack again, as the caller's. Any other pack is returned unchanged."""
    pack = load_pack(session, caller, pack_id)
    session.refresh(pack, with_for_update=True)
    if pack.status is PackStatus.FAILED:
        require_queue_capacity(session, caller, pack_id)
        pack.status = PackStatus.QUEUED
        pack.requested_by = caller.user_id
        pack.progress_percent = pack.attempt_count = 0
        pack.requested_at = pack.next_attempt_at = datetime.now(UTC)
        pack.expires_at = pack.requested_at + PACK_LIFETIME
    session.commit()
    return pack


def list_packs(session: Session, caller: Caller) -> Sequence[InspectionPack]:
    """Return the unexpired packs of the caller's sites, newest first."""
    caller.require_manager()
    query = select(InspectionPack).where(
        InspectionPack.org_id == caller.org_id, InspectionPack.expires_at > datetime.now(UTC)
    )
    if not caller.is_admin:
        query = query.where(InspectionPack.site_id.in_(caller.site_ids))
    return session.scalars(
        query.order_by(InspectionPack.requested_at.desc()).limit(MAX_LISTED_PACK_COUNT)
    ).all()


def get_ready_pack_path(settings: Settings, pack: InspectionPack) -> Path:
    if pack.status is not PackStatus.READY:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"pack {pack.id} is {pack.status}, not ready")
    path = get_pack_path(settings, pack)
    if not path.exists():
        raise ApiError(404, ErrorCode.PACK_EXPIRED, f"pack {pack.id} has no file")
    return path


def delete_org_exports(session: Session, settings: Settings, org_id: UUID) -> None:
    """Remove every pack of the organisation, including one being built. The caller commits."""
    # A worker writes a file only while it locks the row, so no file appears after this statement.
    session.execute(delete(InspectionPack).where(InspectionPack.org_id == org_id))
    export_directory = get_export_directory(settings, org_id)
    if export_directory.exists():
        shutil.rmtree(export_directory)
