"""Counts the occurrences of a daily checklist over many sites and dates."""

from collections import Counter, defaultdict
from collections.abc import Hashable, Mapping, Sequence, Set
from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from shiftproof.domain.schedule import (
    OccurrenceState,
    find_occurrence,
)
from shiftproof.models.organisation import Site
from shiftproof.schemas.templates import TemplateDocument

OccurrenceCounts = Counter[tuple[date, OccurrenceState]]


def group_equivalent_sites(
    template: TemplateDocument, sites: Sequence[Site], from_date: date
) -> list[list[Site]]:
    """Group the sites for which `find_occurrence` has the same result from `from_date` on."""
    # No time zone's day starts this early, so earlier values of created_at are equivalent.
    before_period = datetime.combine(from_date - timedelta(days=1), time.min, UTC)
    site_id_sets = [set(template.site_ids)]
    site_id_sets += [set(period.site_ids) for period in template.schedule_history]
    groups: defaultdict[Hashable, list[Site]] = defaultdict(list)
    for site in sites:
        assignments = tuple(site.id in site_ids for site_ids in site_id_sets)
        if any(assignments):
            created_at = max(site.created_at, before_period)
            clocks = (site.timezone, site.day_start, *site.earlier_clocks)
            groups[clocks, site.archived, created_at, assignments].append(site)
    return list(groups.values())


def count_occurrences(
    template: TemplateDocument,
    sites: Sequence[Site],
    dates: Sequence[date],
    completed_site_ids: Mapping[date, Set[UUID]],
    now: datetime,
) -> OccurrenceCounts:
    """Evaluate the schedule once per group of sites, since a chain's sites share few schedules."""
    counts: OccurrenceCounts = Counter()
    for group in group_equivalent_sites(template, sites, dates[0]):
        site_ids = {site.id for site in group}
        for site_date in dates:
            completed_count = len(site_ids.intersection(completed_site_ids.get(site_date, ())))
            site_counts = {True: completed_count, False: len(site_ids) - completed_count}
            for is_completed, site_count in site_counts.items():
                if site_count == 0:
                    continue
                occurrence = find_occurrence(
                    template, group[0], site_date, is_completed=is_completed, now=now
                )
                if occurrence:
                    counts[site_date, occurrence.state] += site_count
    return counts
