from unittest.mock import AsyncMock, Mock

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

POLICY_VIOLATION = 1008
TRY_AGAIN_LATER = 1013


@pytest.fixture
def websocket(client, owner):
    with client.websocket_connect(f"{owner.store_path}/notifications") as connection:
        yield connection


def receive_revisions(websocket):
    # A LISTEN connection that has just opened, or a notification from the test's setup, can
    # announce the current revision again.
    return (websocket.receive_json()["revision"] for _ in range(3))


def test_write_announces_a_higher_revision(websocket, owner):
    websocket.send_json({"token": owner.token})
    initial_revision = websocket.receive_json()["revision"]

    owner.create_item()

    assert any(revision > initial_revision for revision in receive_revisions(websocket))


@pytest.mark.parametrize(
    "payload",
    [{"text": '{"token": "invalid"}'}, {"text": "{}"}, {"text": "token"}, {"bytes": b"token"}],
)
def test_invalid_first_message_closes_the_socket(websocket, payload):
    websocket.send({"type": "websocket.receive", **payload})

    assert websocket.receive()["code"] == POLICY_VIOLATION


def test_token_of_another_store_closes_the_socket(websocket, other_owner):
    websocket.send_json({"token": other_owner.token})

    assert websocket.receive()["code"] == POLICY_VIOLATION


def test_removing_a_member_closes_their_socket(websocket, owner, staff):
    websocket.send_json({"token": staff.token})
    websocket.receive_json()

    owner.delete(f"{owner.store_path}/members/{staff.user_id}")

    with pytest.raises(WebSocketDisconnect) as disconnect:
        list(receive_revisions(websocket))
    assert disconnect.value.code == POLICY_VIOLATION


def test_refusing_a_disconnected_client_raises_nothing(client, owner):
    path = f"{owner.store_path}/notifications"
    scope = {"type": "websocket", "path": path, "headers": [], "query_string": b""}
    receive = AsyncMock(
        side_effect=[{"type": "websocket.connect"}, {"type": "websocket.receive", "text": "{}"}]
    )
    # An ASGI server raises OSError from `send` once the connection is closed.
    send = AsyncMock(side_effect=[None, OSError])

    client.portal.call(client.app, scope, receive, send)

    assert send.call_args.args[0]["code"] == POLICY_VIOLATION


@pytest.mark.parametrize("error", [OperationalError(None, None, OSError()), PoolTimeoutError()])
def test_unavailable_database_closes_the_socket(client, owner, monkeypatch, error):
    monkeypatch.setattr(client.app.state, "session_factory", Mock(side_effect=error))

    with client.websocket_connect(f"{owner.store_path}/notifications") as websocket:
        websocket.send_json({"token": owner.token})

        assert websocket.receive()["code"] == TRY_AGAIN_LATER
