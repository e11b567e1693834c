"""Creating, joining, leaving, editing and deleting a store."""

from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from vitrine.auth.models import UserRow
from vitrine.errors import ConflictError, InvalidFieldError, NotFoundError
from vitrine.items.models import ItemRow
from vitrine.stores.access import StoreContext
from vitrine.stores.invite_codes import generate_invite_code
from vitrine.stores.members import MAX_MEMBER_COUNT, count_members, remove_member
from vitrine.stores.models import MemberRow, PickListRow, StoreRow
from vitrine.stores.pick_lists import DEFAULT_PICK_LISTS
from vitrine.stores.schemas import Role, Store, StoreCreate, StoreJoin, StoreUpdate
from vitrine.sync.notifications import announce_revision


def _serialize_store(store: StoreRow, role: Role) -> Store:
    result = Store.model_validate(store)
    if role != "owner":
        result.invite_code = None
    return result


def _require_no_membership(session: Session, user_id: UUID) -> None:
    # The lock serialises one user's concurrent attempts to create or join a store.
    session.get(UserRow, user_id, with_for_update={"key_share": True})
    if session.scalar(select(exists().where(MemberRow.user_id == user_id))):
        raise ConflictError("already_a_member", "This account already has a store.")


def create_store(session: Session, user_id: UUID, request: StoreCreate) -> Store:
    _require_no_membership(session, user_id)
    if session.get(StoreRow, request.id):
        raise ConflictError("duplicate_id", "This store already exists.")

    store = StoreRow(
        **request.model_dump(), owner_id=user_id, invite_code=generate_invite_code(session)
    )
    session.add(store)
    session.flush()
    session.add(MemberRow(store_id=store.id, user_id=user_id, role="owner"))
    session.add_all(
        PickListRow(store_id=store.id, kind=kind, values=values)
        for kind, values in DEFAULT_PICK_LISTS.items()
    )
    return _serialize_store(store, "owner")


def join_store(session: Session, user_id: UUID, request: StoreJoin) -> Store:
    _require_no_membership(session, user_id)
    store = session.scalar(
        select(StoreRow).filter_by(invite_code=request.invite_code).with_for_update(key_share=True)
    )
    if store is None:
        raise NotFoundError("No store has this invite code. Ask the owner for the current one.")
    if count_members(session, store.id) >= MAX_MEMBER_COUNT:
        raise ConflictError("limit_reached", f"A store can have {MAX_MEMBER_COUNT} members.")

    session.add(MemberRow(store_id=store.id, user_id=user_id, role="staff"))
    announce_revision(session, store.id)
    return _serialize_store(store, "staff")


def leave_store(session: Session, user: UserRow) -> None:
    """End the membership of `user`, if any. `user` must be locked, so that none can begin."""
    store_id = session.scalar(select(MemberRow.store_id).filter_by(user_id=user.id))
    if store_id is None:
        return
    store = session.get(StoreRow, store_id, with_for_update={"key_share": True})
    # Read again, because the membership may have ended while this waited for the lock.
    member = session.get(MemberRow, (store_id, user.id))
    if store and member:
        remove_member(StoreContext(session, store, user.id, user.email, member.role), user.id)
        announce_revision(session, store_id)


def get_store(context: StoreContext) -> Store:
    return _serialize_store(context.store, context.role)


def update_store(context: StoreContext, request: StoreUpdate) -> Store:
    for name, value in request.model_dump(exclude_none=True).items():
        setattr(context.store, name, value)
    return get_store(context)


def renew_invite_code(context: StoreContext) -> Store:
    context.store.invite_code = generate_invite_code(context.session)
    return get_store(context)


def delete_store(context: StoreContext, confirmed_name: str) -> None:
    session, store = context.session, context.store
    if confirmed_name.strip().lower() != store.name.lower():
        raise InvalidFieldError("name", "This is not the store's name")
    if count_members(session, store.id) > 1:
        raise ConflictError("last_owner", "Remove the other members before deleting the store.")
    # Items go first, because the cascade cannot delete a location that an item refers to.
    session.execute(delete(ItemRow).filter_by(store_id=store.id))
    session.delete(store)
