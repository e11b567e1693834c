from uuid import UUID, uuid4, uuid5

import pytest

from tests.store_client import get_timestamp, pick_rows, pick_values


def build_scan(tag):
    return {"id": str(uuid4()), "tag": tag}


def build_undo(entry):
    return {"id": str(uuid4()), "kind": "undo", "entryId": entry["id"]}


@pytest.mark.parametrize(
    ("registered_tag", "scanned_text", "expected_found_count"),
    [
        ("R100", "\u00a0r100\r\n", 1),
        ("B100", "]C1B100", 1),
        ("050000463916", "0050000463916", 1),
        ("003001", "3001", 0),
    ],
)
def test_scan_matches_the_normalized_tag(owner, registered_tag, scanned_text, expected_found_count):
    owner.create_item(barcodeId=registered_tag)

    result = owner.scan_tags(owner.start_audit(), scanned_text)

    assert result["foundCount"] == expected_found_count


def test_piece_that_two_phones_scan_by_different_tags_is_found_once(owner, staff):
    owner.create_item(rfidTagId="R1", barcodeId="B1")
    audit = owner.start_audit()

    owner.scan_tags(audit, "R1")
    result = staff.scan_tags(audit, "B1")

    assert result["foundCount"] == 1
    assert pick_rows(owner.list_lines(audit), "countedQty", "result") == [(1, "found")]


def test_repeated_unregistered_tag_has_one_line(owner):
    audit = owner.start_audit()

    owner.scan_tags(audit, "X999", "x999")
    result = owner.scan_tags(audit, "X999")

    assert result["unexpectedCount"] == 1
    assert pick_rows(owner.list_lines(audit), "id", "itemId", "scannedTag", "result") == [
        (str(uuid5(UUID(audit["id"]), "X999")), None, "X999", "unexpected")
    ]


def test_item_outside_the_scope_has_one_unexpected_line(owner):
    item = owner.create_item(rfidTagId="R1", barcodeId="B1")
    audit = owner.start_audit(scopeLocationIds=[owner.create_location("Safe")["id"]])

    owner.scan_tags(audit, "R1", "B1")

    assert pick_rows(owner.list_lines(audit), "itemId", "locationName", "result") == [
        (item["id"], "Showcase A", "unexpected")
    ]


def test_tag_of_another_store_is_unregistered(owner, other_owner):
    other_owner.create_item(barcodeId="B1")
    audit = owner.start_audit(id=other_owner.start_audit()["id"])

    owner.scan_tags(audit, "B1")

    assert pick_rows(owner.list_lines(audit), "itemId", "name") == [(None, "")]
    assert other_owner.get_audit(audit)["foundCount"] == 0


def test_lot_with_one_piece_over_is_found(owner):
    owner.create_item(barcodeId="B1", quantity=5)
    audit = owner.start_audit()

    owner.scan_tags(audit, *["B1"] * 6)

    assert pick_rows(owner.list_lines(audit), "countedQty", "result") == [(6, "found")]


def test_manual_count_replaces_earlier_scans_and_later_scans_add(owner):
    item = owner.create_item(barcodeId="B1", quantity=10)
    audit = owner.start_audit()

    owner.scan_tags(audit, "B1", "B1")
    owner.count_item(audit, item, 7)
    owner.scan_tags(audit, "B1")

    assert pick_rows(owner.list_lines(audit), "countedQty", "result") == [(8, "short")]


def test_offline_scan_from_before_a_manual_count_does_not_add(owner, staff):
    item = owner.create_item(barcodeId="B1", quantity=10)
    audit = owner.start_audit()
    offline_scan = {"tag": "B1", "occurredAt": get_timestamp()}
    owner.count_item(audit, item, 7)

    staff.record_entries(audit, offline_scan)

    assert owner.list_lines(audit)[0]["countedQty"] == 7


def test_line_says_who_counted_it_by_hand(owner, staff):
    item = owner.create_item()
    audit = owner.start_audit()

    staff.record_entries(audit, {"kind": "increment", "lineId": item["id"]})

    [line] = owner.list_lines(audit)
    assert pick_values(line, "result", "scannedBy") == ("found", staff.user_id)
    assert pick_rows(line["entries"], "kind", "userEmail") == [("increment", staff.email)]


def test_scan_undo_scan_counts_1_0_1(owner):
    owner.create_item(barcodeId="B1")
    audit = owner.start_audit()
    scan = build_scan("B1")

    results = [
        owner.record_entries(audit, entry) for entry in (scan, build_undo(scan), build_scan("B1"))
    ]

    assert [result["foundCount"] for result in results] == [1, 0, 1]


def test_undo_leaves_the_scan_of_another_phone(owner, staff):
    owner.create_item(barcodeId="B1")
    audit = owner.start_audit()
    staff.scan_tags(audit, "B1")
    scan = build_scan("B1")

    owner.record_entries(audit, scan, build_undo(scan))

    assert pick_rows(owner.list_lines(audit), "result", "scannedBy") == [("found", staff.user_id)]


def test_manual_count_of_0_removes_an_unexpected_line(owner):
    audit = owner.start_audit()
    owner.scan_tags(audit, "X999")

    result = owner.count_item(audit, owner.list_lines(audit)[0], 0)

    assert (result["unexpectedCount"], owner.list_lines(audit)) == (0, [])


def test_retried_batch_that_has_grown_counts_each_entry_once(owner):
    owner.create_item(barcodeId="B1", quantity=5)
    audit = owner.start_audit()
    first_scan, second_scan = build_scan("B1"), build_scan("B1")
    owner.record_entries(audit, first_scan)

    owner.record_entries(audit, first_scan, second_scan, second_scan)

    assert owner.list_lines(audit)[0]["countedQty"] == 2


def test_delayed_duplicate_of_an_undone_scan_stays_undone(owner):
    owner.create_item(barcodeId="B1")
    audit = owner.start_audit()
    scan = build_scan("B1")
    owner.record_entries(audit, scan, build_undo(scan))

    assert owner.record_entries(audit, scan)["foundCount"] == 0


def test_entry_for_an_unknown_line_is_rejected_and_the_rest_count(owner):
    owner.create_item(barcodeId="B1")
    invalid_entry = {"id": str(uuid4()), "kind": "increment", "lineId": str(uuid4())}

    result = owner.record_entries(owner.start_audit(), invalid_entry, build_scan("B1"))

    assert [entry["id"] for entry in result["rejectedEntries"]] == [invalid_entry["id"]]
    assert result["foundCount"] == 1


def test_scan_at_an_unknown_location_counts(owner):
    owner.create_item(barcodeId="B1")

    result = owner.record_entries(owner.start_audit(), {"tag": "B1", "locationId": str(uuid4())})

    assert result["foundCount"] == 1


@pytest.mark.parametrize(
    "scans", [[{"tag": " "}], [{"tag": "A" * 129}], [{"kind": "other"}], [{"tag": "B1"}] * 501]
)
def test_invalid_batch_is_refused(owner, scans):
    audit = owner.start_audit()

    assert owner.post(f"/audits/{audit['id']}/scan", json={"scans": scans}).status_code == 422


def test_scans_after_the_close_are_stored_as_late_and_do_not_count(owner, staff):
    owner.create_item(barcodeId="B1")
    audit = owner.close_audit(owner.start_audit())

    staff.scan_tags(audit, "B1", "X999")

    lines = owner.list_lines(audit)
    assert {line["result"]: line["entries"][0]["isLate"] for line in lines} == {
        "missing": True,
        "unexpected": True,
    }
    assert owner.get_audit(audit) == audit
