"""Detects a change to an organisation's stored data, and private values in a response."""

import re
from contextlib import contextmanager

from sqlalchemy import text

from shiftproof.models.base import Base
from tests.support.site_records import MARKER

UUID_PATTERN = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}")
MEMBER_IDS = "SELECT user_id FROM memberships WHERE org_id = :org_id"


def get_row_condition(table):
    if "org_id" in table.c:
        return "org_id = :org_id"
    if "user_id" in table.c:
        return f"user_id IN ({MEMBER_IDS})"
    return f"id IN ({MEMBER_IDS})" if table.name == "users" else None


def read_stored_state(member):
    """Return every row and file of the member's organisation and of its members' accounts."""
    query = " UNION ALL ".join(
        f"SELECT '{table.name} ' || t::text FROM {table.name} t WHERE {condition}"
        for table in Base.metadata.tables.values()
        if (condition := get_row_condition(table))
    )
    app_state = member.client.app.state
    with app_state.session_factory() as session:
        rows = set(session.scalars(text(query), {"org_id": member.org_id}))
    org_directory = app_state.settings.media_directory / str(member.org_id)
    return rows | {f"{path} {path.stat().st_mtime_ns}" for path in org_directory.rglob("*")}


@contextmanager
def assert_no_change(member):
    stored_state = read_stored_state(member)
    yield
    assert read_stored_state(member) ^ stored_state == set()


def list_leaks(response, record_ids):
    """Return the private values in the response's body that its request did not supply."""
    request_text = f"{response.request.url} {response.request.content}"
    private_ids = {
        value
        for name, value in record_ids.items()
        if name != "org_id" and UUID_PATTERN.fullmatch(value)
    }
    return [
        value
        for value in (MARKER, *private_ids)
        if value in response.text and value not in request_text
    ]
