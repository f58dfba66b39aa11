"""The rule that an organisation keeps one admin."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session, aliased

from shiftproof.database import acquire_transaction_lock
from shiftproof.domain.enums import Role
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership, Org


def lock_admins(session: Session, org_ids: Iterable[UUID]) -> None:
    """Serialise the loss of admins until commit. A deletion request holds no stream lock."""
    for org_id in sorted(org_ids):
        acquire_transaction_lock(session, f"admins:{org_id}")


def create_other_admin_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match an `Org` with another admin. One who has requested deletion does not count."""
    admin = aliased(Membership)
    return exists().where(
        admin.org_id == Org.id,
        admin.active,
        admin.role == Role.ADMIN,
        admin.user_id != user_id,
        User.id == admin.user_id,
        User.deletion_requested_at.is_(None),
    )


def require_other_admin(session: Session, org_id: UUID, user_id: UUID) -> None:
    lock_admins(session, [org_id])
    query = select(Org.id).where(Org.id == org_id, create_other_admin_condition(user_id))
    if session.scalar(query) is None:
        message = f"user_id {user_id} is the last admin of org_id {org_id}"
        raise ApiError(409, ErrorCode.LAST_ADMIN, message)


def list_dependent_orgs(session: Session, user_id: UUID) -> Sequence[Org]:
    """Return the organisations that have other members, and `user_id` as their last admin."""
    other_member = aliased(Membership)
    has_other_member = exists().where(
        other_member.org_id == Org.id, other_member.active, other_member.user_id != user_id
    )
    return session.scalars(
        select(Org)
        .join(Membership, Membership.org_id == Org.id)
        .where(Membership.user_id == user_id, Membership.active, Membership.role == Role.ADMIN)
        .where(has_other_member, ~create_other_admin_condition(user_id))
        .order_by(Org.name)
    ).all()


def find_successor(session: Session, org_id: UUID) -> Membership | None:
    """Return the open account with the highest role. Of equals, one that stays, then the oldest."""
    return session.scalar(
        select(Membership)
        .join(User)
        .where(Membership.org_id == org_id, Membership.active, User.deleted_at.is_(None))
        .order_by(
            Membership.role != Role.ADMIN,
            Membership.role != Role.SUPERVISOR,
            User.deletion_requested_at.is_not(None),
            User.created_at,
        )
        .limit(1)
        .execution_options(populate_existing=True)
    )
