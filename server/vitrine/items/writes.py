"""The only functions that write items. Each also writes history and updates the open audit.

They take any number of items and run a fixed number of statements. Callers validate first.
"""

from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Text, case, cast, delete, func

from vitrine.audits.stock_changes import record_stock_changes
from vitrine.bulk import Rows, create_insert, create_record_set, insert_rows, update_rows
from vitrine.database import get_current_time
from vitrine.items.models import ItemEventRow, ItemRow
from vitrine.items.queries import is_item
from vitrine.items.schemas import Item, ItemCreate, ItemEventType
from vitrine.locations.service import fetch_location_names
from vitrine.stores.access import StoreContext

NEW_ITEM_FIELDS = [name for name in ItemCreate.model_fields if hasattr(ItemRow, name)]
EVENT_TYPES: dict[str, ItemEventType] = {
    "quantity": "qty",
    "location_id": "move",
    "status": "status",
}


@dataclass(frozen=True)
class ItemChange:
    item: Item
    # New values by `Item` attribute name. Those that equal the current ones are ignored.
    values: Mapping[str, Any]
    reason: str = ""
    occurred_at: datetime = field(default_factory=get_current_time)
    conflicting_fields: Collection[str] = ()


def _create_event_defaults(context: StoreContext) -> dict[str, object]:
    return {
        "store_id": context.store.id,
        "user_id": context.user_id,
        "user_email": context.user_email,
        "old_value": "",
        "new_value": "",
        "reason": "",
        "is_conflict": False,
        "at": get_current_time(),
    }


def create_event_row(item: Item, event_type: ItemEventType, **values: object) -> dict[str, object]:
    """Return a row for `insert_events`."""
    names = {"product_code": item.product_code, "item_name": item.name}
    return {"item_id": item.id, "type": event_type, **names, **values}


def insert_events(context: StoreContext, rows: Rows) -> None:
    insert_rows(context.session, ItemEventRow, rows, **_create_event_defaults(context))


def _format_event_value(value: object, location_names: Mapping[UUID, str]) -> str:
    match value:
        case None:
            return ""
        case UUID():
            return location_names[value]
        case Decimal():
            return f"{value:.3f}"
        case _:
            return str(value)


def insert_items(
    context: StoreContext, serialized_items: Sequence[str], occurred_at: datetime, reason: str = ""
) -> None:
    """Insert each `ItemCreate.model_dump_json()`. Only PostgreSQL does any work per item."""
    now = get_current_time()
    records = create_record_set(ItemRow, f"[{','.join(serialized_items)}]", NEW_ITEM_FIELDS).c
    default_status = case((records.quantity > 0, "in_stock"), else_="sold")
    item_values = {
        **records,
        "store_id": context.store.id,
        "status": func.coalesce(records.status, default_status),
        "created_by": context.user_id,
        "created_at": now,
        "updated_at": now,
    }
    items = (
        create_insert(ItemRow, item_values)
        .returning(ItemRow.id, ItemRow.product_code, ItemRow.name, ItemRow.quantity)
        .cte()
    )
    event_values = {
        **_create_event_defaults(context),
        "item_id": items.c.id,
        "product_code": items.c.product_code,
        "item_name": items.c.name,
        "type": "create",
        "field": "quantity",
        "new_value": cast(items.c.quantity, Text),
        "reason": reason,
        "at": occurred_at,
    }
    context.session.execute(create_insert(ItemEventRow, event_values))
    context.store.item_count += len(serialized_items)


def change_items(context: StoreContext, changes: Sequence[ItemChange]) -> dict[UUID, Item]:
    """Apply `changes`, at most one per item, and return the items that differ afterwards."""
    now = get_current_time()
    has_move = any("location_id" in change.values for change in changes)
    location_names = fetch_location_names(context) if has_move else {}

    changed_items: dict[UUID, Item] = {}
    written_fields = {"store_id", "id", "updated_at"}
    event_rows = []
    for change in changes:
        new_item = change.item.model_copy(update={**change.values, "updated_at": now})
        for name, new_value in change.values.items():
            old_value = getattr(change.item, name)
            if new_value == old_value:
                continue
            changed_items[new_item.id] = new_item
            written_fields.add(name)
            event_rows.append(
                create_event_row(
                    new_item,
                    EVENT_TYPES.get(name, "edit"),
                    field=to_camel(name),
                    old_value=_format_event_value(old_value, location_names),
                    new_value=_format_event_value(new_value, location_names),
                    reason=change.reason,
                    is_conflict=name in change.conflicting_fields,
                    at=change.occurred_at,
                )
            )

    item_rows = [item.model_dump(include=written_fields) for item in changed_items.values()]
    update_rows(context.session, ItemRow, item_rows)
    insert_events(context, event_rows)
    record_stock_changes(context, changed_items)
    return changed_items


def set_quantity_count_times(context: StoreContext, times_by_id: Mapping[UUID, datetime]) -> None:
    rows = [
        {"store_id": context.store.id, "id": item_id, "quantity_counted_at": counted_at}
        for item_id, counted_at in times_by_id.items()
    ]
    update_rows(context.session, ItemRow, rows)


def remove_item(context: StoreContext, item: Item) -> None:
    context.session.execute(delete(ItemRow).where(is_item(context, item.id)))
    context.store.item_count -= 1
    context.add_tombstone("item", item.id)
    event_row = create_event_row(item, "delete", field="quantity", old_value=str(item.quantity))
    insert_events(context, [event_row])
    record_stock_changes(context, {item.id: None})
