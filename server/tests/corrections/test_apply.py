import pytest

from tests.bulk_items import create_items, record_statements
from tests.store_client import get_error, pick_rows, pick_values

parametrize_route = pytest.mark.parametrize(
    ("method", "route"), [("GET", "corrections"), ("POST", "apply")]
)


def test_history_entry_names_the_audit(owner):
    item = owner.create_item()

    owner.apply_corrections(owner.close_audit(owner.start_audit(name="Year end")))

    event = owner.list_events(item)[0]
    assert pick_values(event, "type", "reason") == ("status", "Correction from “Year end”")


def test_second_apply_returns_the_applied_audit_and_changes_nothing(owner):
    item = owner.create_item()
    audit = owner.apply_corrections(owner.close_audit(owner.start_audit()))
    owner.update_item(item, status="in_stock")

    result = owner.apply_corrections(audit)

    assert (result, result["status"]) == (audit, "applied")
    assert owner.get_item(item)["status"] == "in_stock"


def test_preview_of_an_applied_audit_is_empty(owner):
    owner.create_item()

    audit = owner.apply_corrections(owner.close_audit(owner.start_audit()))

    assert owner.list_corrections(audit) == []


def test_preview_omits_found_lines_unregistered_tags_and_removed_lines(owner):
    owner.create_item(barcodeId="B1")
    sold_item = owner.create_item(barcodeId="B2", quantity=0)
    audit = owner.start_audit()

    owner.scan_tags(audit, "B1", "B2", "X999")
    owner.count_item(audit, sold_item, 0)

    assert owner.list_corrections(owner.close_audit(audit)) == []


def test_unexpected_item_with_only_a_late_scan_is_skipped(owner):
    owner.create_item(barcodeId="B1", status="missing")
    audit = owner.close_audit(owner.start_audit())

    owner.scan_tags(audit, "B1")

    corrections = owner.list_corrections(audit)
    assert pick_rows(corrections, "kind", "skipReason") == [("unexpected", "late_scan")]


@pytest.mark.parametrize("operation", ["sell_one", "archive", "delete"])
def test_selection_that_is_no_longer_offered_applies_nothing(owner, change_stock, operation):
    lot, missing_item = owner.create_item(quantity=5), owner.create_item()
    audit = owner.close_audit(owner.count_item(owner.start_audit(), lot, 6))
    change_stock(lot, [operation])

    response = owner.post_corrections(audit, {"itemId": lot["id"], "kind": "over"})

    assert get_error(response) == (409, "stale_preview")
    assert (owner.get_audit(audit), owner.get_item(missing_item)) == (audit, missing_item)


def test_location_for_a_quantity_correction_is_refused(owner):
    lot = owner.create_item(quantity=5)
    audit = owner.close_audit(owner.count_item(owner.start_audit(), lot, 6))

    selection = {"itemId": lot["id"], "kind": "over", "locationId": owner.location_id}

    assert get_error(owner.post_corrections(audit, selection)) == (422, "validation_failed")


@parametrize_route
def test_open_audit_has_no_corrections(owner, method, route):
    audit = owner.start_audit()

    response = owner.request(method, f"/audits/{audit['id']}/{route}", json={})

    assert get_error(response) == (409, "audit_not_closed")


@parametrize_route
def test_corrections_are_for_owners_only(owner, staff, method, route):
    audit = owner.close_audit(owner.start_audit())

    response = staff.request(method, f"/audits/{audit['id']}/{route}", json={})

    assert get_error(response) == (403, "owner_only")


def test_statement_count_of_apply_does_not_depend_on_the_line_count(owner, session_factory):
    statement_counts = []

    for item_count in (1, 50):
        create_items(owner, item_count)
        audit = owner.close_audit(owner.start_audit())
        with record_statements(session_factory) as statements:
            owner.apply_corrections(audit)
        statement_counts.append(len(statements))

    assert statement_counts[0] == statement_counts[1]
