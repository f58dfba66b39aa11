"""Organisations, sites and signed-in members for tests."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from fastapi.testclient import TestClient

from shiftproof.domain.enums import Role
from shiftproof.models.accounts import AuthSession, User
from shiftproof.models.organisation import Membership, Org, Site
from shiftproof.models.streams import Stream
from shiftproof.services.tokens import encode_token
from shiftproof.streams import write_stream

SITE_LAT = 51.5
SITE_LNG = -0.12


@dataclass
class MemberClient:
    """An HTTP client that is signed in as one member. `site_id` is its active site.

    With no `access_token`, its requests are anonymous.
    """

    client: TestClient
    user_id: UUID
    org_id: UUID
    site_id: UUID
    access_token: str | None

    def request(self, method, path, params=None, **options):
        return self.client.request(
            method,
            path,
            params={"orgId": str(self.org_id), **(params or {})},
            headers={"Authorization": f"Bearer {self.access_token}"} if self.access_token else {},
            **options,
        )

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)


@dataclass
class Tenant:
    """An organisation with two sites. The supervisor and both workers belong to the first."""

    org_id: UUID
    site_id: UUID
    other_site_id: UUID
    admin: MemberClient
    supervisor: MemberClient
    worker: MemberClient
    colleague: MemberClient


def create_member(client, org_id, site_ids, role, display_name="Test Member"):
    now = datetime.now(UTC)
    user = User(
        id=uuid4(), email=f"{uuid4().hex}@example.com", display_name=display_name, created_at=now
    )
    auth_session = AuthSession(id=uuid4(), user_id=user.id, created_at=now)
    with client.app.state.session_factory.begin() as session:
        session.add(user)
        session.flush()
        session.add(auth_session)
        with write_stream(session, org_id, None) as writer:
            writer.save(
                Membership(
                    id=uuid4(),
                    org_id=org_id,
                    user_id=user.id,
                    display_name=display_name,
                    role=role,
                    site_ids=[] if role is Role.ADMIN else site_ids,
                    active=True,
                )
            )
    access_token = encode_token(client.app.state.settings, "access", user.id, auth_session.id, 0)
    return MemberClient(client, user.id, org_id, site_ids[0], access_token)


def create_site(client, org_id, **overrides):
    now = datetime.now(UTC)
    fields = {
        "id": uuid4(),
        "name": "Canal Street",
        "lat": SITE_LAT,
        "lng": SITE_LNG,
        "radius_m": 100,
        "timezone": "Europe/London",
        "day_start": "00:00",
        "archived": False,
        "created_at": now,
        "updated_at": now,
    }
    site = Site(org_id=org_id, **(fields | overrides))
    with (
        client.app.state.session_factory.begin() as session,
        write_stream(session, org_id, None) as writer,
    ):
        writer.save(site)
        session.add(Stream(id=site.id, org_id=org_id))
    return site.id


def create_org(client):
    now = datetime.now(UTC)
    org_id = uuid4()
    with client.app.state.session_factory.begin() as session:
        session.add(Stream(id=org_id, org_id=org_id))
        session.flush()
        with write_stream(session, org_id, None) as writer:
            writer.save(
                Org(id=org_id, org_id=org_id, name="Harbour Foods", created_at=now, updated_at=now)
            )
    return org_id


def create_tenant(client):
    org_id = create_org(client)
    site_id = uuid4()
    supervisor = create_member(client, org_id, [site_id], Role.SUPERVISOR, "Test Supervisor")
    create_site(client, org_id, id=site_id, supervisor_id=supervisor.user_id)
    return Tenant(
        org_id=org_id,
        site_id=site_id,
        other_site_id=create_site(client, org_id, name="Mill Road"),
        admin=create_member(client, org_id, [site_id], Role.ADMIN, "Test Admin"),
        supervisor=supervisor,
        worker=create_member(client, org_id, [site_id], Role.WORKER, "Test Worker"),
        colleague=create_member(client, org_id, [site_id], Role.WORKER, "Test Colleague"),
    )
