"""Finds what a row changes in the item that has its product code."""

from collections.abc import Mapping

from vitrine.items.metals import is_gold
from vitrine.items.rules import compute_adjusted_stock
from vitrine.items.schemas import MAX_QUANTITY, QuantityAdjustment
from vitrine.spreadsheets.cell_values import PLACEHOLDER
from vitrine.spreadsheets.cells import Cell, format_cell
from vitrine.spreadsheets.fields import (
    DECIMAL_FIELDS,
    IDENTIFIER_FIELDS,
    STOCK_FIELDS,
    TAG_FIELDS,
    InvalidRowError,
    format_value,
)
from vitrine.spreadsheets.metal_values import MetalCells
from vitrine.spreadsheets.plans import HISTORY_REASON
from vitrine.spreadsheets.schemas import ImportField
from vitrine.spreadsheets.stock import FieldValues

# An empty cell leaves these as they are, and clears any other field.
REQUIRED_FIELDS: set[ImportField] = {"productCode", "productNo", "name", "metalType", *STOCK_FIELDS}
NULLABLE_FIELDS: set[ImportField] = {*DECIMAL_FIELDS, *TAG_FIELDS}


def find_edited_cells(
    cells: Mapping[ImportField, Cell], old_values: FieldValues
) -> dict[ImportField, Cell]:
    """Drop cells that are as an export writes them, so that no import rule can alter them."""
    # A row without tags keeps the item's, which an earlier import of that row may have generated.
    tag_texts = (format_cell(cells.get(field, "")) for field in TAG_FIELDS)
    has_tag = not all(map(PLACEHOLDER.fullmatch, tag_texts))
    return {
        field: cell
        for field, cell in cells.items()
        if format_cell(cell) != format_value(field, old_values[field])
        and field != "productCode"
        and (has_tag or field not in TAG_FIELDS)
    }


def _require_leading_zeros(values: FieldValues, old_values: FieldValues) -> None:
    for field in IDENTIFIER_FIELDS:
        value, old_value = values.get(field), old_values[field]
        if value and old_value and value != old_value and value == old_value.lstrip("0"):
            raise InvalidRowError(field, f"A spreadsheet has dropped the zeros of {old_value}")


def merge_values(
    values: FieldValues, metal_cells: MetalCells, old_values: FieldValues
) -> FieldValues:
    """Return all of the item's values after `values`, those of the edited cells, are applied."""
    _require_leading_zeros(values, old_values)
    merged_values = old_values.copy()
    for field, value in values.items():
        if value is not None or field in NULLABLE_FIELDS:
            merged_values[field] = value
        elif field not in REQUIRED_FIELDS:
            merged_values[field] = ""

    metal = merged_values["metalType"] = metal_cells.metal or old_values["metalType"]
    old_karat = old_values["karat"] if is_gold(metal) else None
    merged_values["karat"] = metal_cells.get_karat(metal) or old_karat
    merged_values["colour"] = metal_cells.colour or merged_values["colour"]

    quantity, old_quantity = merged_values["quantity"], old_values["quantity"]
    has_new_status = merged_values["status"] != old_values["status"]
    if quantity != old_quantity and 0 <= quantity <= MAX_QUANTITY and not has_new_status:
        adjustment = QuantityAdjustment(delta=quantity - old_quantity, reason=HISTORY_REASON)
        _, merged_values["status"] = compute_adjusted_stock(
            old_quantity, old_values["status"], adjustment
        )
    return merged_values
