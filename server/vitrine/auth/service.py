"""Sign-up and sign-in."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vitrine.auth.models import UserRow
from vitrine.auth.passwords import hash_password, verify_password
from vitrine.auth.schemas import Authentication, LogInRequest, SignUpRequest, User
from vitrine.auth.tokens import create_token
from vitrine.config import Settings
from vitrine.errors import DuplicateValueError, UnauthorizedError
from vitrine.stores.models import MemberRow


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
