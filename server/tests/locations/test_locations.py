from uuid import UUID, uuid4, uuid5

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.store_client import get_error, get_invalid_fields, get_json
from vitrine.locations.models import LocationRow


def post_location(user, **body):
    return user.post(f"{user.store_path}/locations", json=body)


def rename_location(user, location_id, name):
    return user.patch(f"{user.store_path}/locations/{location_id}", json={"name": name})


def delete_location(user, location_id):
    return user.delete(f"{user.store_path}/locations/{location_id}")


def list_location_names(user):
    locations = user.list_records("locations")
    return [location["name"] for location in locations]


def test_locations_that_staff_add_are_listed_in_creation_order(staff):
    staff.create_location(" Window ")
    staff.create_location("Drawer")

    assert list_location_names(staff) == ["Showcase A", "Window", "Drawer"]


def test_two_phones_that_add_one_name_get_one_location(owner, staff):
    location_id = str(uuid5(UUID(owner.store_id), "tray 1"))
    location = get_json(post_location(owner, id=location_id, name="Tray 1"))

    response = post_location(staff, id=location_id, name="tray 1")

    assert get_json(response) == location
    assert list_location_names(owner) == ["Showcase A", "Tray 1"]


def test_first_name_of_a_renamed_location_can_be_used_again(owner):
    rename_location(owner, owner.location_id, "Window")

    owner.create_location("Showcase A")

    assert list_location_names(owner) == ["Window", "Showcase A"]


@pytest.mark.parametrize("name", ["tray 1", "étagère"])
def test_names_that_differ_in_case_are_duplicates(owner, name):
    owner.create_location(name)

    response = post_location(owner, id=str(uuid4()), name=name.upper())

    assert get_error(response) == (409, "duplicate_value")


@pytest.mark.parametrize("name", ["", "  ", "A" * 41])
def test_name_has_1_to_40_characters(owner, name):
    response = post_location(owner, name=name)

    assert get_invalid_fields(response) == (422, ["name"])


def test_rename_refuses_the_name_of_another_location(owner):
    owner.create_location("Safe")

    assert get_error(rename_location(owner, owner.location_id, "SAFE")) == (409, "duplicate_value")


def test_rename_can_change_only_the_case(owner):
    rename_location(owner, owner.location_id, "SHOWCASE A")

    assert list_location_names(owner) == ["SHOWCASE A"]


def test_delete_removes_an_empty_location(owner):
    delete_location(owner, owner.location_id)

    assert list_location_names(owner) == []


@pytest.mark.parametrize("status", ["in_stock", "sold"])
def test_delete_is_refused_while_an_item_is_assigned(owner, status):
    owner.create_item(status=status)

    assert get_error(delete_location(owner, owner.location_id)) == (409, "location_in_use")


def test_staff_cannot_rename_a_location(staff):
    assert get_error(rename_location(staff, staff.location_id, "Safe")) == (403, "owner_only")


def test_staff_cannot_delete_a_location(staff):
    assert get_error(delete_location(staff, staff.location_id)) == (403, "owner_only")


def test_database_refuses_a_duplicate_name(owner, session_factory):
    safe = owner.create_location("Safe")
    statement = update(LocationRow).filter_by(id=safe["id"]).values(name="showcase a")

    with session_factory() as session, pytest.raises(IntegrityError, match="uq_locations_name"):
        session.execute(statement)
