"""The change feed: every record of a store whose revision is above the cursor's."""

from uuid import UUID

from vitrine.database import get_current_time
from vitrine.errors import DomainError, InvalidFieldError
from vitrine.pagination import PageRequest
from vitrine.stores import members, pick_lists
from vitrine.stores.access import StoreContext
from vitrine.stores.models import StoreRow
from vitrine.stores.service import get_store
from vitrine.sync.feed_queries import LIST_NAMES, FeedReader
from vitrine.sync.schemas import ChangePageHeader, DownloadSize


class StaleCursorError(DomainError):
    status_code = 410

    def __init__(self) -> None:
        super().__init__("stale_cursor", "The store has to be downloaded again.")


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


def _fetch_download_size(feed: FeedReader) -> DownloadSize:
    return DownloadSize(
        item_count=feed.count_records("items"), audit_line_count=feed.count_records("auditLines")
    )


def get_change_page_json(context: StoreContext, request: PageRequest) -> str:
    """Return a `ChangePage` as JSON.

    PostgreSQL encodes the records, because a first download has up to 300,000 of them.
    """
    store = context.store
    cursor_revision = _parse_cursor(store, request.cursor)
    feed = FeedReader(context.session, store.id, cursor_revision)

    records_by_list: dict[str, str] = {}
    last_revision = store.revision
    if cursor_revision < store.revision:
        next_revision = feed.find_next_page_revision(request.limit)
        if next_revision is not None:
            last_revision = next_revision - 1
        records_by_list = feed.fetch_json_lists(last_revision)

    has_more = last_revision < store.revision
    is_long_download = has_more and not request.cursor
    header_json = ChangePageHeader(
        next_cursor=f"{store.epoch}.{last_revision}",
        has_more=has_more,
        download_size=_fetch_download_size(feed) if is_long_download else None,
        server_time=get_current_time(),
        store=get_store(context),
        members=members.list_members(context, PageRequest()).results,
        pick_lists=pick_lists.list_pick_lists(context, PageRequest()).results,
        synced_audit_ids=feed.synced_audit_ids,
    ).model_dump_json(by_alias=True)
    lists_json = ",".join(f'"{name}":[{records_by_list.get(name, "")}]' for name in LIST_NAMES)
    return f"{header_json.removesuffix('}')},{lists_json}}}"
