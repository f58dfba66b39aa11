"""Creating organisations."""

from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership, Org
from shiftproof.models.streams import Stream
from shiftproof.schemas.accounts import OrgCreationRequest
from shiftproof.streams import write_stream


def create_org(session: Session, user: User, request: OrgCreationRequest) -> None:
    """Create the organisation with `user` as its admin. A repeated request changes nothing."""
    org_id = request.id
    new_stream_id = session.scalar(
        insert(Stream)
        .values(id=org_id, org_id=org_id)
        .on_conflict_do_nothing()
        .returning(Stream.id)
    )
    if new_stream_id is None:
        is_member = exists().where(Membership.org_id == org_id, Membership.user_id == user.id)
        if not session.scalar(select(is_member)):
            raise ForbiddenError(f"id {org_id} is already in use")
        return

    now = datetime.now(UTC)
    with write_stream(session, org_id, None) as writer:
        writer.save(
            Org(id=org_id, org_id=org_id, name=request.name, created_at=now, updated_at=now)
        )
        writer.save(
            Membership(
                id=uuid4(),
                org_id=org_id,
                user_id=user.id,
                display_name=user.display_name,
                role=Role.ADMIN,
                site_ids=[],
                active=True,
            )
        )
    session.commit()
