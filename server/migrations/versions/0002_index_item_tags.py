"""Keep `item_tags` equal to the tags in `items`, so that a duplicate tag fails its statement."""

from alembic import op

revision = "0002"
down_revision = "0001"

# Statement-level triggers index a whole import with one INSERT, and let two items swap tags.
TRANSITION_TABLES = {
    "insert": "NEW TABLE AS new_items",
    "update": "OLD TABLE AS old_items NEW TABLE AS new_items",
    "delete": "OLD TABLE AS old_items",
}
TAGS_OF = """
    SELECT DISTINCT tag, store_id, id
    FROM {}, unnest(ARRAY[rfid_tag_id, barcode_id]) AS tag
    WHERE tag IS NOT NULL
"""
OLD_TAGS = TAGS_OF.format("old_items")
NEW_TAGS = TAGS_OF.format("new_items")
INSERT_TAGS = "INSERT INTO item_tags (tag, store_id, item_id) {};"
# EXECUTE plans for each call's row count. A plan cached by a bulk write scans all of `item_tags`.
DELETE_TAGS = "EXECUTE 'DELETE FROM item_tags WHERE (tag, store_id, item_id) IN ({})';"
STATEMENTS = {
    "insert": INSERT_TAGS.format(NEW_TAGS),
    "update": DELETE_TAGS.format(f"{OLD_TAGS} EXCEPT {NEW_TAGS}")
    + INSERT_TAGS.format(f"{NEW_TAGS} EXCEPT {OLD_TAGS}"),
    "delete": DELETE_TAGS.format(OLD_TAGS),
}


def upgrade() -> None:
    for operation, statements in STATEMENTS.items():
        name = f"index_item_tags_on_{operation}"
        op.execute(f"""
            CREATE FUNCTION {name}() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN {statements} RETURN NULL; END $$
        """)
        op.execute(f"""
            CREATE TRIGGER {name} AFTER {operation} ON items
            REFERENCING {TRANSITION_TABLES[operation]}
            FOR EACH STATEMENT EXECUTE FUNCTION {name}()
        """)


def downgrade() -> None:
    for operation in STATEMENTS:
        op.execute(f"DROP FUNCTION index_item_tags_on_{operation} CASCADE")
