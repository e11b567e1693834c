"""Each pytest process has one database. Tests stay apart by each making its own store."""

import re
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.server.databases import PostgresUnavailableError, create_temporary_database
from tests.store_client import UserClient
from vitrine.auth.models import UserRow
from vitrine.auth.passwords import hash_password
from vitrine.auth.service import create_authentication
from vitrine.config import Settings
from vitrine.main import create_app

# Hashed once, because bcrypt takes a quarter of a second per password.
PASSWORD_HASH = hash_password("correct horse")


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.messages.append(message)

    def list_messages(self, email):
        return [message for message in self.messages if message["To"] == email]

    def get_reset_code(self, email):
        return re.search(r"\d{6}", self.list_messages(email)[-1].get_content())[0]


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    try:
        with create_temporary_database() as database_url:
            yield Settings(
                database_url=database_url,
                jwt_secret="test-secret-of-at-least-32-characters",
                photo_directory=tmp_path_factory.mktemp("photos"),
                attempts_per_address=1_000_000,
                attempts_per_account=1_000_000,
            )
    except PostgresUnavailableError as error:
        pytest.exit(str(error))


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def client(settings, mailer):
    with TestClient(create_app(settings, mailer)) as test_client:
        yield test_client


@pytest.fixture(scope="session")
def session_factory(client):
    return client.app.state.session_factory


@pytest.fixture(scope="session")
def create_user(client, settings, session_factory):
    """Return a factory of signed-in users without a store, with the password "correct horse"."""

    def create_signed_in_user():
        with session_factory.begin() as session:
            user = UserRow(email=f"{uuid4().hex}@example.com", password_hash=PASSWORD_HASH)
            session.add(user)
            session.flush()
            authentication = create_authentication(session, settings, user)
        return UserClient(client, authentication.model_dump(mode="json"))

    return create_signed_in_user


@pytest.fixture
def owner(create_user):
    user = create_user()
    user.create_store()
    return user


@pytest.fixture
def staff(create_user, owner):
    user = create_user()
    user.join_store(owner)
    return user


@pytest.fixture
def other_owner(create_user):
    """The owner of a different store."""
    user = create_user()
    user.create_store()
    return user
