"""Finds metal, purity and colour in text such as `14KW`, `SV925` or `BANGLE 916`."""

import re
import unicodedata
from dataclasses import dataclass
from functools import lru_cache, partial

from vitrine.items.metals import IMITATION_WORD, MULTI_TONE

compile_pattern = partial(re.compile, flags=re.IGNORECASE)

GOLD = "Gold"
PLATED_GOLD = "Gold plated"
KARAT_BY_FINENESS = {
    **{999: 24, 995: 24, 990: 24, 958: 23, 917: 22, 916: 22, 875: 21, 833: 20, 750: 18},
    **{625: 15, 585: 14, 583: 14, 417: 10, 416: 10, 375: 9, 333: 8},
}
# Several metals are sold at these.
SHARED_FINENESSES = {999, 995, 990, 958, 950, 900, 850, 800}
SILVER_FINENESSES = {925, 935, 835, 830}
DECIMAL_FINENESSES = {999, 925, 916}
KNOWN_FINENESSES = {*KARAT_BY_FINENESS, *SHARED_FINENESSES, *SILVER_FINENESSES}

METAL_WORDS = {
    "Nickel silver": compile_pattern(r"\b(german|nickel) silver\b"),
    GOLD: compile_pattern(
        r"\b(gelb|wei(ß|ss)|ros[eé]|rot|white|yellow)?gold(?![a-z])|\b(oro|ذهب)\b"
    ),
    "Silver": compile_pattern(r"\b(silver|sterling|silber|argento?|plata|فضة)(?![a-z])"),
    "Platinum": compile_pattern(r"\bplatin(um|e|o)?(?![a-z])"),
    "Palladium": compile_pattern(r"\bpalladium(?![a-z])"),
    "Steel": compile_pattern(r"\b(stainless|steel|edelstahl|acier)\b"),
    "Titanium": compile_pattern(r"\btitanium\b"),
    "Brass": compile_pattern(r"\bbrass\b"),
}
METAL_SYMBOLS = {
    **dict.fromkeys(["au", "g", "k", "or"], GOLD),
    **dict.fromkeys(["ag", "s", "sv", "slv"], "Silver"),
    **dict.fromkeys(["pt", "plat"], "Platinum"),
    "pd": "Palladium",
}
COLOUR_WORDS = {
    **dict.fromkeys(["yellow", "gelb", "jaune", "amarillo", "giallo"], "Yellow"),
    **dict.fromkeys(["white", "weiss", "weiß", "blanc", "blanco", "bianco", "gris"], "White"),
    **dict.fromkeys(["rose", "rosé", "rosa", "pink", "red", "rot"], "Rose"),
    "green": "Green",
}
COLOUR_CODES = {
    **dict.fromkeys(["y", "yg", "gg"], "Yellow"),
    **dict.fromkeys(["w", "wg"], "White"),
    **dict.fromkeys(["r", "rg", "pg"], "Rose"),
    "tt": "Two-tone",
}

COLOUR_CODE = r"(?:(?P<code>[ywr]g?|pg|tt|g|p)| (?P<spaced_code>[ywrp]g|tt))?(?![a-z\d])"
# Not the end of a decimal or of a fraction such as `1/10 ct`.
KARAT = compile_pattern(
    r"(?<![\d.,])(?<!\b\d/)(?<!\b\d\d/)"
    r"(?:(?P<karat>\d{1,2})[ -]?(?P<unit>karat|carat|kt|ct|k)s?(?:\d{3})?"
    rf"|\bk(?P<japanese_karat>\d{{1,2}}))(?:gp|gf|gep)?{COLOUR_CODE}"
)
# Not part of a code (`RG-750`, `No. 585`), a price or a measurement.
FINENESS = compile_pattern(
    rf"(?<![\w.#$£€-])(?<!\d,)(?<!no\. )(?<!no )(?:(?P<symbol>{'|'.join(METAL_SYMBOLS)}) ?)?"
    r"(?P<digits>\d{3}(?:[.,]\d)?|\d\d[.,]\d\d?|0?[.,]\d{3}|9999|\d\d(?= ?%))"
    rf"(?: ?(?:/ ?1?000|[%‰]|milli[eè]mes|(?<! )er|kdm|hm|bis))?{COLOUR_CODE}"
    r"(?![.,]\d| ?(?:[mc]m|ml|mg|g|gms?|gr|grams?|cts?|inch|pcs)\b|\")"
)
COLOUR = compile_pattern(rf"\b({'|'.join(COLOUR_WORDS)})(?=\b|gold)")
GOLD_COLOUR = compile_pattern(rf"{COLOUR.pattern}[ -]?(?:\d+ ?(?:k|kt|ct) )?gold")
IMITATION_MARK = compile_pattern(
    r"(\b|(?<=\dk))(gp|gf|gep|hge|rgp)\b"
    r"|\b(gilt|gilded|vergoldet|plaqué|rolled gold|gold (plate|plating|over|overlay|finish))\b"
    r"|\b(verguld|(placcat[oaie]|chapad[oa]s?|bañad[oa]s?|baño) (in |en |de )?oro)\b"
)
# The metal before one of these is the coating, unlike the one before "gilt" or "vermeil".
COATING_SUFFIX = compile_pattern("plated|filled|toned?")
SLASHED_COLOUR_CODE = compile_pattern(r"\b([ywrp])/(g)\b")
# Rhodium is the usual finish of solid white gold and silver.
RHODIUM_FINISH = compile_pattern(r"\b(rhodium[ -]?plated|rhodiniert|rhodié|rodia[td]o)\b")
STONE = compile_pattern(
    r"\b(dia|diamonds?|sapphires?|rub(y|ies)|emeralds?|amethyst|topaz|opal|garnet|aquamarine"
    r"|tanzanite|citrine|tourmaline|peridot|morganite|moissanite|quartz|zirconia|cz|solitaire"
    r"|(gem)?stones?|gems?|tw|total weight)\b"
)
GOLD_NEXT = compile_pattern(r"\.? (\w+(-\w+)? )?gold")
FILLER = compile_pattern(r"\b(solid|fine|pure|hallmark(ed)?|kdm|bis)\b|[\W_]")
BARE_NUMBER = re.compile(r"(\d{1,4}(?:[.,]\d+)?|[.,]\d+) ?%?")


@dataclass(frozen=True)
class MetalText:
    """What one text says. Each part is None if the text does not give it."""

    metal: str | None = None
    karat: int | None = None
    fineness: int | None = None
    colour: str | None = None
    is_imitation: bool = False
    # False if the text says more than the parts above, such as a second metal.
    is_fully_parsed: bool = True

    @property
    def gold_karat(self) -> int | None:
        """The karat, if the piece turns out to be gold."""
        if self.is_imitation:
            return None
        return self.karat or KARAT_BY_FINENESS.get(self.fineness or 0)

    @property
    def implied_metal(self) -> str | None:
        if self.fineness in SILVER_FINENESSES:
            return "Silver"
        if self.karat or self.fineness in KARAT_BY_FINENESS.keys() - SHARED_FINENESSES:
            return PLATED_GOLD if self.is_imitation else GOLD
        return None


def _get_karat(match: re.Match[str]) -> int:
    return int(match["karat"] or match["japanese_karat"])


def _has_carat_unit(match: re.Match[str]) -> bool:
    return (match["unit"] or "").lower().startswith("c")


def _is_gold_karat(match: re.Match[str]) -> bool:
    """Tell a karat in an item's name from a stone's weight in carats."""
    if _get_karat(match) not in KARAT_BY_FINENESS.values():
        return False
    if not _has_carat_unit(match) or not STONE.search(match.string):
        return True
    follows_gold = match.string[: match.start()].lower().endswith("gold ")
    return follows_gold or bool(GOLD_NEXT.match(match.string, match.end()))


def _rank_karat(match: re.Match[str]) -> tuple[bool, bool]:
    """Rank `14k` above `10ct` in `10ct tennis bracelet, 14k gold`."""
    return bool(GOLD_NEXT.match(match.string, match.end())), not _has_carat_unit(match)


def _get_fineness(match: re.Match[str]) -> int:
    return int(re.sub(r"\D", "", match["digits"]).lstrip("0")[:3].ljust(3, "0"))


def _is_fineness(match: re.Match[str], *, is_name: bool) -> bool:
    # In a name, 37.5 and 0.750 are more often a length and a stone's weight.
    is_unmarked_decimal = not match["digits"][:3].isdigit() and "%" not in match[0]
    finenesses = DECIMAL_FINENESSES if is_name and is_unmarked_decimal else KNOWN_FINENESSES
    return _get_fineness(match) in finenesses


def _find_metals(text: str, fineness: re.Match[str] | None) -> list[str]:
    """Return the metals that `text` names, in order of appearance."""
    positions = {
        metal: match.start()
        for metal, pattern in METAL_WORDS.items()
        if (match := pattern.search(text))
    }
    if fineness and (metal := METAL_SYMBOLS.get((fineness["symbol"] or "").lower())):
        positions.setdefault(metal, fineness.start())
    return sorted(positions, key=positions.__getitem__)


def _find_colour(text: str, purities: list[re.Match[str]], pattern: re.Pattern[str]) -> str | None:
    if MULTI_TONE.search(text):
        return None if re.search("(?i)three|tri|3.?tone", text) else COLOUR_CODES["tt"]
    if match := pattern.search(text):
        return COLOUR_WORDS.get(match[1].lower())
    codes = ((purity["code"] or purity["spaced_code"] or "").lower() for purity in purities)
    return next((COLOUR_CODES[code] for code in codes if code in COLOUR_CODES), None)


def _parse_text(text: str, *, is_name: bool) -> MetalText:
    text = RHODIUM_FINISH.sub("", " ".join(unicodedata.normalize("NFKC", text).split()))
    text = SLASHED_COLOUR_CODE.sub(r"\1\2", text)
    karats = (match for match in KARAT.finditer(text) if not is_name or _is_gold_karat(match))
    finenesses = (
        match for match in FINENESS.finditer(text) if _is_fineness(match, is_name=is_name)
    )
    karat, fineness = max(karats, key=_rank_karat, default=None), next(finenesses, None)
    purities = [match for match in (karat, fineness) if match]
    metals = _find_metals(text, fineness)
    colour = _find_colour(text, purities, GOLD_COLOUR if is_name else COLOUR)

    remainder = COLOUR.sub("", MULTI_TONE.sub("", text) if colour else text, count=1)
    for purity in purities:
        remainder = remainder.replace(purity[0], "")
    for pattern in (*METAL_WORDS.values(), FILLER):
        remainder = pattern.sub("", remainder)
    if not is_name and not metals and remainder.lower() in METAL_SYMBOLS:
        metals, remainder = [METAL_SYMBOLS[remainder.lower()]], ""

    plating = IMITATION_WORD.search(MULTI_TONE.sub("", text)) or IMITATION_MARK.search(text)
    if plating:
        metals = _find_plated_metals(plating, metals, fineness)
    return MetalText(
        metal=metals[0] if metals else None,
        karat=_get_karat(karat) if karat else None,
        fineness=_get_fineness(fineness) if fineness else None,
        colour=colour,
        is_imitation=bool(plating),
        is_fully_parsed=not remainder and not plating and len(metals) < 2,
    )


def _find_plated_metals(
    plating: re.Match[str], metals: list[str], fineness: re.Match[str] | None
) -> list[str]:
    """Return the metal under the plating or, if `metals` has none, a name like `Silver plated`."""
    coatings = [GOLD]
    if COATING_SUFFIX.fullmatch(plating[0]):
        preceding_words = plating.string[: plating.start()].replace("-", " ").split()
        coatings += _find_metals("".join(preceding_words[-1:]), None)
    if fineness and _get_fineness(fineness) in SILVER_FINENESSES:
        metals = [*metals, "Silver"]
    base_metals = [metal for metal in metals if metal not in coatings]
    return base_metals or [f"{metal} plated" for metal in metals]


@lru_cache(maxsize=1024)
def parse_item_name(text: str) -> MetalText:
    """Read a name or description, in which numbers and colours may describe something else."""
    return _parse_text(text, is_name=True)


@lru_cache(maxsize=1024)
def parse_metal_cell(text: str) -> MetalText:
    """Read a cell of a metal or karat column, in which a bare number is a purity."""
    if text.lower() in COLOUR_CODES and len(text) > 1:
        return MetalText(metal=GOLD, colour=COLOUR_CODES[text.lower()])
    match = BARE_NUMBER.fullmatch(text)
    if match is None:
        return _parse_text(text, is_name=False)
    number = float(match[1].replace(",", "."))
    if number.is_integer() and number <= max(KARAT_BY_FINENESS.values()):
        return MetalText(karat=int(number) or None)
    # A fraction, a percentage or thousandths: 0.916, 91.6 and 916 have the same digits.
    return MetalText(fineness=int(f"{number:e}".replace(".", "")[:3]))


def is_common_purity(text: str) -> bool:
    """Tell a purity from a stone weight, in a column whose header says only "carat"."""
    parsed = parse_metal_cell(text)
    is_fraction = re.match(r"\d?[.,]", text)
    return parsed.karat in KARAT_BY_FINENESS.values() or (
        parsed.fineness in KNOWN_FINENESSES and not is_fraction
    )
