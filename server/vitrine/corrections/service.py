"""Previewing and applying the corrections of a closed audit."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from vitrine.audits.lines import find_lines, is_line_of
from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import Audit, AuditLine
from vitrine.audits.service import get_audit_row
from vitrine.corrections.queries import (
    IS_DISCREPANT_LINE,
    fetch_audit_locations,
    fetch_discrepancies,
)
from vitrine.corrections.rules import (
    AuditLocations,
    Decision,
    Discrepancy,
    compute_entered_stock,
    decide_corrections,
    get_quantity_delta,
)
from vitrine.corrections.schemas import (
    Correction,
    CorrectionKind,
    CorrectionSelection,
    CorrectionsRequest,
    QuantityChange,
    StockValues,
)
from vitrine.database import get_current_time
from vitrine.errors import ConflictError, InvalidFieldError
from vitrine.items.schemas import Item
from vitrine.items.writes import ItemChange, change_items, set_quantity_count_times
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.stores.access import StoreContext


class StalePreviewError(ConflictError):
    def __init__(self) -> None:
        super().__init__("stale_preview", "The stock has changed. Review the corrections again.")


def _get_closed_audit_row(context: StoreContext, audit_id: UUID) -> AuditRow:
    audit = get_audit_row(context, audit_id)
    if audit.status == "open":
        raise ConflictError("audit_not_closed", "Close the audit before applying corrections.")
    return audit


def _get_stock_values(item: Item, locations: AuditLocations) -> StockValues:
    return StockValues(
        status=item.status,
        quantity=item.quantity,
        location_id=item.location_id,
        location_name=locations.names_by_id[item.location_id],
    )


def _serialize_correction(
    discrepancy: Discrepancy, kind: CorrectionKind, decision: Decision, locations: AuditLocations
) -> Correction:
    line, item = discrepancy.line, discrepancy.item
    details = item or line
    corrected_item = item.model_copy(update=decision.values) if item and decision.values else None
    return Correction(
        item_id=line.id,
        kind=kind,
        mode=decision.mode,
        skip_reason=decision.skip_reason,
        product_code=details.product_code,
        name=details.name,
        category=details.category,
        metal_type=details.metal_type,
        colour=details.colour,
        photo_url=item.photo_url if item else None,
        expected_qty=line.expected_qty,
        counted_qty=line.counted_qty,
        current=_get_stock_values(item, locations) if item else None,
        proposed=_get_stock_values(corrected_item, locations) if corrected_item else None,
        quantity_changes=[
            QuantityChange(
                delta=get_quantity_delta(event),
                reason=event.reason,
                user_email=event.user_email,
                at=event.at,
            )
            for event in discrepancy.list_events("qty")
        ],
    )


def list_corrections(context: StoreContext, audit_id: UUID, page: PageRequest) -> Page[Correction]:
    audit = _get_closed_audit_row(context, audit_id)
    if audit.status == "applied":
        return Page(results=[], next_cursor=None)

    statement = select(AuditLineRow).where(is_line_of(audit), IS_DISCREPANT_LINE)
    lines = fetch_page(context.session, statement, page, schema=AuditLine, key=AuditLineRow.id)
    locations = fetch_audit_locations(context, audit)
    corrections = [
        _serialize_correction(discrepancy, kind, decision, locations)
        for discrepancy in fetch_discrepancies(context, audit, lines.results)
        for kind, decision in decide_corrections(discrepancy, locations).items()
    ]
    return Page(results=corrections, next_cursor=lines.next_cursor)


def _resolve_values(
    item: Item, decision: Decision, selection: CorrectionSelection | None, locations: AuditLocations
) -> Mapping[str, object]:
    """Return what one correction sets on `item`, given the owner's `selection` of it."""
    if selection is None:
        return decision.values if decision.mode == "automatic" else {}
    if (
        decision.mode == "skipped"
        or (decision.mode == "needs_quantity") != (selection.quantity is not None)
        or selection.base_quantity not in (None, item.quantity)
    ):
        raise StalePreviewError
    if selection.quantity is not None:
        return compute_entered_stock(item, selection.quantity)
    if selection.location_id in (None, decision.values.get("location_id")):
        return decision.values
    if "location_id" not in decision.values:
        raise InvalidFieldError("locationId", "This correction does not move the item")
    if selection.location_id not in locations.scope_ids:
        raise InvalidFieldError("locationId", "Choose a location that the audit covered")
    return {**decision.values, "location_id": selection.location_id}


def apply_corrections(context: StoreContext, audit_id: UUID, request: CorrectionsRequest) -> Audit:
    audit = _get_closed_audit_row(context, audit_id)
    if audit.status == "applied":
        return Audit.model_validate(audit)

    now = get_current_time()
    locations = fetch_audit_locations(context, audit)
    lines = find_lines(context.session, audit, IS_DISCREPANT_LINE)
    selections = {
        (selection.item_id, selection.kind): selection for selection in request.selections
    }
    changes = []
    count_times: dict[UUID, datetime] = {}
    for discrepancy in fetch_discrepancies(context, audit, lines):
        line, item = discrepancy.line, discrepancy.item
        if item is None:
            continue
        item_values: dict[str, object] = {}
        for kind, decision in decide_corrections(discrepancy, locations).items():
            selection = selections.pop((item.id, kind), None)
            values = _resolve_values(item, decision, selection, locations)
            item_values.update(values)
            if "quantity" in values:
                is_entered = decision.mode == "needs_quantity"
                count_times[item.id] = now if is_entered else line.counted_entries[-1].occurred_at
        changes.append(ItemChange(item, item_values, f"Correction from “{audit.name}”", now))
    if selections:
        raise StalePreviewError

    change_items(context, changes)
    set_quantity_count_times(context, count_times)
    audit.status = "applied"
    audit.applied_at = now
    return Audit.model_validate(audit)
