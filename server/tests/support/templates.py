"""Checklist templates for tests, created through the push API."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import uuid4

from tests.support.sync import apply_entries, create_entry


@dataclass
class PublishedTemplate:
    """Ids are strings, as in entries and pulled documents."""

    id: str
    version_id: str
    items: list[dict]


def create_item(**overrides):
    """Return a required pass/fail item as JSON. Keys are camelCase."""
    item = {
        "id": str(uuid4()),
        "label": "Fire exit is clear",
        "kind": "passfail",
        "section": None,
        "guidance": None,
        "required": True,
        "critical": overrides.get("safetyCritical", False),
        "safetyCritical": False,
        "min": None,
        "max": None,
        "unit": None,
        "expectedCode": None,
    }
    return item | overrides


def create_template_entry(member, **overrides):
    """Return the entry that creates a daily template for the member's site."""
    payload = {
        "action": "create",
        "name": "Opening checks",
        "siteIds": [member.site_id],
        "schedule": "daily",
        "dueTime": None,
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "active": True,
        "updatedAt": datetime.now(UTC),
    }
    return create_entry("templates", payload | overrides)


def create_version_entry(template_id, items, **overrides):
    payload = {
        "action": "create",
        "templateId": template_id,
        "name": "Opening checks",
        "items": items,
        "createdAt": datetime.now(UTC),
    }
    return create_entry("templateVersions", payload | overrides)


def create_template(admin, items, **overrides):
    """Publish a template with one version. `overrides` are camelCase fields of the template."""
    template_entry = create_template_entry(admin, **overrides)
    template_id, fields = template_entry["docId"], template_entry["payload"]
    version_entry = create_version_entry(
        template_id, items, name=fields["name"], createdAt=fields["updatedAt"]
    )
    apply_entries(admin, [template_entry, version_entry])
    return PublishedTemplate(template_id, version_entry["docId"], items)
