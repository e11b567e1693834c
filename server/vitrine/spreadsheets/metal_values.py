"""Combines a row's metal, karat, colour and name into the item's metal, karat and colour."""

import re
from collections.abc import Iterator, Mapping

from vitrine.items.metals import is_gold
from vitrine.spreadsheets.cells import truncate_text
from vitrine.spreadsheets.fields import InvalidRowError
from vitrine.spreadsheets.metal_text import (
    COLOUR_CODES,
    GOLD,
    PLATED_GOLD,
    MetalText,
    parse_item_name,
    parse_metal_cell,
)
from vitrine.spreadsheets.schemas import ImportField
from vitrine.spreadsheets.stock import FieldValues, fold_case

DESCRIPTION_FIELDS: tuple[ImportField, ...] = ("name", "category", "notes")
MAX_DESCRIPTION_LENGTH = 300
# In India this names plated imitation jewellery; elsewhere it is a weight of solid gold.
ONE_GRAM_GOLD = re.compile(r"(?<![\d.,/])\b(1|one)[ -]?(gram|gm) gold\b", re.IGNORECASE)


def _get_metal_name(text: str, parsed: MetalText, listed_metals: Mapping[str, str]) -> str | None:
    """Return the metal of a metal cell. Text that says more than one metal is kept as typed."""
    if listed_metal := listed_metals.get(fold_case(text)):
        return listed_metal
    if parsed.is_fully_parsed:
        return parsed.metal or parsed.implied_metal
    if parsed.is_imitation:
        return PLATED_GOLD if is_gold(text) else text
    # Kept as typed, `22K antique` would be a non-gold metal and lose its karat.
    if (parsed.metal or parsed.implied_metal) == GOLD and not is_gold(text):
        raise InvalidRowError("metalType", "Name the metal too, such as gold or silver")
    return text


def _get_colour_name(text: str) -> str:
    parsed = parse_metal_cell(truncate_text(text))
    if parsed.is_fully_parsed and parsed.metal == GOLD and parsed.colour:
        return parsed.colour
    return COLOUR_CODES.get(text.lower(), text)


class MetalCells:
    """The metal, karat and colour cells of one row, any of which may be absent."""

    def __init__(self, values: FieldValues, listed_metals: Mapping[str, str]) -> None:
        """`listed_metals` is the metal pick list, by `fold_case` key."""
        metal_text, karat_text = values.get("metalType") or "", values.get("karat") or ""
        self._metal = parse_metal_cell(truncate_text(metal_text))
        self._purity = parse_metal_cell(truncate_text(karat_text))
        self.metal = _get_metal_name(metal_text, self._metal, listed_metals) or self._purity.metal
        self.implied_metal = self._purity.implied_metal
        if self._purity.is_imitation and self.metal == GOLD:
            self.metal = PLATED_GOLD

        self.colour = self._metal.colour or self._purity.colour
        if colour_text := values.get("colour"):
            self.colour = _get_colour_name(colour_text)

    def get_karat(self, metal: str) -> int | None:
        """Return the karat that the cells give a piece of `metal`."""
        purity = self._purity
        if not is_gold(metal):
            # The karat of plating is dropped. Any other is left for the item rules to refuse.
            is_plated = purity.is_imitation or parse_metal_cell(truncate_text(metal)).is_imitation
            return None if is_plated else purity.karat
        if purity.gold_karat is None and (purity.fineness or not purity.is_fully_parsed):
            raise InvalidRowError("karat", "This is not a karat or a fineness of gold")
        if self._metal.fineness and not self._metal.gold_karat:
            raise InvalidRowError("metalType", "This is not a fineness of gold")
        if len({purity.gold_karat, self._metal.gold_karat} - {None}) > 1:
            raise InvalidRowError("karat", f"The metal says {self._metal.gold_karat} karat")
        return purity.gold_karat or self._metal.gold_karat


def iterate_descriptions(values: FieldValues) -> Iterator[MetalText]:
    for field in DESCRIPTION_FIELDS:
        if text := values.get(field):
            if not values.get("metalType") and ONE_GRAM_GOLD.search(text):
                raise InvalidRowError(field, "“1 gram gold” may be plated. Give the metal")
            yield parse_item_name(text[:MAX_DESCRIPTION_LENGTH])
