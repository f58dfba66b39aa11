from datetime import UTC, datetime
from uuid import uuid4

import pytest

from shiftproof.domain.barcode import matches_expected_code
from shiftproof.domain.enums import ResponseResult
from shiftproof.domain.grading import grade_answer
from shiftproof.domain.ids import derive_id
from shiftproof.domain.run_results import (
    GradedAnswer,
    calculate_score,
    list_completion_problems,
    plan_corrective_tasks,
)
from shiftproof.schemas.templates import TemplateItem
from tests.support.templates import create_item
from tests.support.vectors import load_vectors


def parse_item(fields):
    return TemplateItem.model_validate(create_item(**fields))


def parse_run(case):
    items = [parse_item(fields) for fields in case["items"]]
    answers = [
        GradedAnswer(
            items[answer["itemIndex"]],
            answer["result"] and ResponseResult(answer["result"]),
            answer["note"],
        )
        for answer in case["answers"]
    ]
    return items, answers


@pytest.mark.parametrize("case", load_vectors("barcode"))
def test_scan_is_compared_with_expected_code(case):
    scan = case["scan"]

    matches = matches_expected_code(scan["value"], scan["format"], case["expectedCode"])

    assert matches is case["matches"]


@pytest.mark.parametrize("case", load_vectors("grading"))
def test_answer_is_graded(case):
    answer = case["answer"]

    result = grade_answer(
        parse_item(case["item"]),
        answer["value"],
        not_applicable=answer["notApplicable"],
        scan_format=answer["scanFormat"],
    )

    assert result == case["result"]


@pytest.mark.parametrize("case", load_vectors("runResults"))
def test_run_is_scored(case):
    _, answers = parse_run(case)

    assert calculate_score(answers).percent == case["percent"]


@pytest.mark.parametrize("case", load_vectors("runResults"))
def test_completion_problems_are_listed(case):
    problems = list_completion_problems(*parse_run(case))

    assert [problem.kind for problem in problems] == case["problems"]


@pytest.mark.parametrize("case", load_vectors("runResults"))
def test_corrective_tasks_are_planned(case):
    _, answers = parse_run(case)

    plans = plan_corrective_tasks(uuid4(), answers, datetime.now(UTC))

    assert [plan.priority for plan in plans] == case["taskPriorities"]


@pytest.mark.parametrize("case", load_vectors("derivedIds"))
def test_id_is_derived(case):
    assert str(derive_id(*(part.lower() for part in case["parts"]))) == case["id"]
