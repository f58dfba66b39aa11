"""Registration, sign-in and invites, as a device performs them."""

import re
from uuid import uuid4

from pydantic_core import to_jsonable_python
from sqlalchemy import select

from shiftproof.models.mail import PendingMail

PASSWORD = "correct horse"


def create_email_address():
    return f"{uuid4().hex}@example.com"


def register_user(client, **overrides):
    registration = {
        "displayName": "Maya Osei",
        "email": create_email_address(),
        "password": PASSWORD,
    }
    return client.post("/auth/register", json=registration | overrides)


def sign_in(client, email, **overrides):
    return client.post("/auth/login", json={"email": email, "password": PASSWORD} | overrides)


def create_auth_headers(tokens):
    return {"Authorization": f"Bearer {tokens['accessToken']}"}


def get_refusal(response):
    return response.status_code, response.json()["code"]


def send_invite(inviter, email=None, **overrides):
    invite = {
        "id": uuid4(),
        "emails": [email or create_email_address()],
        "role": "worker",
        "siteIds": [inviter.site_id],
    }
    return inviter.post("/invites", json=to_jsonable_python(invite | overrides))


def list_pending_mail(client, recipient):
    with client.app.state.session_factory() as session:
        return session.scalars(
            select(PendingMail).filter_by(recipient=recipient).order_by(PendingMail.expires_at)
        ).all()


def create_invite_code(inviter, email, **overrides):
    """Invite `email`, and return the code in the queued mail."""
    response = send_invite(inviter, email=email, **overrides)
    assert response.status_code == 201, response.text
    return read_invite_code(inviter.client, email)


def read_invite_code(client, email):
    body = list_pending_mail(client, email)[-1].body
    return re.search(r"^Your invite code: (\S+)$", body, re.MULTILINE)[1]


def read_reset_code(client, email):
    body = list_pending_mail(client, email)[-1].body
    return re.search(r"^Your reset code: (\S+)$", body, re.MULTILINE)[1]
