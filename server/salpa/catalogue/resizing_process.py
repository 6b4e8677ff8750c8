"""Resizes in a short-lived process, so that a decoded photo never occupies an API worker's memory.

A `multiprocessing` child would import the whole application again, and stay resident.
"""

import asyncio
import pickle
import subprocess
import sys
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import BinaryIO

from salpa.catalogue.image_limits import (
    MAX_PIXEL_COUNT,
    OVERSIZED_IMAGE_EXIT_CODE,
    UNSUPPORTED_IMAGE_EXIT_CODE,
)
from salpa.core.errors import ApiError, ErrorCode

SERVER_DIRECTORY = Path(__file__).parents[2]
MAX_PROCESS_COUNT = 2
PROCESS_TIMEOUT_SECONDS = 60

EXECUTOR = ThreadPoolExecutor(MAX_PROCESS_COUNT)


def run_resizing_script(file: BinaryIO, widths: Collection[int]) -> dict[int, bytes]:
    command = [sys.executable, "-m", "salpa.catalogue.image_resizing", *map(str, widths)]
    process = subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        input=file.read(),
        stdout=subprocess.PIPE,
        timeout=PROCESS_TIMEOUT_SECONDS,
    )
    if process.returncode == OVERSIZED_IMAGE_EXIT_CODE:
        message = f"file has more than {MAX_PIXEL_COUNT:,} pixels"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    if process.returncode == UNSUPPORTED_IMAGE_EXIT_CODE:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message)
    process.check_returncode()
    file_by_width: dict[int, bytes] = pickle.loads(process.stdout)
    return file_by_width


async def resize_in_subprocess(file: BinaryIO, widths: Collection[int]) -> dict[int, bytes]:
    """Return a WebP file by width, or raise `unsupported_file_type` or `payload_too_large`."""
    return await asyncio.wrap_future(EXECUTOR.submit(run_resizing_script, file, widths))
