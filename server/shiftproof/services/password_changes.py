"""Changing a password, and resetting a forgotten one with a mailed code."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from shiftproof.errors import ApiError, ErrorCode
from shiftproof.models.accounts import User
from shiftproof.models.credentials import PasswordReset
from shiftproof.services.auth_sessions import end_other_auth_sessions
from shiftproof.services.mail import queue_mail
from shiftproof.services.one_time_codes import generate_code, hash_code
from shiftproof.services.passwords import hash_password, verify_password
from shiftproof.services.users import claim_account
from shiftproof.settings import Settings

RESET_LIFETIME_MINUTES = 30
RESET_SUBJECT = "Reset your Shiftproof password"
RESET_BODY = """\
Your reset code: {code}

Enter it in the Shiftproof app to choose a new password.
It works once and expires in {lifetime_minutes} minutes. Do not share it with anyone.

If you did not ask for this, you can ignore it. Your password has not changed.
"""


def request_password_reset(session: Session, settings: Settings, email: str) -> None:
    """Mail a code if `email` has an account.

    Earlier codes stay valid, so a stranger's request cannot cancel the owner's.
    """
    user_id = session.scalar(select(User.id).where(User.email == email))
    if user_id is None:
        return
    code = generate_code()
    expires_at = datetime.now(UTC) + timedelta(minutes=RESET_LIFETIME_MINUTES)
    session.add(
        PasswordReset(user_id=user_id, code_hash=hash_code(settings, code), expires_at=expires_at)
    )
    body = RESET_BODY.format(code=code, lifetime_minutes=RESET_LIFETIME_MINUTES)
    queue_mail(session, recipient=email, subject=RESET_SUBJECT, body=body, expires_at=expires_at)
    session.commit()


def load_password_reset(
    session: Session, settings: Settings, email: str, code: str
) -> PasswordReset:
    reset = session.scalar(
        select(PasswordReset)
        .join(User)
        .where(User.email == email, PasswordReset.code_hash == hash_code(settings, code))
    )
    if reset is None:
        raise ApiError(404, ErrorCode.RESET_CODE_INVALID, "no reset matches code and email")
    return reset


def replace_password(
    session: Session,
    settings: Settings,
    user: User,
    password: str,
    kept_auth_session_id: UUID | None,
) -> None:
    """Spend the user's reset codes and end their other auth sessions. The caller commits."""
    user.password_hash = hash_password(settings, password)
    # The user's row is locked before their resets, as in `reset_password`.
    session.flush()
    session.execute(
        update(PasswordReset)
        .filter_by(user_id=user.id, used_at=None)
        .values(used_at=datetime.now(UTC))
    )
    end_other_auth_sessions(session, user.id, kept_auth_session_id)


def reset_password(
    session: Session, settings: Settings, reset: PasswordReset, password: str
) -> User:
    """The code proves that the user reads the mail of their address. The caller commits."""
    user = session.get_one(User, reset.user_id, with_for_update={"key_share": True})
    session.refresh(reset)
    if reset.used_at is not None:
        raise ApiError(410, ErrorCode.RESET_CODE_USED, f"reset {reset.id} is already used")
    if reset.expires_at <= datetime.now(UTC):
        raise ApiError(410, ErrorCode.RESET_CODE_EXPIRED, f"reset {reset.id} has expired")
    claim_account(session, user)
    replace_password(session, settings, user, password, kept_auth_session_id=None)
    return user


def require_current_password(settings: Settings, user: User, password: str) -> None:
    """A user who only ever used single sign-on has none to give."""
    if user.password_hash and not verify_password(settings, password, user.password_hash):
        # A 401 would tell the app that its auth session has ended.
        raise ApiError(403, ErrorCode.WRONG_PASSWORD, "current_password is incorrect")
