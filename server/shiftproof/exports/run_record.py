"""One run, with each answer joined to its evidence and each failure to its fix."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from shiftproof.domain.enums import AuditAction, ResponseResult
from shiftproof.domain.run_results import GradedAnswer, RunScore, calculate_score, combine_results
from shiftproof.schemas.audit import AuditEventDocument
from shiftproof.schemas.media import MediaDocument
from shiftproof.schemas.runs import ResponseDocument, RunDocument
from shiftproof.schemas.tasks import CommentDocument, TaskDocument
from shiftproof.schemas.templates import TemplateItem

LATE_SYNC_DELAY = timedelta(minutes=15)
OTHER_VERSION_SECTION = "From another version of this checklist"


def is_late_sync(device_time: datetime, server_time: datetime) -> bool:
    return server_time - device_time > LATE_SYNC_DELAY


@dataclass(frozen=True)
class Answer:
    response: ResponseDocument
    # As the version that the author saw defined it.
    item: TemplateItem
    media: list[MediaDocument]
    events: list[AuditEventDocument]

    @property
    def changes(self) -> list[AuditEventDocument]:
        return [event for event in self.events if event.action is AuditAction.ANSWER_CHANGED]

    @property
    def media_removals(self) -> list[AuditEventDocument]:
        return [event for event in self.events if event.before and "mediaId" in event.before]

    @property
    def graded(self) -> GradedAnswer:
        return GradedAnswer(self.item, self.response.result, self.response.note)

    @property
    def has_content(self) -> bool:
        """A cleared answer stays in the record while anything is left to show about it."""
        return bool(self.response.result or self.response.note or self.media or self.events)


@dataclass(frozen=True)
class Fix:
    task: TaskDocument
    media: list[MediaDocument]
    comments: list[CommentDocument]


@dataclass(frozen=True)
class ItemRecord:
    item: TemplateItem
    section: str | None
    answers: list[Answer]
    fix: Fix | None

    @property
    def result(self) -> ResponseResult | None:
        return combine_results(answer.graded for answer in self.answers)


@dataclass(frozen=True)
class RunRecord:
    run: RunDocument
    name: str
    items: list[ItemRecord]
    status_changes: list[AuditEventDocument]

    @property
    def answers(self) -> list[Answer]:
        return [answer for item in self.items for answer in item.answers]

    @property
    def fixes(self) -> list[Fix]:
        return [item.fix for item in self.items if item.fix]

    @property
    def media(self) -> list[MediaDocument]:
        answer_media = [media for answer in self.answers for media in answer.media]
        return answer_media + [media for fix in self.fixes for media in fix.media]

    @property
    def score(self) -> RunScore:
        return calculate_score(answer.graded for answer in self.answers)

    @property
    def status_time(self) -> datetime:
        """The device's time of the current status."""
        return self.run.completed_at or self.run.abandoned_at or self.run.started_at

    @property
    def changed_answer_count(self) -> int:
        return sum(1 for answer in self.answers if answer.changes)

    @property
    def has_late_sync(self) -> bool:
        return is_late_sync(self.status_time, self.run.server_time) or any(
            is_late_sync(answer.response.answered_at, answer.response.server_time)
            for answer in self.answers
        )


def create_item_records(
    version_items: Sequence[TemplateItem], answers: Sequence[Answer], fixes: Sequence[Fix]
) -> list[ItemRecord]:
    """Return the items of the run's version in order, then answered items that it lacks."""
    fixes_by_item_id = {fix.task.source_item_id: fix for fix in fixes}
    records = {
        item.id: ItemRecord(item, item.section, [], fixes_by_item_id.get(item.id))
        for item in version_items
    }
    for answer in answers:
        if answer.has_content:
            item = answer.item
            other_record = ItemRecord(
                item, OTHER_VERSION_SECTION, [], fixes_by_item_id.get(item.id)
            )
            records.setdefault(item.id, other_record).answers.append(answer)
    return list(records.values())
