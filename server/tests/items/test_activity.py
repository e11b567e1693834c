from tests.store_client import get_error, pick_rows


def test_activity_lists_the_changes_of_the_store_newest_first(owner, staff, other_owner):
    ring = owner.create_item(name="Ring")
    staff.adjust_quantity(staff.create_item(name="Chain"), 1)
    owner.delete_item(ring)
    other_owner.create_item()

    events = owner.list_records("events")

    assert pick_rows(events, "type", "itemName", "userEmail") == [
        ("delete", "Ring", owner.email),
        ("qty", "Chain", staff.email),
        ("create", "Chain", staff.email),
        ("create", "Ring", owner.email),
    ]


def test_staff_cannot_read_the_activity(staff):
    assert get_error(staff.get(f"{staff.store_path}/events")) == (403, "owner_only")


def test_history_of_an_item_of_another_store_is_not_found(owner, other_owner):
    item = other_owner.create_item()

    assert get_error(owner.get(f"{owner.get_item_path(item)}/events")) == (404, "not_found")
