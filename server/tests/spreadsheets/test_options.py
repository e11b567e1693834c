from uuid import uuid4

import pytest

from tests.store_client import pick_column, pick_rows

BARE_LIST = "Code,Name\nA1,Band\nA2,Silver chain"


def test_preview_counts_the_rows_that_need_each_default(importer):
    preview = importer.preview_file(BARE_LIST, defaults={"metalType": "Gold"})

    assert preview["neededDefaults"] == {"metalType": 1, "karat": 1, "locationId": 2}


def test_defaults_fill_only_what_a_row_lacks(owner, importer):
    defaults = {"metalType": "Gold", "karat": 22, "locationId": owner.location_id}

    preview = importer.preview_file(BARE_LIST, defaults=defaults)

    assert pick_rows(preview["newRows"], "metalType", "karat", "location") == [
        ("Gold", 22, "Showcase A"),
        ("Silver", None, "Showcase A"),
    ]


def test_patch_keeps_the_defaults_that_it_omits(importer):
    preview = importer.preview_file(BARE_LIST, defaults={"metalType": "Gold", "karat": 22})

    response = importer.patch_import(preview, defaults={"karat": None})

    assert response.json()["defaults"] == {"metalType": "Gold", "karat": None, "locationId": None}


def test_mapping_a_field_takes_it_from_its_former_column(importer):
    preview = importer.preview_file(BARE_LIST, columnMapping={0: "name"})

    assert pick_column(preview["columns"], "field") == ["name", None]


@pytest.mark.parametrize(
    "changes",
    [
        {"columnMapping": {2: "name"}},
        {"columnMapping": {-1: "name"}},
        {"columnMapping": {0: "name", 1: "name"}},
        {"defaults": {"locationId": str(uuid4())}},
    ],
)
def test_impossible_option_is_refused(importer, changes):
    preview = importer.preview_file(BARE_LIST)

    response = importer.patch_import(preview, **changes)

    assert response.status_code == 422


def test_commit_stores_the_generated_values_that_the_preview_showed(importer):
    preview = importer.preview_file("Metal,Location\nSilver,Safe")
    importer.patch_import(preview)

    importer.post_commit(preview)

    keys = ("productCode", "productNo", "barcodeId", "name")
    assert pick_rows(importer.list_items(), *keys) == pick_rows(preview["newRows"], *keys)


def test_lists_are_truncated_and_counts_are_not(importer):
    preview = importer.preview_file("Metal,Location\n" + "Silver,Safe\nGold,Safe\n" * 250)

    assert (len(preview["newRows"]), preview["newCount"]) == (50, 250)
    assert (len(preview["invalidRows"]), preview["invalidCount"]) == (200, 250)


def test_invalid_row_adds_no_location_or_pick_list_value(importer):
    preview = importer.preview_file("Metal,Location,Qty\nTitanium,Safe,1\nBrass,Window,-1")

    assert preview["newLocations"] == ["Safe"]
    assert preview["newPickListValues"] == [{"kind": "metal", "value": "Titanium"}]
