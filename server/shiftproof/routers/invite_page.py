"""The page behind an invite mail's link. Mail clients do not make an app's own scheme clickable."""

from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

from shiftproof.services.invite_mail import INVITE_PAGE_PATH

PAGE_FILE = Path(__file__).with_name("invite_page.html")
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; script-src 'unsafe-inline'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}

router = APIRouter(include_in_schema=False)


@router.get(INVITE_PAGE_PATH)
async def get_invite_page() -> FileResponse:
    return FileResponse(PAGE_FILE, headers=PAGE_HEADERS)
