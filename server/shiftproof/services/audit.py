"""Appending audit events."""

from collections.abc import Mapping
from datetime import UTC, datetime
from functools import cache
from uuid import UUID, uuid4

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python

from shiftproof.domain.enums import AuditAction
from shiftproof.models.audit import AuditEvent
from shiftproof.models.base import JsonObject, SyncedRow
from shiftproof.schemas.base import format_instant
from shiftproof.streams import StreamWriter

get_field_alias = cache(to_camel)


def serialize_fields(fields: Mapping[str, object] | None) -> JsonObject | None:
    if fields is None:
        return None
    return {
        get_field_alias(name): (
            format_instant(value) if isinstance(value, datetime) else to_jsonable_python(value)
        )
        for name, value in fields.items()
    }


def record_audit_event(
    writer: StreamWriter,
    row: SyncedRow,
    action: AuditAction,
    *,
    actor_id: UUID | None,
    device_time: datetime,
    before: Mapping[str, object] | None = None,
    after: Mapping[str, object] | None = None,
) -> None:
    """Append an event about `row`. `before` and `after` are keyed by attribute name."""
    writer.save(
        AuditEvent(
            id=uuid4(),
            org_id=writer.org_id,
            site_id=writer.site_id,
            actor_id=actor_id,
            action=action,
            doc_collection=row.collection,
            doc_id=row.id,
            before=serialize_fields(before),
            after=serialize_fields(after),
            device_time=device_time,
            server_time=datetime.now(UTC),
        )
    )


def save_audited_changes(
    writer: StreamWriter,
    row: SyncedRow,
    changes: dict[str, object],
    actor_id: UUID | None,
    action: AuditAction = AuditAction.EDITED,
) -> None:
    """Set the attributes that `changes` names, and append their audit event."""
    before = {name: getattr(row, name) for name in changes}
    for name, value in changes.items():
        setattr(row, name, value)
    writer.save(row)
    now = datetime.now(UTC)
    record_audit_event(
        writer, row, action, actor_id=actor_id, device_time=now, before=before, after=changes
    )
