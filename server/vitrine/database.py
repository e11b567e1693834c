"""The engine, the session factory and the declarative base."""

from collections.abc import Collection
from datetime import UTC, datetime
from functools import partial
from typing import Annotated, Any, ClassVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic_core import from_json, to_json
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    Engine,
    MetaData,
    Text,
    any_,
    create_engine,
    literal,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, InstrumentedAttribute, Session, sessionmaker

LOCK_TIMEOUT_MS = 5000
MAX_CONNECTION_COUNT = 15


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(referred_table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {str: Text, datetime: DateTime(timezone=True)}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def is_any_of(column: InstrumentedAttribute[Any], values: Collection[Any]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, with one array parameter: a statement takes at most 65,535."""
    return column == any_(literal(list(values), ARRAY(column.type)))


def create_database_engine(database_url: str) -> Engine:
    """Create an engine for an ordinary `postgresql://` URL."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"options": f"-c lock_timeout={LOCK_TIMEOUT_MS} -c timezone=UTC"},
        # Overflow connections close after each use, so concurrent phones would keep reconnecting.
        pool_size=MAX_CONNECTION_COUNT,
        max_overflow=0,
        pool_pre_ping=True,
        json_serializer=partial(to_json, by_alias=True),
        json_deserializer=from_json,
        # Parameters include password hashes and invite codes, which must stay out of logs.
        hide_parameters=True,
    )


async def get_session_factory(connection: HTTPConnection) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = connection.app.state.session_factory
    return session_factory


# Handlers receive the factory, not a session. FastAPI runs each dependency and the endpoint in
# separate pool threads, so a connection held between them can deadlock an exhausted thread pool.
SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]
