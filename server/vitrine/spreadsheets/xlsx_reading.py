"""Opens an XLSX workbook, and reads the sheet that holds the stock."""

import io
from functools import partial
from zipfile import ZipFile

from openpyxl.reader.excel import ExcelReader
from openpyxl.xml.constants import PACKAGE_WORKSHEETS, SHARED_STRINGS

from vitrine.errors import DomainError, TooLargeError
from vitrine.spreadsheets.cells import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    Row,
    TooManyRowsError,
    UnreadableFileError,
    collect_rows,
    truncate_text,
)
from vitrine.spreadsheets.headers import score_header_rows
from vitrine.spreadsheets.merged_cells import record_merged_cells
from vitrine.spreadsheets.xlsx_cells import CellReader

MAX_UNPACKED_BYTES = 150 * 1024 * 1024
CHUNK_BYTES = 1024 * 1024


def _require_size_within_limits(archive: ZipFile) -> None:
    """Refuse an oversized workbook before the slow parse. `ZipFile` enforces each `file_size`."""
    if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
        raise TooLargeError("This workbook is too large to open. Save the stock sheet as CSV.")
    for name in archive.namelist():
        if name.startswith(PACKAGE_WORKSHEETS):
            with archive.open(name) as member:
                chunks = iter(partial(member.read, CHUNK_BYTES), b"")
                # A lower bound: it misses rows that end in a formatted empty cell.
                row_count = sum(chunk.count(b"</c></row>") for chunk in chunks)
            if row_count > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
                raise TooManyRowsError


def _list_visible_sheets(reader: ExcelReader) -> dict[str, str]:
    """Return each worksheet's name by its path in the archive."""
    return {
        relationship.target: sheet.name
        for sheet, relationship in reader.parser.find_sheets()
        if sheet.state == "visible" and relationship.target in reader.valid_files
    }


def _read_workbook(content: bytes) -> tuple[list[Row], list[str]]:
    reader = ExcelReader(io.BytesIO(content), keep_links=False)
    _require_size_within_limits(reader.archive)
    # The first steps of `load_workbook`. Its stylesheet step refuses a file for one invalid colour.
    reader.read_manifest()
    reader.read_workbook()
    shared_strings = reader.package.find(SHARED_STRINGS)
    cell_reader = CellReader(reader.archive, shared_strings and shared_strings.PartName.lstrip("/"))

    def score_sheet(path: str) -> tuple[bool, int]:
        rows = collect_rows(cell_reader.iterate_records(path, HEADER_SEARCH_ROW_COUNT))
        return len(rows) > 1, score_header_rows(rows)

    names_by_path = _list_visible_sheets(reader)
    scores = {path: score_sheet(path) for path in names_by_path}
    best_path = max(scores, key=lambda path: scores[path])
    notices = []
    if sum(has_rows for has_rows, _ in scores.values()) > 1:
        notices.append(
            f"Only the sheet “{truncate_text(names_by_path[best_path])}” was read. "
            "To import another, save it as its own file."
        )
    rows = collect_rows(cell_reader.iterate_records(best_path))
    record_merged_cells(rows, cell_reader.merged_ranges)
    return rows, notices


def read_xlsx(content: bytes) -> tuple[list[Row], list[str]]:
    """Return the rows of the sheet that looks most like a stock list, and notices for the user."""
    try:
        return _read_workbook(content)
    except DomainError:
        raise
    # zipfile, zlib, the XML parser and openpyxl have no common error class for a damaged file.
    except Exception as error:
        raise UnreadableFileError(
            "This file is damaged or is not an Excel workbook. Save it as XLSX or CSV."
        ) from error
