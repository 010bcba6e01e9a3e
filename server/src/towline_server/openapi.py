"""Prints the OpenAPI document from which the app's API types are generated."""

import json
from typing import Any

from towline_server.main import create_app
from towline_server.sync.schemas import CursorMessage, TokenMessage


def build_openapi_document() -> dict[str, Any]:
    document = create_app().openapi()
    # OpenAPI cannot describe a WebSocket route, so FastAPI omits its messages.
    for message in (CursorMessage, TokenMessage):
        document["components"]["schemas"][message.__name__] = message.model_json_schema()
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
