import pytest

from tests.spreadsheets.files import read_sample
from tests.store_client import pick_column, pick_rows


def test_preview_shows_old_and_new_values(owner, importer):
    owner.create_item(productCode="RG-1", price=100)

    preview = importer.preview_file("Code,Price\nrg-1,120.50")

    assert preview["updatedRows"][0]["changes"] == [
        {"field": "price", "label": "Price", "oldValue": "100", "newValue": "120.5"}
    ]


@pytest.mark.parametrize(
    ("header", "text", "expected"),
    [
        ("Name", "Silver band 925", [("name", "Silver band 925")]),
        ("Notes", "", [("notes", "")]),
        ("Karat", "916", [("karat", "22")]),
        ("Metal", "silver", [("metalType", "Silver"), ("karat", "")]),
        ("Metal", "14KW", [("karat", "14"), ("colour", "White")]),
        ("Barcode,RFID", ",r1", [("rfidTagId", "R1"), ("barcodeId", "")]),
    ],
)
def test_only_the_given_cells_change_an_item(owner, importer, header, text, expected):
    owner.create_item(productCode="RG-1", notes="Resized", price=100)

    preview = importer.preview_file(f"Code,{header}\nRG-1,{text}", defaults={"karat": 9})

    assert pick_rows(preview["updatedRows"][0]["changes"], "field", "newValue") == expected


@pytest.mark.parametrize("name", ["clean.csv", "european.csv", "tag-report.xlsx"])
def test_importing_a_file_again_changes_nothing(importer, name):
    importer.import_file(read_sample(name))

    result = importer.import_file(read_sample(name), updateStock=True)

    assert (result["createdCount"], result["updatedCount"]) == (0, 0)


def test_importing_again_keeps_generated_and_derived_values(importer):
    content = "Code,Product no.,Name,Metal,Karat,Location,Barcode\nA1,,Band 22K,,,Safe,-"
    importer.import_file(content)

    preview = importer.preview_file(content)

    assert preview["unchangedCount"] == 1


@pytest.mark.parametrize("file_format", ["csv", "xlsx"])
def test_old_export_does_not_undo_a_sale(owner, importer, file_format):
    item = owner.create_item()
    old_export = importer.export_stock(file_format)
    sold_item = owner.adjust_quantity(item, -1)

    importer.import_file(old_export)

    assert owner.get_item(item) == sold_item


def test_preview_counts_stock_differences_that_it_ignores(owner, importer):
    owner.create_item(productCode="RG-1")
    owner.create_item(productCode="RG-2")

    preview = importer.preview_file("Code,Qty,Location\nRG-1,5,Safe\nRG-2,1.0,SHOWCASE A")

    assert (preview["stockDifferenceCount"], preview["newLocations"]) == (1, [])


def test_switch_lets_quantity_status_and_location_change(owner, importer):
    item = owner.create_item(productCode="RG-1")

    importer.import_file("Code,Qty,Location\nRG-1,0,Safe", updateStock=True)

    assert sorted(pick_rows(owner.list_events(item)[:-1], "type", "newValue", "reason")) == [
        ("move", "Safe", "Imported"),
        ("qty", "0", "Imported"),
        ("status", "sold", "Imported"),
    ]


@pytest.mark.parametrize(
    ("row", "expected"),
    [
        ("RG-2,N2,r100", "Tag already on item RG-1"),
        ("RG-2,n1,B2", "Product no. already on item RG-1"),
        ("RG-1,N1,123", "A spreadsheet has dropped the zeros of 000123"),
        ("ip-9,N2,B2", "Product code already on row 2"),
    ],
)
def test_clashing_identifier_is_invalid(owner, importer, row, expected):
    owner.create_item(productCode="RG-1", productNo="N1", rfidTagId="R100", barcodeId="000123")
    header = "Metal,Location,Code,Product no.,Barcode"

    preview = importer.preview_file(f"{header}\nSilver,Safe,İP-9,N9,B9\nSilver,Safe,{row}")

    assert pick_column(preview["invalidRows"], "message") == [expected]
