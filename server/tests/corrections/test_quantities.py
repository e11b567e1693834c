import pytest

from tests.store_client import get_error, get_timestamp, pick_values


@pytest.fixture
def lot(owner):
    return owner.create_item(quantity=10)


def run_audit(owner, item, counted_quantity):
    audit = owner.start_audit()
    owner.count_item(audit, item, counted_quantity)
    return owner.close_audit(audit)


@pytest.mark.parametrize("operations", [[], ["rename"], ["move_to_window"]])
def test_short_lot_gets_the_counted_quantity(owner, lot, change_stock, operations):
    audit = run_audit(owner, lot, 8)
    change_stock(lot, operations)

    owner.apply_corrections(audit)

    assert pick_values(owner.get_item(lot), "quantity", "status") == (8, "in_stock")


@pytest.mark.parametrize("counted_quantity", [8, 12])
@pytest.mark.parametrize(("deltas", "expected_quantity"), [([-3], 7), ([-3, 3], 10), ([-10], 0)])
def test_adjusted_lot_needs_a_quantity_and_is_unchanged_by_default(
    owner, lot, counted_quantity, deltas, expected_quantity
):
    audit = run_audit(owner, lot, counted_quantity)
    for delta in deltas:
        owner.adjust_quantity(lot, delta)

    [correction] = owner.list_corrections(audit)
    owner.apply_corrections(audit)

    assert correction["mode"] == "needs_quantity"
    assert [change["delta"] for change in correction["quantityChanges"]] == deltas
    assert owner.get_item(lot)["quantity"] == expected_quantity


def test_sale_from_before_the_start_that_arrives_after_it_needs_a_quantity(owner, lot):
    sold_at = get_timestamp()
    audit = run_audit(owner, lot, 8)

    owner.adjust_quantity(lot, -1, occurredAt=sold_at)

    assert owner.list_corrections(audit)[0]["mode"] == "needs_quantity"


@pytest.mark.parametrize(
    ("delta", "quantity", "expected_status"),
    [(-3, 5, "in_stock"), (-8, 0, "missing"), (-10, 0, "sold"), (-10, 1, "in_stock")],
)
def test_adjusted_lot_gets_the_entered_quantity(owner, lot, delta, quantity, expected_status):
    audit = run_audit(owner, lot, 8)
    owner.adjust_quantity(lot, delta)

    owner.apply_corrections(audit, {"itemId": lot["id"], "kind": "short", "quantity": quantity})

    assert pick_values(owner.get_item(lot), "quantity", "status") == (quantity, expected_status)


def test_entered_quantity_is_refused_after_a_sale_that_the_owner_has_not_seen(owner, lot):
    audit = run_audit(owner, lot, 8)
    owner.adjust_quantity(lot, -3)
    selection = {"itemId": lot["id"], "kind": "short", "quantity": 5, "baseQuantity": 7}
    owner.adjust_quantity(lot, -1)

    assert get_error(owner.post_corrections(audit, selection)) == (409, "stale_preview")


@pytest.mark.parametrize(
    ("operations", "expected_reason"),
    [
        (["mark_sold"], "sold"),
        (["mark_missing"], "marked_missing"),
        (["sell_one", "archive"], "archived"),
    ],
)
def test_short_lot_that_left_the_stock_is_skipped(
    owner, lot, change_stock, operations, expected_reason
):
    audit = run_audit(owner, lot, 8)

    change_stock(lot, operations)

    assert owner.list_corrections(audit)[0]["skipReason"] == expected_reason


@pytest.mark.parametrize(("kinds", "expected_quantity"), [([], 10), (["over"], 12)])
def test_lot_that_is_over_changes_only_if_selected(owner, lot, kinds, expected_quantity):
    audit = run_audit(owner, lot, 12)

    owner.apply_corrections(audit, *({"itemId": lot["id"], "kind": kind} for kind in kinds))

    assert owner.get_item(lot)["quantity"] == expected_quantity


def test_offline_sale_from_before_an_applied_count_is_refused(owner, staff, lot):
    sold_at = get_timestamp()
    owner.apply_corrections(run_audit(owner, lot, 9))

    response = staff.post_adjustment(lot, -1, occurredAt=sold_at)

    assert get_error(response) == (409, "superseded_by_audit")
    assert owner.get_item(lot)["quantity"] == 9


def test_offline_sale_between_the_count_and_apply_is_accepted(owner, staff, lot):
    audit = run_audit(owner, lot, 9)
    sold_at = get_timestamp()
    owner.apply_corrections(audit)

    assert staff.adjust_quantity(lot, -1, occurredAt=sold_at)["quantity"] == 8


def test_offline_sale_from_before_an_entered_quantity_is_refused(owner, staff, lot):
    audit = run_audit(owner, lot, 8)
    owner.adjust_quantity(lot, -3)
    sold_at = get_timestamp()
    owner.apply_corrections(audit, {"itemId": lot["id"], "kind": "short", "quantity": 4})

    response = staff.post_adjustment(lot, -1, occurredAt=sold_at)

    assert get_error(response) == (409, "superseded_by_audit")
