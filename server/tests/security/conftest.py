import pytest

from tests.security.scenario import Scenario


@pytest.fixture(scope="module")
def shared_scenario(create_user):
    """For requests that must leave the store unchanged."""
    return Scenario(create_user)


@pytest.fixture
def scenario(create_user):
    return Scenario(create_user)
