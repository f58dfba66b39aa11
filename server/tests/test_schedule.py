from datetime import date, datetime
from uuid import UUID

import pytest

from shiftproof.domain.schedule import find_occurrence
from shiftproof.schemas.base import ApiModel, format_instant
from shiftproof.schemas.templates import ScheduleFields, SchedulePeriod
from tests.support.vectors import load_vectors


class VectorTemplate(ScheduleFields):
    schedule_history: list[SchedulePeriod]


class VectorSite(ApiModel):
    id: UUID
    timezone: str
    day_start: str
    created_at: datetime


@pytest.mark.parametrize("case", load_vectors("schedule"))
def test_daily_checklist(case):
    occurrence = find_occurrence(
        VectorTemplate.model_validate(case["template"]),
        VectorSite.model_validate(case["site"]),
        date.fromisoformat(case["date"]),
        is_completed=case["isCompleted"],
        now=datetime.fromisoformat(case["now"]),
    )

    actual = occurrence and {"state": occurrence.state, "dueAt": format_instant(occurrence.due_at)}
    assert actual == case["expected"]
