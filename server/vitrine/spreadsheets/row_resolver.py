"""Decides what each row does: add an item, change one, or nothing."""

from collections import Counter
from collections.abc import Mapping
from typing import NamedTuple
from uuid import UUID

from vitrine.items.schemas import ItemCreate
from vitrine.spreadsheets.cell_values import CellParser, clean_code
from vitrine.spreadsheets.cells import Cell, Row, format_cell
from vitrine.spreadsheets.existing_rows import find_edited_cells, merge_values
from vitrine.spreadsheets.fields import (
    FIELD_LABELS,
    IDENTIFIER_FIELDS,
    STOCK_FIELDS,
    TAG_FIELDS,
    InvalidRowError,
)
from vitrine.spreadsheets.metal_values import MetalCells
from vitrine.spreadsheets.name_lists import NameLists
from vitrine.spreadsheets.new_rows import NewRowCompleter, derive_product_code
from vitrine.spreadsheets.plans import ImportOptions
from vitrine.spreadsheets.row_validation import validate_values
from vitrine.spreadsheets.schemas import ImportField
from vitrine.spreadsheets.stock import (
    FieldValues,
    StockItem,
    StockSnapshot,
    fold_case,
    get_identifier_key,
)

Cells = Mapping[ImportField, Cell]


class NewRow(NamedTuple):
    values: FieldValues
    item: ItemCreate


class ExistingRow(NamedTuple):
    values: FieldValues
    item_id: UUID
    # The old value of each field that the row changes.
    replaced_values: FieldValues


class RowResolver:
    """Takes a file's rows in order. Only a valid row reserves identifiers and adds names."""

    def __init__(
        self,
        rows: list[Row],
        options: ImportOptions,
        stock: StockSnapshot,
        parser: CellParser,
        seed: int,
    ) -> None:
        self._options = options
        self._parser = parser
        self._row_numbers_by_key: dict[str, int] = {}
        self._items_by_key: dict[str, StockItem] = {}
        used_texts = {
            clean_code(format_cell(row.get_cell(index)))
            for field, index in options.column_indexes.items()
            if field in IDENTIFIER_FIELDS
            for row in rows
        }
        for item in stock.items:
            values = item.get_values()
            for field in IDENTIFIER_FIELDS:
                if values[field]:
                    self._items_by_key[get_identifier_key(field, values[field])] = item
                    used_texts.add(values[field])

        location_id = options.defaults.location_id
        default_location = stock.location_names[location_id] if location_id else None
        self.completer = NewRowCompleter(options, default_location, used_texts, seed)
        self.names = NameLists(stock)
        self.notice_counts: Counter[str] = Counter()
        self.stock_difference_count = 0

    def resolve_row(self, row: Row) -> NewRow | ExistingRow:
        """Raise `InvalidRowError` for the first problem of `row`."""
        cells = {
            field: row.get_cell(index) for field, index in self._options.column_indexes.items()
        }
        notices: set[str] = set()
        code = self._read_product_code(cells, notices)
        resolved_row: NewRow | ExistingRow
        if item := self._items_by_key.get(get_identifier_key("productCode", code or "")):
            notices.clear()
            resolved_row = self._resolve_existing_row(row.number, cells, item, notices)
        else:
            resolved_row = self._resolve_new_row(row, cells, code, notices)
        self.notice_counts.update(notices)
        return resolved_row

    def _read_product_code(self, cells: Cells, notices: set[str]) -> str | None:
        text = format_cell(cells.get("productCode", ""))
        if get_identifier_key("productCode", text) in self._items_by_key:
            return text
        code: str | None = self._parser.parse_cells({"productCode": text}, notices)["productCode"]
        if code:
            return code
        identifier_cells = {field: cells[field] for field in IDENTIFIER_FIELDS if field in cells}
        return derive_product_code(self._parser.parse_cells(identifier_cells, notices), notices)

    def _resolve_new_row(
        self, row: Row, cells: Cells, code: str | None, notices: set[str]
    ) -> NewRow:
        values = self._parser.parse_cells(cells, notices)
        values["productCode"] = code
        metal_cells = MetalCells(values, self.names.spellings["metalType"])
        values = self.completer.complete_values(values, metal_cells, row.heading, notices)
        self.names.unify_spellings(values, {})
        item = validate_values(values, self.names.get_location_id(values["location"]))
        self._reserve_identifiers(row.number, values, None)
        self.names.add_names(values)
        return NewRow(values, item)

    def _resolve_existing_row(
        self, row_number: int, cells: Cells, item: StockItem, notices: set[str]
    ) -> ExistingRow:
        values = old_values = item.get_values()
        edited_cells = find_edited_cells(cells, old_values)
        self.stock_difference_count += self._has_stock_difference(edited_cells, old_values)
        if not self._options.update_stock:
            for field in STOCK_FIELDS:
                edited_cells.pop(field, None)

        if edited_cells:
            edited_values = self._parser.parse_cells(edited_cells, notices)
            metal_cells = MetalCells(edited_values, self.names.spellings["metalType"])
            values = merge_values(edited_values, metal_cells, old_values)
            if cells.get("colour") and "colour" not in edited_cells:
                # The colour column outranks a colour in the metal cell.
                values["colour"] = old_values["colour"]
            self.names.unify_spellings(values, old_values)
        replaced_values = {field: old for field, old in old_values.items() if values[field] != old}
        if replaced_values:
            validate_values(values, self.names.get_location_id(values["location"]))
        self._reserve_identifiers(row_number, values, item)
        self.names.add_names({field: values[field] for field in replaced_values})
        return ExistingRow(values, item.id, replaced_values)

    def _has_stock_difference(self, cells: Cells, old_values: FieldValues) -> bool:
        stock_cells = {field: cells[field] for field in STOCK_FIELDS if field in cells}
        try:
            values = self._parser.parse_cells(stock_cells, set())
        except InvalidRowError:
            return True
        return any(
            value is not None and fold_case(str(value)) != fold_case(str(old_values[field]))
            for field, value in values.items()
        )

    def _reserve_identifiers(
        self, row_number: int, values: FieldValues, own_item: StockItem | None
    ) -> None:
        fields_by_key = {
            get_identifier_key(field, values[field]): field
            for field in IDENTIFIER_FIELDS
            if values.get(field)
        }
        for key, field in fields_by_key.items():
            label = "Tag" if field in TAG_FIELDS else FIELD_LABELS[field]
            if other_row_number := self._row_numbers_by_key.get(key):
                raise InvalidRowError(field, f"{label} already on row {other_row_number}")
            other_item = self._items_by_key.get(key)
            if other_item and other_item is not own_item:
                other_code = other_item.get_values()["productCode"]
                raise InvalidRowError(field, f"{label} already on item {other_code}")
        self._row_numbers_by_key.update(dict.fromkeys(fields_by_key, row_number))
