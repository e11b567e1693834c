"""Writes exactly what a preview showed, or nothing if the stock has since changed under it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from itertools import chain
from typing import TypeVar

from pydantic_core import from_json
from sqlalchemy import func, select

from vitrine.bulk import insert_rows
from vitrine.database import get_current_time, is_any_of
from vitrine.errors import ConflictError, InvalidFieldError
from vitrine.items.models import ItemRow
from vitrine.items.queries import ITEM_COLUMNS, find_items
from vitrine.items.rules import validate_item
from vitrine.items.schemas import Item
from vitrine.items.service import require_item_capacity
from vitrine.items.writes import ItemChange, change_items, insert_items
from vitrine.locations.models import LocationRow
from vitrine.locations.service import fetch_location_names
from vitrine.query_scopes import is_scoped_to
from vitrine.spreadsheets.plans import HISTORY_REASON, ImportPlan, PlannedUpdate
from vitrine.spreadsheets.stock import IDENTIFIER_ATTRIBUTES, fold_case, get_identifier_key
from vitrine.stores.access import StoreContext
from vitrine.stores.models import PickListRow
from vitrine.stores.pick_lists import update_pick_list
from vitrine.stores.schemas import MAX_PICK_LIST_LENGTH, PickListUpdate
from vitrine.sync.models import TombstoneRow

ElementT = TypeVar("ElementT")

# Bounds the memory of one statement's rows and their JSON.
BATCH_SIZE = 5000
ITEM_FIELDS = set(Item.model_fields)


class StalePreviewError(ConflictError):
    def __init__(self, cause: str) -> None:
        message = f"{cause} since this preview. Nothing was imported. Check the preview again."
        super().__init__("stale_preview", message)


@dataclass(frozen=True)
class PreparedWrites:
    plan: ImportPlan
    changes: list[ItemChange]


def _iterate_batches(elements: Sequence[ElementT]) -> Iterator[Sequence[ElementT]]:
    for start in range(0, len(elements), BATCH_SIZE):
        yield elements[start : start + BATCH_SIZE]


def _require_same_values(change: ItemChange, previewed_values: object) -> None:
    item = change.item
    if any(getattr(item, name) != getattr(previewed_values, name) for name in change.values):
        raise StalePreviewError(f"Item {item.product_code} has changed")


def _prepare_changes(context: StoreContext, updates: list[PlannedUpdate]) -> Iterator[ItemChange]:
    statement = select(*ITEM_COLUMNS).where(
        is_scoped_to(ItemRow.store_id, context.store.id),
        is_any_of(ItemRow.id, [update.item_id for update in updates]),
    )
    # Unlike `find_items`, this shares one set of field names, which is half an item's memory.
    rows = context.session.execute(statement)
    items = {row.id: Item.model_construct(ITEM_FIELDS, **row._asdict()) for row in rows}
    for update in updates:
        if update.item_id not in items:
            raise StalePreviewError("An item in this file has been deleted")
        values = update.new_values.model_dump(exclude_unset=True)
        change = ItemChange(items[update.item_id], values, HISTORY_REASON)
        _require_same_values(change, update.old_values)
        yield change


def prepare_writes(context: StoreContext, plan: ImportPlan) -> PreparedWrites:
    """Do the per-row work of a commit that needs no lock."""
    changes: list[ItemChange] = []
    for batch in _iterate_batches(plan.updates):
        changes += _prepare_changes(context, list(map(PlannedUpdate.model_validate_json, batch)))
    return PreparedWrites(plan, changes)


def _require_free_identifiers(writes: PreparedWrites, recent_items: list[Item]) -> None:
    if not recent_items:
        return
    codes_by_key = {
        get_identifier_key(field, value): item.product_code
        for item in recent_items
        for field, name in IDENTIFIER_ATTRIBUTES.items()
        if (value := getattr(item, name))
    }
    changed_values = (change.values for change in writes.changes)
    for values in chain(map(from_json, writes.plan.new_items), changed_values):
        for field, name in IDENTIFIER_ATTRIBUTES.items():
            if code := codes_by_key.get(get_identifier_key(field, values.get(name) or "")):
                raise StalePreviewError(f"Item {code} has taken a tag or code of this file")


def _rebase_changes(
    context: StoreContext, writes: PreparedWrites, recent_items: list[Item]
) -> list[ItemChange]:
    changes_by_id = {change.item.id: change for change in writes.changes}
    deletions = select(TombstoneRow.record_id).where(
        TombstoneRow.store_id == context.store.id, TombstoneRow.revision > writes.plan.revision
    )
    for item_id in context.session.scalars(deletions):
        if change := changes_by_id.get(item_id):
            raise StalePreviewError(f"Item {change.item.product_code} has been deleted")

    for item in recent_items:
        if change := changes_by_id.get(item.id):
            changes_by_id[item.id] = replace(change, item=item)
            _require_same_values(changes_by_id[item.id], change.item)
            try:
                validate_item(item.model_copy(update=change.values))
            except InvalidFieldError as error:
                raise StalePreviewError(f"Item {item.product_code} has changed") from error
    return list(changes_by_id.values())


def _create_locations(context: StoreContext, writes: PreparedWrites) -> None:
    current_names = fetch_location_names(context)
    # A phone that has added the same name meanwhile has derived the same id.
    new_names = {
        location_id: name
        for location_id, name in writes.plan.new_location_names.items()
        if location_id not in current_names
    }
    used_ids = writes.plan.new_item_location_ids | {
        change.values["location_id"] for change in writes.changes if "location_id" in change.values
    }
    all_names = current_names | new_names
    new_keys = set(map(fold_case, new_names.values()))
    if used_ids - all_names.keys() or new_keys & set(map(fold_case, current_names.values())):
        raise StalePreviewError("The locations have changed")

    last_sort_order = context.session.scalar(
        select(func.max(LocationRow.sort_order)).filter_by(store_id=context.store.id)
    )
    rows = [
        {"store_id": context.store.id, "id": location_id, "name": name, "sort_order": sort_order}
        for sort_order, (location_id, name) in enumerate(
            new_names.items(), start=(last_sort_order or 0) + 1
        )
    ]
    insert_rows(context.session, LocationRow, rows)


def _extend_pick_lists(context: StoreContext, plan: ImportPlan) -> None:
    for kind in {entry.kind for entry in plan.new_pick_list_values}:
        current_values = context.session.get_one(PickListRow, (context.store.id, kind)).values
        values_by_key = {value.lower(): value for value in current_values}
        for entry in plan.new_pick_list_values:
            if entry.kind == kind:
                values_by_key.setdefault(entry.value.lower(), entry.value)
        values = list(values_by_key.values())[:MAX_PICK_LIST_LENGTH]
        update_pick_list(context, kind, PickListUpdate(values=values))


def apply_writes(context: StoreContext, writes: PreparedWrites) -> None:
    """Validate `writes` against the locked store, and apply them."""
    # The preview has validated the plan against every other item.
    recent_items = find_items(context, ItemRow.revision > writes.plan.revision)
    _require_free_identifiers(writes, recent_items)
    changes = _rebase_changes(context, writes, recent_items)
    require_item_capacity(context, len(writes.plan.new_items))

    _create_locations(context, writes)
    _extend_pick_lists(context, writes.plan)
    for change_batch in _iterate_batches(changes):
        change_items(context, change_batch)
    for item_batch in _iterate_batches(writes.plan.new_items):
        insert_items(context, item_batch, get_current_time(), HISTORY_REASON)
