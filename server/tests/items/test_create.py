from uuid import uuid4

import pytest

from tests.store_client import get_error, get_invalid_fields, pick_rows, pick_values


def test_create_item_defaults_to_one_piece_in_stock(staff):
    item = staff.create_item()

    assert pick_values(item, "quantity", "status", "createdBy") == (1, "in_stock", staff.user_id)


def test_create_item_with_quantity_0_is_sold(owner):
    assert owner.create_item(quantity=0)["status"] == "sold"


def test_create_item_writes_a_history_entry(staff):
    item = staff.create_item(quantity=3)

    events = staff.list_events(item)

    assert pick_rows(events, "type", "newValue", "userEmail") == [("create", "3", staff.email)]


def test_create_item_writes_its_reason_to_the_history(staff):
    item = staff.create_item(reason="Tag reused from RG-1")

    events = staff.list_events(item)

    assert pick_rows(events, "type", "reason") == [("create", "Tag reused from RG-1")]


@pytest.mark.parametrize(
    ("text", "expected_tag"),
    [(" r100 ", "R100"), ("\x00r100\u00a0\r", "R100"), ("]C1B100", "B100"), (" ", None)],
)
def test_create_item_normalizes_the_tag(owner, text, expected_tag):
    assert owner.create_item(rfidTagId=text)["rfidTagId"] == expected_tag


def test_create_item_keeps_decimals_exact(owner):
    item = owner.create_item(grossWeightG=13.75, netWeightG=1.005, price=99999999998.999)

    assert pick_values(item, "grossWeightG", "netWeightG", "price") == (
        13.75,
        1.005,
        99999999998.999,
    )


@pytest.mark.parametrize(
    ("first_fields", "second_fields"),
    [
        ({"barcodeId": "B100"}, {"barcodeId": " b100"}),
        ({"rfidTagId": "R100"}, {"barcodeId": "R100"}),
        ({"barcodeId": "B100"}, {"rfidTagId": "B100"}),
        ({"barcodeId": "050000463916"}, {"barcodeId": "0050000463916"}),
    ],
)
def test_duplicate_tag_names_the_item_that_has_it(owner, first_fields, second_fields):
    item = owner.create_item(productCode="RG-1", **first_fields)

    response = owner.post_item(**second_fields)

    assert response.status_code == 409
    assert response.json() == {
        "code": "duplicate_tag",
        "message": "Tag already on item RG-1",
        "fields": dict.fromkeys(second_fields, "Tag already on item RG-1"),
        "itemId": item["id"],
    }


def test_tags_that_differ_in_leading_zeros_are_distinct(owner):
    owner.create_item(barcodeId="003001")

    assert owner.post_item(barcodeId="3001").status_code == 201


def test_item_can_have_one_tag_in_both_fields(owner):
    assert owner.post_item(rfidTagId="T1", barcodeId="T1").status_code == 201


@pytest.mark.parametrize("field", ["productCode", "productNo"])
@pytest.mark.parametrize("code", ["rg-1", "кл-1"])
def test_codes_that_differ_in_case_are_duplicates(owner, field, code):
    owner.create_item(**{field: code})

    response = owner.post_item(**{field: code.upper()})

    assert get_error(response) == (409, "duplicate_value")
    assert list(response.json()["fields"]) == [field]


def test_two_stores_can_use_the_same_identifiers(owner, other_owner):
    identifiers = {"id": str(uuid4()), "productCode": "RG-1", "productNo": "1", "barcodeId": "B1"}
    other_owner.create_item(**identifiers)

    assert owner.post_item(**identifiers).status_code == 201


def test_create_item_refuses_an_existing_id(owner):
    item = owner.create_item()

    assert get_error(owner.post_item(id=item["id"])) == (409, "duplicate_id")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("barcodeId", None),
        ("karat", None),
        ("name", "Ring\x00"),
        ("grossWeightG", "NaN"),
        ("quantity", True),
        ("status", "lost"),
    ],
)
def test_invalid_item_response_names_the_field(owner, field, value):
    response = owner.post_item(**{field: value})

    assert get_invalid_fields(response) == (422, [field])


def test_create_item_refuses_a_location_of_another_store(owner, other_owner):
    response = owner.post_item(locationId=other_owner.location_id)

    assert get_invalid_fields(response) == (422, ["locationId"])
