"""A request about one piece reads a few rows, also if its store is newer than the statistics."""

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dev.server.databases import create_temporary_database
from tests.bulk_items import create_items, record_statements
from tests.photos.images import post_photo
from tests.spreadsheets.import_client import ImportClient
from tests.store_client import sign_up_owner
from vitrine.database import Base
from vitrine.main import create_app

ITEM_COUNT = 2000
MAX_ROWS_READ = 20


def count_rows_read(node):
    """Return the highest row count of a plan node and its descendants."""
    row_count = (node["Actual Rows"] + node.get("Rows Removed by Filter", 0)) * node["Actual Loops"]
    return max([row_count, *map(count_rows_read, node.get("Plans", []))])


def find_unselective_statements(user, operation, max_rows_read=MAX_ROWS_READ):
    session_factory = user.client.app.state.session_factory
    with record_statements(session_factory) as statements:
        operation()

    with session_factory() as session:
        execute_sql = session.connection().exec_driver_sql
        plans = [
            (sql, execute_sql(f"EXPLAIN (ANALYZE, FORMAT JSON) {sql}", parameters).scalar()[0])
            for sql, parameters in statements
            if sql.lstrip("(").startswith(("SELECT", "UPDATE", "DELETE"))
        ]
    return [sql for sql, plan in plans if count_rows_read(plan["Plan"]) > max_rows_read]


def create_audited_store(client):
    owner = sign_up_owner(client)
    return owner, create_items(owner, ITEM_COUNT), owner.start_audit()


@pytest.fixture(scope="module")
def unanalyzed_store(settings):
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        with TestClient(app) as client:
            create_audited_store(client)
            with app.state.session_factory.begin() as session:
                for table in Base.metadata.tables:
                    session.execute(text(f"ALTER TABLE {table} SET (autovacuum_enabled = off)"))
                    session.execute(text(f"ANALYZE {table}"))
            yield create_audited_store(client)


@pytest.mark.parametrize(
    "operation_name",
    ["scan", "scan_unregistered", "create", "edit", "adjust", "list_events", "delete"],
)
def test_request_about_one_piece_reads_few_rows(unanalyzed_store, operation_name):
    owner, items, audit = unanalyzed_store
    item = items.pop()
    operations = {
        "scan": lambda: owner.scan_tags(audit, item["barcodeId"]),
        "scan_unregistered": lambda: owner.scan_tags(audit, "X999"),
        "create": owner.create_item,
        "edit": lambda: owner.update_item(item, rfidTagId="R1"),
        "adjust": lambda: owner.adjust_quantity(item, -1),
        "list_events": lambda: owner.list_events(item),
        "delete": lambda: owner.delete_item(item),
    }

    assert find_unselective_statements(owner, operations[operation_name]) == []


def test_photo_requests_read_few_rows(unanalyzed_store):
    owner, items, _ = unanalyzed_store

    def upload_and_download():
        owner.get(post_photo(owner, items.pop()).json()["photoUrl"])

    assert find_unselective_statements(owner, upload_and_download) == []


def test_commit_of_one_imported_row_reads_few_rows(unanalyzed_store):
    owner, items, _ = unanalyzed_store
    importer = ImportClient(owner)

    preview = importer.preview_file(f"Code,Price\n{items.pop()['productCode']},120")

    assert find_unselective_statements(owner, lambda: importer.post_commit(preview)) == []


def test_pull_after_one_scan_reads_few_rows(unanalyzed_store):
    owner, items, audit = unanalyzed_store
    cursor = owner.pull_changes(limit=5000)["nextCursor"]

    owner.scan_tags(audit, items.pop()["barcodeId"])

    assert find_unselective_statements(owner, lambda: owner.pull_changes(cursor=cursor)) == []


def test_lookups_of_a_scan_batch_read_only_its_own_lines(unanalyzed_store):
    owner, items, audit = unanalyzed_store
    tags = [item["barcodeId"] for item in items[:500]]

    statements = find_unselective_statements(owner, lambda: owner.scan_tags(audit, *tags), 500)

    # The UPDATE writes an eighth of this table, for which a sequential scan is the cheapest plan.
    assert [sql for sql in statements if not sql.startswith("UPDATE")] == []
