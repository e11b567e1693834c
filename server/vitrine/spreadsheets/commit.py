"""Commits an import, once."""

from uuid import UUID

from vitrine.errors import InvalidFieldError
from vitrine.spreadsheets.plan_writes import PreparedWrites, apply_writes, prepare_writes
from vitrine.spreadsheets.plans import ImportPlan, decompress_model
from vitrine.spreadsheets.schemas import ImportCommit, ImportResult
from vitrine.spreadsheets.service import get_import_row
from vitrine.stores.access import StoreAccess, StoreContext


def _prepare_commit(
    context: StoreContext, import_id: UUID, request: ImportCommit
) -> PreparedWrites | None:
    """Return None if the import has already been committed."""
    row = get_import_row(context, import_id)
    if row.result:
        return None
    plan = decompress_model(ImportPlan, row.compressed_plan)
    if plan.has_unanswered_question:
        raise InvalidFieldError("decimalSeparator", "First choose how the numbers are written.")
    if plan.invalid_count and not request.skip_invalid_rows:
        message = "Some rows have problems. Correct the file, or import without those rows."
        raise InvalidFieldError("skipInvalidRows", message)
    return prepare_writes(context, plan)


def _commit_writes(
    context: StoreContext, import_id: UUID, writes: PreparedWrites | None
) -> ImportResult:
    row = get_import_row(context, import_id)
    # A concurrent request may have committed while this one waited for the lock.
    if writes and row.result is None:
        apply_writes(context, writes)
        row.compressed_table = row.compressed_plan = b""
        row.result = ImportResult(
            created_count=len(writes.plan.new_items),
            updated_count=len(writes.changes),
            unchanged_count=writes.plan.unchanged_count,
            skipped_count=writes.plan.skipped_count + writes.plan.invalid_count,
        ).model_dump()
    return ImportResult.model_validate(row.result)


def commit_import(access: StoreAccess, import_id: UUID, request: ImportCommit) -> ImportResult:
    writes = access.read(_prepare_commit, import_id, request)
    return access.write(_commit_writes, import_id, writes)
