from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.admin.support import PUBLIC_URL, get_error

MAX_BYTES = 20 * 1024 * 1024


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_photo(size=(40, 20), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "red"), image_format, **options)


def upload_file(client, content):
    return client.post("/admin/uploads", files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_and_decode(client, content):
    return Image.open(BytesIO(client.get(upload_file(client, content).json()["url"]).content))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "AVIF", "GIF"])
def test_each_format_becomes_webp(editor, image_format):
    image = upload_and_decode(editor, build_photo(image_format=image_format))

    assert (image.format, image.size) == ("WEBP", (40, 20))


def test_image_url_is_under_the_public_url(editor):
    url = upload_file(editor, build_photo()).json()["url"]

    assert url.startswith(f"{PUBLIC_URL}/uploads/")


def test_image_is_served_as_immutable(editor, client):
    url = upload_file(editor, build_photo()).json()["url"]

    assert client.get(url).headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_large_image_is_resized(editor):
    assert upload_and_decode(editor, build_photo((4000, 3000))).size == (1600, 1200)


def test_image_is_rotated_upright(editor):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert upload_and_decode(editor, build_photo((4000, 2000), exif=exif)).size == (800, 1600)


def test_metadata_is_removed(editor):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (38.0, 10.0, 52.0)}
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = upload_and_decode(editor, build_photo(exif=exif, xmp=b"<x/>", icc_profile=profile))

    assert image.info.keys().isdisjoint({"exif", "xmp", "icc_profile"})


def test_transparency_is_kept(editor):
    content = encode_image(Image.new("RGBA", (4, 4), (0, 0, 0, 0)), "PNG")

    assert upload_and_decode(editor, content).getpixel((0, 0))[3] == 0


def test_16_bit_grey_keeps_its_brightness(editor):
    content = encode_image(Image.new("I;16", (4, 4), 32768), "PNG")

    assert upload_and_decode(editor, content).getpixel((0, 0)) == pytest.approx((128,) * 3, abs=2)


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_photo((800, 600))[:2000], build_photo(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_unusable_file_is_refused(editor, content):
    assert get_error(upload_file(editor, content)) == (422, "image_unreadable")


def test_image_at_the_pixel_limit_is_accepted(editor):
    content = encode_image(Image.new("L", (10_000, 10_000)))

    assert upload_and_decode(editor, content).size == (1600, 1600)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
def test_image_past_the_pixel_limit_is_refused(editor):
    response = upload_file(editor, encode_image(Image.new("1", (10_001, 10_000)), "PNG"))

    assert get_error(response) == (422, "image_too_many_pixels")


def test_file_at_the_size_limit_is_accepted(editor):
    assert upload_file(editor, build_photo().ljust(MAX_BYTES)).status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_BYTES + 1, 2 * MAX_BYTES])
def test_file_past_the_size_limit_is_refused(editor, byte_count):
    response = upload_file(editor, build_photo().ljust(byte_count))

    assert get_error(response) == (413, "content_too_large")


def test_unknown_image_is_404(client):
    assert client.get(f"/uploads/{'0' * 32}.webp").status_code == 404
