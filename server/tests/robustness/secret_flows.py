"""Each flow sends secrets through the API, and returns them."""

from contextlib import contextmanager
from dataclasses import replace
from uuid import uuid4

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import text
from websockets.sync.client import connect

from tests.support.accounts import (
    create_auth_headers,
    create_email_address,
    read_invite_code,
    read_reset_code,
    register_user,
    send_invite,
    sign_in,
)
from tests.support.oidc_provider import parse_query


def post_json(http_client, path, headers=None, **body):
    return http_client.post(path, json=body, headers=headers).raise_for_status().json()


def list_tokens(response_body):
    return [response_body["accessToken"], response_body["refreshToken"]]


def use_password(http_client, email):
    """Register, sign in, refresh and change the password."""
    password, wrong_password, new_password = (uuid4().hex for _ in range(3))
    register_user(http_client, email=email, password=password).raise_for_status()
    assert sign_in(http_client, email, password=wrong_password).status_code == 401
    assert sign_in(http_client, "no address", password=password).status_code == 422
    tokens = sign_in(http_client, email, password=password).json()
    new_tokens = post_json(http_client, "/auth/refresh", refreshToken=tokens["refreshToken"])
    post_json(
        http_client,
        "/auth/password/change",
        create_auth_headers(new_tokens),
        currentPassword=password,
        newPassword=new_password,
    )
    return [password, wrong_password, new_password, *list_tokens(tokens), *list_tokens(new_tokens)]


def use_reset_code(http_client, client, email):
    password = uuid4().hex
    http_client.post("/auth/password/forgot", json={"email": email})
    code = read_reset_code(client, email)
    tokens = post_json(
        http_client, "/auth/password/reset", email=email, code=code, password=password
    )
    return [code, password, *list_tokens(tokens)]


def use_invite_code(http_client, admin):
    email = create_email_address()
    send_invite(replace(admin, client=http_client), email)
    code = read_invite_code(admin.client, email)
    post_json(http_client, "/invites/lookup", email=email, code=code)
    return [code, *list_tokens(register_user(http_client, email=email, inviteCode=code).json())]


def use_single_sign_on(http_client, provider):
    verifier = uuid4().hex * 2
    authorization_url = post_json(
        http_client,
        "/auth/oidc/start",
        codeChallenge=create_s256_code_challenge(verifier),
        returnUrl="shiftproof://sso",
    )["authorizationUrl"]
    callback = provider.authorize(authorization_url, email=create_email_address())
    _, id_token = provider.grants[callback["code"]]
    redirect = http_client.get("/auth/oidc/callback", params=callback)
    code = parse_query(redirect.headers["Location"])["code"]
    tokens = post_json(http_client, "/auth/oidc/token", code=code, codeVerifier=verifier)
    return [verifier, *callback.values(), id_token, code, *list_tokens(tokens)]


def use_socket(http_client, member):
    url = http_client.base_url.copy_with(scheme="ws", path="/ws")
    with connect(f"{url}?token={member.access_token}", proxy=None):
        return [member.access_token]


@contextmanager
def hide_table(session, name):
    session.execute(text(f"ALTER TABLE {name} RENAME TO hidden_table"))
    session.commit()
    try:
        yield
    finally:
        session.execute(text(f"ALTER TABLE hidden_table RENAME TO {name}"))
        session.commit()


def cause_server_error(http_client, session):
    password = uuid4().hex
    with hide_table(session, "users"):
        assert register_user(http_client, password=password).status_code == 500
    bcrypt_hash_prefix = "$2b$"
    return [password, bcrypt_hash_prefix]
