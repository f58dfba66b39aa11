"""Sending, listing, resending and revoking invites."""

from collections.abc import Sequence
from datetime import UTC, datetime
from uuid import UUID, uuid4, uuid5

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.errors import ApiError, ErrorCode, ForbiddenError
from shiftproof.models.accounts import User
from shiftproof.models.invites import Invite
from shiftproof.models.mail import PendingMail
from shiftproof.models.organisation import Membership
from shiftproof.schemas.accounts import EmailAddress
from shiftproof.schemas.invites import (
    InviteRequest,
    InviteResponse,
    InviteStatus,
    InviteSummary,
)
from shiftproof.services.invite_access import (
    authorize_role_and_sites,
    authorize_teams,
    create_managed_invite_condition,
)
from shiftproof.services.invite_mail import INVITE_LIFETIME, queue_invite_mails
from shiftproof.services.mail import cancel_mail
from shiftproof.services.one_time_codes import generate_code, hash_code
from shiftproof.services.tenancy import Caller, create_caller
from shiftproof.settings import Settings

EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(EmailAddress)


def create_open_invite_condition() -> ColumnElement[bool]:
    return and_(Invite.accepted_at.is_(None), Invite.revoked_at.is_(None))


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


def revoke_unauthorized_invites(session: Session, membership: Membership) -> None:
    """Revoke the member's open invites that their present access would not let them send."""
    conditions = [Invite.org_id == membership.org_id, Invite.created_by == membership.user_id]
    inviter = create_caller(membership)
    if membership.active and inviter.is_manager:
        conditions.append(~create_managed_invite_condition(inviter))
    revoke_matching_invites(session, create_open_invite_condition(), *conditions)


def create_invites(
    session: Session, settings: Settings, caller: Caller, request: InviteRequest
) -> InviteResponse:
    """Invite each usable address, replacing its open invite. A repeated request changes nothing."""
    site_ids = [] if request.role is Role.ADMIN else list(dict.fromkeys(request.site_ids))
    team_ids = list(dict.fromkeys(request.team_ids))
    authorize_role_and_sites(session, caller, request.role, site_ids)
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
        create_open_invite_condition(),
        create_managed_invite_condition(caller),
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
        .where(create_open_invite_condition(), create_managed_invite_condition(caller))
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
        select(Invite)
        .where(Invite.id == invite_id, create_managed_invite_condition(caller))
        .with_for_update()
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
