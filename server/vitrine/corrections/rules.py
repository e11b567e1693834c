"""Decides what a closed audit's line does to its item. No correction undoes a newer change."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from vitrine.audits.schemas import AuditLine
from vitrine.corrections.schemas import CorrectionKind, CorrectionMode, SkipReason
from vitrine.items.schemas import Item, ItemEvent, ItemEventType, ItemStatus

STATUS_SKIP_REASONS: dict[ItemStatus, SkipReason] = {
    "in_stock": "back_in_stock",
    "sold": "sold",
    "archived": "archived",
    "missing": "marked_missing",
}


@dataclass(frozen=True)
class Discrepancy:
    """A line that disagrees with the records, and what has happened to its item since."""

    line: AuditLine
    item: Item | None
    # The events that reached the server after the start of the audit, in that order.
    events: Sequence[ItemEvent]
    is_counted_later: bool

    def list_events(self, event_type: ItemEventType) -> list[ItemEvent]:
        return [event for event in self.events if event.type == event_type]

    def has_event_after(self, time: datetime, *event_types: ItemEventType) -> bool:
        return any(event.type in event_types and event.at >= time for event in self.events)


@dataclass(frozen=True)
class AuditLocations:
    """The store's current locations, and those of them that the audit covered."""

    names_by_id: Mapping[UUID, str]
    scope_ids: Sequence[UUID]


@dataclass(frozen=True)
class Decision:
    mode: CorrectionMode
    # New values by `Item` attribute name.
    values: Mapping[str, object] = field(default_factory=dict)
    skip_reason: SkipReason | None = None


def get_quantity_delta(event: ItemEvent) -> int:
    return int(event.new_value) - int(event.old_value)


def _skip_correction(reason: SkipReason) -> Decision:
    return Decision("skipped", skip_reason=reason)


def _decide_missing(discrepancy: Discrepancy, item: Item) -> Decision:
    if discrepancy.list_events("status"):
        return _skip_correction(STATUS_SKIP_REASONS[item.status])
    if discrepancy.list_events("move"):
        return _skip_correction("moved")
    # Pieces that were received since the start are not missing.
    if any(get_quantity_delta(event) > 0 for event in discrepancy.list_events("qty")):
        return Decision("needs_quantity")
    return Decision("automatic", {"status": "missing"})


def _decide_quantity(discrepancy: Discrepancy, item: Item, mode: CorrectionMode) -> Decision:
    if discrepancy.list_events("qty") and item.status in ("in_stock", "sold"):
        return Decision("needs_quantity")
    if item.status != "in_stock":
        return _skip_correction(STATUS_SKIP_REASONS[item.status])
    return Decision(mode, {"quantity": discrepancy.line.counted_qty})


def _decide_misplaced(discrepancy: Discrepancy, item: Item, locations: AuditLocations) -> Decision:
    scan = discrepancy.line.located_scans[-1]
    if item.status != "in_stock":
        return _skip_correction(STATUS_SKIP_REASONS[item.status])
    if item.location_id == scan.location_id:
        return _skip_correction("already_recorded")
    if discrepancy.has_event_after(scan.occurred_at, "move"):
        return _skip_correction("moved")
    if scan.location_id not in locations.names_by_id:
        return _skip_correction("location_deleted")
    return Decision("optional", {"location_id": scan.location_id})


def _decide_unexpected(discrepancy: Discrepancy, item: Item, locations: AuditLocations) -> Decision:
    line = discrepancy.line
    first_entry, last_entry = line.counted_entries[0], line.counted_entries[-1]
    has_stock_event = discrepancy.has_event_after(first_entry.occurred_at, "status", "qty")
    if item.status != "in_stock" and has_stock_event:
        return _skip_correction(STATUS_SKIP_REASONS[item.status])
    if discrepancy.has_event_after(last_entry.occurred_at, "move"):
        return _skip_correction("moved")
    if not locations.scope_ids:
        return _skip_correction("location_deleted")

    location_id = next(
        candidate_id
        for candidate_id in (line.counted_location_id, item.location_id, locations.scope_ids[0])
        if candidate_id in locations.scope_ids
    )
    if item.status in ("missing", "sold"):
        values = {"location_id": location_id, "quantity": line.counted_qty, "status": "in_stock"}
        return Decision("optional", values)
    if location_id == item.location_id:
        return _skip_correction("archived" if item.status == "archived" else "already_recorded")
    return Decision("optional", {"location_id": location_id})


def _decide_correction(
    discrepancy: Discrepancy, kind: CorrectionKind, locations: AuditLocations
) -> Decision:
    item = discrepancy.item
    if item is None:
        return _skip_correction("deleted")
    if discrepancy.line.has_late_entry:
        return _skip_correction("late_scan")
    if discrepancy.is_counted_later:
        return _skip_correction("counted_later")
    match kind:
        case "missing":
            return _decide_missing(discrepancy, item)
        case "short":
            return _decide_quantity(discrepancy, item, "automatic")
        case "over":
            return _decide_quantity(discrepancy, item, "optional")
        case "misplaced":
            return _decide_misplaced(discrepancy, item, locations)
        case "unexpected":
            return _decide_unexpected(discrepancy, item, locations)


def _list_kinds(line: AuditLine) -> list[CorrectionKind]:
    if not line.is_expected:
        return ["unexpected"] if line.counted_qty or line.has_late_entry else []
    if line.counted_qty == 0:
        return ["missing"] if line.expected_qty else []
    kinds: list[CorrectionKind] = []
    if line.counted_qty != line.expected_qty:
        kinds.append("short" if line.counted_qty < line.expected_qty else "over")
    if line.counted_location_id not in (None, line.location_id):
        kinds.append("misplaced")
    return kinds


def decide_corrections(
    discrepancy: Discrepancy, locations: AuditLocations
) -> dict[CorrectionKind, Decision]:
    kinds = _list_kinds(discrepancy.line)
    return {kind: _decide_correction(discrepancy, kind, locations) for kind in kinds}


def compute_entered_stock(item: Item, quantity: int) -> dict[str, object]:
    """Return the item's new values for a `quantity` that the owner entered."""
    if quantity > 0:
        return {"quantity": quantity, "status": "in_stock"}
    # Pieces that an audit writes off were not sold.
    return {"quantity": 0, "status": "missing" if item.status == "in_stock" else item.status}
