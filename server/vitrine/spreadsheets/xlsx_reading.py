"""Reads the values of an XLSX workbook."""

import io
import re
from collections.abc import Iterator
from datetime import date
from functools import partial
from itertools import islice
from zipfile import ZipFile

from defusedxml.ElementTree import fromstring
from openpyxl.cell.read_only import ReadOnlyCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.styles.numbers import BUILTIN_FORMATS, is_date_format
from openpyxl.utils.datetime import from_excel
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import ARC_STYLE, MAX_ROW, PACKAGE_WORKSHEETS

from vitrine.errors import DomainError, TooLargeError
from vitrine.spreadsheets.cells import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    Cell,
    Row,
    TooManyRowsError,
    UnreadableFileError,
    collect_rows,
    format_cell,
    truncate_text,
)
from vitrine.spreadsheets.headers import score_header_rows

MAX_UNPACKED_BYTES = 150 * 1024 * 1024
CHUNK_BYTES = 1024 * 1024
MAX_DATE_SERIAL = 2_958_465
ZERO_PADDED_FORMAT = re.compile("0{2,128}")
# XLSX writes a character that XML forbids as `_x001F_`. Surrogates are no characters.
ESCAPED_CHARACTER = re.compile("_x((?![dD][89a-fA-F])[0-9a-fA-F]{4})_")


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


def _read_text_formats(archive: ZipFile) -> dict[int, str]:
    """Return, by style index, the number formats that show a date or add leading zeros."""
    if ARC_STYLE not in archive.namelist():
        return {}
    styles = fromstring(archive.read(ARC_STYLE))
    codes = {str(format_id): code for format_id, code in BUILTIN_FORMATS.items()} | {
        element.get("numFmtId"): element.get("formatCode", "")
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    formats = (codes.get(style.get("numFmtId"), "") for style in styles.iterfind("{*}cellXfs/*"))
    return {
        index: code
        for index, code in enumerate(formats)
        if ZERO_PADDED_FORMAT.fullmatch(code) or is_date_format(code)
    }


def _convert_cell(cell: ReadOnlyCell, text_formats: dict[int, str]) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if type(value) in (int, float):
        # The public `number_format` needs the stylesheet, which is not loaded.
        text_format = text_formats.get(cell._style_id)
        if text_format and ZERO_PADDED_FORMAT.fullmatch(text_format):
            return format_cell(value).zfill(len(text_format)) if value % 1 == 0 else float(value)
        if text_format is None or not 1 <= value <= MAX_DATE_SERIAL:
            return float(value)
        value = from_excel(value)
    if isinstance(value, date):
        return f"{value:%Y-%m-%d}"
    return ESCAPED_CHARACTER.sub(lambda match: chr(int(match[1], 16)), str(value))


def _iterate_records(sheet: Worksheet, text_formats: dict[int, str]) -> Iterator[list[Cell]]:
    # Some programs declare a range that is smaller than their data.
    sheet.reset_dimensions()
    for cells in islice(sheet.iter_rows(), MAX_ROW):
        yield [_convert_cell(cell, text_formats) for cell in cells]


def _read_workbook(content: bytes) -> tuple[list[Row], list[str]]:
    reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
    _require_size_within_limits(reader.archive)
    # `load_workbook` without its stylesheet step, which refuses a file for one invalid colour.
    reader.read_manifest()
    reader.read_strings()
    reader.read_workbook()
    reader.read_worksheets()
    text_formats = _read_text_formats(reader.archive)

    def score_sheet(sheet: Worksheet) -> tuple[bool, int]:
        rows = collect_rows(islice(_iterate_records(sheet, text_formats), HEADER_SEARCH_ROW_COUNT))
        return len(rows) > 1, score_header_rows(rows)

    sheets = [sheet for sheet in reader.wb.worksheets if sheet.sheet_state == "visible"]
    scores = [score_sheet(sheet) for sheet in sheets]
    sheet = sheets[scores.index(max(scores))]
    notices = []
    if sum(has_rows for has_rows, _ in scores) > 1:
        notices.append(
            f"Only the sheet “{truncate_text(sheet.title)}” was read. "
            "To import another, save it as its own file."
        )
    return collect_rows(_iterate_records(sheet, text_formats)), notices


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
