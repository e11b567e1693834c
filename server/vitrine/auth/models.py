from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from vitrine.database import Base, get_current_time


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored in lower case.
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # Each token carries this number; incrementing it revokes every earlier token.
    token_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ResetCodeRow(Base):
    __tablename__ = "reset_codes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[bytes]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
