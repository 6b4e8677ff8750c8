"""Resizes in a short-lived process, so that a decoded photo never occupies an API worker's memory.

A `multiprocessing` child would import the whole application again, and stay resident.
"""

import asyncio
import pickle
import subprocess
import sys
from collections.abc import Collection
from concurrent.futures import ThreadPoolExecutor
from typing import BinaryIO

from salpa.catalogue import image_resizing
from salpa.core.errors import ApiError, ErrorCode

MAX_PROCESS_COUNT = 2
PROCESS_TIMEOUT_SECONDS = 60

EXECUTOR = ThreadPoolExecutor(MAX_PROCESS_COUNT)


def run_resizing_script(file: BinaryIO, widths: Collection[int]) -> dict[int, bytes]:
    # -P keeps the script's sibling modules off sys.path.
    command = [sys.executable, "-P", image_resizing.__file__, *map(str, widths)]
    process = subprocess.run(
        command, input=file.read(), stdout=subprocess.PIPE, timeout=PROCESS_TIMEOUT_SECONDS
    )
    if process.returncode == image_resizing.OVERSIZED_IMAGE_EXIT_CODE:
        message = f"file has more than {image_resizing.MAX_PIXEL_COUNT:,} pixels"
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, message)
    if process.returncode == image_resizing.UNSUPPORTED_IMAGE_EXIT_CODE:
        message = "file is not a complete JPEG, PNG or WebP image"
        raise ApiError(ErrorCode.UNSUPPORTED_FILE_TYPE, message)
    process.check_returncode()
    file_by_width: dict[int, bytes] = pickle.loads(process.stdout)
    return file_by_width


async def resize_in_subprocess(file: BinaryIO, widths: Collection[int]) -> dict[int, bytes]:
    """Return a WebP file by width, or raise `unsupported_file_type` or `payload_too_large`."""
    return await asyncio.wrap_future(EXECUTOR.submit(run_resizing_script, file, widths))
