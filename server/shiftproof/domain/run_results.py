"""What everyone's answers to a run add up to."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from shiftproof.domain.enums import ResponseResult, TaskPriority
from shiftproof.domain.grading import can_fail
from shiftproof.domain.ids import derive_corrective_task_id
from shiftproof.schemas.base import MAX_TITLE_LENGTH
from shiftproof.schemas.templates import TemplateItem

RESULT_PRECEDENCE = (ResponseResult.FAIL, ResponseResult.PASS, ResponseResult.NA)
CORRECTIVE_TASK_DUE_AFTER = timedelta(hours=24)


@dataclass(frozen=True)
class GradedAnswer:
    """One person's answer, with the item as their template version defined it."""

    item: TemplateItem
    result: ResponseResult | None
    note: str | None


def calculate_percent(pass_count: int, fail_count: int) -> int | None:
    total_count = pass_count + fail_count
    if total_count == 0:
        return None
    # One failure among hundreds of passes must not round up to 100%.
    max_percent = 99 if fail_count else 100
    return min(max_percent, int(100 * pass_count / total_count + 0.5))


@dataclass(frozen=True)
class RunScore:
    pass_count: int
    fail_count: int
    not_applicable_count: int

    @property
    def percent(self) -> int | None:
        return calculate_percent(self.pass_count, self.fail_count)


@dataclass(frozen=True)
class CompletionProblem:
    item_id: UUID
    kind: Literal["unanswered", "note_required"]


@dataclass(frozen=True)
class CorrectiveTaskPlan:
    id: UUID
    source_item_id: UUID
    title: str
    description: str
    priority: TaskPriority
    due_at: datetime


def group_by_item(answers: Iterable[GradedAnswer]) -> defaultdict[UUID, list[GradedAnswer]]:
    groups: defaultdict[UUID, list[GradedAnswer]] = defaultdict(list)
    for answer in answers:
        groups[answer.item.id].append(answer)
    return groups


def combine_results(answers: Iterable[GradedAnswer]) -> ResponseResult | None:
    """Return an item's result from everyone's answers. A pass never erases a colleague's fail."""
    results = {answer.result for answer in answers}
    return next((result for result in RESULT_PRECEDENCE if result in results), None)


def calculate_score(answers: Iterable[GradedAnswer]) -> RunScore:
    scored_answers = [
        answer for answer in answers if can_fail(answer.item) or answer.result is ResponseResult.NA
    ]
    results = [combine_results(group) for group in group_by_item(scored_answers).values()]
    return RunScore(
        pass_count=results.count(ResponseResult.PASS),
        fail_count=results.count(ResponseResult.FAIL),
        not_applicable_count=results.count(ResponseResult.NA),
    )


def list_completion_problems(
    items: Iterable[TemplateItem], answers: Sequence[GradedAnswer]
) -> list[CompletionProblem]:
    answers_by_item_id = group_by_item(answers)
    problems = []
    for item in items:
        item_answers = answers_by_item_id[item.id]
        result = combine_results(item_answers)
        has_note = any(answer.note for answer in item_answers)
        if result is None and item.required:
            problems.append(CompletionProblem(item.id, "unanswered"))
        elif result is ResponseResult.NA and item.critical and not has_note:
            problems.append(CompletionProblem(item.id, "note_required"))
    return problems


def is_critical_failure(answer: GradedAnswer) -> bool:
    return answer.item.critical and answer.result is ResponseResult.FAIL


def plan_corrective_tasks(
    run_id: UUID, answers: Iterable[GradedAnswer], ended_at: datetime
) -> list[CorrectiveTaskPlan]:
    """Return one task per failed critical item."""
    failures_by_item_id = group_by_item(filter(is_critical_failure, answers))
    return [
        CorrectiveTaskPlan(
            id=derive_corrective_task_id(run_id, failure.item.id),
            source_item_id=failure.item.id,
            title=f"Fix: {failure.item.label}"[:MAX_TITLE_LENGTH],
            description=failure.note or "",
            priority=TaskPriority.CRITICAL if failure.item.safety_critical else TaskPriority.HIGH,
            due_at=ended_at + CORRECTIVE_TASK_DUE_AFTER,
        )
        for failure, *_ in failures_by_item_id.values()
    ]
