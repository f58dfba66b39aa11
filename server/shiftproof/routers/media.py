"""Upload and download of photo and signature files."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response, UploadFile

from shiftproof.routers.dependencies import (
    CallerDependency,
    ClaimsDependency,
    SessionDependency,
    SettingsDependency,
)
from shiftproof.schemas.media import MediaUploadResponse
from shiftproof.services.media_files import MAX_FILE_BYTES, get_content_type
from shiftproof.services.tenancy import load_caller
from shiftproof.sync.media_transfer import read_file, upload_file

router = APIRouter(prefix="/media", tags=["media"])

# A stored file never changes, so a device may keep it. A shared cache may not.
FILE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Content-Type-Options": "nosniff",
}


@router.post("")
def upload_media(
    session: SessionDependency,
    settings: SettingsDependency,
    claims: ClaimsDependency,
    media_id: Annotated[UUID, Form(alias="id")],
    org_id: Annotated[UUID, Form(alias="orgId")],
    file: UploadFile,
) -> MediaUploadResponse:
    caller = load_caller(session, claims, org_id)
    return upload_file(session, settings, caller, media_id, file.file.read(MAX_FILE_BYTES + 1))


@router.get(
    "/{media_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}, "image/png": {}}}},
)
def download_media(
    session: SessionDependency,
    settings: SettingsDependency,
    caller: CallerDependency,
    media_id: UUID,
) -> Response:
    content = read_file(session, settings, caller, media_id)
    return Response(content, media_type=get_content_type(content), headers=FILE_HEADERS)
