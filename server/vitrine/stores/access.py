"""The only way from a route to a store's data: role checks, transactions and the store lock."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import partial
from typing import Annotated, Concatenate, ParamSpec, TypeVar
from uuid import UUID

from fastapi import Depends, Header, Request
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from vitrine.auth.tokens import Caller, CurrentCaller
from vitrine.database import SessionFactory
from vitrine.errors import NotAMemberError, OwnerOnlyError
from vitrine.stores.models import MemberRow, StoreRow
from vitrine.stores.schemas import Role
from vitrine.sync.idempotency import IdempotentRequest, run_once
from vitrine.sync.models import DeletedRecordType, TombstoneRow
from vitrine.sync.notifications import announce_revision

Params = ParamSpec("Params")
ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class StoreContext:
    """The first argument of every service function that works inside a store."""

    session: Session
    store: StoreRow
    user_id: UUID
    user_email: str
    role: Role

    def add_tombstone(self, record_type: DeletedRecordType, record_id: UUID) -> None:
        self.session.add(
            TombstoneRow(store_id=self.store.id, record_type=record_type, record_id=record_id)
        )


@dataclass(frozen=True)
class StoreAccess:
    session_factory: sessionmaker[Session]
    caller: Caller
    store_id: UUID
    idempotent_request: IdempotentRequest | None = None
    is_owner_only: bool = False

    def read(
        self,
        operation: Callable[Concatenate[StoreContext, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Run `operation` on one snapshot of the store, without the lock."""
        with self.session_factory.begin() as session:
            session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            store = session.get(StoreRow, self.store_id)
            return operation(self._create_context(session, store), *args, **kwargs)

    def write(
        self,
        operation: Callable[Concatenate[StoreContext, Params], ResultT],
        *args: Params.args,
        **kwargs: Params.kwargs,
    ) -> ResultT:
        """Run `operation` under the store's lock, at most once per idempotency key, and commit."""
        with self.session_factory() as session:
            store = session.get(StoreRow, self.store_id, with_for_update={"key_share": True})
            run_operation = partial(
                operation, self._create_context(session, store), *args, **kwargs
            )
            if self.idempotent_request:
                result = run_once(session, self.idempotent_request, run_operation)
            else:
                result = run_operation()
            announce_revision(session, self.store_id)
            session.commit()
            return result

    def _create_context(self, session: Session, store: StoreRow | None) -> StoreContext:
        # Read again, because the membership may have changed while a write waited for the lock.
        role = session.scalar(
            select(MemberRow.role).filter_by(store_id=self.store_id, user_id=self.caller.user_id)
        )
        if store is None or role is None:
            raise NotAMemberError
        if self.is_owner_only and role != "owner":
            raise OwnerOnlyError
        return StoreContext(session, store, self.caller.user_id, self.caller.email, role)


async def get_own_store_access(
    request: Request,
    caller: CurrentCaller,
    session_factory: SessionFactory,
    idempotency_key: Annotated[
        str | None, Header(alias="Idempotency-Key", pattern=r"^[ -~]{1,128}$")
    ] = None,
) -> StoreAccess:
    if caller.store_id is None:
        raise NotAMemberError
    idempotent_request = None
    if idempotency_key:
        idempotent_request = IdempotentRequest(
            store_id=caller.store_id,
            user_id=caller.user_id,
            idempotency_key=idempotency_key,
            request_line=f"{request.method} {request.url.path}",
            success_status_code=request.scope["route"].status_code or 200,
        )
    return StoreAccess(session_factory, caller, caller.store_id, idempotent_request)


# For routes without `{store_id}` in their path: an account has only one store.
OwnStoreMemberAccess = Annotated[StoreAccess, Depends(get_own_store_access)]


async def require_path_store(store_id: UUID, access: OwnStoreMemberAccess) -> StoreAccess:
    if store_id != access.store_id:
        raise NotAMemberError
    return access


MemberAccess = Annotated[StoreAccess, Depends(require_path_store)]


async def require_owner(access: OwnStoreMemberAccess) -> StoreAccess:
    if access.caller.role != "owner":
        raise OwnerOnlyError
    return replace(access, is_owner_only=True)


async def require_path_store_owner(access: MemberAccess) -> StoreAccess:
    return await require_owner(access)


OwnStoreOwnerAccess = Annotated[StoreAccess, Depends(require_owner)]
OwnerAccess = Annotated[StoreAccess, Depends(require_path_store_owner)]
