from vitrine.sync.schemas import ChangePage


def test_first_page_matches_the_documented_schema(owner):
    item = owner.create_item(barcodeId="B1", grossWeightG=3.42, quantity=2)
    owner.scan_tags(owner.start_audit(), "B1", "X999")
    owner.adjust_quantity(item, -1)
    owner.delete(owner.get_item_path(owner.create_item()))

    page = ChangePage.model_validate(owner.pull_changes(), by_name=False)

    assert (len(page.items), len(page.audit_lines), len(page.tombstones)) == (1, 2, 1)


def test_pull_returns_only_records_changed_since_the_cursor(owner):
    owner.create_item(name="Unchanged")
    item = owner.create_item()
    cursor = owner.pull_changes()["nextCursor"]
    owner.update_item(item, name="Renamed")

    page = owner.pull_changes(cursor=cursor)

    assert [item["name"] for item in page["items"]] == ["Renamed"]
