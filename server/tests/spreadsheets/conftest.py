import pytest

from tests.spreadsheets.import_client import ImportClient


@pytest.fixture
def importer(owner):
    return ImportClient(owner)
