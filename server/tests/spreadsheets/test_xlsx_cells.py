import io
from zipfile import ZipFile

import pytest

from tests.spreadsheets.files import build_archive
from vitrine.spreadsheets.xlsx_cells import CellReader


def read_records(rows, shared_strings="", prolog=""):
    members = {
        "sheet.xml": f"{prolog}<worksheet><sheetData>{rows}</sheetData></worksheet>",
        "strings.xml": f"<sst>{shared_strings}</sst>",
    }
    archive = ZipFile(io.BytesIO(build_archive(members)))
    return list(CellReader(archive, "strings.xml").iterate_records("sheet.xml"))


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("<c><v>1.5E2</v></c>", 150.0),
        ("<c><f>1+1</f><v>2</v></c>", 2.0),
        ("<c><f>1+1</f><v/></c>", ""),
        ('<c t="str"><f>A2</f><v>Band</v></c>', "Band"),
        ('<c t="inlineStr"><is><t>a_x000D_b</t></is></c>', "a\rb"),
        ('<c t="b"><v>0</v></c>', "False"),
        ('<c t="e"><v>#N/A</v></c>', "#N/A"),
        ('<c t="d"><v>2027-06-02T00:00:00</v></c>', "2027-06-02"),
    ],
)
def test_cell_is_read_by_its_type(cell, expected):
    assert read_records(f"<row>{cell}</row>") == [[expected]]


@pytest.mark.parametrize(
    ("string", "expected"),
    [
        ("<r><t>Gold </t></r><r><rPr><b/></rPr><t>band</t></r>", "Gold band"),
        ("<t>指輪</t><rPh><t>ユビワ</t></rPh>", "指輪"),
        ("<t>_x005F_x0041_</t>", "_x0041_"),
    ],
)
def test_shared_string_is_read_as_plain_text(string, expected):
    assert read_records('<row><c t="s"><v>0</v></c></row>', f"<si>{string}</si>") == [[expected]]


def test_omitted_rows_and_cells_are_empty():
    rows = '<row r="2"><c r="B2"><v>1</v></c><c><v>2</v></c></row>'

    assert read_records(rows) == [[], ["", 1.0, 2.0]]


def test_entity_is_not_expanded():
    prolog = '<!DOCTYPE worksheet [<!ENTITY text "Band">]>'

    assert read_records('<row><c t="str"><v>&text;</v></c></row>', prolog=prolog) == [[""]]
