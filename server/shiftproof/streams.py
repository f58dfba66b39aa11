"""The one write path to synced tables.

A transaction locks its stream's counter row first and numbers each changed row from it, so
`sync_version` order is commit order and a pull cursor never skips a row.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from typing import Literal
from uuid import UUID

from sqlalchemy import Text, bindparam, func, inspect, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Session

from shiftproof.bulk_inserts import insert_rows
from shiftproof.errors import ForbiddenError
from shiftproof.models.base import SyncedRow
from shiftproof.models.organisation import Membership
from shiftproof.models.streams import Stream, Tombstone
from shiftproof.notifications import NotificationEvent, store_notifications
from shiftproof.schemas.sync import RealtimeEvent

EVENT_CHANNEL = "shiftproof_events"
ACCESS_CHANNEL = "shiftproof_access"
USER_EVENT_CHANNEL = "shiftproof_user_events"

LOCK_STREAM = (
    select(Stream)
    .where(Stream.id == bindparam("stream_id"), Stream.org_id == bindparam("org_id"))
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)
NOTIFY_LISTENERS = select(
    func.pg_notify(
        bindparam("channel", type_=Text), func.unnest(bindparam("payloads", type_=ARRAY(Text)))
    )
)


class StreamWriter:
    def __init__(self, session: Session, stream: Stream, inserts_in_bulk: bool) -> None:
        self.session = session
        self.stream = stream
        self.org_id = stream.org_id
        self.site_id = None if stream.id == stream.org_id else stream.id
        self.stream_id = stream.id
        self.version = stream.version
        self.inserts_in_bulk = inserts_in_bulk
        self.new_rows: set[SyncedRow] = set()
        self.events: list[RealtimeEvent] = []
        self.notification_events: list[NotificationEvent] = []
        self.changed_member_ids: set[UUID] = set()

    def save(self, row: SyncedRow) -> None:
        """Insert `row`, or record that it changed. Call this after every change to a row."""
        self.version += 1
        row.sync_version = self.version
        if self.inserts_in_bulk and inspect(row).transient:
            self.new_rows.add(row)
        else:
            self.session.add(row)
        if isinstance(row, Membership):
            self.changed_member_ids.add(row.user_id)

    def delete(self, row: SyncedRow) -> None:
        self.version += 1
        self.session.add(
            Tombstone(
                stream_id=self.stream_id,
                sync_version=self.version,
                org_id=self.org_id,
                collection=row.collection,
                doc_id=row.id,
            )
        )
        if row in self.new_rows:
            self.new_rows.remove(row)
        elif row in self.session.new:
            self.session.expunge(row)
        else:
            self.session.delete(row)

    def publish(
        self,
        event_type: Literal["sync.changed", "task.assigned", "task.updated", "handover.created"],
        doc_id: UUID | None = None,
    ) -> None:
        """Send an event to the stream's sockets when the transaction commits."""
        self.events.append(
            RealtimeEvent(type=event_type, org_id=self.org_id, site_id=self.site_id, doc_id=doc_id)
        )

    def notify(self, event: NotificationEvent) -> None:
        """Store the notifications of `event` in this transaction. The stream must be a site's."""
        self.notification_events.append(event)


def notify_listeners(session: Session, channel: str, payloads: list[str]) -> None:
    """Queue `payloads` in one statement. PostgreSQL delivers them on commit."""
    if payloads:
        session.execute(NOTIFY_LISTENERS, {"channel": channel, "payloads": payloads})


def notify_access_change(session: Session, user_ids: Iterable[UUID]) -> None:
    """Make the users' sockets recheck their auth session and memberships after the commit."""
    notify_listeners(session, ACCESS_CHANNEL, [str(user_id) for user_id in user_ids])


@contextmanager
def write_stream(
    session: Session, org_id: UUID, site_id: UUID | None, *, inserts_in_bulk: bool = False
) -> Iterator[StreamWriter]:
    """Lock the stream of `site_id`, or of `org_id` when `site_id` is None, and flush on exit.

    The caller commits. Read the rows to change after entering, and lock one stream per transaction.
    With `inserts_in_bulk`, new rows never enter the session and are inserted only on exit.
    """
    stream = session.scalar(LOCK_STREAM, {"stream_id": site_id or org_id, "org_id": org_id})
    if stream is None:
        raise ForbiddenError(f"site_id {site_id} is not a site of org_id {org_id}")
    writer = StreamWriter(session, stream, inserts_in_bulk)
    yield writer
    if writer.version != stream.version:
        stream.version = writer.version
        writer.publish("sync.changed")
    session.flush()
    insert_rows(session, sorted(writer.new_rows, key=lambda row: row.sync_version))
    store_notifications(session, org_id, writer.stream_id, writer.notification_events)
    notify_access_change(session, writer.changed_member_ids)
    notify_listeners(session, EVENT_CHANNEL, [event.model_dump_json() for event in writer.events])
