"""The mail that carries an invite."""

from datetime import timedelta
from urllib.parse import urlencode

from sqlalchemy.orm import Session

from shiftproof.models.accounts import User
from shiftproof.models.invites import Invite
from shiftproof.models.organisation import Org
from shiftproof.services.mail import queue_mail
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


def queue_invite_mails(
    session: Session, settings: Settings, caller: Caller, codes_by_invite: dict[Invite, str]
) -> None:
    inviter_name = " ".join(session.get_one(User, caller.user_id).display_name.split())
    org_name = " ".join(session.get_one(Org, caller.org_id).name.split())
    for invite, code in codes_by_invite.items():
        # A browser never sends the fragment, so the code reaches no access log.
        fragment = urlencode({"code": code, "email": invite.email})
        link = f"{settings.public_url}{INVITE_PAGE_PATH}#{fragment}"
        link_paragraph = f"\nOpen this link on your phone:\n{link}\n"
        body = INVITE_BODY.format(
            inviter_name=inviter_name,
            org_name=org_name,
            link_paragraph=link_paragraph if settings.public_url else "",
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
