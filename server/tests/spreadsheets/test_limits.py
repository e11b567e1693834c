import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.spreadsheets.files import build_archive, read_sample, replace_sheet
from tests.spreadsheets.import_client import ImportClient
from vitrine.spreadsheets.fields import FIELD_LABELS

MEGABYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("build_file", "expected"),
    [
        (lambda: b"x" * (25 * MEGABYTE + 1), "25 MB"),
        (lambda: "Code,Name\n" + "A1,Band\n" * 100_001, "more than 100,000 rows"),
        (lambda: replace_sheet("<row><c><v>1</v></c></row>" * 101_000), "more than 100,000 rows"),
        (lambda: replace_sheet(bytes(151 * MEGABYTE)), "too large to open"),
        (lambda: "Code,Name\n" + "x," * 201, "too many columns"),
    ],
)
def test_oversized_file_is_refused(importer, build_file, expected):
    response = importer.post_file(build_file())

    assert response.status_code == 413
    assert expected in response.json()["message"]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "an older Excel file", id="xls"),
        pytest.param(b"%PDF-1.7\n1 0 obj", "This is a PDF", id="pdf"),
        pytest.param(b"<html>\n<table>", "a web page", id="html"),
        pytest.param(b"\x00\x00\x00\x18ftypheic\n1", "can't be read", id="binary"),
        pytest.param(build_archive({"content.xml": "<a/>"}), "not an Excel workbook", id="ods"),
        pytest.param(read_sample("tag-report.xlsx")[:3000], "damaged", id="truncated"),
        pytest.param(replace_sheet("<worksheet><row>"), "damaged", id="malformed"),
        pytest.param(b"", "This file is empty", id="empty"),
        pytest.param(b"Code,Name\n", "no items", id="header only"),
    ],
)
def test_unusable_file_is_refused_with_the_cause(importer, content, expected):
    response = importer.post_file(content)

    assert response.status_code == 422
    assert expected in response.json()["message"]


def test_store_keeps_its_ten_latest_imports(importer):
    previews = [importer.preview_file("Code,Name\nA1,Band") for _ in range(11)]

    responses = [importer.patch_import(preview) for preview in previews[:2]]

    assert [response.status_code for response in responses] == [404, 200]


@settings(max_examples=20, derandomize=True, database=None, deadline=None)
@given(
    header=st.sampled_from(list(FIELD_LABELS.values())),
    texts=st.lists(st.text() | st.text("0189.,-+eEkKg%/ \0"), min_size=5, max_size=30),
)
def test_any_cell_text_is_imported_or_reported(create_user, header, texts):
    importer = ImportClient.create_with_store(create_user)
    cells = ['"' + text.replace('"', '""') + '"' for text in texts]
    rows = "\n".join(f"{cell},Gold,18,Safe" for cell in cells)
    preview = importer.preview_file(f"{header},Metal,Purity,Tray\n{rows}", decimalSeparator=".")

    result = importer.post_commit(preview, skipInvalidRows=True).json()

    assert result["createdCount"] + result["skippedCount"] == len(texts)
