"""Tells the headings and totals of a printed report from its items."""

import re
from collections.abc import Iterable, Mapping
from statistics import median_high

from vitrine.spreadsheets.cells import Cell, Row, format_cell, truncate_text
from vitrine.spreadsheets.fields import IDENTIFIER_FIELDS
from vitrine.spreadsheets.merged_cells import fill_merged_cells
from vitrine.spreadsheets.schemas import ImportField, SkippedImportRow
from vitrine.spreadsheets.tables import SAMPLE_ROW_COUNT, Table

# In a narrower list, a row with one value is an item and not a heading.
MIN_REPORT_WIDTH = 3
HEADING_REASON = "Heading"

TOTAL_WORD = r"((grand|sub|sous)[ -]?)?(totals?|totale|summe|zwischensumme|gesamt|sum)"
TOTAL_LABEL = re.compile(rf"^\W*{TOTAL_WORD}(\s|\W*$)|\s{TOTAL_WORD}\W*$", re.IGNORECASE)
BARE_TOTAL_LABEL = re.compile(rf"{TOTAL_WORD}\W*", re.IGNORECASE)
FIGURE = re.compile(r"[\W\d]+(g|gms?|pcs|items|tags)?", re.IGNORECASE)
COUNT = re.compile(r"([1-9]\d{0,5})( \w+)?")


def _get_words(cells: list[Cell]) -> list[str]:
    """Return the cells that hold more than a figure."""
    texts = (truncate_text(cell) for cell in cells if isinstance(cell, str) and cell)
    return [text for text in texts if not FIGURE.fullmatch(text)]


def _get_filled_cells(row: Row, indexes: Iterable[int]) -> list[Cell]:
    return [cell for index in indexes if (cell := row.get_cell(index)) != ""]


def _is_identifier(cell: Cell, item_count: int) -> bool:
    """Return False for a total's label, and for a count of the items above."""
    text = truncate_text(format_cell(cell))
    if count := COUNT.fullmatch(text):
        return int(count[1]) > item_count
    return not TOTAL_LABEL.search(text)


def _has_total_label(row: Row) -> bool:
    words = _get_words(row.cells)
    if len(words) == 1:
        return bool(TOTAL_LABEL.search(words[0]))
    return len(words) == 2 and any(BARE_TOTAL_LABEL.fullmatch(word) for word in words)


def split_report_rows(
    table: Table, column_indexes: Mapping[ImportField, int]
) -> tuple[list[Row], list[SkippedImportRow]]:
    """Return the rows that describe items, and the others."""
    indexes = list(column_indexes.values())
    identifier_indexes = [
        column_indexes[field] for field in column_indexes.keys() & IDENTIFIER_FIELDS
    ]
    sample = [_get_filled_cells(row, indexes) for row in table.rows[:SAMPLE_ROW_COUNT]]
    wide_sample = [cells for cells in sample if len(cells) >= MIN_REPORT_WIDTH]
    is_report = len(wide_sample) * 3 >= len(sample)
    items_have_words = (
        is_report and median_high(len(_get_words(cells)) for cells in wide_sample) > 0
    )
    leading_cells = [row.cells for row in table.leading_rows]

    def find_skip_reason(row: Row, item_count: int) -> str | None:
        cells = _get_filled_cells(row, indexes)
        if row.cells in leading_cells:
            return "Repeated heading"
        identifiers = _get_filled_cells(row, identifier_indexes)
        if not any(_is_identifier(cell, item_count) for cell in identifiers) and (
            _has_total_label(row) or (items_have_words and cells and not _get_words(cells))
        ):
            return "Total"
        if is_report and len(cells) == 1:
            return HEADING_REASON
        return None if cells else "Nothing in the chosen columns"

    item_rows: list[Row] = []
    skipped_rows = []
    heading = ""
    for row in table.rows:
        if reason := find_skip_reason(row, len(item_rows)):
            text = truncate_text(" · ".join(format_cell(cell) for cell in row.cells if cell != ""))
            skipped_rows.append(SkippedImportRow(row_number=row.number, reason=reason, text=text))
            if reason == HEADING_REASON:
                heading = text
        else:
            item_row = fill_merged_cells(row, column_indexes)
            item_rows.append(item_row._replace(heading=heading) if heading else item_row)
    return item_rows, skipped_rows
