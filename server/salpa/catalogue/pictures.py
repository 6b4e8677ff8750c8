"""Stores an uploaded picture in its public sizes, under the hash of its content."""

import asyncio
from enum import StrEnum, auto
from hashlib import blake2b
from io import BytesIO

from PIL import Image, ImageOps
from PIL.WebPImagePlugin import WebPImageFile
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import StoredPicture
from salpa.core.errors import ApiError, ErrorCode
from salpa.integrations.file_storage import FileStorage


class PictureSize(StrEnum):
    CARD = auto()
    GALLERY = auto()


WIDTH_BY_SIZE = {PictureSize.GALLERY: 1440, PictureSize.CARD: 720}
MAX_HEIGHT_TO_WIDTH_RATIO = 2
MAX_PIXEL_COUNT = 52_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_WEB_READY_BYTES = 200_000
WEBP_QUALITY = 82
# Encodes about twice as fast as the default method, 4, for slightly larger files.
WEBP_METHOD = 2


def get_picture_key(picture_id: str, size: PictureSize) -> str:
    """Return the storage key of one size, which is also its URL path."""
    return f"media/{picture_id}/{size}.webp"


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
        return image
    except Image.DecompressionBombError as error:
        raise size_error from error
    except (OSError, SyntaxError, ValueError) as error:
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


def render_sizes(content: bytes) -> dict[PictureSize, bytes]:
    """Return a WebP file for each size, without EXIF data and never upscaled."""
    original = decode_image(content)
    # Phones shoot in Display P3, which looks dull without its profile.
    icc_profile = original.info.get("icc_profile") if original.mode in ("RGB", "RGBA") else None
    image = original.convert("RGBA" if original.has_transparency_data else "RGB")
    files = {}
    # `thumbnail` shrinks in place, so the sizes go from the largest to the smallest.
    for size, width in WIDTH_BY_SIZE.items():
        image.thumbnail((width, width * MAX_HEIGHT_TO_WIDTH_RATIO), Image.Resampling.LANCZOS)
        is_reusable = image.size == original.size and is_web_ready(original, len(content))
        files[size] = content if is_reusable else encode_webp(image, icc_profile)
    return files


async def store_picture(session: AsyncSession, file_storage: FileStorage, content: bytes) -> str:
    """Store `content` unless its files already exist, and return its picture id."""
    picture_id = blake2b(content, digest_size=16).hexdigest()
    keys = {size: get_picture_key(picture_id, size) for size in PictureSize}
    if not all([await file_storage.has_file(key) for key in keys.values()]):
        for size, file in (await asyncio.to_thread(render_sizes, content)).items():
            await file_storage.write_file(keys[size], file)
    await session.execute(insert(StoredPicture).values(id=picture_id).on_conflict_do_nothing())
    return picture_id


async def read_picture(file_storage: FileStorage, picture_id: str, size: PictureSize) -> bytes:
    try:
        return await file_storage.read_file(get_picture_key(picture_id, size))
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"Picture {picture_id} does not exist") from error
