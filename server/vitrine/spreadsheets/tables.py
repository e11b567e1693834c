"""Turns an uploaded file into a table: column names and the rows under them."""

from statistics import median_low
from typing import BinaryIO

from openpyxl.utils import get_column_letter
from pydantic import BaseModel, ConfigDict

from vitrine.errors import TooLargeError
from vitrine.spreadsheets.cells import (
    MAX_ROW_COUNT,
    Row,
    TooManyRowsError,
    UnreadableFileError,
    format_cell,
    truncate_text,
)
from vitrine.spreadsheets.csv_files import read_csv
from vitrine.spreadsheets.headers import (
    append_units,
    find_header_index,
    get_header_texts,
    merge_header_rows,
)
from vitrine.spreadsheets.merged_cells import record_variant_cells
from vitrine.spreadsheets.xlsx_reading import read_xlsx

MAX_FILE_MEGABYTES = 25
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
SAMPLE_ROW_COUNT = 200

ZIP_SIGNATURE = b"PK\x03\x04"
OTHER_FILE_KINDS = {
    (b"\xd0\xcf\x11\xe0",): "an older Excel file (.xls), or has a password",
    (b"%PDF-",): "a PDF",
    (b"\xff\xd8\xff", b"\x89PNG", b"GIF8"): "a picture",
    (b"<",): "a web page or an XML file",
    (b"{", b"[{"): "not a spreadsheet",
}


class Table(BaseModel):
    model_config = ConfigDict(ser_json_inf_nan="strings")

    file_name: str
    # None for XLSX.
    delimiter: str | None
    notices: list[str]
    # The title rows and the header, which a report may repeat on each page.
    leading_rows: list[Row]
    headers: list[str]
    rows: list[Row]
    # CSV rows in which an unquoted delimiter has moved cells into the wrong columns.
    shifted_row_numbers: set[int]


def get_sample_values(rows: list[Row], column_index: int) -> list[str]:
    """Return the distinct values of a column in the first rows."""
    texts = (format_cell(row.get_cell(column_index)) for row in rows[:SAMPLE_ROW_COUNT])
    return list(dict.fromkeys(truncate_text(text) for text in texts if text))


def _read_headers(rows: list[Row]) -> tuple[list[str], int]:
    """Return the column names, which may span two rows, and the index of the first data row."""
    index = find_header_index(rows)
    if index is None:
        return [], 0
    headers = get_header_texts(rows[index])
    texts_below = get_header_texts(rows[index + 1]) if index + 1 < len(rows) else []
    has_data_below = any(char.isdigit() for text in texts_below for char in text)
    merged_headers = append_units(headers, texts_below) or merge_header_rows(headers, texts_below)
    if merged_headers and not has_data_below:
        return merged_headers, index + 2
    texts_above = get_header_texts(rows[index - 1]) if index else []
    return merge_header_rows(texts_above, headers) or headers, index + 1


def _find_shifted_rows(header_rows: list[Row], data_rows: list[Row]) -> set[int]:
    usual_width = median_low(row.width for row in data_rows)
    width = max((row.width for row in header_rows), default=usual_width)
    # Some programs end every data row, but not the header, with a delimiter.
    return {
        row.number
        for row in data_rows
        if len(row.cells) > width or row.width > max(width, usual_width)
    }


def _read_content(file: BinaryIO) -> bytes:
    content = file.read(MAX_FILE_BYTES + 1)
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(
            f"This file is larger than {MAX_FILE_MEGABYTES} MB. Import it in parts."
        )
    for signatures, description in OTHER_FILE_KINDS.items():
        if content.startswith(signatures):
            raise UnreadableFileError(f"This is {description}. Save the list as XLSX or CSV.")
    return content


def read_table(file: BinaryIO, file_name: str) -> Table:
    """Read a CSV or XLSX file. Its content tells which: a picked file may have any name."""
    content = _read_content(file)
    delimiter = None
    if content.startswith(ZIP_SIGNATURE):
        rows, notices = read_xlsx(content)
    else:
        rows, delimiter, notices = read_csv(content)
    if not rows:
        raise UnreadableFileError("This file is empty.")

    headers, data_index = _read_headers(rows)
    leading_rows, data_rows = rows[:data_index], rows[data_index:]
    if not data_rows:
        raise UnreadableFileError("This file has column names but no items.")
    if len(data_rows) > MAX_ROW_COUNT:
        raise TooManyRowsError

    record_variant_cells(data_rows, headers)
    headers += [""] * (max(len(row.cells) for row in data_rows) - len(headers))
    return Table.model_construct(
        file_name=truncate_text(file_name),
        delimiter=delimiter,
        notices=notices,
        leading_rows=leading_rows,
        headers=[
            header or f"Column {get_column_letter(number)}"
            for number, header in enumerate(headers, start=1)
        ],
        rows=data_rows,
        shifted_row_numbers=_find_shifted_rows(leading_rows, data_rows) if delimiter else set(),
    )
