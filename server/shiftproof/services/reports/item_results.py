"""Counts the passed and failed items of a report's runs, as `calculate_score` does for one run."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import Text, cast, func, select, true
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult, RunStatus
from shiftproof.domain.grading import can_fail
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.templates import TemplateVersion
from shiftproof.services.reports.scope import ReportScope, load_versions


@dataclass(frozen=True)
class ItemResultGroup:
    """The runs of one date in which an item had the same result."""

    for_date: date
    is_completed: bool
    item_id: UUID
    # The newest version under which the item was answered.
    version: TemplateVersion
    has_failed: bool
    run_count: int
    # Any one of the runs. Set only if the item failed.
    failed_run_id: UUID | None


def load_item_results(session: Session, scope: ReportScope) -> list[ItemResultGroup]:
    """Items that cannot fail, and those answered only with N/A, are omitted."""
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
    rows = session.execute(
        select(
            *keys,
            func.count().label("run_count"),
            func.max(cast(Run.id, Text)).filter(items.c.has_failed).label("failed_run_id"),
        )
        .join_from(Run, items, true())
        .where(scope.run_condition)
        .group_by(*keys)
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
                    for_date=row.for_date,
                    is_completed=row.status is RunStatus.COMPLETED,
                    item_id=row.item_id,
                    version=max(answered_versions, key=lambda version: version.number),
                    has_failed=row.has_failed,
                    run_count=row.run_count,
                    failed_run_id=UUID(row.failed_run_id) if row.has_failed else None,
                )
            )
    return groups
