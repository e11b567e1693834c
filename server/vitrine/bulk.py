"""Reads, inserts and updates any number of rows with one statement."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

from pydantic import BaseModel
from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Executable,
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


def fetch_records(session: Session, schema: type[SchemaT], statement: Executable) -> list[SchemaT]:
    """Return the rows of `statement`, whose column names are the fields of `schema`."""
    rows = session.execute(statement)
    names = list(rows.keys())
    # pydantic tries each field's alias first, which on a `Row` or `RowMapping` raises an exception.
    return [schema.model_validate(dict(zip(names, row, strict=True))) for row in rows]


def _create_record_set(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Pass `rows` as one JSON parameter, which PostgreSQL expands with `model`'s column types."""
    row_type = literal_column(f"NULL::{model.__tablename__}", JSON)
    rows_json = cast(literal(to_json(rows, by_alias=True).decode()), JSON)
    return func.json_populate_recordset(row_type, rows_json).table_valued(*rows[0])


def insert_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Insert `rows`, which all have the same keys. Omitted columns need a server default."""
    if rows:
        records = _create_record_set(model, rows)
        session.execute(
            insert(model).from_select(list(rows[0]), select(records), include_defaults=False)
        )


def update_rows(session: Session, model: type[Base], rows: Rows) -> None:
    """Update by primary key. `rows` all have the same keys, the primary key's among them."""
    if rows:
        # Without LIMIT the planner assumes 100 records, and can scan the table to update one row.
        records = select(_create_record_set(model, rows)).limit(len(rows)).subquery()
        key_columns = {column.name: column for column in inspect(model).primary_key}
        session.execute(
            update(model)
            .where(*(column == records.c[name] for name, column in key_columns.items()))
            .values({name: records.c[name] for name in rows[0] if name not in key_columns})
            .execution_options(synchronize_session=False)
        )
