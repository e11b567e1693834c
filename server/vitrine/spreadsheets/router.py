from collections.abc import Iterable, Sequence
from typing import Annotated, Any
from urllib.parse import unquote
from uuid import UUID

from fastapi import APIRouter, Query, Response, UploadFile

from vitrine.database import get_current_time
from vitrine.errors import ErrorResponse
from vitrine.spreadsheets import commit, service
from vitrine.spreadsheets.csv_files import write_csv
from vitrine.spreadsheets.schemas import (
    FileFormat,
    ImportCommit,
    ImportPreview,
    ImportResult,
    ImportUpdate,
)
from vitrine.spreadsheets.stock import fetch_stock_items
from vitrine.spreadsheets.xlsx_writing import write_xlsx
from vitrine.stores.access import OwnerAccess

router = APIRouter(prefix="/stores/{store_id}", tags=["spreadsheets"])

MEDIA_TYPES: dict[FileFormat, str] = {
    "csv": "text/csv",
    "xlsx": "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
BINARY_CONTENT = {"schema": {"type": "string", "format": "binary"}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": dict.fromkeys(MEDIA_TYPES.values(), BINARY_CONTENT)}
}

FormatQuery = Annotated[FileFormat, Query(alias="format")]


def _create_file_response(
    records: Iterable[Sequence[object]], file_stem: str, file_format: FileFormat
) -> Response:
    return Response(
        write_csv(records) if file_format == "csv" else write_xlsx(records),
        media_type=MEDIA_TYPES[file_format],
        headers={"Content-Disposition": f'attachment; filename="{file_stem}.{file_format}"'},
    )


@router.post("/imports", status_code=201, responses={413: {"model": ErrorResponse}})
def create_import(access: OwnerAccess, file: UploadFile) -> ImportPreview:
    """Read a CSV or XLSX file. The stock does not change until the commit."""
    # React Native's FormData percent-encodes `filename`.
    return service.create_import(access, file.file, unquote(file.filename or ""))


@router.patch("/imports/{import_id}")
def update_import(access: OwnerAccess, import_id: UUID, body: ImportUpdate) -> ImportPreview:
    return service.update_import(access, import_id, body)


@router.post("/imports/{import_id}/commit")
def commit_import(access: OwnerAccess, import_id: UUID, body: ImportCommit) -> ImportResult:
    """Apply the last preview, once. A repeated request gets the same result.

    After `stale_preview`, get a new preview with an empty PATCH, and use a new `Idempotency-Key`.
    """
    return commit.commit_import(access, import_id, body)


@router.get("/export", response_class=Response, responses=FILE_RESPONSES)
def export_stock(access: OwnerAccess, file_format: FormatQuery = "xlsx") -> Response:
    records = (item.record for item in access.read(fetch_stock_items))
    return _create_file_response(records, f"stock-{get_current_time():%Y-%m-%d}", file_format)


@router.get("/import-template", response_class=Response, responses=FILE_RESPONSES)
def get_import_template(_access: OwnerAccess, file_format: FormatQuery = "xlsx") -> Response:
    """An export without rows."""
    return _create_file_response([], "stock-template", file_format)
