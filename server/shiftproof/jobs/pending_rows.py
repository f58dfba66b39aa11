"""Claiming and retrying the rows that hold pending work."""

from collections.abc import Iterator
from datetime import timedelta
from typing import TypeVar

from sqlalchemy import Select
from sqlalchemy.orm import Session

from shiftproof.models.base import Base

PendingRow = TypeVar("PendingRow", bound=Base)

RETRY_DELAYS = (
    timedelta(seconds=5),
    timedelta(seconds=30),
    timedelta(minutes=2),
    timedelta(minutes=10),
)


def get_retry_delay(attempt_count: int) -> timedelta:
    return RETRY_DELAYS[min(attempt_count, len(RETRY_DELAYS)) - 1]


def claim_rows(session: Session, query: Select[PendingRow]) -> Iterator[PendingRow]:
    """Yield each row of `query` under a lock, and commit after each one.

    Other workers skip a locked row, and a killed worker's row is claimed again. The caller must
    delete each row or change it so that `query` no longer selects it.
    """
    while (row := session.scalar(query.limit(1).with_for_update(skip_locked=True))) is not None:
        yield row
        session.commit()
