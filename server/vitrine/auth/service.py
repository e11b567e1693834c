"""Sign-up, sign-in, and changes to an account."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vitrine.auth.models import ResetCodeRow, UserRow
from vitrine.auth.passwords import hash_password, verify_password
from vitrine.auth.schemas import (
    AccountDeletion,
    Authentication,
    LogInRequest,
    PasswordChange,
    SignUpRequest,
    User,
)
from vitrine.auth.tokens import Caller, InvalidTokenError, create_token
from vitrine.config import Settings
from vitrine.errors import DuplicateValueError, InvalidFieldError, UnauthorizedError
from vitrine.stores.models import MemberRow
from vitrine.stores.service import leave_store


def create_authentication(session: Session, settings: Settings, user: UserRow) -> Authentication:
    store_id = session.scalar(select(MemberRow.store_id).where(MemberRow.user_id == user.id))
    return Authentication(
        token=create_token(settings, user),
        user=User(id=user.id, email=user.email, store_id=store_id),
    )


def sign_up(session: Session, settings: Settings, request: SignUpRequest) -> Authentication:
    user = session.scalar(
        insert(UserRow)
        .values(email=request.email, password_hash=hash_password(request.password))
        .on_conflict_do_nothing()
        .returning(UserRow)
    )
    if user is None:
        raise DuplicateValueError("email", "An account with this e-mail already exists")
    return create_authentication(session, settings, user)


def log_in(session: Session, settings: Settings, request: LogInRequest) -> Authentication:
    user = session.scalar(select(UserRow).where(UserRow.email == request.email))
    if user is None:
        # Hash anyway, so that the response time does not reveal whether the account exists.
        hash_password(request.password)
    elif verify_password(request.password, user.password_hash):
        return create_authentication(session, settings, user)
    raise UnauthorizedError("invalid_credentials", "The e-mail or password is not right.")


def _lock_user(session: Session, caller: Caller) -> UserRow:
    user = session.get(UserRow, caller.user_id, with_for_update={"key_share": True})
    # Checked again under the lock, so that a token revoked meanwhile cannot obtain a new one.
    if user is None or user.token_version != caller.token_version:
        raise InvalidTokenError
    return user


def _require_password(user: UserRow, field: str, password: str) -> None:
    # The status is 422, because the app signs the user out on a 401.
    if not verify_password(password, user.password_hash):
        raise InvalidFieldError(field, "This password is not right")


def refresh_token(session: Session, settings: Settings, caller: Caller) -> Authentication:
    return create_authentication(session, settings, _lock_user(session, caller))


def replace_password(session: Session, user: UserRow, password: str) -> None:
    """Set the password of the locked `user`, and revoke every token and reset code."""
    user.password_hash = hash_password(password)
    user.token_version += 1
    session.execute(delete(ResetCodeRow).filter_by(user_id=user.id))


def change_password(
    session: Session, settings: Settings, caller: Caller, request: PasswordChange
) -> Authentication:
    user = _lock_user(session, caller)
    _require_password(user, "currentPassword", request.current_password)
    replace_password(session, user, request.new_password)
    return create_authentication(session, settings, user)


def delete_account(session: Session, caller: Caller, request: AccountDeletion) -> None:
    """Delete the account. The store's history and audits keep their copies of its e-mail."""
    user = _lock_user(session, caller)
    _require_password(user, "password", request.password)
    leave_store(session, user)
    session.delete(user)
