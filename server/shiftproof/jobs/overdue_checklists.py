"""Tells supervisors when a daily checklist passes its due time."""

from collections import defaultdict
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, and_, any_, literal, select, union
from sqlalchemy.orm import Session

from shiftproof.domain.enums import NotificationKind, RunStatus, Schedule
from shiftproof.domain.ids import derive_daily_run_id
from shiftproof.domain.schedule import OccurrenceState, find_occurrence, was_scheduled_by_due_time
from shiftproof.domain.site_time import get_site_date
from shiftproof.models.notifications import Notification
from shiftproof.models.organisation import Site
from shiftproof.models.runs import Run
from shiftproof.models.templates import Template
from shiftproof.notifications import Audience, NotificationEvent, store_notifications
from shiftproof.schemas.templates import TemplateDocument
from shiftproof.settings import JobSettings


def find_overdue_event(template: Template, site: Site, now: datetime) -> NotificationEvent | None:
    """Return the event if today's due time has passed. Its `occurrence_id` is the run's id."""
    document = TemplateDocument.model_validate(template)
    site_date = get_site_date(now, site.timezone, site.day_start)
    occurrence = find_occurrence(document, site, site_date, is_completed=False, now=now)
    if (
        occurrence is None
        or occurrence.state is not OccurrenceState.OVERDUE
        or not was_scheduled_by_due_time(document, site, site_date, occurrence.due_at)
    ):
        return None
    return NotificationEvent(
        NotificationKind.CHECKLIST_OVERDUE,
        template.id,
        [Audience.SUPERVISORS],
        actor_id=None,
        occurred_at=occurrence.due_at,
        occurrence_id=derive_daily_run_id(template.id, site.id, site_date),
    )


def load_settled_run_ids(session: Session, run_ids: list[UUID]) -> set[UUID]:
    """Return those of `run_ids` that are completed or already reported."""
    id_array = literal(run_ids, ARRAY(Uuid))
    completed = select(Run.id).where(Run.id == any_(id_array), Run.status == RunStatus.COMPLETED)
    reported = select(Notification.occurrence_id).where(
        Notification.occurrence_id == any_(id_array)
    )
    return set(session.scalars(union(completed, reported)))


def report_overdue_checklists(session: Session, _settings: JobSettings) -> None:
    now = datetime.now(UTC)
    scheduled = session.execute(
        select(Template, Site)
        .join(Site, and_(Site.org_id == Template.org_id, Site.id == any_(Template.site_ids)))
        .where(
            Template.active,
            Template.schedule == Schedule.DAILY,
            Template.due_time.is_not(None),
            Template.current_version_id.is_not(None),
            ~Site.archived,
        )
    )
    overdue_by_run_id = {
        event.occurrence_id: (site, event)
        for template, site in scheduled
        if (event := find_overdue_event(template, site, now)) and event.occurrence_id
    }
    settled_run_ids = load_settled_run_ids(session, list(overdue_by_run_id))
    events_by_site: defaultdict[Site, list[NotificationEvent]] = defaultdict(list)
    for run_id, (site, overdue_event) in overdue_by_run_id.items():
        if run_id not in settled_run_ids:
            events_by_site[site].append(overdue_event)
    for site, events in events_by_site.items():
        store_notifications(session, site.org_id, site.id, events)
        session.commit()
