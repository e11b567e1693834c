from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from vitrine.auth.models import UserRow
from vitrine.database import Base, get_current_time
from vitrine.stores.schemas import PickListKind, Role
from vitrine.sync.models import StoreScoped


class StoreRow(Base):
    __tablename__ = "stores"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    name: Mapped[str]
    currency_note: Mapped[str]
    # The longest-serving owner. Permissions come from `MemberRow.role`.
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    invite_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # At least as high as the revision of every committed row of the store.
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # Part of every cursor. Changing it makes phones download the store again.
    epoch: Mapped[UUID] = mapped_column(default=uuid4)
    # Maintained by `items/writes.py`, so that the capacity check need not count the items.
    item_count: Mapped[int] = mapped_column(server_default="0")


class MemberRow(StoreScoped, Base):
    __tablename__ = "members"
    __table_args__ = (CheckConstraint("role IN ('owner', 'staff')", name="role"),)

    # Unique, because an account has one store.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, unique=True)
    role: Mapped[Role] = mapped_column(Text)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[UserRow] = relationship(lazy="joined", innerjoin=True)

    @property
    def email(self) -> str:
        return self.user.email


class PickListRow(StoreScoped, Base):
    __tablename__ = "pick_lists"
    __table_args__ = (CheckConstraint("kind IN ('metal', 'karat', 'colour')", name="kind"),)

    kind: Mapped[PickListKind] = mapped_column(Text, primary_key=True)
    values: Mapped[list[str]] = mapped_column(ARRAY(Text))
