"""Bearer tokens, and the caller that one identifies."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated, Any
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.orm import Session

from vitrine.auth.models import UserRow
from vitrine.config import AppSettings, Settings
from vitrine.database import SessionFactory, get_current_time
from vitrine.errors import UnauthorizedError
from vitrine.stores.models import MemberRow
from vitrine.stores.schemas import Role

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"


class InvalidTokenError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_token", "Please sign in again.")
        self.headers = {"WWW-Authenticate": "Bearer"}


@dataclass(frozen=True)
class Caller:
    """The signed-in user. `store_id` and `role` are None until the user has a store."""

    user_id: UUID
    email: str
    store_id: UUID | None
    role: Role | None
    token_version: int


def create_token(settings: Settings, user: UserRow) -> str:
    claims = {
        "sub": str(user.id),
        "version": user.token_version,
        "exp": get_current_time() + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, settings.jwt_secret.get_secret_value(), TOKEN_ALGORITHM)


def decode_token(settings: Settings, token: str) -> dict[str, Any]:
    """Check the signature and expiry of `token`, and return its claims. It may be revoked."""
    try:
        return jwt.decode(token, settings.jwt_secret.get_secret_value(), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise InvalidTokenError from error


def authenticate_token(session: Session, settings: Settings, token: str) -> Caller:
    claims = decode_token(settings, token)
    row = session.execute(
        select(UserRow.id, UserRow.email, MemberRow.store_id, MemberRow.role, UserRow.token_version)
        .outerjoin(MemberRow)
        .where(UserRow.id == UUID(claims["sub"]), UserRow.token_version == claims["version"])
    ).one_or_none()
    if row is None:
        raise InvalidTokenError
    return Caller(*row)


def get_caller(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
    session_factory: SessionFactory,
    settings: AppSettings,
) -> Caller:
    if credentials is None:
        raise InvalidTokenError
    with session_factory() as session:
        return authenticate_token(session, settings, credentials.credentials)


CurrentCaller = Annotated[Caller, Depends(get_caller)]
