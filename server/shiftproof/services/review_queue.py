"""What waits for a manager across their sites: flagged time, failed checks and incidents."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, and_, case, func, or_, select, union
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from shiftproof.domain.enums import IncidentSeverity, ResponseResult
from shiftproof.domain.task_status import FINAL_STATUSES
from shiftproof.errors import ForbiddenError
from shiftproof.models.attendance import TimeEntry
from shiftproof.models.handovers import Incident
from shiftproof.models.organisation import Site
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.handovers import IncidentDocument
from shiftproof.schemas.timesheets import FailedCheck, ReviewQueueResponse, WorkSessionRecord
from shiftproof.services.tenancy import Caller
from shiftproof.services.work_sessions import (
    describe_work_session,
    load_work_sessions,
    select_sessions_needing_review,
)

MAX_LIST_LENGTH = 200
# A failed check stays longer than this only while its corrective task is open.
FAILED_CHECK_PERIOD = timedelta(days=7)
SEVERITY_RANKS = {IncidentSeverity.HIGH: 0, IncidentSeverity.MEDIUM: 1, IncidentSeverity.LOW: 2}


def list_managed_site_ids(session: Session, caller: Caller, site_id: UUID | None) -> list[UUID]:
    caller.require_manager()
    org_site_ids = session.scalars(select(Site.id).where(Site.org_id == caller.org_id))
    site_ids = list(filter(caller.can_access_site, org_site_ids))
    if site_id and site_id not in site_ids:
        raise ForbiddenError(f"site_id {site_id} is not one of the caller's sites")
    return [site_id] if site_id else site_ids


def list_unreviewed_sessions(
    session: Session, site_ids: list[UUID]
) -> tuple[list[WorkSessionRecord], int]:
    """Return the newest work sessions that need review, and the count of all of them."""
    unreviewed = select_sessions_needing_review(site_ids).subquery()
    rows = session.execute(
        select(TimeEntry.id, func.count().over().label("total_count"))
        .join(unreviewed, unreviewed.c.clock_in_id == TimeEntry.id)
        .order_by(TimeEntry.device_time.desc())
        .limit(MAX_LIST_LENGTH)
    ).all()
    records = [
        describe_work_session(work_session, needs_review=True)
        for work_session in reversed(load_work_sessions(session, [row.id for row in rows]))
    ]
    return records, rows[0].total_count if rows else 0


def list_failed_checks(session: Session, site_ids: list[UUID]) -> tuple[list[FailedCheck], int]:
    """Return one check per run and item, those with an open task first, and the count of all."""
    since = datetime.now(UTC).date() - FAILED_CHECK_PERIOD
    is_task_open = Task.status.not_in(FINAL_STATUSES)
    run_ids: CompoundSelect[Any] = union(
        select(Run.id).where(Run.site_id.in_(site_ids), Run.for_date >= since),
        select(Task.source_run_id).where(Task.site_id.in_(site_ids), is_task_open),
    )
    first_failure_ids = (
        select(ItemResponse.id)
        .where(ItemResponse.run_id.in_(run_ids), ItemResponse.result == ResponseResult.FAIL)
        .ext(distinct_on(ItemResponse.run_id, ItemResponse.item_id))
        .order_by(ItemResponse.run_id, ItemResponse.item_id, ItemResponse.answered_at)
    )
    rows = session.execute(
        select(ItemResponse, TemplateVersion, Task, func.count().over().label("total_count"))
        .join(Run, Run.id == ItemResponse.run_id)
        .join(TemplateVersion, TemplateVersion.id == ItemResponse.template_version_id)
        .outerjoin(
            Task, and_(Task.source_run_id == Run.id, Task.source_item_id == ItemResponse.item_id)
        )
        .where(ItemResponse.id.in_(first_failure_ids), or_(Run.for_date >= since, is_task_open))
        .order_by(func.coalesce(is_task_open, False).desc(), ItemResponse.answered_at.desc())
        .limit(MAX_LIST_LENGTH)
    ).all()
    checks = [
        FailedCheck(
            run_id=response.run_id,
            item_id=response.item_id,
            site_id=response.site_id,
            checklist_name=version.name,
            item_label=next(
                item["label"] for item in version.items if item["id"] == str(response.item_id)
            ),
            answered_at=response.answered_at,
            task=task,
        )
        for response, version, task, _ in rows
    ]
    return checks, rows[0].total_count if rows else 0


def list_open_incidents(
    session: Session, site_ids: list[UUID]
) -> tuple[list[IncidentDocument], int]:
    """Return the most severe unresolved incidents, and the count of all of them."""
    rows = session.execute(
        select(Incident, func.count().over().label("total_count"))
        .where(Incident.site_id.in_(site_ids), ~Incident.resolved)
        .order_by(case(SEVERITY_RANKS, value=Incident.severity), Incident.created_at.desc())
        .limit(MAX_LIST_LENGTH)
    ).all()
    incidents = [IncidentDocument.model_validate(row.Incident) for row in rows]
    return incidents, rows[0].total_count if rows else 0


def read_review_queue(
    session: Session, caller: Caller, site_id: UUID | None
) -> ReviewQueueResponse:
    site_ids = list_managed_site_ids(session, caller, site_id)
    work_sessions, work_session_count = list_unreviewed_sessions(session, site_ids)
    failed_checks, failed_check_count = list_failed_checks(session, site_ids)
    incidents, incident_count = list_open_incidents(session, site_ids)
    return ReviewQueueResponse(
        work_sessions=work_sessions,
        work_session_count=work_session_count,
        failed_checks=failed_checks,
        failed_check_count=failed_check_count,
        incidents=incidents,
        incident_count=incident_count,
    )
