"""Re-encodes an uploaded image as upright sRGB JPEG files without metadata."""

from contextlib import suppress
from io import BytesIO
from threading import BoundedSemaphore
from typing import BinaryIO, Literal

from PIL import Image, ImageCms, ImageOps

from vitrine.errors import InvalidFieldError, TooLargeError

PhotoSize = Literal["thumbnail", "full"]

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_MEGAPIXELS = 50
# The longer side in pixels. The thumbnail of a 4:3 photo covers a square of 480.
MAX_SIDES: dict[PhotoSize, int] = {"full": 2048, "thumbnail": 640}
JPEG_QUALITY = 85

# A decoded image takes up to 200 MB per copy, so a worker decodes at most two at a time.
DECODER_SEMAPHORE = BoundedSemaphore(2)


def _decode_image(file: BinaryIO) -> Image.Image:
    """Return the image in `file` as upright RGBA, no larger than the full size."""
    full_size = (MAX_SIDES["full"], MAX_SIDES["full"])
    with Image.open(file, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError
        source.draft("RGB", full_size)
        image = source.convert("RGBA")
    image.thumbnail(full_size, Image.Resampling.LANCZOS)
    return ImageOps.exif_transpose(image)


def _flatten_image(image: Image.Image) -> Image.Image:
    """Copy the pixels onto a white sRGB image, which inherits none of the metadata."""
    result = Image.new("RGB", image.size, "white")
    result.paste(image, mask=image)
    if icc_profile := image.info.get("icc_profile"):
        # A corrupt, CMYK or greyscale profile cannot be applied; the pixels then count as sRGB.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            ImageCms.profileToProfile(result, BytesIO(icc_profile), srgb_profile, inPlace=True)
    return result


def _encode_jpeg(image: Image.Image, max_side: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_side, max_side), Image.Resampling.LANCZOS)
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def encode_photo(file: BinaryIO) -> dict[PhotoSize, bytes]:
    with DECODER_SEMAPHORE:
        try:
            image = _flatten_image(_decode_image(file))
        except Image.DecompressionBombError as error:
            raise TooLargeError(f"A photo can have at most {MAX_MEGAPIXELS} megapixels.") from error
        # Pillow's parsers have no common error class: corrupt data raises OSError, SyntaxError,
        # ValueError, TypeError and struct.error, among others.
        except Exception as error:
            message = "This photo can't be read. Use a JPEG, PNG or WebP picture."
            raise InvalidFieldError("file", message) from error
    return {size: _encode_jpeg(image, max_side) for size, max_side in MAX_SIDES.items()}
