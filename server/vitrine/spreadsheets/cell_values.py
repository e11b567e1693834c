"""Converts one cell to the value of its field."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal

from vitrine.items.schemas import ItemStatus, parse_optional_tag
from vitrine.items.tags import INVISIBLE_CHARACTERS
from vitrine.spreadsheets.cells import Cell, format_cell
from vitrine.spreadsheets.fields import (
    DECIMAL_FIELDS,
    IDENTIFIER_FIELDS,
    TAG_FIELDS,
    InvalidRowError,
)
from vitrine.spreadsheets.numbers import (
    parse_price,
    parse_quantity,
    parse_weight,
    round_to_thousandths,
)
from vitrine.spreadsheets.schemas import DecimalSeparator, ImportField
from vitrine.spreadsheets.stock import FieldValues

STATUS_WORDS: dict[ItemStatus, tuple[str, ...]] = {
    "in_stock": ("instock", "stock", "available", "active", "onhand", "unsold"),
    "sold": ("sold", "soldout", "outofstock"),
    "missing": ("missing", "lost", "stolen"),
    "archived": ("archived", "inactive", "discontinued"),
}
MULTILINE_FIELDS: set[ImportField] = {"stoneDetails", "notes"}
CODE_FIELDS: set[ImportField] = {*IDENTIFIER_FIELDS, "certificateNo"}
PLACEHOLDER = re.compile(r"[-\u2013\u2014]*|n/a|n\.a\.|na|nil|null|none|nan|\\n", re.IGNORECASE)
FORMULA_ERROR = re.compile(r"#(NULL!|DIV/0!|VALUE!|REF!|NAME\?|NUM!|N/A)")
# Spreadsheets write the exponent's sign, so `4E10250` is a tag and `4E+12` is not.
ROUNDED_NUMBER = re.compile(r"\d([.,]\d+)?E\+\d+|\d[.,]\d+E\d+", re.IGNORECASE)
MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
DATE = re.compile(rf"\d{{4}}-\d\d-\d\d|\d\d?-{MONTH}|{MONTH}-\d\d", re.IGNORECASE)
FLOATING_POINT_NOISE = Decimal("0.00001")


def _parse_status(text: str) -> ItemStatus:
    word = re.sub(r"[\W_]", "", text.lower())
    for status, words in STATUS_WORDS.items():
        if word in words:
            return status
    raise ValueError("A status is In stock, Sold, Missing or Archived")


def _require_undamaged_text(field: ImportField, text: str) -> None:
    if FORMULA_ERROR.fullmatch(text):
        raise ValueError("This cell holds a formula error")
    if field in CODE_FIELDS and ROUNDED_NUMBER.fullmatch(text):
        raise ValueError(
            "A spreadsheet has rounded this number. Format the column as text and enter it again"
        )
    if field == "size" and DATE.fullmatch(text):
        raise ValueError(
            "A spreadsheet has made this a date. Format the column as text and enter it again"
        )


def clean_code(text: str) -> str:
    return INVISIBLE_CHARACTERS.sub("", " ".join(text.split())).strip()


@dataclass(frozen=True)
class CellParser:
    decimal_separator: DecimalSeparator
    # From the header of each weight column.
    weight_units: Mapping[ImportField, str]

    def parse_cells(self, cells: Mapping[ImportField, Cell], notices: set[str]) -> FieldValues:
        """Return a value per cell, None for an empty one. Karat stays text."""
        values: FieldValues = {}
        for field, cell in cells.items():
            try:
                values[field] = self._parse_cell(field, cell, notices)
            except ValueError as error:
                raise InvalidRowError(field, str(error)) from error
        return values

    def _parse_cell(self, field: ImportField, cell: Cell, notices: set[str]) -> object:
        text = format_cell(cell)
        if PLACEHOLDER.fullmatch(text):
            return None
        _require_undamaged_text(field, text)
        if field in DECIMAL_FIELDS:
            return self._parse_decimal(field, cell, notices)
        if field in TAG_FIELDS:
            return parse_optional_tag(text)
        if field == "quantity":
            return parse_quantity(cell, self.decimal_separator)
        if field == "status":
            return _parse_status(text)
        if field in MULTILINE_FIELDS:
            return text.replace("\r\n", "\n")
        return (clean_code(text) if field in CODE_FIELDS else " ".join(text.split())) or None

    def _parse_decimal(self, field: ImportField, cell: Cell, notices: set[str]) -> Decimal:
        if field == "price":
            number = parse_price(cell, self.decimal_separator)
        else:
            number = parse_weight(cell, self.decimal_separator, self.weight_units[field])
        rounded_number = round_to_thousandths(number)
        if abs(number - rounded_number) > FLOATING_POINT_NOISE:
            notices.add("Rounded to 3 decimals")
        return rounded_number
