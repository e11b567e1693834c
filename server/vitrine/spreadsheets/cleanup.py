"""Deletes uploaded spreadsheets that are no longer needed."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from vitrine.database import get_current_time
from vitrine.spreadsheets.models import ImportRow

IMPORT_LIFETIME = timedelta(days=1)


def delete_abandoned_imports(session: Session) -> None:
    """Delete every import, committed or not, that is older than `IMPORT_LIFETIME`."""
    cutoff = get_current_time() - IMPORT_LIFETIME
    session.execute(delete(ImportRow).where(ImportRow.created_at < cutoff))
