from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given, settings, strategies
from PIL import ExifTags, Image, ImageCms

from tests.photos.images import SMALL_IMAGE, SMALL_JPEG, encode_image
from vitrine.errors import DomainError, InvalidFieldError, TooLargeError
from vitrine.photos.encoding import encode_photo


def convert_photo(content, size="full"):
    return Image.open(BytesIO(encode_photo(BytesIO(content))[size]))


def create_exif():
    """Return the EXIF of a located photo that has to be turned 90° clockwise."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "confidential"}
    return exif


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGBA")],
)
def test_accepted_format_becomes_an_rgb_jpeg(image_format, mode):
    photo = convert_photo(encode_image(SMALL_IMAGE.convert(mode), image_format))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (40, 30))


@pytest.mark.parametrize(
    ("size", "expected_dimensions"), [("full", (2048, 1536)), ("thumbnail", (640, 480))]
)
def test_large_photo_is_scaled_down(size, expected_dimensions):
    content = encode_image(Image.new("RGB", (2400, 1800)))

    assert convert_photo(content, size).size == expected_dimensions


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_photo_is_rotated_by_its_exif_orientation(image_format):
    image = Image.new("RGB", (64, 32), "white")
    image.paste("black", (0, 0, 32, 32))

    photo = convert_photo(encode_image(image, image_format, exif=create_exif(), lossless=True))

    assert (photo.size, photo.getpixel((31, 0))) == ((32, 64), (0, 0, 0))


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_metadata_is_removed(size):
    content = encode_image(
        SMALL_IMAGE, exif=create_exif(), comment="confidential", xmp=b"confidential"
    )

    result = encode_photo(BytesIO(content))[size]

    assert (content.count(b"confidential"), result.count(b"confidential")) == (3, 0)


def test_colour_profile_is_converted_to_srgb():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"_XYZ").replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")
    )

    photo = convert_photo(
        encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=swapped_profile)
    )

    assert photo.getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=3)


def test_corrupt_colour_profile_is_ignored():
    assert convert_photo(encode_image(SMALL_IMAGE, icc_profile=b"corrupt")).size == (40, 30)


def test_transparency_becomes_white():
    photo = convert_photo(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", SMALL_JPEG[:-20], encode_image(SMALL_IMAGE, "TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_other_content_is_refused(content):
    with pytest.raises(InvalidFieldError):
        convert_photo(content)


def test_more_than_50_megapixels_are_refused():
    content = encode_image(Image.new("1", (10_000, 5001)), "PNG")

    with pytest.raises(TooLargeError):
        convert_photo(content)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@settings(derandomize=True, deadline=None, max_examples=100)
@given(index=strategies.integers(0, 1000), value=strategies.integers(0, 255))
def test_corrupt_byte_gives_a_photo_or_a_domain_error(image_format, index, value):
    content = bytearray(encode_image(SMALL_IMAGE, image_format, exif=create_exif()))
    content[index % len(content)] = value

    with suppress(DomainError):
        assert convert_photo(content).format == "JPEG"
