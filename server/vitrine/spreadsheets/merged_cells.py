"""Gives each item a value that the file states once for several rows, as a merged cell does."""

from bisect import bisect_left, bisect_right
from collections.abc import Iterable, Mapping

from openpyxl.utils import range_boundaries

from vitrine.errors import TooLargeError
from vitrine.spreadsheets.cells import MAX_CELL_COUNT, Cell, Row
from vitrine.spreadsheets.schemas import ImportField

# A merged amount may be the total of its rows, so it stays on the first one.
AMOUNT_FIELDS: set[ImportField] = {"grossWeightG", "netWeightG", "price", "quantity"}


def record_merged_cells(rows: list[Row], merged_ranges: Iterable[str]) -> None:
    """Set `merged_cells` on the rows that `merged_ranges`, such as `D2:D6`, extend into."""
    row_numbers = [row.number for row in rows]
    cell_count = 0
    for column_number, first_number, _, last_number in map(range_boundaries, merged_ranges):
        start, end = bisect_left(row_numbers, first_number), bisect_right(row_numbers, last_number)
        cell_count += end - start
        if cell_count > MAX_CELL_COUNT:
            raise TooLargeError("This file has too many merged cells. Save it as CSV.")
        if start < end and row_numbers[start] == first_number:
            merged_cell = {column_number - 1: rows[start].get_cell(column_number - 1)}
            rows[start + 1 : end] = [
                row._replace(merged_cells=(row.merged_cells or {}) | merged_cell)
                for row in rows[start + 1 : end]
            ]


def record_variant_cells(rows: list[Row], headers: list[str]) -> None:
    """Set `merged_cells` in a Shopify export, where only a product's first variant describes it."""
    if "Handle" not in headers:
        return
    first_rows: dict[Cell, Row] = {}
    for row_index, row in enumerate(rows):
        handle = row.get_cell(headers.index("Handle"))
        first_row = first_rows.setdefault(handle, row)
        if handle and row is not first_row:
            product_cells = {
                index: first_row.get_cell(index)
                for index, header in enumerate(headers)
                if row.get_cell(index) == "" and not header.startswith(("Variant", "Option"))
            }
            rows[row_index] = row._replace(merged_cells=product_cells)


def fill_merged_cells(row: Row, column_indexes: Mapping[ImportField, int]) -> Row:
    if not row.merged_cells:
        return row
    cells = dict(enumerate(row.cells))
    for field, index in column_indexes.items():
        if index in row.merged_cells and field not in AMOUNT_FIELDS:
            cells[index] = row.merged_cells[index]
    return row._replace(cells=[cells.get(index, "") for index in range(max(cells) + 1)])
