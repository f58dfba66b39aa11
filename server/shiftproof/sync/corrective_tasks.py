"""Creates the corrective tasks of a run that has ended."""

from collections.abc import Iterable, Sequence
from dataclasses import asdict
from datetime import datetime
from uuid import UUID

from shiftproof.domain.enums import NotificationKind, RunStatus, TaskSource, TaskStatus
from shiftproof.domain.run_results import (
    CorrectiveTaskPlan,
    GradedAnswer,
    is_critical_failure,
    plan_corrective_tasks,
)
from shiftproof.domain.task_status import FINAL_STATUSES
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task
from shiftproof.notifications import Audience
from shiftproof.schemas.base import Entry
from shiftproof.schemas.templates import TemplateItem
from shiftproof.sync.context import PushContext


def preload_corrective_tasks(context: PushContext, run_ids: Sequence[UUID]) -> None:
    if run_ids:
        context.rows.load_by(Task, Task.source_run_id, run_ids)


def find_assignee_id(context: PushContext) -> UUID | None:
    """Return the site's supervisor, unless that person has since lost access to the site."""
    supervisor_id = context.get_site().supervisor_id
    return (
        supervisor_id if supervisor_id and context.members.can_be_assigned(supervisor_id) else None
    )


def create_task(
    context: PushContext, entry: Entry, run: Run, plan: CorrectiveTaskPlan, created_at: datetime
) -> None:
    updated_at = context.correct_time(entry, created_at)
    task = Task(
        **asdict(plan),
        org_id=run.org_id,
        site_id=run.site_id,
        source=TaskSource.CORRECTIVE,
        source_run_id=run.id,
        status=TaskStatus.OPEN,
        status_updated_at=updated_at,
        assignee_id=find_assignee_id(context),
        created_by=context.caller.user_id,
        created_at=created_at,
        updated_at=updated_at,
        field_updated_at={},
    )
    context.save(task)
    context.writer.publish("task.assigned" if task.assignee_id else "task.updated", task.id)
    context.notify(
        NotificationKind.CORRECTIVE_TASK_CREATED, task, [Audience.SUPERVISORS], updated_at
    )


def create_corrective_tasks(
    context: PushContext,
    entry: Entry,
    run: Run,
    answers: Iterable[GradedAnswer],
    ended_at: datetime,
) -> None:
    """Create the task of each failed critical item among `answers` that has none yet."""
    for plan in plan_corrective_tasks(run.id, answers, ended_at):
        existing_tasks = context.rows.list_by(Task, Task.source_run_id, run.id)
        if all(task.id != plan.id for task in existing_tasks):
            create_task(context, entry, run, plan, ended_at)


def list_closed_tasks(context: PushContext, run: Run, item: TemplateItem) -> list[Task]:
    return [
        task
        for task in context.rows.list_by(Task, Task.source_run_id, run.id)
        if task.source_item_id == item.id and task.status in FINAL_STATUSES
    ]


def defer_failure_handling(
    context: PushContext,
    entry: Entry,
    response: ItemResponse,
    item: TemplateItem,
    *,
    has_changed: bool,
) -> None:
    """Act on a failed critical answer, unless a later entry of the batch corrects it.

    A run that has ended gets the item's task. If that task is closed, the supervisors are notified.
    """
    run = context.rows.get(Run, response.run_id)
    closed_tasks = list_closed_tasks(context, run, item) if has_changed else []

    def handle_failure() -> None:
        answer = GradedAnswer(item, response.result, response.note)
        if not is_critical_failure(answer):
            return
        for task in closed_tasks:
            context.notify(NotificationKind.LATE_FAILURE, task, [Audience.SUPERVISORS])
        if run.status is not RunStatus.IN_PROGRESS:
            create_corrective_tasks(context, entry, run, [answer], response.answered_at)

    context.defer_action(run.id, handle_failure)
