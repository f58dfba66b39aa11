"""Organisation routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import SessionDependency, UserDependency
from shiftproof.schemas.accounts import Me, OrgCreationRequest
from shiftproof.services import orgs
from shiftproof.services.users import describe_user

router = APIRouter(prefix="/orgs", tags=["orgs"])


@router.post("", status_code=201)
def create_org(session: SessionDependency, user: UserDependency, request: OrgCreationRequest) -> Me:
    orgs.create_org(session, user, request)
    return describe_user(session, user)
