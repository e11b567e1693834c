import pytest

from tests.store_client import (
    get_error,
    get_invalid_fields,
    get_json,
    get_timestamp,
    pick_rows,
    pick_values,
)


def test_update_item_writes_one_history_entry_per_changed_field(owner):
    item = owner.create_item(name="Ring", colour="Rose")

    owner.update_item(item, name="Band", colour="Rose", grossWeightG=13.75)

    assert pick_rows(owner.list_events(item)[:-1], "type", "field", "oldValue", "newValue") == [
        ("edit", "grossWeightG", "", "13.750"),
        ("edit", "name", "Ring", "Band"),
    ]


def test_update_without_a_difference_changes_nothing(owner):
    item = owner.create_item(name="Ring", grossWeightG=3.4)

    assert owner.update_item(item, name="Ring", grossWeightG=3.4) == item


def test_move_history_has_the_location_names(owner):
    item = owner.create_item()

    owner.update_item(item, locationId=owner.create_location("Safe")["id"])

    event = owner.list_events(item)[0]
    assert pick_values(event, "type", "oldValue", "newValue") == ("move", "Showcase A", "Safe")


@pytest.mark.parametrize("status", ["missing", "archived"])
def test_item_that_turns_up_is_set_in_stock_with_history(owner, staff, status):
    item = owner.create_item(status=status)

    staff.update_item(item, status="in_stock")

    event = owner.list_events(item)[0]
    assert pick_values(event, "type", "oldValue", "newValue") == ("status", status, "in_stock")


def test_switching_from_gold_clears_the_karat(owner):
    item = owner.create_item(metalType="Gold", karat=22)

    assert owner.update_item(item, metalType="Gold plated")["karat"] is None


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"metalType": "White gold"}, "karat"),
        ({"barcodeId": None}, "barcodeId"),
        ({"grossWeightG": 4}, "netWeightG"),
        ({"locationId": "00000000-0000-4000-8000-000000000000"}, "locationId"),
        ({"name": None}, "changes.name"),
        ({"quantity": 2}, "changes.quantity"),
    ],
)
def test_invalid_update_names_the_field_and_changes_nothing(owner, changes, expected_field):
    item = owner.create_item(metalType="Silver", karat=None, netWeightG=5)

    response = owner.patch_item(item, changes)

    assert get_invalid_fields(response) == (422, [expected_field])
    assert owner.get_item(item) == item


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [({"rfidTagId": "b1"}, "duplicate_tag"), ({"productCode": "rg-1"}, "duplicate_value")],
)
def test_update_refuses_an_identifier_of_another_item(owner, changes, expected_code):
    owner.create_item(barcodeId="B1", productCode="RG-1")

    response = owner.patch_item(owner.create_item(), changes)

    assert get_error(response) == (409, expected_code)


def test_retagging_frees_the_old_tag(owner):
    owner.update_item(owner.create_item(barcodeId="B1"), barcodeId="B2")

    assert owner.post_item(barcodeId="B1").status_code == 201


def test_tag_that_moves_to_the_other_field_stays_reserved(owner):
    owner.update_item(owner.create_item(barcodeId="T1"), barcodeId=None, rfidTagId="T1")

    assert get_error(owner.post_item(barcodeId="T1")) == (409, "duplicate_tag")


def test_item_stays_editable_after_its_pick_list_value_is_removed(owner):
    item = owner.create_item(metalType="Steel", karat=None)
    get_json(owner.patch(f"{owner.store_path}/pick-lists/metal", json={"values": ["Gold"]}))

    edited_item = owner.update_item(item, name="Watch")

    assert pick_values(edited_item, "name", "metalType") == ("Watch", "Steel")


def test_edits_of_different_fields_both_stand(owner, staff):
    item = owner.create_item(name="Ring", notes="")

    owner.patch_item(item, {"name": "Band"}, baseValues={"name": "Ring"})
    staff.patch_item(item, {"notes": "Engraved"}, baseValues={"notes": ""})

    assert pick_values(owner.get_item(item), "name", "notes") == ("Band", "Engraved")
    assert not any(event["isConflict"] for event in owner.list_events(item))


def test_last_edit_to_arrive_stands_and_is_marked_as_a_conflict(owner, staff):
    item = owner.create_item(name="Ring")
    owner.patch_item(item, {"name": "Band"}, baseValues={"name": "Ring"})

    staff.patch_item(
        item, {"name": "Hoop"}, baseValues={"name": "Ring"}, occurredAt=get_timestamp(hours=-1)
    )

    assert owner.get_item(item)["name"] == "Hoop"
    assert pick_rows(owner.list_events(item)[:2], "oldValue", "newValue", "isConflict") == [
        ("Band", "Hoop", True),
        ("Ring", "Band", False),
    ]
