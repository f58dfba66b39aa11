"""Which invites a member may send and manage."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, func, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ForbiddenError
from shiftproof.models.invites import Invite
from shiftproof.models.organisation import Membership, Site, Team
from shiftproof.services.tenancy import Caller


def authorize_role_and_sites(
    session: Session, caller: Caller, role: Role, site_ids: list[UUID]
) -> None:
    caller.require_manager()
    if role is not Role.WORKER or not site_ids:
        caller.require_admin()
    caller.require_sites(site_ids)
    site_count = session.scalar(
        select(func.count()).where(Site.org_id == caller.org_id, Site.id.in_(site_ids))
    )
    if site_count != len(site_ids):
        raise ForbiddenError(f"site_ids must all be sites of org_id {caller.org_id}")


def authorize_teams(session: Session, caller: Caller, team_ids: list[UUID]) -> None:
    """A team concerns the sites of its members, and each of those must be the caller's."""
    is_chosen = and_(Team.org_id == caller.org_id, Team.id.in_(team_ids))
    if session.scalar(select(func.count()).where(is_chosen)) != len(team_ids):
        raise ForbiddenError(f"team_ids must all be teams of org_id {caller.org_id}")
    caller.require_sites(
        session.scalars(
            select(func.unnest(Membership.site_ids))
            .join_from(Membership, Team, Membership.user_id == any_(Team.member_ids))
            .where(is_chosen, Membership.org_id == caller.org_id, Membership.active)
        )
    )


def create_managed_invite_condition(caller: Caller) -> ColumnElement[bool]:
    """Match the invites that `authorize_role_and_sites` would let `caller` send."""
    caller.require_manager()
    is_in_org = Invite.org_id == caller.org_id
    if caller.is_admin:
        return is_in_org
    return and_(
        is_in_org,
        Invite.role == Role.WORKER,
        func.cardinality(Invite.site_ids) > 0,
        Invite.site_ids.contained_by(list(caller.site_ids)),
    )
