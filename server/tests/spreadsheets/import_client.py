"""An owner's import and export requests, and builders of the files that they send."""

import io
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

from openpyxl import Workbook

from tests.store_client import get_json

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


def select_values(records, *keys):
    """Return each record's value for one key, or its tuple of values for several."""
    return [
        record[keys[0]] if len(keys) == 1 else tuple(record[key] for key in keys)
        for record in records
    ]


class ImportClient:
    def __init__(self, user):
        self.user = user

    @classmethod
    def create_with_store(cls, create_user):
        """For property-based tests, whose examples cannot each get a fixture."""
        user = create_user()
        user.create_store()
        return cls(user)

    def post_file(self, content, file_name="stock"):
        data = content.encode() if isinstance(content, str) else content
        files = {"file": (file_name, data)}
        return self.user.post(f"{self.user.store_path}/imports", files=files)

    def preview_file(self, content, **changes):
        preview = get_json(self.post_file(content))
        return get_json(self.patch_import(preview, **changes)) if changes else preview

    def patch_import(self, preview, **changes):
        return self.user.patch(f"{self.user.store_path}/imports/{preview['id']}", json=changes)

    def post_commit(self, preview, headers=None, **body):
        path = f"{self.user.store_path}/imports/{preview['id']}/commit"
        return self.user.post(path, json=body, headers=headers)

    def import_file(self, content, **changes):
        return get_json(self.post_commit(self.preview_file(content, **changes)))

    def export_stock(self, file_format):
        response = self.user.get(f"{self.user.store_path}/export", params={"format": file_format})
        assert response.is_success, response.text
        return response.content

    def list_records(self, collection):
        return get_json(self.user.get(f"{self.user.store_path}/{collection}"))["results"]

    def list_items(self):
        return sorted(self.list_records("items"), key=lambda item: item["productCode"])
