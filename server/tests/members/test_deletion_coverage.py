"""Fails when a model gains a column that the deletion job does not account for."""

from uuid import uuid4

import pytest
from sqlalchemy import Text

from shiftproof.domain.redaction import FREE_TEXT_LIMITS, Redactor
from shiftproof.models.base import Base
from shiftproof.services.deletion.accounts import DELETED_REFERENCES, MOVED_REFERENCES
from shiftproof.services.deletion.records import PERSONAL_COLUMNS, list_synced_models

USER_KEYS = {"users.id", "memberships.user_id"}
SYNCED_TABLES = {model.__table__ for model in list_synced_models()}
UNSYNCED_TABLES = set(Base.metadata.tables.values()) - SYNCED_TABLES


def list_columns(tables):
    return [column for table in tables for column in table.columns]


def test_every_user_reference_outside_synced_tables_is_deleted_or_moved():
    """The job searches every column of a synced table, so only the others need listing."""
    references = {
        str(column)
        for column in list_columns(UNSYNCED_TABLES)
        if any(key.target_fullname in USER_KEYS for key in column.foreign_keys)
    }
    handled = {str(column.expression) for column in DELETED_REFERENCES + MOVED_REFERENCES}

    assert references - handled == {"pending_deletions.user_id"}


def test_no_id_array_outside_synced_tables_holds_users():
    arrays = {str(column) for column in list_columns(UNSYNCED_TABLES) if "_ids" in column.name}

    assert {name.split(".")[1] for name in arrays} <= {"site_ids", "team_ids"}


def test_every_synced_text_column_is_redacted_or_is_not_typed_text():
    names = {column.name for column in list_columns(SYNCED_TABLES) if isinstance(column.type, Text)}

    assert names - FREE_TEXT_LIMITS.keys() == {
        "day_start",
        "display_name",
        "due_time",
        "remote_url",
        "scan_format",
        "sha256",
        "timezone",
    }


def test_every_position_of_a_person_is_cleared():
    located_tables = {table.name for table in Base.metadata.tables.values() if "lat" in table.c}
    cleared_tables = {model.__tablename__ for model, _, names in PERSONAL_COLUMNS if "lat" in names}

    assert located_tables - cleared_tables == {"sites"}


@pytest.mark.parametrize(
    ("name", "text", "expected"),
    [
        ("Maya Osei", "ask maya\nosei's lead", "ask Former member's lead"),
        ("Maya Osei", "Maya Osei-Lund", "Maya Osei-Lund"),
        ("Ana B. (Li)", "Ana B. (Li) and Ana BX Li", "Former member and Ana BX Li"),
        ("li@example.com", "Write to LI@example.com.", "Write to Former member."),
        ("li@example.com", "ana.li@example.com", "ana.li@example.com"),
        ("li@example.com", "li@example.com.au", "li@example.com.au"),
    ],
)
def test_only_whole_names_are_replaced(name, text, expected):
    assert Redactor(uuid4(), uuid4(), [name]).redact_value("note", text) == expected


def test_name_that_equals_an_enum_value_changes_only_typed_text():
    item = {"kind": "number", "label": "number"}

    redacted = Redactor(uuid4(), uuid4(), ["number"]).redact_value("items", [item])

    assert redacted == [{"kind": "number", "label": "Former member"}]
