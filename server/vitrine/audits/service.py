"""Starting, closing, discarding and reading audits."""

from uuid import UUID

from sqlalchemy import cast, func, or_, select
from sqlalchemy.dialects.postgresql import JSONB

from vitrine.audits.counting import get_line_result
from vitrine.audits.lines import insert_item_lines, is_line_of
from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import Audit, AuditCreate, AuditLine, AuditLineWithResult
from vitrine.database import get_current_time
from vitrine.errors import ConflictError, InvalidFieldError, NotAMemberError, NotFoundError
from vitrine.items.models import ItemEventRow, ItemRow
from vitrine.locations.service import fetch_location_names
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.stores.access import StoreContext


def find_open_audit(context: StoreContext) -> AuditRow | None:
    statement = select(AuditRow).filter_by(store_id=context.store.id, status="open")
    return context.session.scalar(statement)


def get_audit_row(context: StoreContext, audit_id: UUID) -> AuditRow:
    audit = context.session.get(AuditRow, (context.store.id, audit_id))
    if audit is None:
        raise NotFoundError("This audit no longer exists.")
    return audit


def _get_open_audit_row(context: StoreContext, audit_id: UUID) -> AuditRow:
    audit = get_audit_row(context, audit_id)
    if audit.status != "open":
        raise ConflictError("audit_not_open", "This audit is already closed.")
    return audit


def get_audit(context: StoreContext, audit_id: UUID) -> Audit:
    return Audit.model_validate(get_audit_row(context, audit_id))


def list_audits(context: StoreContext, page: PageRequest) -> Page[Audit]:
    statement = select(AuditRow).filter_by(store_id=context.store.id)
    return fetch_page(
        context.session, statement, page, schema=Audit, key=AuditRow.started_at, is_descending=True
    )


def _validate_new_audit(context: StoreContext, request: AuditCreate) -> None:
    if request.store_id != context.store.id:
        raise NotAMemberError
    if open_audit := find_open_audit(context):
        message = f"“{open_audit.name}” is still open. Close it before starting another audit."
        raise ConflictError("audit_already_open", message)
    if context.session.get(AuditRow, (context.store.id, request.id)):
        raise ConflictError("duplicate_id", "This audit already exists.")
    if not fetch_location_names(context).keys() >= set(request.scope_location_ids):
        raise InvalidFieldError("scopeLocationIds", "One of these locations no longer exists")


def start_audit(context: StoreContext, request: AuditCreate) -> Audit:
    _validate_new_audit(context, request)
    session = context.session
    last_event_sequence = session.scalar(
        select(func.max(ItemEventRow.sequence)).filter_by(store_id=context.store.id)
    )
    audit = AuditRow(
        **request.model_dump(),
        started_by=context.user_id,
        started_by_email=context.user_email,
        start_event_sequence=last_event_sequence or 0,
    )
    session.add(audit)
    session.flush()

    item_conditions = [ItemRow.status == "in_stock"]
    if request.scope_location_ids:
        item_conditions.append(ItemRow.location_id.in_(request.scope_location_ids))
    insert_item_lines(session, audit, *item_conditions, is_expected=True)

    # An in-stock item with quantity 0 is found from the start: counted equals expected.
    counts = select(func.count(), func.count().filter(AuditLineRow.expected_qty == 0))
    audit.expected_count, audit.found_count = session.execute(counts.where(is_line_of(audit))).one()
    audit.missing_count = audit.expected_count - audit.found_count
    return Audit.model_validate(audit)


def close_audit(context: StoreContext, audit_id: UUID) -> Audit:
    audit = _get_open_audit_row(context, audit_id)
    audit.status = "closed"
    audit.closed_at = get_current_time()
    audit.closed_by = context.user_id
    audit.closed_by_email = context.user_email
    return Audit.model_validate(audit)


def discard_audit(context: StoreContext, audit_id: UUID) -> None:
    context.session.delete(_get_open_audit_row(context, audit_id))
    context.add_tombstone("audit", audit_id)


def _add_result(line: AuditLine, audit: AuditRow) -> AuditLineWithResult:
    last_entry = next(reversed(line.counted_entries), None)
    return AuditLineWithResult(
        **vars(line),
        result=get_line_result(line, audit.status),
        scanned_by=last_entry.user_id if last_entry else None,
        scanned_at=last_entry.occurred_at if last_entry else None,
    )


def list_lines(
    context: StoreContext, audit_id: UUID, page: PageRequest
) -> Page[AuditLineWithResult]:
    """List an audit's lines, without the unexpected ones that were removed or undone."""
    audit = get_audit_row(context, audit_id)
    has_late_entry = cast(AuditLineRow.entries, JSONB).contains([{"isLate": True}])
    statement = select(AuditLineRow).where(
        is_line_of(audit),
        or_(AuditLineRow.is_expected, AuditLineRow.counted_qty > 0, has_late_entry),
    )
    lines = fetch_page(context.session, statement, page, schema=AuditLine, key=AuditLineRow.id)
    results = [_add_result(line, audit) for line in lines.results]
    return Page(results=results, next_cursor=lines.next_cursor)
