"""Prints the OpenAPI document: `python -m vitrine.openapi`."""

import json

from vitrine.config import Settings
from vitrine.main import create_app

if __name__ == "__main__":
    # Building the document opens no connection and signs no token.
    app = create_app(Settings(database_url="postgresql://", jwt_secret="0" * 32))
    print(json.dumps(app.openapi(), indent=2))
