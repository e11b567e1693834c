"""Decides whether `1,800` means 1.8 or 1800 in a file, or asks the owner."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from vitrine.items.schemas import MAX_WEIGHT_G
from vitrine.spreadsheets.cells import Row
from vitrine.spreadsheets.fields import DECIMAL_FIELDS, WEIGHT_FIELDS
from vitrine.spreadsheets.headers import get_weight_unit
from vitrine.spreadsheets.numbers import find_possible_separators, parse_amount
from vitrine.spreadsheets.plans import ImportOptions
from vitrine.spreadsheets.schemas import (
    DecimalOption,
    DecimalQuestion,
    DecimalSeparator,
    ImportField,
)
from vitrine.spreadsheets.tables import Table

NUMBER_FIELDS: tuple[ImportField, ...] = (*DECIMAL_FIELDS, "quantity")


class NumberText(NamedTuple):
    row_number: int
    field: ImportField
    text: str
    # Empty for a price or a quantity.
    weight_unit: str

    @property
    def separators(self) -> list[DecimalSeparator]:
        """The separator that reads an ambiguous text as a fraction, then the other."""
        return [",", "."] if "," in self.text else [".", ","]

    def exceeds_weight_limit(self) -> bool:
        """Return whether an ambiguous text, read as thousands, is too heavy for an item."""
        thousands, unit = parse_amount(self.text, self.separators[1])
        return thousands > MAX_WEIGHT_G and self.weight_unit not in ("", "mg") and unit != "mg"

    def is_unlikely(self, separator: DecimalSeparator) -> bool:
        """Few pieces weigh a kilogram, and prices with a decimal comma rarely have 3 decimals."""
        if self.weight_unit:
            return separator != self.separators[0]
        return self.field == "price" and separator == self.separators[0] == ","

    def create_option(self, separator: DecimalSeparator) -> DecimalOption:
        number, unit = parse_amount(self.text, separator)
        label = f"{number.normalize():f} {unit or self.weight_unit}".strip()
        return DecimalOption(decimal_separator=separator, label=label)


def _iterate_number_texts(
    table: Table, rows: Sequence[Row], options: ImportOptions
) -> Iterator[NumberText]:
    for field in NUMBER_FIELDS:
        if (index := options.column_indexes.get(field)) is not None:
            unit = get_weight_unit(table.headers[index]) if field in WEIGHT_FIELDS else ""
            seen_cells = set()
            for row in rows:
                cell = row.get_cell(index)
                if isinstance(cell, str) and cell not in seen_cells:
                    seen_cells.add(cell)
                    yield NumberText(row.number, field, cell, unit)


def choose_decimal_separator(
    table: Table, rows: Sequence[Row], options: ImportOptions
) -> tuple[DecimalSeparator, DecimalQuestion | None]:
    """Return the separator for ambiguous numbers, and a question if the file does not show it."""
    evidence: set[DecimalSeparator] = set()
    ambiguous_numbers = []
    for number in _iterate_number_texts(table, rows, options):
        separators = find_possible_separators(number.text)
        if len(separators) == 2:
            ambiguous_numbers.append(number)
        else:
            evidence.update(separators)
    if not ambiguous_numbers:
        return ".", None

    for number in ambiguous_numbers:
        mark = number.separators[0]
        # Programs delimit with a comma only where the decimal separator is a point.
        is_implied_by_delimiter = mark == "." and table.delimiter == ","
        if mark not in evidence and (is_implied_by_delimiter or number.exceeds_weight_limit()):
            evidence.add(mark)
    if len(evidence) == 1:
        separator = evidence.pop()
        ambiguous_numbers = [text for text in ambiguous_numbers if text.is_unlikely(separator)]
        if not ambiguous_numbers:
            return separator, None

    example = ambiguous_numbers[0]
    fraction, thousands = map(example.create_option, example.separators)
    question = DecimalQuestion(
        message=f"Row {example.row_number} says {example.text}. "
        f"Is that {fraction.label} or {thousands.label}?",
        options=[fraction, thousands],
        answer=options.decimal_separator,
    )
    return options.decimal_separator or fraction.decimal_separator, question
