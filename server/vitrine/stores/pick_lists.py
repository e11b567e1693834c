"""The values that the item form offers for metal, karat and colour."""

from sqlalchemy import select

from vitrine.errors import InvalidFieldError
from vitrine.items.metals import MAX_KARAT, MIN_KARAT
from vitrine.pagination import Page, PageRequest, fetch_page
from vitrine.stores.access import StoreContext
from vitrine.stores.models import PickListRow
from vitrine.stores.schemas import PickList, PickListKind, PickListUpdate

REQUIRED_METAL = "Gold"
KARAT_VALUES = {str(karat) for karat in range(MIN_KARAT, MAX_KARAT + 1)}

DEFAULT_PICK_LISTS: dict[PickListKind, list[str]] = {
    "metal": [REQUIRED_METAL, "Silver", "Platinum", "Palladium", "Steel", "Other"],
    "karat": ["9", "10", "14", "18", "21", "22", "24"],
    "colour": ["Yellow", "White", "Rose", "Two-tone"],
}


def list_pick_lists(context: StoreContext, page: PageRequest) -> Page[PickList]:
    statement = select(PickListRow).filter_by(store_id=context.store.id)
    return fetch_page(context.session, statement, page, schema=PickList, key=PickListRow.kind)


def update_pick_list(
    context: StoreContext, kind: PickListKind, request: PickListUpdate
) -> PickList:
    values = request.values
    if len({value.lower() for value in values}) < len(values):
        raise InvalidFieldError("values", "This is already in the list")
    if kind == "metal" and REQUIRED_METAL not in values:
        raise InvalidFieldError("values", f"{REQUIRED_METAL} can't be removed")
    if kind == "karat":
        if not KARAT_VALUES.issuperset(values):
            message = f"A karat is a whole number from {MIN_KARAT} to {MAX_KARAT}"
            raise InvalidFieldError("values", message)
        values = sorted(values, key=int)

    pick_list = context.session.get_one(PickListRow, (context.store.id, kind))
    pick_list.values = values
    return PickList.model_validate(pick_list)
