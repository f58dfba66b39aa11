"""Changing a member's role and sites, and removing a member."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.departures import PendingUnassignment
from shiftproof.models.organisation import Membership, Site, Team
from shiftproof.schemas.members import MemberAccess
from shiftproof.services.admins import require_other_admin
from shiftproof.services.audit import save_audited_changes
from shiftproof.services.invite_management import (
    revoke_unauthorized_invites,
)
from shiftproof.services.tenancy import Caller, find_membership, has_site_access
from shiftproof.streams import StreamWriter, write_stream


def change_access(
    writer: StreamWriter, membership: Membership, changes: dict[str, object], actor_id: UUID | None
) -> None:
    """Apply `changes`, and withdraw what the member's earlier access had given them."""
    session, user_id = writer.session, membership.user_id
    sites = session.scalars(select(Site).filter_by(org_id=writer.org_id)).all()
    earlier_sites = [site for site in sites if has_site_access(membership, site.id)]
    membership.access_version += 1
    save_audited_changes(writer, membership, changes, actor_id)
    revoke_unauthorized_invites(session, membership)
    now = datetime.now(UTC)
    for site in earlier_sites:
        is_lost = not has_site_access(membership, site.id)
        if site.supervisor_id == user_id and (is_lost or membership.role is Role.WORKER):
            save_audited_changes(writer, site, {"supervisor_id": None}, actor_id)
        if is_lost:
            session.add(
                PendingUnassignment(
                    org_id=site.org_id, site_id=site.id, user_id=user_id, created_at=now
                )
            )


def end_membership(writer: StreamWriter, membership: Membership, actor_id: UUID | None) -> None:
    change_access(writer, membership, {"active": False}, actor_id)
    teams = select(Team).where(
        Team.org_id == writer.org_id, Team.member_ids.contains([membership.user_id])
    )
    for team in writer.session.scalars(teams).all():
        member_ids = [user_id for user_id in team.member_ids if user_id != membership.user_id]
        save_audited_changes(writer, team, {"member_ids": member_ids}, actor_id)


def load_managed_member(session: Session, caller: Caller, user_id: UUID) -> Membership:
    """Call this under the stream lock: a concurrent request may have changed the caller."""
    own_membership = find_membership(session, caller.org_id, caller.user_id)
    if own_membership is None or own_membership.access_version != caller.access_version:
        raise ForbiddenError(f"the access of user_id {caller.user_id} has changed")
    caller.require_manager()
    membership = find_membership(session, caller.org_id, user_id)
    if membership is None:
        raise ForbiddenError(f"user_id {user_id} is not a member of org_id {caller.org_id}")
    if membership.role is not Role.WORKER:
        caller.require_admin()
    return membership


def validate_site_ids(session: Session, org_id: UUID, access: MemberAccess) -> list[UUID]:
    if access.role is Role.ADMIN:
        return []
    if not access.site_ids:
        message = f"site_ids must not be empty for role {access.role}"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    if not set(access.site_ids) <= set(session.scalars(select(Site.id).filter_by(org_id=org_id))):
        raise ForbiddenError(f"site_ids must all be sites of org_id {org_id}")
    return list(dict.fromkeys(access.site_ids))


def update_member(session: Session, caller: Caller, user_id: UUID, access: MemberAccess) -> None:
    """A supervisor may only add a worker to their own sites, or take one off them."""
    with write_stream(session, caller.org_id, None) as writer:
        membership = load_managed_member(session, caller, user_id)
        if not membership.active:
            raise ApiError(404, ErrorCode.NOT_FOUND, f"user_id {user_id} was removed")
        site_ids = validate_site_ids(session, caller.org_id, access)
        changed_site_ids = set(site_ids) ^ set(membership.site_ids)
        caller.require_sites(changed_site_ids)
        is_role_changed = access.role is not membership.role
        if is_role_changed:
            caller.require_admin()
        if is_role_changed and membership.role is Role.ADMIN:
            require_other_admin(session, caller.org_id, user_id)
        if is_role_changed or changed_site_ids:
            changes: dict[str, object] = {"role": access.role, "site_ids": site_ids}
            change_access(writer, membership, changes, caller.user_id)
    session.commit()


def remove_member(session: Session, caller: Caller, user_id: UUID) -> None:
    """End the membership. A repeated request changes nothing."""
    with write_stream(session, caller.org_id, None) as writer:
        membership = load_managed_member(session, caller, user_id)
        if not membership.site_ids:
            caller.require_admin()
        caller.require_sites(membership.site_ids)
        if membership.active:
            if membership.role is Role.ADMIN:
                require_other_admin(session, caller.org_id, user_id)
            end_membership(writer, membership, caller.user_id)
    session.commit()
