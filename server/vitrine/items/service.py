"""Registering, editing, adjusting, moving and deleting items."""

from uuid import UUID

from sqlalchemy import select

from vitrine.errors import ConflictError
from vitrine.items.metals import is_gold
from vitrine.items.models import ItemEventRow, ItemRow
from vitrine.items.queries import find_items_by_id, get_item, is_item
from vitrine.items.rules import compute_adjusted_stock, validate_item
from vitrine.items.schemas import (
    Item,
    ItemCreate,
    ItemEvent,
    ItemMove,
    ItemMoveResult,
    ItemUpdate,
    QuantityAdjustment,
)
from vitrine.items.uniqueness import require_unique_identifiers, require_unused_id
from vitrine.items.writes import ItemChange, change_items, insert_items, remove_item
from vitrine.locations.service import get_referenced_location
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.query_scopes import is_scoped_to
from vitrine.stores.access import StoreContext

MAX_ITEM_COUNT = 100_000


def require_item_capacity(context: StoreContext, added_count: int) -> None:
    if context.store.item_count + added_count > MAX_ITEM_COUNT:
        raise ConflictError("limit_reached", f"A store can hold {MAX_ITEM_COUNT:,} items.")


def list_items(context: StoreContext, page: PageRequest) -> Page[Item]:
    statement = select(ItemRow).where(is_scoped_to(ItemRow.store_id, context.store.id))
    return fetch_page(context.session, statement, page, schema=Item, key=ItemRow.id)


def create_item(context: StoreContext, request: ItemCreate) -> Item:
    validate_item(request)
    get_referenced_location(context, request.location_id)
    require_unused_id(context, request.id)
    require_unique_identifiers(context, request)
    require_item_capacity(context, 1)
    insert_items(context, [request.model_dump_json()], request.occurred_at, request.reason)
    return get_item(context, request.id)


def update_item(context: StoreContext, item_id: UUID, request: ItemUpdate) -> Item:
    item = get_item(context, item_id)
    values = request.changes.model_dump(exclude_unset=True)
    if not is_gold(values.get("metal_type", item.metal_type)):
        values.setdefault("karat", None)

    edited_item = item.model_copy(update=values)
    validate_item(edited_item)
    get_referenced_location(context, edited_item.location_id)
    require_unique_identifiers(context, edited_item)

    conflicting_fields = [
        name
        for name, base_value in request.base_values.model_dump(exclude_unset=True).items()
        if base_value != getattr(item, name)
    ]
    change = ItemChange(item, values, request.reason, request.occurred_at, conflicting_fields)
    return change_items(context, [change]).get(item_id, item)


def adjust_quantity(context: StoreContext, item_id: UUID, request: QuantityAdjustment) -> Item:
    item = get_item(context, item_id)
    counted_at = context.session.scalar(
        select(ItemRow.quantity_counted_at).where(is_item(context, item_id))
    )
    if counted_at and request.occurred_at < counted_at:
        raise ConflictError(
            "superseded_by_audit",
            "An audit counted this item after this change, so its quantity already includes it.",
        )

    quantity, status = compute_adjusted_stock(item.quantity, item.status, request)
    values = {"quantity": quantity, "status": status}
    change = ItemChange(item, values, request.reason, request.occurred_at)
    return change_items(context, [change])[item_id]


def move_items(context: StoreContext, request: ItemMove) -> ItemMoveResult:
    get_referenced_location(context, request.location_id)
    changes = [
        ItemChange(item, {"location_id": request.location_id}, occurred_at=request.occurred_at)
        for item in find_items_by_id(context, request.item_ids).values()
    ]
    return ItemMoveResult(moved_count=len(change_items(context, changes)))


def delete_item(context: StoreContext, item_id: UUID) -> None:
    remove_item(context, get_item(context, item_id))


def list_events(context: StoreContext, item_id: UUID | None, page: PageRequest) -> Page[ItemEvent]:
    """List the history of one item, or of the whole store if `item_id` is None."""
    statement = select(ItemEventRow).where(is_scoped_to(ItemEventRow.store_id, context.store.id))
    if item_id:
        statement = statement.filter_by(item_id=item_id)
    events = fetch_page(
        context.session,
        statement,
        page,
        schema=ItemEvent,
        key=ItemEventRow.sequence,
        is_descending=True,
    )
    if item_id and not events.results:
        get_item(context, item_id)
    return events
