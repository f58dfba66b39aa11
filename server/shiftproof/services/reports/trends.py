"""Completion and score for each date of a period."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult, RunStatus, Schedule
from shiftproof.domain.occurrence_counts import OccurrenceCounts, count_occurrences
from shiftproof.domain.periods import list_dates
from shiftproof.domain.run_results import calculate_percent
from shiftproof.domain.schedule import OccurrenceState
from shiftproof.models.runs import Run
from shiftproof.schemas.reports import ReportRequest, TrendDay, TrendFigures, TrendsResponse
from shiftproof.services.managed_sites import load_published_templates
from shiftproof.services.reports.item_results import load_item_results
from shiftproof.services.reports.scope import ReportScope, load_report_scope
from shiftproof.services.tenancy import Caller

ResultCounts = Counter[tuple[date, ResponseResult]]


def load_completed_site_ids(
    session: Session, scope: ReportScope
) -> defaultdict[UUID, dict[date, set[UUID]]]:
    """Return, by template id and date, the sites that completed the daily run."""
    rows = session.execute(
        select(Run.template_id, Run.for_date, func.array_agg(Run.site_id))
        .where(
            scope.run_condition, Run.schedule == Schedule.DAILY, Run.status == RunStatus.COMPLETED
        )
        .group_by(Run.template_id, Run.for_date)
    )
    completed_site_ids: defaultdict[UUID, dict[date, set[UUID]]] = defaultdict(dict)
    for template_id, for_date, site_ids in rows:
        completed_site_ids[template_id][for_date] = set(site_ids)
    return completed_site_ids


def count_results(session: Session, scope: ReportScope) -> ResultCounts:
    counts: ResultCounts = Counter()
    for group in load_item_results(session, scope):
        if group.is_completed:
            result = ResponseResult.FAIL if group.has_failed else ResponseResult.PASS
            for for_date, run_count in group.run_counts.items():
                counts[for_date, result] += run_count
    return counts


def sum_figures(
    dates: Sequence[date], occurrences: OccurrenceCounts, results: ResultCounts
) -> TrendFigures:
    done_count = sum(occurrences[day, OccurrenceState.DONE] for day in dates)
    missed_count = sum(occurrences[day, OccurrenceState.MISSED] for day in dates)
    overdue_count = sum(occurrences[day, OccurrenceState.OVERDUE] for day in dates)
    pass_count = sum(results[day, ResponseResult.PASS] for day in dates)
    fail_count = sum(results[day, ResponseResult.FAIL] for day in dates)
    return TrendFigures(
        done_count=done_count,
        missed_count=missed_count,
        overdue_count=overdue_count,
        completion_percent=calculate_percent(done_count, missed_count + overdue_count),
        pass_count=pass_count,
        fail_count=fail_count,
        score_percent=calculate_percent(pass_count, fail_count),
    )


def read_trends(
    session: Session, caller: Caller, request: ReportRequest, now: datetime
) -> TrendsResponse:
    scope = load_report_scope(session, caller, request)
    dates = list_dates(request.from_date, request.to_date)
    completed_site_ids = load_completed_site_ids(session, scope)
    occurrences: OccurrenceCounts = Counter()
    for template in load_published_templates(session, caller.org_id, request.template_id):
        occurrences += count_occurrences(
            template, scope.sites, dates, completed_site_ids[template.id], now
        )
    results = count_results(session, scope)
    return TrendsResponse(
        total=sum_figures(dates, occurrences, results),
        days=[
            TrendDay(date=day, **dict(sum_figures([day], occurrences, results))) for day in dates
        ],
    )
