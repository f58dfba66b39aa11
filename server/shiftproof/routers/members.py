"""Member routes. Devices receive the changed member by pull."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from shiftproof.routers.dependencies import CallerDependency, SessionDependency
from shiftproof.schemas.members import MemberAccess
from shiftproof.services import members

router = APIRouter(prefix="/members", tags=["members"])

UserId = Annotated[UUID, Path(alias="userId")]


@router.put("/{userId}", status_code=204)
def update_member(
    session: SessionDependency, caller: CallerDependency, user_id: UserId, request: MemberAccess
) -> None:
    members.update_member(session, caller, user_id, request)


@router.delete("/{userId}", status_code=204)
def remove_member(session: SessionDependency, caller: CallerDependency, user_id: UserId) -> None:
    members.remove_member(session, caller, user_id)
