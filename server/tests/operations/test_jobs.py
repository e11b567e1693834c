from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import delete, func, select

from tests.photos.images import create_item_with_photo, list_photo_files, post_photo
from tests.security.scenario import create_import
from vitrine.auth.models import ResetCodeRow
from vitrine.jobs import run_job, run_scheduler
from vitrine.photos.storage import get_photo_path
from vitrine.rate_limits import RateLimitRow
from vitrine.spreadsheets.models import ImportRow


@pytest.fixture
def run_jobs(session_factory, settings):
    """Return a function that runs every scheduled job once after each of the given delays."""

    def run_jobs_after(*delays):
        for delay in delays:
            with time_machine.travel(delay):
                for job in scheduled_jobs:
                    job.func(*job.args)

    with run_scheduler(session_factory, settings) as scheduler:
        scheduled_jobs = scheduler.get_jobs()
    return run_jobs_after


@pytest.mark.parametrize(
    ("model", "delay", "expected_count"),
    [
        (ResetCodeRow, timedelta(minutes=14), 1),
        (ResetCodeRow, timedelta(minutes=16), 0),
        (RateLimitRow, timedelta(hours=23), 2),
        (RateLimitRow, timedelta(hours=25), 0),
        (ImportRow, timedelta(hours=23), 1),
        (ImportRow, timedelta(hours=25), 0),
    ],
)
def test_rows_are_deleted_once_expired(
    owner, session_factory, run_jobs, model, delay, expected_count
):
    with session_factory.begin() as session:
        session.execute(delete(model))
    owner.post("/auth/reset-request", json={"email": owner.email})
    create_import(owner)

    run_jobs(delay)

    with session_factory() as session:
        assert session.scalar(select(func.count()).select_from(model)) == expected_count


@pytest.mark.parametrize(
    "path",
    ["/items/{id}/photo", "/stores/{storeId}/items/{id}", "/stores/{storeId}?name=Test Jewellers"],
)
@pytest.mark.parametrize(("orphaned_hours", "expected_file_count"), [(23, 2), (25, 0)])
def test_orphaned_photo_is_deleted_after_a_day(
    owner, settings, run_jobs, path, orphaned_hours, expected_file_count
):
    owner.delete(path.format_map(create_item_with_photo(owner)))

    run_jobs(timedelta(), timedelta(hours=orphaned_hours))

    assert len(list_photo_files(settings, owner)) == expected_file_count


def test_only_the_current_photo_of_an_item_is_kept(owner, settings, run_jobs):
    item = post_photo(owner, create_item_with_photo(owner)).json()

    run_jobs(timedelta(), timedelta(days=2))

    assert len(list_photo_files(settings, owner)) == 2
    assert owner.get(item["photoUrl"]).status_code == 200


def test_files_unknown_to_the_database_are_kept(settings, run_jobs):
    path = get_photo_path(settings.photo_directory, uuid4(), uuid4(), "full")
    path.parent.mkdir()
    path.touch()

    run_jobs(timedelta(), timedelta(days=2))

    assert path.exists()


@pytest.mark.parametrize(("second_name", "expected_run_count"), [("first", 0), ("second", 1)])
def test_job_is_skipped_while_another_worker_runs_it(
    session_factory, second_name, expected_run_count
):
    runs = []

    run_job(session_factory, "first", lambda _: run_job(session_factory, second_name, runs.append))

    assert len(runs) == expected_run_count
