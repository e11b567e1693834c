from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Sequence, Text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, get_current_time

DeletedRecordType = Literal["location", "item", "audit"]

# Writes to a store are serial, so within a store this sequence follows the commit order.
REVISION_SEQUENCE = Sequence("revisions", metadata=Base.metadata)


class StoreScoped:
    """Makes `store_id` the first primary key column of a table."""

    store_id: Mapped[UUID] = mapped_column(
        ForeignKey("stores.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )


class Revisioned:
    """Gives a row a new revision on each insert and update, which puts it in the change feed."""

    revision: Mapped[int] = mapped_column(
        BigInteger,
        server_default=REVISION_SEQUENCE.next_value(),
        onupdate=REVISION_SEQUENCE.next_value(),
    )


class TombstoneRow(StoreScoped, Base):
    __tablename__ = "tombstones"

    revision: Mapped[int] = mapped_column(BigInteger, REVISION_SEQUENCE, primary_key=True)
    record_type: Mapped[DeletedRecordType] = mapped_column(Text)
    record_id: Mapped[UUID]


class StoredResponseRow(StoreScoped, Base):
    """The outcome of a write that carried an `Idempotency-Key`."""

    __tablename__ = "stored_responses"

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    idempotency_key: Mapped[str] = mapped_column(primary_key=True)
    request_line: Mapped[str]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
