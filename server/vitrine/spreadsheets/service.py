"""Uploading a file and changing how it is read.

These functions take a `StoreAccess`, because they parse between two short transactions and hold
neither the store's lock nor a connection meanwhile.
"""

from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from vitrine.errors import ConflictError, NotFoundError
from vitrine.locations.service import get_referenced_location
from vitrine.spreadsheets.headers import guess_column_indexes
from vitrine.spreadsheets.models import ImportRow
from vitrine.spreadsheets.planning import plan_import
from vitrine.spreadsheets.plans import ImportOptions, compress_model, decompress_model
from vitrine.spreadsheets.schemas import ImportPreview, ImportUpdate
from vitrine.spreadsheets.stock import fetch_stock_snapshot
from vitrine.spreadsheets.tables import Table, get_sample_values, read_table
from vitrine.stores.access import StoreAccess, StoreContext

MAX_STORED_IMPORT_COUNT = 10


def get_import_row(context: StoreContext, import_id: UUID) -> ImportRow:
    row = context.session.get(ImportRow, (context.store.id, import_id))
    if row is None:
        raise NotFoundError("This import has expired. Choose the file again.")
    return row


def _get_pending_row(context: StoreContext, import_id: UUID) -> ImportRow:
    row = get_import_row(context, import_id)
    if row.result:
        raise ConflictError("import_committed", "This file has already been imported.")
    return row


def _insert_import(context: StoreContext, row: ImportRow, preview: ImportPreview) -> ImportPreview:
    """Store `row`, and return `preview` so that it becomes the request's stored response."""
    oldest_ids = (
        select(ImportRow.id)
        .filter_by(store_id=context.store.id)
        .order_by(ImportRow.created_at.desc())
        .offset(MAX_STORED_IMPORT_COUNT - 1)
    )
    context.session.execute(
        delete(ImportRow).filter_by(store_id=context.store.id).where(ImportRow.id.in_(oldest_ids))
    )
    context.session.add(row)
    return preview


def create_import(access: StoreAccess, file: BinaryIO, file_name: str) -> ImportPreview:
    table = read_table(file, file_name)
    sample_values = [get_sample_values(table.rows, index) for index in range(len(table.headers))]
    options = ImportOptions(column_indexes=guess_column_indexes(table.headers, sample_values))
    preview, plan = plan_import(uuid4(), table, options, access.read(fetch_stock_snapshot))
    row = ImportRow(
        store_id=access.store_id,
        id=preview.id,
        options=options.model_dump(mode="json"),
        compressed_table=compress_model(table),
        compressed_plan=compress_model(plan),
    )
    return access.write(_insert_import, row, preview)


def _load_import(
    context: StoreContext, import_id: UUID, request: ImportUpdate
) -> tuple[bytes, ImportOptions]:
    row = _get_pending_row(context, import_id)
    if request.defaults.location_id:
        get_referenced_location(context, request.defaults.location_id)
    return row.compressed_table, ImportOptions.model_validate(row.options)


def update_import(access: StoreAccess, import_id: UUID, request: ImportUpdate) -> ImportPreview:
    compressed_table, options = access.read(_load_import, import_id, request)
    table = decompress_model(Table, compressed_table)
    options.apply_update(request, column_count=len(table.headers))
    stock = access.read(fetch_stock_snapshot)
    if options.defaults.location_id not in stock.location_names:
        options.defaults.location_id = None
    preview, plan = plan_import(import_id, table, options, stock)
    compressed_plan = compress_model(plan)

    def save_plan(context: StoreContext) -> ImportPreview:
        row = _get_pending_row(context, import_id)
        row.options = options.model_dump(mode="json")
        row.compressed_plan = compressed_plan
        return preview

    return access.write(save_plan)
