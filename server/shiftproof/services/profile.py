"""The user's name, and their request for deletion. `shiftproof.jobs.deletions` carries it out."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership
from shiftproof.schemas.members import BlockingOrg, DeletionStatus
from shiftproof.services.admins import list_dependent_orgs, lock_admins
from shiftproof.services.members import find_membership, save_changes
from shiftproof.streams import write_stream

DELETION_DELAY = timedelta(days=14)
# A last admin's deletion waits no longer than this, so that it finishes within 30 days.
MAX_DELETION_DELAY = timedelta(days=27)


def list_org_ids(session: Session, user_id: UUID) -> list[UUID]:
    """Includes the organisations that removed the user, whose records still name them."""
    return list(session.scalars(select(Membership.org_id).filter_by(user_id=user_id)))


def lock_user(session: Session, user: User) -> None:
    session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at is not None:
        raise ApiError(401, ErrorCode.ACCOUNT_DELETED, f"user_id {user.id} is deleted")


def rename_user(session: Session, user: User, display_name: str) -> None:
    """Commits once per organisation. Repeating an interrupted request completes it."""
    lock_user(session, user)
    user.display_name = display_name
    session.commit()
    for org_id in list_org_ids(session, user.id):
        with write_stream(session, org_id, None) as writer:
            # Of two concurrent requests, the one that changed the user last decides.
            session.refresh(user)
            membership = find_membership(session, org_id, user.id)
            if membership and membership.display_name != user.display_name:
                # The deletion job reads the earlier name from the audit event.
                save_changes(writer, membership, {"display_name": user.display_name}, user.id)
        session.commit()


def describe_deletion(session: Session, user: User) -> DeletionStatus:
    requested_at = user.deletion_requested_at
    return DeletionStatus(
        due_at=requested_at + DELETION_DELAY if requested_at else None,
        blocking_orgs=[
            BlockingOrg.model_validate(org) for org in list_dependent_orgs(session, user.id)
        ],
    )


def request_deletion(session: Session, user: User) -> None:
    """A repeated request keeps the first one's date."""
    lock_user(session, user)
    lock_admins(session, list_org_ids(session, user.id))
    if orgs := list_dependent_orgs(session, user.id):
        message = f"user_id {user.id} is the last admin of org_id {orgs[0].id}"
        raise ApiError(409, ErrorCode.LAST_ADMIN, message)
    user.deletion_requested_at = user.deletion_requested_at or datetime.now(UTC)
    session.commit()


def cancel_deletion(session: Session, user: User) -> None:
    lock_user(session, user)
    user.deletion_requested_at = None
    session.commit()
