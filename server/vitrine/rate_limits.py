"""Fixed-window rate limits. The counters are in PostgreSQL, so all workers share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated, Literal

from fastapi import Depends, Request
from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column, sessionmaker

from vitrine.config import AppSettings, Settings
from vitrine.database import Base, SessionFactory, get_current_time
from vitrine.errors import DomainError

Action = Literal["check_password", "sign_up", "request_reset", "confirm_reset", "join_store"]

# Reset and invite codes have only 6 characters, so guesses at them get the longest window.
WINDOWS: dict[Action, timedelta] = {
    "check_password": timedelta(minutes=15),
    "sign_up": timedelta(hours=1),
    "request_reset": timedelta(days=1),
    "confirm_reset": timedelta(days=1),
    "join_store": timedelta(days=1),
}
# One subscriber controls every address of an IPv6 /64 network.
IPV6_PREFIX_LENGTH = 64


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    # SHA-256 of the action and the IP or e-mail address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


def _format_delay(seconds: int) -> str:
    minutes = math.ceil(seconds / 60)
    if minutes > 60:
        return f"{math.ceil(minutes / 60)} hours"
    return f"{minutes} minutes" if minutes > 1 else "a minute"


class RateLimitedError(DomainError):
    status_code = 429

    def __init__(self, retry_after: timedelta) -> None:
        seconds = math.ceil(retry_after.total_seconds())
        message = f"Too many attempts. Try again in {_format_delay(seconds)}."
        super().__init__("rate_limited", message)
        self.headers = {"Retry-After": str(seconds)}


def _increment_counter(session: Session, action: Action, subject: str, limit: int) -> None:
    now = get_current_time()
    window_end = now + WINDOWS[action]
    is_expired = RateLimitRow.expires_at <= now
    key = hashlib.sha256(f"{action} {subject}".encode()).digest()
    attempt_count, expires_at = session.execute(
        insert(RateLimitRow)
        .values(key=key, attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitRow.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitRow.expires_at),
            },
        )
        .returning(RateLimitRow.attempt_count, RateLimitRow.expires_at)
    ).one()
    if attempt_count > limit:
        raise RateLimitedError(expires_at - now)


@dataclass(frozen=True)
class RateLimiter:
    session_factory: sessionmaker[Session]
    settings: Settings
    client_network: str

    def record_attempt(self, action: Action, email: str) -> None:
        """Count an attempt for the client's address and for the account, or refuse it.

        It has its own transaction, so that the count survives the rollback of a failed attempt.
        """
        settings = self.settings
        with self.session_factory.begin() as session:
            _increment_counter(session, action, self.client_network, settings.attempts_per_address)
            _increment_counter(session, action, email, settings.attempts_per_account)


def _get_client_network(host: str) -> str:
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


async def get_rate_limiter(
    request: Request, session_factory: SessionFactory, settings: AppSettings
) -> RateLimiter:
    host = request.client.host if request.client else ""
    return RateLimiter(session_factory, settings, _get_client_network(host))


ClientRateLimiter = Annotated[RateLimiter, Depends(get_rate_limiter)]


def delete_expired_rate_limits(session: Session) -> None:
    session.execute(delete(RateLimitRow).where(RateLimitRow.expires_at <= get_current_time()))
