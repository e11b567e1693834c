"""Applies the item rules to a row's values, and words a refusal for the preview."""

from typing import cast
from uuid import UUID

from pydantic import ValidationError

from vitrine.errors import InvalidFieldError
from vitrine.items.rules import validate_item
from vitrine.items.schemas import ItemCreate
from vitrine.locations.schemas import LocationCreate
from vitrine.spreadsheets.fields import FIELD_LABELS, InvalidRowError
from vitrine.spreadsheets.schemas import ImportField
from vitrine.spreadsheets.stock import FieldValues

MESSAGE_TEMPLATES = {
    "string_too_long": "{label} can have at most {max_length} characters",
    "greater_than_equal": "{label} can't be negative",
    "less_than_equal": "{label} can't be more than {le:,}",
}


def _convert_error(error: ValidationError, field: ImportField | None = None) -> InvalidRowError:
    detail = error.errors()[0]
    field = field or cast(ImportField, detail["loc"][0])
    if template := MESSAGE_TEMPLATES.get(detail["type"]):
        return InvalidRowError(field, template.format(label=FIELD_LABELS[field], **detail["ctx"]))
    return InvalidRowError(field, detail["msg"].removeprefix("Value error, "))


def validate_location_name(name: str) -> None:
    try:
        LocationCreate(name=name)
    except ValidationError as error:
        raise _convert_error(error, "location") from error


def validate_values(values: FieldValues, location_id: UUID) -> ItemCreate:
    filled_values = {field: value for field, value in values.items() if value not in (None, "")}
    try:
        item = ItemCreate.model_validate({**filled_values, "locationId": location_id})
        validate_item(item)
    except ValidationError as error:
        raise _convert_error(error) from error
    except InvalidFieldError as error:
        field = cast(ImportField, next(iter(error.body.fields or {})))
        raise InvalidRowError(field, error.body.message) from error
    return item
