from tests.store_client import get_json

FIRST_ID = "00000000-0000-4000-8000-000000000001"
SECOND_ID = "00000000-0000-4000-8000-000000000002"


def cancel_mutations(user, *mutation_ids, audit=None):
    body = {"mutationIds": mutation_ids, "auditId": audit and audit["id"]}
    return get_json(user.post(f"{user.store_path}/cancellations", json=body))["appliedIds"]


def test_cancellation_reports_an_applied_request_and_not_a_refused_one(owner):
    item = owner.create_item(quantity=1)
    owner.post_adjustment(item, -1, FIRST_ID)
    owner.post_adjustment(item, -1, SECOND_ID)

    assert cancel_mutations(owner, FIRST_ID, SECOND_ID) == [FIRST_ID]


def test_cancelled_request_is_refused_when_it_arrives(owner):
    item = owner.create_item(quantity=5)
    cancel_mutations(owner, FIRST_ID)

    response = owner.post_adjustment(item, -1, FIRST_ID)

    assert (response.status_code, owner.get_item(item)["quantity"]) == (409, 5)


def test_repeated_cancellation_reports_only_the_received_entries(owner):
    audit = owner.start_audit()
    owner.record_entries(audit, {"id": FIRST_ID, "tag": "X999"})
    cancel_mutations(owner, FIRST_ID, SECOND_ID, audit=audit)

    assert cancel_mutations(owner, FIRST_ID, SECOND_ID, audit=audit) == [FIRST_ID]


def test_cancelled_entry_is_not_counted_when_it_arrives(owner):
    owner.create_item(barcodeId="B100")
    audit = owner.start_audit()
    cancel_mutations(owner, FIRST_ID, audit=audit)

    result = owner.record_entries(audit, {"id": FIRST_ID, "tag": "B100"})

    assert result["foundCount"] == 0
