"""The requests, responses and events of the sync protocol."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from shiftproof.domain.enums import Collection, EntryOutcome
from shiftproof.errors import ErrorCode
from shiftproof.schemas.attendance import (
    ShiftDocument,
    ShiftEntry,
    TimeEntryDocument,
    TimeEntryEntry,
    TimeReviewDocument,
    TimeReviewEntry,
)
from shiftproof.schemas.audit import AuditEventDocument
from shiftproof.schemas.base import ApiModel, Instant
from shiftproof.schemas.handovers import (
    AcknowledgementDocument,
    AcknowledgementEntry,
    HandoverDocument,
    HandoverEntry,
    IncidentDocument,
    IncidentEntry,
)
from shiftproof.schemas.media import MediaDocument, MediaEntry
from shiftproof.schemas.organisation import (
    MemberDocument,
    OrgDocument,
    OrgEntry,
    RegionDocument,
    RegionEntry,
    SiteDocument,
    SiteEntry,
    TeamDocument,
    TeamEntry,
)
from shiftproof.schemas.runs import ResponseDocument, ResponseEntry, RunDocument, RunEntry
from shiftproof.schemas.tasks import CommentDocument, CommentEntry, TaskDocument, TaskEntry
from shiftproof.schemas.templates import (
    TemplateDocument,
    TemplateEntry,
    TemplateVersionDocument,
    TemplateVersionEntry,
)

MAX_PUSH_ENTRY_COUNT = 200

PushEntry = Annotated[
    OrgEntry
    | RegionEntry
    | SiteEntry
    | TeamEntry
    | TemplateEntry
    | TemplateVersionEntry
    | ShiftEntry
    | TimeEntryEntry
    | TimeReviewEntry
    | RunEntry
    | ResponseEntry
    | TaskEntry
    | CommentEntry
    | IncidentEntry
    | HandoverEntry
    | AcknowledgementEntry
    | MediaEntry,
    Field(discriminator="collection"),
]


class EntryTarget(ApiModel):
    """The fields of an entry that name its document."""

    collection: Collection
    doc_id: UUID


class DocumentSet(ApiModel):
    """Documents by collection. A collection with no document may be absent."""

    orgs: list[OrgDocument] = []
    regions: list[RegionDocument] = []
    sites: list[SiteDocument] = []
    members: list[MemberDocument] = []
    teams: list[TeamDocument] = []
    templates: list[TemplateDocument] = []
    template_versions: list[TemplateVersionDocument] = []
    shifts: list[ShiftDocument] = []
    time_entries: list[TimeEntryDocument] = []
    time_reviews: list[TimeReviewDocument] = []
    runs: list[RunDocument] = []
    responses: list[ResponseDocument] = []
    tasks: list[TaskDocument] = []
    comments: list[CommentDocument] = []
    incidents: list[IncidentDocument] = []
    handovers: list[HandoverDocument] = []
    acknowledgements: list[AcknowledgementDocument] = []
    media: list[MediaDocument] = []
    audit_events: list[AuditEventDocument] = []


class PushRequest(ApiModel):
    user_id: UUID
    org_id: UUID
    site_id: UUID | None = None
    device_time: Instant
    cursor: str | None = Field(
        default=None, description="The stream's pull cursor, by which a restore is detected."
    )
    # The engine validates each entry by itself, so that an invalid one cannot fail the request.
    entries: list[SkipValidation[PushEntry]] = Field(max_length=MAX_PUSH_ENTRY_COUNT)


class EntryError(ApiModel):
    status: int
    code: ErrorCode
    message: str


class EntryResult(ApiModel):
    entry_id: str | None = Field(description="Null only for an entry that has no id.")
    outcome: EntryOutcome
    error: EntryError | None


class PushResponse(ApiModel):
    results: list[EntryResult] = Field(description="One result per entry, in request order.")
    documents: DocumentSet = Field(
        description="The server's copy of each document that an entry names, if the caller may "
        "read it. It differs from what was sent by its derived fields and by lost conflicts."
    )
    reset: Literal["epoch"] | None = Field(
        default=None,
        description="`epoch` when the cursor predates a restore. No entry was then processed.",
    )
    server_time: Instant


class Deletion(ApiModel):
    collection: Collection
    id: UUID


class PullResponse(ApiModel):
    documents: DocumentSet
    deletions: list[Deletion]
    cursor: str
    has_more: bool
    reset: Literal["access", "epoch"] | None = Field(
        description="Set when `since` is void, because the caller's role or sites changed or the "
        "database was restored. The response then has no documents: pull again without `since`."
    )
    server_time: Instant


class RealtimeEvent(ApiModel):
    """A WebSocket message. It carries ids only; the data arrives by pull."""

    type: Literal[
        "sync.changed", "task.assigned", "task.updated", "handover.created", "notification.created"
    ]
    org_id: UUID
    site_id: UUID | None
    doc_id: UUID | None
