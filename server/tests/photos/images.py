"""Image files as phones and editors write them."""

import io

from PIL import ExifTags, Image

RED = (255, 0, 0)
BLUE = (0, 0, 255)
ROTATE_90_CLOCKWISE = 6


def create_image(size=(80, 40)):
    """Return an image whose left half is red and right half is blue."""
    image = Image.new("RGB", size, BLUE)
    image.paste(RED, (0, 0, size[0] // 2, size[1]))
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def create_camera_file(image_format="JPEG"):
    """Return an 80x40 image with GPS tags that is upright at 40x80, with red on top."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Private camera"
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "N",
        ExifTags.GPS.GPSLatitude: (46.0, 29.0, 53.0),
    }
    return encode_image(
        create_image(),
        image_format,
        exif=exif.tobytes(),
        comment=b"Private comment",
        xmp=b"<x:xmpmeta>Private XMP</x:xmpmeta>",
    )


def decode_image(content):
    return Image.open(io.BytesIO(content))


def is_upright(image):
    """Tell whether `image` is the upright form of `create_camera_file`."""
    red, _, blue = image.getpixel((20, 10))
    return image.size == (40, 80) and red > 200 and blue < 50


def list_metadata_keys(image):
    """List the metadata of a JPEG image, apart from the mandatory JFIF header."""
    return [key for key in image.info if not key.startswith("jfif")]
