import pytest

from tests.store_client import pick_column, pick_rows


def preview_column(importer, header, *texts):
    rows = "\n".join(f"Silver;Safe;{text}" for text in texts)
    return importer.preview_file(f"Metal;Location;{header}\n{rows}")


@pytest.mark.parametrize(
    ("header", "text", "key", "expected"),
    [
        ("Weight", "3,42 gms", "grossWeightG", 3.42),
        ("Weight", ".5", "grossWeightG", 0.5),
        ("Weight", "0,800", "grossWeightG", 0.8),
        ("Weight", "1.234,5", "grossWeightG", 1234.5),
        ("Weight", "1.2 kg", "grossWeightG", 1200),
        ("Weight", "3.42E+00", "grossWeightG", 3.42),
        ("Weight", "\uff13\uff0e\uff15", "grossWeightG", 3.5),
        ("Weight", "3.4256", "grossWeightG", 3.426),
        ("Weight", "n/a", "grossWeightG", None),
        ("Weight (dwt)", "10", "grossWeightG", 15.552),
        ("Price", "$1,250.50", "price", 1250.5),
        ("Price", "1\u00a0250,50 €", "price", 1250.5),
        ("Price", "Rs. 1,25,000/-", "price", 125000),
        ("Price", "CHF 1'250.-", "price", 1250),
        ("Price", "KD 120.50", "price", 120.5),
        ("Qty", "1 pr", "quantity", 1),
        ("Qty", "12.0", "quantity", 12),
        ("Qty", "3 pcs", "quantity", 3),
        ("Qty", "0", "quantity", 0),
        ("Barcode", "8901234567890.0", "barcodeId", "8901234567890"),
        ("Barcode", '="000123"', "barcodeId", "000123"),
        ("Barcode", "'000123", "barcodeId", "000123"),
    ],
)
def test_number_is_read_in_its_notation(importer, header, text, key, expected):
    preview = preview_column(importer, header, text)

    assert pick_column(preview["newRows"], key) == [expected]
    assert preview["decimalQuestion"] is None


@pytest.mark.parametrize(
    ("header", "text", "expected"),
    [
        ("Weight", "about 3", "This is not a number"),
        ("Weight", "3.4.5", "This is not a number"),
        ("Weight", "3 ct", "Write this weight in grams"),
        ("Weight (lb)", "3", "Write this weight in grams"),
        ("Weight (oz)", "1", "There are two kinds of ounce"),
        ("Weight", "10001", "Gross weight (g) can't be more than 10,000"),
        ("Weight", "9e99", "This number is too large"),
        ("Price", "1.2k", "Write this price as a plain number"),
        ("Price", "2 lac", "Write this price as a plain number"),
        ("Price", "-$5", "Price can't be negative"),
        ("Qty", "1.5", "A quantity is a whole number"),
    ],
)
def test_unclear_number_is_invalid(importer, header, text, expected):
    preview = preview_column(importer, header, text)

    assert preview["invalidRows"][0]["message"].startswith(expected)


def test_row_under_the_header_can_give_the_unit(importer):
    preview = importer.preview_file("Metal,Location,Weight\n-,,kg\nSilver,Safe,1.5")

    assert pick_column(preview["newRows"], "grossWeightG") == [1500]


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["1,800;", "3,42;"], (1.8, None)),
        (["1,800;", "21,075;"], (1.8, None)),
        (["3.42;1,250"], (3.42, 1250)),
        (["3,42;1.250"], (3.42, 1250)),
    ],
)
def test_other_numbers_settle_an_ambiguous_one(importer, texts, expected):
    preview = preview_column(importer, "Weight;Price", *texts)

    assert pick_rows(preview["newRows"], "grossWeightG", "price")[0] == expected
    assert preview["decimalQuestion"] is None


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["3.42;", "3,420;"], "Row 3 says 3,420. Is that 3.42 g or 3420 g?"),
        (["3;1.250"], "Row 2 says 1.250. Is that 1.25 or 1250?"),
        (["3,42;1,250"], "Row 2 says 1,250. Is that 1.25 or 1250?"),
    ],
)
def test_unlikely_or_unsettled_reading_raises_a_question(importer, texts, expected):
    preview = preview_column(importer, "Weight;Price", *texts)

    assert preview["decimalQuestion"]["message"] == expected


def test_dash_for_zero_cents_shows_the_decimal_separator(importer):
    preview = importer.preview_file("Metal;Location;Price\nSilver;Safe;1.299,-")

    assert (preview["newRows"][0]["price"], preview["decimalQuestion"]) == (1299, None)
