"""Queueing mail. `shiftproof.jobs.mail` sends it."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shiftproof.models.mail import PendingMail


def queue_mail(
    session: Session,
    *,
    recipient: str,
    subject: str,
    body: str,
    expires_at: datetime,
    mail_id: UUID | None = None,
) -> None:
    """Add a plain-text mail to the caller's transaction. It is retried until `expires_at`.

    `subject` becomes a header, so text that users wrote belongs in `body`.
    """
    session.add(
        PendingMail(
            id=mail_id or uuid4(),
            recipient=recipient,
            subject=subject,
            body=body,
            next_attempt_at=datetime.now(UTC),
            expires_at=expires_at,
        )
    )


def cancel_mail(session: Session, mail_ids: Sequence[UUID]) -> None:
    """Skip a mail that is being sent right now, whose lock lasts as long as the SMTP timeout."""
    idle_ids = (
        select(PendingMail.id).where(PendingMail.id.in_(mail_ids)).with_for_update(skip_locked=True)
    )
    session.execute(delete(PendingMail).where(PendingMail.id.in_(idle_ids)))
