"""Uploads the demo illustrations."""

import asyncio
from pathlib import Path

from salpa.catalogue.pictures import store_picture
from salpa.context import ServerContext

PICTURE_DIRECTORY = Path(__file__).parent.parent / "pictures"
MAX_CONCURRENT_UPLOADS = 4

PictureIds = dict[str, str]
"""Picture ids by file name, without the extension."""


async def upload_pictures(context: ServerContext) -> PictureIds:
    """Store each picture that is missing. Resizing is CPU-bound, so uploads run concurrently."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)

    async def upload_picture(path: Path) -> tuple[str, str]:
        async with semaphore, context.session_factory.begin() as session:
            content = await asyncio.to_thread(path.read_bytes)
            return path.stem, await store_picture(session, context.services.file_storage, content)

    return dict(await asyncio.gather(*map(upload_picture, PICTURE_DIRECTORY.glob("*.webp"))))
