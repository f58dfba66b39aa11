"""The sites and templates that an overview, a review queue or a report covers."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ForbiddenError
from shiftproof.models.organisation import Site
from shiftproof.models.templates import Template
from shiftproof.schemas.templates import TemplateDocument
from shiftproof.services.tenancy import Caller


def load_managed_sites(
    session: Session, caller: Caller, site_ids: Sequence[UUID] = ()
) -> Sequence[Site]:
    """Return `site_ids`, or all of the caller's sites if it is empty, archived ones included."""
    caller.require_manager()
    caller.require_sites(site_ids)
    statement = select(Site).where(Site.org_id == caller.org_id).order_by(Site.name, Site.id)
    if site_ids or not caller.is_admin:
        statement = statement.where(Site.id.in_(site_ids or caller.site_ids))
    sites = session.scalars(statement).all()
    if foreign_ids := set(site_ids) - {site.id for site in sites}:
        raise ForbiddenError(f"site_id {foreign_ids.pop()} is not in org_id {caller.org_id}")
    return sites


def omit_archived_sites(sites: Sequence[Site]) -> list[Site]:
    return [site for site in sites if not site.archived]


def require_template(session: Session, caller: Caller, template_id: UUID) -> None:
    if session.scalar(select(Template.org_id).where(Template.id == template_id)) != caller.org_id:
        raise ForbiddenError(f"template_id {template_id} is not in org_id {caller.org_id}")


def load_published_templates(
    session: Session, org_id: UUID, template_id: UUID | None = None
) -> list[TemplateDocument]:
    """Inactive templates are included, because their earlier schedules still count."""
    statement = select(Template).where(
        Template.org_id == org_id, Template.current_version_id.is_not(None)
    )
    if template_id:
        statement = statement.where(Template.id == template_id)
    return [TemplateDocument.model_validate(template) for template in session.scalars(statement)]
