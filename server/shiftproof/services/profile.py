"""Describing and renaming the signed-in user."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from shiftproof.models.accounts import User
from shiftproof.models.organisation import Membership, Org, Team
from shiftproof.schemas.accounts import Me, OwnMembership
from shiftproof.services.audit import save_audited_changes
from shiftproof.services.tenancy import create_caller, find_membership
from shiftproof.services.users import list_org_ids, lock_user
from shiftproof.services.work_sessions import find_open_clock_in, list_open_clock_ins
from shiftproof.streams import write_stream


def rename_user(session: Session, user: User, display_name: str) -> None:
    """Commits once per organisation. Repeating an interrupted request completes it."""
    lock_user(session, user)
    user.display_name = display_name
    session.commit()
    for org_id in list_org_ids(session, user.id):
        with write_stream(session, org_id, None) as writer:
            # Of two concurrent requests, the one that changed the user last decides.
            session.refresh(user)
            membership = find_membership(session, org_id, user.id)
            if membership and membership.display_name != user.display_name:
                # The deletion job reads the earlier name from the audit event.
                save_audited_changes(
                    writer, membership, {"display_name": user.display_name}, user.id
                )
        session.commit()


def describe_user(session: Session, user: User) -> Me:
    memberships = session.execute(
        select(Membership, Org.name)
        .join(Org, Org.id == Membership.org_id)
        .where(Membership.user_id == user.id, Membership.active)
        .order_by(Org.name)
    ).all()
    teams = session.scalars(
        select(Team).where(
            Team.org_id.in_([membership.org_id for membership, _ in memberships]),
            Team.member_ids.contains([user.id]),
        )
    ).all()
    open_clock_ins = list_open_clock_ins(session, user.id)
    return Me(
        id=user.id,
        display_name=user.display_name,
        email=user.email,
        has_password=user.password_hash is not None,
        deletion_requested_at=user.deletion_requested_at,
        memberships=[
            OwnMembership(
                org_id=membership.org_id,
                org_name=org_name,
                role=membership.role,
                site_ids=membership.site_ids,
                team_ids=[team.id for team in teams if team.org_id == membership.org_id],
                open_clock_in=find_open_clock_in(create_caller(membership), open_clock_ins),
            )
            for membership, org_name in memberships
        ],
    )
