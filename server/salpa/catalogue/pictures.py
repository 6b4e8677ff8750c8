"""Stores an uploaded picture in its public sizes, under the hash of its content."""

import asyncio
from collections.abc import Awaitable, Callable, Collection
from enum import StrEnum, auto
from hashlib import blake2b
from typing import BinaryIO

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from salpa.catalogue.models import StoredPicture
from salpa.catalogue.resizing_process import resize_in_subprocess
from salpa.core.errors import ApiError, ErrorCode
from salpa.integrations.file_storage import FileStorage


class PictureSize(StrEnum):
    CARD = auto()
    GALLERY = auto()


WIDTH_BY_SIZE = {PictureSize.GALLERY: 1440, PictureSize.CARD: 720}
HASH_CHUNK_BYTES = 256 * 1024

Resizer = Callable[[BinaryIO, Collection[int]], Awaitable[dict[int, bytes]]]


def get_picture_key(picture_id: str, size: PictureSize) -> str:
    """Return the storage key of one size, which is also its URL path."""
    return f"media/{picture_id}/{size}.webp"


def compute_picture_id(file: BinaryIO) -> str:
    """Return the hash of `file`, and rewind it."""
    digest = blake2b(digest_size=16)
    while chunk := file.read(HASH_CHUNK_BYTES):
        digest.update(chunk)
    file.seek(0)
    return digest.hexdigest()


async def store_picture(
    session: AsyncSession,
    file_storage: FileStorage,
    file: BinaryIO,
    resize_file: Resizer = resize_in_subprocess,
) -> str:
    """Store the sizes of `file` unless they already exist, and return its picture id."""
    picture_id = await asyncio.to_thread(compute_picture_id, file)
    keys = {size: get_picture_key(picture_id, size) for size in PictureSize}
    if not all([await file_storage.has_file(key) for key in keys.values()]):
        file_by_width = await resize_file(file, WIDTH_BY_SIZE.values())
        for size, width in WIDTH_BY_SIZE.items():
            await file_storage.write_file(keys[size], file_by_width[width])
    await session.execute(insert(StoredPicture).values(id=picture_id).on_conflict_do_nothing())
    return picture_id


async def read_picture(file_storage: FileStorage, picture_id: str, size: PictureSize) -> bytes:
    try:
        return await file_storage.read_file(get_picture_key(picture_id, size))
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"Picture {picture_id} does not exist") from error
