"""Resolves the user ids that entries name, which may be outdated after a time offline."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import select

from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership
from shiftproof.services.tenancy import Caller, create_caller
from shiftproof.sync.cache import RowCache


@dataclass(frozen=True)
class MemberCache:
    rows: RowCache
    stream_id: UUID
    # The ids given to `load_members` that belong to deleted accounts.
    deleted_user_ids: set[UUID] = field(default_factory=set)

    def load_members(self, user_ids: Iterable[UUID | None]) -> None:
        ids = {user_id for user_id in user_ids if user_id}
        self.rows.load_by(Membership, Membership.user_id, ids)
        # Deleting an account deletes its memberships.
        if unknown_ids := [user_id for user_id in ids if self.find_membership(user_id) is None]:
            query = select(User.id).where(User.id.in_(unknown_ids), User.deleted_at.is_not(None))
            self.deleted_user_ids.update(self.rows.session.scalars(query))

    def find_membership(self, user_id: UUID) -> Membership | None:
        return next(iter(self.rows.list_by(Membership, Membership.user_id, user_id)), None)

    def find_active_member(self, user_id: UUID) -> Caller | None:
        """Return None for a removed member or a deleted account. Any other non-member raises 403.

        `load_members` must have been given `user_id`, unless a stored row refers to it.
        """
        if membership := self.find_membership(user_id):
            return create_caller(membership) if membership.active else None
        if user_id in self.deleted_user_ids:
            return None
        raise ForbiddenError(f"user_id {user_id} is not in org_id {self.rows.org_id}")

    def can_be_assigned(self, user_id: UUID) -> bool:
        member = self.find_active_member(user_id)
        return member is not None and member.can_access_site(self.stream_id)

    def resolve_assignee(self, user_id: UUID | None) -> UUID | None:
        """Return the assignee to store, or raise 409 for a member without access to the site.

        Leaving the organisation unassigns a person's work, also work that arrives afterwards.
        """
        if user_id is None or self.find_active_member(user_id) is None:
            return None
        if not self.can_be_assigned(user_id):
            message = f"user_id {user_id} has no access to site_id {self.stream_id}"
            raise ApiError(409, ErrorCode.ASSIGNEE_UNAVAILABLE, message)
        return user_id
