"""What the push engine gives to a collection's handler."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from shiftproof.domain.enums import AuditAction, EntryOutcome, NotificationKind
from shiftproof.models.base import SyncedRow
from shiftproof.models.organisation import Site
from shiftproof.notifications import Audience, NotificationEvent
from shiftproof.schemas.base import MIN_INSTANT, Entry
from shiftproof.services.audit import record_audit_event
from shiftproof.services.tenancy import Caller
from shiftproof.streams import StreamWriter
from shiftproof.sync.cache import RowCache
from shiftproof.sync.members import MemberCache

EntryT = TypeVar("EntryT", bound=Entry)


@dataclass(frozen=True)
class PushContext:
    caller: Caller
    writer: StreamWriter
    rows: RowCache
    members: MemberCache
    server_time: datetime
    # Server time minus device time, at the moment of the push.
    clock_skew: timedelta
    # Keyed by the id of the document that the actions concern.
    deferred_actions: dict[UUID, list[Callable[[], None]]] = field(default_factory=dict)
    # The documents that this batch deleted, and earlier deletions that a handler preloaded.
    deleted_ids: set[UUID] = field(default_factory=set)

    def get_site(self) -> Site:
        """Return the site whose stream is being written."""
        return self.rows.get(Site, self.writer.stream_id)

    def save(self, row: SyncedRow) -> None:
        self.writer.save(row)
        self.rows.add(row)

    def delete(self, row: SyncedRow) -> None:
        self.writer.delete(row)
        self.rows.remove(row)
        self.deleted_ids.add(row.id)

    def defer_action(self, doc_id: UUID, action: Callable[[], None]) -> None:
        """Run `action` after the batch's last entry, unless a handler runs it earlier.

        Its entry is already applied by then, so it must not raise `ApiError`.
        """
        self.deferred_actions.setdefault(doc_id, []).append(action)

    def run_deferred_actions(self, doc_id: UUID) -> None:
        for action in self.deferred_actions.pop(doc_id, []):
            action()

    def correct_time(self, entry: Entry, device_time: datetime) -> datetime:
        """Convert `device_time` to the server's clock, for ordering concurrent writes."""
        corrected_time = max(device_time + self.clock_skew, MIN_INSTANT)
        if entry.last_server_contact_at is None:
            return min(corrected_time, self.server_time)
        # The write happened after the last contact, even if the device's clock has since moved.
        last_contact_at = min(entry.last_server_contact_at, self.server_time)
        is_possible = last_contact_at <= corrected_time <= self.server_time
        return corrected_time if is_possible else last_contact_at

    def notify(
        self,
        kind: NotificationKind,
        row: SyncedRow,
        recipients: Sequence[UUID | Audience | None],
        occurred_at: datetime | None = None,
    ) -> None:
        """Report the caller's action on `row`. `occurred_at` is on server time; by default, now."""
        actor_id = self.caller.user_id
        self.writer.notify(
            NotificationEvent(kind, row.id, recipients, actor_id, occurred_at or self.server_time)
        )

    def record_audit_event(
        self,
        entry: Entry,
        row: SyncedRow,
        action: AuditAction,
        before: Mapping[str, object] | None = None,
        after: Mapping[str, object] | None = None,
    ) -> None:
        record_audit_event(
            self.writer,
            row,
            action,
            actor_id=self.caller.user_id,
            device_time=entry.created_at,
            before=before,
            after=after,
        )


@dataclass(frozen=True)
class Handler(Generic[EntryT]):
    """The business rules of one collection.

    `preload` runs once per batch with the collection's entries, after the engine has loaded each
    entry's own document, and loads what else `apply` reads. `apply` runs once per entry, in order.
    It rejects the entry by raising `ApiError`, and must do so before it changes any row: the batch
    has no savepoints.
    """

    model: type[SyncedRow]
    apply: Callable[[PushContext, EntryT], EntryOutcome]
    preload: Callable[[PushContext, Sequence[EntryT]], None] | None = None
