from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from threading import Barrier

import pytest

from tests.store_client import get_error
from tests.sync.lock_waits import TIMEOUT_SECONDS, wait_for_blocked_sessions
from vitrine.stores.models import StoreRow


@contextmanager
def lock_store(session_factory, store_id):
    with session_factory.begin() as session:
        session.get(StoreRow, store_id, with_for_update=True)
        yield session


@pytest.fixture
def run_race(session_factory, owner):
    """Return a function that opens each operation's transaction before any of them can write."""

    def run_operations(*operations):
        futures = []
        with ThreadPoolExecutor() as pool, lock_store(session_factory, owner.store_id) as session:
            for operation in operations:
                futures.append(pool.submit(operation))
                wait_for_blocked_sessions(session.get_bind(), len(futures))
        return [future.result() for future in futures]

    return run_operations


def test_one_of_two_creates_with_one_tag_succeeds(owner, staff, run_race):
    responses = run_race(
        partial(owner.post_item, barcodeId="T1"), partial(staff.post_item, rfidTagId="T1")
    )

    assert sorted(map(get_error, responses)) == [(201, None), (409, "duplicate_tag")]


def test_one_of_two_audit_starts_succeeds(owner, run_race):
    responses = run_race(owner.post_audit, owner.post_audit)

    assert sorted(map(get_error, responses)) == [(201, None), (409, "audit_already_open")]


def test_one_of_two_sales_of_the_last_piece_succeeds(owner, run_race):
    sell_item = partial(owner.post_adjustment, owner.create_item(), -1)

    responses = run_race(sell_item, sell_item)

    assert sorted(map(get_error, responses)) == [(200, None), (409, "quantity_out_of_range")]


@pytest.mark.parametrize("order", [["scan", "close"], ["close", "scan"]])
def test_scan_that_races_the_close_is_either_counted_or_late(owner, staff, run_race, order):
    owner.create_item(barcodeId="B1")
    audit = owner.start_audit()
    operations = {
        "scan": partial(staff.scan_tags, audit, "B1"),
        "close": partial(owner.close_audit, audit),
    }

    closed_audit = run_race(*(operations[name] for name in order))[order.index("close")]

    [line] = owner.list_lines(audit)
    outcome = (closed_audit["foundCount"], line["result"], line["entries"][0]["isLate"])
    assert outcome in [(1, "found", False), (0, "missing", True)]
    assert owner.get_audit(audit) == closed_audit


def test_two_applies_correct_once(owner, run_race):
    item = owner.create_item()
    apply_corrections = partial(owner.apply_corrections, owner.close_audit(owner.start_audit()))

    first_result, second_result = run_race(apply_corrections, apply_corrections)

    assert first_result == second_result
    assert [event["type"] for event in owner.list_events(item)] == ["status", "create"]


def test_two_requests_with_one_idempotency_key_apply_once(owner, run_race):
    item = owner.create_item(quantity=5)
    sell_item = partial(owner.post_adjustment, item, -1, "key-1")

    responses = run_race(sell_item, sell_item)

    assert [response.json()["quantity"] for response in responses] == [4, 4]
    assert [event["type"] for event in owner.list_events(item)] == ["qty", "create"]


def test_50_concurrent_adjustments_all_apply(owner):
    item = owner.create_item(quantity=60)
    barrier = Barrier(50, timeout=TIMEOUT_SECONDS)

    def sell_item(index):
        barrier.wait()
        return owner.adjust_quantity(item, -1, idempotency_key=f"key-{index}")["quantity"]

    with ThreadPoolExecutor(50) as pool:
        quantities = sorted(pool.map(sell_item, range(50)))

    assert quantities == list(range(10, 60))
    assert [int(event["newValue"]) for event in owner.list_events(item)] == list(range(10, 61))


def test_write_to_a_locked_store_gets_503_and_can_be_retried(owner, session_factory):
    item = owner.create_item(quantity=5)

    with lock_store(session_factory, owner.store_id):
        response = owner.post_adjustment(item, -1, "key-1")

    assert get_error(response) == (503, "unavailable")
    assert owner.post_adjustment(item, -1, "key-1").json()["quantity"] == 4


def test_locked_store_blocks_neither_reads_nor_other_stores(owner, other_owner, session_factory):
    with lock_store(session_factory, owner.store_id):
        responses = [owner.get(f"{owner.store_path}/changes"), other_owner.post_item()]

    assert [response.status_code for response in responses] == [200, 201]
