"""Turns an uploaded image into upright JPEG variants without metadata."""

import enum
import io
import threading
from contextlib import suppress
from typing import IO

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
JPEG_QUALITY = 82
ORIENTATION_TAG = ExifTags.Base.Orientation

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)
# MAX_PIXEL_COUNT is stricter than Pillow's limit and is checked before decoding.
Image.MAX_IMAGE_PIXELS = None

# A decoded image of MAX_PIXEL_COUNT takes 200 MB, so bound the decodes per process.
_decode_semaphore = threading.BoundedSemaphore(2)


class PhotoVariant(enum.StrEnum):
    THUMBNAIL = "thumbnail"
    DISPLAY = "display"


MAX_EDGE_PIXELS = {PhotoVariant.THUMBNAIL: 400, PhotoVariant.DISPLAY: 1600}


class UnsupportedImageError(Exception):
    """The file is not a complete image in one of ACCEPTED_FORMATS."""


class TooManyPixelsError(Exception):
    """The image header declares more than MAX_PIXEL_COUNT pixels."""


def render_variants(file: IO[bytes]) -> dict[PhotoVariant, bytes]:
    """Return the JPEG bytes of each variant of the image in `file`."""
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError(
                    f"image size {source.width}x{source.height} exceeds {MAX_PIXEL_COUNT} pixels"
                )
            with _decode_semaphore:
                image = _decode_pixels(source)
            # Only this tag is copied, so malformed EXIF data elsewhere does no harm.
            image.getexif()[ORIENTATION_TAG] = source.getexif().get(ORIENTATION_TAG, 1)
            ImageOps.exif_transpose(image, in_place=True)
    except TooManyPixelsError:
        raise
    # The decoders report corrupt data with many exception types, IndexError among them.
    except Exception as error:
        raise UnsupportedImageError(
            f"file is not a complete image in one of the formats {', '.join(ACCEPTED_FORMATS)}"
        ) from error
    return {variant: _encode_jpeg(image, edge) for variant, edge in MAX_EDGE_PIXELS.items()}


def _decode_pixels(source: Image.Image) -> Image.Image:
    """Return the pixels of `source` on white, at most at display size, without its metadata."""
    display_size = (MAX_EDGE_PIXELS[PhotoVariant.DISPLAY],) * 2
    source.draft("RGB", display_size)
    if source.mode == "I;16":
        # convert() clips 16-bit values instead of scaling them.
        source = source.point(lambda value: value / 256)
    image = source.convert("RGBA")
    image.thumbnail(display_size)
    background = Image.new("RGB", image.size, "white")
    background.paste(image, mask=image)
    if icc_profile := source.info.get("icc_profile"):
        _convert_to_srgb(background, icc_profile)
    return background


def _convert_to_srgb(image: Image.Image, icc_profile: bytes) -> None:
    """iPhones write Display P3. A corrupt or non-RGB `icc_profile` is ignored."""
    with suppress(ImageCms.PyCMSError):
        srgb_profile = ImageCms.createProfile("sRGB")
        ImageCms.profileToProfile(image, io.BytesIO(icc_profile), srgb_profile, inPlace=True)


def _encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge, max_edge))
    buffer = io.BytesIO()
    resized_image.save(buffer, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return buffer.getvalue()
