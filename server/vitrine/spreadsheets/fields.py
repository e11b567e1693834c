"""The item fields that a column can hold: their labels and the headers that name them."""

from decimal import Decimal

from vitrine.items.schemas import ItemStatus
from vitrine.spreadsheets.schemas import ImportField

# The headers of an export.
FIELD_LABELS: dict[ImportField, str] = {
    "productCode": "Product code",
    "productNo": "Product no.",
    "name": "Name",
    "category": "Category",
    "metalType": "Metal type",
    "karat": "Karat",
    "colour": "Colour",
    "grossWeightG": "Gross weight (g)",
    "netWeightG": "Net weight (g)",
    "stoneDetails": "Stone details",
    "size": "Size",
    "price": "Price",
    "certificateNo": "Certificate no.",
    "location": "Location",
    "quantity": "Quantity",
    "status": "Status",
    "rfidTagId": "RFID tag ID",
    "barcodeId": "Barcode ID",
    "notes": "Notes",
}

# Comma-separated, best first. "Pieces" is no quantity: reports that have it weigh each tag's
# pieces together, and an item's weight is that of one unit of quantity.
HEADER_ALIASES: dict[ImportField, str] = {
    "productCode": "product code, item code, sku, sku code, variant sku, stock code, code, "
    "article code, stock no, item id, product id, reference, ref, ref no, artikelnummer, codigo, "
    "codice, referencia, artikel nr, art nr, الكود",
    "productNo": "product no, item no, article no",
    "name": "name, product name, item name, title, item, product, ornament, particulars, article, "
    "bezeichnung, designation, nom, nombre, nome, item description, product description, "
    "description, desc, descripcion, descrizione, beschreibung, الصنف",
    "category": "category, product category, item category, product type, item type, type, "
    "item group, group, kategorie, categorie, categoria",
    "metalType": "metal type, metal, metal name, material, alloy, metall, metallo, legierung",
    "karat": "karat, karats, karatage, purity, gold purity, metal purity, gold karat, fineness, "
    "kt, k, touch, feingehalt, legierung, titre, titolo, quilates, carat, carats, ct, العيار",
    "colour": "metal colour, gold colour, colour, tone, farbe, couleur, colore",
    "grossWeightG": "gross weight, gr weight, grs weight, g weight, weight gross, gross, gw, "
    "weight, item weight, unit weight, grams, gewicht, bruttogewicht, poids, poids brut, peso, "
    "الوزن",
    "netWeightG": "net weight, nett weight, nt weight, n weight, weight net, net, nw, "
    "metal weight, gold weight, nettogewicht, poids net, peso neto, peso netto",
    "stoneDetails": "stone details, stones, stone, gemstone, gemstones, gem, stone type, "
    "stone name, stone description, diamond details, steine, pierres",
    "size": "size, ring size, bangle size, length, grosse, taille, talla, misura",
    "price": "price, retail price, selling price, tag price, unit price, sale price, sales price, "
    "variant price, retail, mrp, rrp, preis, verkaufspreis, vk, vk preis, prix, prix ttc, "
    "prix de vente, precio, pvp, prezzo, السعر",
    "certificateNo": "certificate no, certificate, certificate id, cert no, cert, huid, huid no, "
    "hallmark id, hallmark no",
    "location": "location, location name, showcase, tray, tray no, counter, counter name, "
    "counter no, drawer, shelf, bin, box, box no, lagerort, standort, emplacement, ubicacion, "
    "branch",
    "quantity": "quantity, qty, quantity on hand, qty on hand, on hand, stock qty, "
    "stock quantity, variant inventory qty, stock, menge, anzahl, bestand, stuck, quantite, qte, "
    "cantidad, quantita, qta, الكمية",
    "status": "status, stock status, item status",
    "rfidTagId": "rfid tag id, rfid, rfid tag, rfid id, rfid no, rfid code, rfid tag no, epc",
    "barcodeId": "barcode id, barcode, barcode no, variant barcode, ean, ean 13, upc, gtin, "
    "tag no, tag id, tag, tag code, label no, code barres",
    "notes": "notes, note, remarks, remark, comments, comment, memo, bemerkung, "
    "item description, product description, description, desc",
}

STATUS_LABELS: dict[ItemStatus, str] = {
    "in_stock": "In stock",
    "sold": "Sold",
    "missing": "Missing",
    "archived": "Archived",
}

TAG_FIELDS: tuple[ImportField, ...] = ("barcodeId", "rfidTagId")
IDENTIFIER_FIELDS: tuple[ImportField, ...] = (*TAG_FIELDS, "productCode", "productNo")
WEIGHT_FIELDS: tuple[ImportField, ...] = ("grossWeightG", "netWeightG")
DECIMAL_FIELDS: tuple[ImportField, ...] = (*WEIGHT_FIELDS, "price")
# An existing item's values change only with the `update_stock` option.
STOCK_FIELDS: tuple[ImportField, ...] = ("quantity", "status", "location")


class InvalidRowError(Exception):
    def __init__(self, field: ImportField, message: str) -> None:
        super().__init__(message)
        self.field = field


def format_value(field: ImportField, value: object) -> str:
    """Return an item's value as an export writes it."""
    if value is None:
        return ""
    if isinstance(value, Decimal):
        return f"{value:.3f}" if field in WEIGHT_FIELDS else f"{value.normalize():f}"
    if field == "status" and value in STATUS_LABELS:
        return STATUS_LABELS[value]
    return str(value)
