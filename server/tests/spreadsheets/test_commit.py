from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from tests.store_client import pick_column, pick_rows
from vitrine.database import get_current_time
from vitrine.spreadsheets.cleanup import delete_abandoned_imports

NEW_ITEMS = "Code,Metal,Location,Barcode\nA1,Gold 20K,Safe,B1\nA2,Titanium,Showcase A,B2"


def test_commit_writes_history(owner, importer):
    importer.import_file(NEW_ITEMS)

    events = owner.list_events(importer.list_items()[0])
    assert pick_rows(events, "type", "reason") == [("create", "Imported")]


def test_commit_extends_the_pick_lists(importer):
    importer.import_file(NEW_ITEMS)

    pick_lists = dict(pick_rows(importer.user.list_records("pick-lists"), "kind", "values"))
    assert pick_lists["karat"] == ["9", "10", "14", "18", "20", "21", "22", "24"]
    assert pick_lists["metal"][-1] == "Titanium"


def test_imported_items_reach_the_change_feed(owner, importer):
    cursor = owner.pull_changes()["nextCursor"]

    importer.import_file(NEW_ITEMS)

    assert pick_column(owner.pull_changes(cursor=cursor)["items"], "productCode") == ["A1", "A2"]


@pytest.mark.parametrize("headers", [None, {"Idempotency-Key": "key-1"}])
def test_concurrent_commits_happen_once(importer, headers):
    preview = importer.preview_file(NEW_ITEMS)

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: importer.post_commit(preview, headers), range(3)))

    assert [response.json()["createdCount"] for response in responses] == [2, 2, 2]
    assert len(importer.user.list_records("events")) == 2


def test_committed_import_cannot_be_changed(importer):
    preview = importer.preview_file(NEW_ITEMS)
    importer.post_commit(preview)

    response = importer.patch_import(preview, updateStock=True)

    assert response.json()["code"] == "import_committed"


@pytest.mark.parametrize("fields", [{"rfidTagId": "B2"}, {"productCode": "a2"}])
def test_identifier_taken_after_the_preview_stops_the_whole_commit(owner, importer, fields):
    preview = importer.preview_file(NEW_ITEMS)
    item = owner.create_item(**fields)

    response = importer.post_commit(preview)

    assert (response.json()["code"], importer.list_items()) == ("stale_preview", [item])


def test_empty_patch_compares_with_the_current_stock(owner, importer):
    preview = importer.preview_file(NEW_ITEMS)
    owner.create_item(productCode="RG-1", barcodeId="B2")

    new_preview = importer.patch_import(preview).json()

    assert pick_column(new_preview["invalidRows"], "message") == ["Tag already on item RG-1"]


def test_location_added_after_the_preview_is_reused(owner, importer):
    preview = importer.preview_file(NEW_ITEMS)
    location = owner.create_location("SAFE")

    importer.post_commit(preview)

    assert importer.list_items()[0]["locationId"] == location["id"]


def test_location_deleted_after_the_preview_stops_the_commit(owner, importer):
    preview = importer.preview_file(NEW_ITEMS)
    owner.delete(f"{owner.store_path}/locations/{owner.location_id}")

    response = importer.post_commit(preview)

    assert response.json()["code"] == "stale_preview"


def test_sale_after_the_preview_stands_beside_a_price_update(owner, importer):
    item = owner.create_item(productCode="RG-1", quantity=5)
    preview = importer.preview_file("Code,Qty,Price\nRG-1,5,120", updateStock=True)
    owner.adjust_quantity(item, -1)

    importer.post_commit(preview)

    assert pick_rows(importer.list_items(), "quantity", "price") == [(4, 120)]


def test_sale_after_the_preview_stops_a_quantity_update(owner, importer):
    item = owner.create_item(productCode="RG-1", quantity=5)
    preview = importer.preview_file("Code,Qty\nRG-1,8", updateStock=True)
    owner.adjust_quantity(item, -1)

    response = importer.post_commit(preview)

    assert (response.json()["code"], owner.get_item(item)["quantity"]) == ("stale_preview", 4)


def test_update_that_has_become_invalid_stops_the_commit(owner, importer):
    item = owner.create_item(productCode="RG-1", grossWeightG=5)
    preview = importer.preview_file("Code,Net weight\nRG-1,4.5")
    owner.update_item(item, grossWeightG=4)

    response = importer.post_commit(preview)

    assert response.json()["code"] == "stale_preview"


def test_item_deleted_after_the_preview_stops_its_update(owner, importer):
    item = owner.create_item(productCode="RG-1")
    preview = importer.preview_file("Code,Price\nRG-1,120")
    owner.delete(owner.get_item_path(item))

    response = importer.post_commit(preview)

    assert response.json()["code"] == "stale_preview"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (25, 404)])
def test_cleanup_deletes_imports_after_a_day(importer, session_factory, age_hours, expected_status):
    preview = importer.preview_file(NEW_ITEMS)

    cleanup_time = get_current_time() + timedelta(hours=age_hours)
    with time_machine.travel(cleanup_time), session_factory.begin() as session:
        delete_abandoned_imports(session)

    assert importer.post_commit(preview).status_code == expected_status
