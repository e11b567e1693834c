from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Discriminator, Field, StringConstraints
from pydantic import Tag as UnionTag

from vitrine.database import get_current_time
from vitrine.items.schemas import Quantity, Tag
from vitrine.schemas import JsonDecimal, OccurredAt, RequestSchema, Schema

MAX_BATCH_SIZE = 500

AuditStatus = Literal["open", "closed", "applied"]
LineResult = Literal["pending", "found", "short", "missing", "unexpected"]
StockChange = Literal["added", "deleted", "sold", "archived", "moved", "adjusted"]


class AuditCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    store_id: UUID
    name: Annotated[str, StringConstraints(min_length=1, max_length=80)]
    scope_location_ids: list[UUID] = Field(
        default_factory=list, max_length=5000, description="Empty for all locations."
    )


class Audit(Schema):
    """Counts are of lines: expected = found + short + missing. Missing includes pending."""

    id: UUID
    store_id: UUID
    name: str
    scope_location_ids: list[UUID]
    status: AuditStatus
    started_by: UUID
    started_by_email: str
    started_at: datetime
    closed_by: UUID | None
    closed_by_email: str | None
    closed_at: datetime | None
    applied_at: datetime | None
    expected_count: int
    found_count: int
    short_count: int
    missing_count: int
    unexpected_count: int


class BaseEntry(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    occurred_at: OccurredAt = Field(default_factory=get_current_time)


class ScanEntry(BaseEntry):
    kind: Literal["scan"] = "scan"
    tag: Tag
    location_id: UUID | None = Field(default=None, description="The location being counted.")


class CountEntry(BaseEntry):
    """A count entered by hand. It replaces the line's count; 0 removes an unexpected line."""

    kind: Literal["count"]
    line_id: UUID
    quantity: Quantity


class IncrementEntry(BaseEntry):
    """One more piece, counted by hand."""

    kind: Literal["increment"]
    line_id: UUID


class UndoEntry(BaseEntry):
    kind: Literal["undo"]
    entry_id: UUID


def get_entry_kind(entry: object) -> str:
    if isinstance(entry, dict):
        return str(entry.get("kind", "scan"))
    return str(getattr(entry, "kind", "scan"))


AuditEntry = ScanEntry | CountEntry | IncrementEntry | UndoEntry


class EntryBatch(RequestSchema):
    scans: list[
        Annotated[
            Annotated[ScanEntry, UnionTag("scan")]
            | Annotated[CountEntry, UnionTag("count")]
            | Annotated[IncrementEntry, UnionTag("increment")]
            | Annotated[UndoEntry, UnionTag("undo")],
            Discriminator(get_entry_kind),
        ]
    ] = Field(max_length=MAX_BATCH_SIZE)


class RejectedEntry(Schema):
    id: UUID
    message: str


class EntryBatchResult(Audit):
    rejected_entries: list[RejectedEntry] = Field(description="The other entries were recorded.")


class LineEntry(Schema):
    """An entry that stands on a line, which is one that has not been undone."""

    id: UUID
    kind: Literal["scan", "count", "increment"]
    quantity: int | None
    location_id: UUID | None
    user_id: UUID
    user_email: str
    occurred_at: datetime
    is_late: bool = Field(description="It arrived after the close, and does not count.")


class ItemSnapshot(Schema):
    """The item as it was when its line was made. Empty for an unregistered tag."""

    product_code: str
    name: str
    category: str
    metal_type: str
    karat: int | None
    colour: str
    gross_weight_g: JsonDecimal | None
    price: JsonDecimal | None
    rfid_tag_id: str | None
    barcode_id: str | None
    location_id: UUID | None


class LineCount(Schema):
    """The fields of a line that counting reads and writes."""

    id: UUID = Field(description="The item's id, or the UUIDv5 of the audit and unregistered tag.")
    scanned_tag: str | None
    is_expected: bool
    is_lot: bool = Field(description="The item has several pieces, so each scan adds 1.")
    expected_qty: int
    counted_qty: int
    entries: list[LineEntry] = Field(description="In `occurredAt` order.")

    @property
    def has_late_entry(self) -> bool:
        return any(entry.is_late for entry in self.entries)

    @property
    def counted_entries(self) -> list[LineEntry]:
        return [entry for entry in self.entries if not entry.is_late]

    @property
    def located_scans(self) -> list[LineEntry]:
        """The counted scans that name the location that was being counted."""
        return [entry for entry in self.counted_entries if entry.location_id]

    @property
    def counted_location_id(self) -> UUID | None:
        scans = self.located_scans
        return scans[-1].location_id if scans else None


class AuditLine(LineCount, ItemSnapshot):
    audit_id: UUID
    item_id: UUID | None
    location_name: str
    stock_change: StockChange | None = Field(description="What happened during the audit.")
    sold_qty: int = Field(description="How many expected pieces left the stock during the audit.")


class AuditLineWithResult(AuditLine):
    result: LineResult
    scanned_by: UUID | None
    scanned_at: datetime | None
