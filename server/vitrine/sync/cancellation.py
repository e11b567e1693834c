"""Settles mutations whose outcome the phone does not know: each was applied, or never will be."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select

from vitrine.audits.models import ReceivedEntryRow
from vitrine.audits.service import get_audit_row
from vitrine.bulk import insert_rows
from vitrine.database import is_any_of
from vitrine.stores.access import StoreContext
from vitrine.sync.models import StoredResponseRow
from vitrine.sync.schemas import CancellationRequest, CancellationResult

# No line has this id, so an undo of a cancelled entry is refused.
CANCELLED_LINE_ID = UUID(int=0)
# No request has this request line, so `run_once` refuses any request with a cancelled key.
CANCELLED_REQUEST_LINE = "cancelled"


def _cancel_requests(context: StoreContext, mutation_ids: set[UUID]) -> list[UUID]:
    scope = {"store_id": context.store.id, "user_id": context.user_id}
    keys = {str(mutation_id) for mutation_id in mutation_ids}
    statement = (
        select(StoredResponseRow.idempotency_key, StoredResponseRow.status_code)
        .filter_by(**scope)
        .where(is_any_of(StoredResponseRow.idempotency_key, keys))
    )
    statuses = {row.idempotency_key: row.status_code for row in context.session.execute(statement)}
    context.session.add_all(
        StoredResponseRow(
            **scope,
            idempotency_key=key,
            request_line=CANCELLED_REQUEST_LINE,
            status_code=HTTPStatus.CONFLICT.value,
            body=b"",
        )
        for key in keys - statuses.keys()
    )
    return [UUID(key) for key, status in statuses.items() if status < HTTPStatus.BAD_REQUEST]


def _cancel_entries(context: StoreContext, audit_id: UUID, entry_ids: set[UUID]) -> list[UUID]:
    audit = get_audit_row(context, audit_id)
    statement = select(ReceivedEntryRow.id, ReceivedEntryRow.line_id).where(
        ReceivedEntryRow.is_in_audit(audit.store_id, audit.id),
        is_any_of(ReceivedEntryRow.id, entry_ids),
    )
    line_ids = {row.id: row.line_id for row in context.session.execute(statement)}
    # `record_entries` ignores an entry that is marked as received.
    cancelled_rows = [
        {
            "store_id": audit.store_id,
            "audit_id": audit.id,
            "id": entry_id,
            "line_id": CANCELLED_LINE_ID,
        }
        for entry_id in entry_ids - line_ids.keys()
    ]
    insert_rows(context.session, ReceivedEntryRow, cancelled_rows)
    return [entry_id for entry_id, line_id in line_ids.items() if line_id != CANCELLED_LINE_ID]


def cancel_mutations(context: StoreContext, request: CancellationRequest) -> CancellationResult:
    mutation_ids = set(request.mutation_ids)
    if request.audit_id:
        applied_ids = _cancel_entries(context, request.audit_id, mutation_ids)
    else:
        applied_ids = _cancel_requests(context, mutation_ids)
    return CancellationResult(applied_ids=applied_ids)
