"""Sending, listing, resending and revoking invites."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID, uuid4, uuid5

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, and_, any_, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.invites import Invite
from shiftproof.models.mail import PendingMail
from shiftproof.models.organisation import Membership, Org, Site, Team
from shiftproof.schemas.accounts import EmailAddress
from shiftproof.schemas.invites import (
    InviteRequest,
    InviteResponse,
    InviteStatus,
    InviteSummary,
)
from shiftproof.services.mail import cancel_mail, queue_mail
from shiftproof.services.one_time_codes import generate_code, hash_code
from shiftproof.services.tenancy import Caller
from shiftproof.settings import Settings

INVITE_LIFETIME = timedelta(days=7)
INVITE_PAGE_PATH = "/join"
INVITE_SUBJECT = "Your Shiftproof invite"
INVITE_BODY = """\
{inviter_name} has invited you to join {org_name} on Shiftproof.
{link_paragraph}
Your invite code: {code}

To use the code, open the Shiftproof app and tap "Use an invite".
It works once, only for {email}, and expires in {lifetime_days} days.

If you were not expecting this invite, you can ignore it.
"""
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)


def authorize_access(session: Session, caller: Caller, role: Role, site_ids: list[UUID]) -> None:
    caller.require_manager()
    if role is not Role.WORKER or not site_ids:
        caller.require_admin()
    caller.require_sites(site_ids)
    site_count = session.scalar(
        select(func.count()).where(Site.org_id == caller.org_id, Site.id.in_(site_ids))
    )
    if site_count != len(site_ids):
        raise ForbiddenError(f"site_ids must all be sites of org_id {caller.org_id}")


def authorize_teams(session: Session, caller: Caller, team_ids: list[UUID]) -> None:
    """A team concerns the sites of its members, and each of those must be the caller's."""
    is_chosen = and_(Team.org_id == caller.org_id, Team.id.in_(team_ids))
    if session.scalar(select(func.count()).where(is_chosen)) != len(team_ids):
        raise ForbiddenError(f"team_ids must all be teams of org_id {caller.org_id}")
    caller.require_sites(
        session.scalars(
            select(func.unnest(Membership.site_ids))
            .join_from(Membership, Team, Membership.user_id == any_(Team.member_ids))
            .where(is_chosen, Membership.org_id == caller.org_id, Membership.active)
        )
    )


def build_open_invite_filter(caller: Caller) -> ColumnElement[bool]:
    """Match the open invites that `caller` could have sent."""
    is_open = and_(
        Invite.org_id == caller.org_id, Invite.accepted_at.is_(None), Invite.revoked_at.is_(None)
    )
    return and_(is_open, build_access_filter(caller))


def build_access_filter(caller: Caller) -> ColumnElement[bool]:
    caller.require_manager()
    is_in_org = Invite.org_id == caller.org_id
    if caller.is_admin:
        return is_in_org
    return and_(
        is_in_org,
        Invite.role == Role.WORKER,
        func.cardinality(Invite.site_ids) > 0,
        Invite.site_ids.contained_by(list(caller.site_ids)),
    )


def queue_invite_mails(
    session: Session, settings: Settings, caller: Caller, codes_by_invite: dict[Invite, str]
) -> None:
    inviter_name = " ".join(session.get_one(User, caller.user_id).display_name.split())
    org_name = " ".join(session.get_one(Org, caller.org_id).name.split())
    for invite, code in codes_by_invite.items():
        # A browser never sends the fragment, so the code reaches no access log.
        fragment = urlencode({"code": code, "email": invite.email})
        link = f"{settings.public_url}{INVITE_PAGE_PATH}#{fragment}"
        body = INVITE_BODY.format(
            inviter_name=inviter_name,
            org_name=org_name,
            link_paragraph=f"\nOpen this link on your phone:\n{link}\n"
            if settings.public_url
            else "",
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
            mail_id=invite.mail_id,
        )


def classify_emails(session: Session, org_id: UUID, typed_emails: list[str]) -> InviteResponse:
    valid_emails: list[str] = []
    invalid_emails: list[str] = []
    for typed_email in typed_emails:
        try:
            valid_emails.append(EMAIL_ADAPTER.validate_python(typed_email))
        except ValidationError:
            invalid_emails.append(typed_email)
    member_emails = session.scalars(
        select(User.email)
        .join(Membership)
        .where(Membership.org_id == org_id, Membership.active, User.email.in_(valid_emails))
    ).all()
    unique_emails = dict.fromkeys(valid_emails)
    return InviteResponse(
        invited_emails=[email for email in unique_emails if email not in member_emails],
        member_emails=[email for email in unique_emails if email in member_emails],
        invalid_emails=invalid_emails,
    )


def revoke_matching_invites(session: Session, *conditions: ColumnElement[bool]) -> None:
    mail_ids = session.scalars(
        update(Invite)
        .where(*conditions)
        .values(revoked_at=datetime.now(UTC))
        .returning(Invite.mail_id)
    )
    cancel_mail(session, mail_ids.all())


def create_invites(
    session: Session, settings: Settings, caller: Caller, request: InviteRequest
) -> InviteResponse:
    """Invite each usable address, replacing its open invite. A repeated request changes nothing."""
    site_ids = [] if request.role is Role.ADMIN else list(dict.fromkeys(request.site_ids))
    team_ids = list(dict.fromkeys(request.team_ids))
    authorize_access(session, caller, request.role, site_ids)
    authorize_teams(session, caller, team_ids)
    response = classify_emails(session, caller.org_id, request.emails)
    if not response.invited_emails:
        return response

    now = datetime.now(UTC)
    codes_by_email = {email: generate_code() for email in response.invited_emails}
    rows = [
        {
            "id": uuid5(request.id, f"{caller.org_id}:{email}"),
            "org_id": caller.org_id,
            "email": email,
            "role": request.role,
            "site_ids": site_ids,
            "team_ids": team_ids,
            "code_hash": hash_code(settings, code),
            "mail_id": uuid4(),
            "created_by": caller.user_id,
            "created_at": now,
            "expires_at": now + INVITE_LIFETIME,
        }
        for email, code in codes_by_email.items()
    ]
    invites: Sequence[Invite] = session.scalars(
        insert(Invite).values(rows).on_conflict_do_nothing().returning(Invite)
    ).all()
    revoke_matching_invites(
        session,
        build_open_invite_filter(caller),
        Invite.email.in_([invite.email for invite in invites]),
        Invite.id.not_in([invite.id for invite in invites]),
    )
    queue_invite_mails(
        session, settings, caller, {invite: codes_by_email[invite.email] for invite in invites}
    )
    session.commit()
    return response


def get_invite_status(invite: Invite, mail_attempt_count: int | None) -> InviteStatus:
    """The worker deletes a mail once it is sent, which leaves `mail_attempt_count` None."""
    if invite.expires_at <= datetime.now(UTC):
        return "expired"
    if mail_attempt_count is None:
        return "sent"
    return "retrying" if mail_attempt_count > 0 else "queued"


def list_invites(session: Session, caller: Caller) -> list[InviteSummary]:
    rows = session.execute(
        select(Invite, PendingMail.attempt_count)
        .outerjoin(PendingMail, PendingMail.id == Invite.mail_id)
        .where(build_open_invite_filter(caller))
        .order_by(Invite.expires_at.desc(), Invite.email)
    )
    return [
        InviteSummary(
            id=invite.id,
            email=invite.email,
            role=invite.role,
            site_ids=invite.site_ids,
            team_ids=invite.team_ids,
            created_by=invite.created_by,
            expires_at=invite.expires_at,
            status=get_invite_status(invite, mail_attempt_count),
        )
        for invite, mail_attempt_count in rows
    ]


def lock_unaccepted_invite(session: Session, caller: Caller, invite_id: UUID) -> Invite:
    invite = session.scalar(
        select(Invite).where(Invite.id == invite_id, build_access_filter(caller)).with_for_update()
    )
    if invite is None:
        raise ForbiddenError(f"invite {invite_id} is not one that the caller manages")
    if invite.accepted_at is not None:
        raise ApiError(409, ErrorCode.ALREADY_MEMBER, f"invite {invite_id} is already accepted")
    return invite


def resend_invite(session: Session, settings: Settings, caller: Caller, invite_id: UUID) -> None:
    """Only the code's hash is stored, so the new mail carries a new code."""
    invite = lock_unaccepted_invite(session, caller, invite_id)
    if invite.revoked_at is not None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"invite {invite_id} is revoked")
    cancel_mail(session, [invite.mail_id])
    code = generate_code()
    invite.code_hash = hash_code(settings, code)
    invite.mail_id = uuid4()
    invite.created_by = caller.user_id
    invite.expires_at = datetime.now(UTC) + INVITE_LIFETIME
    queue_invite_mails(session, settings, caller, {invite: code})
    session.commit()


def revoke_invite(session: Session, caller: Caller, invite_id: UUID) -> None:
    lock_unaccepted_invite(session, caller, invite_id)
    revoke_matching_invites(session, Invite.id == invite_id)
    session.commit()
