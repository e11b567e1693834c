from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKeyConstraint,
    Identity,
    Index,
    Numeric,
    Text,
    func,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base
from vitrine.items.schemas import ItemEventType, ItemStatus
from vitrine.sync.models import Revisioned, StoreScoped

WEIGHT_TYPE = Numeric(8, 3)
PRICE_TYPE = Numeric(14, 3)


class ItemRow(StoreScoped, Revisioned, Base):
    __tablename__ = "items"
    __table_args__ = (
        ForeignKeyConstraint(["store_id", "location_id"], ["locations.store_id", "locations.id"]),
        Index(None, "store_id", "revision"),
        Index(None, "location_id"),
        Index("uq_items_product_code", text("lower(product_code)"), "store_id", unique=True),
        Index("uq_items_product_no", text("lower(product_no)"), "store_id", unique=True),
        CheckConstraint("length(product_code) BETWEEN 1 AND 30", name="product_code_length"),
        CheckConstraint("length(product_no) BETWEEN 1 AND 30", name="product_no_length"),
        CheckConstraint("rfid_tag_id IS NOT NULL OR barcode_id IS NOT NULL", name="has_tag"),
        CheckConstraint("karat BETWEEN 1 AND 24", name="karat_range"),
        CheckConstraint("gross_weight_g BETWEEN 0 AND 10000", name="gross_weight_range"),
        CheckConstraint("net_weight_g BETWEEN 0 AND 10000", name="net_weight_range"),
        CheckConstraint("net_weight_g <= gross_weight_g", name="net_within_gross"),
        CheckConstraint("price >= 0", name="price_range"),
        CheckConstraint("quantity BETWEEN 0 AND 9999", name="quantity_range"),
        CheckConstraint("status IN ('in_stock', 'sold', 'missing', 'archived')", name="status"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    product_code: Mapped[str]
    product_no: Mapped[str]
    name: Mapped[str]
    category: Mapped[str]
    rfid_tag_id: Mapped[str | None]
    barcode_id: Mapped[str | None]
    metal_type: Mapped[str]
    karat: Mapped[int | None]
    colour: Mapped[str]
    gross_weight_g: Mapped[Decimal | None] = mapped_column(WEIGHT_TYPE)
    net_weight_g: Mapped[Decimal | None] = mapped_column(WEIGHT_TYPE)
    stone_details: Mapped[str]
    size: Mapped[str]
    price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    certificate_no: Mapped[str]
    location_id: Mapped[UUID]
    quantity: Mapped[int]
    # When an audit counted the quantity that its correction set. That count already includes
    # every adjustment that occurred earlier.
    quantity_counted_at: Mapped[datetime | None]
    photo_id: Mapped[UUID | None]
    photo_url: Mapped[str | None] = mapped_column(
        Computed("'/items/' || id::text || '/photo?version=' || photo_id::text", persisted=True)
    )
    notes: Mapped[str]
    status: Mapped[ItemStatus] = mapped_column(Text)
    created_by: Mapped[UUID]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]


class ItemTagRow(Base):
    """Makes tags unique across both tag fields. Triggers on `items` maintain it."""

    __tablename__ = "item_tags"
    __table_args__ = (CheckConstraint("length(tag) BETWEEN 1 AND 128", name="tag_length"),)

    tag: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID]


class ItemEventRow(StoreScoped, Base):
    """One history entry. It outlives the item and the account, so it copies their names."""

    __tablename__ = "item_events"
    __table_args__ = (Index(None, "item_id", "store_id", "sequence"),)

    # The order in which changes reached the server; `at` is when the user made them.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    id: Mapped[UUID] = mapped_column(server_default=func.gen_random_uuid())
    item_id: Mapped[UUID]
    product_code: Mapped[str]
    item_name: Mapped[str]
    user_id: Mapped[UUID]
    user_email: Mapped[str]
    type: Mapped[ItemEventType] = mapped_column(Text)
    field: Mapped[str]
    old_value: Mapped[str]
    new_value: Mapped[str]
    reason: Mapped[str]
    is_conflict: Mapped[bool]
    at: Mapped[datetime]
