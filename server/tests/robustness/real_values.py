"""Puts stored ids into generated input, which random ids would never get past the guards."""

from uuid import uuid4

from pydantic.alias_generators import to_snake

from shiftproof.domain.ids import derive_acknowledgement_id, derive_response_id

REAL_VALUE_PROBABILITY = 0.9
# A field takes the value of its own name in snake case, or else of the name given here.
VALUE_NAMES = {
    "assigneeId": "user_id",
    "carriedTaskIds": "task_id",
    "fromTimeEntryId": "clock_out_id",
    "incidentIds": "incident_id",
    "memberIds": "user_id",
    "parentId": "task_id",
    "readIds": "notification_id",
    "seenIds": "notification_id",
    "siteIds": "site_id",
    "teamIds": "team_id",
}
# The document that an entry changes, unless it creates one.
DOCUMENT_NAMES = {
    "incidents": "incident_id",
    "media": "media_id",
    "orgs": "org_id",
    "regions": "region_id",
    "runs": "run_id",
    "shifts": "shift_id",
    "sites": "site_id",
    "tasks": "task_id",
    "teams": "team_id",
    "templates": "template_id",
}
# With these, any generated `min`, `unit` and `safetyCritical` make a valid item.
ITEM_FIELDS = {"kind": "number", "max": None, "expectedCode": None, "critical": True}


def insert_real_values(value, record_ids, random, field_name=""):
    """Return `value` with most of its ids and periods replaced by those of `record_ids`."""
    if isinstance(value, dict):
        return {
            name: insert_real_values(item, record_ids, random, name) for name, item in value.items()
        }
    if isinstance(value, list):
        return [insert_real_values(item, record_ids, random, field_name) for item in value]
    real_values = record_ids | {"timezone": "Pacific/Kiritimati", "parent_collection": "tasks"}
    real_value = real_values.get(VALUE_NAMES.get(field_name) or to_snake(field_name))
    is_replaced = real_value and isinstance(value, str) and random.random() < REAL_VALUE_PROBABILITY
    return real_value if is_replaced else value


def get_doc_id(collection, payload, record_ids, user_id):
    if collection == "responses":
        return derive_response_id(payload["runId"], payload["itemId"], user_id)
    if collection == "acknowledgements":
        return derive_acknowledgement_id(payload["handoverId"], user_id)
    if collection in DOCUMENT_NAMES and (payload is None or payload["action"] != "create"):
        return record_ids[DOCUMENT_NAMES[collection]]
    return uuid4()


def prepare_entry(entry, record_ids, user_id):
    """Make the fields agree that the schema cannot relate, such as `op` and `payload`."""
    payload = entry["payload"]
    if entry["collection"] == "templateVersions":
        payload = payload | {"items": [item | ITEM_FIELDS for item in payload["items"]]}
    return entry | {
        "payload": payload,
        "id": str(uuid4()),
        "op": "delete" if payload is None else "upsert",
        "docId": str(get_doc_id(entry["collection"], payload, record_ids, user_id)),
    }
