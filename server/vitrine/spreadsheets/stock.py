"""The store's current stock, as an export writes it and an import compares with it."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from pydantic.alias_generators import to_snake
from sqlalchemy import func, select

from vitrine.items.models import ItemRow
from vitrine.locations.models import LocationRow
from vitrine.locations.service import fetch_location_names
from vitrine.spreadsheets.fields import FIELD_LABELS, IDENTIFIER_FIELDS, TAG_FIELDS
from vitrine.spreadsheets.schemas import ImportField
from vitrine.stores.access import StoreContext
from vitrine.stores.models import PickListRow
from vitrine.stores.schemas import PickListKind

# An item's values as the item schemas type them, except that `location` is a name.
FieldValues = dict[ImportField, Any]

IDENTIFIER_ATTRIBUTES = {field: to_snake(field) for field in IDENTIFIER_FIELDS}
FIELD_COLUMNS = [
    LocationRow.name if field == "location" else getattr(ItemRow, to_snake(field))
    for field in FIELD_LABELS
]


class StockItem(NamedTuple):
    id: UUID
    # In the order of `FIELD_LABELS`. A tuple takes a fraction of an `Item`'s memory.
    record: Sequence[Any]

    def get_values(self) -> FieldValues:
        return dict(zip(FIELD_LABELS, self.record, strict=True))


@dataclass(frozen=True)
class StockSnapshot:
    store_id: UUID
    revision: int
    items: list[StockItem]
    location_names: dict[UUID, str]
    pick_lists: dict[PickListKind, list[str]]


def fold_case(text: str) -> str:
    """Lower `text` as PostgreSQL's `lower()` does in the unique indexes: letter by letter."""
    return text.replace("\u0130", "i").replace("\u03a3", "\u03c3").lower()


def get_identifier_key(field: ImportField, value: str) -> str:
    """Return a key that two items must not share. Both tag fields have one namespace."""
    return f"tag:{value}" if field in TAG_FIELDS else f"{field}:{fold_case(value)}"


def fetch_stock_items(context: StoreContext) -> list[StockItem]:
    statement = (
        select(ItemRow.id, *FIELD_COLUMNS)
        .join_from(ItemRow, LocationRow)
        .where(ItemRow.store_id == context.store.id)
        .order_by(func.lower(ItemRow.product_code))
    )
    return [StockItem(row[0], row[1:]) for row in context.session.execute(statement)]


def fetch_stock_snapshot(context: StoreContext) -> StockSnapshot:
    pick_lists = context.session.scalars(select(PickListRow).filter_by(store_id=context.store.id))
    return StockSnapshot(
        store_id=context.store.id,
        revision=context.store.revision,
        pick_lists={pick_list.kind: pick_list.values for pick_list in pick_lists},
        items=fetch_stock_items(context),
        location_names=fetch_location_names(context),
    )
