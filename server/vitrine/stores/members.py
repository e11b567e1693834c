"""The members of a store and their roles."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from vitrine.errors import ConflictError, NotFoundError, OwnerOnlyError
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.stores.access import StoreContext
from vitrine.stores.invite_codes import generate_invite_code
from vitrine.stores.models import MemberRow
from vitrine.stores.schemas import Member, MemberUpdate

MAX_MEMBER_COUNT = 200


def _get_member_row(context: StoreContext, user_id: UUID) -> MemberRow:
    member = context.session.get(MemberRow, (context.store.id, user_id))
    if member is None:
        raise NotFoundError("This person is no longer a member of the store.")
    return member


def _reassign_store_owner(context: StoreContext) -> None:
    """Point `owner_id` at the longest-serving owner, or refuse a change that leaves none."""
    owner_id = context.session.scalar(
        select(MemberRow.user_id)
        .filter_by(store_id=context.store.id, role="owner")
        .order_by(MemberRow.joined_at)
        .limit(1)
    )
    if owner_id is None:
        message = "A store needs an owner. Make someone else an owner first, or delete the store."
        raise ConflictError("last_owner", message)
    context.store.owner_id = owner_id


def count_members(session: Session, store_id: UUID) -> int:
    return session.scalars(select(func.count()).where(MemberRow.store_id == store_id)).one()


def list_members(context: StoreContext, page: PageRequest) -> Page[Member]:
    statement = select(MemberRow).filter_by(store_id=context.store.id)
    return fetch_page(context.session, statement, page, schema=Member, key=MemberRow.joined_at)


def update_member(context: StoreContext, user_id: UUID, request: MemberUpdate) -> Member:
    member = _get_member_row(context, user_id)
    member.role = request.role
    _reassign_store_owner(context)
    return Member.model_validate(member)


def remove_member(context: StoreContext, user_id: UUID) -> None:
    """Remove a member. Staff can remove only themselves, which is how they leave."""
    if context.role != "owner" and user_id != context.user_id:
        raise OwnerOnlyError
    context.session.delete(_get_member_row(context, user_id))
    _reassign_store_owner(context)
    context.store.invite_code = generate_invite_code(context.session)
