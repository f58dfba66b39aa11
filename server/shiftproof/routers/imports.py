"""Reading a spreadsheet of checklist items. Nothing is stored."""

from fastapi import APIRouter, UploadFile

from shiftproof.routers.dependencies import CallerDependency
from shiftproof.schemas.imports import Workbook
from shiftproof.services.spreadsheets.reader import MAX_FILE_BYTES, read_sheets

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/workbook")
def read_workbook(caller: CallerDependency, file: UploadFile) -> Workbook:
    caller.require_manager()
    return Workbook(sheets=read_sheets(file.file.read(MAX_FILE_BYTES + 1)))
