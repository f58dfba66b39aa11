"""Deletes the data of users whose request has fallen due.

Each transaction changes one stream and can be repeated. A membership is deleted last, so an
interrupted run resumes with the organisations that still have one.
"""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from shiftproof.domain.enums import Role
from shiftproof.domain.ids import derive_former_member_id
from shiftproof.domain.redaction import FORMER_MEMBER_NAME, Redactor
from shiftproof.jobs.pending_rows import claim_rows
from shiftproof.jobs.unassignments import unassign_work
from shiftproof.models.accounts import User
from shiftproof.models.departures import PendingDeletion
from shiftproof.models.organisation import Membership, Site
from shiftproof.services.admins import find_successor, list_dependent_orgs, lock_admins
from shiftproof.services.deletion import accounts, files, names
from shiftproof.services.deletion.records import redact_stream
from shiftproof.services.deletion.requests import DELETION_DELAY, MAX_DELETION_DELAY
from shiftproof.services.inspection_packs import delete_org_exports
from shiftproof.services.members import change_access, end_membership
from shiftproof.services.tenancy import find_membership
from shiftproof.services.users import list_org_ids
from shiftproof.settings import JobSettings
from shiftproof.streams import StreamWriter, write_stream

# Other workers leave a started deletion alone for this long.
LEASE_DURATION = timedelta(minutes=10)
# The time that devices get to resend their work after a restore.
RESEND_DELAY = timedelta(days=2)


def is_deletion_overdue(user: User, now: datetime) -> bool:
    requested_at = user.deletion_requested_at
    return requested_at is not None and requested_at <= now - MAX_DELETION_DELAY


def close_due_accounts(session: Session) -> None:
    """The last admin of other members has until `MAX_DELETION_DELAY` to choose another."""
    now = datetime.now(UTC)
    due_users = select(User).where(
        User.deleted_at.is_(None), User.deletion_requested_at <= now - DELETION_DELAY
    )
    for user_id in session.scalars(due_users.with_only_columns(User.id)).all():
        user = session.scalar(due_users.filter_by(id=user_id).with_for_update(key_share=True))
        lock_admins(session, list_org_ids(session, user_id))
        if user and (is_deletion_overdue(user, now) or not list_dependent_orgs(session, user_id)):
            accounts.close_account(session, user)
        session.commit()


def postpone_redaction(session: Session) -> None:
    """Close the accounts that a restore has reopened, and redact them after devices have resent.

    The resent work of colleagues can hold a deleted user's name, and needs their membership.
    """
    close_due_accounts(session)
    session.execute(
        update(PendingDeletion).values(next_attempt_at=datetime.now(UTC) + RESEND_DELAY)
    )
    session.commit()


def ensure_admin(writer: StreamWriter) -> None:
    lock_admins(writer.session, [writer.org_id])
    successor = find_successor(writer.session, writer.org_id)
    if successor and successor.role is not Role.ADMIN:
        change_access(writer, successor, {"role": Role.ADMIN, "site_ids": []}, actor_id=None)


def create_former_member(writer: StreamWriter) -> None:
    """Create the organisation's shared identity, unless it exists. It cannot sign in."""
    user_id = derive_former_member_id(writer.org_id)
    if find_membership(writer.session, writer.org_id, user_id):
        return
    now = datetime.now(UTC)
    writer.session.execute(
        insert(User).values(id=user_id, display_name=FORMER_MEMBER_NAME, created_at=now)
    )
    writer.save(
        Membership(
            id=uuid4(),
            org_id=writer.org_id,
            user_id=user_id,
            display_name=FORMER_MEMBER_NAME,
            role=Role.WORKER,
            site_ids=[],
            active=False,
        )
    )


def redact_site(
    writer: StreamWriter, settings: JobSettings, redactor: Redactor, former_member_key: UUID
) -> None:
    unassign_work(writer, redactor.user_id, datetime.now(UTC))
    files.delete_signatures(writer, redactor.user_id)
    files.link_photos(writer, settings, redactor.user_id)
    # The search that follows must see these changes and their audit events.
    writer.session.flush()
    redact_stream(writer, redactor, former_member_key)


def delete_member(
    session: Session, settings: JobSettings, pending: PendingDeletion, org_id: UUID
) -> None:
    with write_stream(session, org_id, None) as writer:
        membership = find_membership(session, org_id, pending.user_id)
        if membership is None:
            return
        if membership.active and membership.role is Role.ADMIN:
            ensure_admin(writer)
        create_former_member(writer)
        if membership.active:
            end_membership(writer, membership, actor_id=None)
    session.commit()

    redacted_names = names.list_redacted_names(session, membership, pending.display_name)
    terms = filter(None, [pending.email, *redacted_names])
    redactor = Redactor(pending.user_id, derive_former_member_id(org_id), terms)
    for site_id in session.scalars(select(Site.id).filter_by(org_id=org_id)).all():
        with write_stream(session, org_id, site_id) as writer:
            redact_site(writer, settings, redactor, pending.former_member_key)
        session.commit()

    files.remove_author_files(settings, org_id, pending.user_id)
    with write_stream(session, org_id, None) as writer:
        names.delete_rename_events(session, membership)
        redact_stream(writer, redactor, pending.former_member_key)
        accounts.move_references(session, org_id, redactor)
        accounts.redact_pending_mail(session, redactor)
        delete_org_exports(session, settings, org_id)
        writer.delete(membership)
    session.commit()


def delete_due_accounts(session: Session, settings: JobSettings) -> None:
    close_due_accounts(session)
    now = datetime.now(UTC)
    due_deletions = select(PendingDeletion).where(PendingDeletion.next_attempt_at <= now)
    for pending in claim_rows(session, due_deletions):
        pending.next_attempt_at = datetime.now(UTC) + LEASE_DURATION
        session.commit()
        for org_id in list_org_ids(session, pending.user_id):
            delete_member(session, settings, pending, org_id)
        # Ending the memberships, and colleagues' work meanwhile, added rows.
        accounts.delete_user_rows(session, pending.user_id)
        session.delete(pending)
