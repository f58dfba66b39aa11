"""Rate limits, counted in PostgreSQL so that they hold across API processes."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from math import ceil
from typing import Literal
from uuid import UUID

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.errors import RateLimitError
from shiftproof.models.credentials import RateLimitCounter
from shiftproof.services.one_time_codes import hash_secret
from shiftproof.settings import Settings

WINDOW_DURATION = timedelta(minutes=5)
# An account allows this many times more failures from all addresses than from one, so one
# address cannot lock its owner out of another network.
ALL_ADDRESSES_FACTOR = 5


@dataclass(frozen=True)
class RateLimiter:
    """Counts the requests of one client address. Each method commits, so call it before writing."""

    session: Session
    settings: Settings
    client_address: str

    def count_request(self, action: Literal["registration", "reset_request", "oidc"]) -> None:
        self.count_attempt(
            {f"{action}:{self.client_address}": self.settings.rate_limit_per_address}
        )

    def count_mail(self, action: Literal["reset_mail", "invite_mail"], target: str) -> None:
        self.count_attempt({f"{action}:{target}": self.settings.rate_limit_mails_per_recipient})

    def count_invites(self, inviter_id: UUID, email_count: int) -> None:
        limits = {f"invites:{inviter_id}": self.settings.rate_limit_invites_per_user}
        self.count_attempt(limits, increment=email_count)

    @contextmanager
    def limit_failures(
        self, secret_kind: Literal["password", "invite_code", "reset_code"], email: str | None
    ) -> Iterator[None]:
        """Count a failure if the block raises.

        The attempt is counted first and refunded on success, so parallel guesses cannot overrun.
        """
        account_limit = self.settings.rate_limit_failures_per_account
        limits = {
            f"{secret_kind}:{email}:{self.client_address}": account_limit,
            f"{secret_kind}:{email}": account_limit * ALL_ADDRESSES_FACTOR,
            f"{secret_kind}:{self.client_address}": self.settings.rate_limit_per_address,
        }
        self.count_attempt(limits)
        yield
        self.add_to_counters(list(limits), -1)
        self.session.commit()

    def count_attempt(self, limits_by_key: dict[str, int], increment: int = 1) -> None:
        """A refused attempt is not counted, so it never extends the wait."""
        counters = self.add_to_counters(list(limits_by_key), increment)
        blocked_until = [
            expires_at
            for key, (attempt_count, expires_at) in counters.items()
            if attempt_count > limits_by_key[key]
        ]
        if blocked_until:
            self.session.rollback()
            remaining = max(blocked_until) - datetime.now(UTC)
            raise RateLimitError(max(1, ceil(remaining.total_seconds())))
        self.session.commit()

    def add_to_counters(self, keys: list[str], increment: int) -> dict[str, tuple[int, datetime]]:
        """Return each key's new count and the end of its window."""
        now = datetime.now(UTC)
        keys_by_hash = {hash_secret(self.settings, key): key for key in keys}
        new_window = {"attempt_count": max(increment, 0), "expires_at": now + WINDOW_DURATION}
        has_expired = RateLimitCounter.expires_at <= now
        rows = self.session.execute(
            insert(RateLimitCounter)
            # Every request locks its rows in the same order, which rules out a deadlock.
            .values([{"key_hash": key_hash, **new_window} for key_hash in sorted(keys_by_hash)])
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "attempt_count": case(
                        (has_expired, new_window["attempt_count"]),
                        else_=func.greatest(RateLimitCounter.attempt_count + increment, 0),
                    ),
                    "expires_at": case(
                        (has_expired, new_window["expires_at"]), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(
                RateLimitCounter.key_hash,
                RateLimitCounter.attempt_count,
                RateLimitCounter.expires_at,
            )
        )
        return {keys_by_hash[row.key_hash]: (row.attempt_count, row.expires_at) for row in rows}
