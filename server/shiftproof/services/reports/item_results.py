"""Counts the passed and failed items of a report's runs, as `calculate_score` does for one run."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Subquery, Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult, RunStatus
from shiftproof.domain.grading import can_fail
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.templates import TemplateVersion
from shiftproof.services.reports.scope import ReportScope, load_versions


@dataclass(frozen=True)
class ItemResultGroup:
    """The runs in which an item had the same result."""

    is_completed: bool
    item_id: UUID
    # The newest version under which the item was answered.
    version: TemplateVersion
    has_failed: bool
    run_counts: dict[date, int]
    # A run of the last date. Set only if the item failed.
    failed_run_id: UUID | None

    @property
    def run_count(self) -> int:
        return sum(self.run_counts.values())


def select_daily_results(scope: ReportScope) -> Subquery:
    """Count the runs of each date in which an item had the same result."""
    # LATERAL reads each run's answers by index, so the cost does not depend on older records.
    items = (
        select(
            ItemResponse.item_id,
            func.bool_or(ItemResponse.result == ResponseResult.FAIL).label("has_failed"),
            func.array_agg(ItemResponse.template_version_id).label("version_ids"),
        )
        .where(
            ItemResponse.run_id == Run.id,
            ItemResponse.result.in_([ResponseResult.PASS, ResponseResult.FAIL]),
        )
        .group_by(ItemResponse.item_id)
        .lateral()
    )
    keys = (Run.for_date, Run.status, items.c.item_id, items.c.has_failed, items.c.version_ids)
    return (
        select(
            *keys,
            func.count().label("run_count"),
            func.max(cast(Run.id, Text)).filter(items.c.has_failed).label("failed_run_id"),
        )
        .join_from(Run, items, true())
        .where(scope.run_condition)
        .group_by(*keys)
        .subquery()
    )


def load_item_results(session: Session, scope: ReportScope) -> list[ItemResultGroup]:
    """Items that cannot fail, and those answered only with N/A, are omitted."""
    days = select_daily_results(scope).c
    keys = (days.status, days.item_id, days.has_failed, days.version_ids)
    failed_run_ids = func.array_agg(aggregate_order_by(days.failed_run_id, days.for_date.desc()))
    rows = session.execute(
        select(
            *keys,
            func.array_agg(days.for_date).label("dates"),
            func.array_agg(days.run_count).label("run_counts"),
            failed_run_ids[1].label("failed_run_id"),
        ).group_by(*keys)
    ).all()
    versions = load_versions(
        session, (version_id for row in rows for version_id in row.version_ids)
    )

    groups = []
    for row in rows:
        answered_versions = [versions[version_id] for version_id in row.version_ids]
        if any(can_fail(version.items_by_id[row.item_id]) for version in answered_versions):
            groups.append(
                ItemResultGroup(
                    is_completed=row.status is RunStatus.COMPLETED,
                    item_id=row.item_id,
                    version=max(answered_versions, key=lambda version: version.number),
                    has_failed=row.has_failed,
                    run_counts=dict(zip(row.dates, row.run_counts, strict=True)),
                    failed_run_id=UUID(row.failed_run_id) if row.has_failed else None,
                )
            )
    return groups
