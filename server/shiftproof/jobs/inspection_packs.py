"""Builds the queued inspection packs, and purges the expired ones."""

import logging
import os
from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.database import is_outage
from shiftproof.domain.enums import PackStatus
from shiftproof.exports.rendering import RenderedPdf, render_pack
from shiftproof.jobs.pending_rows import claim_rows
from shiftproof.models.exports import InspectionPack
from shiftproof.models.organisation import Membership
from shiftproof.services.inspection_packs import PACK_LIFETIME, get_pack_path
from shiftproof.services.media_files import fsync_parent_directories
from shiftproof.services.tenancy import Caller, create_caller
from shiftproof.settings import JobSettings

LEASE_DURATION = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 3

logger = logging.getLogger(__name__)


class LeaseLostError(Exception):
    """The pack was deleted, or another worker claimed it."""


def lock_leased_pack(session: Session, pack: InspectionPack, attempt_number: int) -> None:
    leased_pack = session.scalar(
        select(InspectionPack)
        .where(InspectionPack.id == pack.id, InspectionPack.attempt_count == attempt_number)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if leased_pack is None:
        raise LeaseLostError(f"pack {pack.id} is no longer on attempt {attempt_number}")


def load_requester(session: Session, pack: InspectionPack) -> Caller:
    """Their role may have changed since the request, so it is checked again."""
    membership = session.scalars(
        select(Membership).filter_by(org_id=pack.org_id, user_id=pack.requested_by, active=True)
    ).one()
    caller = create_caller(membership)
    caller.require_manager()
    return caller


def store_pack(settings: JobSettings, pack: InspectionPack, pdf: RenderedPdf) -> None:
    path = get_pack_path(settings, pack)
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(pdf.content)
        file.flush()
        os.fsync(file.fileno())
    fsync_parent_directories(settings, path)
    pack.status = PackStatus.READY
    pack.progress_percent = 100
    pack.page_count = pdf.page_count
    pack.size_bytes = len(pdf.content)
    pack.next_attempt_at = None
    pack.expires_at = datetime.now(UTC) + PACK_LIFETIME


def build_pack(session: Session, settings: JobSettings, pack: InspectionPack) -> None:
    attempt_number = pack.attempt_count + 1
    pack.attempt_count = attempt_number
    pack.status = PackStatus.RUNNING

    def report_progress(percent: int) -> None:
        lock_leased_pack(session, pack, attempt_number)
        pack.progress_percent = percent
        pack.next_attempt_at = datetime.now(UTC) + LEASE_DURATION
        session.commit()

    session.flush()
    report_progress(0)
    pdf = render_pack(session, settings, load_requester(session, pack), pack, report_progress)
    lock_leased_pack(session, pack, attempt_number)
    store_pack(settings, pack, pdf)


def mark_failed(pack: InspectionPack) -> None:
    pack.status = PackStatus.FAILED
    pack.next_attempt_at = None


def attempt_pack(session: Session, settings: JobSettings, pack: InspectionPack) -> None:
    pack_id = pack.id
    if pack.attempt_count >= MAX_ATTEMPT_COUNT:
        logger.error("pack %s was interrupted on %d attempts", pack_id, pack.attempt_count)
        mark_failed(pack)
        return
    try:
        build_pack(session, settings, pack)
    except LeaseLostError as error:
        logger.warning("%s", error)
    except Exception as error:
        if is_outage(error):
            # The pack is built again when its lease expires.
            raise
        logger.exception("pack %s failed", pack_id)
        session.rollback()
        if session.get(InspectionPack, pack_id, with_for_update=True):
            mark_failed(pack)


def build_queued_packs(session: Session, settings: JobSettings) -> None:
    due_packs = (
        select(InspectionPack)
        .where(InspectionPack.next_attempt_at <= datetime.now(UTC))
        .order_by(InspectionPack.next_attempt_at)
    )
    for pack in claim_rows(session, due_packs):
        attempt_pack(session, settings, pack)


def purge_expired_packs(session: Session, settings: JobSettings) -> None:
    expired_packs = select(InspectionPack).where(InspectionPack.expires_at <= datetime.now(UTC))
    for pack in claim_rows(session, expired_packs):
        get_pack_path(settings, pack).unlink(missing_ok=True)
        session.delete(pack)
