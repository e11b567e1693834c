from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from vitrine.schemas import RequestSchema, Schema

INVITE_CODE_LENGTH = 6
MAX_PICK_LIST_LENGTH = 200

Role = Literal["owner", "staff"]
PickListKind = Literal["metal", "karat", "colour"]

StoreName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
CurrencyNote = Annotated[str, StringConstraints(max_length=40)]
PickListValue = Annotated[str, StringConstraints(min_length=1, max_length=40)]


class StoreCreate(RequestSchema):
    id: UUID = Field(default_factory=uuid4)
    name: StoreName
    currency_note: CurrencyNote = ""


class StoreUpdate(RequestSchema):
    name: StoreName | None = None
    currency_note: CurrencyNote | None = None


class StoreJoin(RequestSchema):
    invite_code: Annotated[
        str,
        StringConstraints(
            min_length=INVITE_CODE_LENGTH, max_length=INVITE_CODE_LENGTH, to_upper=True
        ),
    ]


class Store(Schema):
    id: UUID
    name: str
    currency_note: str
    owner_id: UUID
    invite_code: str | None = Field(description="Null for staff.")
    created_at: datetime


class Member(Schema):
    store_id: UUID
    user_id: UUID
    email: str
    role: Role
    joined_at: datetime


class MemberUpdate(RequestSchema):
    role: Role


class PickList(Schema):
    store_id: UUID
    kind: PickListKind
    values: list[str]


class PickListUpdate(RequestSchema):
    values: list[PickListValue] = Field(max_length=MAX_PICK_LIST_LENGTH)
