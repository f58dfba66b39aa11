"""Chooses the names of a deleted user that are replaced in an organisation's typed text."""

from sqlalchemy import ColumnElement, and_, delete, select, union_all
from sqlalchemy.orm import Session

from shiftproof.domain.redaction import is_distinctive_name
from shiftproof.models.accounts import User
from shiftproof.models.audit import AuditEvent
from shiftproof.models.organisation import Membership, Site
from shiftproof.models.templates import Template

# Users choose their names, so this bounds the phrases that one can remove from colleagues' text.
MAX_EARLIER_NAME_COUNT = 5


def create_rename_condition(membership: Membership) -> ColumnElement[bool]:
    return and_(
        AuditEvent.org_id == membership.org_id,
        AuditEvent.doc_id == membership.id,
        AuditEvent.before.has_key("displayName"),
    )


def list_earlier_names(session: Session, membership: Membership) -> list[str]:
    query = (
        select(AuditEvent.before["displayName"].astext)
        .where(create_rename_condition(membership))
        .order_by(AuditEvent.sync_version.desc())
        .limit(MAX_EARLIER_NAME_COUNT)
    )
    return list(session.scalars(query))


def list_other_names(session: Session, membership: Membership) -> list[str]:
    """Return the names of the organisation's other people, its sites and its templates."""
    org_id = membership.org_id
    query = union_all(
        select(Membership.display_name)
        .join(User)
        .where(Membership.org_id == org_id, User.deleted_at.is_(None)),
        select(Site.name).filter_by(org_id=org_id),
        select(Template.name).filter_by(org_id=org_id),
    )
    return list(session.scalars(query))


def list_redacted_names(session: Session, membership: Membership, final_name: str) -> list[str]:
    """`final_name` is the user's display name when their account was closed."""
    names = [final_name, membership.display_name, *list_earlier_names(session, membership)]
    other_names = list_other_names(session, membership)
    return [name for name in names if is_distinctive_name(name, other_names)]


def delete_rename_events(session: Session, membership: Membership) -> None:
    """Devices never receive these events, so they need no tombstones."""
    session.execute(delete(AuditEvent).where(create_rename_condition(membership)))
