"""Converts one cell to the value of its field."""

import re
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache

from vitrine.items.schemas import ItemStatus, parse_optional_tag
from vitrine.items.tags import INVISIBLE_CHARACTERS
from vitrine.spreadsheets.cells import Cell, TwoDecimalNumber, format_cell
from vitrine.spreadsheets.fields import (
    IDENTIFIER_FIELDS,
    TAG_FIELDS,
    WEIGHT_FIELDS,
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
# A whole number that a program has written as a float.
WHOLE_FLOAT = re.compile(r"\d+\.0")
MONTH = "(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)"
DATE = re.compile(rf"\d{{4}}-\d\d-\d\d|\d\d?-{MONTH}|{MONTH}-\d\d", re.IGNORECASE)
CACHE_SIZE = 32_768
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
    code = INVISIBLE_CHARACTERS.sub("", " ".join(text.split())).strip()
    return code.removesuffix(".0") if WHOLE_FLOAT.fullmatch(code) else code


class CellParser:
    def __init__(
        self, decimal_separator: DecimalSeparator, weight_units: Mapping[ImportField, str]
    ) -> None:
        """`weight_units` has the unit in the header of each weight column."""
        self._decimal_separator = decimal_separator
        self._weight_units = weight_units
        self._parse_cached = lru_cache(CACHE_SIZE, typed=True)(self._parse_cell)

    def parse_cells(self, cells: Mapping[ImportField, Cell], notices: set[str]) -> FieldValues:
        """Return a value per cell, None for an empty one. Karat stays text."""
        values: FieldValues = {}
        for field, cell in cells.items():
            try:
                value = values[field] = self._parse_cached(field, cell)
            except ValueError as error:
                raise InvalidRowError(field, str(error)) from error
            if isinstance(value, Decimal):
                values[field] = round_to_thousandths(value)
                if abs(value - values[field]) > FLOATING_POINT_NOISE:
                    notices.add("Rounded to 3 decimals")
        return values

    def _parse_cell(self, field: ImportField, cell: Cell) -> object:
        text = format_cell(cell)
        if PLACEHOLDER.fullmatch(text):
            return None
        _require_undamaged_text(field, text)
        if field in TAG_FIELDS:
            return parse_optional_tag(clean_code(text))
        if field in WEIGHT_FIELDS:
            return parse_weight(cell, self._decimal_separator, self._weight_units[field])
        if field == "price":
            return parse_price(cell, self._decimal_separator)
        if field == "quantity":
            return parse_quantity(cell, self._decimal_separator)
        if field == "status":
            return _parse_status(text)
        if field == "size" and isinstance(cell, TwoDecimalNumber):
            return f"{cell:.2f}"
        if field in MULTILINE_FIELDS:
            return text.replace("\r\n", "\n")
        return (clean_code(text) if field in CODE_FIELDS else " ".join(text.split())) or None
