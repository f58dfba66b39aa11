"""Routes for probes and for the app's reachability check."""

from fastapi import APIRouter

router = APIRouter(tags=["health"])


@router.head("/health", status_code=204, include_in_schema=False)
@router.get("/health", status_code=204)
async def check_health() -> None:
    """Answer while the process is running."""
