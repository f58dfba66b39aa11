"""What waits for a manager across their sites: flagged time, failed checks and incidents."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, and_, func, select, true, union
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult
from shiftproof.models.attendance import TimeEntry
from shiftproof.models.handovers import Incident
from shiftproof.models.organisation import Site
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.review_queue import FailedCheck, ReviewQueueResponse
from shiftproof.services.managed_sites import load_managed_sites, omit_archived_sites
from shiftproof.services.overview.open_issues import (
    INCIDENT_ORDER,
    OPEN_TASK_STATUSES,
    create_incident_condition,
    create_task_condition,
)
from shiftproof.services.tenancy import Caller
from shiftproof.services.work_sessions import load_work_sessions

MAX_LIST_LENGTH = 200
# A failed check stays longer than this only while its corrective task is open.
FAILED_CHECK_PERIOD = timedelta(days=7)


@dataclass(frozen=True)
class QueueQueries:
    """What the queue holds. Its lists and the overview's count both read these."""

    clock_ins: Select[Any]
    failed_response_ids: CompoundSelect[Any]
    incidents: Select[Any]


def select_first_failures(
    parent: type[Run | Task], *conditions: ColumnElement[bool]
) -> Select[Any]:
    """Select the id of the first failed answer to each item, among those of each `parent` row."""
    # LATERAL reads each run's answers by index, so the cost does not depend on older records.
    failures = (
        select(ItemResponse.id)
        .where(ItemResponse.result == ResponseResult.FAIL, *conditions)
        .ext(distinct_on(ItemResponse.item_id))
        .order_by(ItemResponse.item_id, ItemResponse.answered_at, ItemResponse.id)
        .lateral()
    )
    return select(failures.c.id).join_from(parent, failures, true())


def create_task_join_condition() -> ColumnElement[bool]:
    return and_(
        Task.source_run_id == ItemResponse.run_id, Task.source_item_id == ItemResponse.item_id
    )


def create_queue_queries(sites: Sequence[Site], now: datetime) -> QueueQueries:
    """Time at an archived site is still paid. Its tasks and incidents can no longer be closed."""
    open_site_ids = [site.id for site in omit_archived_sites(sites)]
    recent_failures = select_first_failures(Run, ItemResponse.run_id == Run.id).where(
        Run.site_id.in_(open_site_ids), Run.for_date >= now.date() - FAILED_CHECK_PERIOD
    )
    unfixed_failures = select_first_failures(Task, create_task_join_condition()).where(
        create_task_condition(open_site_ids)
    )
    return QueueQueries(
        clock_ins=select(TimeEntry.id).where(
            TimeEntry.site_id.in_([site.id for site in sites]), TimeEntry.needs_review
        ),
        failed_response_ids=union(recent_failures, unfixed_failures),
        incidents=select(Incident).where(create_incident_condition(open_site_ids)),
    )


def count_rows(session: Session, query: Select[Any] | CompoundSelect[Any]) -> int:
    return session.execute(select(func.count()).select_from(query.subquery())).scalar_one()


def count_queue_items(session: Session, sites: Sequence[Site], now: datetime) -> int:
    queries = create_queue_queries(sites, now)
    return (
        count_rows(session, queries.clock_ins)
        + count_rows(session, queries.failed_response_ids)
        + count_rows(session, queries.incidents)
    )


def list_failed_checks(session: Session, response_ids: CompoundSelect[Any]) -> list[FailedCheck]:
    """Return those with an open task first, and then the newest."""
    failures = response_ids.subquery()
    is_task_open = func.coalesce(Task.status.in_(OPEN_TASK_STATUSES), False)
    rows = session.execute(
        select(ItemResponse, TemplateVersion, Task)
        .join_from(ItemResponse, failures, failures.c.id == ItemResponse.id)
        .join(TemplateVersion, TemplateVersion.id == ItemResponse.template_version_id)
        .outerjoin(Task, create_task_join_condition())
        .order_by(is_task_open.desc(), ItemResponse.answered_at.desc())
        .limit(MAX_LIST_LENGTH)
    )
    return [
        FailedCheck(
            run_id=response.run_id,
            item_id=response.item_id,
            site_id=response.site_id,
            checklist_name=version.name,
            item_label=version.items_by_id[response.item_id].label,
            answered_at=response.answered_at,
            task=task,
        )
        for response, version, task in rows
    ]


def read_review_queue(
    session: Session, caller: Caller, site_id: UUID | None, now: datetime
) -> ReviewQueueResponse:
    sites = load_managed_sites(session, caller, [site_id] if site_id else [])
    queries = create_queue_queries(sites, now)
    newest_clock_in_ids = session.scalars(
        queries.clock_ins.order_by(TimeEntry.device_time.desc()).limit(MAX_LIST_LENGTH)
    ).all()
    incidents = queries.incidents.order_by(*INCIDENT_ORDER).limit(MAX_LIST_LENGTH)
    return ReviewQueueResponse(
        work_sessions=load_work_sessions(session, newest_clock_in_ids)[::-1],
        work_session_count=count_rows(session, queries.clock_ins),
        failed_checks=list_failed_checks(session, queries.failed_response_ids),
        failed_check_count=count_rows(session, queries.failed_response_ids),
        incidents=session.scalars(incidents).all(),
        incident_count=count_rows(session, queries.incidents),
    )
