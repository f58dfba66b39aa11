"""Looking up and accepting invites."""

from datetime import UTC, datetime
from uuid import uuid4

from sqlalchemy import exists, select, update
from sqlalchemy.orm import Session

from shiftproof.domain.enums import AuditAction
from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.invites import Invite
from shiftproof.models.organisation import Membership, Org, Team
from shiftproof.schemas.accounts import SignInResponse
from shiftproof.schemas.invites import InviteLookupRequest, InviteLookupResponse
from shiftproof.services.audit import record_audit_event, save_audited_changes
from shiftproof.services.auth_sessions import start_auth_session
from shiftproof.services.one_time_codes import hash_code
from shiftproof.services.rate_limits import RateLimiter
from shiftproof.services.tenancy import find_membership
from shiftproof.settings import Settings
from shiftproof.streams import StreamWriter, write_stream


def load_invite(session: Session, settings: Settings, email: str | None, code: str) -> Invite:
    invite = session.scalar(
        select(Invite).where(Invite.code_hash == hash_code(settings, code), Invite.email == email)
    )
    if invite is None:
        raise ApiError(404, ErrorCode.INVITE_INVALID, "no invite matches code and email")
    return invite


def check_invite_code(limiter: RateLimiter, email: str | None, code: str | None) -> None:
    """Refuse a wrong `code` under the rate limit. This commits, so call it before any write."""
    if code is not None:
        with limiter.limit_failures("invite_code", email):
            load_invite(limiter.session, limiter.settings, email, code)


def require_usable_invite(invite: Invite) -> None:
    if invite.accepted_at is not None:
        raise ApiError(410, ErrorCode.INVITE_USED, f"invite {invite.id} is already accepted")
    if invite.revoked_at is not None:
        raise ApiError(410, ErrorCode.INVITE_REVOKED, f"invite {invite.id} is revoked")
    if invite.expires_at <= datetime.now(UTC):
        raise ApiError(410, ErrorCode.INVITE_EXPIRED, f"invite {invite.id} has expired")


def look_up_invite(
    session: Session, settings: Settings, request: InviteLookupRequest
) -> InviteLookupResponse:
    """Describe an invite. The code proves that the caller reads the mail of that address."""
    invite = load_invite(session, settings, request.email, request.code)
    require_usable_invite(invite)
    return InviteLookupResponse(
        org_id=invite.org_id,
        org_name=session.get_one(Org, invite.org_id).name,
        role=invite.role,
        has_account=bool(session.scalar(select(exists().where(User.email == invite.email)))),
    )


def join_teams(writer: StreamWriter, user: User, invite: Invite) -> None:
    """A team that was deleted since the invite was sent is skipped."""
    teams = writer.session.scalars(
        select(Team).where(Team.org_id == invite.org_id, Team.id.in_(invite.team_ids))
    )
    for team in teams:
        if user.id not in team.member_ids:
            save_audited_changes(
                writer, team, {"member_ids": [*team.member_ids, user.id]}, invite.created_by
            )


def grant_membership(writer: StreamWriter, user: User, invite: Invite) -> None:
    """Create the membership, or reactivate that of a removed member."""
    membership = find_membership(writer.session, invite.org_id, user.id)
    if membership is None:
        membership = Membership(id=uuid4(), org_id=invite.org_id, user_id=user.id)
    elif membership.active:
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, f"user is a member of org_id {invite.org_id}")
    else:
        membership.access_version += 1
    membership.display_name = user.display_name
    membership.role = invite.role
    membership.site_ids = invite.site_ids
    membership.active = True
    writer.save(membership)
    record_audit_event(
        writer,
        membership,
        AuditAction.CREATED,
        actor_id=invite.created_by,
        device_time=datetime.now(UTC),
        after={"role": invite.role, "site_ids": invite.site_ids},
    )


def accept_invite(session: Session, settings: Settings, user: User, code: str) -> Invite:
    """Make `user` a member. A repeated request changes nothing. The caller commits."""
    # Refreshing would discard the caller's pending changes to the user.
    session.flush()
    # The lock on the user serialises their acceptances, also of different codes.
    session.refresh(user, with_for_update={"key_share": True})
    org_id = load_invite(session, settings, user.email, code).org_id
    with write_stream(session, org_id, None) as writer:
        # Removing the inviter locks the stream and then the invite, so the order here is the same.
        invite = load_invite(session, settings, user.email, code)
        session.refresh(invite, with_for_update=True)
        membership = find_membership(session, org_id, user.id)
        if invite.accepted_by == user.id and membership and membership.active:
            return invite
        require_usable_invite(invite)
        grant_membership(writer, user, invite)
        join_teams(writer, user, invite)
    # Spending the user's other invites keeps them from returning with one after a removal.
    session.execute(
        update(Invite)
        .filter_by(org_id=org_id, email=invite.email, accepted_at=None)
        .values(accepted_by=user.id, accepted_at=datetime.now(UTC))
    )
    user.email_verified = True
    return invite


def join_and_sign_in(
    session: Session, settings: Settings, user: User, invite_code: str | None
) -> SignInResponse:
    """Accept the invite, if there is one, in the transaction that starts the auth session."""
    if invite_code is not None:
        accept_invite(session, settings, user, invite_code)
    return start_auth_session(session, settings, user)
