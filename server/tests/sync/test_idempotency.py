def post_sale(user, item, key):
    return user.post(
        f"{user.get_item_path(item)}/adjustments",
        json={"delta": -1, "reason": "Sold"},
        headers={"Idempotency-Key": key},
    )


def test_repeated_key_gets_the_first_response(owner):
    item = owner.create_item(quantity=5)
    first_response = post_sale(owner, item, "key-1")

    second_response = post_sale(owner, item, "key-1")

    assert second_response.json() == first_response.json()


def test_repeated_key_of_a_refused_request_stays_refused(owner):
    item = owner.create_item(quantity=0)
    post_sale(owner, item, "key-1")
    owner.adjust_quantity(item, 1)

    response = post_sale(owner, item, "key-1")

    assert response.json()["code"] == "quantity_out_of_range"
