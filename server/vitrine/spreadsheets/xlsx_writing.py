"""Writes the stock as an XLSX workbook."""

import io
import re
from collections.abc import Iterable, Sequence

from xlsxwriter import Workbook
from xlsxwriter.worksheet import Worksheet

from vitrine.spreadsheets.fields import FIELD_LABELS, format_value
from vitrine.spreadsheets.schemas import ImportField

TEXT_FORMAT = "@"
NUMBER_FORMATS: dict[ImportField, str] = {
    "karat": "General",
    "grossWeightG": "0.000",
    "netWeightG": "0.000",
    "price": "General",
    "quantity": "General",
}
WIDE_FIELDS: set[ImportField] = {"name", "stoneDetails", "rfidTagId", "barcodeId", "notes"}
COLUMN_WIDTH = 16
WIDE_COLUMN_WIDTH = 30
# `write_string` copies `<r>…</r>` into the file as XML, and escapes only the first of two
# `_xHHHH_` sequences that share an underscore.
MISENCODED_TEXT = re.compile(r"\A<r>.*</r>\Z|_x\w{4}_x\w{4}_", re.DOTALL)


def _write_record(sheet: Worksheet, row_index: int, record: Sequence[object]) -> None:
    for column_index, (field, value) in enumerate(zip(FIELD_LABELS, record, strict=True)):
        if value is None or value == "":
            continue
        if field in NUMBER_FORMATS:
            sheet.write_number(row_index, column_index, value)
        elif MISENCODED_TEXT.search(text := format_value(field, value)):
            # One run per character, so that no run holds markup or an escape sequence.
            sheet.write_rich_string(row_index, column_index, *text)
        else:
            sheet.write_string(row_index, column_index, text)


def write_xlsx(records: Iterable[Sequence[object]]) -> bytes:
    """Write `records`, whose values are in the order of `FIELD_LABELS`, under a header row."""
    output = io.BytesIO()
    with Workbook(output, {"constant_memory": True}) as workbook:
        sheet = workbook.add_worksheet("Stock")
        sheet.freeze_panes(1, 0)
        for index, field in enumerate(FIELD_LABELS):
            width = WIDE_COLUMN_WIDTH if field in WIDE_FIELDS else COLUMN_WIDTH
            # Cells inherit it. It also keeps a tag as text in rows that the user adds.
            style = workbook.add_format({"num_format": NUMBER_FORMATS.get(field, TEXT_FORMAT)})
            sheet.set_column(index, index, width, style)
        sheet.write_row(0, 0, FIELD_LABELS.values(), workbook.add_format({"bold": True}))
        for row_index, record in enumerate(records, start=1):
            _write_record(sheet, row_index, record)
    return output.getvalue()
