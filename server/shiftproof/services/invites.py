"""Creating and accepting invites."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import exists, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import AuditAction, Role
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.invites import Invite
from shiftproof.models.organisation import Membership, Org, Site
from shiftproof.schemas.invites import InviteLookupRequest, InviteLookupResponse, InviteRequest
from shiftproof.services.audit import record_audit_event
from shiftproof.services.mail import queue_mail
from shiftproof.services.one_time_codes import generate_code, hash_code
from shiftproof.services.tenancy import Caller
from shiftproof.settings import Settings
from shiftproof.streams import write_stream

INVITE_LIFETIME = timedelta(days=7)
INVITE_SUBJECT = "Your Shiftproof invite"
INVITE_BODY = """\
{inviter_name} has invited you to join {org_name} on Shiftproof.

Your invite code: {code}

Open the Shiftproof app, tap "Use an invite" and enter the code.
It works once, only for {email}, and expires in {lifetime_days} days.

If you were not expecting this invite, you can ignore it.
"""


def authorize_invite(session: Session, caller: Caller, role: Role, site_ids: list[UUID]) -> None:
    caller.require_manager()
    if role is not Role.WORKER or not site_ids:
        caller.require_admin()
    caller.require_sites(site_ids)
    site_count = session.scalar(
        select(func.count()).where(Site.org_id == caller.org_id, Site.id.in_(site_ids))
    )
    if site_count != len(site_ids):
        raise ForbiddenError(f"site_ids must all be sites of org_id {caller.org_id}")


def require_no_membership(session: Session, org_id: UUID, email: str) -> None:
    is_member = exists().where(
        Membership.org_id == org_id,
        Membership.active,
        Membership.user_id == User.id,
        User.email == email,
    )
    if session.scalar(select(is_member)):
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, f"email is a member of org_id {org_id}")


def queue_invite_mail(session: Session, invite: Invite, code: str) -> None:
    body = INVITE_BODY.format(
        inviter_name=" ".join(session.get_one(User, invite.created_by).display_name.split()),
        org_name=" ".join(session.get_one(Org, invite.org_id).name.split()),
        code=code,
        email=invite.email,
        lifetime_days=INVITE_LIFETIME.days,
    )
    queue_mail(
        session,
        recipient=invite.email,
        subject=INVITE_SUBJECT,
        body=body,
        expires_at=invite.expires_at,
    )


def create_invite(
    session: Session, settings: Settings, caller: Caller, request: InviteRequest
) -> Invite:
    """Store the invite and queue its mail. A repeated request changes nothing."""
    site_ids = [] if request.role is Role.ADMIN else list(dict.fromkeys(request.site_ids))
    authorize_invite(session, caller, request.role, site_ids)
    require_no_membership(session, caller.org_id, request.email)

    requested_fields = {
        "id": request.id,
        "org_id": caller.org_id,
        "email": request.email,
        "role": request.role,
        "site_ids": site_ids,
        "created_by": caller.user_id,
    }
    code = generate_code()
    now = datetime.now(UTC)
    invite = session.scalar(
        insert(Invite)
        .values(
            **requested_fields,
            code_hash=hash_code(settings, code),
            created_at=now,
            expires_at=now + INVITE_LIFETIME,
        )
        .on_conflict_do_nothing()
        .returning(Invite)
    )
    if invite is None:
        stored_invite = session.scalar(select(Invite).filter_by(**requested_fields))
        if stored_invite is None:
            raise ForbiddenError(f"id {request.id} is already in use")
        return stored_invite
    queue_invite_mail(session, invite, code)
    session.commit()
    return invite


def get_invite(session: Session, settings: Settings, email: str | None, code: str) -> Invite:
    invite = session.scalar(
        select(Invite).where(Invite.code_hash == hash_code(settings, code), Invite.email == email)
    )
    if invite is None:
        raise ApiError(404, ErrorCode.INVITE_INVALID, "no invite matches code and email")
    return invite


def require_usable_invite(invite: Invite) -> None:
    if invite.accepted_at is not None:
        raise ApiError(410, ErrorCode.INVITE_USED, f"invite {invite.id} is already accepted")
    if invite.expires_at <= datetime.now(UTC):
        raise ApiError(410, ErrorCode.INVITE_EXPIRED, f"invite {invite.id} has expired")


def look_up_invite(
    session: Session, settings: Settings, request: InviteLookupRequest
) -> InviteLookupResponse:
    """Describe an invite. The code proves that the caller reads the mail of that address."""
    invite = get_invite(session, settings, request.email, request.code)
    require_usable_invite(invite)
    return InviteLookupResponse(
        org_id=invite.org_id,
        org_name=session.get_one(Org, invite.org_id).name,
        role=invite.role,
        has_account=bool(session.scalar(select(exists().where(User.email == invite.email)))),
    )


def grant_membership(session: Session, user: User, invite: Invite) -> None:
    """Create the membership, or reactivate that of a removed member."""
    with write_stream(session, invite.org_id, None) as writer:
        require_no_membership(session, invite.org_id, invite.email)
        membership = session.scalar(
            select(Membership).filter_by(org_id=invite.org_id, user_id=user.id)
        )
        if membership is None:
            membership = Membership(id=uuid4(), org_id=invite.org_id, user_id=user.id)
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
    # The lock on the user serialises their acceptances, also of different codes.
    session.refresh(user, with_for_update={"key_share": True})
    invite = get_invite(session, settings, user.email, code)
    is_member = exists().where(
        Membership.org_id == invite.org_id, Membership.user_id == user.id, Membership.active
    )
    if invite.accepted_by == user.id and session.scalar(select(is_member)):
        return invite
    require_usable_invite(invite)
    grant_membership(session, user, invite)
    # Spending the user's other invites keeps them from returning with one after a removal.
    session.execute(
        update(Invite)
        .filter_by(org_id=invite.org_id, email=invite.email, accepted_at=None)
        .values(accepted_by=user.id, accepted_at=datetime.now(UTC))
    )
    user.email_verified = True
    return invite
