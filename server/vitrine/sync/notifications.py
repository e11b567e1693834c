"""Carries "this store has changed" between workers, with PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg
from sqlalchemy import func, update
from sqlalchemy.orm import Session

from vitrine.stores.models import StoreRow
from vitrine.sync.models import REVISION_SEQUENCE

CHANNEL = "store_changes"
RECONNECT_DELAY_SECONDS = 0.5
KEEPALIVE_IDLE_SECONDS = 10

logger = logging.getLogger(__name__)


def announce_revision(session: Session, store_id: UUID) -> None:
    """Advance the store's revision past every pending change, and notify workers on commit."""
    session.flush()
    session.execute(
        update(StoreRow)
        .where(StoreRow.id == store_id)
        .values(revision=REVISION_SEQUENCE.next_value())
        .returning(func.pg_notify(CHANNEL, str(store_id)))
    )


class NotificationHub:
    """Holds this worker's LISTEN connection and wakes the subscribers of a changed store."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_store_id: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe_to_store(self, store_id: UUID) -> Iterator[asyncio.Event]:
        event = asyncio.Event()
        events = self._events_by_store_id.setdefault(str(store_id), set())
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_store_id[str(store_id)]

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection lost, reconnecting: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications that were sent while there was no connection are lost.
            for store_id in self._events_by_store_id:
                self._wake_subscribers(store_id)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, store_id: str) -> None:
        for event in self._events_by_store_id.get(store_id, ()):
            event.set()
