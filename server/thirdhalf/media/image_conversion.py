"""Conversion of photos and video posters to upright sRGB JPEG files without metadata.

`images.py` runs this file as a script for each photo. It imports no other module of the server,
so that it starts quickly.
"""

import sys
from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

# The accepted formats. Only JPEG can be decoded at a reduced size, which needs less memory.
MAX_PIXEL_COUNTS = {"JPEG": 52_000_000, "PNG": 25_000_000, "HEIF": 25_000_000, "WEBP": 25_000_000}
MAX_ORIGINAL_SIZE = (2560, 2560)
MAX_THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 84
UNREADABLE_EXIT_STATUS = 65

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


def open_photo(source: BinaryIO) -> Image.Image:
    """Read the header only."""
    return Image.open(source, formats=list(MAX_PIXEL_COUNTS))


def decode_photo(source: BinaryIO) -> Image.Image:
    image = open_photo(source)
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode == "P":
        # Pillow resizes a palette image without interpolation.
        image = image.convert("RGBA")
    # With this `reducing_gap`, a large JPEG is decoded at a fraction of its size.
    image.thumbnail(MAX_ORIGINAL_SIZE, reducing_gap=1)
    ImageOps.exif_transpose(image, in_place=True)
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if profile := image.info.get("icc_profile"):
        # A corrupt profile is ignored, as image viewers ignore it.
        with suppress(ImageCms.PyCMSError):
            srgb_profile = ImageCms.createProfile("sRGB")
            transform = ImageCms.buildTransform(BytesIO(profile), srgb_profile, image.mode, "RGB")
            return transform.apply(image)
    return image.convert("RGB")


def flatten_image(image: Image.Image) -> Image.Image:
    """Draw `image` on a new white image, which inherits none of its metadata."""
    canvas = Image.new("RGB", image.size, "white")
    mask = image.convert("RGBA") if image.has_transparency_data else None
    canvas.paste(convert_to_srgb(image), mask=mask)
    return canvas


def save_thumbnail(image: Image.Image, output_directory: Path) -> None:
    thumbnail = image.copy()
    thumbnail.thumbnail(MAX_THUMBNAIL_SIZE)
    thumbnail.save(output_directory / "thumbnail", "JPEG", quality=JPEG_QUALITY)


def convert_standard_input(output_directory: Path) -> None:
    try:
        image = flatten_image(decode_photo(BytesIO(sys.stdin.buffer.read())))
    except Exception:
        sys.exit(UNREADABLE_EXIT_STATUS)
    image.save(output_directory / "original", "JPEG", quality=JPEG_QUALITY)
    save_thumbnail(image, output_directory)


if __name__ == "__main__":
    convert_standard_input(Path(sys.argv[1]))
