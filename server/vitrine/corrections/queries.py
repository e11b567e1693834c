"""Loads an audit's discrepancies, with a fixed number of statements."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, func, or_, select

from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import AuditLine
from vitrine.corrections.rules import AuditLocations, Discrepancy
from vitrine.database import is_any_of
from vitrine.items.models import ItemEventRow
from vitrine.items.queries import find_items_by_id
from vitrine.items.schemas import ItemEvent
from vitrine.locations.service import fetch_location_names
from vitrine.query_scopes import is_scoped_to
from vitrine.stores.access import StoreContext

IS_DISCREPANT_LINE = and_(
    AuditLineRow.item_id.is_not(None),
    or_(
        ~AuditLineRow.is_expected,
        AuditLineRow.counted_qty != AuditLineRow.expected_qty,
        AuditLineRow.counted_location_id != AuditLineRow.location_id,
    ),
)


def fetch_audit_locations(context: StoreContext, audit: AuditRow) -> AuditLocations:
    names_by_id = fetch_location_names(context)
    scope_ids = audit.scope_location_ids or list(names_by_id)
    return AuditLocations(
        names_by_id, [location_id for location_id in scope_ids if location_id in names_by_id]
    )


def _find_events_since_start(
    context: StoreContext, audit: AuditRow, item_ids: Collection[UUID]
) -> defaultdict[UUID, list[ItemEvent]]:
    statement = (
        select(ItemEventRow)
        .where(
            is_scoped_to(ItemEventRow.store_id, audit.store_id),
            is_any_of(ItemEventRow.item_id, item_ids),
            ItemEventRow.sequence > audit.start_event_sequence,
            ItemEventRow.type.in_(["qty", "move", "status"]),
        )
        .order_by(ItemEventRow.sequence)
    )
    events_by_item_id = defaultdict(list)
    for row in context.session.scalars(statement):
        events_by_item_id[row.item_id].append(ItemEvent.model_validate(row))
    return events_by_item_id


def _find_item_ids_counted_later(
    context: StoreContext, audit: AuditRow, item_ids: Collection[UUID]
) -> set[UUID]:
    later_audit_ids = select(AuditRow.id).where(
        AuditRow.store_id == audit.store_id, AuditRow.started_at > audit.started_at
    )
    statement = select(AuditLineRow.id).where(
        is_scoped_to(AuditLineRow.store_id, audit.store_id),
        AuditLineRow.audit_id.in_(later_audit_ids),
        is_any_of(AuditLineRow.id, item_ids),
        func.json_array_length(AuditLineRow.entries) > 0,
        or_(AuditLineRow.is_expected, AuditLineRow.counted_qty > 0),
    )
    return set(context.session.scalars(statement))


def fetch_discrepancies(
    context: StoreContext, audit: AuditRow, lines: Sequence[AuditLine]
) -> list[Discrepancy]:
    item_ids = [line.id for line in lines]
    items_by_id = find_items_by_id(context, item_ids)
    events_by_item_id = _find_events_since_start(context, audit, item_ids)
    counted_later_ids = _find_item_ids_counted_later(context, audit, item_ids)
    return [
        Discrepancy(
            line, items_by_id.get(line.id), events_by_item_id[line.id], line.id in counted_later_ids
        )
        for line in lines
    ]
