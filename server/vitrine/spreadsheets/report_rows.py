"""Tells the headings and totals of a printed report from its items."""

import re
from collections.abc import Mapping
from statistics import median_high

from vitrine.spreadsheets.cells import Cell, Row, format_cell, truncate_text
from vitrine.spreadsheets.fields import IDENTIFIER_FIELDS
from vitrine.spreadsheets.schemas import ImportField, SkippedImportRow
from vitrine.spreadsheets.tables import SAMPLE_ROW_COUNT, Table

TOTAL_WORD = r"((grand|sub|sous)[ -]?)?(totals?|totale|summe|zwischensumme|gesamt|sum)"
TOTAL_LABEL = re.compile(rf"^\W*{TOTAL_WORD}(\s|\W*$)|\s{TOTAL_WORD}\W*$", re.IGNORECASE)
BARE_TOTAL_LABEL = re.compile(rf"{TOTAL_WORD}\W*", re.IGNORECASE)
FIGURE = re.compile(r"[\W\d]+(g|gms?|pcs|items|tags)?", re.IGNORECASE)
COUNT = re.compile(r"([1-9]\d{0,5})( \w+)?")


def _get_words(row: Row) -> list[str]:
    """Return the cells that hold more than a figure."""
    texts = (truncate_text(cell) for cell in row.cells if isinstance(cell, str) and cell)
    return [text for text in texts if not FIGURE.fullmatch(text)]


def _count_filled_cells(row: Row) -> int:
    return len(row.cells) - row.cells.count("")


def _is_identifier(cell: Cell, item_count: int) -> bool:
    """Return False for an empty cell, a total's label, or a count of the items above."""
    text = truncate_text(format_cell(cell))
    if count := COUNT.fullmatch(text):
        return int(count[1]) > item_count
    return text != "" and not TOTAL_LABEL.search(text)


def _is_total(row: Row, usual_word_count: int) -> bool:
    words = _get_words(row)
    if not words:
        return usual_word_count > 0
    if len(words) == 1:
        return bool(TOTAL_LABEL.search(words[0]))
    return len(words) == 2 and any(BARE_TOTAL_LABEL.fullmatch(word) for word in words)


def split_report_rows(
    table: Table, column_indexes: Mapping[ImportField, int]
) -> tuple[list[Row], list[SkippedImportRow]]:
    """Return the rows that describe items, and the others."""
    sample = table.rows[:SAMPLE_ROW_COUNT]
    wide_rows = [row for row in sample if _count_filled_cells(row) > 1]
    has_headings = len(wide_rows) * 2 >= len(sample)
    usual_word_count = median_high(len(_get_words(row)) for row in wide_rows or sample)
    identifier_indexes = [
        index for field, index in column_indexes.items() if field in IDENTIFIER_FIELDS
    ]
    leading_cells = [row.cells for row in table.leading_rows]

    item_rows: list[Row] = []
    skipped_rows = []
    for row in table.rows:
        has_identifier = any(
            _is_identifier(row.get_cell(index), len(item_rows)) for index in identifier_indexes
        )
        if row.cells in leading_cells:
            reason = "Repeated heading"
        elif not has_identifier and _is_total(row, usual_word_count):
            reason = "Total"
        elif has_headings and _count_filled_cells(row) == 1:
            reason = "Heading"
        elif all(row.get_cell(index) == "" for index in column_indexes.values()):
            reason = "Nothing in the chosen columns"
        else:
            item_rows.append(row)
            continue
        text = truncate_text(" · ".join(format_cell(cell) for cell in row.cells if cell != ""))
        skipped_rows.append(SkippedImportRow(row_number=row.number, reason=reason, text=text))
    return item_rows, skipped_rows
