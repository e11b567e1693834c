from uuid import UUID, uuid4

from tests.vectors import load_vectors, parametrize_cases
from vitrine.audits.counting import add_entry, get_line_result, undo_entry
from vitrine.audits.lines import derive_unregistered_line_id
from vitrine.audits.schemas import AuditLine, LineEntry
from vitrine.audits.stock_changes import compute_stock_change
from vitrine.items.schemas import Item

ENTRY_DEFAULTS = {
    "quantity": None,
    "locationId": None,
    "userId": uuid4(),
    "userEmail": "staff@example.com",
}


@parametrize_cases(load_vectors("counting"))
def test_count_entries(case):
    line = AuditLine.model_construct(**case["line"], countedQty=0, entries=[])

    for entry in case["entries"]:
        if entry["kind"] == "undo":
            undo_entry(line, UUID(entry["entryId"]), is_late=entry["isLate"])
        else:
            add_entry(line, LineEntry.model_validate(ENTRY_DEFAULTS | entry))

    result = get_line_result(line, case["auditStatus"])
    assert {"countedQty": line.counted_qty, "result": result} == case["expected"]


@parametrize_cases(load_vectors("stock-changes"))
def test_compute_stock_change(case):
    line = AuditLine.model_construct(**case["line"])
    item = case["item"] and Item.model_construct(**case["item"])

    stock_change, sold_qty = compute_stock_change(line, item)

    assert {"stockChange": stock_change, "soldQty": sold_qty} == case["expected"]


@parametrize_cases(load_vectors("ids")["unregisteredTagLines"])
def test_derive_unregistered_line_id(case):
    line_id = derive_unregistered_line_id(UUID(case["auditId"]), case["tag"])

    assert str(line_id) == case["expectedId"]
