def test_close_audit_counts_unscanned_line_as_missing(owner):
    for tag in ("B1", "B2", "B3", "B4", "B5"):
        owner.create_item(barcodeId=tag)
    audit = owner.start_audit()
    owner.scan_tags(audit, "B1", "B2", "B3", "B4")

    result = owner.close_audit(audit)

    assert (result["expectedCount"], result["foundCount"], result["missingCount"]) == (5, 4, 1)


def test_start_audit_is_refused_while_one_is_open(owner):
    owner.start_audit()

    response = owner.post("/audits", json={"storeId": owner.store_id, "name": "Second"})

    assert (response.status_code, response.json()["code"]) == (409, "audit_already_open")
