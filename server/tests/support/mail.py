"""Receives the mail job's messages."""

from email import message_from_bytes, policy

from sqlalchemy import delete

from shiftproof.models.mail import PendingMail


class Inbox:
    def __init__(self):
        self.messages = []
        self.refused_recipients = set()

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.content, policy=policy.default)
        if self.refused_recipients.intersection(envelope.rcpt_tos):
            return f"451 Deferred: {' '.join(message.get_content().split())}"
        self.messages.append(message)
        return "250 OK"


def delete_pending_mail(session):
    """The job sends the mail of every organisation, including those of earlier tests."""
    session.execute(delete(PendingMail))
    session.commit()
