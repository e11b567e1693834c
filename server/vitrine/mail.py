"""Outgoing mail."""

import smtplib
import ssl
from email.message import EmailMessage
from typing import Annotated, Protocol
from urllib.parse import unquote, urlsplit

from fastapi import Depends, Request

SMTP_TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_message(self, message: EmailMessage) -> None: ...


class SmtpMailer:
    """Sends through `smtp://` or `smtps://`. Credentials on `smtp://` require STARTTLS."""

    def __init__(self, smtp_url: str) -> None:
        self._url = urlsplit(smtp_url)

    def send_message(self, message: EmailMessage) -> None:
        with self._open_connection() as connection:
            if self._url.username:
                if self._url.scheme != "smtps":
                    connection.starttls(context=ssl.create_default_context())
                connection.login(unquote(self._url.username), unquote(self._url.password or ""))
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        # Port 0 selects the protocol's default port.
        host, port = self._url.hostname or "", self._url.port or 0
        if self._url.scheme == "smtps":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context()
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


async def get_mailer(request: Request) -> Mailer:
    mailer: Mailer = request.app.state.mailer
    return mailer


AppMailer = Annotated[Mailer, Depends(get_mailer)]
