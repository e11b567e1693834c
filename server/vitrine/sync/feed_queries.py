"""The change feed's SQL. The statements are constants, because building them takes milliseconds."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ScalarSelect,
    Text,
    bindparam,
    cast,
    func,
    select,
    union_all,
)
from sqlalchemy.orm import Session

from vitrine.audits.models import AuditLineRow, AuditRow
from vitrine.audits.schemas import Audit, AuditLine
from vitrine.items.models import ItemRow
from vitrine.items.schemas import Item
from vitrine.locations.models import LocationRow
from vitrine.locations.schemas import Location
from vitrine.query_scopes import STORE_ID, is_scoped_to
from vitrine.schemas import Schema
from vitrine.sync.models import TombstoneRow
from vitrine.sync.schemas import Tombstone

CURSOR_REVISION = bindparam("cursor_revision", type_=BigInteger)
LIMIT = bindparam("limit", type_=BigInteger)


@dataclass(frozen=True)
class FeedSource:
    """A set of rows that one index returns in revision order, and its list in `ChangePage`."""

    list_name: str
    model: Any
    schema: type[Schema]
    condition: ColumnElement[bool]

    def select_json_records(self) -> ScalarSelect[str | None]:
        """Select the page's rows as comma-separated JSON objects with the fields of `schema`."""
        columns = [
            getattr(self.model, name).label(field.alias)
            for name, field in self.schema.model_fields.items()
        ]
        is_in_page = self.model.revision.between(CURSOR_REVISION + 1, bindparam("last_revision"))
        records = select(*columns).where(self.condition, is_in_page).subquery()
        record_json = cast(func.row_to_json(records.table_valued()), Text)
        return select(func.string_agg(record_json, ",")).scalar_subquery()


AUDIT_IDS = select(AuditRow.id).where(AuditRow.store_id == STORE_ID)
SYNCED_AUDIT_IDS = select(
    AUDIT_IDS.where(AuditRow.status == "open").label("open_audit_id"),
    AUDIT_IDS.where(AuditRow.status != "open")
    .order_by(AuditRow.started_at.desc())
    .limit(1)
    .label("closed_audit_id"),
)
SOURCES = [
    FeedSource("tombstones", TombstoneRow, Tombstone, TombstoneRow.store_id == STORE_ID),
    FeedSource("locations", LocationRow, Location, LocationRow.store_id == STORE_ID),
    FeedSource("items", ItemRow, Item, is_scoped_to(ItemRow.store_id, STORE_ID)),
    FeedSource("audits", AuditRow, Audit, AuditRow.store_id == STORE_ID),
    *(
        FeedSource(
            "auditLines",
            AuditLineRow,
            AuditLine,
            AuditLineRow.is_in_audit(STORE_ID, bindparam(column.name)),
        )
        for column in SYNCED_AUDIT_IDS.selected_columns
    ),
]
LIST_NAMES = list(dict.fromkeys(source.list_name for source in SOURCES))
JSON_RECORDS = select(*(source.select_json_records() for source in SOURCES))
NEXT_PAGE_REVISION = (
    union_all(
        *(
            select(source.model.revision)
            .where(source.condition, source.model.revision > CURSOR_REVISION)
            .order_by(source.model.revision)
            .limit(LIMIT + 1)
            for source in SOURCES
        )
    )
    .order_by("revision")
    .offset(LIMIT)
    .limit(1)
)


class FeedReader:
    """Reads the changes of one store after `cursor_revision`."""

    def __init__(self, session: Session, store_id: UUID, cursor_revision: int) -> None:
        audit_ids = session.execute(SYNCED_AUDIT_IDS, {"store_id": store_id}).one()._asdict()
        self._session = session
        self._parameters = {"store_id": store_id, "cursor_revision": cursor_revision, **audit_ids}
        self.synced_audit_ids = [audit_id for audit_id in audit_ids.values() if audit_id]

    def find_next_page_revision(self, limit: int) -> int | None:
        """Return the revision of the first change that does not fit in the page."""
        parameters = self._parameters | {"limit": limit}
        revision: int | None = self._session.scalar(NEXT_PAGE_REVISION, parameters)
        return revision

    def fetch_json_lists(self, last_revision: int) -> dict[str, str]:
        """Return the comma-separated records of each non-empty list of `ChangePage`, by name."""
        parameters = self._parameters | {"last_revision": last_revision}
        row = self._session.execute(JSON_RECORDS, parameters).one()
        texts_by_list = defaultdict(list)
        for source, text in zip(SOURCES, row, strict=True):
            if text:
                texts_by_list[source.list_name].append(text)
        return {name: ",".join(texts) for name, texts in texts_by_list.items()}

    def count_records(self, list_name: str) -> int:
        statements = (
            select(func.count()).where(source.condition)
            for source in SOURCES
            if source.list_name == list_name
        )
        return sum(self._session.scalars(count, self._parameters).one() for count in statements)
