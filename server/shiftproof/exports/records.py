"""Loads what an export prints, through the same read filters as a pull."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import UTC, date, datetime
from functools import cached_property
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, union_all
from sqlalchemy.orm import Session

from shiftproof.domain.clock_history import get_time_zone_at
from shiftproof.domain.enums import MediaKind
from shiftproof.domain.redaction import FORMER_MEMBER_NAME
from shiftproof.exports import wording
from shiftproof.exports.run_record import Answer, Fix, RunRecord, create_item_records
from shiftproof.models.audit import AuditEvent
from shiftproof.models.media import Media
from shiftproof.models.organisation import Membership, Org, Site
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Comment, Task
from shiftproof.models.templates import TemplateVersion
from shiftproof.schemas.sync import DocumentSet
from shiftproof.services.tenancy import Caller
from shiftproof.sync.documents import EncodedDocuments, read_documents

Value = TypeVar("Value")


@dataclass(frozen=True)
class SiteRecords:
    org_name: str
    site: Site
    reader: Caller
    read_at: datetime
    names_by_user_id: dict[UUID, str]
    runs: list[RunRecord]

    @cached_property
    def photo_count(self) -> int:
        return sum(media.kind is MediaKind.PHOTO for record in self.runs for media in record.media)

    def get_name(self, user_id: UUID | None) -> str:
        return self.names_by_user_id.get(user_id, FORMER_MEMBER_NAME) if user_id else "Nobody"

    def format_instant(self, instant: datetime) -> str:
        return wording.format_instant(instant, get_time_zone_at(self.site, instant))


def group_by_id(
    values: Iterable[Value], get_id: Callable[[Value], UUID | None]
) -> defaultdict[UUID | None, list[Value]]:
    groups: defaultdict[UUID | None, list[Value]] = defaultdict(list)
    for value in values:
        groups[get_id(value)].append(value)
    return groups


def create_period_condition(site_id: UUID, from_date: date, to_date: date) -> ColumnElement[bool]:
    return and_(Run.site_id == site_id, Run.for_date.between(from_date, to_date))


def parse_documents(documents: EncodedDocuments) -> DocumentSet:
    members = ",".join(f'"{name}":[{objects}]' for name, objects in documents.items())
    return DocumentSet.model_validate_json(f"{{{members}}}")


def read_run_documents(
    session: Session, caller: Caller, site_id: UUID, run_condition: ColumnElement[bool]
) -> DocumentSet:
    run_ids = select(Run.id).where(run_condition)
    response_ids = select(ItemResponse.id).where(ItemResponse.run_id.in_(run_ids))
    task_ids = select(Task.id).where(Task.source_run_id.in_(run_ids))
    id_queries = {
        Run: run_ids,
        ItemResponse: response_ids,
        Task: task_ids,
        Comment: select(Comment.id).where(Comment.task_id.in_(task_ids)),
        Media: select(Media.id).where(Media.parent_id.in_(union_all(response_ids, task_ids))),
        AuditEvent: select(AuditEvent.id).where(
            AuditEvent.doc_id.in_(union_all(run_ids, response_ids))
        ),
    }
    doc_ids = {model: session.scalars(query).all() for model, query in id_queries.items()}
    documents = parse_documents(read_documents(session, caller, site_id, doc_ids))

    version_ids = {run.template_version_id for run in documents.runs}
    version_ids |= {response.template_version_id for response in documents.responses}
    versions = read_documents(session, caller, None, {TemplateVersion: version_ids})
    documents.template_versions = parse_documents(versions).template_versions
    return documents


def create_run_records(documents: DocumentSet) -> list[RunRecord]:
    """Join the documents of each run. Runs and their parts are oldest first."""
    versions = {version.id: version for version in documents.template_versions}
    items = {(version.id, item.id): item for version in versions.values() for item in version.items}
    media = group_by_id(
        sorted(documents.media, key=lambda media: media.captured_at), lambda media: media.parent_id
    )
    events = group_by_id(
        sorted(documents.audit_events, key=lambda event: event.sync_version),
        lambda event: event.doc_id,
    )
    comments = group_by_id(
        sorted(documents.comments, key=lambda comment: comment.created_at),
        lambda comment: comment.task_id,
    )
    responses = group_by_id(
        sorted(documents.responses, key=lambda response: response.answered_at),
        lambda response: response.run_id,
    )
    tasks = group_by_id(documents.tasks, lambda task: task.source_run_id)

    records = []
    for run in sorted(documents.runs, key=lambda run: (run.for_date, run.started_at)):
        answers = [
            Answer(
                response,
                items[response.template_version_id, response.item_id],
                media[response.id],
                events[response.id],
            )
            for response in responses[run.id]
        ]
        fixes = [Fix(task, media[task.id], comments[task.id]) for task in tasks[run.id]]
        version = versions[run.template_version_id]
        item_records = create_item_records(version.items, answers, fixes)
        records.append(RunRecord(run, version.name, item_records, events[run.id]))
    return records


def load_site_records(
    session: Session, caller: Caller, site_id: UUID, run_condition: ColumnElement[bool]
) -> SiteRecords:
    read_at = datetime.now(UTC)
    documents = read_run_documents(session, caller, site_id, run_condition)
    members = session.execute(
        select(Membership.user_id, Membership.display_name).filter_by(org_id=caller.org_id)
    )
    return SiteRecords(
        org_name=session.get_one(Org, caller.org_id).name,
        site=session.get_one(Site, site_id),
        reader=caller,
        read_at=read_at,
        names_by_user_id={member.user_id: member.display_name for member in members},
        runs=create_run_records(documents),
    )
