"""Creating, verifying and locking users."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership
from shiftproof.services.mail import queue_mail
from shiftproof.settings import Settings

CANCELLATION_MAIL_LIFETIME = timedelta(days=7)
CANCELLATION_SUBJECT = "Your Shiftproof account will not be deleted"
CANCELLATION_BODY = """\
Someone asked to delete your Shiftproof account before this email address was confirmed, so we
have cancelled that request.

If it was you, open Profile in the app and tap "Delete my data" again.
"""


def require_open_registration(settings: Settings) -> None:
    if not settings.registration_open:
        raise ApiError(403, ErrorCode.REGISTRATION_CLOSED, "registration_open is false")


def create_user(session: Session, email: str, display_name: str, password_hash: str | None) -> User:
    user = User(
        email=email,
        display_name=display_name,
        password_hash=password_hash,
        created_at=datetime.now(UTC),
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise ApiError(409, ErrorCode.EMAIL_TAKEN, "email already has an account") from error
    return user


def claim_account(session: Session, user: User) -> None:
    """Record that the owner of the email address has proved it without the account's password.

    Anyone could have registered an unverified address, and requested the account's deletion.
    """
    if not user.email_verified and user.deletion_requested_at and user.email:
        user.deletion_requested_at = None
        queue_mail(
            session,
            recipient=user.email,
            subject=CANCELLATION_SUBJECT,
            body=CANCELLATION_BODY,
            expires_at=datetime.now(UTC) + CANCELLATION_MAIL_LIFETIME,
        )
    user.email_verified = True


def list_org_ids(session: Session, user_id: UUID) -> list[UUID]:
    """Includes the organisations that removed the user, whose records still name them."""
    return list(session.scalars(select(Membership.org_id).filter_by(user_id=user_id)))


def lock_user(session: Session, user: User) -> None:
    session.refresh(user, with_for_update={"key_share": True})
    if user.deleted_at is not None:
        raise ApiError(401, ErrorCode.ACCOUNT_DELETED, f"user_id {user.id} is deleted")
