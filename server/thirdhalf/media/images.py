"""Conversion of photos and video posters to upright sRGB JPEG files without metadata."""

from contextlib import suppress
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

from thirdhalf.media.limits import ContentTooLargeError, UnsupportedMediaError, check_pixel_count
from thirdhalf.media.models import Media, MediaType

# The accepted formats. Only JPEG can be decoded at a reduced size, which needs less memory.
MAX_PIXEL_COUNTS = {"JPEG": 52_000_000, "PNG": 25_000_000, "HEIF": 25_000_000, "WEBP": 25_000_000}
MAX_ORIGINAL_SIZE = (2560, 2560)
MAX_THUMBNAIL_SIZE = (720, 720)
JPEG_QUALITY = 84

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


def decode_photo(source: BinaryIO) -> Image.Image:
    image: Image.Image = Image.open(source, formats=list(MAX_PIXEL_COUNTS))
    # Pillow reports a JPEG that embeds a gain map or depth map as MPO.
    pixel_limit = MAX_PIXEL_COUNTS.get(str(image.format), MAX_PIXEL_COUNTS["JPEG"])
    check_pixel_count(MediaType.PHOTO, image.width * image.height, limit=pixel_limit)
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


def convert_photo(source: BinaryIO, output_directory: Path) -> Media:
    try:
        image = flatten_image(decode_photo(source))
    except ContentTooLargeError:
        raise
    except Image.DecompressionBombError as error:
        raise ContentTooLargeError("photo_too_many_pixels", str(error)) from error
    except Exception as error:
        # The decoders have no common exception type for corrupt input.
        raise UnsupportedMediaError(MediaType.PHOTO) from error
    image.save(output_directory / "original", "JPEG", quality=JPEG_QUALITY)
    save_thumbnail(image, output_directory)
    return Media(type=MediaType.PHOTO, width=image.width, height=image.height)
