"""Queueing mail. `shiftproof.jobs.mail` sends it."""

from datetime import UTC, datetime

from sqlalchemy.orm import Session

from shiftproof.models.mail import PendingMail


def queue_mail(
    session: Session, *, recipient: str, subject: str, body: str, expires_at: datetime
) -> None:
    """Add a plain-text mail to the caller's transaction. It is retried until `expires_at`.

    `subject` becomes a header, so text that users wrote belongs in `body`.
    """
    session.add(
        PendingMail(
            recipient=recipient,
            subject=subject,
            body=body,
            next_attempt_at=datetime.now(UTC),
            expires_at=expires_at,
        )
    )
