"""The change feed: every record of a store whose revision is above the cursor's."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, cast, func, select, union_all
from sqlalchemy.orm import Session

from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import Audit, AuditLine
from vitrine.database import get_current_time
from vitrine.errors import DomainError, InvalidFieldError
from vitrine.items.models import ItemRow
from vitrine.items.schemas import Item
from vitrine.locations.models import LocationRow
from vitrine.locations.schemas import Location
from vitrine.pagination import PageRequest
from vitrine.query_scopes import is_scoped_to
from vitrine.schemas import Schema
from vitrine.stores import members, pick_lists
from vitrine.stores.access import StoreContext
from vitrine.stores.models import StoreRow
from vitrine.stores.service import get_store
from vitrine.sync.models import TombstoneRow
from vitrine.sync.schemas import ChangePageHeader, DownloadSize, Tombstone


class StaleCursorError(DomainError):
    status_code = 410

    def __init__(self) -> None:
        super().__init__("stale_cursor", "The store has to be downloaded again.")


@dataclass(frozen=True)
class FeedSource:
    """A set of rows that one index returns in revision order, and its list in `ChangePage`."""

    list_name: str
    model: Any
    schema: type[Schema]
    condition: ColumnElement[bool]


def _parse_cursor(store: StoreRow, cursor: str | None) -> int:
    if not cursor:
        return 0
    epoch_text, _, revision_text = cursor.partition(".")
    try:
        epoch, revision = UUID(epoch_text), int(revision_text)
    except ValueError as error:
        raise InvalidFieldError("cursor", "Not a cursor of the change feed") from error
    if epoch != store.epoch or not 0 <= revision <= store.revision:
        raise StaleCursorError
    return revision


def _find_synced_audit_ids(context: StoreContext) -> list[UUID]:
    audits = select(AuditRow.id).where(AuditRow.store_id == context.store.id)
    open_audit = audits.where(AuditRow.status == "open")
    latest_closed_audit = (
        audits.where(AuditRow.status != "open").order_by(AuditRow.started_at.desc()).limit(1)
    )
    return list(context.session.scalars(union_all(open_audit, latest_closed_audit)))


def _list_sources(store_id: UUID, synced_audit_ids: list[UUID]) -> list[FeedSource]:
    return [
        FeedSource("tombstones", TombstoneRow, Tombstone, TombstoneRow.store_id == store_id),
        FeedSource("locations", LocationRow, Location, LocationRow.store_id == store_id),
        FeedSource("items", ItemRow, Item, is_scoped_to(ItemRow.store_id, store_id)),
        FeedSource("audits", AuditRow, Audit, AuditRow.store_id == store_id),
        *(
            FeedSource(
                "auditLines",
                AuditLineRow,
                AuditLine,
                and_(
                    is_scoped_to(AuditLineRow.store_id, store_id),
                    is_scoped_to(AuditLineRow.audit_id, audit_id),
                ),
            )
            for audit_id in synced_audit_ids
        ),
    ]


def _find_next_page_revision(
    session: Session, sources: list[FeedSource], cursor_revision: int, limit: int
) -> int | None:
    """Return the revision of the first change that does not fit in the page."""
    revisions = union_all(
        *(
            select(source.model.revision)
            .where(source.condition, source.model.revision > cursor_revision)
            .order_by(source.model.revision)
            .limit(limit + 1)
            for source in sources
        )
    )
    revision: int | None = session.scalar(revisions.order_by("revision").offset(limit).limit(1))
    return revision


def _fetch_json_records(
    session: Session, source: FeedSource, cursor_revision: int, last_revision: int
) -> list[str]:
    """Return one JSON object per row, with the fields of `source.schema`."""
    columns = [
        getattr(source.model, name).label(field.alias)
        for name, field in source.schema.model_fields.items()
    ]
    records = (
        select(*columns)
        .where(source.condition, source.model.revision.between(cursor_revision + 1, last_revision))
        .subquery()
    )
    statement = select(cast(func.row_to_json(records.table_valued()), Text))
    return list(session.connection().scalars(statement).all())


def _fetch_download_size(session: Session, sources: list[FeedSource]) -> DownloadSize:
    def count_records(list_name: str) -> int:
        return sum(
            session.scalars(select(func.count()).where(source.condition)).one()
            for source in sources
            if source.list_name == list_name
        )

    return DownloadSize(
        item_count=count_records("items"), audit_line_count=count_records("auditLines")
    )


def get_change_page_json(context: StoreContext, request: PageRequest) -> str:
    """Return a `ChangePage` as JSON.

    PostgreSQL encodes the records, because a first download has up to 300,000 of them.
    """
    session, store = context.session, context.store
    cursor_revision = _parse_cursor(store, request.cursor)
    synced_audit_ids = _find_synced_audit_ids(context)
    sources = _list_sources(store.id, synced_audit_ids)

    records_by_list: dict[str, list[str]] = {
        name: [] for name in ("tombstones", "locations", "items", "audits", "auditLines")
    }
    last_revision = store.revision
    if cursor_revision < store.revision:
        next_revision = _find_next_page_revision(session, sources, cursor_revision, request.limit)
        if next_revision is not None:
            last_revision = next_revision - 1
        for source in sources:
            records = _fetch_json_records(session, source, cursor_revision, last_revision)
            records_by_list[source.list_name] += records

    has_more = last_revision < store.revision
    is_long_download = has_more and not request.cursor
    header_json = ChangePageHeader(
        next_cursor=f"{store.epoch}.{last_revision}",
        has_more=has_more,
        download_size=_fetch_download_size(session, sources) if is_long_download else None,
        server_time=get_current_time(),
        store=get_store(context),
        members=members.list_members(context, PageRequest()).results,
        pick_lists=pick_lists.list_pick_lists(context, PageRequest()).results,
        synced_audit_ids=synced_audit_ids,
    ).model_dump_json(by_alias=True)
    lists_json = ",".join(
        f'"{name}":[{",".join(records)}]' for name, records in records_by_list.items()
    )
    return f"{header_json.removesuffix('}')},{lists_json}}}"
