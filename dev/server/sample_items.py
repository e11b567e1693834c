"""Generates believable jewellery, for the sample store and for benchmarks."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from random import Random
from uuid import UUID

from vitrine.items.schemas import ItemCreate

GRAMS_PER_CARAT = Decimal("0.2")


@dataclass(frozen=True)
class Category:
    name: str
    code_prefix: str
    weight_range_g: tuple[int, int]
    sizes: list[str]
    plain_designs: list[str]
    # `{}` is the stone's name.
    stone_designs: list[str]


@dataclass(frozen=True)
class Metal:
    name: str
    karat: int | None
    colours: list[str]
    price_per_gram: int
    frequency: int


CATEGORIES = [
    Category(
        "Ring",
        "RG",
        (2, 9),
        ["5", "6", "6.5", "7", "8"],
        ["Signet ring", "Wedding band", "Twist ring", "Dome ring"],
        ["{} solitaire ring", "{} eternity band", "{} halo ring", "{} cluster ring"],
    ),
    Category(
        "Necklace",
        "NK",
        (6, 45),
        ["42 cm", "45 cm"],
        ["Temple necklace", "Heart locket", "Collar necklace"],
        ["{} drop necklace", "{} rivière", "{} choker"],
    ),
    Category(
        "Chain",
        "CH",
        (5, 22),
        ["45 cm", "50 cm", "60 cm"],
        ["Curb chain", "Box chain", "Rope chain", "Figaro chain"],
        [],
    ),
    Category(
        "Bangle",
        "BG",
        (12, 30),
        ["2/4", "2/6", "2/8"],
        ["Filigree bangle", "Cuff bangle", "Hinged bangle", "Hammered bangle"],
        ["{} bangle"],
    ),
    Category(
        "Earrings",
        "ER",
        (2, 10),
        [""],
        ["Twist hoop earrings", "Créole earrings", "Jhumka earrings"],
        ["{} studs", "{} drop earrings"],
    ),
    Category(
        "Pendant", "PD", (2, 8), [""], ["Coin pendant", "Leaf pendant"], ["{} pendant", "{} cross"]
    ),
    Category(
        "Bracelet",
        "BR",
        (5, 24),
        ["17 cm", "19 cm"],
        ["Charm bracelet", "Link bracelet"],
        ["{} tennis bracelet"],
    ),
]
METALS = [
    Metal("Gold", 22, ["Yellow"], 110, 28),
    Metal("Gold", 18, ["Yellow", "Yellow", "White", "Rose", "Two-tone"], 95, 30),
    Metal("Gold", 14, ["Yellow", "White", "Rose", "Rose"], 75, 14),
    Metal("Silver", None, ["White"], 6, 22),
    Metal("Platinum", None, ["White"], 80, 6),
]
STONE_PRICES_PER_CARAT = {
    "Diamond": 3200,
    "Sapphire": 900,
    "Ruby": 1100,
    "Emerald": 1000,
    "Pearl": 90,
    "Amethyst": 60,
}


def generate_item(random: Random, index: int, location_ids: Sequence[UUID]) -> ItemCreate:
    category = random.choice([CATEGORIES[0], *CATEGORIES])
    metal = random.choices(METALS, [metal.frequency for metal in METALS])[0]
    lowest_weight, highest_weight = category.weight_range_g
    net_weight = Decimal(random.randrange(lowest_weight * 1000, highest_weight * 1000, 5)) / 1000

    name, stone_details, carats = random.choice(category.plain_designs), "", Decimal(0)
    price = net_weight * metal.price_per_gram
    if category.stone_designs and random.random() < 0.45:
        stone = random.choice(list(STONE_PRICES_PER_CARAT))
        carats = Decimal(random.randrange(20, 150, 5)) / 100
        name = random.choice(category.stone_designs).format(stone)
        stone_details = f"{stone}, {carats:.2f} ct"
        price += carats * STONE_PRICES_PER_CARAT[stone]

    number = 1001 + index
    is_lot = metal.name == "Silver" and not stone_details and random.random() < 0.6
    return ItemCreate(
        id=UUID(int=random.getrandbits(128), version=4),
        product_code=f"{category.code_prefix}-{number}",
        product_no=str(number),
        name=name,
        category=category.name,
        rfid_tag_id=None if is_lot else f"E28011700000020F{0x5A1C0000 + number * 37:08X}",
        barcode_id=str(20_000_000 + number),
        metal_type=metal.name,
        karat=metal.karat,
        colour=random.choice(metal.colours),
        gross_weight_g=net_weight + carats * GRAMS_PER_CARAT,
        net_weight_g=net_weight,
        stone_details=stone_details,
        size=random.choice(category.sizes),
        price=Decimal(round(price / 5) * 5),
        certificate_no=f"HM{random.randrange(10**7, 10**8)}" if carats >= 1 else "",
        location_id=random.choice(location_ids),
        quantity=random.randint(3, 14) if is_lot else 1,
    )


def generate_items(seed: int, item_count: int, location_ids: Sequence[UUID]) -> list[ItemCreate]:
    random = Random(seed)
    return [generate_item(random, index, location_ids) for index in range(item_count)]
