import csv
import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from openpyxl import load_workbook

from tests.spreadsheets.files import read_sample, save_workbook
from tests.spreadsheets.import_client import ImportClient
from tests.store_client import pick_column, pick_rows

FILE_FORMATS = ["csv", "xlsx"]
AWKWARD_TEXTS = [
    *("=1+1", "'=1+1", '="1"', "@SUM(A1)", "-", "n/a", "#N/A", "000123", "'7", "1.0", "8.9E+18"),
    *("Total", "2027-01-09", "Yellow gold", "925", "a\r\nb", "a  b", 'a;"b",', "\x1fa\x0b\uffff"),
    *("_x0041_", "_x005F_x0041_", "\u200ba"),
]
TEXT_FIELDS = [
    *("productCode", "productNo", "name", "category", "metalType", "colour", "stoneDetails"),
    *("size", "certificateNo", "barcodeId", "rfidTagId", "notes"),
]
texts = st.sampled_from(AWKWARD_TEXTS) | st.text(
    st.characters(codec="utf-8", min_codepoint=1), min_size=1, max_size=30
)
amounts = st.none() | st.integers(0, 10_000_000).map(lambda thousandths: thousandths / 1000)
item_fields = st.fixed_dictionaries(
    {
        **dict.fromkeys(TEXT_FIELDS, texts),
        "grossWeightG": amounts,
        "price": amounts,
        "quantity": st.integers(0, 9999),
        "status": st.sampled_from(["in_stock", "sold", "missing", "archived"]),
    }
).map(lambda fields: {**fields, "karat": 18 if fields["metalType"] == "Yellow gold" else None})


@pytest.mark.parametrize("file_format", FILE_FORMATS)
@settings(max_examples=10, derandomize=True, database=None, deadline=None)
@given(items=st.lists(item_fields, min_size=1, max_size=5))
def test_export_then_import_changes_nothing(create_user, file_format, items):
    importer = ImportClient.create_with_store(create_user)
    item_count = sum(importer.user.post_item(**fields).is_success for fields in [{}, *items])

    result = importer.import_file(importer.export_stock(file_format), updateStock=True)

    assert result == {
        "createdCount": 0,
        "updatedCount": 0,
        "unchangedCount": item_count,
        "skippedCount": 0,
    }


@pytest.mark.parametrize("file_format", FILE_FORMATS)
def test_export_rebuilds_the_stock_in_another_store(owner, importer, other_owner, file_format):
    importer.import_file(read_sample("clean.csv"))
    owner.create_item(size="2/6", price=1.255, status="missing", notes="a\x01b\n_x0041_ '=1")
    other_importer = ImportClient(other_owner)

    other_importer.import_file(importer.export_stock(file_format))

    keys = [*TEXT_FIELDS, "karat", "grossWeightG", "netWeightG", "price", "quantity", "status"]
    expected = pick_rows(importer.list_items(), *keys)
    assert pick_rows(other_importer.list_items(), *keys) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("=1+1", "'=1+1"),
        ("+1", "'+1"),
        ("-1", "'-1"),
        ("@A1", "'@A1"),
        ("000123", "'000123"),
        ("8939010102358470001", "'8939010102358470001"),
        ("4E10250", "'4E10250"),
        ("20001001", "20001001"),
    ],
)
def test_csv_marks_text_that_a_spreadsheet_would_evaluate(owner, importer, text, expected):
    owner.create_item(barcodeId=text, notes=text)

    content = importer.export_stock("csv").decode("utf-8-sig")

    rows = csv.DictReader(io.StringIO(content))
    assert pick_rows(rows, "Barcode ID", "Notes") == [(expected, expected)]


@pytest.mark.parametrize("text", ["=1+1", "#N/A", "000123", "8939010102358470001", "1E5"])
def test_xlsx_stores_text_as_text(owner, importer, text):
    owner.create_item(barcodeId=text)

    cell = load_workbook(io.BytesIO(importer.export_stock("xlsx"))).active["R2"]

    assert (cell.value, cell.data_type, cell.number_format) == (text, "s", "@")


@pytest.mark.parametrize("text", ["<r><t>a</t></r>", "<r></is><f>1+1</f><is></r>", "_x005F_x0041_"])
def test_xlsx_keeps_text_that_resembles_its_markup(owner, importer, other_owner, text):
    owner.create_item(notes=text)
    other_importer = ImportClient(other_owner)

    other_importer.import_file(importer.export_stock("xlsx"))

    assert pick_column(other_importer.list_items(), "notes") == [text]


def test_export_omits_other_stores(importer, other_owner):
    other_owner.create_item()

    content = importer.export_stock("csv")

    assert len(content.splitlines()) == 1


def test_every_template_column_maps_to_its_field(owner, importer):
    workbook = load_workbook(io.BytesIO(owner.get(f"{owner.store_path}/import-template").content))
    workbook.active.append(["RG-1"])

    preview = importer.preview_file(save_workbook(workbook))

    expected = pick_rows(preview["fieldOptions"], "label", "field")
    assert pick_rows(preview["columns"], "header", "field") == expected
