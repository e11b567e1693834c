from dataclasses import replace
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from vitrine.auth.tokens import CurrentCaller
from vitrine.database import SessionFactory
from vitrine.pagination import Page, PageQuery
from vitrine.rate_limits import ClientRateLimiter
from vitrine.stores import members, pick_lists, service
from vitrine.stores.access import MemberAccess, OwnerAccess
from vitrine.stores.schemas import (
    Member,
    MemberUpdate,
    PickList,
    PickListKind,
    PickListUpdate,
    Store,
    StoreCreate,
    StoreJoin,
    StoreUpdate,
)

router = APIRouter(prefix="/stores", tags=["stores"])


@router.post("", status_code=201)
def create_store(
    caller: CurrentCaller, session_factory: SessionFactory, body: StoreCreate
) -> Store:
    with session_factory.begin() as session:
        return service.create_store(session, caller.user_id, body)


@router.post("/join")
def join_store(
    caller: CurrentCaller,
    session_factory: SessionFactory,
    rate_limiter: ClientRateLimiter,
    body: StoreJoin,
) -> Store:
    rate_limiter.record_attempt("join_store", caller.email)
    with session_factory.begin() as session:
        return service.join_store(session, caller.user_id, body)


@router.get("/{store_id}")
def get_store(access: MemberAccess) -> Store:
    return access.read(service.get_store)


@router.patch("/{store_id}")
def update_store(access: OwnerAccess, body: StoreUpdate) -> Store:
    return access.write(service.update_store, body)


@router.delete("/{store_id}", status_code=204)
def delete_store(
    access: OwnerAccess, name: Annotated[str, Query(description="The store's name, to confirm.")]
) -> None:
    # Stored responses belong to the store, so none can be stored for its deletion.
    replace(access, idempotent_request=None).write(service.delete_store, name)


@router.post("/{store_id}/invite-code")
def renew_invite_code(access: OwnerAccess) -> Store:
    return access.write(service.renew_invite_code)


@router.get("/{store_id}/members")
def list_members(access: MemberAccess, page: PageQuery) -> Page[Member]:
    return access.read(members.list_members, page)


@router.patch("/{store_id}/members/{user_id}")
def update_member(access: OwnerAccess, user_id: UUID, body: MemberUpdate) -> Member:
    return access.write(members.update_member, user_id, body)


@router.delete("/{store_id}/members/{user_id}", status_code=204)
def remove_member(access: MemberAccess, user_id: UUID) -> None:
    access.write(members.remove_member, user_id)


@router.get("/{store_id}/pick-lists")
def list_pick_lists(access: MemberAccess, page: PageQuery) -> Page[PickList]:
    return access.read(pick_lists.list_pick_lists, page)


@router.patch("/{store_id}/pick-lists/{kind}")
def update_pick_list(access: OwnerAccess, kind: PickListKind, body: PickListUpdate) -> PickList:
    return access.write(pick_lists.update_pick_list, kind, body)
