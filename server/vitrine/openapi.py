"""Prints the OpenAPI document: `python -m vitrine.openapi`."""

import json
from typing import Any

from vitrine.config import Settings
from vitrine.main import create_app


def create_document() -> dict[str, Any]:
    # Building the document opens no connection and signs no token.
    return create_app(Settings(database_url="postgresql://", jwt_secret="0" * 32)).openapi()


if __name__ == "__main__":
    print(json.dumps(create_document(), indent=2))
