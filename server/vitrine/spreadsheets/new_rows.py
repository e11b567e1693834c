"""Fills in what the row of a new item lacks."""

from collections import Counter
from collections.abc import Iterable
from random import Random
from typing import TypeVar

from pydantic import TypeAdapter, ValidationError

from vitrine.items.metals import is_gold
from vitrine.items.schemas import Code
from vitrine.spreadsheets.fields import InvalidRowError
from vitrine.spreadsheets.metal_text import MetalText, parse_item_name
from vitrine.spreadsheets.metal_values import MetalCells, iterate_descriptions
from vitrine.spreadsheets.plans import ImportOptions
from vitrine.spreadsheets.schemas import ImportField
from vitrine.spreadsheets.stock import FieldValues

ValueT = TypeVar("ValueT")

CODE_ADAPTER = TypeAdapter(Code)
GENERATED_NUMBERS = range(10**7, 10**8)
CODE_SOURCES: dict[ImportField, str] = {
    "productNo": "Product no. used as the product code",
    "barcodeId": "Tag used as the product code",
    "rfidTagId": "Tag used as the product code",
}


def _find_first(values: Iterable[ValueT | None]) -> ValueT | None:
    return next((value for value in values if value), None)


def derive_product_code(values: FieldValues, notices: set[str]) -> str | None:
    """Return another identifier of a row without a code, so that it matches when imported again."""
    for field, notice in CODE_SOURCES.items():
        if values.get(field):
            try:
                code = CODE_ADAPTER.validate_python(values[field])
            except ValidationError:
                continue
            notices.add(notice)
            return code
    return None


class NewRowCompleter:
    def __init__(
        self, options: ImportOptions, default_location: str | None, used_texts: set[str], seed: int
    ) -> None:
        """Generated numbers avoid `used_texts`. A fixed `seed` keeps them between previews."""
        self._options = options
        self._default_location = default_location
        self._used_texts = used_texts
        self._random = Random(seed)
        self.needed_default_counts: Counter[ImportField] = Counter()

    def complete_values(
        self, values: FieldValues, metal_cells: MetalCells, heading: str, notices: set[str]
    ) -> FieldValues:
        values = {"quantity": 1} | {
            field: value for field, value in values.items() if value is not None
        }
        if "location" not in values:
            values["location"] = self._use_default("location", self._default_location, notices)
        self._complete_metal(values, metal_cells, parse_item_name(heading), notices)
        if values["location"] is None:
            raise InvalidRowError("location", "No location is given. Choose a default location")
        self._complete_identifiers(values, notices)
        return values

    def _use_default(
        self, field: ImportField, default: ValueT | None, notices: set[str]
    ) -> ValueT | None:
        self.needed_default_counts[field] += 1
        notices.add(f"Default {field.removesuffix('Type')} used")
        return default

    def _complete_metal(
        self, values: FieldValues, cells: MetalCells, heading: MetalText, notices: set[str]
    ) -> None:
        metal = cells.metal or self._derive_metal(values, cells, heading, notices)
        values["metalType"] = metal
        karat = cells.get_karat(metal)
        if karat is None and is_gold(metal):
            if karat := _find_first(text.gold_karat for text in iterate_descriptions(values)):
                notices.add("Karat read from the name or description")
            elif karat := heading.gold_karat:
                notices.add("Karat read from the heading above")
            else:
                karat = self._use_default("karat", self._options.defaults.karat, notices)
        values["karat"] = karat

        colour = cells.colour
        if colour is None and "colour" not in self._options.column_indexes:
            colour = _find_first(text.colour for text in iterate_descriptions(values))
            if colour:
                notices.add("Colour read from the name or description")
        values["colour"] = colour or ""

    def _derive_metal(
        self, values: FieldValues, cells: MetalCells, heading: MetalText, notices: set[str]
    ) -> str:
        descriptions = list(iterate_descriptions(values))
        named_metal = _find_first(text.metal for text in descriptions)
        if named_metal is None and cells.implied_metal is None:
            named_metal = _find_first(text.implied_metal for text in descriptions)
        if named_metal:
            notices.add("Metal read from the name or description")
            return named_metal
        if cells.implied_metal:
            notices.add("Metal read from the purity")
            return cells.implied_metal
        if heading_metal := heading.metal or heading.implied_metal:
            notices.add("Metal read from the heading above")
            return heading_metal
        metal = self._use_default("metalType", self._options.defaults.metal_type, notices)
        if metal is None:
            raise InvalidRowError("metalType", "No metal is given. Choose a default metal")
        return metal

    def _complete_identifiers(self, values: FieldValues, notices: set[str]) -> None:
        if "productCode" not in values:
            values["productCode"] = self._generate_number()
            notices.add("Product code generated. A second import would add these items again")
        if "productNo" not in values:
            values["productNo"] = self._generate_number()
            notices.add("Product no. generated")
        if "barcodeId" not in values and "rfidTagId" not in values:
            values["barcodeId"] = self._generate_number()
            notices.add("Barcode generated, ready for a label")
        if "name" not in values:
            values["name"] = values.get("category") or values["productCode"]
            notices.add("Category or product code used as the name")

    def _generate_number(self) -> str:
        while (number := str(self._random.choice(GENERATED_NUMBERS))) in self._used_texts:
            continue
        self._used_texts.add(number)
        return number
