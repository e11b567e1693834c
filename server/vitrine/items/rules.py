"""Item rules that span several fields. `test-vectors/` keeps them equal to the app's."""

from vitrine.errors import ConflictError, InvalidFieldError
from vitrine.items.metals import is_gold
from vitrine.items.schemas import MAX_QUANTITY, Item, ItemCreate, ItemStatus, QuantityAdjustment


def validate_item(item: Item | ItemCreate) -> None:
    if item.rfid_tag_id is None and item.barcode_id is None:
        raise InvalidFieldError("barcodeId", "A tag is required: add a barcode or an RFID tag")
    if is_gold(item.metal_type) != (item.karat is not None):
        message = "Gold needs a karat" if item.karat is None else "Only gold has a karat"
        raise InvalidFieldError("karat", message)
    gross_weight, net_weight = item.gross_weight_g, item.net_weight_g
    if gross_weight is not None and net_weight is not None and net_weight > gross_weight:
        raise InvalidFieldError("netWeightG", "Net weight can't be more than the gross weight")


def compute_adjusted_stock(
    quantity: int, status: ItemStatus, adjustment: QuantityAdjustment
) -> tuple[int, ItemStatus]:
    """Return the quantity and the status after `adjustment`."""
    if adjustment.delta == 0:
        raise InvalidFieldError("delta", "The quantity has not changed")
    new_quantity = quantity + adjustment.delta
    if new_quantity < 0:
        message = f"Only {quantity} left in stock." if quantity else "There is none left in stock."
        raise ConflictError("quantity_out_of_range", message)
    if new_quantity > MAX_QUANTITY:
        raise ConflictError("quantity_out_of_range", f"A quantity is at most {MAX_QUANTITY:,}.")

    if new_quantity == 0:
        return 0, adjustment.status or "sold"
    return new_quantity, "in_stock" if status == "sold" and adjustment.delta > 0 else status
