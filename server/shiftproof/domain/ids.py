"""Ids that every device and the server derive alike, so that replays create no duplicate."""

from datetime import date
from uuid import UUID, uuid5

DERIVED_ID_NAMESPACE = UUID("6f0c1d52-7a44-4b0e-9d0b-5c3a8e21f7a9")


def derive_id(*parts: UUID | date) -> UUID:
    return uuid5(DERIVED_ID_NAMESPACE, ":".join(map(str, parts)))


def derive_daily_run_id(template_id: UUID, site_id: UUID, for_date: date) -> UUID:
    return derive_id(template_id, site_id, for_date)


def derive_response_id(run_id: UUID, item_id: UUID, user_id: UUID) -> UUID:
    return derive_id(run_id, item_id, user_id)


def derive_corrective_task_id(run_id: UUID, item_id: UUID) -> UUID:
    return derive_id(run_id, item_id)


def derive_acknowledgement_id(handover_id: UUID, user_id: UUID) -> UUID:
    return derive_id(handover_id, user_id)


def is_derived_id(row_id: UUID) -> bool:
    return row_id.version == 5


def derive_former_member_id(org_id: UUID) -> UUID:
    """Return the `user_id` that the records of an organisation's deleted users share."""
    return derive_id(org_id)
