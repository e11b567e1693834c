import pytest
from sqlalchemy import update

from vitrine.stores.models import StoreRow


@pytest.fixture
def last_item(owner, session_factory):
    """The item that fills the store."""
    with session_factory.begin() as session:
        session.execute(update(StoreRow).filter_by(id=owner.store_id).values(item_count=99_999))
    return owner.create_item()


def test_full_store_refuses_an_item(owner, last_item):
    response = owner.post_item()

    assert response.json()["message"] == "A store can hold 100,000 items."


def test_deletion_frees_capacity(owner, last_item):
    owner.delete_item(last_item)

    response = owner.post_item()

    assert response.status_code == 201
