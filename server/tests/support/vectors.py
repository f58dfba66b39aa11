"""Reads the rule tables that the app's tests also run."""

import json
from pathlib import Path

import pytest

VECTORS_DIRECTORY = Path(__file__).parents[3] / "test-vectors"


def load_vectors(table_name):
    """Return the table's cases as pytest parameters, each identified by its `name`."""
    cases = json.loads((VECTORS_DIRECTORY / f"{table_name}.json").read_text(encoding="utf-8"))
    return [pytest.param(case, id=case["name"]) for case in cases]
