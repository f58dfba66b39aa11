"""Writes the schedule history of templates, which decides what was due on earlier dates."""

from datetime import datetime

from shiftproof.models.organisation import Site
from shiftproof.models.templates import Template
from shiftproof.schemas.templates import ScheduleFields, SchedulePeriod
from shiftproof.sync.context import PushContext


def append_schedule_period(
    context: PushContext, template: Template, schedule: ScheduleFields, start: datetime
) -> None:
    """The period omits archived sites, so that a closed site misses nothing."""
    history = template.schedule_history
    if history:
        # An edit that arrives late must not put the periods out of order.
        start = max(start, SchedulePeriod.model_validate(history[-1]).effective_from)
    sites = context.rows.list_by(Site, Site.org_id, template.org_id)
    archived_ids = {site.id for site in sites if site.archived}
    period = SchedulePeriod(effective_from=start, **dict(schedule))
    period.site_ids = [site_id for site_id in schedule.site_ids if site_id not in archived_ids]
    template.schedule_history = [*history, period.model_dump(mode="json")]


def record_archive_change(context: PushContext, site: Site, changed_at: datetime) -> None:
    """Start a new period of each template of `site`, which was just archived or restored."""
    for template in context.rows.list_by(Template, Template.org_id, site.org_id):
        if site.id in template.site_ids:
            schedule = ScheduleFields.model_validate(template)
            append_schedule_period(context, template, schedule, changed_at)
            context.save(template)
