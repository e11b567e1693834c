from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import timedelta

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy import delete

from vitrine.main import create_app
from vitrine.rate_limits import RateLimitRow


@pytest.fixture
def create_worker(settings, mailer, session_factory):
    """Return a factory of clients, each of its own app: 2 attempts per account, 3 per address."""
    with session_factory.begin() as session:
        session.execute(delete(RateLimitRow))
    low_limits = settings.model_copy(update={"attempts_per_account": 2, "attempts_per_address": 3})

    with ExitStack() as stack:

        def create_client(address="192.0.2.1"):
            app = create_app(low_limits, mailer)
            return stack.enter_context(TestClient(app, client=(address, 50000)))

        yield create_client


def post_reset_request(worker, email="unknown@example.com"):
    return worker.post("/auth/reset-request", json={"email": email})


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_status"),
    [
        ("POST", "/auth/signup", {"password": "incorrect"}, 409),
        ("POST", "/auth/login", {"password": "incorrect"}, 401),
        ("POST", "/auth/reset-request", {}, 204),
        ("POST", "/auth/reset-confirm", {"code": "000000", "password": "incorrect"}, 422),
        ("POST", "/me/password", {"currentPassword": "incorrect", "newPassword": "x" * 8}, 422),
        ("DELETE", "/me", {"password": "incorrect"}, 422),
        ("POST", "/stores/join", {"inviteCode": "000000"}, 404),
    ],
)
def test_attempt_over_the_account_limit_is_refused(
    create_worker, create_user, method, path, body, expected_status
):
    user = create_user()
    user.client = create_worker()

    responses = [user.request(method, path, json={"email": user.email, **body}) for _ in range(3)]

    assert [response.status_code for response in responses] == [expected_status] * 2 + [429]


def test_account_limit_spans_concurrent_workers_and_addresses(create_worker):
    workers = [create_worker(f"192.0.2.{number}") for number in range(4)]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(post_reset_request, workers)

    assert sorted(response.status_code for response in responses) == [204, 204, 429, 429]


@pytest.mark.parametrize(
    ("exhausted_address", "address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 204),
    ],
)
def test_address_limit_spans_accounts(create_worker, exhausted_address, address, expected_status):
    worker = create_worker(exhausted_address)
    for number in range(3):
        post_reset_request(worker, f"unknown-{number}@example.com")

    response = post_reset_request(create_worker(address))

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("elapsed_time", "expected_header", "expected_delay"),
    [
        (timedelta(hours=1), "82800", "23 hours"),
        (timedelta(hours=23, minutes=50), "600", "10 minutes"),
        (timedelta(seconds=86_399), "1", "a minute"),
    ],
)
def test_refusal_says_when_to_retry(create_worker, elapsed_time, expected_header, expected_delay):
    worker = create_worker()
    with time_machine.travel(timedelta(), tick=False) as clock:
        post_reset_request(worker)
        post_reset_request(worker)
        clock.shift(elapsed_time)

        response = post_reset_request(worker)

    assert response.headers["Retry-After"] == expected_header
    assert response.json()["message"] == f"Too many attempts. Try again in {expected_delay}."


def test_next_window_has_a_new_count(create_worker):
    worker = create_worker()
    for _ in range(3):
        post_reset_request(worker)

    with time_machine.travel(timedelta(days=1)):
        responses = [post_reset_request(worker) for _ in range(3)]

    assert [response.status_code for response in responses] == [204, 204, 429]
