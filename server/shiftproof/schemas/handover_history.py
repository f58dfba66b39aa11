"""Responses of the routes that read handovers and incidents which a device does not hold."""

from pydantic import Field

from shiftproof.schemas.base import ApiModel
from shiftproof.schemas.sync import DocumentSet


class HistoryPageResponse(ApiModel):
    documents: DocumentSet = Field(description="The page's documents, in no particular order.")
    next_offset: int | None = Field(description="Null on the last page.")


class HandoverRecordResponse(ApiModel):
    documents: DocumentSet = Field(
        description="The handover with its acknowledgements, carried tasks and incidents, the "
        "earlier unresolved incidents, and the runs of its period with their responses."
    )


class IncidentRecordResponse(ApiModel):
    documents: DocumentSet = Field(description="The incident with its media.")
