from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import exists, select

from tests.store_client import get_error, get_invalid_fields, get_json
from vitrine.database import Base


def test_create_store_makes_the_caller_its_owner(create_user):
    user = create_user()

    store = get_json(user.post("/stores", json={"name": " Aurum ", "currencyNote": "EUR"}))

    assert (store["name"], store["currencyNote"], store["ownerId"]) == (
        "Aurum",
        "EUR",
        user.user_id,
    )


def test_account_gets_one_store_among_concurrent_requests(create_user):
    user = create_user()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda name: user.post("/stores", json={"name": name}), "ABC")

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_member_cannot_join_a_second_store(owner, other_owner):
    invite_code = other_owner.get_invite_code()

    response = owner.post("/stores/join", json={"inviteCode": invite_code})

    assert get_error(response) == (409, "already_a_member")


def test_create_store_refuses_the_id_of_another_store(create_user, owner):
    response = create_user().post("/stores", json={"id": owner.store_id, "name": "Copy"})

    assert get_error(response) == (409, "duplicate_id")


def test_update_store_changes_only_the_sent_fields(owner):
    store = get_json(owner.patch(owner.store_path, json={"currencyNote": "INR"}))

    assert (store["name"], store["currencyNote"]) == ("Test Jewellers", "INR")


@pytest.mark.parametrize("headers", [{}, {"Idempotency-Key": "key-1"}])
def test_only_member_can_delete_the_store(owner, headers):
    response = owner.delete(owner.store_path, params={"name": "test jewellers"}, headers=headers)

    assert (response.status_code, get_json(owner.get("/me"))["storeId"]) == (204, None)


def test_delete_store_leaves_none_of_its_rows(owner, session_factory):
    owner.create_item(barcodeId="B1")
    owner.scan_tags(owner.start_audit(), "B1")

    owner.delete(owner.store_path, params={"name": "Test Jewellers"})

    with session_factory() as session:
        assert not [
            table.name
            for table in Base.metadata.tables.values()
            if "store_id" in table.c
            and session.scalar(select(exists().where(table.c.store_id == owner.store_id)))
        ]


def test_delete_store_requires_its_name(owner):
    response = owner.delete(owner.store_path, params={"name": "Other Jewellers"})

    assert get_invalid_fields(response) == (422, ["name"])


@pytest.mark.usefixtures("staff")
def test_store_with_other_members_cannot_be_deleted(owner):
    response = owner.delete(owner.store_path, params={"name": "Test Jewellers"})

    assert response.status_code == 409
