from datetime import date, datetime
from uuid import UUID

import pytest

from shiftproof.domain.schedule import find_occurrence
from shiftproof.models.organisation import Site
from shiftproof.schemas.base import format_instant
from shiftproof.schemas.templates import ScheduleFields, SchedulePeriod
from tests.support.vectors import load_vectors


class VectorTemplate(ScheduleFields):
    schedule_history: list[SchedulePeriod]


def parse_site(fields):
    return Site(
        id=UUID(fields["id"]),
        timezone=fields["timezone"],
        day_start=fields["dayStart"],
        clock_history=fields.get("clockHistory", []),
        archived=fields.get("archived", False),
        created_at=datetime.fromisoformat(fields["createdAt"]),
    )


@pytest.mark.parametrize("case", load_vectors("schedule"))
def test_daily_checklist(case):
    occurrence = find_occurrence(
        VectorTemplate.model_validate(case["template"]),
        parse_site(case["site"]),
        date.fromisoformat(case["date"]),
        is_completed=case["isCompleted"],
        now=datetime.fromisoformat(case["now"]),
    )

    actual = occurrence and {"state": occurrence.state, "dueAt": format_instant(occurrence.due_at)}
    assert actual == case["expected"]
