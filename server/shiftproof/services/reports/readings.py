"""A number item's readings, against the limits of the version that each author saw."""

from typing import Any
from uuid import UUID

from sqlalchemy import Numeric, RowMapping, Subquery, cast, func, select, true
from sqlalchemy.orm import Session

from shiftproof.domain.enums import ResponseResult
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.schemas.reports import (
    FailedReading,
    ReadingDay,
    ReadingLimits,
    ReadingsRequest,
    ReadingsResponse,
)
from shiftproof.services.reports.scope import ReportScope, load_report_scope, load_versions
from shiftproof.services.tenancy import Caller

MAX_FAILED_READING_COUNT = 20


def select_readings(scope: ReportScope, item_id: UUID) -> Subquery:
    # OFFSET 0 stops PostgreSQL from flattening the subquery into a scan of every answer.
    answers = (
        select(
            ItemResponse.id,
            ItemResponse.template_version_id,
            ItemResponse.answered_at,
            (ItemResponse.result == ResponseResult.FAIL).label("has_failed"),
            # The sum of large floats overflows, while a numeric one does not.
            cast(ItemResponse.value, Numeric).label("value"),
        )
        .where(
            ItemResponse.run_id == Run.id,
            ItemResponse.item_id == item_id,
            ItemResponse.result.in_([ResponseResult.PASS, ResponseResult.FAIL]),
            func.jsonb_typeof(ItemResponse.value) == "number",
        )
        .offset(0)
        .lateral()
    )
    return (
        select(Run.id.label("run_id"), Run.site_id, Run.for_date, answers)
        .join_from(Run, answers, true())
        .where(scope.run_condition)
        .subquery()
    )


def read_readings(session: Session, caller: Caller, request: ReadingsRequest) -> ReadingsResponse:
    readings = select_readings(load_report_scope(session, caller, request), request.item_id)
    day_rows = (
        session.execute(
            select(
                readings.c.for_date.label("date"),
                readings.c.template_version_id,
                func.count().label("reading_count"),
                func.count().filter(readings.c.has_failed).label("fail_count"),
                func.min(readings.c.value).label("lowest"),
                func.avg(readings.c.value).label("mean"),
                func.max(readings.c.value).label("highest"),
            )
            .group_by(readings.c.for_date, readings.c.template_version_id)
            .order_by(readings.c.for_date, func.min(readings.c.answered_at))
        )
        .mappings()
        .all()
    )
    failed_rows = (
        session.execute(
            select(readings)
            .where(readings.c.has_failed)
            .order_by(readings.c.answered_at.desc(), readings.c.id)
            .limit(MAX_FAILED_READING_COUNT)
        )
        .mappings()
        .all()
    )
    versions = load_versions(
        session, (row["template_version_id"] for row in [*day_rows, *failed_rows])
    )

    def add_limits(row: RowMapping) -> dict[str, Any]:
        item = versions[row["template_version_id"]].items_by_id[request.item_id]
        return {**row, "limits": ReadingLimits.model_validate(item)}

    return ReadingsResponse(
        days=[ReadingDay.model_validate(add_limits(row)) for row in day_rows],
        failed_readings=[FailedReading.model_validate(add_limits(row)) for row in failed_rows],
    )
