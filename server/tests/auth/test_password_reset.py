import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from tests.store_client import get_invalid_fields, get_json
from vitrine.auth.models import ResetCodeRow


@pytest.fixture
def request_code(client, mailer, owner):
    def request_reset_code():
        client.post("/auth/reset-request", json={"email": owner.email})
        return mailer.get_reset_code(owner.email)

    return request_reset_code


@pytest.fixture
def confirm_code(client, owner):
    def post_confirmation(code, email=owner.email):
        body = {"email": email, "code": code, "password": "battery staple"}
        return client.post("/auth/reset-confirm", json=body)

    return post_confirmation


def test_reset_replaces_the_password(client, owner, request_code, confirm_code):
    confirm_code(request_code())

    response = client.post("/auth/login", json={"email": owner.email, "password": "battery staple"})

    assert response.status_code == 200


def test_reset_returns_a_valid_token(owner, request_code, confirm_code):
    owner.token = get_json(confirm_code(request_code()))["token"]

    assert owner.get(owner.store_path).status_code == 200


def test_reset_revokes_older_tokens(owner, request_code, confirm_code):
    confirm_code(request_code())

    assert owner.get("/me").status_code == 401


def test_request_for_an_unknown_email_succeeds_without_mail(client, mailer):
    response = client.post("/auth/reset-request", json={"email": "unknown@example.com"})

    assert (response.status_code, mailer.list_messages("unknown@example.com")) == (204, [])


def test_confirmation_answers_an_unknown_email_like_a_wrong_code(request_code, confirm_code):
    request_code()

    wrong_code_response = confirm_code("wrong")
    unknown_email_response = confirm_code("wrong", "unknown@example.com")

    assert wrong_code_response.status_code == unknown_email_response.status_code == 422
    assert wrong_code_response.json() == unknown_email_response.json()


def test_code_works_once_among_concurrent_requests(request_code, confirm_code):
    code = request_code()

    with ThreadPoolExecutor() as executor:
        responses = executor.map(confirm_code, [code] * 3)

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


def test_code_is_refused_for_another_account(other_owner, request_code, confirm_code):
    response = confirm_code(request_code(), other_owner.email)

    assert get_invalid_fields(response) == (422, ["code"])


def test_new_code_replaces_the_earlier_one(request_code, confirm_code):
    earlier_code = request_code()
    request_code()

    assert confirm_code(earlier_code).status_code == 422


def test_password_change_revokes_the_code(owner, request_code, confirm_code):
    code = request_code()
    owner.post("/me/password", json={"currentPassword": "correct horse", "newPassword": "x" * 8})

    assert confirm_code(code).status_code == 422


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (16, 422)])
def test_code_expires_after_15_minutes(request_code, confirm_code, age_minutes, expected_status):
    code = request_code()

    with time_machine.travel(timedelta(minutes=age_minutes)):
        response = confirm_code(code)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_5_attempts(request_code, confirm_code, failure_count, expected_status):
    code = request_code()
    for _ in range(failure_count):
        confirm_code("wrong")

    assert confirm_code(code).status_code == expected_status


def test_new_code_works_after_the_attempts_were_exhausted(request_code, confirm_code):
    request_code()
    for _ in range(5):
        confirm_code("wrong")

    assert confirm_code(request_code()).status_code == 200


def test_code_is_not_stored_in_plain_text(owner, session_factory, request_code):
    code = request_code()

    with session_factory() as session:
        assert code.encode() not in session.get_one(ResetCodeRow, owner.user_id).code_hash


def test_debug_log_contains_no_password_token_or_code(caplog, request_code, confirm_code):
    caplog.set_level(logging.INFO, "sqlalchemy.engine")
    caplog.set_level(logging.DEBUG)

    code = request_code()
    token = get_json(confirm_code(code))["token"]

    assert "UPDATE users" in caplog.text
    secrets = [f"'{code}'", token, "battery staple", "$2b$"]
    assert [secret for secret in secrets if secret in caplog.text] == []
