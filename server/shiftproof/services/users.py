"""Creating and describing users."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership, Org, Team
from shiftproof.schemas.accounts import Me, OwnMembership
from shiftproof.services.mail import queue_mail
from shiftproof.services.tenancy import create_caller
from shiftproof.services.work_sessions import find_open_clock_in, list_open_clock_ins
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


def describe_user(session: Session, user: User) -> Me:
    memberships = session.execute(
        select(Membership, Org.name)
        .join(Org, Org.id == Membership.org_id)
        .where(Membership.user_id == user.id, Membership.active)
        .order_by(Org.name)
    ).all()
    teams = session.scalars(
        select(Team).where(
            Team.org_id.in_([membership.org_id for membership, _ in memberships]),
            Team.member_ids.contains([user.id]),
        )
    ).all()
    open_clock_ins = list_open_clock_ins(session, user.id)
    return Me(
        id=user.id,
        display_name=user.display_name,
        email=user.email,
        has_password=user.password_hash is not None,
        deletion_requested_at=user.deletion_requested_at,
        memberships=[
            OwnMembership(
                org_id=membership.org_id,
                org_name=org_name,
                role=membership.role,
                site_ids=membership.site_ids,
                team_ids=[team.id for team in teams if team.org_id == membership.org_id],
                open_clock_in=find_open_clock_in(create_caller(membership), open_clock_ins),
            )
            for membership, org_name in memberships
        ],
    )
