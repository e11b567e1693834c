from io import BytesIO

from PIL import Image

from tests.store_client import get_json


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_IMAGE = Image.new("RGB", (40, 30), "gold")
SMALL_JPEG = encode_image(SMALL_IMAGE)


def post_photo(user, item, content=SMALL_JPEG, **options):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return user.post(f"/items/{item['id']}/photo", files=files, **options)


def create_item_with_photo(user, content=SMALL_JPEG):
    return get_json(post_photo(user, user.create_item(), content))


def list_photo_files(settings, user):
    return sorted(settings.photo_directory.glob(f"{user.store_id}/*"))
