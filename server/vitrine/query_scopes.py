"""Restricts a query to one store or audit without misleading PostgreSQL's planner."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, func, literal, select, true
from sqlalchemy.orm import InstrumentedAttribute


def is_scoped_to(column: InstrumentedAttribute[UUID], scope_id: UUID) -> ColumnElement[bool]:
    """Like `column == scope_id`, for a large table with several indexes that start with `column`.

    The planner estimates one row for an id that is newer than the table's statistics. It then
    takes any of those indexes, and reads the whole store or audit to find one row. The subquery
    hides the id, so that it assumes a scope of average size and takes the selective index.
    """
    return column == select(literal(scope_id)).scalar_subquery()


def select_by_keys(
    statement: Select[*tuple[Any, ...]], column: InstrumentedAttribute[Any], keys: Collection[Any]
) -> Select[*tuple[Any, ...]]:
    """Like `statement.where(column.in_(keys))`, for a `column` that is unique among its rows.

    For hundreds of keys the planner prefers to scan a scope of average size, however large this
    one is. A lateral subquery with LIMIT makes it do one index lookup per key.
    """
    key_array = literal(list(set(keys)), ARRAY(column.type))
    key_rows = func.unnest(key_array).table_valued("key").render_derived()
    matching_row = statement.where(column == key_rows.c.key).limit(1).lateral()
    return select(matching_row).join_from(key_rows, matching_row, true())
