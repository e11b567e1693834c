import pytest

from tests.store_client import get_timestamp, pick_rows, pick_values


def test_preview_describes_a_missing_item(owner):
    item = owner.create_item(productCode="RG-1", name="Ring", category="Ring", colour="Rose")
    audit = owner.close_audit(owner.start_audit())

    [correction] = owner.list_corrections(audit)

    stock = {"quantity": 1, "locationId": owner.location_id, "locationName": "Showcase A"}
    assert correction == {
        "itemId": item["id"],
        "kind": "missing",
        "mode": "automatic",
        "skipReason": None,
        "productCode": "RG-1",
        "name": "Ring",
        "category": "Ring",
        "metalType": "Gold",
        "colour": "Rose",
        "photoUrl": None,
        "expectedQty": 1,
        "countedQty": 0,
        "current": {"status": "in_stock", **stock},
        "proposed": {"status": "missing", **stock},
        "quantityChanges": [],
    }


@pytest.mark.parametrize(
    ("operations", "expected_quantity"), [([], 5), (["rename"], 5), (["sell_one"], 4)]
)
def test_uncounted_item_becomes_missing(owner, change_stock, operations, expected_quantity):
    item = owner.create_item(quantity=5)
    audit = owner.start_audit()
    change_stock(item, operations)

    owner.apply_corrections(owner.close_audit(audit))

    assert pick_values(owner.get_item(item), "status", "quantity") == ("missing", expected_quantity)


@pytest.mark.parametrize(
    ("operations", "expected_reason"),
    [
        (["sell_one"], "sold"),
        (["archive"], "archived"),
        (["mark_missing"], "marked_missing"),
        (["sell_one", "receive_one"], "back_in_stock"),
        (["move_to_window"], "moved"),
        (["move_to_window", "move_back"], "moved"),
        (["delete"], "deleted"),
    ],
)
def test_missing_item_with_a_newer_change_is_skipped(
    owner, change_stock, operations, expected_reason
):
    item = owner.create_item()
    audit = owner.close_audit(owner.start_audit())
    change_stock(item, operations)
    events = owner.list_events(item)

    corrections = owner.list_corrections(audit)
    owner.apply_corrections(audit)

    assert pick_rows(corrections, "mode", "skipReason") == [("skipped", expected_reason)]
    assert owner.list_events(item) == events


def test_changes_from_before_the_start_are_ignored(owner, change_stock):
    change_stock(owner.create_item(), ["sell_one", "receive_one", "move_to_window"])

    audit = owner.close_audit(owner.start_audit())

    assert owner.list_corrections(audit)[0]["mode"] == "automatic"


def test_missing_lot_that_received_pieces_needs_a_quantity(owner, change_stock):
    item = owner.create_item(quantity=5)
    audit = owner.close_audit(owner.start_audit())

    change_stock(item, ["receive_one"])

    assert owner.list_corrections(audit)[0]["mode"] == "needs_quantity"


def test_line_with_a_late_scan_is_skipped(owner, staff):
    owner.create_item(barcodeId="B1")
    audit = owner.close_audit(owner.start_audit())

    staff.scan_tags(audit, "B1")

    assert owner.list_corrections(audit)[0]["skipReason"] == "late_scan"


@pytest.mark.parametrize(("later_tags", "expected_reason"), [(["B1"], "counted_later"), ([], None)])
def test_item_is_skipped_if_a_later_audit_counted_it(owner, later_tags, expected_reason):
    owner.create_item(barcodeId="B1")
    audit = owner.close_audit(owner.start_audit())

    owner.scan_tags(owner.start_audit(), *later_tags)

    assert owner.list_corrections(audit)[0]["skipReason"] == expected_reason


def test_offline_sale_of_a_piece_that_became_missing_is_accepted(owner, staff):
    item = owner.create_item()
    sold_at = get_timestamp()
    owner.apply_corrections(owner.close_audit(owner.start_audit()))

    sold_item = staff.adjust_quantity(item, -1, occurredAt=sold_at)

    assert pick_values(sold_item, "status", "quantity") == ("sold", 0)
