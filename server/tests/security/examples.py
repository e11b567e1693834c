"""For every route: a request that has every field, and the status that each caller gets.

A `{placeholder}` is a key of `Scenario.ids`, `new_id` (a new UUID) or `unique` (new text).
"""

from tests.photos.images import SMALL_JPEG
from tests.security.scenario import STOCK_CSV

CALLERS = ("anonymous", "other_owner", "removed_member", "staff", "owner")
# Statuses in the order of `CALLERS`. 200 stands for any 2xx.
PUBLIC = (200, 200, 200, 200, 200)
SIGNED_IN = (401, 200, 200, 200, 200)
MEMBER = (401, 404, 404, 200, 200)
OWNER = (401, 404, 404, 403, 200)


class Example:
    def __init__(self, statuses, prepare_store=lambda scenario: None, **parts):
        self.statuses = dict(zip(CALLERS, statuses, strict=True))
        self.prepare_store = prepare_store
        self.parts = parts


def discard_open_audit(scenario):
    for audit in scenario.owner.pull_changes()["audits"]:
        if audit["status"] == "open":
            scenario.owner.delete(f"/audits/{audit['id']}")


EMAIL = {"email": "{unique}@example.com"}
PASSWORD = {"password": "{unique}"}
CLOSED_AUDIT = {"audit_id": "{closed_audit_id}"}
OCCURRED_AT = {"occurredAt": "2100-01-01T00:00:00Z"}
LOCATION = {"locationId": "{location_id}"}
NEW_ID = {"id": "{new_id}"}
ITEM_FIELDS = LOCATION | {
    "productCode": "{unique}",
    "productNo": "{unique}",
    "name": "Signet ring",
    "category": "Rings",
    "rfidTagId": "R{unique}",
    "barcodeId": "B{unique}",
    "metalType": "Gold",
    "karat": 18,
    "colour": "Rose",
    "grossWeightG": 4.5,
    "netWeightG": 4.25,
    "stoneDetails": "Onyx",
    "size": "54",
    "price": 900,
    "certificateNo": "C-1",
    "notes": "Engraved",
    "status": "in_stock",
}
ENTRIES = [
    {"kind": "scan", "tag": "{unique}"} | NEW_ID | LOCATION | OCCURRED_AT,
    {"kind": "count", "lineId": "{line_id}", "quantity": 1},
    {"kind": "increment", "lineId": "{line_id}"},
    {"kind": "undo", "entryId": "{entry_id}"},
]
NEW_AUDIT = {"storeId": "{store_id}", "name": "Audit", "scopeLocationIds": ["{location_id}"]}
SELECTION = {"itemId": "{item_id}", "kind": "unexpected", "quantity": None, "baseQuantity": 1}
IMPORT_OPTIONS = {
    "columnMapping": {"0": "productCode"},
    "defaults": {"metalType": "Gold", "karat": 18} | LOCATION,
    "decimalSeparator": ".",
    "updateStock": True,
}

EXAMPLES = {
    "get_health": Example(PUBLIC),
    "sign_up": Example(PUBLIC, json=EMAIL | PASSWORD),
    "log_in": Example((401, 401, 401, 401, 401), json=EMAIL | PASSWORD),
    "request_password_reset": Example(PUBLIC, json=EMAIL),
    "confirm_password_reset": Example(
        (422, 422, 422, 422, 422), json=EMAIL | PASSWORD | {"code": "000000"}
    ),
    "refresh_token": Example(SIGNED_IN),
    "get_current_user": Example(SIGNED_IN),
    "change_password": Example(
        (401, 422, 422, 422, 422), json={"currentPassword": "wrong", "newPassword": "{unique}"}
    ),
    "delete_account": Example((401, 422, 422, 422, 422), json=PASSWORD),
    "create_store": Example(
        (401, 409, 409, 409, 409), json={"id": "{store_id}", "name": "Copy", "currencyNote": ""}
    ),
    "join_store": Example((401, 409, 404, 409, 409), json={"inviteCode": "000000"}),
    "get_store": Example(MEMBER),
    "update_store": Example(OWNER, json={"name": "Renamed", "currencyNote": "EUR"}),
    "delete_store": Example((401, 404, 404, 403, 409), params={"name": "Test Jewellers"}),
    "renew_invite_code": Example(OWNER),
    "list_members": Example(MEMBER),
    "update_member": Example(OWNER, json={"role": "owner"}),
    "remove_member": Example(OWNER),
    "list_pick_lists": Example(MEMBER),
    "update_pick_list": Example(OWNER, path={"kind": "colour"}, json={"values": ["Green"]}),
    "list_locations": Example(MEMBER),
    "create_location": Example(MEMBER, json=NEW_ID | {"name": "{unique}"}),
    "update_location": Example(OWNER, json={"name": "{unique}"}),
    "delete_location": Example(OWNER),
    "list_items": Example(MEMBER),
    "create_item": Example(
        MEMBER, json=NEW_ID | ITEM_FIELDS | {"quantity": 2, "reason": ""} | OCCURRED_AT
    ),
    "get_item": Example(MEMBER),
    "update_item": Example(
        MEMBER, json={"changes": ITEM_FIELDS, "baseValues": ITEM_FIELDS, "reason": ""} | OCCURRED_AT
    ),
    "delete_item": Example(OWNER),
    "adjust_quantity": Example(
        MEMBER, json={"delta": 1, "reason": "Received", "status": "sold"} | OCCURRED_AT
    ),
    "list_item_events": Example(MEMBER),
    "move_items": Example(MEMBER, json={"itemIds": ["{item_id}"]} | LOCATION | OCCURRED_AT),
    "list_store_events": Example(OWNER),
    "upload_photo": Example(MEMBER, file={"name": "photo.jpg", "content": SMALL_JPEG}),
    "get_photo": Example(MEMBER, params={"version": "{photo_id}"}),
    "delete_photo": Example(MEMBER),
    "list_audits": Example(MEMBER),
    "start_audit": Example(OWNER, discard_open_audit, json=NEW_ID | NEW_AUDIT),
    "get_audit": Example(MEMBER),
    "discard_audit": Example(OWNER),
    "list_audit_lines": Example(MEMBER),
    "record_audit_entries": Example(MEMBER, json={"scans": ENTRIES}),
    "close_audit": Example(OWNER),
    "list_corrections": Example(OWNER, path=CLOSED_AUDIT),
    "apply_corrections": Example(
        OWNER, path=CLOSED_AUDIT, json={"selections": [SELECTION | LOCATION]}
    ),
    "list_changes": Example(MEMBER),
    "cancel_mutations": Example(MEMBER, json={"mutationIds": ["1" * 32], "auditId": "{audit_id}"}),
    "create_import": Example(OWNER, file={"name": "stock.csv", "content": STOCK_CSV}),
    "update_import": Example(OWNER, json=IMPORT_OPTIONS),
    "commit_import": Example(OWNER, json={"skipInvalidRows": False}),
    "export_stock": Example(OWNER),
    "get_import_template": Example(OWNER),
}
