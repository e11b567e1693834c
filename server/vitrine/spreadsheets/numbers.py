"""Reads weights, prices and quantities in any of the usual notations."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from vitrine.spreadsheets.cells import Cell, format_cell
from vitrine.spreadsheets.schemas import DecimalSeparator

GRAMS_PER_UNIT = {
    **dict.fromkeys(["g", "gm", "gms", "gr", "grm", "grs", "gram", "grams", "gramm"], Decimal(1)),
    **dict.fromkeys(["ozt", "troyoz"], Decimal("31.1034768")),
    **dict.fromkeys(["kg", "kgs"], Decimal(1000)),
    "mg": Decimal("0.001"),
    "dwt": Decimal("1.55517384"),
    "tola": Decimal("11.6638038"),
}
OUNCE_UNITS = {"oz", "ounce", "ounces"}
QUANTITY_UNIT = re.compile(r"((pc|piece|no|pair|pr|set)s?|ea|x|stk)?\.?", re.IGNORECASE)
THOUSANDTH = Decimal("0.001")
MAX_DIGIT_COUNT = 20
MAX_TEXT_LENGTH = 60

# LAC, MIL and MIO look like currency codes, but multiply the number.
CURRENCY = (
    r"[A-Z]{0,2}[$£¥\u20a0-\u20c0]|(?!LAC|MI[LO])[A-Z]{3}"
    r"|(?i:rs|kr|fr|dhs?|zł|kd|bd|sr|qr|ro)\.?|/-"
)
PRICE_UNIT = re.compile(f"({CURRENCY}){{0,2}}")
# Spaces and apostrophes only ever group digits.
SEPARATORS = str.maketrans({"'": "", "\u2019": "", "\u066c": "", "\u066b": ".", "\u2212": "-"})
GROUPING_SPACE = re.compile(r"(?<=\d) (?=\d{3}(?!\d))")
# `1.299,-` is `1.299,00`, which shows the decimal separator.
ZERO_CENTS_DASH = re.compile(r"(?<=\d),-{1,2}(?!\d)")
AMOUNT = re.compile(
    rf"(?P<sign>[-+]?)(?P<prefix>{CURRENCY})? ?(?P<digits>-?[\d.,]*\d(?:[eE][-+]?\d{{1,2}})?)"
    r"(?:[.,]-{0,2})? ?(?P<suffix>\D{0,10})"
)
PLAIN_NUMBER = re.compile(r"\d{1,12}(\.\d{1,20})?")
# Groups of two are Indian: 1,25,000.
NOTATIONS: dict[DecimalSeparator, re.Pattern[str]] = {
    ".": re.compile(r"-?(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?([eE].*)?"),
    ",": re.compile(r"-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?([eE].*)?"),
}


def _split_amount(text: str) -> tuple[str, str]:
    """Return the signed digits and the unit of `text`. Both are empty if it is no number."""
    if len(text) > MAX_TEXT_LENGTH:
        return "", ""
    plain_text = unicodedata.normalize("NFKC", text).translate(SEPARATORS)
    plain_text = ZERO_CENTS_DASH.sub(",00", plain_text)
    match = AMOUNT.fullmatch(GROUPING_SPACE.sub("", plain_text))
    if match is None:
        return "", ""
    return match["sign"].strip("+") + match["digits"], (match["prefix"] or "") + match["suffix"]


def _match_notations(digits: str) -> list[DecimalSeparator]:
    return [mark for mark, pattern in NOTATIONS.items() if digits and pattern.fullmatch(digits)]


def find_possible_separators(text: str) -> list[DecimalSeparator]:
    """Return one decimal separator for `3,42`, both for `1,800`, and none for `12`."""
    digits, _ = _split_amount(text)
    return _match_notations(digits) if "." in digits or "," in digits else []


def parse_amount(cell: Cell, separator: DecimalSeparator) -> tuple[Decimal, str]:
    """Return the number and its unit. `separator` decides only where both are possible."""
    digits, unit = format_cell(cell), ""
    if isinstance(cell, str) and not (separator == "." and PLAIN_NUMBER.fullmatch(cell)):
        digits, unit = _split_amount(cell)
        separators = _match_notations(digits)
        if not separators:
            raise ValueError("This is not a number")
        if separator not in separators:
            separator = separators[0]
        digits = digits.replace("," if separator == "." else ".", "").replace(",", ".")
    number = Decimal(digits)
    if not number.is_finite() or number.adjusted() > MAX_DIGIT_COUNT:
        raise ValueError("This number is too large")
    return number, unit


def round_to_thousandths(number: Decimal) -> Decimal:
    return number.quantize(THOUSANDTH, ROUND_HALF_UP)


def parse_weight(cell: Cell, separator: DecimalSeparator, column_unit: str) -> Decimal:
    """Return grams, not yet rounded."""
    number, cell_unit = parse_amount(cell, separator)
    unit = cell_unit.lower().replace(" ", "").rstrip(".") or column_unit
    if unit in OUNCE_UNITS:
        raise ValueError("There are two kinds of ounce. Write “ozt” for troy ounces, or use grams")
    if unit not in GRAMS_PER_UNIT:
        raise ValueError("Write this weight in grams")
    return number * GRAMS_PER_UNIT[unit]


def parse_price(cell: Cell, separator: DecimalSeparator) -> Decimal:
    number, unit = parse_amount(cell, separator)
    if not PRICE_UNIT.fullmatch(unit.upper()):
        raise ValueError("Write this price as a plain number")
    return number


def parse_quantity(cell: Cell, separator: DecimalSeparator) -> int:
    number, unit = parse_amount(cell, separator)
    number = round_to_thousandths(number)
    if number != int(number) or not QUANTITY_UNIT.fullmatch(unit):
        raise ValueError("A quantity is a whole number")
    return int(number)
