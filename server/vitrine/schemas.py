"""The base class and the field types that every domain's schemas share."""

from datetime import UTC, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    WithJsonSchema,
    field_validator,
)
from pydantic.alias_generators import to_camel

from vitrine.database import get_current_time

EARLIEST_OCCURRED_AT = datetime(1970, 1, 1, tzinfo=UTC)


class Schema(BaseModel):
    """A JSON object with camelCase keys."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


class RequestSchema(Schema):
    """A request body. Its text fields are trimmed and can be stored in PostgreSQL."""

    model_config = ConfigDict(str_strip_whitespace=True)

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        for text in value if isinstance(value, list) else [value]:
            if isinstance(text, str) and "\0" in text:
                raise ValueError("Contains a character that can't be stored")
        return value


def clamp_occurred_at(occurred_at: datetime) -> datetime:
    return max(EARLIEST_OCCURRED_AT, min(occurred_at, get_current_time())).astimezone(UTC)


# When the user acted, by the phone's clock. It is never later than the server's time.
OccurredAt = Annotated[AwareDatetime, AfterValidator(clamp_occurred_at)]

# Add to a Decimal field to make it a JSON number. Values of up to 15 digits survive a double.
SERIALIZE_AS_NUMBER = PlainSerializer(float, when_used="json")
DOCUMENT_AS_NUMBER = WithJsonSchema({"type": "number"})
JsonDecimal = Annotated[Decimal, SERIALIZE_AS_NUMBER, DOCUMENT_AS_NUMBER]

# The default of a field that may be absent but not null. Read such fields with `exclude_unset`.
OMITTED: Any = None
