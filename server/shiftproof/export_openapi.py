"""Prints the OpenAPI document: `python -m shiftproof.export_openapi`."""

import json
from typing import Any

from shiftproof.main import create_api
from shiftproof.schemas.sync import RealtimeEvent


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    # OpenAPI cannot describe a WebSocket, so its message is added as a schema only.
    document["components"]["schemas"]["RealtimeEvent"] = RealtimeEvent.model_json_schema()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
