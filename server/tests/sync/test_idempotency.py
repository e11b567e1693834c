from uuid import uuid4

from tests.store_client import get_error


def test_repeated_key_gets_the_first_response_and_applies_once(owner):
    item = owner.create_item(quantity=5)
    first_response = owner.post_adjustment(item, -1, "key-1")

    second_response = owner.post_adjustment(item, -1, "key-1")

    assert second_response.json() == first_response.json()
    assert [event["newValue"] for event in owner.list_events(item)] == ["4", "5"]


def test_repeated_create_gets_the_first_status_code_and_body(owner):
    options = {"json": owner.build_item(price=9.5), "headers": {"Idempotency-Key": "key-1"}}
    first_response = owner.post(f"{owner.store_path}/items", **options)

    second_response = owner.post(f"{owner.store_path}/items", **options)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_repeated_delete_succeeds(owner):
    path = owner.get_item_path(owner.create_item())
    owner.delete(path, headers={"Idempotency-Key": "key-1"})

    response = owner.delete(path, headers={"Idempotency-Key": "key-1"})

    assert (response.status_code, response.content) == (204, b"")


def test_repeated_key_of_a_refused_request_stays_refused(owner):
    item = owner.create_item(quantity=0)
    owner.post_adjustment(item, -1, "key-1")
    owner.adjust_quantity(item, 1)

    response = owner.post_adjustment(item, -1, "key-1")

    assert get_error(response) == (409, "quantity_out_of_range")


def test_keys_are_scoped_to_the_user(owner, staff):
    item = owner.create_item(quantity=5)
    owner.post_adjustment(item, -1, "key-1")

    assert staff.post_adjustment(item, -1, "key-1").json()["quantity"] == 3


def test_key_that_is_reused_for_another_path_is_refused(owner):
    owner.post_adjustment(owner.create_item(), -1, "key-1")

    response = owner.post_adjustment(owner.create_item(), -1, "key-1")

    assert get_error(response) == (409, "idempotency_key_reused")


def test_refused_create_fails_its_dependants_and_no_other_change(owner):
    item = owner.create_item(barcodeId="B1")
    refused_item = {"id": str(uuid4()), "barcodeId": "B1"}

    responses = [
        owner.post_item(**refused_item),
        owner.post_adjustment(refused_item, 1, "key-1"),
        owner.post_adjustment(item, 1, "key-2"),
    ]

    assert [response.status_code for response in responses] == [409, 404, 200]


def test_change_that_got_401_applies_after_signing_in_again(owner):
    item = owner.create_item(quantity=5)
    token, owner.token = owner.token, "expired"
    unauthorized_response = owner.post_adjustment(item, -1, "key-1")
    owner.token = token

    response = owner.post_adjustment(item, -1, "key-1")

    assert (unauthorized_response.status_code, response.json()["quantity"]) == (401, 4)
