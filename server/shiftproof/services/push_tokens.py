"""The push token of each device, which is stored on its auth session."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from shiftproof.models.accounts import AuthSession


def store_push_token(session: Session, auth_session_id: UUID, token: str) -> None:
    """A token names an installation, so on a shared phone it moves to the latest sign-in."""
    session.execute(update(AuthSession).filter_by(push_token=token).values(push_token=None))
    session.execute(
        update(AuthSession).filter_by(id=auth_session_id, revoked_at=None).values(push_token=token)
    )
    session.commit()


def load_push_tokens(session: Session, user_ids: Iterable[UUID]) -> defaultdict[UUID, list[str]]:
    rows = session.execute(
        select(AuthSession.user_id, AuthSession.push_token).where(
            AuthSession.user_id.in_(user_ids), AuthSession.push_token.is_not(None)
        )
    )
    tokens_by_user_id: defaultdict[UUID, list[str]] = defaultdict(list)
    for row in rows:
        tokens_by_user_id[row.user_id].append(row.push_token)
    return tokens_by_user_id
