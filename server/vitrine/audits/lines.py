"""Reads, creates and updates the lines of an audit."""

from collections.abc import Collection, Iterable
from functools import cache
from typing import Any, TypeVar
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement, Select, case, insert, literal, null, select
from sqlalchemy.orm import Session

from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import AuditLine, ItemSnapshot, LineCount
from vitrine.bulk import parse_rows, update_rows
from vitrine.items.models import ItemRow
from vitrine.locations.models import LocationRow
from vitrine.query_scopes import AUDIT_ID, STORE_ID, is_scoped_to, select_by_keys

LineT = TypeVar("LineT", bound=LineCount)

IS_LINE_OF_AUDIT = AuditLineRow.is_in_audit(STORE_ID, AUDIT_ID)


def derive_unregistered_line_id(audit_id: UUID, tag: str) -> UUID:
    """Return the id that an offline phone gives this tag's line, so that the two become one."""
    return uuid5(audit_id, tag)


def create_lookup_parameters(audit: AuditRow, keys: Iterable[object]) -> dict[str, object]:
    """Return the parameters of a `select_by_keys` statement on the rows of `audit`."""
    return {"store_id": audit.store_id, "audit_id": audit.id, "keys": set(keys)}


def is_line_of(audit: AuditRow) -> ColumnElement[bool]:
    return AuditLineRow.is_in_audit(audit.store_id, audit.id)


def _select_lines(schema: type[LineCount]) -> Select[*tuple[Any, ...]]:
    return select(*(getattr(AuditLineRow, name) for name in schema.model_fields))


@cache
def _select_lines_by_id(schema: type[LineCount]) -> Select[*tuple[Any, ...]]:
    return select_by_keys(_select_lines(schema).where(IS_LINE_OF_AUDIT), AuditLineRow.id)


def find_lines(
    session: Session, audit: AuditRow, *conditions: ColumnElement[bool]
) -> list[AuditLine]:
    statement = _select_lines(AuditLine).where(is_line_of(audit), *conditions)
    return parse_rows(AuditLine, session.execute(statement))


def find_lines_by_id(
    session: Session, audit: AuditRow, line_ids: Collection[UUID], schema: type[LineT]
) -> dict[UUID, LineT]:
    rows = session.execute(_select_lines_by_id(schema), create_lookup_parameters(audit, line_ids))
    return {line.id: line for line in parse_rows(schema, rows)}


def insert_item_lines(
    session: Session, audit: AuditRow, *item_conditions: ColumnElement[bool], is_expected: bool
) -> None:
    """Give each item that matches `item_conditions` a line with a snapshot of it."""
    was_added = ItemRow.created_at > audit.started_at
    columns = {
        **{name: getattr(ItemRow, name) for name in ItemSnapshot.model_fields},
        "store_id": ItemRow.store_id,
        "audit_id": literal(audit.id),
        "id": ItemRow.id,
        "item_id": ItemRow.id,
        "location_name": LocationRow.name,
        "is_expected": literal(is_expected),
        "is_lot": ItemRow.quantity > 1,
        "expected_qty": ItemRow.quantity if is_expected else literal(0),
        "stock_change": null() if is_expected else case((was_added, "added")),
    }
    items = (
        select(*columns.values())
        .join_from(ItemRow, LocationRow)
        .where(is_scoped_to(ItemRow.store_id, audit.store_id), *item_conditions)
    )
    session.execute(insert(AuditLineRow).from_select(list(columns), items))


def save_lines(
    session: Session, audit: AuditRow, lines: Iterable[LineCount], fields: Collection[str]
) -> None:
    key = {"store_id": audit.store_id, "audit_id": audit.id}
    rows = [key | {name: getattr(line, name) for name in ("id", *fields)} for line in lines]
    update_rows(session, AuditLineRow, rows)
