"""Loads the row that a request's path or query names."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.base import SyncedRow
from shiftproof.models.organisation import Site
from shiftproof.services.tenancy import Caller

RowT = TypeVar("RowT", bound=SyncedRow)


def load_row(session: Session, model: type[RowT], row_id: UUID) -> RowT:
    """Return the row's current state, or raise 404. It may belong to any organisation."""
    row = session.get(model, row_id, populate_existing=True)
    if row is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"{model.collection} id {row_id} does not exist")
    return row


def require_site(session: Session, caller: Caller, site_id: UUID) -> None:
    caller.require_sites([site_id])
    if session.scalar(select(Site.org_id).where(Site.id == site_id)) != caller.org_id:
        raise ForbiddenError(f"site_id {site_id} is not in org_id {caller.org_id}")
