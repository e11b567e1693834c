"""Reads the sample spreadsheets, and builds workbooks and archives."""

import io
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

SAMPLE_DIRECTORY = Path(__file__).parent / "samples"
SHEET_PATH = "xl/worksheets/sheet1.xml"


def read_sample(name):
    return (SAMPLE_DIRECTORY / name).read_bytes()


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def build_archive(members):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()


def replace_sheet(content):
    with ZipFile(io.BytesIO(read_sample("tag-report.xlsx"))) as archive:
        members = {name: archive.read(name) for name in archive.namelist()}
    return build_archive(members | {SHEET_PATH: content})
