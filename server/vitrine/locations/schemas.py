from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from vitrine.schemas import RequestSchema, Schema

LocationName = Annotated[str, StringConstraints(min_length=1, max_length=40)]


class LocationCreate(RequestSchema):
    id: UUID | None = None
    name: LocationName


class LocationUpdate(RequestSchema):
    name: LocationName


class Location(Schema):
    id: UUID
    store_id: UUID
    name: str
    sort_order: int
