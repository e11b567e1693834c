"""Finds the row of column names, and the field that each name stands for."""

import re
import unicodedata
from collections.abc import Sequence
from itertools import zip_longest

from vitrine.spreadsheets.cells import HEADER_SEARCH_ROW_COUNT, Row, format_cell, truncate_text
from vitrine.spreadsheets.fields import HEADER_ALIASES, WEIGHT_FIELDS
from vitrine.spreadsheets.metal_text import is_common_purity
from vitrine.spreadsheets.numbers import GRAMS_PER_UNIT, OUNCE_UNITS
from vitrine.spreadsheets.schemas import ImportField

WORD = re.compile(r"[^\W_]+")
CAMEL_CASE_BOUNDARY = re.compile(r"(?<=[a-z])(?=[A-Z])")
BRACKETED_TEXT = re.compile(r"\(.*?\)|\[.*?\]")
CARAT_WORDS = {"ct", "cts", "carat", "carats"}
# Includes units that are refused, so that they are not taken for grams.
WEIGHT_UNITS = [*GRAMS_PER_UNIT, *OUNCE_UNITS, "lb", "lbs"]
AMOUNT_UNITS = [*WEIGHT_UNITS, "eur", "usd", "gbp", "inr", "aed", "rs"]
UNITS = {*AMOUNT_UNITS, *CARAT_WORDS, "k", "kt", "pcs", "mm", "cm"}
# "g" and "gr" also begin aliases, so only a trailing unit is dropped.
TRAILING_UNIT = re.compile(rf" (in )?({'|'.join(AMOUNT_UNITS)})$")
SPELLINGS = {"weight": re.compile("wg?t$"), "no": re.compile("(number|num|nr)$")}
STONE_GROUP = re.compile(r"(stone|gem|gemstone|diamond|dia)s?(details?)?")
STONE_DETAIL = re.compile("pieces|pcs|qty|quantity|weight|cts?|carats?|colour|size|name|type|price")


def split_words(header: str) -> list[str]:
    decomposed = unicodedata.normalize("NFKD", CAMEL_CASE_BOUNDARY.sub(" ", header))
    text = "".join(char for char in decomposed if not unicodedata.combining(char))
    return WORD.findall(text.casefold().replace("#", " no"))


def normalize_header(header: str) -> str:
    """Reduce `Gross Wt. (g)`, `GROSS_WEIGHT` and `grossWeightG` to `grossweight`."""
    words = split_words(BRACKETED_TEXT.sub(" ", header))
    key = TRAILING_UNIT.sub("", " ".join(words)).replace(" ", "").replace("color", "colour")
    for spelling, pattern in SPELLINGS.items():
        key = pattern.sub(spelling, key)
    return key


FIELD_KEYS = {
    field: [normalize_header(alias) for alias in aliases.split(", ")]
    for field, aliases in HEADER_ALIASES.items()
}
KNOWN_KEYS = {key for keys in FIELD_KEYS.values() for key in keys}


def get_header_key(header: str) -> str:
    """Like `normalize_header`, but keep brackets that name the field, as in `Weight (net)`."""
    full_key = normalize_header(" ".join(split_words(header)))
    return full_key if full_key in KNOWN_KEYS else normalize_header(header)


def get_header_texts(row: Row) -> list[str]:
    return [" ".join(truncate_text(format_cell(cell)).split()) for cell in row.cells]


def count_known_headers(row: Row) -> int:
    return len({get_header_key(text) for text in get_header_texts(row)} & KNOWN_KEYS)


def score_header_rows(rows: Sequence[Row]) -> int:
    return max(map(count_known_headers, rows[:HEADER_SEARCH_ROW_COUNT]), default=0)


def find_header_index(rows: Sequence[Row]) -> int | None:
    candidates = rows[:HEADER_SEARCH_ROW_COUNT]
    scores = [count_known_headers(row) for row in candidates]
    widths = [sum(cell != "" for cell in row.cells) for row in candidates]
    if max(scores) >= min(2, max(widths)):
        return scores.index(max(scores))
    # Unknown names, such as another language's: the first wide row, unless it holds data.
    index = next(index for index, width in enumerate(widths) if width * 2 > max(widths))
    has_digits = any(text[:1].isdigit() for text in get_header_texts(rows[index]))
    return None if has_digits else index


def append_units(headers: Sequence[str], texts: Sequence[str]) -> list[str] | None:
    """Add a row of units to the names above it, or return None if `texts` are not units."""
    units = ["".join(split_words(text)) for text in texts]
    if not any(units) or not UNITS.issuperset(filter(None, units)):
        return None
    pairs = zip_longest(headers, units, fillvalue="")
    return [f"{header} ({unit})" if unit else header for header, unit in pairs]


def merge_header_rows(upper_texts: Sequence[str], lower_texts: Sequence[str]) -> list[str] | None:
    """Join a group row to the names under it, or return None if the rows are not related.

    A merged cell has its text in the first column only, so a group extends over empty cells.
    """
    headers = []
    group, has_group = "", False
    for upper, lower in zip_longest(upper_texts, lower_texts, fillvalue=""):
        group = upper or group
        is_stone_detail = STONE_GROUP.fullmatch(get_header_key(group)) and STONE_DETAIL.fullmatch(
            get_header_key(lower)
        )
        header = f"{group} {lower}"
        if (
            group
            and WORD.search(lower)
            and (is_stone_detail or get_header_key(header) in KNOWN_KEYS)
        ):
            has_group = True
        else:
            group, header = "", lower or upper
        headers.append(header)
    return headers if has_group else None


def _is_stone_weight(field: ImportField, header: str, values: Sequence[str]) -> bool:
    if not CARAT_WORDS.intersection(split_words(header)):
        return False
    if field == "karat":
        return sum(map(is_common_purity, values)) * 2 <= len(values)
    return field in WEIGHT_FIELDS


def guess_column_indexes(
    headers: Sequence[str], sample_values: Sequence[Sequence[str]]
) -> dict[ImportField, int]:
    keys = [get_header_key(header) for header in headers]
    column_indexes: dict[ImportField, int] = {}
    for field, field_keys in FIELD_KEYS.items():
        candidates = [
            (field_keys.index(key), index)
            for index, key in enumerate(keys)
            if key in field_keys
            and index not in column_indexes.values()
            and not _is_stone_weight(field, headers[index], sample_values[index])
        ]
        if candidates:
            column_indexes[field] = min(candidates)[1]
    return column_indexes


def get_weight_unit(header: str) -> str:
    """Return the unit that ends a header such as `Weight (dwt)`, or `g`."""
    words = split_words(header)
    for unit in ("".join(words[-2:]), "".join(words[-1:])):
        if unit in WEIGHT_UNITS or unit in CARAT_WORDS:
            return unit
    return "g"
