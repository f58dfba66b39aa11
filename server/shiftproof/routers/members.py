"""Member routes. Devices receive the changed member by pull."""

from uuid import UUID

from fastapi import APIRouter

from shiftproof.routers.dependencies import CallerDependency, SessionDependency
from shiftproof.schemas.members import MemberAccess
from shiftproof.services import members

router = APIRouter(prefix="/members", tags=["members"])


@router.put("/{user_id}", status_code=204)
def update_member(
    session: SessionDependency, caller: CallerDependency, user_id: UUID, request: MemberAccess
) -> None:
    members.update_member(session, caller, user_id, request)


@router.delete("/{user_id}", status_code=204)
def remove_member(session: SessionDependency, caller: CallerDependency, user_id: UUID) -> None:
    members.remove_member(session, caller, user_id)
