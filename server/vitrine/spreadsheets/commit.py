"""Writes exactly what the last preview showed, or nothing."""

from collections.abc import Iterator, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select

from vitrine.bulk import insert_rows
from vitrine.errors import ConflictError, InvalidFieldError
from vitrine.items.models import ItemRow
from vitrine.items.queries import find_items, find_items_by_id
from vitrine.items.rules import validate_item
from vitrine.items.schemas import Item, ItemCreate
from vitrine.items.service import require_item_capacity
from vitrine.items.writes import ItemChange, change_items, insert_items
from vitrine.locations.models import LocationRow
from vitrine.locations.service import fetch_location_names
from vitrine.spreadsheets.name_lists import MAX_PICK_LIST_LENGTH
from vitrine.spreadsheets.plans import (
    HISTORY_REASON,
    ImportPlan,
    ItemValues,
    PlannedUpdate,
    decompress_model,
)
from vitrine.spreadsheets.schemas import ImportCommit, ImportField, ImportResult
from vitrine.spreadsheets.service import get_import_row
from vitrine.spreadsheets.stock import fold_case, get_identifier_key
from vitrine.stores.access import StoreAccess, StoreContext
from vitrine.stores.models import PickListRow
from vitrine.stores.pick_lists import update_pick_list
from vitrine.stores.schemas import PickListUpdate

ElementT = TypeVar("ElementT")

# Bounds the memory of one statement's rows and their JSON.
BATCH_SIZE = 5000


class StalePreviewError(ConflictError):
    def __init__(self, cause: str) -> None:
        message = f"{cause} since this preview. Nothing was imported. Check the preview again."
        super().__init__("stale_preview", message)


def _iterate_batches(elements: Sequence[ElementT]) -> Iterator[Sequence[ElementT]]:
    for start in range(0, len(elements), BATCH_SIZE):
        yield elements[start : start + BATCH_SIZE]


def _get_identifier_keys(item: Item | ItemCreate | ItemValues) -> list[str]:
    values: dict[ImportField, str | None] = {
        "productCode": item.product_code,
        "productNo": item.product_no,
        "rfidTagId": item.rfid_tag_id,
        "barcodeId": item.barcode_id,
    }
    return [get_identifier_key(field, value) for field, value in values.items() if value]


def _require_free_identifiers(context: StoreContext, plan: ImportPlan) -> None:
    """Check the items written since the preview, which has checked all the others."""
    codes_by_key = {
        key: item.product_code
        for item in find_items(context, ItemRow.revision > plan.revision)
        for key in _get_identifier_keys(item)
    }
    if not codes_by_key:
        return
    for values in plan.new_items + [update.new_values for update in plan.updates]:
        for key in _get_identifier_keys(values):
            if key in codes_by_key:
                raise StalePreviewError(f"Item {codes_by_key[key]} was added or changed")


def _create_locations(context: StoreContext, plan: ImportPlan) -> None:
    current_names = fetch_location_names(context)
    # A phone that has added the same name meanwhile has derived the same id.
    new_names = {
        location_id: name
        for location_id, name in plan.new_location_names.items()
        if location_id not in current_names
    }
    used_ids = {item.location_id for item in plan.new_items} | {
        update.new_values.location_id for update in plan.updates if update.new_values.location_id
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


def _create_change(update: PlannedUpdate, item: Item | None) -> ItemChange:
    if item is None:
        raise StalePreviewError("An item in this file was deleted")
    values = update.new_values.model_dump(exclude_unset=True)
    if any(getattr(item, name) != getattr(update.old_values, name) for name in values):
        raise StalePreviewError(f"Item {item.product_code} was changed")
    try:
        validate_item(item.model_copy(update=values))
    except InvalidFieldError as error:
        raise StalePreviewError(f"Item {item.product_code} was changed") from error
    return ItemChange(item, values, HISTORY_REASON)


def _write_plan(context: StoreContext, plan: ImportPlan) -> None:
    _require_free_identifiers(context, plan)
    require_item_capacity(context, len(plan.new_items))
    _create_locations(context, plan)
    _extend_pick_lists(context, plan)
    for updates in _iterate_batches(plan.updates):
        items = find_items_by_id(context, [update.item_id for update in updates])
        change_items(
            context, [_create_change(update, items.get(update.item_id)) for update in updates]
        )
    for new_items in _iterate_batches(plan.new_items):
        insert_items(context, new_items, HISTORY_REASON)


def _require_owner_decisions(plan: ImportPlan, request: ImportCommit) -> None:
    if plan.has_unanswered_question:
        raise InvalidFieldError("decimalSeparator", "First choose how the numbers are written.")
    if plan.invalid_count and not request.skip_invalid_rows:
        message = "Some rows have problems. Correct the file, or import without those rows."
        raise InvalidFieldError("skipInvalidRows", message)


def _commit_plan(context: StoreContext, import_id: UUID, plan: ImportPlan) -> ImportResult:
    row = get_import_row(context, import_id)
    # A concurrent request may have committed while this one waited for the lock.
    if row.result is None:
        _write_plan(context, plan)
        row.compressed_table = row.compressed_plan = b""
        row.result = ImportResult(
            created_count=len(plan.new_items),
            updated_count=len(plan.updates),
            unchanged_count=plan.unchanged_count,
            skipped_count=plan.skipped_count + plan.invalid_count,
        ).model_dump()
    return ImportResult.model_validate(row.result)


def _load_result_or_plan(context: StoreContext, import_id: UUID) -> ImportResult | ImportPlan:
    row = get_import_row(context, import_id)
    if row.result:
        return ImportResult.model_validate(row.result)
    return decompress_model(ImportPlan, row.compressed_plan)


def commit_import(access: StoreAccess, import_id: UUID, request: ImportCommit) -> ImportResult:
    result_or_plan = access.read(_load_result_or_plan, import_id)
    if isinstance(result_or_plan, ImportResult):
        return result_or_plan
    _require_owner_decisions(result_or_plan, request)
    return access.write(_commit_plan, import_id, result_or_plan)
