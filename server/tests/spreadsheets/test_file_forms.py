import csv
import io
from datetime import date

import pytest

from tests.spreadsheets.files import build_workbook, read_sample, save_workbook
from tests.store_client import pick_column, pick_rows

CLEAN_ROWS = list(csv.reader(io.StringIO(read_sample("clean.csv").decode())))
CLEAN_ITEMS = [
    ("Solitaire ring", "Gold", 18, 3.42, "000123"),
    ('Curb chain, 18"', "Silver", None, 13.75, "8939010102358470001"),
    ("Bracelet émaillé", "Gold", 22, 21.075, "4E10250"),
]
HEADERS = ["Barcode", "Name", "Metal", "Location"]


def write_rows(rows, encoding="utf-8", **dialect):
    output = io.StringIO(newline="")
    csv.writer(output, **dialect).writerows(rows)
    return output.getvalue().encode(encoding)


CLEAN_FORMS = {
    "semicolons": write_rows(CLEAN_ROWS, delimiter=";"),
    "tabs": write_rows(CLEAN_ROWS, delimiter="\t"),
    "pipes": write_rows(CLEAN_ROWS, delimiter="|"),
    "all cells quoted": write_rows(CLEAN_ROWS, quoting=csv.QUOTE_ALL),
    "CR line endings": write_rows(CLEAN_ROWS, lineterminator="\r"),
    "byte-order mark": write_rows(CLEAN_ROWS, "utf-8-sig"),
    "UTF-16": write_rows(CLEAN_ROWS, "utf-16", delimiter="\t"),
    "Windows-1252": write_rows(CLEAN_ROWS, "cp1252"),
    "sep line": b"sep=;\n" + write_rows(CLEAN_ROWS, delimiter=";"),
    "title rows": write_rows([["Stock"], ["Location", "All"], [], *CLEAN_ROWS]),
    "upper-case headers": write_rows([map(str.upper, CLEAN_ROWS[0]), *CLEAN_ROWS[1:]]),
    "reversed columns": write_rows(row[::-1] for row in CLEAN_ROWS),
    "repeated header": write_rows([*CLEAN_ROWS[:2], CLEAN_ROWS[0], *CLEAN_ROWS[2:]]),
    "labelled total": write_rows([*CLEAN_ROWS, ["Grand total", *[""] * 6, "38.245", "37.970"]]),
    "trailing delimiters": write_rows([CLEAN_ROWS[0], *([*row, ""] for row in CLEAN_ROWS[1:])]),
    "XLSX of text cells": save_workbook(build_workbook(*CLEAN_ROWS)),
}


@pytest.mark.parametrize("form", CLEAN_FORMS)
def test_other_forms_give_the_same_items(importer, form):
    preview = importer.preview_file(CLEAN_FORMS[form])

    keys = ("name", "metalType", "karat", "grossWeightG", "barcodeId")
    assert pick_rows(preview["newRows"], *keys) == CLEAN_ITEMS
    assert (preview["invalidCount"], preview["decimalQuestion"]) == (0, None)


@pytest.mark.parametrize("name", ["斧槽附姑斧槽附姑斧槽附姑斧槽", "خاتم", "மோதிரம்", "Кольцо"])
def test_utf_8_names_are_read_in_any_script(importer, name):
    content = read_sample("clean.csv").decode().replace("Solitaire ring", name)

    preview = importer.preview_file(content)

    assert preview["newRows"][0]["name"] == name


def test_percent_encoded_file_name_is_decoded(importer):
    response = importer.post_file(read_sample("clean.csv"), "Bestand%20M%C3%A4rz.csv")

    assert response.json()["fileName"] == "Bestand März.csv"


def test_legacy_encoding_is_announced(importer):
    preview = importer.preview_file("Code;Name\nA1;Кольцо".encode("cp1251"))

    assert "save the file as CSV UTF-8" in preview["notices"][0]["message"]


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("GROSS_WT", "3.5", "grossWeightG"),
        ("grossWeightG", "3.5", "grossWeightG"),
        ("G.Wt", "3.5", "grossWeightG"),
        ("Weight in grams", "3.5", "grossWeightG"),
        ("Weight (net)", "3.5", "netWeightG"),
        ("Weight (ct)", "0.5", None),
        ("Stone weight", "0.5", None),
        ("Carat", "18", "karat"),
        ("Carat", "0.75", None),
        ("Metal Color", "Rose", "colour"),
        ("Item #", "1001", "productNo"),
        ("Price (€)", "120", "price"),
        ("Cost price", "80", None),
        ("HUID", "AB12CD", "certificateNo"),
        ("Qté", "2", "quantity"),
        ("Q.tà", "2", "quantity"),
        ("Stück", "2", "quantity"),
        ("Variant Inventory Qty", "2", "quantity"),
        ("Prix TTC", "120", "price"),
        ("Größe", "54", "size"),
        ("Description", "Hand made", "notes"),
    ],
)
def test_header_names_its_field(importer, header, value, expected):
    preview = importer.preview_file(f"Code,Name,{header}\nA1,Band,{value}")

    assert preview["columns"][2]["field"] == expected


def test_header_can_span_two_rows(importer):
    preview = importer.preview_file("Code,Name,Weight,\n,,Gross,Net\nA1,Band,3.5,3.4")

    assert pick_rows(preview["columns"], "header", "field")[2:] == [
        ("Weight Gross", "grossWeightG"),
        ("Weight Net", "netWeightG"),
    ]


def test_first_row_of_a_file_without_header_is_an_item(importer):
    mapping = {0: "barcodeId", 1: "metalType", 2: "location"}

    preview = importer.preview_file("7001,Silver,Safe\n7002,Steel,Safe", columnMapping=mapping)

    assert pick_column(preview["newRows"], "barcodeId") == ["7001", "7002"]


@pytest.mark.parametrize(
    "row",
    ["7001,Total eclipse ring,Silver,Safe", "1,Total,Silver,Safe", "TOTAL-1,Band,Silver,Safe"],
)
def test_item_that_resembles_a_total_is_imported(importer, row):
    preview = importer.preview_file(f"Barcode,Name,Metal,Location\nB1,Band,Silver,Safe\n{row}")

    assert preview["newCount"] == 2


def test_row_with_an_unquoted_delimiter_is_invalid(importer):
    content = "Metal,Name,Location,Notes\nSilver,Band,Safe,\nSilver,Chain, long,Safe,"

    preview = importer.preview_file(content)

    assert pick_rows(preview["invalidRows"], "rowNumber", "message") == [
        (3, "This row has more cells than there are columns. Check it for a stray separator")
    ]


def test_unclosed_quote_is_refused_with_its_row(importer):
    response = importer.post_file('Code,Name\nA1,Band\nA2,"Chain\nA3,Ring')

    assert response.json()["message"].startswith("Row 3 can't be read")


def test_stock_sheet_is_found_among_others(importer):
    workbook = build_workbook(HEADERS, ["B1", "Band", "Silver", "Safe"])
    cover = workbook.create_sheet("Cover", 0)
    cover["A1"], cover["A2"] = "Stock report", "January"

    preview = importer.preview_file(save_workbook(workbook))

    assert preview["newCount"] == 1
    assert preview["notices"][0]["message"].startswith("Only the sheet “Sheet” was read")


def test_size_keeps_the_trailing_zero_that_its_format_shows(importer):
    workbook = build_workbook([*HEADERS, "Size"], ["B1", "Bangle", "Silver", "Safe", 2.1])
    workbook.active["E2"].number_format = "0.00"

    importer.import_file(save_workbook(workbook))

    assert pick_column(importer.list_items(), "size") == ["2.10"]


@pytest.mark.parametrize(
    ("header", "value", "field", "expected"),
    [
        ("Category", "Ring", "category", ["Ring", "Ring", ""]),
        ("Gross weight", 9.5, "grossWeightG", [9.5, None, None]),
    ],
)
def test_merged_cell_fills_its_rows_unless_it_is_an_amount(
    importer, header, value, field, expected
):
    records = [[tag, "Band", "Silver", "Safe"] for tag in ("B1", "B2", "B3")]
    workbook = build_workbook([*HEADERS, header], *records)
    workbook.active["E2"] = value
    workbook.active.merge_cells("E2:E3")

    importer.import_file(save_workbook(workbook))

    assert pick_column(importer.list_items(), field) == expected


def test_shopify_variant_takes_the_name_and_metal_of_its_product(importer):
    rows = [
        ["Handle", "Title", "Variant SKU", "Variant Barcode", "Variant Price", "Location"],
        ["band", "Sterling silver band", "RG-1", "B1", "40", "Safe"],
        ["band", "", "RG-2", "B2", "", "Safe"],
    ]

    importer.import_file(write_rows(rows), defaults={"metalType": "Gold", "karat": 18})

    assert pick_rows(importer.list_items(), "name", "metalType", "price") == [
        ("Sterling silver band", "Silver", 40),
        ("Sterling silver band", "Silver", None),
    ]


def test_number_format_supplies_leading_zeros(importer):
    workbook = build_workbook(HEADERS, [123, "Band", "Silver", "Safe"])
    workbook.active["A2"].number_format = "000000"

    preview = importer.preview_file(save_workbook(workbook))

    assert pick_column(preview["newRows"], "barcodeId") == ["000123"]


@pytest.mark.parametrize(
    ("header", "value", "expected"),
    [
        ("RFID", 8939010102358470001, "A spreadsheet has rounded this number"),
        ("Size", date(2027, 6, 2), "A spreadsheet has made this a date"),
        ("Price", date(2027, 4, 3), "This is not a number"),
        ("Category", "#N/A", "This cell holds a formula error"),
    ],
)
def test_cell_that_a_spreadsheet_damaged_is_invalid(importer, header, value, expected):
    workbook = build_workbook([*HEADERS, header], ["B1", "Band", "Silver", "Safe", value])

    preview = importer.preview_file(save_workbook(workbook))

    assert preview["invalidRows"][0]["message"].startswith(expected)
