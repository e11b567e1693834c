from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from vitrine.items.schemas import ItemStatus, Quantity
from vitrine.schemas import RequestSchema, Schema

CorrectionKind = Literal["missing", "short", "over", "unexpected", "misplaced"]
CorrectionMode = Literal["automatic", "optional", "needs_quantity", "skipped"]
SkipReason = Literal[
    "deleted",
    "late_scan",
    "counted_later",
    "sold",
    "archived",
    "marked_missing",
    "back_in_stock",
    "moved",
    "already_recorded",
    "location_deleted",
]


class StockValues(Schema):
    """The fields of an item that a correction can change."""

    status: ItemStatus
    quantity: int
    location_id: UUID
    location_name: str


class QuantityChange(Schema):
    delta: int
    reason: str
    user_email: str
    at: datetime


class Correction(Schema):
    """`itemId` and `kind` identify it: a lot that is short or over can be misplaced too."""

    item_id: UUID = Field(description="Also the id of the audit line.")
    kind: CorrectionKind
    mode: CorrectionMode = Field(
        description="`automatic` is always applied, `optional` if it is selected, "
        "`needs_quantity` if it is selected with a `quantity`, and `skipped` never."
    )
    skip_reason: SkipReason | None = Field(description="Set if `mode` is `skipped`.")
    product_code: str
    name: str
    category: str
    metal_type: str
    colour: str
    photo_url: str | None
    expected_qty: int
    counted_qty: int
    current: StockValues | None = Field(description="Null if the item is deleted.")
    proposed: StockValues | None = Field(description="Set if `mode` is `automatic` or `optional`.")
    quantity_changes: list[QuantityChange] = Field(
        description="Since the start of the audit, oldest first."
    )


class CorrectionSelection(RequestSchema):
    item_id: UUID
    kind: CorrectionKind
    location_id: UUID | None = Field(
        default=None,
        description="For `unexpected` and `misplaced`: a location in the audit's scope. "
        "Default: the proposed one.",
    )
    quantity: Quantity | None = Field(default=None, description="Required for `needs_quantity`.")
    base_quantity: Quantity | None = Field(
        default=None,
        description="The `current.quantity` that the owner saw. A mismatch refuses the request.",
    )


class CorrectionsRequest(RequestSchema):
    selections: list[CorrectionSelection] = Field(default_factory=list)
