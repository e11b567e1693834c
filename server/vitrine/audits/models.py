from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    JSON,
    BigInteger,
    CheckConstraint,
    ColumnElement,
    ForeignKeyConstraint,
    Index,
    Text,
    Uuid,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.audits.schemas import AuditStatus, StockChange
from vitrine.database import Base, get_current_time
from vitrine.items.models import PRICE_TYPE, WEIGHT_TYPE
from vitrine.query_scopes import ScopeId, is_scoped_to
from vitrine.sync.models import Revisioned, StoreScoped


def create_audit_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["store_id", "audit_id"], ["audits.store_id", "audits.id"], ondelete="CASCADE"
    )


class AuditScoped:
    """The primary key of a table with many rows per audit.

    `store_id` is last, because the planner treats it as independent of `audit_id`: it would
    estimate a few rows for the prefix `(store_id, audit_id)`, and scan that for every lookup.
    """

    audit_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-3)
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-2)
    store_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)

    @classmethod
    def is_in_audit(cls, store_id: ScopeId, audit_id: ScopeId) -> ColumnElement[bool]:
        return is_scoped_to(cls.store_id, store_id) & is_scoped_to(cls.audit_id, audit_id)


class AuditRow(StoreScoped, Revisioned, Base):
    __tablename__ = "audits"
    __table_args__ = (
        Index("uq_audits_open", "store_id", unique=True, postgresql_where=text("status = 'open'")),
        CheckConstraint("status IN ('open', 'closed', 'applied')", name="status"),
        CheckConstraint("expected_count = found_count + short_count + missing_count", name="sum"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    scope_location_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[AuditStatus] = mapped_column(Text, default="open")
    started_by: Mapped[UUID]
    started_by_email: Mapped[str]
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # The store's last `ItemEventRow.sequence` at the start. The lines include no later event.
    start_event_sequence: Mapped[int] = mapped_column(BigInteger)
    closed_by: Mapped[UUID | None]
    closed_by_email: Mapped[str | None]
    closed_at: Mapped[datetime | None]
    applied_at: Mapped[datetime | None]
    expected_count: Mapped[int] = mapped_column(default=0)
    found_count: Mapped[int] = mapped_column(default=0)
    short_count: Mapped[int] = mapped_column(default=0)
    missing_count: Mapped[int] = mapped_column(default=0)
    unexpected_count: Mapped[int] = mapped_column(default=0)


class AuditLineRow(AuditScoped, Revisioned, Base):
    """Has no foreign key to its item or location, because it outlives them."""

    __tablename__ = "audit_lines"
    __table_args__ = (
        create_audit_foreign_key(),
        Index(None, "audit_id", "revision", "store_id"),
        Index(None, "rfid_tag_id", "audit_id", "store_id"),
        Index(None, "barcode_id", "audit_id", "store_id"),
        CheckConstraint("counted_qty BETWEEN 0 AND 9999", name="counted_qty_range"),
    )

    item_id: Mapped[UUID | None]
    product_code: Mapped[str] = mapped_column(server_default="")
    name: Mapped[str] = mapped_column(server_default="")
    category: Mapped[str] = mapped_column(server_default="")
    metal_type: Mapped[str] = mapped_column(server_default="")
    karat: Mapped[int | None]
    colour: Mapped[str] = mapped_column(server_default="")
    gross_weight_g: Mapped[Decimal | None] = mapped_column(WEIGHT_TYPE)
    price: Mapped[Decimal | None] = mapped_column(PRICE_TYPE)
    rfid_tag_id: Mapped[str | None]
    barcode_id: Mapped[str | None]
    location_id: Mapped[UUID | None]
    location_name: Mapped[str] = mapped_column(server_default="")
    scanned_tag: Mapped[str | None]
    is_expected: Mapped[bool] = mapped_column(server_default="false")
    is_lot: Mapped[bool] = mapped_column(server_default="false")
    expected_qty: Mapped[int] = mapped_column(server_default="0")
    counted_qty: Mapped[int] = mapped_column(server_default="0")
    # `AuditLine.counted_location_id`, so that SQL finds misplaced lines without parsing `entries`.
    counted_location_id: Mapped[UUID | None]
    stock_change: Mapped[StockChange | None] = mapped_column(Text)
    sold_qty: Mapped[int] = mapped_column(server_default="0")
    # A list of `LineEntry`.
    entries: Mapped[list[Any]] = mapped_column(JSON, server_default="[]")


class ReceivedEntryRow(AuditScoped, Base):
    """The id of every entry received, undone ones too, so that a retried batch counts once."""

    __tablename__ = "received_entries"
    __table_args__ = (create_audit_foreign_key(),)

    line_id: Mapped[UUID]
