"""Follows "Backup and restore" in docs/server.md."""

import os
import shutil
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path
from types import SimpleNamespace

import pytest
from fastapi.testclient import TestClient

from dev.server.databases import create_temporary_database
from tests.photos.images import post_photo
from tests.store_client import UserClient, get_error, get_json
from vitrine.main import create_app

SERVER_DIRECTORY = Path(__file__).parents[2]


def post_queued_sale(user, item):
    return user.post(
        f"{user.get_item_path(item)}/adjustments",
        json={"delta": -1, "reason": "Sold"},
        headers={"Idempotency-Key": "queued-sale"},
    )


def create_backup(settings, backup_directory):
    dump_path = backup_directory / "vitrine.dump"
    subprocess.run(["pg_dump", "-Fc", "-f", dump_path, settings.database_url], check=True)
    shutil.copytree(settings.photo_directory, backup_directory / "photos")


def restore_backup(settings, backup_directory):
    dump_path = backup_directory / "vitrine.dump"
    # The temporary database is already migrated, so --clean empties it first.
    options = ["--clean", "--no-owner", "--single-transaction"]
    subprocess.run(["pg_restore", *options, "-d", settings.database_url, dump_path], check=True)
    shutil.copytree(backup_directory / "photos", settings.photo_directory)
    subprocess.run(
        [sys.executable, "-m", "vitrine.rotate_epochs"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": settings.database_url},
        check=True,
    )


@contextmanager
def create_deployment(settings, photo_directory):
    with create_temporary_database() as database_url:
        yield settings.model_copy(
            update={"database_url": database_url, "photo_directory": photo_directory}
        )


@pytest.fixture(scope="module")
def phone(settings, mailer, tmp_path_factory):
    """A phone that synced after the backup, and is now connected to the restored server."""
    directory = tmp_path_factory.mktemp("backup")
    with (
        create_deployment(settings, directory / "original") as original_settings,
        TestClient(create_app(original_settings, mailer)) as client,
    ):
        credentials = {"email": "owner@example.com", "password": "correct horse"}
        user = UserClient(client, get_json(client.post("/auth/signup", json=credentials)))
        user.create_store()
        item = get_json(post_photo(user, user.create_item(name="Before the backup", quantity=5)))
        create_backup(original_settings, directory)
        user.create_item(name="After the backup")
        post_queued_sale(user, item)
        cursor = user.pull_changes()["nextCursor"]

    with create_deployment(settings, directory / "restored") as restored_settings:
        restore_backup(restored_settings, directory)
        with TestClient(create_app(restored_settings, mailer)) as user.client:
            yield SimpleNamespace(user=user, item=item, cursor=cursor)


def test_cursor_is_stale_even_after_the_server_passes_its_revision(phone):
    for number in range(10):
        phone.user.create_location(f"Tray {number}")

    response = phone.user.get(f"{phone.user.store_path}/changes", params={"cursor": phone.cursor})

    assert get_error(response) == (410, "stale_cursor")


def test_new_download_has_the_items_of_the_backup(phone):
    page = phone.user.pull_changes()

    assert [item["name"] for item in page["items"]] == ["Before the backup"]


def test_queued_change_is_applied_once_and_reaches_the_new_cursor(phone):
    cursor = phone.user.pull_changes()["nextCursor"]

    post_queued_sale(phone.user, phone.item)

    assert [item["quantity"] for item in phone.user.pull_changes(cursor=cursor)["items"]] == [4]


def test_photo_is_restored(phone):
    assert phone.user.get(phone.item["photoUrl"]).status_code == 200
