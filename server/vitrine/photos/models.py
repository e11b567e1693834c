from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base


class PhotoRow(Base):
    """A photo's files on disk. It has no foreign key, because it outlives its item and store."""

    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    store_id: Mapped[UUID]
    # When the cleanup job first found that no item refers to the photo.
    orphaned_at: Mapped[datetime | None]
