"""The showcases, drawers and safes of a store."""

from uuid import UUID, uuid4, uuid5

from sqlalchemy import exists, func, select

from vitrine.errors import ConflictError, DuplicateValueError, InvalidFieldError, NotFoundError
from vitrine.items.models import ItemRow
from vitrine.locations.models import LocationRow
from vitrine.locations.schemas import Location, LocationCreate, LocationUpdate
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.stores.access import StoreContext


def _find_location(context: StoreContext, location_id: UUID) -> LocationRow | None:
    return context.session.get(LocationRow, (context.store.id, location_id))


def _get_location_row(context: StoreContext, location_id: UUID) -> LocationRow:
    location = _find_location(context, location_id)
    if location is None:
        raise NotFoundError("This location no longer exists.")
    return location


def get_referenced_location(context: StoreContext, location_id: UUID) -> LocationRow:
    """Return the location that the `locationId` field of a request body refers to."""
    location = _find_location(context, location_id)
    if location is None:
        raise InvalidFieldError("locationId", "This location no longer exists")
    return location


def fetch_location_names(context: StoreContext) -> dict[UUID, str]:
    statement = (
        select(LocationRow.id, LocationRow.name)
        .filter_by(store_id=context.store.id)
        .order_by(LocationRow.sort_order)
    )
    return {row.id: row.name for row in context.session.execute(statement)}


def _require_unique_name(context: StoreContext, location_id: UUID, name: str) -> None:
    duplicate = exists().where(
        LocationRow.store_id == context.store.id,
        func.lower(LocationRow.name) == func.lower(name),
        LocationRow.id != location_id,
    )
    if context.session.scalar(select(duplicate)):
        raise DuplicateValueError("name", "A location with this name already exists")


def derive_location_id(store_id: UUID, name: str) -> UUID:
    """Return the id that an offline phone gives this name, so that the two become one location."""
    return uuid5(store_id, name.lower())


def _generate_location_id(context: StoreContext, name: str) -> UUID:
    location_id = derive_location_id(context.store.id, name)
    # A renamed location keeps the id of its first name.
    return uuid4() if _find_location(context, location_id) else location_id


def list_locations(context: StoreContext, page: PageRequest) -> Page[Location]:
    statement = select(LocationRow).filter_by(store_id=context.store.id)
    return fetch_page(context.session, statement, page, schema=Location, key=LocationRow.sort_order)


def create_location(context: StoreContext, request: LocationCreate) -> Location:
    """Create a location, or return the one that already has `request.id`."""
    location_id = request.id or _generate_location_id(context, request.name)
    if existing_location := _find_location(context, location_id):
        return Location.model_validate(existing_location)

    _require_unique_name(context, location_id, request.name)
    last_sort_order = context.session.scalar(
        select(func.max(LocationRow.sort_order)).where(LocationRow.store_id == context.store.id)
    )
    location = LocationRow(
        store_id=context.store.id,
        id=location_id,
        name=request.name,
        sort_order=(last_sort_order or 0) + 1,
    )
    context.session.add(location)
    return Location.model_validate(location)


def update_location(context: StoreContext, location_id: UUID, request: LocationUpdate) -> Location:
    location = _get_location_row(context, location_id)
    _require_unique_name(context, location_id, request.name)
    location.name = request.name
    return Location.model_validate(location)


def delete_location(context: StoreContext, location_id: UUID) -> None:
    location = _get_location_row(context, location_id)
    assigned_items = exists().where(
        ItemRow.store_id == context.store.id, ItemRow.location_id == location_id
    )
    if context.session.scalar(select(assigned_items)):
        raise ConflictError("location_in_use", f"Move the items out of {location.name} first.")
    context.session.delete(location)
    context.add_tombstone("location", location_id)
