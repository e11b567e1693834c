from tests.store_client import get_error, pick_rows


def test_deleted_item_is_not_found(owner):
    item = owner.create_item()

    owner.delete_item(item)

    assert get_error(owner.get(owner.get_item_path(item))) == (404, "not_found")


def test_history_of_a_deleted_item_says_who_deleted_it(owner, staff):
    item = staff.create_item(productCode="RG-1")

    owner.delete_item(item)

    assert pick_rows(owner.list_events(item), "type", "productCode", "userEmail") == [
        ("delete", "RG-1", owner.email),
        ("create", "RG-1", staff.email),
    ]


def test_deleting_an_item_frees_its_tags_and_codes(owner):
    identifiers = {"productCode": "RG-1", "productNo": "1", "rfidTagId": "R1", "barcodeId": "B1"}
    owner.delete_item(owner.create_item(**identifiers))

    assert owner.post_item(**identifiers).status_code == 201


def test_id_of_a_deleted_item_is_not_reused(owner):
    item = owner.create_item()
    owner.delete_item(item)

    assert get_error(owner.post_item(id=item["id"])) == (409, "duplicate_id")


def test_queued_edit_of_a_deleted_item_is_refused(owner, staff):
    item = owner.create_item()
    owner.delete_item(item)

    assert get_error(staff.patch_item(item, {"name": "Band"})) == (404, "not_found")


def test_staff_cannot_delete_an_item(staff):
    item = staff.create_item()

    response = staff.delete(staff.get_item_path(item))

    assert get_error(response) == (403, "owner_only")
    assert staff.get_item(item) == item
