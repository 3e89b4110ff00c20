"""Re-encodes an uploaded image, so that none of the uploader's bytes are ever served."""

from io import BytesIO

from PIL import Image, ImageCms, ImageOps

from fanari.core.errors import ApiError

MAX_IMAGE_MEGABYTES = 20
MAX_IMAGE_MEGAPIXELS = 100
MAX_IMAGE_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000
MAX_OUTPUT_SIZE = (1600, 1600)
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "GIF")
WEBP_QUALITY = 82

# Pillow's own limit is lower, and would warn about images that are accepted here.
Image.MAX_IMAGE_PIXELS = MAX_IMAGE_PIXELS


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, within `MAX_OUTPUT_SIZE` and in sRGB."""
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise Image.DecompressionBombError
        return convert_to_srgb(ImageOps.exif_transpose(shrink_image(image)))
    except Image.DecompressionBombError as error:
        raise ApiError(
            422,
            "image_too_many_pixels",
            f"image exceeds max_pixels={MAX_IMAGE_PIXELS}",
            values={"maxMegapixels": MAX_IMAGE_MEGAPIXELS},
        ) from error
    except (OSError, SyntaxError, ValueError, RuntimeError) as error:
        detail = f"file is not a complete image in one of the formats {ACCEPTED_FORMATS}"
        raise ApiError(422, "image_unreadable", detail) from error


def shrink_image(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # A plain conversion clips 16-bit values, which turns the image white.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in ("1", "P") or "transparency" in image.info:
        # Palette indexes and a transparent colour key cannot be interpolated.
        image = image.convert("RGBA")
    image.thumbnail(MAX_OUTPUT_SIZE, Image.Resampling.LANCZOS)
    return image


def convert_to_srgb(image: Image.Image) -> Image.Image:
    """Apply the colour profile, which is dropped with the other metadata."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    if not (profile := image.info.get("icc_profile")):
        return image.convert(mode)
    try:
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(BytesIO(profile), srgb_profile, image.mode, mode)
    except ImageCms.PyCMSError:
        # Browsers ignore a profile that does not fit the pixels, too.
        return image.convert(mode)
    return transform.apply(image)


def encode_webp(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, exif=b"", xmp=b"", icc_profile=b"")
    return output.getvalue()
