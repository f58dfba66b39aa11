"""Error messages for input that fails a schema."""

from collections.abc import Mapping, Sequence
from typing import Any

MAX_REPORTED_ERROR_COUNT = 5


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each field and its problem. Input values are omitted, since they may be secrets."""
    return "; ".join(
        f"{'.'.join(map(str, error['loc']))}: {error['msg']}"
        for error in errors[:MAX_REPORTED_ERROR_COUNT]
    )
