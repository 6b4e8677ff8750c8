"""Storage for photos and travel documents."""

from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import uuid4

import aiofiles
import aiofiles.os


class FileStorage(Protocol):
    """Files addressed by a relative key. The server generates every key."""

    async def write_file(self, key: str, content: bytes) -> None: ...

    async def has_file(self, key: str) -> bool: ...

    async def read_file(self, key: str) -> bytes:
        """Return the content stored under `key`, or raise FileNotFoundError."""

    async def delete_file(self, key: str) -> None:
        """Delete the file stored under `key`, if there is one."""


class DirectoryFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def write_file(self, key: str, content: bytes) -> None:
        path = self._root_directory / key
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        # The rename is atomic, so a reader never sees a partial file.
        temporary_path = path.with_name(f"{uuid4().hex}.partial")
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
        await aiofiles.os.replace(temporary_path, path)

    async def has_file(self, key: str) -> bool:
        return await aiofiles.os.path.exists(self._root_directory / key)

    async def read_file(self, key: str) -> bytes:
        async with aiofiles.open(self._root_directory / key, "rb") as file:
            return await file.read()

    async def delete_file(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._root_directory / key)
