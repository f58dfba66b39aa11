"""The size limits of an export."""

from sqlalchemy import ColumnElement, func, select, union_all
from sqlalchemy.orm import Session

from shiftproof.domain.enums import MediaKind
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.media import Media
from shiftproof.models.runs import ItemResponse, Run
from shiftproof.models.tasks import Task

MAX_PHOTO_COUNT = 1000
MAX_ANSWER_COUNT = 15_000


def require_exportable_size(session: Session, run_condition: ColumnElement[bool]) -> None:
    """A PDF is built in memory, so its content is limited."""
    run_ids = select(Run.id).where(run_condition)
    response_ids = select(ItemResponse.id).where(ItemResponse.run_id.in_(run_ids))
    parent_ids = union_all(response_ids, select(Task.id).where(Task.source_run_id.in_(run_ids)))
    photo_count = session.execute(
        select(func.count()).where(Media.parent_id.in_(parent_ids), Media.kind == MediaKind.PHOTO)
    ).scalar_one()
    answer_count = session.execute(
        select(func.count()).select_from(response_ids.subquery())
    ).scalar_one()
    if photo_count > MAX_PHOTO_COUNT or answer_count > MAX_ANSWER_COUNT:
        message = (
            f"an export holds at most {MAX_PHOTO_COUNT} photos and {MAX_ANSWER_COUNT} answers, "
            f"got {photo_count} and {answer_count}"
        )
        raise ApiError(422, ErrorCode.EXPORT_TOO_LARGE, message)
