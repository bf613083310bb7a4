import pytest
from PIL import Image

from tests.support.clients import get_error
from tests.support.media import (
    build_image,
    build_photo,
    download_image,
    encode_image,
    post_media,
    upload_media,
)

RED = pytest.approx((255, 0, 0), abs=8)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
def test_rotated_photo_is_served_as_an_upright_jpeg(organiser, image_format):
    media = upload_media(organiser, build_photo(image_format, orientation=6))

    image = download_image(organiser, media["url"])

    assert (image.format, image.size, image.getpixel((16, 8))) == ("JPEG", (32, 64), RED)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF", "PNG", "WEBP"])
@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_served_photo_has_no_metadata(organiser, image_format, url_field):
    media = upload_media(organiser, build_photo(image_format))

    image = download_image(organiser, media[url_field])

    assert [marker for marker, _ in image.applist] == ["APP0"]


def test_large_photo_is_scaled_down(organiser):
    media = upload_media(organiser, build_photo(size=(4000, 3000)))

    assert (media["width"], media["height"]) == (2560, 1920)
    assert download_image(organiser, media["thumbnailUrl"]).size == (720, 540)


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("P", (255, 0, 0), "PNG", (255, 0, 0)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_color_mode_is_converted_to_rgb(organiser, mode, color, image_format, expected_color):
    media = upload_media(organiser, encode_image(Image.new(mode, (8, 8), color), image_format))

    image = download_image(organiser, media["url"])

    assert image.getpixel((4, 4)) == pytest.approx(expected_color, abs=4)


def test_corrupt_color_profile_is_ignored(organiser):
    media = upload_media(organiser, encode_image(build_image(), icc_profile=b"corrupt"))

    assert download_image(organiser, media["url"]).getpixel((8, 8)) == RED


@pytest.mark.parametrize("edge_pixels", [5001, 15000])
def test_small_file_with_too_many_pixels_is_rejected(organiser, edge_pixels):
    content = encode_image(Image.new("1", (edge_pixels, edge_pixels)), "PNG", compress_level=1)

    assert get_error(post_media(organiser, content)) == (413, "photo_too_many_pixels")


@pytest.mark.parametrize(
    "content",
    [b"plain text", b"", build_photo()[:-40], encode_image(build_image(), "TIFF")],
    ids=["text", "empty", "truncated", "tiff"],
)
def test_unreadable_photo_is_rejected(organiser, content):
    assert get_error(post_media(organiser, content)) == (415, "photo_unsupported")
