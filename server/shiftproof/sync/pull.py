"""Reads the documents of one stream that changed after a cursor."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.models.organisation import Membership, Org, Region, Site, Team
from shiftproof.models.templates import Template, TemplateVersion
from shiftproof.schemas.sync import DocumentSet, PullResponse
from shiftproof.services.tenancy import Caller

ORG_STREAM_MODELS = [Org, Region, Site, Membership, Team, Template, TemplateVersion]


def pull_documents(session: Session, caller: Caller, site_id: UUID | None) -> PullResponse:
    documents = {
        model.collection: session.scalars(select(model).where(model.org_id == caller.org_id)).all()
        for model in ([] if site_id else ORG_STREAM_MODELS)
    }
    return PullResponse(
        documents=DocumentSet.model_validate(documents),
        deletions=[],
        cursor="0",
        has_more=False,
        reset=None,
        server_time=datetime.now(UTC),
    )
