"""The signed-in user's routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import SessionDependency, UserDependency
from shiftproof.schemas.accounts import Me
from shiftproof.schemas.profile import DeletionStatus, ProfileChanges
from shiftproof.services.deletion import requests as deletion_requests
from shiftproof.services.profile import describe_user, rename_user

router = APIRouter(prefix="/me", tags=["me"])


@router.get("")
def get_me(session: SessionDependency, user: UserDependency) -> Me:
    return describe_user(session, user)


@router.patch("")
def update_profile(session: SessionDependency, user: UserDependency, request: ProfileChanges) -> Me:
    rename_user(session, user, request.display_name)
    return describe_user(session, user)


@router.get("/deletion")
def get_deletion_status(session: SessionDependency, user: UserDependency) -> DeletionStatus:
    return deletion_requests.describe_deletion(session, user)


@router.post("/deletion")
def request_deletion(session: SessionDependency, user: UserDependency) -> Me:
    deletion_requests.request_deletion(session, user)
    return describe_user(session, user)


@router.delete("/deletion")
def cancel_deletion(session: SessionDependency, user: UserDependency) -> Me:
    deletion_requests.cancel_deletion(session, user)
    return describe_user(session, user)
