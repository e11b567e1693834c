"""ASGI middleware: request body limits and the cache policy."""

import re

from fastapi import Request
from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from vitrine.auth.tokens import decode_token
from vitrine.config import Settings
from vitrine.error_handlers import create_error_response
from vitrine.errors import DomainError, TooLargeError
from vitrine.spreadsheets.tables import MAX_FILE_MEGABYTES

MEGABYTE = 1024 * 1024
MAX_JSON_MEGABYTES = 1
# The routes whose POST body may be larger. All of them need a token.
MAX_MEGABYTES_BY_PATH = {
    re.compile(r"/items/[^/]+/photo$"): 15,
    re.compile(r"/stores/[^/]+/imports$"): MAX_FILE_MEGABYTES,
    # One selection per line of an audit of 100,000 items.
    re.compile(r"/audits/[^/]+/apply$"): 25,
}
# Multipart boundaries and headers, so that a file of exactly the stated size is accepted.
FRAMING_BYTES = 4096


def _get_max_megabytes(request: Request) -> int:
    for pattern, max_megabytes in MAX_MEGABYTES_BY_PATH.items():
        if request.method == "POST" and pattern.search(request.scope["path"]):
            return max_megabytes
    return MAX_JSON_MEGABYTES


class BodyLimitMiddleware:
    """Refuses an oversized body or an anonymous upload before it is read.

    A dependency cannot do this: FastAPI reads the whole body before it runs dependencies.
    """

    def __init__(self, app: ASGIApp, settings: Settings) -> None:
        self._app = app
        self._settings = settings

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self._app
        if scope["type"] == "http":
            try:
                handler = RequestBodyLimitMiddleware(self._app, self._check_headers(Request(scope)))
            except DomainError as error:
                handler = create_error_response(error.status_code, error.body, error.headers)
        await handler(scope, receive, send)

    def _check_headers(self, request: Request) -> int:
        """Return the byte limit, which Starlette then enforces on a chunked body."""
        max_megabytes = _get_max_megabytes(request)
        if max_megabytes > MAX_JSON_MEGABYTES:
            _, token = get_authorization_scheme_param(request.headers.get("Authorization"))
            decode_token(self._settings, token)

        max_bytes = max_megabytes * MEGABYTE + FRAMING_BYTES
        # Starlette would answer this case in plain text, which is not an `ErrorResponse`.
        if int(request.headers.get("Content-Length", 0)) > max_bytes:
            raise TooLargeError(f"This is too large to send. The limit is {max_megabytes} MB.")
        return max_bytes


class NoStoreMiddleware:
    """Keeps responses out of proxies and the phone's HTTP cache, which outlives a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self._app(scope, receive, send_with_header)
