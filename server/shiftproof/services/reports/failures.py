"""The items that fail most, and how long their fixes take."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import extract, func, or_, select
from sqlalchemy.orm import Session

from shiftproof.domain.enums import TaskStatus
from shiftproof.models.runs import Run
from shiftproof.models.tasks import Task
from shiftproof.schemas.reports import FailingItem, FailuresResponse, FixTimes, ReportRequest
from shiftproof.services.reports.item_results import ItemResultGroup, load_item_results
from shiftproof.services.reports.scope import ReportScope, load_report_scope
from shiftproof.services.tenancy import Caller

MAX_FAILING_ITEM_COUNT = 20


def find_failing_item(groups: Sequence[ItemResultGroup]) -> FailingItem | None:
    """Sum the `groups` of one item. Return None if it never failed."""
    failures = [group for group in groups if group.has_failed]
    if not failures:
        return None
    version = max((group.version for group in groups), key=lambda version: version.number)
    item = version.items_by_id[groups[0].item_id]
    return FailingItem(
        template_id=version.template_id,
        item_id=item.id,
        template_name=version.name,
        label=item.label,
        critical=item.critical,
        fail_count=sum(group.run_count for group in failures),
        check_count=sum(group.run_count for group in groups),
        last_failed_run_id=max(failures, key=lambda group: max(group.run_counts)).failed_run_id,
    )


def list_failing_items(session: Session, scope: ReportScope) -> list[FailingItem]:
    """Failures count in unfinished and abandoned runs too."""
    groups_by_item: defaultdict[tuple[UUID, UUID], list[ItemResultGroup]] = defaultdict(list)
    for group in load_item_results(session, scope):
        groups_by_item[group.version.template_id, group.item_id].append(group)
    items = [item for groups in groups_by_item.values() if (item := find_failing_item(groups))]
    items.sort(key=lambda item: (-item.fail_count, item.check_count, item.label, item.item_id))
    return items[:MAX_FAILING_ITEM_COUNT]


def calculate_fix_times(session: Session, scope: ReportScope) -> FixTimes:
    is_fixed = Task.status == TaskStatus.DONE
    is_on_time = or_(Task.due_at.is_(None), Task.completed_at <= Task.due_at)
    # The two instants can come from different devices' clocks, so the difference can be negative.
    fix_seconds = func.greatest(extract("epoch", Task.completed_at - Task.created_at), 0)
    row = session.execute(
        select(
            func.count().filter(is_fixed).label("fixed_count"),
            func.count().filter(is_fixed, is_on_time).label("fixed_on_time_count"),
            func.count().filter(~is_fixed).label("open_count"),
            func.percentile_cont(0.5)
            .within_group(fix_seconds)
            .filter(is_fixed)
            .label("median_seconds"),
            func.max(fix_seconds).filter(is_fixed).label("longest_seconds"),
        )
        .join_from(Task, Run, Run.id == Task.source_run_id)
        .where(scope.run_condition, Task.status != TaskStatus.CANCELLED)
    ).one()
    return FixTimes.model_validate(row)


def read_failures(session: Session, caller: Caller, request: ReportRequest) -> FailuresResponse:
    scope = load_report_scope(session, caller, request)
    return FailuresResponse(
        items=list_failing_items(session, scope), fix_times=calculate_fix_times(session, scope)
    )
