from tests.store_client import pick_rows, pick_values


def test_line_keeps_the_details_from_the_start(owner):
    item = owner.create_item(name="Ring", barcodeId="B1")
    audit = owner.start_audit()

    safe = owner.create_location("Safe")
    owner.update_item(item, name="Band", barcodeId="B2", locationId=safe["id"])

    [line] = owner.list_lines(audit)
    assert pick_values(line, "name", "barcodeId", "locationName") == ("Ring", "B1", "Showcase A")
    assert line["stockChange"] == "moved"


def test_scan_matches_the_tag_from_the_start_before_the_current_one(owner):
    ring, chain = owner.create_item(name="Ring", barcodeId="B1"), owner.create_item(name="Chain")
    audit = owner.start_audit()
    owner.update_item(ring, barcodeId="B2")
    owner.update_item(chain, barcodeId="B1")

    owner.scan_tags(audit, "B1")

    results = dict(pick_rows(owner.list_lines(audit), "name", "result"))
    assert results == {"Ring": "found", "Chain": "pending"}


def test_scan_matches_a_tag_that_was_attached_after_the_start(owner):
    item = owner.create_item()
    audit = owner.start_audit()
    owner.update_item(item, rfidTagId="R1")

    result = owner.scan_tags(audit, "R1")

    assert pick_values(result, "foundCount", "unexpectedCount") == (1, 0)


def test_line_says_that_its_item_was_sold(owner):
    item = owner.create_item()
    audit = owner.start_audit()

    owner.adjust_quantity(item, -1)

    assert pick_rows(owner.list_lines(audit), "stockChange", "soldQty") == [("sold", 1)]


def test_line_of_a_deleted_item_says_so_and_can_be_scanned(owner):
    item = owner.create_item(barcodeId="B1")
    audit = owner.start_audit()
    owner.delete_item(item)

    owner.scan_tags(audit, "B1")

    assert pick_rows(owner.list_lines(audit), "stockChange", "result") == [("deleted", "found")]


def test_line_says_that_its_item_was_added(owner):
    audit = owner.start_audit()
    owner.create_item(barcodeId="B1")

    owner.scan_tags(audit, "B1")

    assert pick_rows(owner.list_lines(audit), "stockChange", "result") == [("added", "unexpected")]


def test_closed_audit_keeps_the_line_of_a_deleted_item_unchanged(owner):
    item = owner.create_item(productCode="RG-1", name="Ring")
    audit = owner.close_audit(owner.start_audit())

    owner.delete_item(item)

    lines = owner.list_lines(audit)
    assert pick_rows(lines, "productCode", "name", "stockChange") == [("RG-1", "Ring", None)]
