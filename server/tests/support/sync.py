"""Builds outbox entries and sends them as a device would."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python

from shiftproof.domain.enums import Collection

ORG_STREAM_COLLECTIONS = {
    Collection.ORGS,
    Collection.REGIONS,
    Collection.SITES,
    Collection.MEMBERS,
    Collection.TEAMS,
    Collection.TEMPLATES,
    Collection.TEMPLATE_VERSIONS,
}


def create_entry(collection, payload, doc_id=None, **overrides):
    """Return an entry as JSON. `payload` may hold UUIDs and datetimes; None means delete."""
    entry = {
        "id": uuid4(),
        "collection": collection,
        "docId": doc_id or uuid4(),
        "op": "delete" if payload is None else "upsert",
        "payload": payload,
        "createdAt": datetime.now(UTC),
        "lastServerContactAt": None,
    }
    return to_jsonable_python(entry | overrides)


def create_edit_entry(collection, doc_id, updated_at=None, **changes):
    """Return a last-writer-wins edit. `changes` are camelCase fields."""
    payload = {"action": "edit", "changes": changes, "updatedAt": updated_at or datetime.now(UTC)}
    return create_entry(collection, payload, doc_id)


def send_push(member, entries, **overrides):
    """Push to the stream of the first entry's collection, and return the HTTP response."""
    is_org_stream = entries[0]["collection"] in ORG_STREAM_COLLECTIONS
    body = {
        "userId": member.user_id,
        "orgId": member.org_id,
        "siteId": None if is_org_stream else member.site_id,
        "deviceTime": datetime.now(UTC),
        "entries": entries,
    }
    return member.post("/sync/push", json=to_jsonable_python(body | overrides))


def push_entries(member, entries, **overrides):
    """Return each entry's error code if it was rejected, and otherwise its outcome."""
    response = send_push(member, entries, **overrides)
    assert response.status_code == 200, response.text
    return [
        result["error"]["code"] if result["error"] else result["outcome"]
        for result in response.json()["results"]
    ]


def apply_entries(member, entries, **overrides):
    """Push set-up entries, all of which must apply."""
    assert push_entries(member, entries, **overrides) == ["applied"] * len(entries)


def pull_documents(member, collection):
    """Return the collection's documents from a first pull."""
    params = {} if collection in ORG_STREAM_COLLECTIONS else {"siteId": str(member.site_id)}
    documents = []
    while True:
        response = member.get("/sync/pull", params=params)
        assert response.status_code == 200, response.text
        page = response.json()
        documents += page["documents"].get(collection, [])
        if not page["hasMore"]:
            return documents
        params["since"] = page["cursor"]


def pull_page(member, since=None, **params):
    """Return one page of the member's active site. `siteId=None` selects the org stream."""
    params = {"siteId": member.site_id, "since": since} | params
    response = member.get(
        "/sync/pull", params={name: str(value) for name, value in params.items() if value}
    )
    assert response.status_code == 200, response.text
    return response.json()


def list_page_ids(page):
    return {
        UUID(document["id"]) for documents in page["documents"].values() for document in documents
    }
