def test_only_the_first_page_of_a_long_download_has_its_size(owner):
    owner.create_item()
    owner.start_audit()
    owner.create_item()

    first_page = owner.pull_changes(limit=1)
    second_page = owner.pull_changes(limit=1, cursor=first_page["nextCursor"])

    assert first_page["downloadSize"] == {"itemCount": 2, "auditLineCount": 1}
    assert second_page["downloadSize"] is None
