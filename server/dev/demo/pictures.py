"""Uploads the demo illustrations."""

import asyncio
from collections.abc import Collection
from io import BytesIO
from pathlib import Path
from typing import BinaryIO

from salpa.catalogue.image_resizing import resize_image
from salpa.catalogue.pictures import store_picture
from salpa.context import ServerContext

PICTURE_DIRECTORY = Path(__file__).parent.parent / "pictures"
MAX_CONCURRENT_UPLOADS = 4

PictureIds = dict[str, str]
"""Picture ids by file name, without the extension."""


async def resize_in_thread(file: BinaryIO, widths: Collection[int]) -> dict[int, bytes]:
    """The illustrations are so small that starting a process would take as long as resizing."""
    return await asyncio.to_thread(resize_image, file.read(), widths)


async def upload_pictures(context: ServerContext) -> PictureIds:
    """Store each picture that is missing. Resizing is CPU-bound, so uploads run concurrently."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)
    file_storage = context.services.file_storage

    async def upload_picture(path: Path) -> tuple[str, str]:
        async with semaphore, context.session_factory.begin() as session:
            file = BytesIO(await asyncio.to_thread(path.read_bytes))
            return path.stem, await store_picture(session, file_storage, file, resize_in_thread)

    return dict(await asyncio.gather(*map(upload_picture, PICTURE_DIRECTORY.glob("*.webp"))))
