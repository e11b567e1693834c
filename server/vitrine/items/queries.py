"""Looks up items by id and by tag."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from vitrine.bulk import parse_rows
from vitrine.database import is_any_of
from vitrine.errors import NotFoundError
from vitrine.items.models import ItemRow, ItemTagRow
from vitrine.items.schemas import Item
from vitrine.query_scopes import is_scoped_to
from vitrine.stores.access import StoreContext

ITEM_COLUMNS = [getattr(ItemRow, name) for name in Item.model_fields]


def is_item(context: StoreContext, item_id: UUID) -> ColumnElement[bool]:
    return and_(is_scoped_to(ItemRow.store_id, context.store.id), ItemRow.id == item_id)


def find_items(context: StoreContext, *conditions: ColumnElement[bool]) -> list[Item]:
    statement = select(*ITEM_COLUMNS).where(
        is_scoped_to(ItemRow.store_id, context.store.id), *conditions
    )
    return parse_rows(Item, context.session.execute(statement))


def find_items_by_id(context: StoreContext, item_ids: Collection[UUID]) -> dict[UUID, Item]:
    return {item.id: item for item in find_items(context, is_any_of(ItemRow.id, item_ids))}


def get_item(context: StoreContext, item_id: UUID) -> Item:
    items = find_items(context, ItemRow.id == item_id)
    if not items:
        raise NotFoundError("This item no longer exists.")
    return items[0]


def find_item_ids_by_tag(context: StoreContext, tags: Collection[str]) -> dict[str, UUID]:
    statement = select(ItemTagRow.tag, ItemTagRow.item_id).where(
        is_scoped_to(ItemTagRow.store_id, context.store.id), is_any_of(ItemTagRow.tag, tags)
    )
    return {row.tag: row.item_id for row in context.session.execute(statement)}
