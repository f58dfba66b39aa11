from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from shiftproof.models.templates import Template, TemplateVersion
from tests.support.sync import apply_entries, pull_documents, push_entries
from tests.support.templates import create_item, create_template, create_version_entry


@pytest.fixture
def template(tenant):
    return create_template(tenant.admin, [create_item()])


def publish_version(member, template, base_id, **overrides):
    """Return the new version's id."""
    entry = create_version_entry(template.id, [create_item()], baseVersionId=base_id, **overrides)
    apply_entries(member, [entry])
    return entry["docId"]


def list_overridden_ids(tenant):
    versions = pull_documents(tenant.admin, "templateVersions")
    return [version["id"] for version in versions if version["overridden"]]


def test_new_version_gets_the_next_number_and_becomes_current(tenant, template, session):
    entry = create_version_entry(template.id, [create_item()])

    apply_entries(tenant.supervisor, [entry])

    row = session.get(Template, template.id)
    assert (str(row.current_version_id), row.version) == (entry["docId"], 2)


@pytest.fixture
def late_version_id(tenant, template):
    yesterday = datetime.now(UTC) - timedelta(days=1)
    return publish_version(tenant.admin, template, template.version_id, createdAt=yesterday)


def test_older_version_that_arrives_late_is_stored(late_version_id, session):
    assert session.get(TemplateVersion, late_version_id).number == 2


def test_older_version_that_arrives_late_is_not_current(late_version_id, template, session):
    assert str(session.get(Template, template.id).current_version_id) == template.version_id


def test_consecutive_versions_override_nothing(tenant, template):
    first_id = publish_version(tenant.admin, template, template.version_id)

    publish_version(tenant.supervisor, template, first_id)

    assert list_overridden_ids(tenant) == []


def test_later_concurrent_version_overrides_the_current_one(tenant, template):
    first_id = publish_version(tenant.admin, template, template.version_id)

    publish_version(tenant.supervisor, template, template.version_id)

    assert list_overridden_ids(tenant) == [first_id]


def test_earlier_concurrent_version_is_overridden_on_arrival(tenant, template):
    earlier_time = datetime.now(UTC) - timedelta(minutes=1)
    publish_version(tenant.admin, template, template.version_id)

    late_id = publish_version(
        tenant.supervisor, template, template.version_id, createdAt=earlier_time
    )

    assert list_overridden_ids(tenant) == [late_id]


def test_base_of_the_current_version_is_no_longer_overridden(tenant, template):
    first_id = publish_version(tenant.admin, template, template.version_id)
    second_id = publish_version(tenant.supervisor, template, template.version_id)

    publish_version(tenant.admin, template, first_id)

    assert list_overridden_ids(tenant) == [second_id]


def test_version_whose_base_was_discarded_overrides_nothing(tenant, template):
    publish_version(tenant.admin, template, uuid4())

    assert list_overridden_ids(tenant) == []


def test_version_from_a_slow_clock_becomes_current(tenant, template, session):
    device_time = datetime.now(UTC) - timedelta(hours=1)
    entry = create_version_entry(template.id, [create_item()], createdAt=device_time)

    apply_entries(tenant.admin, [entry], deviceTime=device_time)

    assert session.get(Template, template.id).version == 2


def test_stored_version_cannot_be_replaced(tenant, template, session):
    entry = create_version_entry(template.id, [create_item()]) | {"docId": template.version_id}

    assert push_entries(tenant.admin, [entry]) == ["superseded"]
    assert session.get(TemplateVersion, template.version_id).items == template.items


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "number", "min": 5, "max": 1},
        {"kind": "text", "min": 0},
        {"kind": "passfail", "unit": "kg"},
        {"kind": "number", "expectedCode": "123"},
        {"safetyCritical": True, "critical": False},
    ],
)
def test_item_with_inconsistent_fields_is_rejected(tenant, template, fields):
    entry = create_version_entry(template.id, [create_item(**fields)])

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]


def test_duplicate_item_ids_are_rejected(tenant, template):
    entry = create_version_entry(template.id, template.items * 2)

    assert push_entries(tenant.admin, [entry]) == ["invalid_entry"]


def test_worker_cannot_publish_a_version(tenant, template):
    entry = create_version_entry(template.id, [create_item()])

    assert push_entries(tenant.worker, [entry]) == ["forbidden"]


def test_version_of_another_organisations_template_is_forbidden(other_tenant, template):
    entry = create_version_entry(template.id, [create_item()])

    assert push_entries(other_tenant.admin, [entry]) == ["forbidden"]


def test_version_of_an_unknown_template_is_rejected(tenant):
    entry = create_version_entry(uuid4(), [create_item()])

    assert push_entries(tenant.admin, [entry]) == ["missing_reference"]
