"""The database refuses invalid rows even if they bypass the services."""

import pytest
from sqlalchemy import case, update
from sqlalchemy.exc import IntegrityError

from vitrine.items.models import ItemRow


def update_item_row(session_factory, item, values):
    with session_factory.begin() as session:
        session.execute(update(ItemRow).filter_by(id=item["id"]).values(values))


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [
        ({"barcode_id": "B1"}, "pk_item_tags"),
        ({"barcode_id": "R1"}, "pk_item_tags"),
        ({"rfid_tag_id": "B1"}, "pk_item_tags"),
        ({"barcode_id": ""}, "ck_item_tags_tag_length"),
        ({"barcode_id": "A" * 129}, "ck_item_tags_tag_length"),
        ({"barcode_id": None}, "ck_items_has_tag"),
        ({"product_code": "rg-1"}, "uq_items_product_code"),
        ({"product_no": "n-1"}, "uq_items_product_no"),
        ({"product_code": ""}, "ck_items_product_code_length"),
        ({"product_no": "A" * 31}, "ck_items_product_no_length"),
        ({"karat": 25}, "ck_items_karat_range"),
        ({"gross_weight_g": 10_001}, "ck_items_gross_weight_range"),
        ({"net_weight_g": -1}, "ck_items_net_weight_range"),
        ({"gross_weight_g": 1, "net_weight_g": 2}, "ck_items_net_within_gross"),
        ({"price": -1}, "ck_items_price_range"),
        ({"quantity": -1}, "ck_items_quantity_range"),
        ({"quantity": 10_000}, "ck_items_quantity_range"),
        ({"status": "lost"}, "ck_items_status"),
    ],
)
def test_database_refuses_an_invalid_item(owner, session_factory, values, constraint_name):
    owner.create_item(productCode="RG-1", productNo="N-1", rfidTagId="R1", barcodeId="B1")
    item = owner.create_item()

    with pytest.raises(IntegrityError, match=constraint_name):
        update_item_row(session_factory, item, values)


def test_database_refuses_a_location_of_another_store(owner, other_owner, session_factory):
    item = owner.create_item()

    with pytest.raises(IntegrityError, match="fk_items_locations"):
        update_item_row(session_factory, item, {"location_id": other_owner.location_id})


def test_one_statement_can_swap_the_tags_of_two_items(owner, session_factory):
    owner.create_item(barcodeId="B1")
    second_item = owner.create_item(barcodeId="B2")
    swapped_tag = case({"B1": "B2", "B2": "B1"}, value=ItemRow.barcode_id)

    with session_factory.begin() as session:
        statement = update(ItemRow).filter_by(store_id=owner.store_id)
        session.execute(statement.values(barcode_id=swapped_tag))

    assert owner.post_item(barcodeId="B1").json()["itemId"] == second_item["id"]
