"""The signed-in user's routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import SessionDependency, UserDependency
from shiftproof.schemas.accounts import Me
from shiftproof.services.users import describe_user

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
def get_me(session: SessionDependency, user: UserDependency) -> Me:
    return describe_user(session, user)
