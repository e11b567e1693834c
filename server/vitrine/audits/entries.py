"""Records a batch of scans, manual counts and undos, with a fixed number of statements."""

from collections import Counter
from collections.abc import Collection, Iterable, Mapping
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from vitrine.audits.counting import add_entry, get_line_result, undo_entry
from vitrine.audits.lines import (
    IS_LINE_OF_AUDIT,
    create_lookup_parameters,
    derive_unregistered_line_id,
    find_lines_by_id,
    insert_item_lines,
    save_lines,
)
from vitrine.audits.models import AuditLineRow, AuditRow, ReceivedEntryRow
from vitrine.audits.schemas import (
    Audit,
    AuditEntry,
    EntryBatch,
    EntryBatchResult,
    LineCount,
    LineEntry,
    LineResult,
    RejectedEntry,
)
from vitrine.audits.service import get_audit_row
from vitrine.bulk import insert_rows
from vitrine.database import is_any_of
from vitrine.items.models import ItemRow
from vitrine.items.queries import find_item_ids_by_tag
from vitrine.locations.service import fetch_location_names
from vitrine.query_scopes import AUDIT_ID, STORE_ID, select_by_keys
from vitrine.stores.access import StoreContext

UNKNOWN_LINE_MESSAGE = "This piece is not part of the audit."
COUNTED_FIELDS = ["entries", "counted_qty", "counted_location_id", "scanned_tag"]

RECEIVED_ENTRIES_BY_ID = select_by_keys(
    select(ReceivedEntryRow.id, ReceivedEntryRow.line_id).where(
        ReceivedEntryRow.is_in_audit(STORE_ID, AUDIT_ID)
    ),
    ReceivedEntryRow.id,
)
EXPECTED_LINES_BY_TAG = union_all(
    *(
        select_by_keys(
            select(tag, AuditLineRow.id).where(IS_LINE_OF_AUDIT, AuditLineRow.is_expected), tag
        )
        for tag in (AuditLineRow.rfid_tag_id, AuditLineRow.barcode_id)
    )
)


def _find_line_ids_by_entry_id(
    session: Session, audit: AuditRow, entries: Collection[AuditEntry]
) -> dict[UUID, UUID]:
    """Look up which of `entries`, and of the entries that they undo, were received before."""
    entry_ids = [entry.id for entry in entries]
    entry_ids += [entry.entry_id for entry in entries if entry.kind == "undo"]
    rows = session.execute(RECEIVED_ENTRIES_BY_ID, create_lookup_parameters(audit, entry_ids))
    return dict(rows.all())


def _resolve_tags(context: StoreContext, audit: AuditRow, tags: set[str]) -> dict[str, UUID]:
    """Return each tag's line id, and create the unexpected lines that do not exist yet.

    A tag matches the tags that lines had at the start, then the items' current tags.
    """
    session = context.session
    rows = session.execute(EXPECTED_LINES_BY_TAG, create_lookup_parameters(audit, tags))
    line_ids: dict[str, UUID] = dict(rows.all())
    other_tags = tags - line_ids.keys()
    if not other_tags:
        return line_ids

    item_ids = find_item_ids_by_tag(context, other_tags)
    unregistered_ids = {
        tag: derive_unregistered_line_id(audit.id, tag) for tag in other_tags - item_ids.keys()
    }
    candidate_ids = [*item_ids.values(), *unregistered_ids.values()]
    existing_ids = set(find_lines_by_id(session, audit, candidate_ids, LineCount))

    new_item_ids = set(item_ids.values()) - existing_ids
    insert_item_lines(session, audit, is_any_of(ItemRow.id, new_item_ids), is_expected=False)
    new_rows = [{"id": line_id} for line_id in set(unregistered_ids.values()) - existing_ids]
    insert_rows(session, AuditLineRow, new_rows, store_id=audit.store_id, audit_id=audit.id)
    return line_ids | item_ids | unregistered_ids


def _get_line_id(
    entry: AuditEntry, line_ids_by_tag: Mapping[str, UUID], line_ids: Mapping[UUID, UUID]
) -> UUID | None:
    if entry.kind == "scan":
        return line_ids_by_tag[entry.tag]
    return line_ids.get(entry.entry_id) if entry.kind == "undo" else entry.line_id


def _apply_entry(
    context: StoreContext,
    line: LineCount,
    entry: AuditEntry,
    location_ids: Collection[UUID],
    *,
    is_late: bool,
) -> None:
    if entry.kind == "undo":
        undo_entry(line, entry.entry_id, is_late=is_late)
        return

    location_id = None
    if entry.kind == "scan":
        line.scanned_tag = entry.tag
        # The scan counts even if the location that was being counted has since been deleted.
        location_id = entry.location_id if entry.location_id in location_ids else None
    line_entry = LineEntry(
        id=entry.id,
        kind=entry.kind,
        quantity=entry.quantity if entry.kind == "count" else None,
        location_id=location_id,
        user_id=context.user_id,
        user_email=context.user_email,
        occurred_at=entry.occurred_at,
        is_late=is_late,
    )
    add_entry(line, line_entry)


def _count_results(lines: Iterable[LineCount]) -> Counter[LineResult]:
    return Counter(
        get_line_result(line, "closed") for line in lines if line.is_expected or line.counted_qty
    )


def _update_counts(
    audit: AuditRow, before: Counter[LineResult], after: Counter[LineResult]
) -> None:
    audit.found_count += after["found"] - before["found"]
    audit.short_count += after["short"] - before["short"]
    audit.missing_count += after["missing"] - before["missing"]
    audit.unexpected_count += after["unexpected"] - before["unexpected"]


def record_entries(context: StoreContext, audit_id: UUID, batch: EntryBatch) -> EntryBatchResult:
    session = context.session
    audit = get_audit_row(context, audit_id)
    line_ids = _find_line_ids_by_entry_id(session, audit, batch.scans)
    entries = {entry.id: entry for entry in batch.scans if entry.id not in line_ids}.values()

    tags = {entry.tag for entry in entries if entry.kind == "scan"}
    line_ids_by_tag = _resolve_tags(context, audit, tags)
    for entry in entries:
        if line_id := _get_line_id(entry, line_ids_by_tag, line_ids):
            line_ids[entry.id] = line_id
    lines = find_lines_by_id(session, audit, line_ids.values(), LineCount)
    accepted = {entry.id: entry for entry in entries if line_ids.get(entry.id) in lines}

    location_ids = fetch_location_names(context).keys()
    counts_before = _count_results(lines.values())
    for entry in accepted.values():
        line = lines[line_ids[entry.id]]
        _apply_entry(context, line, entry, location_ids, is_late=audit.status != "open")
    _update_counts(audit, counts_before, _count_results(lines.values()))

    save_lines(session, audit, lines.values(), COUNTED_FIELDS)
    received_rows = [{"id": entry_id, "line_id": line_ids[entry_id]} for entry_id in accepted]
    insert_rows(
        session, ReceivedEntryRow, received_rows, store_id=audit.store_id, audit_id=audit.id
    )

    rejected_entries = [
        RejectedEntry(id=entry.id, message=UNKNOWN_LINE_MESSAGE)
        for entry in entries
        if entry.id not in accepted
    ]
    return EntryBatchResult(**vars(Audit.model_validate(audit)), rejected_entries=rejected_entries)
