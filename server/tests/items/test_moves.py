from tests.bulk_items import create_items, record_statements
from tests.store_client import get_invalid_fields, pick_rows


def post_move(user, items, location_id):
    body = {"itemIds": [item["id"] for item in items], "locationId": location_id}
    return user.post(f"{user.store_path}/item-moves", json=body)


def test_500_items_move_in_one_request_with_one_history_entry_each(owner, staff):
    items = create_items(owner, 500)

    response = post_move(staff, items, owner.create_location("Safe")["id"])

    events = owner.list_records("events")
    moves = [event for event in events if event["type"] == "move"]
    assert response.json() == {"movedCount": 500}
    assert sorted(pick_rows(moves, "itemId", "newValue")) == sorted(
        (item["id"], "Safe") for item in items
    )


def test_statement_count_of_a_move_does_not_depend_on_the_item_count(owner, session_factory):
    items = create_items(owner, 50)
    safe = owner.create_location("Safe")
    owner.start_audit()

    with record_statements(session_factory) as single_statements:
        post_move(owner, items[:1], safe["id"])
    with record_statements(session_factory) as bulk_statements:
        post_move(owner, items[1:], safe["id"])

    assert len(bulk_statements) == len(single_statements)


def test_move_ignores_repeated_deleted_and_already_moved_items(owner):
    safe = owner.create_location("Safe")
    item, deleted_item = create_items(owner, 2)
    owner.delete_item(deleted_item)
    safe_item = owner.create_item(locationId=safe["id"])

    response = post_move(owner, [item, item, deleted_item, safe_item], safe["id"])

    assert response.json() == {"movedCount": 1}
    assert owner.get_item(item)["locationId"] == safe["id"]


def test_move_ignores_an_item_of_another_store(owner, other_owner):
    item = other_owner.create_item()

    response = post_move(owner, [item], owner.location_id)

    assert response.json() == {"movedCount": 0}
    assert other_owner.get_item(item) == item


def test_move_refuses_a_location_of_another_store(owner, other_owner):
    response = post_move(owner, [owner.create_item()], other_owner.location_id)

    assert get_invalid_fields(response) == (422, ["locationId"])
