from datetime import datetime
from uuid import UUID

from pydantic import Field

from vitrine.audits.schemas import Audit, AuditLine
from vitrine.items.schemas import Item
from vitrine.locations.schemas import Location
from vitrine.schemas import RequestSchema, Schema
from vitrine.stores.schemas import Member, PickList, Store
from vitrine.sync.models import DeletedRecordType


class Tombstone(Schema):
    record_type: DeletedRecordType
    record_id: UUID


class ChangePageHeader(Schema):
    """The part of a page that is sent whole every time."""

    next_cursor: str = Field(description="The `cursor` of the next page or the next pull.")
    has_more: bool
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


class SubscriptionRequest(RequestSchema):
    """The first WebSocket message from the phone."""

    token: str
