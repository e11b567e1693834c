from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, get_current_time
from vitrine.sync.models import StoreScoped


class ImportRow(StoreScoped, Base):
    """An uploaded file, from its first preview until the cleanup deletes it."""

    __tablename__ = "imports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # An `ImportOptions`.
    options: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # A `Table` and the `ImportPlan` of its last preview, as compressed JSON. A commit empties both.
    compressed_table: Mapped[bytes] = mapped_column(deferred=True)
    compressed_plan: Mapped[bytes] = mapped_column(deferred=True)
    # An `ImportResult`, once committed.
    result: Mapped[dict[str, Any] | None] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
