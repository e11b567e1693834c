"""Scheduled cleanup. Every worker schedules every job; an advisory lock prevents overlap."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.background import BackgroundScheduler
from sqlalchemy import func, select
from sqlalchemy.orm import Session, sessionmaker

from vitrine.auth.password_reset import delete_expired_reset_codes
from vitrine.config import Settings
from vitrine.photos.storage import delete_orphaned_photos
from vitrine.rate_limits import delete_expired_rate_limits
from vitrine.spreadsheets.cleanup import delete_abandoned_imports

# A job must be idempotent, because several workers run it one after another.
Job = Callable[[Session], object]


def list_jobs(settings: Settings) -> dict[str, Job]:
    return {
        "reset_codes": delete_expired_reset_codes,
        "rate_limits": delete_expired_rate_limits,
        "imports": delete_abandoned_imports,
        "photos": partial(delete_orphaned_photos, photo_directory=settings.photo_directory),
    }


def run_job(session_factory: sessionmaker[Session], name: str, job: Job) -> None:
    """Run `job` in a transaction, unless another worker is running the job called `name`."""
    with session_factory.begin() as session:
        if session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(name)))):
            job(session)


@contextmanager
def run_scheduler(
    session_factory: sessionmaker[Session], settings: Settings
) -> Iterator[BackgroundScheduler]:
    # Without a grace time of None, a run that a busy worker starts 1 s late would be skipped.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for name, job in list_jobs(settings).items():
        scheduler.add_job(run_job, "interval", [session_factory, name, job], name=name, hours=1)
    scheduler.start()
    try:
        yield scheduler
    finally:
        scheduler.shutdown()
