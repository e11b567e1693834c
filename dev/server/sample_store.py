"""Seeds a store with stock, two logins, some history and two past audits."""

import gc
import json
from datetime import datetime, timedelta
from pathlib import Path
from random import Random
from uuid import UUID

import time_machine
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from dev.server.sample_items import generate_items
from vitrine.audits import service as audits
from vitrine.audits.entries import record_entries
from vitrine.audits.models import AuditLineRow
from vitrine.audits.schemas import MAX_BATCH_SIZE, AuditCreate, EntryBatch, ScanEntry
from vitrine.auth.models import UserRow
from vitrine.auth.schemas import SignUpRequest
from vitrine.auth.service import sign_up
from vitrine.config import Settings
from vitrine.corrections.schemas import CorrectionsRequest
from vitrine.corrections.service import apply_corrections
from vitrine.database import get_current_time
from vitrine.items import service as items
from vitrine.items.schemas import ItemChanges, ItemCreate, ItemUpdate, QuantityAdjustment
from vitrine.items.writes import insert_items
from vitrine.locations.schemas import LocationCreate
from vitrine.locations.service import create_location
from vitrine.stores.access import StoreContext
from vitrine.stores.models import StoreRow
from vitrine.stores.schemas import StoreCreate, StoreJoin
from vitrine.stores.service import create_store, join_store
from vitrine.sync.notifications import announce_revision

LOGINS = json.loads((Path(__file__).parents[1] / "logins.json").read_text(encoding="utf-8"))
LOCATION_NAMES = ["Showcase A", "Showcase B", "Window", "Drawer 2", "Workshop", "Safe"]
SEED = 1


def _create_members(session: Session, settings: Settings) -> tuple[StoreContext, StoreContext]:
    owner, staff = (
        sign_up(session, settings, SignUpRequest(email=email, password=LOGINS["password"])).user
        for email in (LOGINS["ownerEmail"], LOGINS["staffEmail"])
    )
    request = StoreCreate(name="Sample Jewellers", currency_note="EUR")
    store = session.get_one(StoreRow, create_store(session, owner.id, request).id)
    join_store(session, staff.id, StoreJoin(invite_code=store.invite_code))
    return (
        StoreContext(session, store, owner.id, owner.email, "owner"),
        StoreContext(session, store, staff.id, staff.email, "staff"),
    )


def _sell_items(context: StoreContext, sold_items: list[ItemCreate]) -> None:
    for item in sold_items:
        items.adjust_quantity(context, item.id, QuantityAdjustment(delta=-1, reason="Sold"))


def _run_audit(
    owner: StoreContext,
    staff: StoreContext,
    request: AuditCreate,
    started_at: datetime,
    *,
    missed_item_ids: list[UUID],
    extra_tags: list[str],
) -> None:
    """Count everything in scope, except one piece of each item in `missed_item_ids`."""
    with time_machine.travel(started_at) as clock:
        audits.start_audit(owner, request)
        clock.shift(timedelta(minutes=20))
        lines = select(AuditLineRow.id, AuditLineRow.barcode_id, AuditLineRow.expected_qty)
        tags = [
            line.barcode_id
            for line in owner.session.execute(lines.filter_by(audit_id=request.id))
            for _ in range(line.expected_qty - (line.id in missed_item_ids))
        ] + extra_tags
        for start in range(0, len(tags), MAX_BATCH_SIZE):
            batch_tags = tags[start : start + MAX_BATCH_SIZE]
            batch = EntryBatch(scans=[ScanEntry(tag=tag) for tag in batch_tags])
            record_entries(staff, request.id, batch)
        clock.shift(timedelta(minutes=25))
        audits.close_audit(owner, request.id)


def _seed_history(owner: StoreContext, staff: StoreContext, item_count: int) -> None:
    today = get_current_time().replace(hour=9, minute=0, second=0)
    location_ids = [create_location(owner, LocationCreate(name=name)).id for name in LOCATION_NAMES]
    stock = generate_items(SEED, item_count, location_ids)
    # Otherwise each full garbage collection traverses `stock`, which takes seconds at 50,000 items.
    gc.freeze()
    delivery_size = item_count // 30 + 1
    for index, start in enumerate(range(0, item_count, delivery_size)):
        delivered_at = today - timedelta(days=130 - 3 * index)
        delivery = [item.model_dump_json() for item in stock[start : start + delivery_size]]
        with time_machine.travel(delivered_at):
            insert_items(owner, delivery, delivered_at)

    random = Random(SEED)
    singles = random.sample([item for item in stock if item.quantity == 1], 40)
    lots = [item for item in stock if item.quantity > 1]

    safe_audit = AuditCreate(
        store_id=owner.store.id, name="Safe only", scope_location_ids=location_ids[-1:]
    )
    started_at = today - timedelta(days=25)
    short_lot_ids = [lot.id for lot in lots[2:] if lot.location_id == location_ids[-1]][:1]
    _run_audit(owner, staff, safe_audit, started_at, missed_item_ids=short_lot_ids, extra_tags=[])
    with time_machine.travel(started_at + timedelta(hours=1)):
        apply_corrections(owner, safe_audit.id, CorrectionsRequest())

    for day, (sold_item, moved_item) in enumerate(zip(singles[:14], singles[14:28], strict=True)):
        with time_machine.travel(today - timedelta(days=24 - day, minutes=-random.randrange(480))):
            _sell_items(staff, [sold_item])
            changes = ItemChanges(location_id=random.choice(location_ids))
            items.update_item(owner, moved_item.id, ItemUpdate(changes=changes))

    _run_audit(
        owner,
        staff,
        AuditCreate(store_id=owner.store.id, name="Full stock count"),
        today - timedelta(days=9, hours=-8),
        missed_item_ids=[singles[28].id, singles[29].id, lots[0].id],
        extra_tags=["E28011700000020F5A1B9D07"],
    )

    with time_machine.travel(today - timedelta(hours=18)):
        _sell_items(staff, [*singles[30:33], lots[1]])
        items.update_item(owner, singles[33].id, ItemUpdate(changes=ItemChanges(status="missing")))
        items.update_item(owner, singles[34].id, ItemUpdate(changes=ItemChanges(status="archived")))


def seed_sample_store(
    session_factory: sessionmaker[Session], settings: Settings, item_count: int
) -> None:
    """Seed the store, unless its owner already has an account."""
    with session_factory.begin() as session:
        if session.scalar(select(UserRow).filter_by(email=LOGINS["ownerEmail"])) is None:
            owner, staff = _create_members(session, settings)
            _seed_history(owner, staff, item_count)
            announce_revision(session, owner.store.id)
