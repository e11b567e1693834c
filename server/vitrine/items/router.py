from uuid import UUID

from fastapi import APIRouter

from vitrine.items import queries, service
from vitrine.items.schemas import (
    Item,
    ItemCreate,
    ItemEvent,
    ItemMove,
    ItemMoveResult,
    ItemUpdate,
    QuantityAdjustment,
)
from vitrine.pagination import Page, PageQuery
from vitrine.stores.access import MemberAccess, OwnerAccess

router = APIRouter(prefix="/stores/{store_id}", tags=["items"])


@router.get("/items")
def list_items(access: MemberAccess, page: PageQuery) -> Page[Item]:
    return access.read(service.list_items, page)


@router.post("/items", status_code=201)
def create_item(access: MemberAccess, body: ItemCreate) -> Item:
    return access.write(service.create_item, body)


@router.get("/items/{item_id}")
def get_item(access: MemberAccess, item_id: UUID) -> Item:
    return access.read(queries.get_item, item_id)


@router.patch("/items/{item_id}")
def update_item(access: MemberAccess, item_id: UUID, body: ItemUpdate) -> Item:
    return access.write(service.update_item, item_id, body)


@router.delete("/items/{item_id}", status_code=204)
def delete_item(access: OwnerAccess, item_id: UUID) -> None:
    access.write(service.delete_item, item_id)


@router.post("/items/{item_id}/adjustments")
def adjust_quantity(access: MemberAccess, item_id: UUID, body: QuantityAdjustment) -> Item:
    return access.write(service.adjust_quantity, item_id, body)


@router.get("/items/{item_id}/events")
def list_item_events(access: MemberAccess, item_id: UUID, page: PageQuery) -> Page[ItemEvent]:
    return access.read(service.list_events, item_id, page)


@router.post("/item-moves")
def move_items(access: MemberAccess, body: ItemMove) -> ItemMoveResult:
    return access.write(service.move_items, body)


@router.get("/events")
def list_store_events(access: OwnerAccess, page: PageQuery) -> Page[ItemEvent]:
    return access.read(service.list_events, None, page)
