from datetime import timedelta
from uuid import uuid4

import jwt
import pytest
import time_machine

from tests.store_client import UserClient, get_error, get_invalid_fields, get_json


def post_signup(client, email, password="correct horse"):
    return client.post("/auth/signup", json={"email": email, "password": password})


def post_login(client, email, password="correct horse"):
    return client.post("/auth/login", json={"email": email, "password": password})


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


def test_sign_up_returns_a_token_for_a_user_without_a_store(client, email):
    user = UserClient(client, get_json(post_signup(client, email)))

    assert get_json(user.get("/me")) == {"id": user.user_id, "email": email, "storeId": None}


def test_sign_up_refuses_an_email_that_differs_only_in_case(client, owner):
    response = post_signup(client, owner.email.upper())

    assert get_invalid_fields(response) == (409, ["email"])


@pytest.mark.parametrize(
    ("email", "password", "expected_field"),
    [
        ("no-at-sign", "correct horse", "email"),
        ("a@example.com\r\nBcc: b@example.com", "correct horse", "email"),
        ("a@example.com", "1234567", "password"),
        ("a@example.com", "x" * 201, "password"),
    ],
)
def test_sign_up_names_the_invalid_field(client, email, password, expected_field):
    response = post_signup(client, email, password)

    assert get_invalid_fields(response) == (422, [expected_field])


def test_login_ignores_email_case_and_returns_the_store(client, owner):
    response = post_login(client, owner.email.upper())

    assert get_json(response)["user"]["storeId"] == owner.store_id


@pytest.mark.parametrize(
    ("password", "entered_password", "expected_status"),
    [
        ("क" * 30 + "a", "क" * 30 + "a", 200),
        ("क" * 30 + "a", "क" * 30 + "b", 401),
        (" padded password ", "padded password", 401),
    ],
    ids=["over 72 bytes", "differs after 72 bytes", "differs in outer spaces"],
)
def test_login_compares_the_whole_password(
    client, email, password, entered_password, expected_status
):
    post_signup(client, email, password)

    response = post_login(client, email, entered_password)

    assert response.status_code == expected_status


def test_login_answers_an_unknown_email_like_a_wrong_password(client, owner, email):
    unknown_email_response = post_login(client, email)
    wrong_password_response = post_login(client, owner.email, "wrong password")

    assert unknown_email_response.status_code == wrong_password_response.status_code == 401
    assert unknown_email_response.json() == wrong_password_response.json()


@pytest.mark.parametrize(("age_days", "expected_status"), [(29, 200), (31, 401)])
def test_token_expires_after_30_days(owner, age_days, expected_status):
    with time_machine.travel(timedelta(days=age_days)):
        response = owner.get("/me")

    assert response.status_code == expected_status


def test_refreshed_token_outlives_the_original(owner):
    with time_machine.travel(timedelta(days=29)):
        owner.token = get_json(owner.post("/auth/refresh"))["token"]

    with time_machine.travel(timedelta(days=58)):
        assert owner.get("/me").status_code == 200


def test_original_token_stays_valid_after_a_refresh(owner):
    owner.post("/auth/refresh")

    assert owner.get("/me").status_code == 200


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_token_without_the_servers_signature_is_refused(owner, key, algorithm):
    claims = jwt.decode(owner.token, options={"verify_signature": False})
    owner.token = jwt.encode(claims, key, algorithm)

    response = owner.get("/me")

    assert get_error(response) == (401, "invalid_token")
