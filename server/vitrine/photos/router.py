from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, UploadFile
from fastapi.responses import FileResponse

from vitrine.config import AppSettings
from vitrine.items.queries import get_item
from vitrine.items.schemas import Item
from vitrine.photos import service
from vitrine.photos.encoding import PhotoSize, encode_photo
from vitrine.photos.storage import save_photo
from vitrine.stores.access import OwnStoreMemberAccess

JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}

router = APIRouter(prefix="/items/{item_id}/photo", tags=["photos"])


@router.post("")
def upload_photo(
    access: OwnStoreMemberAccess, settings: AppSettings, item_id: UUID, file: UploadFile
) -> Item:
    # An unknown item is refused before any file is written. Only the last step locks the store.
    access.read(get_item, item_id)
    photo_id = save_photo(
        access.session_factory, settings.photo_directory, access.store_id, encode_photo(file.file)
    )
    return access.write(service.set_item_photo, item_id, photo_id)


@router.get("", response_class=FileResponse, responses={200: {"content": JPEG_CONTENT}})
def get_photo(
    access: OwnStoreMemberAccess,
    settings: AppSettings,
    item_id: UUID,
    version: Annotated[
        UUID | None, Query(description="From `photoUrl`. A replaced photo's version gets 404.")
    ] = None,
    size: PhotoSize = "full",
) -> FileResponse:
    path = access.read(
        service.get_item_photo_path, settings.photo_directory, item_id, version, size
    )
    return FileResponse(path, media_type="image/jpeg")


@router.delete("")
def delete_photo(access: OwnStoreMemberAccess, item_id: UUID) -> Item:
    return access.write(service.set_item_photo, item_id, None)
