from uuid import UUID

import pytest

from vitrine.locations.service import derive_location_id


@pytest.fixture
def change_stock(owner):
    """Return a function that applies the named operations to an item, in order."""

    def move_item(item, location_name):
        location_id = str(derive_location_id(UUID(owner.store_id), location_name))
        owner.post(f"{owner.store_path}/locations", json={"id": location_id, "name": location_name})
        owner.update_item(item, locationId=location_id)

    operations = {
        "sell_one": lambda item: owner.adjust_quantity(item, -1),
        "receive_one": lambda item: owner.adjust_quantity(item, 1, reason="Received"),
        "archive": lambda item: owner.update_item(item, status="archived"),
        "mark_missing": lambda item: owner.update_item(item, status="missing"),
        "mark_sold": lambda item: owner.update_item(item, status="sold"),
        "move_to_window": lambda item: move_item(item, "Window"),
        "move_to_safe": lambda item: move_item(item, "Safe"),
        "move_back": lambda item: move_item(item, "Showcase A"),
        "rename": lambda item: owner.update_item(item, name="Renamed"),
        "delete": owner.delete_item,
    }

    def apply_operations(item, operation_names):
        for name in operation_names:
            operations[name](item)

    return apply_operations
