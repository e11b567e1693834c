import pytest


def patch_pick_list(user, kind, values):
    return user.patch(f"{user.store_path}/pick-lists/{kind}", json={"values": values})


def get_pick_lists(user):
    pick_lists = user.list_records("pick-lists")
    return {pick_list["kind"]: pick_list["values"] for pick_list in pick_lists}


def test_new_store_has_the_default_pick_lists(owner):
    assert get_pick_lists(owner) == {
        "metal": ["Gold", "Silver", "Platinum", "Palladium", "Steel", "Other"],
        "karat": ["9", "10", "14", "18", "21", "22", "24"],
        "colour": ["Yellow", "White", "Rose", "Two-tone"],
    }


@pytest.mark.parametrize(
    ("kind", "values", "expected_values"),
    [
        ("metal", [" Titanium ", "Gold"], ["Titanium", "Gold"]),
        ("karat", ["18", "8", "24"], ["8", "18", "24"]),
        ("colour", [], []),
    ],
)
def test_update_replaces_the_pick_list(owner, kind, values, expected_values):
    patch_pick_list(owner, kind, values)

    assert get_pick_lists(owner)[kind] == expected_values


@pytest.mark.parametrize(
    ("kind", "values", "expected_message"),
    [
        ("metal", ["Silver"], "Gold can't be removed"),
        ("colour", ["Rose", "rose"], "This is already in the list"),
        ("karat", ["25"], "A karat is a whole number from 1 to 24"),
        ("karat", ["18K"], "A karat is a whole number from 1 to 24"),
    ],
)
def test_update_refuses_invalid_values(owner, kind, values, expected_message):
    response = patch_pick_list(owner, kind, values)

    assert (response.status_code, response.json()["fields"]) == (422, {"values": expected_message})


def test_item_keeps_a_value_that_was_removed_from_the_pick_list(owner):
    item = owner.create_item(colour="Rose")
    patch_pick_list(owner, "colour", ["Yellow"])

    assert owner.update_item(item, name="Renamed")["colour"] == "Rose"
