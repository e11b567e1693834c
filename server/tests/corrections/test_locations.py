"""Unexpected and misplaced items. Each is recorded in Showcase A and scanned in the safe."""

import pytest

from tests.store_client import get_invalid_fields, get_timestamp, pick_values

parametrize_kind = pytest.mark.parametrize("kind", ["unexpected", "misplaced"])


@pytest.fixture
def safe_id(owner):
    return owner.create_location("Safe")["id"]


@pytest.fixture
def item(owner):
    return owner.create_item(barcodeId="B1")


@pytest.fixture
def audit(owner, item, safe_id, kind):
    """An open audit in which a scan of `item` in the safe gives a correction of `kind`."""
    return owner.start_audit(scopeLocationIds=[safe_id] if kind == "unexpected" else [])


def scan_and_close(owner, audit, **scan_fields):
    owner.record_entries(audit, {"tag": "B1", **scan_fields})
    return owner.close_audit(audit)


@parametrize_kind
def test_item_stays_at_its_location_by_default(owner, item, audit, safe_id, kind):
    scan_and_close(owner, audit, locationId=safe_id)

    [correction] = owner.list_corrections(audit)
    owner.apply_corrections(audit)

    assert pick_values(correction, "kind", "mode") == (kind, "optional")
    assert correction["proposed"]["locationName"] == "Safe"
    assert owner.get_item(item) == item


@parametrize_kind
def test_selected_item_moves_to_the_counted_location(owner, item, audit, safe_id, kind):
    scan_and_close(owner, audit, locationId=safe_id)

    owner.apply_corrections(audit, {"itemId": item["id"], "kind": kind})

    assert owner.get_item(item)["locationId"] == safe_id


@parametrize_kind
@pytest.mark.parametrize(
    ("operation", "expected_reason"),
    [
        ("sell_one", "sold"),
        ("move_to_window", "moved"),
        ("archive", "archived"),
        ("mark_missing", "marked_missing"),
        ("delete", "deleted"),
    ],
)
def test_item_that_changed_after_its_scan_is_skipped(
    owner, item, audit, safe_id, change_stock, operation, expected_reason
):
    scan_and_close(owner, audit, locationId=safe_id)

    change_stock(item, [operation])

    assert owner.list_corrections(audit)[0]["skipReason"] == expected_reason


@parametrize_kind
@pytest.mark.parametrize("operation", ["sell_one", "move_to_window"])
def test_offline_scan_that_arrives_after_a_newer_change_is_skipped(
    owner, item, audit, safe_id, change_stock, operation
):
    scanned_at = get_timestamp()
    change_stock(item, [operation])

    scan_and_close(owner, audit, locationId=safe_id, occurredAt=scanned_at)

    assert owner.list_corrections(audit)[0]["mode"] == "skipped"


@parametrize_kind
@pytest.mark.parametrize(
    ("operation", "expected_reason"),
    [("move_to_window", None), ("move_to_safe", "already_recorded")],
)
def test_item_that_moved_before_its_scan_is_compared_with_its_new_location(
    owner, item, audit, safe_id, change_stock, operation, expected_reason
):
    change_stock(item, [operation])

    scan_and_close(owner, audit, locationId=safe_id)

    assert owner.list_corrections(audit)[0]["skipReason"] == expected_reason


@parametrize_kind
def test_item_is_skipped_if_the_counted_location_is_deleted(owner, audit, safe_id):
    scan_and_close(owner, audit, locationId=safe_id)

    owner.delete(f"{owner.store_path}/locations/{safe_id}")

    assert owner.list_corrections(audit)[0]["skipReason"] == "location_deleted"


def test_unexpected_item_moves_to_the_chosen_location(owner, item, safe_id):
    window_id = owner.create_location("Window")["id"]
    audit = scan_and_close(owner, owner.start_audit(scopeLocationIds=[safe_id, window_id]))

    selection = {"itemId": item["id"], "kind": "unexpected", "locationId": window_id}
    owner.apply_corrections(audit, selection)

    assert owner.get_item(item)["locationId"] == window_id


def test_location_outside_the_scope_is_refused(owner, item, safe_id):
    window_id = owner.create_location("Window")["id"]
    audit = scan_and_close(owner, owner.start_audit(scopeLocationIds=[safe_id]))

    selection = {"itemId": item["id"], "kind": "unexpected", "locationId": window_id}
    response = owner.post_corrections(audit, selection)

    assert get_invalid_fields(response) == (422, ["locationId"])


@pytest.mark.parametrize(
    ("status", "quantity", "expected_stock"),
    [
        ("missing", 5, ("in_stock", 2)),
        ("sold", 0, ("in_stock", 2)),
        ("in_stock", 5, ("in_stock", 5)),
        ("archived", 5, ("archived", 5)),
    ],
)
def test_only_a_missing_or_sold_item_is_restocked_with_the_counted_quantity(
    owner, safe_id, status, quantity, expected_stock
):
    item = owner.create_item(barcodeId="B1", status=status, quantity=quantity)
    audit = owner.start_audit(scopeLocationIds=[safe_id])
    owner.scan_tags(audit, "B1")
    owner.count_item(audit, item, 2)

    owner.apply_corrections(owner.close_audit(audit), {"itemId": item["id"], "kind": "unexpected"})

    assert pick_values(owner.get_item(item), "status", "quantity") == expected_stock


@pytest.mark.parametrize(
    ("location_names", "expected_kinds"),
    [
        (["Safe", "Showcase A"], []),
        (["Showcase A", "Safe"], ["misplaced"]),
        (["Safe", None], ["misplaced"]),
    ],
)
def test_last_scan_with_a_location_decides_misplacement(
    owner, item, safe_id, location_names, expected_kinds
):
    location_ids = {"Safe": safe_id, "Showcase A": owner.location_id, None: None}
    audit = owner.start_audit()

    for name in location_names:
        owner.record_entries(audit, {"tag": "B1", "locationId": location_ids[name]})

    corrections = owner.list_corrections(owner.close_audit(audit))
    assert [correction["kind"] for correction in corrections] == expected_kinds


def test_short_and_misplaced_lot_gets_both_corrections(owner, safe_id):
    lot = owner.create_item(barcodeId="B1", quantity=3)
    audit = scan_and_close(owner, owner.start_audit(), locationId=safe_id)

    owner.apply_corrections(audit, {"itemId": lot["id"], "kind": "misplaced"})

    assert pick_values(owner.get_item(lot), "quantity", "locationId") == (1, safe_id)
