"""Streams the cell values of a worksheet's XML, several times faster than openpyxl's reader."""

import re
from collections.abc import Iterator
from itertools import islice
from string import digits
from zipfile import ZipFile

from lxml.etree import Element, iterparse, strip_elements
from openpyxl.styles.numbers import BUILTIN_FORMATS, FORMAT_NUMBER_00, is_date_format
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import from_excel
from openpyxl.xml.constants import ARC_STYLE, MAX_ROW

from vitrine.spreadsheets.cells import Cell, TwoDecimalNumber, format_cell

MAX_DATE_SERIAL = 2_958_465
ZERO_PADDED_FORMAT = re.compile("0{2,128}")
# XLSX writes a character that XML forbids as `_x001F_`. Surrogates are no characters.
ESCAPED_CHARACTER = re.compile("_x((?![dD][89a-fA-F])[0-9a-fA-F]{4})_")


def _iterate_elements(archive: ZipFile, path: str, *tags: str) -> Iterator[Element]:
    """Yield each element of `tags` without its phonetic guides, and free it afterwards."""
    with archive.open(path) as member:
        for _, element in iterparse(member, tag=tags, resolve_entities=False):
            strip_elements(element, "{*}rPh")
            yield element
            element.clear()
            while element.getprevious() is not None:
                del element.getparent()[0]


def _unescape_character(match: re.Match[str]) -> str:
    return chr(int(match[1], 16))


def _read_text(element: Element, tag: str) -> str:
    runs = [ESCAPED_CHARACTER.sub(_unescape_character, run.text or "") for run in element.iter(tag)]
    return "".join(runs)


def _read_text_formats(archive: ZipFile) -> dict[str, str]:
    """Return, by style index, the number formats that show a date or add zeros."""
    if ARC_STYLE not in archive.namelist():
        return {}
    styles = next(_iterate_elements(archive, ARC_STYLE, "{*}styleSheet"))
    codes = {str(format_id): code for format_id, code in BUILTIN_FORMATS.items()} | {
        element.get("numFmtId"): element.get("formatCode", "")
        for element in styles.iterfind("{*}numFmts/{*}numFmt")
    }
    formats = (codes.get(style.get("numFmtId"), "") for style in styles.iterfind("{*}cellXfs/*"))
    return {
        str(index): code
        for index, code in enumerate(formats)
        if code == FORMAT_NUMBER_00 or ZERO_PADDED_FORMAT.fullmatch(code) or is_date_format(code)
    }


def _format_number(number: float, text_format: str) -> Cell:
    if text_format == FORMAT_NUMBER_00:
        return TwoDecimalNumber(number) if number % 1 else number
    if ZERO_PADDED_FORMAT.fullmatch(text_format):
        return format_cell(number).zfill(len(text_format)) if number % 1 == 0 else number
    return f"{from_excel(number):%Y-%m-%d}" if 1 <= number <= MAX_DATE_SERIAL else number


class CellReader:
    def __init__(self, archive: ZipFile, shared_strings_path: str | None) -> None:
        # Those of the sheet that was last read to its end.
        self.merged_ranges: list[str] = []
        self._archive = archive
        self._text_formats = _read_text_formats(archive)
        self._shared_strings: list[str] = []
        if shared_strings_path:
            strings = _iterate_elements(archive, shared_strings_path, "{*}si")
            self._shared_strings = [_read_text(string, "{*}t") for string in strings]

    def iterate_records(self, sheet_path: str, row_limit: int = MAX_ROW) -> Iterator[list[Cell]]:
        """Yield the sheet's rows from row 1, including the empty ones that the XML omits."""
        return islice(self._iterate_rows(sheet_path), row_limit)

    def _iterate_rows(self, sheet_path: str) -> Iterator[list[Cell]]:
        next_number = 1
        self.merged_ranges = []
        for element in _iterate_elements(self._archive, sheet_path, "{*}row", "{*}mergeCell"):
            if merged_range := element.get("ref"):
                self.merged_ranges.append(merged_range)
                continue
            # Some programs write the row number as "1.0".
            number = int(float(element.get("r", next_number)))
            yield from ([] for _ in range(next_number, number))
            yield self._read_row(element)
            next_number = number + 1

    def _read_row(self, row: Element) -> list[Cell]:
        cells: dict[int, Cell] = {}
        number = 0
        for element in row.iterchildren("{*}c"):
            letters = element.get("r", "").rstrip(digits)
            number = column_index_from_string(letters) if letters else number + 1
            cells[number] = self._read_cell(element)
        return [cells.get(index + 1, "") for index in range(max(cells, default=0))]

    def _read_cell(self, element: Element) -> Cell:
        cell_type = element.get("t", "n")
        text = _read_text(element, "{*}t" if cell_type == "inlineStr" else "{*}v")
        if not text:
            return ""
        match cell_type:
            case "s":
                return self._shared_strings[int(text)]
            case "n":
                text_format = self._text_formats.get(element.get("s", "0"))
                return _format_number(float(text), text_format) if text_format else float(text)
            case "b":
                return str(text != "0")
            case "d":
                return text.partition("T")[0]
            case _:
                return text
