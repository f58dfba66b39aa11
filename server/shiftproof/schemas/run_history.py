"""Responses of the routes that read runs which a device does not hold."""

from uuid import UUID

from pydantic import Field

from shiftproof.domain.enums import ResponseResult
from shiftproof.schemas.base import ApiModel
from shiftproof.schemas.sync import DocumentSet


class AnswerResult(ApiModel):
    """The part of a response that a run's score depends on."""

    run_id: UUID
    item_id: UUID
    template_version_id: UUID
    result: ResponseResult | None


class RunHistoryResponse(ApiModel):
    documents: DocumentSet = Field(description="The runs and their template versions.")
    results: list[AnswerResult]


class RunRecordResponse(ApiModel):
    documents: DocumentSet = Field(
        description="The run with its responses, media, audit events, corrective tasks and "
        "template versions."
    )
