import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from tests.store_client import get_error, get_invalid_fields, pick_rows, pick_values
from vitrine.audits.models import AuditRow


def test_start_audit_creates_a_line_per_in_stock_item_in_scope(owner):
    item = owner.create_item(quantity=3)
    owner.create_item(locationId=owner.create_location("Safe")["id"])
    for status in ("sold", "missing", "archived"):
        owner.create_item(status=status)

    audit = owner.start_audit(scopeLocationIds=[owner.location_id])

    lines = owner.list_lines(audit)
    assert pick_rows(lines, "itemId", "expectedQty", "result") == [(item["id"], 3, "pending")]


def test_start_audit_is_refused_while_one_is_open(owner):
    owner.start_audit()

    assert get_error(owner.post_audit()) == (409, "audit_already_open")


def test_start_audit_refuses_an_existing_id(owner):
    audit = owner.close_audit(owner.start_audit())

    assert get_error(owner.post_audit(id=audit["id"])) == (409, "duplicate_id")


def test_start_audit_refuses_a_location_of_another_store(owner, other_owner):
    response = owner.post_audit(scopeLocationIds=[other_owner.location_id])

    assert get_invalid_fields(response) == (422, ["scopeLocationIds"])


def test_close_audit_counts_unscanned_line_as_missing(owner):
    for tag in ("B1", "B2", "B3", "B4", "B5"):
        owner.create_item(barcodeId=tag)
    audit = owner.start_audit()
    owner.scan_tags(audit, "B1", "B2", "B3", "B4")

    result = owner.close_audit(audit)

    assert pick_values(result, "expectedCount", "foundCount", "missingCount") == (5, 4, 1)


def test_summary_counts_lines_and_not_pieces(owner):
    for tag in ("FOUND", "SHORT", "MISSING"):
        owner.create_item(barcodeId=tag, quantity=2)
    audit = owner.start_audit()
    owner.scan_tags(audit, "FOUND", "FOUND", "SHORT", "X999")

    result = owner.close_audit(audit)

    assert pick_values(result, "expectedCount", "unexpectedCount") == (3, 1)
    assert pick_values(result, "foundCount", "shortCount", "missingCount") == (1, 1, 1)


def test_close_audit_records_who_closed_it(owner):
    audit = owner.close_audit(owner.start_audit())

    assert pick_values(audit, "status", "closedBy") == ("closed", owner.user_id)


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/close"), ("DELETE", "")])
def test_closed_audit_cannot_be_closed_or_discarded(owner, method, suffix):
    audit = owner.close_audit(owner.start_audit())

    response = owner.request(method, f"/audits/{audit['id']}{suffix}")

    assert get_error(response) == (409, "audit_not_open")


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/close"), ("DELETE", "")])
def test_staff_cannot_close_or_discard_an_audit(owner, staff, method, suffix):
    audit = owner.start_audit()

    response = staff.request(method, f"/audits/{audit['id']}{suffix}")

    assert get_error(response) == (403, "owner_only")


def test_discarded_audit_is_gone_and_another_can_start(owner):
    audit = owner.start_audit()
    owner.scan_tags(audit, "X999")

    owner.delete(f"/audits/{audit['id']}")

    assert get_error(owner.get(f"/audits/{audit['id']}")) == (404, "not_found")
    assert owner.post_audit().status_code == 201


def test_past_audits_are_listed_newest_first_with_their_own_counts(owner):
    for name in ("First", "Second"):
        owner.create_item()
        owner.close_audit(owner.start_audit(name=name))

    audits = owner.list_records("audits")

    assert pick_rows(audits, "name", "missingCount") == [("Second", 2), ("First", 1)]


@pytest.mark.parametrize(
    ("values", "constraint_name"),
    [({"status": "open"}, "uq_audits_open"), ({"found_count": 1}, "ck_audits_sum")],
)
def test_database_refuses_an_invalid_audit(owner, session_factory, values, constraint_name):
    closed_audit = owner.close_audit(owner.start_audit())
    owner.start_audit()

    with session_factory() as session, pytest.raises(IntegrityError, match=constraint_name):
        session.execute(update(AuditRow).filter_by(id=closed_audit["id"]).values(values))
