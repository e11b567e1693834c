"""Restricts a query to one store or audit without misleading PostgreSQL's planner."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    BindParameter,
    ColumnElement,
    Select,
    Uuid,
    bindparam,
    cast,
    func,
    select,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute

ScopeId = UUID | BindParameter[UUID]

# For statements that are built once, and get their values when they are executed.
STORE_ID = bindparam("store_id", type_=Uuid())
AUDIT_ID = bindparam("audit_id", type_=Uuid())


def is_scoped_to(column: InstrumentedAttribute[UUID], scope_id: ScopeId) -> ColumnElement[bool]:
    """Like `column == scope_id`, for a large table with several indexes that start with `column`.

    The planner estimates one row for an id that is newer than the table's statistics. It then
    takes any of those indexes, and reads the whole store or audit to find one row. The subquery
    hides the id, so that it assumes a scope of average size and takes the selective index.
    """
    return column == select(cast(scope_id, Uuid)).scalar_subquery()


def select_by_keys(
    statement: Select[*tuple[Any, ...]], column: InstrumentedAttribute[Any]
) -> Select[*tuple[Any, ...]]:
    """Restrict `statement` to the values of a unique `column` that the parameter `keys` lists.

    For hundreds of keys the planner prefers to scan a scope of average size, however large this
    one is. A lateral subquery with LIMIT makes it do one index lookup per key.
    """
    # psycopg encodes an array parameter element by element in Python, so JSON is faster.
    key_rows = func.json_array_elements_text(bindparam("keys", type_=JSON)).table_valued("value")
    matching_row = statement.where(column == cast(key_rows.c.value, column.type)).limit(1).lateral()
    return select(matching_row).join_from(key_rows, matching_row, true())
