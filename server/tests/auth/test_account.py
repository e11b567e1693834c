import pytest

from tests.store_client import get_error, get_invalid_fields, get_json
from vitrine.auth.service import refresh_token
from vitrine.auth.tokens import InvalidTokenError, authenticate_token


def post_password(user, current_password="correct horse"):
    body = {"currentPassword": current_password, "newPassword": "battery staple"}
    return user.post("/me/password", json=body)


def delete_account(user, password="correct horse"):
    return user.delete("/me", json={"password": password})


def get_login_status(user, password):
    body = {"email": user.email, "password": password}
    return user.client.post("/auth/login", json=body).status_code


@pytest.mark.parametrize(
    ("password", "expected_status"), [("battery staple", 200), ("correct horse", 401)]
)
def test_change_password_replaces_the_password(owner, password, expected_status):
    post_password(owner)

    assert get_login_status(owner, password) == expected_status


def test_change_password_revokes_older_tokens(owner):
    post_password(owner)

    assert owner.get("/me").status_code == 401


def test_change_password_returns_a_valid_token(owner):
    owner.token = get_json(post_password(owner))["token"]

    assert owner.get("/me").status_code == 200


def test_token_revoked_during_a_refresh_is_not_renewed(owner, settings, session_factory):
    with session_factory() as session:
        caller = authenticate_token(session, settings, owner.token)

    post_password(owner)

    with session_factory() as session, pytest.raises(InvalidTokenError):
        refresh_token(session, settings, caller)


@pytest.mark.parametrize(
    ("send_request", "expected_field"),
    [(post_password, "currentPassword"), (delete_account, "password")],
)
def test_wrong_password_is_a_field_error_that_keeps_the_token(staff, send_request, expected_field):
    response = send_request(staff, "wrong password")

    assert get_invalid_fields(response) == (422, [expected_field])
    assert staff.get("/me").status_code == 200


def test_deleted_account_has_no_access(create_user):
    user = create_user()

    delete_account(user)

    assert (user.get("/me").status_code, get_login_status(user, "correct horse")) == (401, 401)


def test_delete_account_ends_the_membership(owner, staff):
    delete_account(staff)

    assert [member["email"] for member in owner.pull_changes()["members"]] == [owner.email]


def test_history_keeps_the_email_of_a_deleted_account(owner, staff):
    item = staff.create_item()

    response = delete_account(staff)

    assert (response.status_code, owner.list_events(item)[0]["userEmail"]) == (204, staff.email)


def test_last_owner_cannot_delete_the_account(owner):
    response = delete_account(owner)

    assert get_error(response) == (409, "last_owner")
    assert get_json(owner.get("/me"))["storeId"] == owner.store_id


def test_delete_account_passes_the_store_to_the_other_owner(owner, staff):
    owner.patch(f"{owner.store_path}/members/{staff.user_id}", json={"role": "owner"})

    delete_account(owner)

    assert get_json(staff.get(staff.store_path))["ownerId"] == staff.user_id
