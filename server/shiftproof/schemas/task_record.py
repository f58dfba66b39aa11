"""The response of the route that reads a task which a device does not hold."""

from pydantic import Field

from shiftproof.schemas.base import ApiModel
from shiftproof.schemas.sync import DocumentSet


class TaskRecordResponse(ApiModel):
    documents: DocumentSet = Field(
        description="The task with its comments, media, audit events and carrying handovers."
    )
