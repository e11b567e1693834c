from uuid import uuid4

import pytest
from sqlalchemy import update

from tests.bulk_items import create_items
from tests.store_client import get_error, get_invalid_fields, pick_rows
from vitrine.items.schemas import Item
from vitrine.stores.models import StoreRow
from vitrine.sync.schemas import ChangePage

RECORD_LISTS = ["tombstones", "locations", "items", "audits", "auditLines"]


def list_records(page):
    return [
        (name, record.get("id") or record["recordId"])
        for name in RECORD_LISTS
        for record in page[name]
    ]


def pull_all_pages(user, limit, cursor=""):
    pages = [user.pull_changes(limit=limit, cursor=cursor)]
    while pages[-1]["hasMore"]:
        pages.append(user.pull_changes(limit=limit, cursor=pages[-1]["nextCursor"]))
    return pages


def test_first_page_matches_the_documented_schema(owner):
    item = owner.create_item(barcodeId="B1", grossWeightG=3.42, quantity=2)
    owner.scan_tags(owner.start_audit(), "B1", "X999")
    owner.adjust_quantity(item, -1)
    owner.delete(owner.get_item_path(owner.create_item()))

    page = ChangePage.model_validate(owner.pull_changes(), by_name=False)

    assert (len(page.items), len(page.audit_lines), len(page.tombstones)) == (1, 2, 1)


def test_pull_returns_only_records_changed_since_the_cursor(owner):
    owner.create_item(name="Unchanged")
    item = owner.create_item()
    cursor = owner.pull_changes()["nextCursor"]
    owner.update_item(item, name="Renamed")

    page = owner.pull_changes(cursor=cursor)

    assert [item["name"] for item in page["items"]] == ["Renamed"]


def test_item_in_the_feed_equals_the_one_from_the_item_route(owner):
    item = owner.create_item(name='<b>"خاتم"</b> \\ 戒指', grossWeightG=1.005, price=1499.99)

    [feed_item] = owner.pull_changes()["items"]

    assert Item.model_validate(feed_item) == Item.model_validate(item)


def test_pull_without_changes_is_empty_and_keeps_the_cursor(owner, other_owner):
    cursor = owner.pull_changes()["nextCursor"]
    other_owner.create_item()

    page = owner.pull_changes(cursor=cursor)

    assert (list_records(page), page["nextCursor"], page["hasMore"]) == ([], cursor, False)


def test_pull_after_a_scan_has_only_its_line_and_the_audit(owner):
    item, _ = create_items(owner, 2)
    audit = owner.start_audit()
    cursor = owner.pull_changes()["nextCursor"]
    owner.scan_tags(audit, item["barcodeId"])

    page = owner.pull_changes(cursor=cursor)

    assert list_records(page) == [("audits", audit["id"]), ("auditLines", item["id"])]


@pytest.mark.parametrize("limit", [1, 4, 12, 13])
def test_paging_yields_every_record_once(owner, limit):
    owner.delete_item(create_items(owner, 6)[0])
    owner.start_audit()

    pages = [list_records(page) for page in pull_all_pages(owner, limit)]

    records = [record for page in pages for record in page]
    assert (len(records), len(set(records))) == (13, 13)
    assert max(len(page) for page in pages) == limit


def test_record_that_changes_between_pages_is_sent_again(owner):
    create_items(owner, 3)
    first_page = owner.pull_changes(limit=2)
    owner.update_item(first_page["items"][0], name="Renamed")

    pages = pull_all_pages(owner, 2, first_page["nextCursor"])

    names = [item["name"] for page in pages for item in page["items"]]
    assert names == ["Signet ring", "Signet ring", "Renamed"]


def test_deleted_records_have_tombstones(owner):
    item, audit = owner.create_item(), owner.start_audit()
    cursor = owner.pull_changes()["nextCursor"]
    owner.delete_item(item)
    owner.delete(f"/audits/{audit['id']}")
    owner.delete(f"{owner.store_path}/locations/{owner.location_id}")

    page = owner.pull_changes(cursor=cursor)

    assert dict(pick_rows(page["tombstones"], "recordType", "recordId")) == {
        "item": item["id"],
        "audit": audit["id"],
        "location": owner.location_id,
    }


def test_recreated_location_follows_its_tombstone(owner):
    owner.delete(f"{owner.store_path}/locations/{owner.location_id}")
    owner.create_location("Showcase A")

    pages = [list_records(page) for page in pull_all_pages(owner, 1)]

    assert pages == [[("tombstones", owner.location_id)], [("locations", owner.location_id)]]


def test_feed_has_the_lines_of_the_open_and_the_latest_closed_audit(owner):
    owner.create_item()
    owner.close_audit(owner.start_audit())
    expected_ids = {owner.close_audit(owner.start_audit())["id"], owner.start_audit()["id"]}

    page = owner.pull_changes()

    assert {line["auditId"] for line in page["auditLines"]} == expected_ids
    assert (set(page["syncedAuditIds"]), len(page["audits"])) == (expected_ids, 3)


def test_feed_has_the_applied_audit_and_its_corrections(owner):
    owner.create_item()
    audit = owner.close_audit(owner.start_audit())
    cursor = owner.pull_changes()["nextCursor"]
    owner.apply_corrections(audit)

    page = owner.pull_changes(cursor=cursor)

    assert [record["status"] for record in page["audits"] + page["items"]] == ["applied", "missing"]


def test_feed_has_no_records_of_another_store(owner, other_owner):
    other_owner.delete_item(create_items(other_owner, 2)[0])
    audit = owner.start_audit(id=other_owner.start_audit()["id"])

    page = owner.pull_changes()

    assert list_records(page) == [("locations", owner.location_id), ("audits", audit["id"])]


def test_only_owners_get_the_invite_code(owner, staff):
    assert len(owner.pull_changes()["store"]["inviteCode"]) == 6
    assert staff.pull_changes()["store"]["inviteCode"] is None


@pytest.mark.parametrize("restored_values", [{"epoch": uuid4()}, {"revision": 0}])
def test_cursor_from_before_a_restore_is_stale(owner, session_factory, restored_values):
    cursor = owner.pull_changes()["nextCursor"]
    with session_factory.begin() as session:
        session.execute(update(StoreRow).filter_by(id=owner.store_id).values(restored_values))

    response = owner.get(f"{owner.store_path}/changes", params={"cursor": cursor})

    assert get_error(response) == (410, "stale_cursor")


def test_malformed_cursor_is_refused(owner):
    response = owner.get(f"{owner.store_path}/changes", params={"cursor": "12"})

    assert get_invalid_fields(response) == (422, ["cursor"])
