import pytest
from PIL import Image, ImageCms

from tests.photos.images import (
    BLUE,
    RED,
    create_camera_file,
    create_image,
    decode_image,
    encode_image,
    is_upright,
    list_metadata_keys,
)
from varco.photos.images import ACCEPTED_FORMATS, MAX_FILE_BYTES


@pytest.fixture
def render_photo(client, upload_photo):
    def render(content, url_field="url"):
        url = upload_photo(content).json[url_field]
        return decode_image(client.get(url, buffered=True).data)

    return render


@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_photo_is_upright(render_photo, image_format):
    assert is_upright(render_photo(create_camera_file(image_format)))


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
@pytest.mark.parametrize("image_format", ACCEPTED_FORMATS)
def test_photo_has_no_metadata(render_photo, image_format, url_field):
    assert list_metadata_keys(render_photo(create_camera_file(image_format), url_field)) == []


@pytest.mark.parametrize(
    ("url_field", "expected_size"), [("url", (1600, 1200)), ("thumbnailUrl", (400, 300))]
)
def test_large_photo_is_scaled_down(render_photo, url_field, expected_size):
    assert render_photo(encode_image(create_image((4000, 3000))), url_field).size == expected_size


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", (255, 255, 255)),
        ("I;16", 32768, "PNG", (128, 128, 128)),
        ("CMYK", (0, 255, 255, 0), "JPEG", (255, 0, 0)),
    ],
)
def test_color_mode_is_converted(render_photo, mode, color, image_format, expected_color):
    image = render_photo(encode_image(Image.new(mode, (16, 16), color), image_format))

    assert image.getpixel((8, 8)) == pytest.approx(expected_color, abs=2)


def build_profile_with_red_and_blue_swapped():
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    return profile.replace(b"rXYZ", b"tXYZ").replace(b"bXYZ", b"rXYZ").replace(b"tXYZ", b"bXYZ")


@pytest.mark.parametrize(
    ("icc_profile", "expected_color"),
    [(build_profile_with_red_and_blue_swapped(), BLUE), (b"corrupt", RED)],
    ids=["valid profile", "corrupt profile"],
)
def test_colors_are_converted_to_srgb(render_photo, icc_profile, expected_color):
    content = encode_image(Image.new("RGB", (16, 16), RED), "PNG", icc_profile=icc_profile)

    assert render_photo(content).getpixel((8, 8)) == pytest.approx(expected_color, abs=2)


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", encode_image(create_image(), "GIF"), create_camera_file()[:-40]],
    ids=["empty", "PDF", "GIF", "truncated JPEG"],
)
def test_unsupported_file_is_refused(upload_photo, content):
    response = upload_photo(content)

    assert (response.status_code, response.json["code"]) == (422, "photo_unsupported")


def test_image_of_50_megapixels_is_accepted(upload_photo):
    assert upload_photo(encode_image(Image.new("L", (10_000, 5_000)))).status_code == 201


def test_image_over_50_megapixels_is_refused_from_its_header(upload_photo):
    header = encode_image(Image.new("1", (10_000, 5_001)), "PNG")[:100]

    response = upload_photo(header)

    assert (response.status_code, response.json["code"]) == (422, "photo_too_many_pixels")


def test_file_of_15_megabytes_is_accepted(upload_photo):
    assert upload_photo(create_camera_file().ljust(MAX_FILE_BYTES, b"\0")).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
def test_file_over_15_megabytes_is_refused(upload_photo, byte_count):
    response = upload_photo(create_camera_file().ljust(byte_count, b"\0"))

    assert (response.status_code, response.json["code"]) == (413, "photo_too_large")
