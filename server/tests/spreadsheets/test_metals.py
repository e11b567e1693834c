import pytest

from tests.store_client import pick_column, pick_rows


def preview_row(importer, **cells):
    return importer.preview_file(f"Location;{';'.join(cells)}\nSafe;{';'.join(cells.values())}")


def get_metals(preview):
    return pick_rows(preview["newRows"], "metalType", "karat", "colour")


@pytest.mark.parametrize("column", ["metal", "purity", "name"])
@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("22K", ("Gold", 22, "")),
        ("22kt", ("Gold", 22, "")),
        ("22K916", ("Gold", 22, "")),
        ("916KDM", ("Gold", 22, "")),
        ("91.6%", ("Gold", 22, "")),
        ("18 CARAT", ("Gold", 18, "")),
        ("14KW", ("Gold", 14, "White")),
        ("K18WG", ("Gold", 18, "White")),
        ("9ct rose gold", ("Gold", 9, "Rose")),
        ("Gelbgold 585", ("Gold", 14, "Yellow")),
        ("Two-tone gold 750", ("Gold", 18, "Two-tone")),
        ("18K white gold, rhodium plated", ("Gold", 18, "White")),
        ("18K W/G", ("Gold", 18, "White")),
        ("Gold/18K", ("Gold", 18, "")),
        ("916/22K", ("Gold", 22, "")),
        ("585er Gold", ("Gold", 14, "")),
        ("Weißgold 585/000 rhodiniert", ("Gold", 14, "White")),
        ("Or 750 millièmes", ("Gold", 18, "")),
        ("Gold 999.9", ("Gold", 24, "")),
        ("SV925", ("Silver", None, "")),
        ("sterling silver", ("Silver", None, "")),
        ("Silver 999", ("Silver", None, "")),
        ("Pt 950/1000", ("Platinum", None, "")),
    ],
)
def test_purity_spelling_is_read_from_any_column(importer, column, text, expected):
    preview = preview_row(importer, **{column: text})

    assert get_metals(preview) == [expected]


def test_fineness_gives_the_karat(importer):
    finenesses = [999, 916, 875, 833, 750, 585, 417, 375, 333, 0.916]
    rows = "\n".join(f"Gold,{fineness},Safe" for fineness in finenesses)

    preview = importer.preview_file(f"Metal,Purity,Location\n{rows}")

    assert pick_column(preview["newRows"], "karat") == [24, 22, 21, 20, 18, 14, 10, 9, 8, 22]


@pytest.mark.parametrize(
    "cells",
    [
        {"purity": "999"},
        {"purity": "950"},
        {"metal": "950/1000"},
        {"name": "Diamond ring 0.50 ct"},
        {"name": "Diamond ring 0.750"},
        {"name": "Studs 1/10 ct"},
        {"name": "Amethyst 18 ct pendant"},
        {"name": "Chain 750 mm"},
        {"name": "Chain 37.5"},
        {"name": "Bangle 91.6 g"},
        {"name": "Ring RG-585"},
    ],
)
def test_text_that_names_no_metal_needs_a_default(importer, cells):
    preview = preview_row(importer, **cells)

    assert (preview["invalidCount"], preview["neededDefaults"]["metalType"]) == (1, 1)


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"name": "18ct white gold ring, diamond 0.50 ct"}, ("Gold", 18, "White")),
        ({"name": "White pearl ring 14K"}, ("Gold", 14, "")),
        ({"name": "Ring", "description": "Solid 21K"}, ("Gold", 21, "")),
        ({"name": "18K gold plated 925 hoops"}, ("Silver", None, "")),
        ({"name": "18K gold plated hoops"}, ("Gold plated", None, "")),
        ({"name": "Silver-plated tray"}, ("Silver plated", None, "")),
        ({"name": "Bracciale placcato oro 18k"}, ("Gold plated", None, "")),
        ({"name": "Anillo baño de oro 18k"}, ("Gold plated", None, "")),
        ({"name": "Kette Silber vergoldet"}, ("Silver", None, "")),
        ({"name": "Sterling silver vermeil hoops"}, ("Silver", None, "")),
        ({"name": "10ct tennis bracelet 14k"}, ("Gold", 14, "")),
        ({"name": "10ct tennis bracelet, 18ct white gold"}, ("Gold", 18, "White")),
        ({"name": "خاتم ذهب", "العيار": "21"}, ("Gold", 21, "")),
        ({"metal": "14K Green"}, ("Gold", 14, "Green")),
        ({"metal": "Or gris", "titre": "750"}, ("Gold", 18, "White")),
        ({"material": "GG", "legierung": "585/-"}, ("Gold", 14, "Yellow")),
        ({"name": "1 gram gold coin 24K", "metal": "Gold"}, ("Gold", 24, "")),
        ({"name": "2.1 gram gold ring 22K"}, ("Gold", 22, "")),
        ({"name": "Hoops 18KGP"}, ("Gold plated", None, "")),
        ({"name": "Gold-look chain 18K", "metal": "Steel"}, ("Steel", None, "")),
        ({"metal": "Rolled gold", "karat": "9"}, ("Gold plated", None, "")),
        ({"metal": "Gold vermeil", "karat": "18"}, ("Gold vermeil", None, "")),
        ({"metal": "Gold and platinum", "karat": "18"}, ("Gold and platinum", 18, "")),
        ({"metal": "GOLD", "karat": "18", "colour": "YG"}, ("Gold", 18, "Yellow")),
        ({"metal": "Silver", "karat": "0", "colour": "WHITE"}, ("Silver", None, "White")),
    ],
)
def test_cells_combine_into_one_metal(importer, cells, expected):
    preview = preview_row(importer, **cells)

    assert get_metals(preview) == [expected]


@pytest.mark.parametrize(
    ("metal", "karat", "expected"),
    [
        ("Silver", "18", "Only gold has a karat"),
        ("Gold", "925", "This is not a karat or a fineness of gold"),
        ("Gold", "0.50 ct", "This is not a karat or a fineness of gold"),
        ("Gold", "25K", "Karat can't be more than 24"),
        ("Gold 22K", "18", "The metal says 22 karat"),
    ],
)
def test_contradictory_karat_is_invalid(importer, metal, karat, expected):
    preview = preview_row(importer, metal=metal, karat=karat)

    assert pick_rows(preview["invalidRows"], "column", "message") == [("karat", expected)]


def test_one_gram_gold_without_a_metal_is_invalid(importer):
    preview = preview_row(importer, name="One gram gold necklace 22K")

    assert pick_rows(preview["invalidRows"], "column", "message") == [
        ("name", "“1 gram gold” may be plated. Give the metal")
    ]


@pytest.mark.parametrize("metal", ["22K antique", "SS/14K"])
def test_karat_of_an_unnamed_metal_is_invalid(importer, metal):
    preview = preview_row(importer, metal=metal)

    assert pick_rows(preview["invalidRows"], "column", "message") == [
        ("metal", "Name the metal too, such as gold or silver")
    ]


@pytest.mark.parametrize(
    ("heading", "name", "expected"),
    [
        ("GOLD 18K", "Ring", ("Gold", 18, "")),
        ("SILVER ARTICLES", "Payal", ("Silver", None, "")),
        ("GOLD 18K", "Ring 14K", ("Gold", 14, "")),
        ("SILVER\nRINGS", "Ring", ("Gold", 22, "")),
    ],
)
def test_nearest_heading_ranks_between_row_and_defaults(importer, heading, name, expected):
    content = f"Tag,Item,Location\n{heading}\nT1,{name},Safe"

    preview = importer.preview_file(content, defaults={"metalType": "Gold", "karat": 22})

    assert get_metals(preview) == [expected]
