"""Writes the stock as an XLSX workbook."""

import io
import re
from collections.abc import Iterable, Sequence

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_GENERAL, FORMAT_TEXT
from openpyxl.utils import get_column_letter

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


def _fill_cell(cell: Cell, field: ImportField, value: object) -> Cell | None:
    if value is None or value == "":
        return None
    if field in NUMBER_FORMATS:
        cell.value = value
    else:
        text = format_value(field, value)
        cell.value = NEEDS_ESCAPE.sub(lambda match: f"_x{ord(match[0]):04X}_", text)
        # openpyxl types text that starts with "=" as a formula.
        cell.data_type = "s"
    return cell


def write_xlsx(records: Iterable[Sequence[object]]) -> bytes:
    """Write `records`, whose values are in the order of `FIELD_LABELS`, under a header row."""
    workbook = Workbook(write_only=True)
    sheet = workbook.create_sheet("Stock")
    sheet.freeze_panes = "A2"
    header_cells = [WriteOnlyCell(sheet, label) for label in FIELD_LABELS.values()]
    # `append` writes a row at once, so all rows can share these cells, which are slow to style.
    data_cells = [WriteOnlyCell(sheet) for _ in FIELD_LABELS]
    for index, field in enumerate(FIELD_LABELS):
        column = sheet.column_dimensions[get_column_letter(index + 1)]
        column.width = WIDE_COLUMN_WIDTH if field in WIDE_FIELDS else COLUMN_WIDTH
        # The column's format keeps a tag as text in rows that the user adds.
        column.number_format = NUMBER_FORMATS.get(field, FORMAT_TEXT)
        data_cells[index].number_format = column.number_format
        header_cells[index].font = Font(bold=True)
    sheet.append(header_cells)

    for record in records:
        sheet.append(list(map(_fill_cell, data_cells, FIELD_LABELS, record)))
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
