"""Reads, inserts and updates any number of rows with one statement."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, TypeVar

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Insert,
    Result,
    TableValuedAlias,
    cast,
    func,
    insert,
    inspect,
    literal,
    literal_column,
    select,
    update,
)
from sqlalchemy.orm import Session

from vitrine.database import Base

Rows = Sequence[Mapping[str, Any]]
SchemaT = TypeVar("SchemaT", bound=BaseModel)


def parse_rows(schema: type[SchemaT], rows: Result[*tuple[Any, ...]]) -> list[SchemaT]:
    """Validate `rows`, whose column names are the fields of `schema`."""
    names = list(rows.keys())
    # pydantic tries each field's alias first, which on a `Row` or `RowMapping` raises an exception.
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in rows]


def create_record_set(model: type[Base], rows_json: str, names: Iterable[str]) -> TableValuedAlias:
    """Pass a JSON array as one parameter, which PostgreSQL expands with `model`'s column types."""
    row_type = literal_column(f"NULL::{model.__tablename__}", JSON)
    parameter = cast(literal(rows_json), JSON)
    return func.json_populate_recordset(row_type, parameter).table_valued(*names)


def _serialize_rows(model: type[Base], rows: Rows) -> TableValuedAlias:
    return create_record_set(model, to_json(rows, by_alias=True).decode(), rows[0])


def create_insert(model: type[Base], values: Mapping[str, object]) -> Insert:
    """Return an INSERT … SELECT of `values`, which are constants or columns of a source table.

    Omitted columns need a server default.
    """
    columns = [
        value if isinstance(value, ColumnElement) else literal(value) for value in values.values()
    ]
    return insert(model).from_select(list(values), select(*columns), include_defaults=False)


def insert_rows(session: Session, model: type[Base], rows: Rows, **defaults: object) -> None:
    """Insert `rows`, which all have the same keys, with `defaults` in other columns."""
    if rows:
        session.execute(create_insert(model, {**defaults, **_serialize_rows(model, rows).c}))


def update_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Update by primary key. `rows` all have the same keys, the primary key's among them."""
    if rows:
        # Without LIMIT the planner assumes 100 records, and can scan the table to update one row.
        records = select(_serialize_rows(model, rows)).limit(len(rows)).subquery()
        key_columns = {column.name: column for column in inspect(model).primary_key}
        session.execute(
            update(model)
            .where(*(column == records.c[name] for name, column in key_columns.items()))
            .values({name: records.c[name] for name in rows[0] if name not in key_columns})
            .execution_options(synchronize_session=False)
        )
