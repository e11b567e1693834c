"""Domain errors. The app shows `message` and `fields` to the user as they are."""

from typing import ClassVar, Literal
from uuid import UUID

from pydantic import Field

from vitrine.schemas import Schema

ErrorCode = Literal[
    # 400
    "bad_request",
    # 401
    "invalid_credentials",
    "invalid_token",
    # 403
    "owner_only",
    # 404
    "not_a_member",
    "not_found",
    # 409
    "already_a_member",
    "audit_already_open",
    "audit_not_closed",
    "audit_not_open",
    "duplicate_id",
    "duplicate_tag",
    "duplicate_value",
    "idempotency_key_reused",
    "import_committed",
    "last_owner",
    "limit_reached",
    "location_in_use",
    "quantity_out_of_range",
    "stale_preview",
    "superseded_by_audit",
    # 410
    "stale_cursor",
    # 413
    "too_large",
    # 422
    "validation_failed",
    # 429
    "rate_limited",
    # 503
    "unavailable",
]


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = Field(default=None, description="A message per invalid field.")
    item_id: UUID | None = Field(default=None, description="The item that has the duplicate value.")


class DomainError(Exception):
    status_code: ClassVar[int]

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        item_id: UUID | None = None,
    ) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message, fields=fields, item_id=item_id)
        self.headers: dict[str, str] = {}


class UnauthorizedError(DomainError):
    status_code = 401


class OwnerOnlyError(DomainError):
    status_code = 403

    def __init__(self) -> None:
        super().__init__("owner_only", "Only an owner of the store can do this.")


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, message: str) -> None:
        super().__init__("not_found", message)


class NotAMemberError(DomainError):
    """The phone erases the store's data when it receives this error."""

    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_a_member", "You are not a member of this store.")


class ConflictError(DomainError):
    status_code = 409


class DuplicateValueError(ConflictError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__("duplicate_value", message, fields={field: message})


class TooLargeError(DomainError):
    status_code = 413

    def __init__(self, message: str) -> None:
        super().__init__("too_large", message)


class InvalidFieldError(DomainError):
    status_code = 422

    def __init__(self, field: str, message: str) -> None:
        super().__init__("validation_failed", message, fields={field: message})
