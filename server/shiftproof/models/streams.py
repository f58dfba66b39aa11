"""Bookkeeping tables of the sync protocol."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shiftproof.domain.enums import Collection, EntryOutcome
from shiftproof.models.base import Base, create_org_foreign_key


class Stream(Base):
    """The version counter of an organisation or a site. `id` is that organisation's or site's."""

    __tablename__ = "streams"
    __table_args__ = (create_org_foreign_key(),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    version: Mapped[int] = mapped_column(BigInteger, default=0)
    # Replaced after a restore from backup, which tells devices to resend recent entries.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)


class Tombstone(Base):
    __tablename__ = "tombstones"

    stream_id: Mapped[UUID] = mapped_column(ForeignKey("streams.id"), primary_key=True)
    sync_version: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    org_id: Mapped[UUID]
    collection: Mapped[Collection]
    doc_id: Mapped[UUID] = mapped_column(index=True)


class AppliedEntry(Base):
    """An outbox entry that was already processed, so that a replay changes nothing."""

    __tablename__ = "applied_entries"

    stream_id: Mapped[UUID] = mapped_column(primary_key=True)
    entry_id: Mapped[UUID] = mapped_column(primary_key=True)
    org_id: Mapped[UUID]
    outcome: Mapped[EntryOutcome]
    applied_at: Mapped[datetime]
