"""Photo uploads. A child process decodes them, so that the API process never holds the pixels."""

import subprocess
import sys
from pathlib import Path
from typing import BinaryIO

from PIL import Image

from thirdhalf.media import image_conversion
from thirdhalf.media.image_conversion import MAX_PIXEL_COUNTS, UNREADABLE_EXIT_STATUS, open_photo
from thirdhalf.media.limits import ContentTooLargeError, UnsupportedMediaError, check_pixel_count
from thirdhalf.media.models import Media, MediaType

CONVERSION_TIMEOUT_SECONDS = 60


def check_photo_header(source: BinaryIO) -> None:
    try:
        image = open_photo(source)
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("photo_too_many_pixels", str(error)) from error
    except Exception as error:
        # The decoders have no common exception type for corrupt input.
        raise UnsupportedMediaError(MediaType.PHOTO) from error
    # Pillow reports a JPEG that embeds a gain map or depth map as MPO.
    pixel_limit = MAX_PIXEL_COUNTS.get(str(image.format), MAX_PIXEL_COUNTS["JPEG"])
    check_pixel_count(MediaType.PHOTO, image.width * image.height, limit=pixel_limit)


def run_conversion(content: bytes, output_directory: Path) -> None:
    # -P keeps this package's modules from shadowing libraries of the same name.
    command = [sys.executable, "-P", image_conversion.__file__, str(output_directory)]
    try:
        process = subprocess.run(command, input=content, timeout=CONVERSION_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired as error:
        raise UnsupportedMediaError(MediaType.PHOTO) from error
    if process.returncode == UNREADABLE_EXIT_STATUS:
        raise UnsupportedMediaError(MediaType.PHOTO)
    process.check_returncode()


def convert_photo(source: BinaryIO, output_directory: Path) -> Media:
    check_photo_header(source)
    source.seek(0)
    run_conversion(source.read(), output_directory)
    with Image.open(output_directory / "original") as image:
        return Media(type=MediaType.PHOTO, width=image.width, height=image.height)
