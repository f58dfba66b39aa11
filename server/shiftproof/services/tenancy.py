"""Who is calling, and what their membership allows."""

from collections.abc import Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import AuthSession, User
from shiftproof.models.organisation import Membership
from shiftproof.services.tokens import TokenClaims

SELECT_MEMBERSHIP = (
    select(AuthSession.id, Membership)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == AuthSession.user_id,
            Membership.org_id == bindparam("org_id"),
            Membership.active,
        ),
    )
    .where(AuthSession.id == bindparam("auth_session_id"), AuthSession.revoked_at.is_(None))
)


@dataclass(frozen=True)
class Caller:
    """The active membership behind a request."""

    user_id: UUID
    org_id: UUID
    role: Role
    site_ids: frozenset[UUID]
    access_version: int

    @property
    def is_admin(self) -> bool:
        return self.role is Role.ADMIN

    @property
    def is_manager(self) -> bool:
        """True for a supervisor or an admin."""
        return self.role is not Role.WORKER

    def can_access_site(self, site_id: UUID) -> bool:
        """For an admin this holds for any id, so queries must also filter by `org_id`."""
        return self.is_admin or site_id in self.site_ids

    def require_admin(self) -> None:
        if not self.is_admin:
            raise ForbiddenError(f"role must be admin, got {self.role}")

    def require_manager(self) -> None:
        if not self.is_manager:
            raise ForbiddenError(f"role must be supervisor or admin, got {self.role}")

    def require_sites(self, site_ids: Iterable[UUID]) -> None:
        for site_id in site_ids:
            if not self.can_access_site(site_id):
                raise ForbiddenError(f"site_id {site_id} is not one of the caller's sites")


def create_caller(membership: Membership) -> Caller:
    return Caller(
        user_id=membership.user_id,
        org_id=membership.org_id,
        role=membership.role,
        site_ids=frozenset(membership.site_ids),
        access_version=membership.access_version,
    )


def create_revoked_error(session: Session, claims: TokenClaims) -> ApiError:
    if session.scalar(select(User.deleted_at).filter_by(id=claims.user_id)):
        return ApiError(401, ErrorCode.ACCOUNT_DELETED, f"user_id {claims.user_id} is deleted")
    return ApiError(
        401, ErrorCode.INVALID_TOKEN, f"auth session {claims.auth_session_id} is revoked"
    )


def load_user(session: Session, claims: TokenClaims) -> User:
    user = session.scalar(
        select(User)
        .join(AuthSession)
        .where(AuthSession.id == claims.auth_session_id, AuthSession.revoked_at.is_(None))
    )
    if user is None:
        raise create_revoked_error(session, claims)
    return user


def load_caller(session: Session, claims: TokenClaims, org_id: UUID) -> Caller:
    """Check the auth session and read the membership, in one statement."""
    parameters = {"auth_session_id": claims.auth_session_id, "org_id": org_id}
    row = session.execute(SELECT_MEMBERSHIP, parameters).one_or_none()
    if row is None:
        raise create_revoked_error(session, claims)
    if row.Membership is None:
        raise ForbiddenError(f"user_id {claims.user_id} is not a member of org_id {org_id}")
    return create_caller(row.Membership)


def load_callers(session: Session, claims: TokenClaims) -> dict[UUID, Caller]:
    """Check the auth session and return the user's active memberships by `org_id`."""
    user = load_user(session, claims)
    memberships = session.scalars(
        select(Membership).where(Membership.user_id == user.id, Membership.active)
    )
    return {membership.org_id: create_caller(membership) for membership in memberships}


def find_membership(session: Session, org_id: UUID, user_id: UUID) -> Membership | None:
    query = select(Membership).filter_by(org_id=org_id, user_id=user_id)
    return session.scalar(query.execution_options(populate_existing=True))


def has_site_access(membership: Membership, site_id: UUID) -> bool:
    return membership.active and create_caller(membership).can_access_site(site_id)
