"""The request of member management."""

from pydantic import Field

from shiftproof.domain.enums import Role
from shiftproof.schemas.base import ApiModel, IdList


class MemberAccess(ApiModel):
    role: Role
    site_ids: IdList = Field(description="Ignored for an admin, who has every site.")
