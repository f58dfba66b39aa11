"""Schemathesis generates requests from the OpenAPI schema, and checks each response against it."""

import os
from copy import deepcopy
from datetime import UTC, date, datetime

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from shiftproof.domain.enums import Role
from shiftproof.main import create_api
from tests.robustness.real_values import insert_real_values, prepare_entry
from tests.support.site_records import create_site_records, populate_site
from tests.support.sync import ORG_STREAM_COLLECTIONS
from tests.support.tenants import create_tenant

FUZZ_SEED = int(os.environ.get("FUZZ_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "5"))
FUZZ_SETTINGS = settings(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    database=None,
    # Requests change the database, so a failure cannot be replayed for shrinking.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

OPENAPI = create_api().openapi()
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
ROUTES = [(method.upper(), path) for path, item in OPENAPI["paths"].items() for method in item]
ENTRY_SCHEMAS = OPENAPI["components"]["schemas"]["PushRequest"]["properties"]["entries"]["items"][
    "discriminator"
]["mapping"]

# The default strategies spread over 9,999 years, and the API accepts 230 of them.
schemathesis.openapi.format("date", st.dates(date(1970, 1, 1), date(2199, 12, 31)).map(str))
schemathesis.openapi.format(
    "date-time",
    st.datetimes(
        datetime(1970, 1, 1),  # noqa: DTZ001 (Hypothesis takes naive bounds)
        datetime(2199, 12, 31),  # noqa: DTZ001
        timezones=st.just(UTC),
    ).map(datetime.isoformat),
)
schemathesis.openapi.format("uuid", st.uuids(version=4).map(str))


@pytest.fixture(scope="module")
def fuzzed_tenant(client):
    return create_tenant(client)


@pytest.fixture(scope="module")
def record_ids(fuzzed_tenant):
    return populate_site(create_site_records(fuzzed_tenant, Role.WORKER, fuzzed_tenant.site_id))


@pytest.fixture
def admin_records(fuzzed_tenant):
    """A new admin for each test, since a request may end the caller's auth session."""
    return create_site_records(fuzzed_tenant, Role.ADMIN, fuzzed_tenant.site_id)


def send_case(member, case):
    """Encode the case as Schemathesis does, and send it through the tests' in-process client."""
    options = case.as_transport_kwargs(base_url=str(member.client.base_url))
    request = requests.Request(**options).prepare()
    response = member.client.request(
        request.method,
        request.url,
        headers={**request.headers, "Authorization": f"Bearer {member.access_token}"},
        content=request.body,
        follow_redirects=False,
    )
    case.validate_response(response, checks=CHECKS)
    return response


@pytest.mark.parametrize(("method", "path"), ROUTES)
def test_generated_request_gets_a_response_in_the_schema(method, path, admin_records, record_ids):
    operation = SCHEMA[path][method]
    if path == "/media":
        # Only the author of a media record may upload its file.
        record_ids = record_ids | {"id": admin_records.push_media()}
    modes = [GenerationMode.POSITIVE]
    if list(operation.iter_parameters()) or operation.body:
        modes.append(GenerationMode.NEGATIVE)

    @seed(FUZZ_SEED)
    @FUZZ_SETTINGS
    @given(st.one_of(map(operation.as_strategy, modes)), st.randoms(use_true_random=True))
    def check_request(case, random):
        case.path_parameters = insert_real_values(case.path_parameters, record_ids, random)
        case.query = insert_real_values(case.query, record_ids, random)
        case.body = insert_real_values(case.body, record_ids, random)
        send_case(admin_records.member, case)

    check_request()


def create_push_operation(collection):
    """Return the push operation with its entries narrowed to one collection."""
    document = deepcopy(OPENAPI)
    document["components"]["schemas"]["PushRequest"]["properties"]["entries"] = {
        "type": "array",
        "items": {"$ref": ENTRY_SCHEMAS[collection]},
        "minItems": 3,
        "maxItems": 5,
    }
    return schemathesis.openapi.from_dict(document)["/sync/push"]["POST"]


@pytest.mark.parametrize("collection", ENTRY_SCHEMAS)
def test_generated_entries_reach_the_handler(collection, admin_records, record_ids):
    admin = admin_records.member
    # The caller must be the author of the time entries that an entry names.
    own_ids = record_ids | {
        "clock_in_id": admin_records.push_clock_in()["docId"],
        "clock_out_id": admin_records.push_clock_out()["docId"],
    }
    outcomes = set()

    @seed(FUZZ_SEED)
    @FUZZ_SETTINGS
    @given(create_push_operation(collection).as_strategy(), st.randoms(use_true_random=True))
    def check_push(case, random):
        entries = insert_real_values(case.body["entries"], own_ids, random)
        case.body = {
            "userId": str(admin.user_id),
            "orgId": str(admin.org_id),
            "siteId": None if collection in ORG_STREAM_COLLECTIONS else str(admin.site_id),
            "deviceTime": case.body["deviceTime"],
            "entries": [prepare_entry(entry, own_ids, admin.user_id) for entry in entries],
        }
        results = send_case(admin, case).json()["results"]
        outcomes.update(result["outcome"] for result in results)

    check_push()

    assert outcomes & {"applied", "superseded"}
