from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base
from vitrine.sync.models import Revisioned, StoreScoped


class LocationRow(StoreScoped, Revisioned, Base):
    __tablename__ = "locations"
    __table_args__ = (
        CheckConstraint("length(name) BETWEEN 1 AND 40", name="name_length"),
        Index("uq_locations_name", text("lower(name)"), "store_id", unique=True),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    sort_order: Mapped[int]
