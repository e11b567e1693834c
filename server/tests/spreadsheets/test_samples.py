import pytest

from tests.spreadsheets.files import read_sample
from tests.store_client import pick_column, pick_rows


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("clean.csv", (3, 0, 14, 189.495, 189.22, None)),
        ("european.csv", (4, 0, 16, 192.895, 189.22, None)),
        ("tag-report.xlsx", (4, 0, 4, 104.085, 103.88, None)),
    ],
)
def test_preview_has_the_totals_of_the_sample(importer, name, expected):
    preview = importer.preview_file(read_sample(name))

    assert pick_rows(
        [preview],
        "newCount",
        "invalidCount",
        "totalQuantity",
        "totalGrossWeightG",
        "totalNetWeightG",
        "decimalQuestion",
    ) == [expected]


def test_barcodes_and_notes_stay_as_typed(importer):
    importer.import_file(read_sample("clean.csv"))

    assert pick_rows(importer.list_items(), "barcodeId", "notes") == [
        ("4E10250", "=1+1"),
        ("8939010102358470001", ""),
        ("000123", ""),
    ]


def test_european_file_gives_names_and_metals(importer):
    importer.import_file(read_sample("european.csv"))

    items = importer.list_items()
    assert pick_rows(items, "productCode", "name", "metalType", "karat", "colour") == [
        ("BG-3", "Bracelet émaillé", "Gold", 22, ""),
        ("CH-2", "Chaîne à maillons", "Silver", None, ""),
        ("ER-4", "Créoles dorées", "Silver, 18K gold plated", None, ""),
        ("RG-1", "Solitaire ring", "Gold", 18, "Yellow"),
    ]


def test_location_names_match_in_any_letter_case(importer):
    importer.import_file(read_sample("european.csv"))

    locations = importer.user.list_records("locations")
    assert pick_column(locations, "name") == ["Showcase A", "drawer 2", "Safe"]


def test_tag_report_gives_one_item_per_tag(importer):
    importer.import_file(read_sample("tag-report.xlsx"))

    items = importer.list_items()
    assert pick_rows(items, "productCode", "barcodeId", "metalType", "karat", "size") == [
        ("31B204", "31B204", "Gold", 22, "2/6"),
        ("31B2041", "31B2041", "Gold", 22, "2/10"),
        ("5E20417", "5E20417", "Gold", 18, ""),
        ("770015", "770015", "Silver", None, ""),
    ]


def test_tag_report_lists_headings_and_totals_as_skipped(importer):
    preview = importer.preview_file(read_sample("tag-report.xlsx"))

    assert pick_rows(preview["skippedRows"], "rowNumber", "reason") == [
        (6, "Heading"),
        (9, "Total"),
        (10, "Heading"),
        (13, "Total"),
        (14, "Total"),
    ]


def test_tag_report_shows_its_columns(importer):
    preview = importer.preview_file(read_sample("tag-report.xlsx"))

    assert pick_rows(preview["columns"], "header", "field", "sampleValues") == [
        ("Item", "name", ["BANGLE 916", "BANGLE 22KT", "18 CT CHAIN"]),
        ("Tag No", "barcodeId", ["31B204", "31B2041", "5E20417"]),
        ("Pieces", None, ["2", "1"]),
        ("GrossWt", "grossWeightG", ["24.18", "30.005", "8.4"]),
        ("NetWt", "netWeightG", ["24.18", "29.8", "8.4"]),
        ("Counter", "location", ["COUNTER 1", "COUNTER 2"]),
        ("Size", "size", ["2/6", "2/10"]),
        ("Stone Pieces", None, ["4"]),
        ("Stone Weight", None, ["0.205"]),
    ]


def test_preview_says_what_was_derived(importer):
    preview = importer.preview_file(read_sample("tag-report.xlsx"))

    assert pick_rows(preview["notices"], "message", "rowCount") == [
        ("Karat read from the name or description", 3),
        ("Metal read from the name or description", 4),
        ("Product no. generated", 4),
        ("Tag used as the product code", 4),
    ]


def test_owner_can_map_pieces_to_quantity(importer):
    preview = importer.preview_file(read_sample("tag-report.xlsx"), columnMapping={2: "quantity"})

    assert preview["totalQuantity"] == 7


def test_invalid_rows_are_named_with_column_and_cause(importer):
    preview = importer.preview_file(read_sample("invalid-rows.csv"))

    assert pick_rows(preview["invalidRows"], "rowNumber", "column", "message") == [
        (3, "Net weight", "Net weight can't be more than the gross weight"),
        (4, "Qty", "Quantity can't be negative"),
        (5, "Barcode", "Tag already on row 2"),
        (
            6,
            "Barcode",
            "A spreadsheet has rounded this number. Format the column as text and enter it again",
        ),
        (7, "Karat", "Gold needs a karat"),
    ]


def test_invalid_rows_block_the_commit(importer):
    preview = importer.preview_file(read_sample("invalid-rows.csv"))

    response = importer.post_commit(preview)

    assert (response.status_code, importer.list_items()) == (422, [])


def test_owner_can_skip_invalid_rows(importer):
    preview = importer.preview_file(read_sample("invalid-rows.csv"))

    result = importer.post_commit(preview, skipInvalidRows=True).json()

    assert result == {"createdCount": 1, "updatedCount": 0, "unchangedCount": 0, "skippedCount": 5}


def test_ambiguous_decimal_raises_a_question(importer):
    preview = importer.preview_file(read_sample("ambiguous-decimal.csv"))

    assert preview["decimalQuestion"] == {
        "message": "Row 2 says 1,800. Is that 1.8 g or 1800 g?",
        "options": [
            {"decimalSeparator": ",", "label": "1.8 g"},
            {"decimalSeparator": ".", "label": "1800 g"},
        ],
        "answer": None,
    }


def test_unanswered_question_blocks_the_commit(importer):
    preview = importer.preview_file(read_sample("ambiguous-decimal.csv"))

    response = importer.post_commit(preview, skipInvalidRows=True)

    assert (response.status_code, importer.list_items()) == (422, [])


@pytest.mark.parametrize(("separator", "expected"), [(",", 1.8), (".", 1800)])
def test_answer_decides_the_weight(importer, separator, expected):
    importer.import_file(read_sample("ambiguous-decimal.csv"), decimalSeparator=separator)

    assert pick_column(importer.list_items(), "grossWeightG") == [expected]
