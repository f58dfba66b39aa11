"""An SMTP handler that records mail, and can stall a delivery."""

import asyncio
from contextlib import contextmanager

from tests.system.processes import POLL_INTERVAL_SECONDS


class Inbox:
    def __init__(self):
        self.recipients = []
        self.is_stalled = False
        self.stalled_recipients = []

    @contextmanager
    def stall(self):
        """Hold each sender inside its SMTP transaction, and defer its mail afterwards."""
        self.is_stalled = True
        try:
            yield
        finally:
            self.is_stalled = False

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        if not self.is_stalled:
            self.recipients += envelope.rcpt_tos
            return "250 OK"
        self.stalled_recipients += envelope.rcpt_tos
        while self.is_stalled:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
        return "451 Try again later"
