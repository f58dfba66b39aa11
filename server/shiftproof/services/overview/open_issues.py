"""Open corrective tasks and unresolved incidents."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, literal, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import IncidentSeverity, TaskSource, TaskStatus
from shiftproof.domain.task_status import FINAL_STATUSES
from shiftproof.models.handovers import Incident
from shiftproof.models.tasks import Task
from shiftproof.schemas.overview import CorrectiveTaskRecord, OpenIncidentRecord

# Listed, because the index on status serves IN but not NOT IN.
OPEN_TASK_STATUSES = [status for status in TaskStatus if status not in FINAL_STATUSES]
SEVERITY_RANKS = {IncidentSeverity.HIGH: 0, IncidentSeverity.MEDIUM: 1, IncidentSeverity.LOW: 2}
# Most severe first, and then newest first.
INCIDENT_ORDER = (case(SEVERITY_RANKS, value=Incident.severity), Incident.created_at.desc())


def create_task_condition(site_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return and_(
        Task.site_id.in_(site_ids),
        Task.status.in_(OPEN_TASK_STATUSES),
        Task.source == TaskSource.CORRECTIVE,
    )


def create_incident_condition(site_ids: Sequence[UUID]) -> ColumnElement[bool]:
    return and_(Incident.site_id.in_(site_ids), ~Incident.resolved)


def count_corrective_tasks(session: Session, site_ids: Sequence[UUID]) -> dict[UUID, int]:
    statement = select(Task.site_id, func.count()).where(create_task_condition(site_ids))
    return dict(session.execute(statement.group_by(Task.site_id)).all())


def count_incidents(session: Session, site_ids: Sequence[UUID]) -> dict[UUID, int]:
    statement = select(Incident.site_id, func.count()).where(create_incident_condition(site_ids))
    rows = session.execute(statement.group_by(Incident.site_id))
    return dict(rows.all())


def list_task_records(
    session: Session, site_ids: Sequence[UUID], limit: int
) -> list[CorrectiveTaskRecord]:
    """Return the first `limit` tasks by due time."""
    rows = session.execute(
        select(
            literal("task").label("type"),
            literal("correctiveTasks").label("figure"),
            *Task.__table__.columns,
        )
        .where(create_task_condition(site_ids))
        .order_by(Task.due_at, Task.id)
        .limit(limit)
    )
    return [CorrectiveTaskRecord.model_validate(row) for row in rows]


def list_incident_records(
    session: Session, site_ids: Sequence[UUID], limit: int
) -> list[OpenIncidentRecord]:
    rows = session.execute(
        select(
            literal("incident").label("type"),
            literal("incidents").label("figure"),
            *Incident.__table__.columns,
        )
        .where(create_incident_condition(site_ids))
        .order_by(*INCIDENT_ORDER)
        .limit(limit)
    )
    return [OpenIncidentRecord.model_validate(row) for row in rows]
