"""Two server processes, started with the production command, share one database."""

import json
import os
import re
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from copy import copy
from dataclasses import dataclass
from functools import partial
from pathlib import Path

import httpx2
import pytest
from sqlalchemy import text
from websockets.sync.client import connect

from dev.server.databases import create_temporary_database
from tests.store_client import get_error, sign_up_owner
from tests.sync.lock_waits import TIMEOUT_SECONDS, wait_for_blocked_sessions
from vitrine.database import create_database_engine
from vitrine.sync.router import HEARTBEAT_INTERVAL_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]
UVICORN_ARGUMENTS = ["vitrine.main:create_app", "--factory", "--host=127.0.0.1", "--port=0"]
# Below the heartbeat interval, so that a heartbeat cannot hide a lost notification.
NOTIFICATION_TIMEOUT_SECONDS = HEARTBEAT_INTERVAL_SECONDS / 2
TERMINATE_OTHER_CONNECTIONS = text("""
    SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
    WHERE datname = current_database() AND pid <> pg_backend_pid()
        AND backend_type = 'client backend'
""")


@dataclass
class Worker:
    process: subprocess.Popen
    client: httpx2.Client


def read_server_url(process):
    log_lines = []
    for line in process.stderr:
        if match := re.search(r"Uvicorn running on (\S+)", line):
            return match[1]
        log_lines.append(line)
    raise AssertionError(f"uvicorn exited before listening:\n{''.join(log_lines)}")


@contextmanager
def run_worker(environment):
    command = [sys.executable, "-m", "uvicorn", *UVICORN_ARGUMENTS]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stderr=subprocess.PIPE, text=True
    ) as process:
        try:
            url = read_server_url(process)
            with httpx2.Client(base_url=url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                yield Worker(process, client)
        finally:
            process.kill()


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def engine(database_url):
    database_engine = create_database_engine(database_url)
    yield database_engine
    database_engine.dispose()


@pytest.fixture(scope="module")
def start_worker(database_url, tmp_path_factory):
    settings = {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "test-secret-of-at-least-32-characters",
        "PHOTO_DIRECTORY": str(tmp_path_factory.mktemp("photos")),
    }
    return partial(run_worker, os.environ | settings)


@pytest.fixture(scope="module")
def writer(start_worker):
    """The owner of a store, connected to the first worker."""
    with start_worker() as worker:
        yield sign_up_owner(worker.client)


@pytest.fixture(scope="module")
def reader(start_worker, writer):
    """The same owner, connected to the second worker."""
    with start_worker() as worker:
        yield connect_user(writer, worker)


@pytest.fixture
def websocket(reader):
    url = reader.client.base_url.copy_with(scheme="ws", path=f"{reader.store_path}/notifications")
    with connect(str(url), proxy=None) as connection:
        connection.send(json.dumps({"token": reader.token}))
        connection.recv(NOTIFICATION_TIMEOUT_SECONDS)
        yield connection


def connect_user(user, worker):
    connected_user = copy(user)
    connected_user.client = worker.client
    return connected_user


def wait_for_current_revision(websocket, user):
    revision = int(user.pull_changes()["nextCursor"].rpartition(".")[2])
    while json.loads(websocket.recv(NOTIFICATION_TIMEOUT_SECONDS))["revision"] < revision:
        pass


@contextmanager
def suspend_sale(engine, user, item, idempotency_key):
    """Block a sale after it has updated `items` and before it has written its history."""
    with ThreadPoolExecutor() as pool, engine.begin() as connection:
        connection.execute(text("LOCK TABLE item_events IN SHARE MODE"))
        future = pool.submit(user.post_adjustment, item, -1, idempotency_key)
        wait_for_blocked_sessions(engine, 1)
        yield future, connection


def list_quantity_history(user, item):
    return [int(event["newValue"]) for event in reversed(user.list_events(item))]


def test_change_through_one_worker_reaches_a_socket_on_the_other(writer, reader, websocket):
    item = writer.create_item()

    wait_for_current_revision(websocket, writer)

    assert reader.get_item(item) == item


def test_killed_worker_loses_no_acknowledged_write(start_worker, engine, writer, websocket):
    item = writer.create_item(quantity=5)
    with start_worker() as worker:
        user = connect_user(writer, worker)
        user.adjust_quantity(item, -1, idempotency_key="acknowledged")

        with suspend_sale(engine, user, item, "killed") as (future, _):
            worker.process.kill()
            assert isinstance(future.exception(), httpx2.TransportError)

    assert writer.get_item(item)["quantity"] == 4
    for idempotency_key in ("acknowledged", "killed"):
        writer.adjust_quantity(item, -1, idempotency_key=idempotency_key)
    assert list_quantity_history(writer, item) == [5, 4, 3]
    wait_for_current_revision(websocket, writer)


def test_terminated_connections_lose_no_acknowledged_write(engine, writer, reader):
    item = writer.create_item(quantity=5)
    writer.adjust_quantity(item, -1)

    with suspend_sale(engine, writer, item, "terminated") as (future, connection):
        connection.execute(TERMINATE_OTHER_CONNECTIONS)

    assert get_error(future.result()) == (503, "unavailable")
    assert writer.adjust_quantity(item, -1, idempotency_key="terminated")["quantity"] == 3
    assert list_quantity_history(reader, item) == [5, 4, 3]


def test_notifications_resume_after_connections_are_terminated(engine, writer, reader, websocket):
    with engine.begin() as connection:
        connection.execute(TERMINATE_OTHER_CONNECTIONS)

    # The first write precedes the new LISTEN connection, and the second follows it.
    for _ in range(2):
        item = writer.create_item()
        wait_for_current_revision(websocket, writer)

    assert reader.get_item(item) == item
