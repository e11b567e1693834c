from io import BytesIO

import pytest
from PIL import Image

from tests.photos.images import create_item_with_photo, encode_image, list_photo_files, post_photo
from tests.store_client import get_invalid_fields, get_json


def list_photo_events(user, item):
    events = [event for event in user.list_events(item) if event["field"] == "photo"]
    return [(event["type"], event["oldValue"], event["newValue"]) for event in events]


@pytest.mark.parametrize(
    ("query", "expected_dimensions"), [("", (800, 600)), ("&size=thumbnail", (640, 480))]
)
def test_photo_url_serves_the_photo_to_a_member(owner, staff, query, expected_dimensions):
    item = create_item_with_photo(owner, encode_image(Image.new("RGB", (800, 600)), "PNG"))

    response = staff.get(item["photoUrl"] + query)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert Image.open(BytesIO(response.content)).size == expected_dimensions


def test_upload_puts_the_item_in_the_change_feed(owner):
    item = owner.create_item()
    cursor = owner.pull_changes()["nextCursor"]

    photo_url = get_json(post_photo(owner, item))["photoUrl"]

    assert [item["photoUrl"] for item in owner.pull_changes(cursor=cursor)["items"]] == [photo_url]


def test_history_records_addition_replacement_and_removal(owner):
    item = create_item_with_photo(owner)
    post_photo(owner, item)
    owner.delete(f"/items/{item['id']}/photo")

    assert list_photo_events(owner, item) == [
        ("edit", "photo", ""),
        ("edit", "photo", "photo"),
        ("edit", "", "photo"),
    ]


def test_repeated_upload_is_applied_once(owner):
    item, headers = owner.create_item(), {"Idempotency-Key": "key-1"}
    first_response = post_photo(owner, item, headers=headers)

    second_response = post_photo(owner, item, headers=headers)

    assert first_response.json() == second_response.json() == owner.get_item(item)


def test_url_of_a_replaced_photo_is_not_found(owner):
    item = create_item_with_photo(owner)
    post_photo(owner, item)

    assert owner.get(item["photoUrl"]).status_code == 404


def test_deleted_photo_is_no_longer_served(owner):
    item = create_item_with_photo(owner)

    result = get_json(owner.delete(f"/items/{item['id']}/photo"))

    assert (result["photoUrl"], owner.get(item["photoUrl"]).status_code) == (None, 404)


def test_deleting_an_absent_photo_writes_no_history(owner):
    item = owner.create_item()

    response = owner.delete(f"/items/{item['id']}/photo")

    assert (response.status_code, list_photo_events(owner, item)) == (200, [])


def test_unreadable_upload_keeps_the_current_photo(owner):
    item = create_item_with_photo(owner)

    response = post_photo(owner, item, b"not an image")

    assert get_invalid_fields(response) == (422, ["file"])
    assert owner.get(item["photoUrl"]).status_code == 200


def test_photo_whose_file_is_missing_is_not_found(owner, settings):
    item = create_item_with_photo(owner)
    for path in list_photo_files(settings, owner):
        path.unlink()

    assert owner.get(item["photoUrl"]).status_code == 404
