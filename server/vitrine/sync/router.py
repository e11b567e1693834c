import asyncio
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, Response, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from vitrine.auth.tokens import authenticate_token
from vitrine.config import AppSettings
from vitrine.database import SessionFactory
from vitrine.errors import DomainError, ErrorResponse, NotAMemberError
from vitrine.pagination import PageQuery
from vitrine.stores.access import MemberAccess
from vitrine.stores.models import StoreRow
from vitrine.sync import cancellation, service
from vitrine.sync.notifications import NotificationHub
from vitrine.sync.schemas import (
    CancellationRequest,
    CancellationResult,
    ChangePage,
    SubscriptionRequest,
)

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20

router = APIRouter(prefix="/stores/{store_id}", tags=["sync"])


@router.get("/changes", response_model=ChangePage, responses={410: {"model": ErrorResponse}})
def list_changes(access: MemberAccess, page: PageQuery) -> Response:
    return Response(access.read(service.get_change_page_json, page), media_type="application/json")


@router.post("/cancellations")
def cancel_mutations(access: MemberAccess, body: CancellationRequest) -> CancellationResult:
    """Reports which of the mutations were applied, and keeps the others from ever applying."""
    return access.write(cancellation.cancel_mutations, body)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def _close_socket(websocket: WebSocket, code: int) -> None:
    # `close` raises if the client has already disconnected.
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


@router.websocket("/notifications")
async def stream_revisions(
    websocket: WebSocket, store_id: UUID, session_factory: SessionFactory, settings: AppSettings
) -> None:
    """Receive `{token}`, then send `{revision}` at once, on each change and as a heartbeat."""

    def read_revision(token: str) -> int:
        # Access is checked for every message, so a removed member's socket closes at once.
        with session_factory() as session:
            caller = authenticate_token(session, settings, token)
            store = session.get(StoreRow, store_id)
            if store is None or caller.store_id != store_id:
                raise NotAMemberError
            return store.revision

    async def send_revisions(token: str) -> None:
        hub: NotificationHub = websocket.app.state.notification_hub
        with hub.subscribe_to_store(store_id) as change_event:
            while True:
                change_event.clear()
                revision = await run_in_threadpool(read_revision, token)
                await websocket.send_json({"revision": revision})
                with suppress(TimeoutError):
                    await asyncio.wait_for(change_event.wait(), HEARTBEAT_INTERVAL_SECONDS)

    await websocket.accept()
    try:
        message = await asyncio.wait_for(websocket.receive_text(), TOKEN_TIMEOUT_SECONDS)
        request = SubscriptionRequest.model_validate_json(message)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_revisions(request.token))
            tasks.create_task(_wait_for_disconnect(websocket))
    except* WebSocketDisconnect:
        pass
    # Starlette's `receive_text` raises KeyError for a binary message.
    except* (DomainError, KeyError, TimeoutError, ValidationError):
        await _close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* (OperationalError, PoolTimeoutError):
        await _close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
