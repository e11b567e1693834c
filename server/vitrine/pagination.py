"""Keyset pagination for list routes."""

from typing import Annotated, Any, Generic, TypeVar

from fastapi import Query
from pydantic import Field, TypeAdapter, ValidationError
from sqlalchemy import Select
from sqlalchemy.exc import DataError
from sqlalchemy.orm import InstrumentedAttribute, Session

from vitrine.errors import InvalidFieldError
from vitrine.schemas import RequestSchema, Schema

MAX_PAGE_SIZE = 5000

SchemaT = TypeVar("SchemaT", bound=Schema)


class PageRequest(RequestSchema):
    cursor: str | None = Field(default=None, max_length=100)
    limit: int = Field(default=1000, ge=1, le=MAX_PAGE_SIZE)


class Page(Schema, Generic[SchemaT]):
    results: list[SchemaT]
    next_cursor: str | None


PageQuery = Annotated[PageRequest, Query()]


def fetch_page(
    session: Session,
    statement: Select[Any],
    request: PageRequest,
    *,
    schema: type[SchemaT],
    key: InstrumentedAttribute[Any],
    is_descending: bool = False,
) -> Page[SchemaT]:
    """Fetch one page of `statement`, ordered by `key`, which must be unique among its rows."""
    key_adapter = TypeAdapter(key.type.python_type)
    statement = statement.order_by(key.desc() if is_descending else key).limit(request.limit + 1)
    try:
        if request.cursor:
            last_key = key_adapter.validate_python(request.cursor)
            statement = statement.where(key < last_key if is_descending else key > last_key)
        rows = session.scalars(statement).all()
    except (ValidationError, DataError) as error:
        raise InvalidFieldError("cursor", "Not a cursor of this list") from error

    page_rows = rows[: request.limit]
    next_cursor = None
    if len(rows) > request.limit:
        next_cursor = str(key_adapter.dump_python(getattr(page_rows[-1], key.key), mode="json"))
    return Page(results=[schema.model_validate(row) for row in page_rows], next_cursor=next_cursor)
