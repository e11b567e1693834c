import pytest

from tests.store_client import get_error, get_invalid_fields, pick_rows, pick_values


def test_adjustments_from_two_phones_add_up(owner, staff):
    item = owner.create_item(quantity=5)

    owner.adjust_quantity(item, -1)
    staff.adjust_quantity(item, -1)

    assert owner.get_item(item)["quantity"] == 3


def test_second_sale_of_the_last_piece_is_refused(owner, staff):
    item = owner.create_item()
    owner.adjust_quantity(item, -1)

    response = staff.post_adjustment(item, -1)

    assert get_error(response) == (409, "quantity_out_of_range")
    assert owner.get_item(item)["quantity"] == 0


def test_sale_of_the_last_piece_logs_quantity_and_status(owner):
    item = owner.create_item()

    owner.adjust_quantity(item, -1, reason="Invoice 7")

    assert pick_rows(owner.list_events(item)[:2], "type", "oldValue", "newValue", "reason") == [
        ("status", "in_stock", "sold", "Invoice 7"),
        ("qty", "1", "0", "Invoice 7"),
    ]


def test_raising_a_sold_item_puts_it_in_stock(owner):
    item = owner.create_item(quantity=0)

    owner.adjust_quantity(item, 1, reason="Returned")

    assert pick_values(owner.get_item(item), "quantity", "status") == (1, "in_stock")


@pytest.mark.parametrize("reason", [None, "", "  "])
def test_adjustment_requires_a_reason(owner, reason):
    response = owner.post_adjustment(owner.create_item(), 1, reason=reason)

    assert get_invalid_fields(response) == (422, ["reason"])


def test_history_has_the_time_of_an_offline_adjustment(owner):
    item = owner.create_item()

    owner.adjust_quantity(item, 1, occurredAt="2025-03-01T12:00:00+02:00")

    assert owner.list_events(item)[0]["at"] == "2025-03-01T10:00:00Z"


def test_future_occurred_at_is_capped_at_the_server_time(owner):
    item = owner.create_item()

    owner.adjust_quantity(item, 1, occurredAt="9999-12-31T23:59:59-12:00")

    assert owner.list_events(item)[0]["at"] <= owner.pull_changes()["serverTime"]
