"""An owner's import and export requests."""

from tests.store_client import get_json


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

    def list_items(self):
        return sorted(self.user.list_records("items"), key=lambda item: item["productCode"])
