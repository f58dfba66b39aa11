"""Routes of the PDF exports: one run at once, and inspection packs through the worker."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.responses import FileResponse

from shiftproof.exports.limits import require_exportable_size
from shiftproof.exports.records import create_period_condition
from shiftproof.exports.rendering import render_run
from shiftproof.models.runs import Run
from shiftproof.routers.dependencies import (
    CallerDependency,
    ClaimsDependency,
    SessionDependency,
    SettingsDependency,
)
from shiftproof.schemas.exports import PackRequest, PackResponse
from shiftproof.services import inspection_packs
from shiftproof.services.managed_sites import load_managed_sites
from shiftproof.services.tenancy import load_caller
from shiftproof.sync.lookups import load_row

router = APIRouter(tags=["exports"])

PDF_TYPE = "application/pdf"
PDF_RESPONSES: dict[int | str, dict[str, Any]] = {200: {"content": {PDF_TYPE: {}}}}
PDF_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}


@router.get("/runs/{run_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
def download_run_pdf(
    session: SessionDependency, settings: SettingsDependency, claims: ClaimsDependency, run_id: UUID
) -> Response:
    """Return the record of a run that the user may read, in any of their organisations."""
    run = load_row(session, Run, run_id)
    pdf = render_run(session, settings, load_caller(session, claims, run.org_id), run)
    return Response(memoryview(pdf.content), media_type=PDF_TYPE, headers=PDF_HEADERS)


@router.post("/inspection-packs", status_code=202)
def create_pack(
    session: SessionDependency, caller: CallerDependency, request: PackRequest
) -> PackResponse:
    """Queue a pack of up to 92 days. Poll the list for its progress."""
    [site] = load_managed_sites(session, caller, [request.site_id])
    inspection_packs.validate_pack_period(site, request)
    require_exportable_size(
        session, create_period_condition(request.site_id, request.from_date, request.to_date)
    )
    return PackResponse.model_validate(inspection_packs.queue_pack(session, caller, request))


@router.get("/inspection-packs")
def list_packs(session: SessionDependency, caller: CallerDependency) -> list[PackResponse]:
    """List the 30 newest unexpired packs of the caller's sites."""
    packs = inspection_packs.list_packs(session, caller)
    return [PackResponse.model_validate(pack) for pack in packs]


@router.post("/inspection-packs/{pack_id}/retry")
def retry_pack(session: SessionDependency, caller: CallerDependency, pack_id: UUID) -> PackResponse:
    return PackResponse.model_validate(inspection_packs.requeue_pack(session, caller, pack_id))


@router.get("/inspection-packs/{pack_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
def download_pack(
    session: SessionDependency,
    settings: SettingsDependency,
    caller: CallerDependency,
    pack_id: UUID,
) -> Response:
    pack = inspection_packs.load_pack(session, caller, pack_id)
    path = inspection_packs.get_ready_pack_path(settings, pack)
    return FileResponse(path, media_type=PDF_TYPE, headers=PDF_HEADERS)
