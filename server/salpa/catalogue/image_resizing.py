"""Converts an uploaded image to WebP files of given widths."""

from collections.abc import Iterable
from io import BytesIO

from PIL import Image, ImageCms, ImageOps
from PIL.WebPImagePlugin import WebPImageFile

from salpa.core.errors import ApiError, ErrorCode

MAX_HEIGHT_TO_WIDTH_RATIO = 2
MAX_PIXEL_COUNT = 52_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_WEB_READY_BYTES = 200_000
WEBP_QUALITY = 82
# Encodes about twice as fast as the default method, 4, for slightly larger files.
WEBP_METHOD = 2


def convert_for_screen(image: Image.Image) -> Image.Image:
    """`Image.convert` would ignore a CMYK profile, and clip 16-bit grey levels to white."""
    if image.mode == "CMYK" and (icc_profile := image.info.get("icc_profile")):
        srgb_profile = ImageCms.createProfile("sRGB")
        transform = ImageCms.buildTransform(BytesIO(icc_profile), srgb_profile, "CMYK", "RGB")
        return transform.apply(image)
    if image.mode == "I;16":
        return image.point(lambda level: level / 256)
    return image


def decode_image(content: bytes) -> Image.Image:
    """Return the upright image, or raise `unsupported_file_type` or `payload_too_large`."""
    size_error = ApiError(
        ErrorCode.PAYLOAD_TOO_LARGE, f"file has more than {MAX_PIXEL_COUNT:,} pixels"
    )
    try:
        image = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise size_error
        ImageOps.exif_transpose(image, in_place=True)
        image.load()
        return convert_for_screen(image)
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError) as error:
        raise ApiError(
            ErrorCode.UNSUPPORTED_FILE_TYPE, "file is not a complete JPEG, PNG or WebP image"
        ) from error


def encode_webp(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD, icc_profile=icc_profile)
    return output.getvalue()


def is_web_ready(image: Image.Image, byte_count: int) -> bool:
    """Whether encoding `image` again would only cost time and quality."""
    is_still_webp = isinstance(image, WebPImageFile) and not image.is_animated
    has_metadata = "exif" in image.info or "xmp" in image.info
    return is_still_webp and not has_metadata and byte_count <= MAX_WEB_READY_BYTES


def resize_image(content: bytes, widths: Iterable[int]) -> dict[int, bytes]:
    """Return a WebP file for each of `widths`, without EXIF data and never upscaled."""
    original = decode_image(content)
    # Phones shoot in Display P3, which looks dull without its profile.
    icc_profile = original.info.get("icc_profile") if original.mode in ("RGB", "RGBA") else None
    image = original.convert("RGBA" if original.has_transparency_data else "RGB")
    file_by_width = {}
    # `thumbnail` shrinks in place, so the widths go from the largest to the smallest.
    for width in sorted(widths, reverse=True):
        image.thumbnail((width, width * MAX_HEIGHT_TO_WIDTH_RATIO), Image.Resampling.LANCZOS)
        is_reusable = image.size == original.size and is_web_ready(original, len(content))
        file_by_width[width] = content if is_reusable else encode_webp(image, icc_profile)
    return file_by_width
