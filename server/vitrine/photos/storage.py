"""The files under `PHOTO_DIRECTORY`. A file never changes; a new photo gets a new id."""

import os
from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete, exists, update
from sqlalchemy.orm import Session, sessionmaker

from vitrine.database import get_current_time
from vitrine.items.models import ItemRow
from vitrine.photos.encoding import MAX_SIDES, PhotoSize
from vitrine.photos.models import PhotoRow

# Covers an upload in progress, and the time between a backup's pg_dump and its copy of the files.
ORPHAN_RETENTION = timedelta(days=1)


def get_photo_path(photo_directory: Path, store_id: UUID, photo_id: UUID, size: PhotoSize) -> Path:
    return photo_directory / str(store_id) / f"{photo_id}-{size}.jpg"


def save_photo(
    session_factory: sessionmaker[Session],
    photo_directory: Path,
    store_id: UUID,
    contents: Mapping[PhotoSize, bytes],
) -> UUID:
    """Write the files of a new photo, and return its id."""
    photo_id = uuid4()
    # The row is committed first, so that the cleanup job finds the files of a failed upload.
    with session_factory.begin() as session:
        session.add(PhotoRow(id=photo_id, store_id=store_id))

    for size, content in contents.items():
        path = get_photo_path(photo_directory, store_id, photo_id, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
    return photo_id


def delete_orphaned_photos(session: Session, photo_directory: Path) -> None:
    """Delete the photos that no item has referred to for `ORPHAN_RETENTION`.

    Only files with a `PhotoRow` are deleted, so a server on an empty database deletes none.
    """
    now = get_current_time()
    is_orphaned = ~exists().where(ItemRow.photo_id == PhotoRow.id)
    session.execute(
        update(PhotoRow).where(is_orphaned, PhotoRow.orphaned_at.is_(None)).values(orphaned_at=now)
    )
    deleted_photos = session.execute(
        delete(PhotoRow)
        .where(is_orphaned, PhotoRow.orphaned_at < now - ORPHAN_RETENTION)
        .returning(PhotoRow.store_id, PhotoRow.id)
    )
    for store_id, photo_id in deleted_photos:
        for size in MAX_SIDES:
            get_photo_path(photo_directory, store_id, photo_id, size).unlink(missing_ok=True)
