"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE SEQUENCE revisions")
    op.create_table(
        "item_tags",
        sa.Column("tag", sa.Text(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("length(tag) BETWEEN 1 AND 128", name=op.f("ck_item_tags_tag_length")),
        sa.PrimaryKeyConstraint("tag", "store_id", name=op.f("pk_item_tags")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("orphaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    op.create_table(
        "rate_limits",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_rate_limits")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "reset_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reset_codes_users"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_reset_codes")),
    )
    op.create_table(
        "stores",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("currency_note", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("invite_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.Column("item_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_stores_users")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stores")),
        sa.UniqueConstraint("invite_code", name=op.f("uq_stores_invite_code")),
    )
    op.create_table(
        "audits",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("scope_location_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("started_by", sa.Uuid(), nullable=False),
        sa.Column("started_by_email", sa.Text(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("start_event_sequence", sa.BigInteger(), nullable=False),
        sa.Column("closed_by", sa.Uuid(), nullable=True),
        sa.Column("closed_by_email", sa.Text(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("applied_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expected_count", sa.Integer(), nullable=False),
        sa.Column("found_count", sa.Integer(), nullable=False),
        sa.Column("short_count", sa.Integer(), nullable=False),
        sa.Column("missing_count", sa.Integer(), nullable=False),
        sa.Column("unexpected_count", sa.Integer(), nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('revisions')"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('open', 'closed', 'applied')", name=op.f("ck_audits_status")
        ),
        sa.CheckConstraint(
            "expected_count = found_count + short_count + missing_count", name=op.f("ck_audits_sum")
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_audits_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_audits")),
    )
    op.create_index(
        "uq_audits_open",
        "audits",
        ["store_id"],
        unique=True,
        postgresql_where=sa.text("status = 'open'"),
    )
    op.create_table(
        "imports",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("options", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("compressed_table", sa.LargeBinary(), nullable=False),
        sa.Column("compressed_plan", sa.LargeBinary(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_imports_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_imports")),
    )
    op.create_table(
        "item_events",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("product_code", sa.Text(), nullable=False),
        sa.Column("item_name", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("user_email", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("field", sa.Text(), nullable=False),
        sa.Column("old_value", sa.Text(), nullable=False),
        sa.Column("new_value", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("is_conflict", sa.Boolean(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_item_events_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "sequence", name=op.f("pk_item_events")),
    )
    op.create_index(
        op.f("ix_item_events_item_id_store_id_sequence"),
        "item_events",
        ["item_id", "store_id", "sequence"],
        unique=False,
    )
    op.create_table(
        "locations",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('revisions')"),
            nullable=False,
        ),
        sa.CheckConstraint("length(name) BETWEEN 1 AND 40", name=op.f("ck_locations_name_length")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_locations_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_locations")),
    )
    op.create_index(
        "uq_locations_name",
        "locations",
        [sa.literal_column("lower(name)"), "store_id"],
        unique=True,
    )
    op.create_table(
        "members",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('owner', 'staff')", name=op.f("ck_members_role")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_members_stores"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_users")),
        sa.PrimaryKeyConstraint("store_id", "user_id", name=op.f("pk_members")),
        sa.UniqueConstraint("user_id", name=op.f("uq_members_user_id")),
    )
    op.create_table(
        "pick_lists",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("values", sa.ARRAY(sa.Text()), nullable=False),
        sa.CheckConstraint("kind IN ('metal', 'karat', 'colour')", name=op.f("ck_pick_lists_kind")),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_pick_lists_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "kind", name=op.f("pk_pick_lists")),
    )
    op.create_table(
        "stored_responses",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_stored_responses_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint(
            "store_id", "user_id", "idempotency_key", name=op.f("pk_stored_responses")
        ),
    )
    op.create_table(
        "tombstones",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_tombstones_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "revision", name=op.f("pk_tombstones")),
    )
    op.create_table(
        "audit_lines",
        sa.Column("audit_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("product_code", sa.Text(), server_default="", nullable=False),
        sa.Column("name", sa.Text(), server_default="", nullable=False),
        sa.Column("category", sa.Text(), server_default="", nullable=False),
        sa.Column("metal_type", sa.Text(), server_default="", nullable=False),
        sa.Column("karat", sa.Integer(), nullable=True),
        sa.Column("colour", sa.Text(), server_default="", nullable=False),
        sa.Column("gross_weight_g", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("price", sa.Numeric(precision=14, scale=3), nullable=True),
        sa.Column("rfid_tag_id", sa.Text(), nullable=True),
        sa.Column("barcode_id", sa.Text(), nullable=True),
        sa.Column("location_id", sa.Uuid(), nullable=True),
        sa.Column("location_name", sa.Text(), server_default="", nullable=False),
        sa.Column("scanned_tag", sa.Text(), nullable=True),
        sa.Column("is_expected", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_lot", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("expected_qty", sa.Integer(), server_default="0", nullable=False),
        sa.Column("counted_qty", sa.Integer(), server_default="0", nullable=False),
        sa.Column("counted_location_id", sa.Uuid(), nullable=True),
        sa.Column("stock_change", sa.Text(), nullable=True),
        sa.Column("sold_qty", sa.Integer(), server_default="0", nullable=False),
        sa.Column("entries", sa.JSON(), server_default="[]", nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('revisions')"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "counted_qty BETWEEN 0 AND 9999", name=op.f("ck_audit_lines_counted_qty_range")
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "audit_id"],
            ["audits.store_id", "audits.id"],
            name=op.f("fk_audit_lines_audits"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("audit_id", "id", "store_id", name=op.f("pk_audit_lines")),
    )
    op.create_index(
        op.f("ix_audit_lines_audit_id_revision_store_id"),
        "audit_lines",
        ["audit_id", "revision", "store_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_lines_barcode_id_audit_id_store_id"),
        "audit_lines",
        ["barcode_id", "audit_id", "store_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_lines_rfid_tag_id_audit_id_store_id"),
        "audit_lines",
        ["rfid_tag_id", "audit_id", "store_id"],
        unique=False,
    )
    op.create_table(
        "items",
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("product_code", sa.Text(), nullable=False),
        sa.Column("product_no", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category", sa.Text(), nullable=False),
        sa.Column("rfid_tag_id", sa.Text(), nullable=True),
        sa.Column("barcode_id", sa.Text(), nullable=True),
        sa.Column("metal_type", sa.Text(), nullable=False),
        sa.Column("karat", sa.Integer(), nullable=True),
        sa.Column("colour", sa.Text(), nullable=False),
        sa.Column("gross_weight_g", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("net_weight_g", sa.Numeric(precision=8, scale=3), nullable=True),
        sa.Column("stone_details", sa.Text(), nullable=False),
        sa.Column("size", sa.Text(), nullable=False),
        sa.Column("price", sa.Numeric(precision=14, scale=3), nullable=True),
        sa.Column("certificate_no", sa.Text(), nullable=False),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("quantity", sa.Integer(), nullable=False),
        sa.Column("quantity_counted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "photo_url",
            sa.Text(),
            sa.Computed(
                "'/items/' || id::text || '/photo?version=' || photo_id::text", persisted=True
            ),
            nullable=True,
        ),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "revision",
            sa.BigInteger(),
            server_default=sa.text("nextval('revisions')"),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('in_stock', 'sold', 'missing', 'archived')", name=op.f("ck_items_status")
        ),
        sa.CheckConstraint(
            "gross_weight_g BETWEEN 0 AND 10000", name=op.f("ck_items_gross_weight_range")
        ),
        sa.CheckConstraint("karat BETWEEN 1 AND 24", name=op.f("ck_items_karat_range")),
        sa.CheckConstraint(
            "length(product_code) BETWEEN 1 AND 30", name=op.f("ck_items_product_code_length")
        ),
        sa.CheckConstraint(
            "length(product_no) BETWEEN 1 AND 30", name=op.f("ck_items_product_no_length")
        ),
        sa.CheckConstraint(
            "net_weight_g <= gross_weight_g", name=op.f("ck_items_net_within_gross")
        ),
        sa.CheckConstraint(
            "net_weight_g BETWEEN 0 AND 10000", name=op.f("ck_items_net_weight_range")
        ),
        sa.CheckConstraint("price >= 0", name=op.f("ck_items_price_range")),
        sa.CheckConstraint("quantity BETWEEN 0 AND 9999", name=op.f("ck_items_quantity_range")),
        sa.CheckConstraint(
            "rfid_tag_id IS NOT NULL OR barcode_id IS NOT NULL", name=op.f("ck_items_has_tag")
        ),
        sa.ForeignKeyConstraint(
            ["store_id", "location_id"],
            ["locations.store_id", "locations.id"],
            name=op.f("fk_items_locations"),
        ),
        sa.ForeignKeyConstraint(
            ["store_id"], ["stores.id"], name=op.f("fk_items_stores"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("store_id", "id", name=op.f("pk_items")),
    )
    op.create_index(op.f("ix_items_location_id"), "items", ["location_id"], unique=False)
    op.create_index(
        op.f("ix_items_store_id_revision"), "items", ["store_id", "revision"], unique=False
    )
    op.create_index(
        "uq_items_product_code",
        "items",
        [sa.literal_column("lower(product_code)"), "store_id"],
        unique=True,
    )
    op.create_index(
        "uq_items_product_no",
        "items",
        [sa.literal_column("lower(product_no)"), "store_id"],
        unique=True,
    )
    op.create_table(
        "received_entries",
        sa.Column("audit_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("store_id", sa.Uuid(), nullable=False),
        sa.Column("line_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["store_id", "audit_id"],
            ["audits.store_id", "audits.id"],
            name=op.f("fk_received_entries_audits"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("audit_id", "id", "store_id", name=op.f("pk_received_entries")),
    )


def downgrade() -> None:
    op.drop_table("received_entries")
    op.drop_index("uq_items_product_no", table_name="items")
    op.drop_index("uq_items_product_code", table_name="items")
    op.drop_index(op.f("ix_items_store_id_revision"), table_name="items")
    op.drop_index(op.f("ix_items_location_id"), table_name="items")
    op.drop_table("items")
    op.drop_index(op.f("ix_audit_lines_rfid_tag_id_audit_id_store_id"), table_name="audit_lines")
    op.drop_index(op.f("ix_audit_lines_barcode_id_audit_id_store_id"), table_name="audit_lines")
    op.drop_index(op.f("ix_audit_lines_audit_id_revision_store_id"), table_name="audit_lines")
    op.drop_table("audit_lines")
    op.drop_table("tombstones")
    op.drop_table("stored_responses")
    op.drop_table("pick_lists")
    op.drop_table("members")
    op.drop_index("uq_locations_name", table_name="locations")
    op.drop_table("locations")
    op.drop_index(op.f("ix_item_events_item_id_store_id_sequence"), table_name="item_events")
    op.drop_table("item_events")
    op.drop_table("imports")
    op.drop_index(
        "uq_audits_open", table_name="audits", postgresql_where=sa.text("status = 'open'")
    )
    op.drop_table("audits")
    op.drop_table("stores")
    op.drop_table("reset_codes")
    op.drop_table("users")
    op.drop_table("rate_limits")
    op.drop_table("photos")
    op.drop_table("item_tags")
    op.execute("DROP SEQUENCE revisions")
