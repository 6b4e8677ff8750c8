"""Stores an uploaded picture in its public sizes, under the hash of its content."""

import asyncio
from enum import StrEnum, auto
from hashlib import blake2b

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.image_resizing import resize_image
from salpa.catalogue.models import StoredPicture
from salpa.core.errors import ApiError, ErrorCode
from salpa.integrations.file_storage import FileStorage


class PictureSize(StrEnum):
    CARD = auto()
    GALLERY = auto()


WIDTH_BY_SIZE = {PictureSize.GALLERY: 1440, PictureSize.CARD: 720}


def get_picture_key(picture_id: str, size: PictureSize) -> str:
    """Return the storage key of one size, which is also its URL path."""
    return f"media/{picture_id}/{size}.webp"


async def store_picture(session: AsyncSession, file_storage: FileStorage, content: bytes) -> str:
    """Store `content` unless its files already exist, and return its picture id."""
    picture_id = blake2b(content, digest_size=16).hexdigest()
    keys = {size: get_picture_key(picture_id, size) for size in PictureSize}
    if not all([await file_storage.has_file(key) for key in keys.values()]):
        file_by_width = await asyncio.to_thread(resize_image, content, WIDTH_BY_SIZE.values())
        for size, width in WIDTH_BY_SIZE.items():
            await file_storage.write_file(keys[size], file_by_width[width])
    await session.execute(insert(StoredPicture).values(id=picture_id).on_conflict_do_nothing())
    return picture_id


async def read_picture(file_storage: FileStorage, picture_id: str, size: PictureSize) -> bytes:
    try:
        return await file_storage.read_file(get_picture_key(picture_id, size))
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"Picture {picture_id} does not exist") from error
