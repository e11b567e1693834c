"""What an import keeps between its requests."""

import zlib
from typing import TypeVar
from uuid import UUID

from pydantic import BaseModel
from pydantic_core import to_json

from vitrine.errors import InvalidFieldError
from vitrine.items.schemas import ItemChanges, Quantity
from vitrine.schemas import OMITTED
from vitrine.spreadsheets.schemas import (
    DecimalSeparator,
    ImportDefaults,
    ImportField,
    ImportUpdate,
    NewPickListValue,
)

ModelT = TypeVar("ModelT", bound=BaseModel)

HISTORY_REASON = "Imported"


class ImportOptions(BaseModel):
    column_indexes: dict[ImportField, int]
    defaults: ImportDefaults = ImportDefaults()
    decimal_separator: DecimalSeparator | None = None
    update_stock: bool = False

    def apply_update(self, request: ImportUpdate, column_count: int) -> None:
        mapping = request.column_mapping
        if not all(0 <= index < column_count for index in mapping):
            raise InvalidFieldError("columnMapping", "This file has no such column")
        chosen_fields = [field for field in mapping.values() if field]
        if len(set(chosen_fields)) < len(chosen_fields):
            raise InvalidFieldError("columnMapping", "Two columns can't fill the same field")

        self.column_indexes = {
            field: index for field, index in self.column_indexes.items() if index not in mapping
        } | {field: index for index, field in mapping.items() if field}
        changed_defaults = request.defaults.model_dump(exclude_unset=True)
        self.defaults = self.defaults.model_copy(update=changed_defaults)
        if "decimal_separator" in request.model_fields_set:
            self.decimal_separator = request.decimal_separator
        if "update_stock" in request.model_fields_set:
            self.update_stock = request.update_stock


class ItemValues(ItemChanges):
    quantity: Quantity = OMITTED


class PlannedUpdate(BaseModel):
    item_id: UUID
    # The changed fields only, as the preview showed them.
    old_values: ItemValues
    new_values: ItemValues


class ImportPlan(BaseModel):
    """The writes that a preview describes, so that the commit need not parse anything."""

    # The store's revision that the file was compared with.
    revision: int
    # Each `ItemCreate` and `PlannedUpdate` as JSON, which takes far less memory than the model.
    new_items: list[str]
    updates: list[str]
    new_item_location_ids: set[UUID]
    new_location_names: dict[UUID, str]
    new_pick_list_values: list[NewPickListValue]
    unchanged_count: int
    skipped_count: int
    invalid_count: int
    has_unanswered_question: bool


def compress_model(model: BaseModel) -> bytes:
    return zlib.compress(to_json(model), level=1)


def decompress_model(model_type: type[ModelT], data: bytes) -> ModelT:
    return model_type.model_validate_json(zlib.decompress(data))
