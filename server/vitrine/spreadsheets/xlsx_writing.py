"""Writes the stock as an XLSX workbook."""

import io
import re
from collections.abc import Iterable, Sequence

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_GENERAL, FORMAT_TEXT
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.worksheet import Worksheet

from vitrine.spreadsheets.fields import FIELD_LABELS, format_value
from vitrine.spreadsheets.schemas import ImportField

NUMBER_FORMATS: dict[ImportField, str] = {
    "karat": FORMAT_GENERAL,
    "grossWeightG": "0.000",
    "netWeightG": "0.000",
    "price": FORMAT_GENERAL,
    "quantity": FORMAT_GENERAL,
}
WIDE_FIELDS: set[ImportField] = {"name", "stoneDetails", "rfidTagId", "barcodeId", "notes"}
COLUMN_WIDTH = 16
WIDE_COLUMN_WIDTH = 30
# What XML forbids, a carriage return, which it drops, and an underscore that resembles an escape.
NEEDS_ESCAPE = re.compile("[\x00-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[0-9a-fA-F]{4})")


def _create_cell(sheet: Worksheet, field: ImportField, value: object) -> Cell | None:
    if value is None or value == "":
        return None
    if field in NUMBER_FORMATS:
        cell = WriteOnlyCell(sheet, value)
    else:
        text = NEEDS_ESCAPE.sub(lambda match: f"_x{ord(match[0]):04X}_", format_value(field, value))
        cell = WriteOnlyCell(sheet, text)
        # openpyxl types text that starts with "=" as a formula.
        cell.data_type = "s"
    cell.number_format = NUMBER_FORMATS.get(field, FORMAT_TEXT)
    return cell


def write_xlsx(records: Iterable[Sequence[object]]) -> bytes:
    """Write `records`, whose values are in the order of `FIELD_LABELS`, under a header row."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Stock")
    sheet.freeze_panes = "A2"
    header_cells = []
    for number, (field, label) in enumerate(FIELD_LABELS.items(), start=1):
        column = sheet.column_dimensions[get_column_letter(number)]
        column.width = WIDE_COLUMN_WIDTH if field in WIDE_FIELDS else COLUMN_WIDTH
        # The column's format keeps a tag as text in rows that the user adds.
        column.number_format = NUMBER_FORMATS.get(field, FORMAT_TEXT)
        header_cells.append(WriteOnlyCell(sheet, label))
        header_cells[-1].font = Font(bold=True)
    sheet.append(header_cells)

    for record in records:
        values = zip(FIELD_LABELS, record, strict=True)
        sheet.append([_create_cell(sheet, field, value) for field, value in values])
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
