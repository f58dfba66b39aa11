"""Today's daily checklists, and yesterday's missed ones."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import RunStatus, Schedule
from shiftproof.domain.ids import derive_daily_run_id
from shiftproof.domain.schedule import find_occurrence
from shiftproof.domain.site_time import get_site_date
from shiftproof.models.organisation import Site
from shiftproof.models.runs import Run
from shiftproof.schemas.overview import ChecklistRecord
from shiftproof.schemas.templates import TemplateDocument
from shiftproof.services.managed_sites import load_published_templates

ONE_DAY = timedelta(days=1)


def find_checklist_record(
    template: TemplateDocument, site: Site, site_date: date, run: Run | None, now: datetime
) -> ChecklistRecord | None:
    completed_run = run if run and run.status is RunStatus.COMPLETED else None
    occurrence = find_occurrence(
        template, site, site_date, is_completed=completed_run is not None, now=now
    )
    if occurrence is None:
        return None
    return ChecklistRecord(
        type="checklist",
        figure=occurrence.state.value,
        id=run.id if run else derive_daily_run_id(template.id, site.id, site_date),
        site_id=site.id,
        name=template.name,
        due_time=occurrence.due_time,
        due_at=occurrence.due_at,
        is_started=run is not None,
        completed_at=completed_run.completed_at if completed_run else None,
        completed_by=completed_run.ended_by if completed_run else None,
    )


def list_checklist_records(
    session: Session, org_id: UUID, sites: Sequence[Site], now: datetime
) -> list[ChecklistRecord]:
    """Return the records in the order in which they are due."""
    if not sites:
        return []
    site_dates = {site.id: get_site_date(now, site.timezone, site.day_start) for site in sites}
    daily_runs = session.scalars(
        select(Run).where(
            Run.site_id.in_(site_dates),
            Run.for_date.between(min(site_dates.values()) - ONE_DAY, max(site_dates.values())),
            Run.schedule == Schedule.DAILY,
        )
    )
    runs = {(run.template_id, run.site_id, run.for_date): run for run in daily_runs}
    sites_by_id = {site.id: site for site in sites}
    records = []
    for template in load_published_templates(session, org_id):
        past_site_ids = (period.site_ids for period in template.schedule_history)
        for site_id in set(template.site_ids).union(*past_site_ids).intersection(sites_by_id):
            today = site_dates[site_id]
            for site_date in (today - ONE_DAY, today):
                run = runs.get((template.id, site_id, site_date))
                record = find_checklist_record(template, sites_by_id[site_id], site_date, run, now)
                if record and (site_date == today or record.figure == "missed"):
                    records.append(record)
    return sorted(records, key=lambda record: (record.due_at, record.name, record.site_id))
