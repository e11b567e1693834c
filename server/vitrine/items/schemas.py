from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, ConfigDict, Field, StrictInt, StringConstraints

from vitrine.database import get_current_time
from vitrine.items.metals import MAX_KARAT, MIN_KARAT
from vitrine.items.tags import MAX_TAG_LENGTH, normalize_tag
from vitrine.schemas import (
    DOCUMENT_AS_NUMBER,
    OMITTED,
    JsonDecimal,
    OccurredAt,
    RequestSchema,
    Schema,
)

MAX_QUANTITY = 9999
MAX_WEIGHT_G = 10_000
MAX_PRICE = 99_999_999_999
MAX_MOVED_ITEM_COUNT = 5000

ItemStatus = Literal["in_stock", "sold", "missing", "archived"]
ItemEventType = Literal["create", "edit", "qty", "move", "status", "delete"]


def parse_optional_tag(text: str | None) -> str | None:
    tag = normalize_tag(text or "")
    if len(tag) > MAX_TAG_LENGTH:
        raise ValueError(f"A tag has at most {MAX_TAG_LENGTH} characters")
    return tag or None


def parse_tag(text: str) -> str:
    tag = parse_optional_tag(text)
    if tag is None:
        raise ValueError("A tag can't be empty")
    return tag


Tag = Annotated[str, AfterValidator(parse_tag)]
OptionalTag = Annotated[str | None, AfterValidator(parse_optional_tag)]
Code = Annotated[str, StringConstraints(min_length=1, max_length=30)]
ItemName = Annotated[str, StringConstraints(min_length=1, max_length=120)]
MetalType = Annotated[str, StringConstraints(min_length=1, max_length=40)]
ShortText = Annotated[str, StringConstraints(max_length=40)]
StoneDetails = Annotated[str, StringConstraints(max_length=500)]
Notes = Annotated[str, StringConstraints(max_length=2000)]
Reason = Annotated[str, StringConstraints(max_length=200)]
Karat = Annotated[StrictInt, Field(ge=MIN_KARAT, le=MAX_KARAT)]
Quantity = Annotated[StrictInt, Field(ge=0, le=MAX_QUANTITY)]
Weight = Annotated[Decimal, Field(ge=0, le=MAX_WEIGHT_G, decimal_places=3), DOCUMENT_AS_NUMBER]
Price = Annotated[Decimal, Field(ge=0, le=MAX_PRICE, decimal_places=3), DOCUMENT_AS_NUMBER]


class ItemCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    product_code: Code
    product_no: Code
    name: ItemName
    category: ShortText = ""
    rfid_tag_id: OptionalTag = None
    barcode_id: OptionalTag = None
    metal_type: MetalType
    karat: Karat | None = None
    colour: ShortText = ""
    gross_weight_g: Weight | None = None
    net_weight_g: Weight | None = None
    stone_details: StoneDetails = ""
    size: ShortText = ""
    price: Price | None = None
    certificate_no: ShortText = ""
    location_id: UUID
    quantity: Quantity = 1
    notes: Notes = ""
    status: ItemStatus | None = Field(default=None, description="Default: `sold` at quantity 0.")
    reason: Reason = Field(default="", description="For the item's first history entry.")
    occurred_at: OccurredAt = Field(default_factory=get_current_time)


class ItemChanges(RequestSchema):
    """The editable fields. Quantity is not one: it changes by adjustment."""

    model_config = ConfigDict(extra="forbid")

    product_code: Code = OMITTED
    product_no: Code = OMITTED
    name: ItemName = OMITTED
    category: ShortText = OMITTED
    rfid_tag_id: OptionalTag = OMITTED
    barcode_id: OptionalTag = OMITTED
    metal_type: MetalType = OMITTED
    karat: Karat | None = OMITTED
    colour: ShortText = OMITTED
    gross_weight_g: Weight | None = OMITTED
    net_weight_g: Weight | None = OMITTED
    stone_details: StoneDetails = OMITTED
    size: ShortText = OMITTED
    price: Price | None = OMITTED
    certificate_no: ShortText = OMITTED
    location_id: UUID = OMITTED
    notes: Notes = OMITTED
    status: ItemStatus = OMITTED


class ItemUpdate(RequestSchema):
    changes: ItemChanges
    base_values: ItemChanges = Field(
        default_factory=ItemChanges,
        description="What the user saw in the changed fields. A mismatch is logged as a conflict.",
    )
    reason: Reason = ""
    occurred_at: OccurredAt = Field(default_factory=get_current_time)


class QuantityAdjustment(RequestSchema):
    delta: Annotated[StrictInt, Field(ge=-MAX_QUANTITY, le=MAX_QUANTITY)]
    reason: Annotated[Reason, StringConstraints(min_length=1)]
    status: ItemStatus | None = Field(
        default=None, description="The status if the quantity reaches 0. Default: `sold`."
    )
    occurred_at: OccurredAt = Field(default_factory=get_current_time)


class ItemMove(RequestSchema):
    item_ids: list[UUID] = Field(min_length=1, max_length=MAX_MOVED_ITEM_COUNT)
    location_id: UUID
    occurred_at: OccurredAt = Field(default_factory=get_current_time)


class ItemMoveResult(Schema):
    moved_count: int = Field(description="Excludes items that were already there or are deleted.")


class Item(Schema):
    id: UUID
    store_id: UUID
    product_code: str
    product_no: str
    name: str
    category: str
    rfid_tag_id: str | None
    barcode_id: str | None
    metal_type: str
    karat: int | None
    colour: str
    gross_weight_g: JsonDecimal | None
    net_weight_g: JsonDecimal | None
    stone_details: str
    size: str
    price: JsonDecimal | None
    certificate_no: str
    location_id: UUID
    quantity: int
    photo_url: str | None
    notes: str
    status: ItemStatus
    created_by: UUID
    created_at: datetime
    updated_at: datetime


class ItemEvent(Schema):
    id: UUID
    item_id: UUID
    product_code: str
    item_name: str
    user_id: UUID
    user_email: str
    type: ItemEventType
    field: str
    old_value: str
    new_value: str
    reason: str
    is_conflict: bool = Field(description="The user had not seen `oldValue` when replacing it.")
    at: datetime
