"""Builds the overview's figures, and the lists behind them from the same records."""

from collections import Counter
from datetime import datetime
from typing import get_args
from uuid import UUID

from sqlalchemy.orm import Session

from shiftproof.schemas.overview import (
    AttendanceFigure,
    ChecklistFigure,
    Figure,
    OverviewFigures,
    OverviewRecord,
    OverviewRecordsResponse,
    OverviewResponse,
    SiteOverview,
)
from shiftproof.services.managed_sites import load_managed_sites, omit_archived_sites
from shiftproof.services.overview.attendance import list_attendance, list_attendance_records
from shiftproof.services.overview.checklists import list_checklist_records
from shiftproof.services.overview.open_issues import (
    count_corrective_tasks,
    count_incidents,
    list_incident_records,
    list_task_records,
)
from shiftproof.services.review_queue import count_queue_items
from shiftproof.services.tenancy import Caller

MAX_RECORD_COUNT = 1000


def read_overview(session: Session, caller: Caller, now: datetime) -> OverviewResponse:
    managed_sites = load_managed_sites(session, caller)
    sites = omit_archived_sites(managed_sites)
    site_ids = [site.id for site in sites]
    checklists = list_checklist_records(session, caller.org_id, sites, now)
    counts: Counter[tuple[UUID, Figure]] = Counter()
    counts.update((record.site_id, record.figure) for record in checklists)
    counts.update((entry.site_id, entry.figure) for entry in list_attendance(session, sites, now))
    for site_id, task_count in count_corrective_tasks(session, site_ids).items():
        counts[site_id, "correctiveTasks"] = task_count
    for site_id, incident_count in count_incidents(session, site_ids).items():
        counts[site_id, "incidents"] = incident_count
    next_due_times: dict[UUID, str | None] = {}
    for checklist in checklists:
        if checklist.figure == "due":
            next_due_times.setdefault(checklist.site_id, checklist.due_time)

    return OverviewResponse(
        sites=[
            SiteOverview(
                id=site.id,
                name=site.name,
                region_id=site.region_id,
                figures=OverviewFigures.model_validate(
                    {figure: counts[site.id, figure] for figure in get_args(Figure)}
                ),
                next_due_time=next_due_times.get(site.id),
            )
            for site in sites
        ],
        review_count=count_queue_items(session, managed_sites, now),
    )


def read_overview_records(
    session: Session, caller: Caller, site_id: UUID | None, figure: Figure | None, now: datetime
) -> OverviewRecordsResponse:
    """None for `site_id` covers all of the caller's sites, and for `figure` every figure."""
    sites = omit_archived_sites(load_managed_sites(session, caller, [site_id] if site_id else []))
    site_ids = [site.id for site in sites]
    figures = {figure} if figure else set(get_args(Figure))
    records: list[OverviewRecord] = []
    if figures.intersection(get_args(AttendanceFigure)):
        records += list_attendance_records(session, sites, now)
    if figures.intersection(get_args(ChecklistFigure)):
        records += list_checklist_records(session, caller.org_id, sites, now)
    if "incidents" in figures:
        records += list_incident_records(session, site_ids, MAX_RECORD_COUNT + 1)
    if "correctiveTasks" in figures:
        records += list_task_records(session, site_ids, MAX_RECORD_COUNT + 1)
    records = [record for record in records if record.figure in figures]
    return OverviewRecordsResponse(
        records=records[:MAX_RECORD_COUNT], is_truncated=len(records) > MAX_RECORD_COUNT
    )
