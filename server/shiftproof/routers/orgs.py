"""Organisation routes."""

from fastapi import APIRouter

from shiftproof.routers.dependencies import SessionDependency, SettingsDependency, UserDependency
from shiftproof.schemas.accounts import Me, OrgCreationRequest
from shiftproof.services import orgs
from shiftproof.services.profile import describe_user
from shiftproof.services.users import require_open_registration

router = APIRouter(prefix="/orgs", tags=["orgs"])


@router.post("", status_code=201)
def create_org(
    session: SessionDependency,
    settings: SettingsDependency,
    user: UserDependency,
    request: OrgCreationRequest,
) -> Me:
    require_open_registration(settings)
    orgs.create_org(session, user, request)
    return describe_user(session, user)
