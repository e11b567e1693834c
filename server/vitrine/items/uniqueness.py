"""Explains a duplicate to the user before the database's unique indexes would refuse it."""

from uuid import UUID

from sqlalchemy import exists, func, select

from vitrine.errors import ConflictError
from vitrine.items.models import ItemEventRow, ItemRow
from vitrine.items.queries import find_item_ids_by_tag, find_items, get_item
from vitrine.items.schemas import Item, ItemCreate
from vitrine.query_scopes import is_scoped_to
from vitrine.stores.access import StoreContext


def require_unused_id(context: StoreContext, item_id: UUID) -> None:
    """Refuse the id of an existing item, and that of a deleted one, whose history remains."""
    history = exists().where(
        is_scoped_to(ItemEventRow.store_id, context.store.id), ItemEventRow.item_id == item_id
    )
    if context.session.scalar(select(history)):
        raise ConflictError("duplicate_id", "This item has already been added.")


def _require_unique_tags(context: StoreContext, item: Item | ItemCreate) -> None:
    tags_by_field = {"rfidTagId": item.rfid_tag_id, "barcodeId": item.barcode_id}
    item_ids = find_item_ids_by_tag(context, [tag for tag in tags_by_field.values() if tag])
    for field, tag in tags_by_field.items():
        if tag in item_ids and item_ids[tag] != item.id:
            other_item = get_item(context, item_ids[tag])
            message = f"Tag already on item {other_item.product_code}"
            raise ConflictError(
                "duplicate_tag", message, fields={field: message}, item_id=other_item.id
            )


def _require_unique_codes(context: StoreContext, item: Item | ItemCreate) -> None:
    for field, label, column, code in (
        ("productCode", "Product code", ItemRow.product_code, item.product_code),
        ("productNo", "Product no.", ItemRow.product_no, item.product_no),
    ):
        for other_item in find_items(context, func.lower(column) == func.lower(code)):
            if other_item.id != item.id:
                message = f"{label} already on item {other_item.product_code}"
                raise ConflictError(
                    "duplicate_value", message, fields={field: message}, item_id=other_item.id
                )


def require_unique_identifiers(context: StoreContext, item: Item | ItemCreate) -> None:
    _require_unique_tags(context, item)
    _require_unique_codes(context, item)
