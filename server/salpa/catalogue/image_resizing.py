"""Converts an uploaded image to WebP files of given widths.

`resizing_process` starts this module for each upload, so it must stay quick to import.
"""

import pickle
import sys
from collections.abc import Collection
from io import BytesIO

from PIL import Image, ImageCms, ImageOps
from PIL.WebPImagePlugin import WebPImageFile

from salpa.catalogue.image_limits import (
    MAX_PIXEL_COUNT,
    OVERSIZED_IMAGE_EXIT_CODE,
    UNSUPPORTED_IMAGE_EXIT_CODE,
)

MAX_HEIGHT_TO_WIDTH_RATIO = 2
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


def decode_image(content: bytes, min_side_length: int) -> Image.Image:
    """Return the upright image. A large JPEG is reduced, down to `min_side_length`."""
    image = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    image.draft(None, (min_side_length, min_side_length))
    ImageOps.exif_transpose(image, in_place=True)
    image.load()
    return convert_for_screen(image)


def encode_webp(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD, icc_profile=icc_profile)
    return output.getvalue()


def is_web_ready(image: Image.Image, byte_count: int) -> bool:
    """Whether encoding `image` again would only cost time and quality."""
    is_still_webp = isinstance(image, WebPImageFile) and not image.is_animated
    has_metadata = "exif" in image.info or "xmp" in image.info
    return is_still_webp and not has_metadata and byte_count <= MAX_WEB_READY_BYTES


def resize_image(content: bytes, widths: Collection[int]) -> dict[int, bytes]:
    """Return a WebP file for each of `widths`, without EXIF data and never upscaled."""
    original = decode_image(content, max(widths))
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


def resize_standard_input(widths: Collection[int]) -> None:
    """Write the pickled result of `resize_image` to standard output."""
    try:
        file_by_width = resize_image(sys.stdin.buffer.read(), widths)
    except Image.DecompressionBombError:
        sys.exit(OVERSIZED_IMAGE_EXIT_CODE)
    except (OSError, SyntaxError, ValueError, ImageCms.PyCMSError):
        sys.exit(UNSUPPORTED_IMAGE_EXIT_CODE)
    pickle.dump(file_by_width, sys.stdout.buffer)


if __name__ == "__main__":
    resize_standard_input([int(argument) for argument in sys.argv[1:]])
