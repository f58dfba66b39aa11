"""Removes a deleted user from the synced rows of one stream."""

from collections.abc import Sequence
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Text, cast, or_, select

from shiftproof.domain.redaction import Redactor
from shiftproof.models.attendance import TimeEntry, TimeReview
from shiftproof.models.audit import AuditEvent
from shiftproof.models.base import Base, JsonObject, SiteRow, SyncedRow
from shiftproof.models.organisation import Membership
from shiftproof.models.runs import Run
from shiftproof.models.tasks import Task
from shiftproof.streams import StreamWriter

LOCATION_COLUMNS = ("lat", "lng", "accuracy_m", "distance_m")
# A model, the column that names a person, and the columns that are cleared with that person.
PERSONAL_COLUMNS: list[tuple[type[SyncedRow], str, tuple[str, ...]]] = [
    (TimeEntry, "user_id", (*LOCATION_COLUMNS, "reason")),
    (TimeReview, "user_id", ("reason",)),
    (Run, "located_by", LOCATION_COLUMNS),
    (Run, "ended_by", ("abandon_reason",)),
    (Task, "completed_by", ("lat", "lng")),
]
PERSONAL_AUDIT_KEYS = {to_camel(name) for _, _, names in PERSONAL_COLUMNS for name in names}


def list_synced_models() -> list[type[SyncedRow]]:
    models = [mapper.class_ for mapper in Base.registry.mappers]
    return [model for model in models if issubclass(model, SyncedRow)]


def create_stream_condition(
    writer: StreamWriter, model: type[SyncedRow]
) -> ColumnElement[bool] | None:
    """Return None if the writer's stream holds no row of `model` that can be redacted."""
    is_in_org = model.org_id == writer.org_id
    if model is AuditEvent:
        return is_in_org & (AuditEvent.site_id == writer.site_id)
    if issubclass(model, SiteRow):
        return is_in_org & (model.site_id == writer.site_id) if writer.site_id else None
    return is_in_org if writer.site_id is None and model is not Membership else None


def list_candidate_rows(writer: StreamWriter, redactor: Redactor) -> Sequence[SyncedRow]:
    """Search each row's whole text form, so that no column needs to be listed."""
    words = redactor.list_search_words()
    rows: list[SyncedRow] = []
    for model in list_synced_models():
        if (is_in_stream := create_stream_condition(writer, model)) is None:
            continue
        row_text = cast(Base.metadata.tables[model.__tablename__].table_valued(), Text)
        matches = [row_text.icontains(word, autoescape=True) for word in words]
        query = select(model).where(is_in_stream, or_(*matches))
        rows += writer.session.scalars(query.execution_options(populate_existing=True))
    return rows


def clear_audit_values(values: JsonObject | None) -> JsonObject | None:
    return values and values | dict.fromkeys(values.keys() & PERSONAL_AUDIT_KEYS)


def clear_personal_columns(row: SyncedRow, user_id: UUID) -> None:
    for model, owner_column, names in PERSONAL_COLUMNS:
        if isinstance(row, model) and getattr(row, owner_column) == user_id:
            for name in names:
                setattr(row, name, None)


def clear_audit_events(writer: StreamWriter, user_id: UUID) -> None:
    events = select(AuditEvent).filter_by(site_id=writer.stream_id, actor_id=user_id)
    for event in writer.session.scalars(events).all():
        event.before, event.after = map(clear_audit_values, (event.before, event.after))
        if writer.session.is_modified(event):
            writer.save(event)


def redact_stream(writer: StreamWriter, redactor: Redactor, former_member_key: UUID) -> None:
    """Move the user's records to the former member, without their personal values."""
    user_id = redactor.user_id
    rows = list_candidate_rows(writer, redactor)
    # The coordinates in the organisation stream's events are the centres of sites.
    if writer.site_id:
        clear_audit_events(writer, user_id)
    for row in rows:
        clear_personal_columns(row, user_id)
        if isinstance(row, TimeEntry) and row.user_id == user_id:
            row.former_member_key = former_member_key
        for column in row.__table__.columns:
            value = getattr(row, column.name)
            if (redacted_value := redactor.redact_value(column.name, value)) != value:
                setattr(row, column.name, redacted_value)
        if writer.session.is_modified(row):
            writer.save(row)
