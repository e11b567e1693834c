"""Creates, migrates and drops the databases of the dev server and the tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"
# No host, user or password: libpq finds the local server as `psql` does.
DEFAULT_DATABASE_URL = "postgresql:///vitrine_dev"


class PostgresUnavailableError(Exception):
    def __init__(self, cause: psycopg.Error) -> None:
        super().__init__(
            "PostgreSQL is not available. Start it, or set DATABASE_URL to "
            "postgresql://USER:PASSWORD@HOST/vitrine_dev for a user who may create databases "
            f"({str(cause).splitlines()[0]})."
        )


def get_database_url(database_name: str | None = None) -> str:
    """Return DATABASE_URL, or the URL of `database_name` on the same server."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[psycopg.Connection]:
    try:
        with psycopg.connect(get_database_url("postgres"), autocommit=True) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        raise PostgresUnavailableError(error) from None


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def prepare_database(database_url: str) -> None:
    """Create the database if it is absent, and migrate it."""
    name = make_url(database_url).database or ""
    with connect_to_server() as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"vitrine_test_{uuid4().hex}"
    try:
        prepare_database(get_database_url(name))
        yield get_database_url(name)
    finally:
        with connect_to_server() as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))
