"""Cells and rows as both file formats deliver them, and the limits on their number."""

from collections.abc import Iterable
from sys import intern
from typing import NamedTuple

from vitrine.errors import InvalidFieldError, TooLargeError

MAX_ROW_COUNT = 100_000
MAX_COLUMN_COUNT = 200
MAX_CELL_COUNT = 4_000_000
HEADER_SEARCH_ROW_COUNT = 50
MAX_SHOWN_LENGTH = 80

# What pydantic trims from an item's text. `str.strip()` would also remove U+001C to U+001F.
WHITESPACE = "".join(
    chr(code) for code in range(0x3001) if chr(code).isspace() and not 0x1C <= code <= 0x1F
)
# Fixed-width exports pad with NUL.
PADDING = f"{WHITESPACE}\0"

# Only XLSX has floats, which need no decimal separator. An empty cell is "".
Cell = str | float


class TwoDecimalNumber(float):
    """A number that its cell shows with two decimals. As a bangle size, 2.10 is not 2.1."""


class Row(NamedTuple):
    # 1-based, as a spreadsheet program shows it.
    number: int
    cells: list[Cell]
    # The number of cells in the file, which includes trailing empty ones.
    width: int
    # The nearest group heading above, once `split_report_rows` has found it.
    heading: str = ""
    # By column index: the values of merged cells that begin in a row above.
    merged_cells: dict[int, Cell] | None = None

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


class UnreadableFileError(InvalidFieldError):
    def __init__(self, message: str) -> None:
        super().__init__("file", message)


class TooManyRowsError(TooLargeError):
    def __init__(self) -> None:
        super().__init__(f"This file has more than {MAX_ROW_COUNT:,} rows. Import it in parts.")


def format_cell(cell: Cell) -> str:
    """Return the cell's text. Spreadsheets keep 15 significant digits; further ones are noise."""
    return cell if isinstance(cell, str) else f"{cell:.15G}"


def truncate_text(text: str) -> str:
    return text if len(text) <= MAX_SHOWN_LENGTH else f"{text[: MAX_SHOWN_LENGTH - 1]}…"


def collect_rows(records: Iterable[list[Cell]]) -> list[Row]:
    """Number `records`, trim their cells, and drop empty rows and trailing empty cells."""
    rows: list[Row] = []
    cell_count = 0
    for number, record in enumerate(records, start=1):
        # Most values repeat, so interning them saves much of a large table's memory.
        cells = [intern(cell.strip(PADDING)) if isinstance(cell, str) else cell for cell in record]
        while cells and cells[-1] == "":
            cells.pop()
        if cells:
            rows.append(Row(number, cells, len(record)))
        cell_count += len(record)
        if len(rows) > MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT:
            raise TooManyRowsError
        if len(cells) > MAX_COLUMN_COUNT or cell_count > MAX_CELL_COUNT:
            raise TooLargeError("This file has too many columns. Delete those you don't need.")
    return rows
