"""Sends pending mail over SMTP."""

import asyncio
import logging
from datetime import UTC, datetime, timedelta
from email.errors import MessageError
from email.message import EmailMessage
from email.utils import format_datetime

import aiosmtplib
from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.jobs.pending_rows import claim_rows, get_retry_delay
from shiftproof.logs import list_error_chain
from shiftproof.models.mail import PendingMail
from shiftproof.settings import JobSettings

SMTP_TIMEOUT = timedelta(seconds=20)
DELIVERY_ERRORS = (aiosmtplib.SMTPException, OSError, MessageError, ValueError)

logger = logging.getLogger(__name__)


def build_message(settings: JobSettings, mail: PendingMail) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = mail.recipient
    message["Subject"] = mail.subject
    message["Date"] = format_datetime(datetime.now(UTC))
    # Stable across attempts, so that a mailbox can drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{message['From'].addresses[0].domain}>"
    message.set_content(mail.body, cte="quoted-printable")
    return message


async def send_mail(settings: JobSettings, mail: PendingMail) -> None:
    await aiosmtplib.send(
        build_message(settings, mail),
        recipients=[mail.recipient],
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=SMTP_TIMEOUT.total_seconds(),
    )


def attempt_delivery(session: Session, settings: JobSettings, mail: PendingMail) -> None:
    try:
        asyncio.run(send_mail(settings, mail))
    except DELIVERY_ERRORS as error:
        mail.attempt_count += 1
        mail.next_attempt_at = datetime.now(UTC) + get_retry_delay(mail.attempt_count)
        # An SMTP reply can quote the body, so only the types of the errors are logged.
        error_types = " from ".join(type(cause).__name__ for cause in list_error_chain(error))
        logger.warning(
            "mail %s failed on attempt %d with %s", mail.id, mail.attempt_count, error_types
        )
    else:
        session.delete(mail)


def send_pending_mail(session: Session, settings: JobSettings) -> None:
    now = datetime.now(UTC)
    due_mail = (
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= now)
        .order_by(PendingMail.next_attempt_at)
    )
    for mail in claim_rows(session, due_mail):
        if mail.expires_at <= now:
            logger.error("mail %s expired after %d attempts", mail.id, mail.attempt_count)
            session.delete(mail)
        else:
            attempt_delivery(session, settings, mail)
