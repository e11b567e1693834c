from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.sync.lock_waits import wait_for_blocked_sessions
from vitrine.stores.models import StoreRow


@pytest.fixture
def commit_behind(owner, importer, session_factory):
    """Return a function that runs a write after the commit's preparation, but before its lock."""

    def run_write_and_commit(write, preview):
        with ThreadPoolExecutor() as executor, session_factory.begin() as session:
            session.get(StoreRow, owner.store_id, with_for_update=True)
            executor.submit(write)
            wait_for_blocked_sessions(session.get_bind(), 1)
            commit = executor.submit(importer.post_commit, preview)
            wait_for_blocked_sessions(session.get_bind(), 2)
        return commit.result()

    return run_write_and_commit


def test_deletion_just_before_the_lock_stops_the_commit(owner, importer, commit_behind):
    item = owner.create_item(productCode="RG-1")
    preview = importer.preview_file("Code,Price\nRG-1,120")

    response = commit_behind(lambda: owner.delete(owner.get_item_path(item)), preview)

    assert response.json()["message"].startswith("Item RG-1 has been deleted")


def test_sale_just_before_the_lock_stops_a_quantity_update(owner, importer, commit_behind):
    item = owner.create_item(productCode="RG-1", quantity=5)
    preview = importer.preview_file("Code,Qty\nRG-1,8", updateStock=True)

    response = commit_behind(lambda: owner.adjust_quantity(item, -1), preview)

    assert (response.json()["code"], owner.get_item(item)["quantity"]) == ("stale_preview", 4)
