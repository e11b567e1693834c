from datetime import datetime
from uuid import UUID

from pydantic import Field

from vitrine.audits.schemas import Audit, AuditLine
from vitrine.items.schemas import Item
from vitrine.locations.schemas import Location
from vitrine.schemas import RequestSchema, Schema
from vitrine.stores.schemas import Member, PickList, Store
from vitrine.sync.models import DeletedRecordType

MAX_CANCELLED_MUTATION_COUNT = 500


class Tombstone(Schema):
    record_type: DeletedRecordType
    record_id: UUID


class DownloadSize(Schema):
    item_count: int
    audit_line_count: int


class ChangePageHeader(Schema):
    """The part of a page that is sent whole every time."""

    next_cursor: str = Field(description="The `cursor` of the next page or the next pull.")
    has_more: bool
    download_size: DownloadSize | None = Field(
        default=None, description="The whole store's size, if `cursor` is absent and `hasMore`."
    )
    server_time: datetime
    store: Store
    members: list[Member]
    pick_lists: list[PickList]
    synced_audit_ids: list[UUID] = Field(
        description="The audits whose lines the feed carries: the open and the latest closed one."
    )


class ChangePage(ChangePageHeader):
    tombstones: list[Tombstone] = Field(description="Apply these before the page's records.")
    locations: list[Location]
    items: list[Item]
    audits: list[Audit]
    audit_lines: list[AuditLine]


class CancellationRequest(RequestSchema):
    mutation_ids: list[UUID] = Field(
        min_length=1,
        max_length=MAX_CANCELLED_MUTATION_COUNT,
        description="Entry ids if `auditId` is set, and otherwise `Idempotency-Key` values.",
    )
    audit_id: UUID | None = None


class CancellationResult(Schema):
    applied_ids: list[UUID] = Field(description="These stay applied. The others never will be.")


class SubscriptionRequest(RequestSchema):
    """The first WebSocket message from the phone."""

    token: str
