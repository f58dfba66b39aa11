"""What the push engine gives to a collection's handler."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import select

from shiftproof.domain.enums import AuditAction, EntryOutcome, NotificationKind
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.base import SyncedRow
from shiftproof.models.organisation import Membership, Site
from shiftproof.notifications import Audience, NotificationEvent
from shiftproof.schemas.base import MIN_INSTANT, Entry
from shiftproof.services.audit import record_audit_event
from shiftproof.services.tenancy import Caller, create_caller
from shiftproof.streams import StreamWriter
from shiftproof.sync.cache import RowCache

EntryT = TypeVar("EntryT", bound=Entry)


@dataclass(frozen=True)
class PushContext:
    caller: Caller
    writer: StreamWriter
    rows: RowCache
    server_time: datetime
    # Server time minus device time, at the moment of the push.
    clock_skew: timedelta
    # The ids given to `load_members` that belong to deleted accounts.
    deleted_user_ids: set[UUID] = field(default_factory=set)
    # Keyed by the id of the document that the actions concern.
    deferred_actions: dict[UUID, list[Callable[[], None]]] = field(default_factory=dict)

    def get_site(self) -> Site:
        """Return the site whose stream is being written."""
        return self.rows.get(Site, self.writer.stream_id)

    def load_members(self, user_ids: Iterable[UUID | None]) -> None:
        ids = {user_id for user_id in user_ids if user_id}
        self.rows.load_by(Membership, Membership.user_id, ids)
        # Deleting an account deletes its memberships.
        if unknown_ids := [user_id for user_id in ids if self.find_member(user_id) is None]:
            query = select(User.id).where(User.id.in_(unknown_ids), User.deleted_at.is_not(None))
            self.deleted_user_ids.update(self.writer.session.scalars(query))

    def find_member(self, user_id: UUID) -> Membership | None:
        return next(iter(self.rows.list_by(Membership, Membership.user_id, user_id)), None)

    def find_active_member(self, user_id: UUID) -> Caller | None:
        """Return None for a removed member or a deleted account. Any other non-member raises 403.

        `load_members` must have been given `user_id`, unless a stored row refers to it.
        """
        if membership := self.find_member(user_id):
            return create_caller(membership) if membership.active else None
        if user_id in self.deleted_user_ids:
            return None
        raise ForbiddenError(f"user_id {user_id} is not in org_id {self.caller.org_id}")

    def can_be_assigned(self, user_id: UUID) -> bool:
        member = self.find_active_member(user_id)
        return member is not None and member.can_access_site(self.writer.stream_id)

    def resolve_assignee(self, user_id: UUID | None) -> UUID | None:
        """Return the assignee to store, or raise 409 for a member without access to the site.

        Leaving the organisation unassigns a person's work, also work that arrives afterwards.
        """
        if user_id is None or self.find_active_member(user_id) is None:
            return None
        if not self.can_be_assigned(user_id):
            message = f"user_id {user_id} has no access to site_id {self.writer.stream_id}"
            raise ApiError(409, ErrorCode.ASSIGNEE_UNAVAILABLE, message)
        return user_id

    def save(self, row: SyncedRow) -> None:
        self.writer.save(row)
        self.rows.add(row)

    def delete(self, row: SyncedRow) -> None:
        self.writer.delete(row)
        self.rows.remove(row)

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
