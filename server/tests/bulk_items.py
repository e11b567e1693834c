"""Fills a store without a request per item, and records the SQL that requests run."""

from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import event

from vitrine.database import get_current_time
from vitrine.items.schemas import ItemCreate
from vitrine.items.writes import insert_items
from vitrine.stores.access import StoreContext
from vitrine.stores.models import StoreRow
from vitrine.sync.notifications import announce_revision


def create_items(owner, item_count):
    items = [ItemCreate.model_validate(owner.build_item()) for _ in range(item_count)]
    with owner.client.app.state.session_factory.begin() as session:
        store = session.get_one(StoreRow, UUID(owner.store_id))
        context = StoreContext(session, store, UUID(owner.user_id), owner.email, "owner")
        insert_items(context, [item.model_dump_json() for item in items], get_current_time())
        announce_revision(session, store.id)
    return [item.model_dump(mode="json", by_alias=True) for item in items]


@contextmanager
def record_statements(session_factory):
    """Yield a list that collects the SQL text and the parameters of each statement."""
    engine = session_factory.kw["bind"]
    statements = []

    def record_statement(statement, parameters, **_):
        statements.append((statement, parameters))

    event.listen(engine, "before_cursor_execute", record_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
