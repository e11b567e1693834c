"""Reads and writes CSV."""

import csv
import io
import math
import re
from collections.abc import Iterable, Iterator, Sequence
from itertools import islice

import charset_normalizer

from vitrine.spreadsheets.cells import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Cell,
    Row,
    UnreadableFileError,
    collect_rows,
)
from vitrine.spreadsheets.fields import FIELD_LABELS, format_value
from vitrine.spreadsheets.headers import score_header_rows

# In order of preference: text that is valid UTF-8 is almost never anything else.
ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
DELIMITERS = ",;\t|"
SAMPLE_LENGTH = 65_536
BINARY_START = re.compile(r"[^\r\n]*[\x00-\x08]")
LEGACY_ENCODING_NOTICE = (
    "Letters were read as Western European. If any look wrong, save the file as CSV UTF-8."
)

# Text that a spreadsheet would run as a formula, or turn into a number or a date and so damage.
# An apostrophe prevents both. Such text that already has apostrophes gets one more.
NEEDS_APOSTROPHE = re.compile(
    r"'*([=+\-@\t\r\uff1d\uff0b\uff0d\uff20].*|0\d+|\d{12,}|\d+(\.\d+)?[eE][-+]?\d+"
    r"|\d+([-/]\d+){1,2})|'+\d+",
    re.DOTALL,
)
# How other programs protect text: `="000123"`.
TEXT_FORMULA = re.compile(r'="([^"]*)"')


def _protect_text(text: str) -> str:
    return f"'{text}" if NEEDS_APOSTROPHE.fullmatch(text) else text


def _unprotect_text(text: str) -> str:
    if text.startswith("'") and NEEDS_APOSTROPHE.fullmatch(text):
        return text[1:]
    if text.startswith("=") and (formula := TEXT_FORMULA.fullmatch(text)):
        return formula[1]
    return text


def _score_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    lines = io.StringIO(sample, newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    records = islice(reader, HEADER_SEARCH_ROW_COUNT)
    rows = collect_rows([*record[:MAX_COLUMN_COUNT]] for record in records)
    return score_header_rows(rows), sum(row.width for row in rows)


def _iterate_records(text: str, delimiter: str) -> Iterator[list[Cell]]:
    # Without `strict`, an unclosed quote would silently merge all following rows into one cell.
    lines = io.StringIO(text, newline="")
    row_number = 1
    try:
        for record in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield [_unprotect_text(cell) for cell in record]
            row_number += 1
    except csv.Error as error:
        raise UnreadableFileError(
            f"Row {row_number} can't be read. Check it for a stray quotation mark (\")."
        ) from error


def read_csv(content: bytes) -> tuple[list[Row], str, list[str]]:
    """Return the rows, the delimiter and notices for the user."""
    # The library's own ranking prefers cp1252 for some Chinese names, so take all that decode.
    matches = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, threshold=math.inf, preemptive_behaviour=False
    )
    decoded = min(matches, key=lambda match: ENCODINGS.index(match.encoding), default=None)
    text = str(decoded)
    if decoded is None or BINARY_START.match(text):
        raise UnreadableFileError("This file can't be read. Save it as XLSX or CSV UTF-8.")
    sample = text[:SAMPLE_LENGTH]
    delimiter = max(DELIMITERS, key=lambda candidate: _score_delimiter(sample, candidate))
    is_legacy = decoded.encoding == "cp1252" and not text.isascii()
    notices = [LEGACY_ENCODING_NOTICE] if is_legacy else []
    return collect_rows(_iterate_records(text, delimiter)), delimiter, notices


def write_csv(records: Iterable[Sequence[object]]) -> bytes:
    """Write `records`, whose values are in the order of `FIELD_LABELS`, under a header row."""
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(FIELD_LABELS.values())
    for record in records:
        writer.writerow(
            format_value(field, _protect_text(value) if isinstance(value, str) else value)
            for field, value in zip(FIELD_LABELS, record, strict=True)
        )
    # Excel reads UTF-8 only after a byte-order mark.
    return output.getvalue().encode("utf-8-sig")
