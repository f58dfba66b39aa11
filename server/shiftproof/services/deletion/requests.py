"""A user's request for deletion. `shiftproof.jobs.deletions` carries it out."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.schemas.profile import BlockingOrg, DeletionStatus
from shiftproof.services.admins import list_dependent_orgs, lock_admins
from shiftproof.services.users import list_org_ids, lock_user

DELETION_DELAY = timedelta(days=14)
# A last admin's deletion waits no longer than this, so that it finishes within 30 days.
MAX_DELETION_DELAY = timedelta(days=27)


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
