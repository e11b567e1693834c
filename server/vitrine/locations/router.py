from uuid import UUID

from fastapi import APIRouter

from vitrine.locations import service
from vitrine.locations.schemas import Location, LocationCreate, LocationUpdate
from vitrine.pagination import Page, PageQuery
from vitrine.stores.access import MemberAccess, OwnerAccess

router = APIRouter(prefix="/stores/{store_id}/locations", tags=["locations"])


@router.get("")
def list_locations(access: MemberAccess, page: PageQuery) -> Page[Location]:
    return access.read(service.list_locations, page)


@router.post("", status_code=201)
def create_location(access: MemberAccess, body: LocationCreate) -> Location:
    return access.write(service.create_location, body)


@router.patch("/{location_id}")
def update_location(access: OwnerAccess, location_id: UUID, body: LocationUpdate) -> Location:
    return access.write(service.update_location, location_id, body)


@router.delete("/{location_id}", status_code=204)
def delete_location(access: OwnerAccess, location_id: UUID) -> None:
    access.write(service.delete_location, location_id)
