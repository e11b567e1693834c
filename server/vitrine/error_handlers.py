"""Converts exceptions to `ErrorResponse` bodies."""

import logging
from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from vitrine.errors import DomainError, ErrorCode, ErrorResponse
from vitrine.sync.idempotency import RepeatedRequestError

logger = logging.getLogger(__name__)

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    status_code: {"model": ErrorResponse}
    for status_code in (401, 403, 404, 409, 413, 422, 429, 503)
}
HTTP_ERROR_CODES: dict[int, ErrorCode] = {404: "not_found", 413: "too_large"}


def create_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(by_alias=True, exclude_none=True)
    return Response(content, status_code, headers, media_type="application/json")


def get_field_path(location: tuple[str | int, ...]) -> str:
    """Turn `("body", "changes", "karat")` into `changes.karat`."""
    return ".".join(str(part) for part in location[1:] or location)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> Response:
        return create_error_response(error.status_code, error.body, error.headers)

    @app.exception_handler(RepeatedRequestError)
    async def handle_repeated_request(_request: Request, error: RepeatedRequestError) -> Response:
        return Response(error.body, error.status_code, media_type="application/json")

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        fields = {
            get_field_path(detail["loc"]): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
        message = "Some of the details are not valid."
        return create_error_response(
            422, ErrorResponse(code="validation_failed", message=message, fields=fields)
        )

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        body = ErrorResponse(code=code, message=error.detail)
        return create_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(_request: Request, error: Exception) -> Response:
        """Answer a lock timeout or a lost connection with a status that the phone retries."""
        logger.warning("Database unavailable: %s", error)
        body = ErrorResponse(code="unavailable", message="The server is busy. Try again.")
        return create_error_response(503, body)
