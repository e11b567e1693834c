"""Notes on the open audit's lines what happens to their items while it runs.

`test-vectors/stock-changes.json` keeps this equal to the app's.
"""

from collections.abc import Mapping
from uuid import UUID

from vitrine.audits.lines import find_lines_by_id, save_lines
from vitrine.audits.schemas import AuditLine, StockChange
from vitrine.audits.service import find_open_audit
from vitrine.items.schemas import Item
from vitrine.stores.access import StoreContext


def compute_stock_change(line: AuditLine, item: Item | None) -> tuple[StockChange | None, int]:
    """Return `stock_change` and `sold_qty` for a line whose item is now `item`, or deleted."""
    if item is None:
        return "deleted", line.sold_qty
    if not line.is_expected:
        return line.stock_change, 0
    if item.status == "sold":
        return "sold", line.expected_qty
    if item.status != "in_stock":
        return "archived" if item.status == "archived" else None, line.sold_qty

    sold_qty = max(0, line.expected_qty - item.quantity)
    if item.location_id != line.location_id:
        return "moved", sold_qty
    return "adjusted" if item.quantity != line.expected_qty else None, sold_qty


def record_stock_changes(context: StoreContext, items_by_id: Mapping[UUID, Item | None]) -> None:
    audit = find_open_audit(context)
    if audit is None:
        return
    changed_lines = []
    for line in find_lines_by_id(context.session, audit, items_by_id, AuditLine).values():
        stock_change = compute_stock_change(line, items_by_id[line.id])
        if stock_change != (line.stock_change, line.sold_qty):
            line.stock_change, line.sold_qty = stock_change
            changed_lines.append(line)
    save_lines(context.session, audit, changed_lines, ["stock_change", "sold_qty"])
