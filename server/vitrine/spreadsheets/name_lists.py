"""Matches a row's location and pick-list values with the store's, and collects the new ones."""

from uuid import UUID, uuid4

from vitrine.locations.service import derive_location_id
from vitrine.spreadsheets.row_validation import validate_location_name
from vitrine.spreadsheets.schemas import ImportField, NewPickListValue
from vitrine.spreadsheets.stock import FieldValues, StockSnapshot, fold_case
from vitrine.stores.schemas import MAX_PICK_LIST_LENGTH, PickListKind

PICK_LIST_KINDS: dict[ImportField, PickListKind] = {
    "metalType": "metal",
    "karat": "karat",
    "colour": "colour",
}


class NameLists:
    def __init__(self, stock: StockSnapshot) -> None:
        self._stock = stock
        self._location_ids = {name: id_ for id_, name in stock.location_names.items()}
        # Each name by its `fold_case` key.
        self.spellings: dict[ImportField, dict[str, str]] = {
            field: {fold_case(value): value for value in stock.pick_lists[kind]}
            for field, kind in PICK_LIST_KINDS.items()
        }
        self.spellings["location"] = {fold_case(name): name for name in self._location_ids}
        self.new_location_names: dict[UUID, str] = {}
        self.new_pick_list_values: list[NewPickListValue] = []

    def unify_spellings(self, values: FieldValues, old_values: FieldValues) -> None:
        """Give each name in `values` the letter case that the item or the store already has."""
        for field, spellings in self.spellings.items():
            if isinstance(name := values[field], str):
                key, old_name = fold_case(name), old_values.get(field, "")
                values[field] = old_name if key == fold_case(old_name) else spellings.get(key, name)

    def get_location_id(self, name: str) -> UUID:
        if name not in self._location_ids:
            validate_location_name(name)
            location_id = derive_location_id(self._stock.store_id, name)
            is_taken = location_id in self._stock.location_names
            self._location_ids[name] = uuid4() if is_taken else location_id
        return self._location_ids[name]

    def add_names(self, values: FieldValues) -> None:
        """Record the names that a valid row writes."""
        for field, spellings in self.spellings.items():
            name = str(values.get(field) or "")
            if not name or fold_case(name) in spellings:
                continue
            spellings[fold_case(name)] = name
            if field == "location":
                self.new_location_names[self.get_location_id(name)] = name
            elif len(spellings) <= MAX_PICK_LIST_LENGTH:
                kind = PICK_LIST_KINDS[field]
                self.new_pick_list_values.append(NewPickListValue(kind=kind, value=name))
