"""Stores an uploaded picture in its public sizes, under the hash of its content."""

import asyncio
from enum import StrEnum, auto
from hashlib import blake2b
from io import BytesIO

from PIL import Image, ImageOps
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


def render_sizes(content: bytes) -> dict[PictureSize, bytes]:
    """Return a WebP file for each size, without EXIF data and never upscaled."""
    image = decode_image(content)
    # Phones shoot in Display P3, which looks dull without its profile.
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = image.convert("RGBA" if image.has_transparency_data else "RGB")
    files = {}
    # `thumbnail` shrinks in place, so the sizes go from the largest to the smallest.
    for size, width in WIDTH_BY_SIZE.items():
        image.thumbnail((width, width * MAX_HEIGHT_TO_WIDTH_RATIO), Image.Resampling.LANCZOS)
        output = BytesIO()
        image.save(
            output, "WEBP", quality=WEBP_QUALITY, method=WEBP_METHOD, icc_profile=icc_profile
        )
        files[size] = output.getvalue()
    return files


async def store_picture(session: AsyncSession, file_storage: FileStorage, content: bytes) -> str:
    """Store `content` unless it is already stored, and return its picture id."""
    picture_id = blake2b(content, digest_size=16).hexdigest()
    if await session.get(StoredPicture, picture_id):
        return picture_id
    for size, file in (await asyncio.to_thread(render_sizes, content)).items():
        await file_storage.write_file(get_picture_key(picture_id, size), file)
    await session.execute(insert(StoredPicture).values(id=picture_id).on_conflict_do_nothing())
    return picture_id


async def read_picture(file_storage: FileStorage, picture_id: str, size: PictureSize) -> bytes:
    try:
        return await file_storage.read_file(get_picture_key(picture_id, size))
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"Picture {picture_id} does not exist") from error
