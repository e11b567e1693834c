"""A store that has one record of every kind, its members, and users who are not members."""

from sqlalchemy import select

from tests.photos.images import create_item_with_photo, list_photo_files
from tests.store_client import get_json
from vitrine.database import Base

STOCK_CSV = b"Product code,Name,Metal,Barcode,Location\nCH-1,Chain,Silver,B1,Showcase A\n"


def create_import(owner):
    files = {"file": ("stock.csv", STOCK_CSV)}
    return get_json(owner.post(f"{owner.store_path}/imports", files=files))


class Scenario:
    def __init__(self, create_user):
        self.owner = owner = create_user()
        owner.create_store()
        self.staff, self.removed_member, colleague = create_user(), create_user(), create_user()
        for user in (self.staff, self.removed_member, colleague):
            user.join_store(owner)
        owner.delete(f"{owner.store_path}/members/{self.removed_member.user_id}")
        self.other_owner = create_user()
        self.other_owner.create_store()

        item = create_item_with_photo(owner)
        empty_location_id = owner.create_location("Safe")["id"]
        closed_audit = owner.start_audit(scopeLocationIds=[empty_location_id])
        owner.scan_tags(closed_audit, item["barcodeId"])
        owner.close_audit(closed_audit)
        counted_item = owner.create_item(locationId=owner.create_location("Window")["id"])
        open_audit = owner.start_audit(scopeLocationIds=[counted_item["locationId"]])
        owner.scan_tags(open_audit, counted_item["barcodeId"])

        # The values of the placeholders in route paths and example requests.
        self.ids = {
            "store_id": owner.store_id,
            "user_id": colleague.user_id,
            "location_id": empty_location_id,
            "item_id": item["id"],
            "photo_id": item["photoUrl"].partition("=")[2],
            "audit_id": open_audit["id"],
            "closed_audit_id": closed_audit["id"],
            "line_id": counted_item["id"],
            "entry_id": owner.list_lines(open_audit)[0]["entries"][0]["id"],
            "import_id": create_import(owner)["id"],
        }

    def dump_store(self):
        """Return every row and file of the store, as text."""
        state, store_id = self.owner.client.app.state, self.owner.store_id
        tables = Base.metadata.tables
        columns = [table.c.store_id for table in tables.values() if "store_id" in table.c]
        with state.session_factory() as session:
            rows = [
                row
                for column in (tables["stores"].c.id, *columns)
                for row in session.execute(select(column.table).where(column == store_id))
            ]
        files = list_photo_files(state.settings, self.owner)
        return sorted(str(record) for record in (*map(tuple, rows), *files))
