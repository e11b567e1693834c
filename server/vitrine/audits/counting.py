"""How entries add up on a line. `test-vectors/counting.json` keeps this equal to the app's."""

from uuid import UUID

from vitrine.audits.schemas import AuditStatus, LineCount, LineEntry, LineResult
from vitrine.items.schemas import MAX_QUANTITY


def _count_entries(line: LineCount) -> int:
    count = 0
    for entry in line.counted_entries:
        if entry.quantity is not None:
            count = entry.quantity
        elif line.is_lot or count == 0:
            count += 1
    return min(count, MAX_QUANTITY)


def add_entry(line: LineCount, entry: LineEntry) -> None:
    line.entries.append(entry)
    line.entries.sort(key=lambda line_entry: line_entry.occurred_at)
    line.counted_qty = _count_entries(line)


def undo_entry(line: LineCount, entry_id: UUID, *, is_late: bool) -> None:
    """Remove an entry. An undo that arrives after the close removes only a late one."""
    line.entries = [
        entry for entry in line.entries if entry.id != entry_id or entry.is_late != is_late
    ]
    line.counted_qty = _count_entries(line)


def get_line_result(line: LineCount, audit_status: AuditStatus) -> LineResult:
    if not line.is_expected:
        return "unexpected"
    if line.counted_qty >= line.expected_qty:
        return "found"
    if line.counted_qty > 0:
        return "short"
    return "pending" if audit_status == "open" else "missing"
