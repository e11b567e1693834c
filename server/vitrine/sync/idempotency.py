"""Answers a repeated `Idempotency-Key` with the outcome of its first request."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy.orm import Session

from vitrine.errors import ConflictError, DomainError
from vitrine.sync.models import StoredResponseRow

ResultT = TypeVar("ResultT")


@dataclass(frozen=True)
class IdempotentRequest:
    store_id: UUID
    user_id: UUID
    idempotency_key: str
    request_line: str
    success_status_code: int


class RepeatedRequestError(Exception):
    """Ends a repeated request. Its handler sends the stored response."""

    def __init__(self, response: StoredResponseRow) -> None:
        super().__init__(f"Idempotency-Key {response.idempotency_key} was already answered")
        self.status_code = response.status_code
        self.body = response.body


def _store_response(
    session: Session, request: IdempotentRequest, status_code: int, body: object
) -> None:
    session.add(
        StoredResponseRow(
            store_id=request.store_id,
            user_id=request.user_id,
            idempotency_key=request.idempotency_key,
            request_line=request.request_line,
            status_code=status_code,
            body=b"" if body is None else to_json(body, by_alias=True),
        )
    )


def run_once(
    session: Session, request: IdempotentRequest, operation: Callable[[], ResultT]
) -> ResultT:
    """Run `operation` unless `request` was already answered. The store must be locked."""
    response = session.get(
        StoredResponseRow, (request.store_id, request.user_id, request.idempotency_key)
    )
    if response and response.request_line != request.request_line:
        raise ConflictError("idempotency_key_reused", "This change was mixed up with another one.")
    if response:
        raise RepeatedRequestError(response)

    try:
        with session.begin_nested():
            result = operation()
    except DomainError as error:
        # A refusal is final too: a delayed duplicate must not apply what the user saw refused.
        _store_response(session, request, error.status_code, error.body)
        session.commit()
        raise
    _store_response(session, request, request.success_status_code, result)
    return result
