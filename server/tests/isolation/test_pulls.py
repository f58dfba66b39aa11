import pytest
from httpx2 import URL

from shiftproof.domain.enums import Collection
from tests.support.sync import ORG_STREAM_COLLECTIONS, pull_documents
from tests.support.time_entries import create_location_fix

pytestmark = pytest.mark.usefixtures("record_ids")

SITE_STREAM_COLLECTIONS = sorted(set(Collection) - ORG_STREAM_COLLECTIONS)
LATITUDE_TEXT = f"{create_location_fix()['lat']:.5f}"[:-1]
SHARED_PATHS = [
    "/sync/pull",
    "/sync/pull?siteId={site_id}",
    "/runs/{run_id}",
    "/runs?siteId={site_id}&fromDate={from_date}&toDate={to_date}",
    "/tasks/{done_task_id}",
    "/tasks/{done_task_id}/record",
    "/handovers/{handover_id}",
    "/notifications",
]


def pull_ids(member, collection):
    return {document["id"] for document in pull_documents(member, collection)}


def read_shared_routes(member, record_ids):
    """Return the joined bodies of the routes that every member of the site may read."""
    urls = [URL(path.format(**record_ids)) for path in SHARED_PATHS]
    return " ".join(
        member.get(url.path, params=dict(url.params)).raise_for_status().text for url in urls
    )


@pytest.mark.parametrize("collection", Collection)
def test_another_organisation_pulls_none_of_the_documents(collection, owner, outsiders):
    owned_ids = pull_ids(owner.admin, collection)

    assert owned_ids
    assert owned_ids.isdisjoint(pull_ids(outsiders["foreign admin"], collection))


@pytest.mark.parametrize("name", ["other site's supervisor", "other site's worker"])
@pytest.mark.parametrize("collection", SITE_STREAM_COLLECTIONS)
def test_another_site_pulls_none_of_the_documents(collection, name, owner, outsiders):
    owned_ids = pull_ids(owner.admin, collection)

    assert owned_ids
    assert owned_ids.isdisjoint(pull_ids(outsiders[name], collection))


@pytest.mark.parametrize("collection", ["shifts", "timeEntries", "timeReviews"])
def test_worker_pulls_only_their_own_hours(collection, owner, worker_records):
    assert pull_ids(worker_records.member, collection)
    assert pull_ids(owner.colleague, collection) == set()


def test_coordinates_are_shown_to_a_supervisor(owner, record_ids):
    assert LATITUDE_TEXT in read_shared_routes(owner.supervisor, record_ids)


def test_coordinates_are_hidden_from_a_colleague(owner, record_ids):
    assert LATITUDE_TEXT not in read_shared_routes(owner.colleague, record_ids)


def test_worker_is_shown_no_email_address(owner, record_ids):
    assert "@" not in read_shared_routes(owner.colleague, record_ids)


def test_foreign_cursor_reveals_nothing(owner, outsiders):
    cursor = owner.admin.get("/sync/pull").json()["cursor"]

    page = outsiders["foreign admin"].get("/sync/pull", params={"since": cursor}).json()

    assert (page["reset"], page["documents"]) == ("epoch", {})
