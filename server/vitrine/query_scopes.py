"""Restricts a query to one store or audit without misleading PostgreSQL's planner."""

from uuid import UUID

from sqlalchemy import ColumnElement, literal, select
from sqlalchemy.orm import InstrumentedAttribute


def is_scoped_to(column: InstrumentedAttribute[UUID], scope_id: UUID) -> ColumnElement[bool]:
    """Like `column == scope_id`, for a large table with several indexes that start with `column`.

    The planner estimates one row for an id that is newer than the table's statistics. It then
    takes any of those indexes, and reads the whole store or audit to find one row. The subquery
    hides the id, so that it assumes a scope of average size and takes the selective index.
    """
    return column == select(literal(scope_id)).scalar_subquery()
