"""Removes a deleted user from the tables that do not sync."""

from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import delete, or_, select, update
from sqlalchemy.orm import InstrumentedAttribute, Session

from shiftproof.domain.redaction import FORMER_MEMBER_NAME, Redactor
from shiftproof.models.accounts import AuthSession, User
from shiftproof.models.credentials import OidcAttempt, PasswordReset
from shiftproof.models.departures import PendingDeletion, PendingUnassignment
from shiftproof.models.exports import InspectionPack
from shiftproof.models.invites import Invite
from shiftproof.models.mail import PendingMail
from shiftproof.models.notifications import MutedKind, Notification
from shiftproof.streams import notify_access_change

# Every reference to a user from such a table is in one of these two lists.
DELETED_REFERENCES: list[InstrumentedAttribute[Any]] = [
    AuthSession.user_id,
    InspectionPack.requested_by,
    Invite.accepted_by,
    MutedKind.user_id,
    Notification.user_id,
    PasswordReset.user_id,
    PendingUnassignment.user_id,
]
MOVED_REFERENCES: list[InstrumentedAttribute[Any]] = [Invite.created_by, Notification.actor_id]


def delete_user_rows(session: Session, user_id: UUID) -> None:
    for column in DELETED_REFERENCES:
        session.execute(delete(column.class_).where(column == user_id))


def close_account(session: Session, user: User) -> None:
    """End every way to sign in, and queue the rest of the deletion. The caller commits."""
    now = datetime.now(UTC)
    session.add(
        PendingDeletion(
            user_id=user.id, display_name=user.display_name, email=user.email, next_attempt_at=now
        )
    )
    delete_user_rows(session, user.id)
    session.execute(delete(Invite).filter_by(email=user.email))
    session.execute(delete(OidcAttempt).filter_by(email=user.email))
    session.execute(delete(PendingMail).filter_by(recipient=user.email))
    user.display_name = FORMER_MEMBER_NAME
    user.email = user.password_hash = None
    user.email_verified = False
    user.deleted_at = now
    notify_access_change(session, [user.id])


def move_references(session: Session, org_id: UUID, redactor: Redactor) -> None:
    for column in MOVED_REFERENCES:
        session.execute(
            update(column.class_)
            .filter_by(org_id=org_id)
            .where(column == redactor.user_id)
            .values({column: redactor.former_member_id})
        )


def redact_pending_mail(session: Session, redactor: Redactor) -> None:
    words = redactor.list_search_words()
    matches = [PendingMail.body.icontains(word, autoescape=True) for word in words]
    for mail in session.scalars(select(PendingMail).where(or_(*matches)).with_for_update()):
        mail.body = redactor.redact_text(mail.body)
