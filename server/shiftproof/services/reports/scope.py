"""The runs that a report covers."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import Session

from shiftproof.domain.periods import validate_period
from shiftproof.models.organisation import Site
from shiftproof.models.runs import Run
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.reports import ReportRequest
from shiftproof.services.managed_sites import (
    load_managed_sites,
    require_template,
)
from shiftproof.services.tenancy import Caller

MAX_REPORT_DAY_COUNT = 92


@dataclass(frozen=True)
class ReportScope:
    sites: Sequence[Site]
    run_condition: ColumnElement[bool]


def load_report_scope(session: Session, caller: Caller, request: ReportRequest) -> ReportScope:
    validate_period(request.from_date, request.to_date, MAX_REPORT_DAY_COUNT)
    sites = load_managed_sites(session, caller, request.site_ids)
    run_condition = and_(
        Run.site_id.in_([site.id for site in sites]),
        Run.for_date.between(request.from_date, request.to_date),
    )
    if request.template_id:
        require_template(session, caller, request.template_id)
        run_condition &= Run.template_id == request.template_id
    return ReportScope(sites, run_condition)


def load_versions(session: Session, version_ids: Iterable[UUID]) -> dict[UUID, TemplateVersion]:
    statement = select(TemplateVersion).where(TemplateVersion.id.in_(set(version_ids)))
    return {version.id: version for version in session.scalars(statement)}
