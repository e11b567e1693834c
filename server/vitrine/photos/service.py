"""Which photo an item has."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import select, update

from vitrine.database import get_current_time
from vitrine.errors import NotFoundError
from vitrine.items.models import ItemRow
from vitrine.items.queries import get_item, is_item
from vitrine.items.schemas import Item
from vitrine.items.writes import create_event_row, insert_events
from vitrine.photos.encoding import PhotoSize
from vitrine.photos.storage import get_photo_path
from vitrine.stores.access import StoreContext


def set_item_photo(context: StoreContext, item_id: UUID, photo_id: UUID | None) -> Item:
    """Attach a saved photo to the item, or remove the item's photo if `photo_id` is None."""
    item = get_item(context, item_id)
    if item.photo_url is None and photo_id is None:
        return item

    context.session.execute(
        update(ItemRow)
        .where(is_item(context, item_id))
        .values(photo_id=photo_id, updated_at=get_current_time())
    )
    event_row = create_event_row(
        item,
        "edit",
        field="photo",
        old_value="photo" if item.photo_url else "",
        new_value="photo" if photo_id else "",
    )
    insert_events(context, [event_row])
    return get_item(context, item_id)


def get_item_photo_path(
    context: StoreContext,
    photo_directory: Path,
    item_id: UUID,
    version: UUID | None,
    size: PhotoSize,
) -> Path:
    photo_id = context.session.scalar(select(ItemRow.photo_id).where(is_item(context, item_id)))
    if photo_id and version in (None, photo_id):
        path = get_photo_path(photo_directory, context.store.id, photo_id, size)
        if path.is_file():
            return path
    raise NotFoundError("This photo no longer exists.")
