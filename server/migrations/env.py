"""Runs the migrations on DATABASE_URL, or on the `database_url` attribute of the config."""

from alembic import context

import vitrine.main  # noqa: F401 - imports every model, which fills `Base.metadata`
from vitrine.config import DatabaseSettings
from vitrine.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
